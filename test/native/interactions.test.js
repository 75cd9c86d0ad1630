// Behaviour of single screens, on React Native's own components. The app mounts once, with a small firm.
import {randomUUID} from 'node:crypto';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native/pure';
import {getPeriod} from '@yolkasa/books/days';
import App from '../../src/App.js';
import PeriodChart from '../../src/screens/reports/PeriodChart.js';
import {createNetworkError} from '../../src/services/apiClient.js';
import {
  createSampleFirm,
  DRIVER_FIELDS,
  VEHICLE_FIELDS,
} from '../support/sampleRecords.js';
import {PASSWORD, signUpOwner} from '../support/testClient.js';
import {createDevice} from './createDevice.js';
import {
  api,
  createSession,
  getRouteScreen,
  renderApp,
  today,
  sendRequest,
} from './renderApp.js';
import {fillField, runAndSettle} from './userActions.js';

const WAIT_OPTIONS = {timeout: 20_000};
const lastMonth = getPeriod('month', today, -1);

let navigation;

const findText = text => screen.findByText(text, {}, WAIT_OPTIONS);
const findLabel = label => screen.findByLabelText(label, {}, WAIT_OPTIONS);
const openRoute = (name, params) =>
  runAndSettle(() => navigation.navigate(name, params));

async function pressElement(elementPromise) {
  const element = await elementPromise;
  await runAndSettle(() => fireEvent.press(element));
}

async function sendCommand(text) {
  await fillField('Message to the assistant', text);
  await pressElement(findLabel('Send'));
}

describe('signed out', () => {
  afterAll(cleanupAsync);

  test('sign-up starts with the e-mail typed on sign-in', async () => {
    await renderApp(null, 'SignIn');
    await fillField('E-mail', 'kemal@test.example');

    await pressElement(findLabel('Create an account'));

    expect(
      within(getRouteScreen('SignUp')).getByLabelText('E-mail').props.value,
    ).toBe('kemal@test.example');
  });
});

describe('as an owner whose microphone is denied', () => {
  const connectivityListeners = new Set();
  let isConnected = true;
  let owner;
  let firm;

  const phoneApi = {
    request: options =>
      isConnected
        ? api.request(options)
        : Promise.reject(createNetworkError('The test phone is offline.')),
  };

  function setConnected(value) {
    isConnected = value;
    return act(async () =>
      connectivityListeners.forEach(listener => listener(value)),
    );
  }

  beforeAll(async () => {
    owner = await signUpOwner(sendRequest);
    firm = await createSampleFirm(owner, today);
    await firm.createCompletedTrip();
    // With two of each, no picker is filled in advance.
    await owner.create('/vehicles', {...VEHICLE_FIELDS, plate: '06 TR 789'});
    await owner.create('/drivers', {...DRIVER_FIELDS, name: 'Mehmet Demir'});
    const session = await createSession('/auth/sign-in', {
      email: owner.user.email,
      password: PASSWORD,
    });
    const device = createDevice(session);
    device.microphone.requestPermission = async () => false;
    device.connectivity.subscribe = listener => {
      connectivityListeners.add(listener);
      listener(true);
      return () => connectivityListeners.delete(listener);
    };
    render(<App device={device} api={phoneApi} />);
    const tabs = await waitFor(() => getRouteScreen('Tabs'), WAIT_OPTIONS);
    navigation = tabs.props.navigation;
  });

  afterEach(async () => {
    await act(async () => navigation.popToTop());
    await setConnected(true);
  });

  afterAll(cleanupAsync);

  test('an empty report period opens the trip form', async () => {
    await openRoute('Reports', {day: lastMonth.to});

    await pressElement(findText('Add a trip'));

    expect(await findText('Save trip')).toBeTruthy();
  });

  test("a shared report's chart ends with the report's period", async () => {
    await openRoute('ReportDocument', {group: 'month', day: lastMonth.to});

    const {periods} = screen.UNSAFE_getByType(PeriodChart).props;

    expect(periods.at(-1)).toMatchObject(lastMonth);
  });

  test('the invoice form stops asking for a connection after reconnecting', async () => {
    await openRoute('InvoiceForm', {customerId: firm.customer.id});
    await setConnected(false);
    await pressElement(findText('Issue invoice'));
    await findText(/^Your draft is kept/);

    await setConnected(true);

    expect(await findText(/^You're back online/)).toBeTruthy();
    expect(screen.queryByText('Needs a connection')).toBeNull();
  });

  test('the history of a record added offline says that it is unsent', async () => {
    const id = randomUUID();
    await setConnected(false);
    await openRoute('SupplierForm', {
      newId: id,
      prefill: {title: 'Ege Petrol'},
    });
    await pressElement(findText('Save supplier'));
    await findText('Supplier saved');

    await openRoute('RecordHistory', {type: 'suppliers', id});

    expect(await findText('Not sent yet')).toBeTruthy();
  });

  test('a conflict offers its two versions and no Discard', async () => {
    const {id} = firm.customer;
    await openRoute('CustomerForm', {id});
    await setConnected(false);
    await fillField('Phone', '0532 111 11 11');
    await pressElement(findText('Save customer'));
    await findText('Customer saved');
    await owner.patch(`/customers/${id}`, {phone: '0532 222 22 22'});
    await setConnected(true);

    await openRoute('Sync');

    expect(await findText('Keep the saved version')).toBeTruthy();
    expect(screen.queryByText('Discard')).toBeNull();
  });

  test("an owner's Delete account leads to the deletion of the business", async () => {
    await openRoute('Settings');
    await pressElement(findText('Delete account'));

    await pressElement(findText('See what will be deleted'));

    expect(await findText('Delete business for good')).toBeTruthy();
  });

  test('Members does not truncate an e-mail address', async () => {
    await openRoute('Members');

    const address = await findText(owner.user.email);

    expect(address.props.numberOfLines).toBeUndefined();
  });

  test('an unknown command offers the payment form', async () => {
    await openRoute('Assistant');
    await sendCommand('I paid Hasan a 500 lira advance');

    await pressElement(findText('Payment'));

    expect(await findText('Save payment')).toBeTruthy();
  });

  test('the microphone notice stays hidden after a typed command', async () => {
    await openRoute('Assistant');
    await findText(/needs the microphone/);

    await sendCommand('How much cash do we have?');
    await findText('Open the cash book');

    expect(screen.queryByText(/needs the microphone/)).toBeNull();
  });

  test("choosing a proposal's vehicle selects its last driver", async () => {
    await openRoute('Assistant');
    await sendCommand('Izmir to Bursa, 24 tons at 900 lira a ton');

    await pressElement(findLabel('Vehicle: Choose'));
    await pressElement(findText(firm.vehicle.plate));

    expect(await findLabel(`Driver: ${firm.driver.name}`)).toBeTruthy();
  });
});
