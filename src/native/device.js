// Everything that the app needs from the phone. docs/architecture.md describes each member.
import 'react-native-get-random-values';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';
import {connectivity} from './connectivity';
import DatePicker from './DatePicker';
import {keychain} from './keychain';
import {microphone} from './microphone';
import {recorder} from './recorder';
import {sharing} from './sharing';

export const device = {
  keychain,
  storage: createAsyncStorage('yolkasa'),
  connectivity,
  microphone,
  recorder,
  sharing,
  DatePicker,
  hideSplash: () => BootSplash.hide({fade: true}),
};
