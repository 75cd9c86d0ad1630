// In-memory stand-ins for src/native/device.js.
import {randomUUID} from 'node:crypto';
import {createAsyncStorage} from '@react-native-async-storage/async-storage/jest';
import {createRecording} from '../support/sampleRecordings.js';

/** The keychain starts with `session`, or empty when it is null. */
export function createDevice(session) {
  let secret = session && JSON.stringify(session);
  return {
    keychain: {
      readSecret: async () => secret,
      async writeSecret(value) {
        secret = value;
      },
      async deleteSecret() {
        secret = null;
      },
    },
    storage: createAsyncStorage(randomUUID()),
    connectivity: {
      subscribe(listener) {
        listener(true);
        return () => {};
      },
    },
    microphone: {
      requestPermission: async () => true,
      subscribe: () => () => {},
    },
    recorder: {
      startRecording: async () => ({
        cancel: async () => {},
        finish: async () => new Blob([createRecording()], {type: 'audio/wav'}),
      }),
    },
    hideSplash() {},
  };
}
