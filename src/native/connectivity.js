import NetInfo from '@react-native-community/netinfo';
import {API_URL} from './buildSettings';

// The library's default probe is a Google address.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityTest: async response => response.status === 200,
});

export const connectivity = {
  // isConnected is null while unknown; a request is then worth trying.
  subscribe: listener =>
    NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    ),
};
