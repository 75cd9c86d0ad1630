import {AppState, Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const PERMISSION = Platform.select({
  android: PERMISSIONS.ANDROID.RECORD_AUDIO,
  ios: PERMISSIONS.IOS.MICROPHONE,
});

export const microphone = {
  /** Resolves with whether the permission is granted. The system prompts only while it is undecided. */
  requestPermission: async () =>
    (await request(PERMISSION)) === RESULTS.GRANTED,

  /** Calls `listener(isGranted)` whenever the user may have changed the permission in the system settings. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', async state => {
      if (state === 'active') {
        listener((await check(PERMISSION)) === RESULTS.GRANTED);
      }
    });
    return () => subscription.remove();
  },

  openSettings: () => openSettings('application'),
};
