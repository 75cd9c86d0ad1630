// Browser stand-ins for src/native/device.js.
import {connectivity} from './connectivity';
import DatePicker from './DatePicker';
import {keychain} from './keychain';
import {sharing} from './sharing';
import {storage} from './storage';

export const device = {
  keychain,
  storage,
  connectivity,
  sharing,
  DatePicker,
  hideSplash: () => document.getElementById('splash')?.remove(),
};
