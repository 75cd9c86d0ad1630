// The panel's switches. They live in localStorage, which the panel shares with the app's frame.
const getKey = name => `switch:${name}`;

export const isSwitchOn = name => localStorage.getItem(getKey(name)) === 'true';

export const setSwitch = (name, isOn) =>
  localStorage.setItem(getKey(name), isOn);
