// Visits every registered route with React Native's own components. The app mounts once for each kind of session.
import {
  act,
  cleanupAsync,
  fireEvent,
  screen,
  within,
} from '@testing-library/react-native/pure';
import {
  DEMO_ACCOUNTS,
  DEMO_PASSWORD,
} from '../../dev/preview/public/demoAccounts.js';
import {featureScreens} from '../../src/routes/featureScreens.js';
import {FORM_ROUTES} from '../../src/routes/recordRoutes.js';
import {
  onboardingScreens,
  signedOutScreens,
} from '../../src/screens/auth/index.js';
import {createEmail, PASSWORD} from '../support/testClient.js';
import {
  createSession,
  getRouteScreen,
  listBareStrings,
  renderApp,
} from './renderApp.js';
import {fetchLatestId, fetchRouteParams} from './routeParams.js';
import {runAndSettle} from './userActions.js';

// Lets a screen's requests to the fake and its lists' first layout finish.

const consoleError = jest.spyOn(console, 'error');
let ownerSession;
let routeParams;
let navigation;

function expectRouteShown(name) {
  const routeScreen = getRouteScreen(name);
  expect(routeScreen.props.navigation.isFocused()).toBe(true);
  expect(within(routeScreen).queryAllByRole('heading')).not.toHaveLength(0);
  expect(listBareStrings()).toEqual([]);
}

async function visitRoute(name, params = routeParams[name]) {
  await runAndSettle(() => navigation.navigate(name, params));
  expectRouteShown(name);
}

function mountAppOnce(getSession, initialRouteName) {
  beforeAll(async () => {
    navigation = await renderApp(await getSession(), initialRouteName);
  });
  afterAll(cleanupAsync);
}

beforeAll(async () => {
  ownerSession = await createSession('/auth/sign-in', {
    email: DEMO_ACCOUNTS.owner,
    password: DEMO_PASSWORD,
  });
  routeParams = await fetchRouteParams(ownerSession);
});

afterEach(async () => {
  await act(
    async () => navigation.getState().index > 0 && navigation.popToTop(),
  );
  expect(consoleError.mock.calls.splice(0)).toEqual([]);
});

describe('signed out', () => {
  mountAppOnce(() => null, 'SignIn');

  test.each(Object.keys(signedOutScreens))('%s mounts', name =>
    visitRoute(name),
  );
});

describe('without a business', () => {
  mountAppOnce(
    () =>
      createSession('/auth/sign-up', {
        email: createEmail(),
        password: PASSWORD,
      }),
    'CreateBusiness',
  );

  test.each(Object.keys(onboardingScreens))('%s mounts', name =>
    visitRoute(name),
  );
});

describe("as the demo firm's owner", () => {
  mountAppOnce(() => ownerSession, 'Tabs');

  test.each(Object.keys(featureScreens))('%s mounts', name => visitRoute(name));

  test.each(Object.entries(FORM_ROUTES))(
    'a record of %s opens in %s',
    async (type, name) =>
      visitRoute(name, {id: await fetchLatestId(ownerSession, type)}),
  );

  test('a screen reader records a command with two activations', async () => {
    const activateButton = name =>
      runAndSettle(() =>
        fireEvent(screen.getByLabelText(name), 'accessibilityAction', {
          nativeEvent: {actionName: 'activate'},
        }),
      );
    await visitRoute('Assistant');

    await activateButton('Record');
    await activateButton('Send the recording');

    expect(await screen.findByText('₺21,600.00')).toBeTruthy();
    expect(listBareStrings()).toEqual([]);
  });

  // Last, because a visited tab stays mounted and would slow every later test.
  test('every tab mounts', async () => {
    const tabNavigation = getRouteScreen('Home').props.navigation;
    for (const name of tabNavigation.getState().routeNames) {
      await runAndSettle(() => tabNavigation.navigate(name));
      expectRouteShown(name);
    }
  });
});
