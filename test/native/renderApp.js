// Mounts the whole app against the in-memory API with the demo firm.
import {render, screen, waitFor} from '@testing-library/react-native/pure';
import {toDay} from '@yolkasa/books/days';
import {createFakeAdapter} from '../../dev/fake/adapters.js';
import {createDemoState} from '../../dev/fake/createDemoState.js';
import {createFakeApi} from '../../dev/fake/createFakeApi.js';
import {fixedReplyTranscriber} from '../../dev/speech/fixedReplyTranscriber.js';
import App from '../../src/App.js';
import {createApiClient} from '../../src/services/apiClient.js';
import {createDevice} from './createDevice.js';

const START_TIMEOUT_MS = 50_000;

// The app syncs in the background on real timers, so React must not expect every update inside act().
global.IS_REACT_ACT_ENVIRONMENT = false;

export const today = toDay(Date.now());

export const api = createApiClient({
  adapter: createFakeAdapter(
    createFakeApi({
      clock: {now: Date.now},
      transcriber: fixedReplyTranscriber,
      state: createDemoState(today),
    }),
  ),
});

/** `path` is /auth/sign-in or /auth/sign-up. Returns the session as the keychain holds it. */
export async function createSession(path, credentials) {
  const {token} = (await api.request({method: 'POST', path, body: credentials}))
    .data;
  const {user, business, role} = (await api.request({path: '/me', token})).data;
  return {token, user, businessId: business?.id ?? null, role};
}

/** Returns the rendered screen of the route `name`, whose props are {navigation, route}. */
export const getRouteScreen = name =>
  screen.UNSAFE_root.find(
    ({props}) => props.route?.name === name && Boolean(props.navigation),
  );

/** Resolves with the navigation object of the route `initialRouteName` once it is shown. */
export async function renderApp(session, initialRouteName) {
  render(<App device={createDevice(session)} api={api} />);
  const {props} = await waitFor(() => getRouteScreen(initialRouteName), {
    timeout: START_TIMEOUT_MS,
  });
  return props.navigation;
}

/** Returns the strings outside <Text>, which a browser displays and a phone does not. */
export function listBareStrings() {
  const collectStrings = (node, parentType) => {
    if (typeof node === 'string') {
      return parentType === 'Text' ? [] : [`"${node}" in <${parentType}>`];
    }
    return (node.children ?? []).flatMap(child =>
      collectStrings(child, node.type),
    );
  };
  return collectStrings(screen.toJSON());
}

/** A `send` for the test client, over the same API as the app. It throws on failure. */
export async function sendRequest({headers, ...request}) {
  const token = headers.authorization?.replace('Bearer ', '');
  return {status: 200, body: (await api.request({...request, token})).data};
}
