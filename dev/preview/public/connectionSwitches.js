// The connection switches, which the panel sets and the app's frame reads before each request.
import {isSwitchOn} from './switches.js';

const REFUSAL_STATUS_KEY = 'refusalStatus';
const DEFAULT_REFUSAL_STATUS = '403';

export const getRefusalStatus = () =>
  localStorage.getItem(REFUSAL_STATUS_KEY) ?? DEFAULT_REFUSAL_STATUS;

export const setRefusalStatus = status =>
  localStorage.setItem(REFUSAL_STATUS_KEY, status);

export const readConnectionSwitches = () => ({
  isSlow: isSwitchOn('slow'),
  isOffline: isSwitchOn('offline'),
  refusalStatus: isSwitchOn('refusing') ? getRefusalStatus() : null,
});
