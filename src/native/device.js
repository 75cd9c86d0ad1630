// Everything that the app needs from the phone. docs/architecture.md describes each member.
import 'react-native-get-random-values';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';
import {connectivity} from './connectivity';
import DatePicker from './DatePicker';
import {keychain} from './keychain';
import {sharing} from './sharing';

export const device = {
  keychain,
  storage: createAsyncStorage('yolkasa'),
  connectivity,
  sharing,
  DatePicker,
  hideSplash: () => BootSplash.hide({fade: true}),
};
