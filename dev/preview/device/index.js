// Browser stand-ins for src/native/device.js.
import {connectivity} from './connectivity';
import DatePicker from './DatePicker';
import {keychain} from './keychain';
import {microphone} from './microphone';
import {recorder} from './recorder';
import {sharing} from './sharing';
import {storage} from './storage';

export const device = {
  keychain,
  storage,
  connectivity,
  microphone,
  recorder,
  sharing,
  DatePicker,
  hideSplash: () => document.getElementById('splash')?.remove(),
};
