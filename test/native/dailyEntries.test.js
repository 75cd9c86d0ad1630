// Behaviour of the forms, statements and cash book of a new business. The app mounts once.
import {cleanupAsync, screen, within} from '@testing-library/react-native/pure';
import {addDays} from '@yolkasa/books/days';
import {AppState, Dimensions} from 'react-native';
import {Svg} from 'react-native-svg';
import {createSampleFirm} from '../support/sampleRecords.js';
import {PASSWORD, signUpOwner} from '../support/testClient.js';
import {waitUntil} from '../support/waitUntil.js';
import {
  createSession,
  getRouteScreen,
  renderApp,
  today,
  sendRequest,
} from './renderApp.js';
import {
  fillField,
  pressButton,
  pressText,
  runAndSettle,
} from './userActions.js';

const DAY_MS = 86_400_000;

let owner;
let firm;
let cancelledTrip;
let bouncedCheque;
let debtor;
let navigation;

const openRoute = (name, params) =>
  runAndSettle(() => navigation.navigate(name, params));
const closeRoutes = () =>
  runAndSettle(() => navigation.getState().index > 0 && navigation.popToTop());

beforeAll(async () => {
  owner = await signUpOwner(sendRequest);
  firm = await createSampleFirm(owner, today);
  await firm.createFuelEntry({date: addDays(today, -40), paidCash: true});
  cancelledTrip = await firm.createTrip();
  await owner.create(`/trips/${cancelledTrip.id}/cancel`);
  const {id: partyId} = await owner.create('/customers', {
    title: 'Ege Un',
    openingBalance: 1_250_000,
  });
  debtor = {partyType: 'customer', partyId};
  await firm.createDebit({customerId: partyId, amount: 75_000});
  bouncedCheque = await firm.createCollection({method: 'cheque'});
  await owner.patch(`/collections/${bouncedCheque.id}`, {
    chequeStatus: 'bounced',
  });
  const supplier = await owner.create('/suppliers', {
    title: 'Kemalpaşa Petrol',
  });
  await owner.patch(`/suppliers/${supplier.id}`, {archived: true});

  const session = await createSession('/auth/sign-in', {
    email: owner.user.email,
    password: PASSWORD,
  });
  navigation = await renderApp(session, 'Tabs');
});

afterEach(closeRoutes);
afterAll(cleanupAsync);

describe('a cash book without opening cash', () => {
  test('a count treats the surplus as opening cash', async () => {
    await openRoute('CashCount');
    await fillField('In the box', '42.600');

    expect(
      screen.getByText('₺50,000.00 will be recorded as opening cash.'),
    ).toBeTruthy();
  });

  test('the user can record that surplus as income instead', async () => {
    await openRoute('CashCount');
    await fillField('In the box', '42.600');
    await pressText('Other income');

    expect(screen.getByText(/^₺50,000.00 over.*other income/)).toBeTruthy();
  });

  test('negative cash offers an opening entry on the date of the first movement', async () => {
    await openRoute('Tabs', {screen: 'Cash'});
    await pressText('Enter opening cash');

    expect(getRouteScreen('CashEntryForm').props.route.params.prefill).toEqual({
      reason: 'opening',
      date: addDays(today, -40),
    });
  });
});

test('a cash search without matches can be widened to all dates', async () => {
  await openRoute('Tabs', {screen: 'Cash'});
  await pressButton('Search');
  await fillField('Search', '7400');
  await pressText('Search all dates');

  expect(
    within(screen.getByTestId('cash-row')).getByText('35 ABC 123'),
  ).toBeTruthy();
});

describe('a trip', () => {
  test('shows no profit once cancelled', async () => {
    await openRoute('TripDetail', {id: cancelledTrip.id});

    expect(screen.getByText('₺10,000.00')).toBeTruthy();
    expect(screen.queryByTestId('trip-profit')).toBeNull();
  });

  test('is replaced on screen by its saved repeat', async () => {
    await openRoute('TripDetail', {id: cancelledTrip.id});
    await pressText('Repeat');
    await pressText('Save trip');

    expect(await screen.findByText('Planned')).toBeTruthy();
    expect(screen.queryByText('Cancelled')).toBeNull();
  });
});

describe('a statement with an opening balance', () => {
  test('names it when no earlier entry is brought forward', async () => {
    await openRoute('Statement', debtor);

    expect(
      within(screen.getByTestId('statement-opening')).getByText(
        'Opening balance',
      ),
    ).toBeTruthy();
  });

  test('includes it in the total debits of the shared document', async () => {
    await openRoute('StatementDocument', {...debtor, range: {}});

    expect(screen.getByText('₺13,250.00')).toBeTruthy();
  });
});

test('a list of only archived parties says so', async () => {
  await openRoute('Suppliers');

  expect(screen.getByText('All suppliers are archived')).toBeTruthy();
});

test('changing a collection to a payment keeps the typed amount', async () => {
  await openRoute('CollectionForm');
  await fillField('Amount', '500');
  await pressText('Payment');

  expect(screen.getByText('Save payment')).toBeTruthy();
  expect(screen.getByLabelText('Amount').props.value).toBe('₺500.00');
});

test('the preview credits a bounced cheque that is changed to cash', async () => {
  await openRoute('CollectionForm', {id: bouncedCheque.id});
  await pressText('Cash');

  expect(screen.getByTestId('balance-after').props.children).toBe('₺5,000.00');
});

test('an odometer reading with an extra digit shows a warning', async () => {
  await openRoute('FuelForm');
  await fillField('Odometer', '1005000');

  expect(screen.getByText(/905,000\skm since the last fill/)).toBeTruthy();
});

describe('a draft that is saved on the next day', () => {
  const getRealTime = Date.now;

  function setClockOffset(offsetMs) {
    jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs);
    return runAndSettle(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('active'),
      ),
    );
  }

  afterEach(async () => {
    await setClockOffset(0);
    Date.now.mockRestore();
  });

  test.each([
    ['Today', addDays(today, 1)],
    ['Yesterday', today],
  ])('takes the chosen date: %s', async (choice, expectedDate) => {
    const params = {prefill: {customerId: firm.customer.id}};
    await openRoute('DebitForm', params);
    await fillField('Amount', '100');
    await fillField('Note', choice);
    await closeRoutes();
    await setClockOffset(DAY_MS);
    await openRoute('DebitForm', params);
    await pressText('Save debit');
    await pressText(new RegExp(`^${choice}, `));

    const findDebit = async () =>
      (await owner.read('/debits')).items.find(({note}) => note === choice);
    await waitUntil(findDebit);
    expect((await findDebit()).date).toBe(expectedDate);
  });
});

describe('a window 320 points wide', () => {
  const initialWindow = Dimensions.get('window');
  const setWindow = window => runAndSettle(() => Dimensions.set({window}));

  afterEach(() => setWindow(initialWindow));

  test.each([
    [1, 1],
    [1.3, 0],
  ])(
    'at font scale %d, a button that shares a row has %d icons',
    async (fontScale, expectedCount) => {
      await setWindow({...initialWindow, width: 320, fontScale});
      await openRoute('Statement', debtor);

      const button = screen.getByRole('button', {name: 'Debit'});
      expect(within(button).UNSAFE_queryAllByType(Svg)).toHaveLength(
        expectedCount,
      );
    },
  );
});
