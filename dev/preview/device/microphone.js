// The permission is the browser's own, unless the panel's switch denies it.
import {isSwitchOn} from '../public/switches';

async function requestPermission() {
  if (isSwitchOn('denyMicrophone')) {
    return false;
  }
  try {
    const stream = await navigator.mediaDevices.getUserMedia({audio: true});
    stream.getTracks().forEach(track => track.stop());
    return true;
  } catch {
    return false;
  }
}

export const microphone = {
  requestPermission,

  subscribe(listener) {
    const reportPermission = () => requestPermission().then(listener);
    window.addEventListener('storage', reportPermission);
    return () => window.removeEventListener('storage', reportPermission);
  },

  async openSettings() {
    // eslint-disable-next-line no-alert -- Stands in for the system settings.
    window.alert(
      'A phone opens its system settings here. Turn off "Deny the microphone" in the panel, and allow the microphone in the browser.',
    );
  },
};
