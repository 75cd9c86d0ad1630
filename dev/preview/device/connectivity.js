import {isSwitchOn} from '../public/switches';

const EVENT_NAMES = ['online', 'offline', 'storage'];

export const connectivity = {
  subscribe(listener) {
    const report = () => listener(navigator.onLine && !isSwitchOn('offline'));
    EVENT_NAMES.forEach(name => window.addEventListener(name, report));
    report();
    return () =>
      EVENT_NAMES.forEach(name => window.removeEventListener(name, report));
  },
};
