import {calculateTripProfit} from '@yolkasa/books/figures/tripProfit';
import {filterTrips} from '@yolkasa/books/figures/tripList';
import {
  findLastDriverId,
  findLastTripOnRoute,
  getRepeatFields,
  listKnownLocations,
  listRecentJobs,
  normalizeLocation,
  suggestLocations,
} from '@yolkasa/books/figures/tripSuggestions';
import {PROVINCES} from '@yolkasa/books/provinces';
import {createSampleBooks} from '../support/sampleBooks.js';

let firm;

beforeEach(() => {
  firm = createSampleBooks();
});

describe('profit', () => {
  test('the default driver pay is shown apart from the profit', () => {
    expect(
      calculateTripProfit(
        {freightPrice: 2_160_000, costs: [{kind: 'fuel', amount: 865_000}]},
        150_000,
      ),
    ).toMatchObject({
      profit: 1_295_000,
      marginPercent: 60,
      profitAfterDriverPay: 1_145_000,
    });
  });

  test('a driverPay line replaces the default pay', () => {
    expect(
      calculateTripProfit(
        {freightPrice: 1000, costs: [{kind: 'driverPay', amount: 300}]},
        150,
      ),
    ).toMatchObject({profit: 700, profitAfterDriverPay: null});
  });
});

describe('suggestions', () => {
  test('there are 81 distinct provinces', () => {
    expect(new Set(PROVINCES).size).toBe(81);
  });

  test("the firm's own locations come before the provinces", () => {
    firm.createRecord('trips', {origin: 'Kayaş'});

    expect(suggestLocations(listKnownLocations(firm.books), 'kay')).toEqual([
      'Kayaş',
      'Kayseri',
    ]);
  });

  test.each([
    ['izmir', 'İzmir'],
    ['SANLIURFA ', 'Şanlıurfa'],
    ['aliaga', 'Aliağa'],
    ['Depo 4', 'Depo 4'],
  ])('the location %j becomes %j', (text, expected) => {
    firm.createRecord('trips', {origin: 'Aliağa'});

    expect(normalizeLocation(listKnownLocations(firm.books), text)).toBe(
      expected,
    );
  });

  test('a repeated job is one recent job, at its latest price', () => {
    firm.createRecord('trips', {freightPrice: 100});
    firm.createRecord('trips', {freightPrice: 200});

    expect(listRecentJobs(firm.books)).toMatchObject([{freightPrice: 200}]);
  });

  test("a route's last price prefers the same customer", () => {
    const trip = firm.createRecord('trips');
    firm.createRecord('trips', {
      customerId: firm.createRecord('customers', {title: 'Other'}).id,
    });

    expect(findLastTripOnRoute(firm.books, trip).id).toBe(trip.id);
  });

  test('a vehicle suggests its last driver', () => {
    const driver = firm.createRecord('drivers', {
      name: 'Relief',
      monthlySalary: 0,
      perTripPay: 0,
    });
    firm.createRecord('trips');
    firm.createRecord('trips', {driverId: driver.id});

    expect(findLastDriverId(firm.books, firm.vehicle.id)).toBe(driver.id);
  });

  test('repeating a trip leaves out an archived driver', () => {
    const trip = firm.createRecord('trips');
    firm.updateRecord('drivers', firm.driver.id, {archived: true});

    expect(getRepeatFields(firm.books, trip).driverId).toBeNull();
  });
});

test('the list counts a cancelled trip but does not total it', () => {
  firm.createRecord('trips', {
    freightPrice: 1000,
    costs: [{kind: 'toll', amount: 200}],
  });
  firm.runAction('trips', firm.createRecord('trips').id, 'cancel');

  expect(filterTrips(firm.books, {status: 'all'})).toMatchObject({
    counts: {all: 2, planned: 1, cancelled: 1},
    freight: 1000,
    profit: 800,
  });
});

test("the trip list's totals follow changes made after they were first read", () => {
  const {books, createRecord, updateRecord, runAction} = createSampleBooks();
  const [edited, cancelled, deleted] = [1, 2, 3].map(() =>
    createRecord('trips'),
  );
  filterTrips(books, {status: 'all'});

  updateRecord('trips', edited.id, {freightPrice: 700});
  runAction('trips', cancelled.id, 'cancel');
  runAction('trips', deleted.id, 'delete');
  createRecord('trips', {
    freightPrice: 300,
    costs: [{kind: 'toll', amount: 50}],
  });

  expect(filterTrips(books, {status: 'all'})).toMatchObject({
    counts: {all: 3, planned: 2, cancelled: 1},
    freight: 1000,
    profit: 950,
  });
});
