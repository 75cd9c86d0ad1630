import {TODAY} from '../../support/testServer.js';
import {
  DAY_AFTER_TOMORROW,
  expectFieldError,
  setUpFirm,
  ZERO_TOTALS,
} from '../firm.js';

const createTollFields = fields => ({
  costs: [{kind: 'toll', amount: 100, ...fields}],
});

export function defineCostLineTests(backend) {
  const firm = setUpFirm(backend);
  const readCashDates = async () =>
    (await firm.read('/cash-book')).items.map(item => item.date);

  test('a line without an id is given one', async () => {
    const {costs} = await firm.createRecord('trips', createTollFields());
    expect(costs[0].id).toMatch(/^[0-9a-f-]{36}$/);
  });

  test.each([
    ['cash', {expense: 100, cash: -100}],
    ['bank', {expense: 100}],
    ['driver', {expense: 100, driver: 100}],
    [null, {}],
  ])(
    'on a planned trip, a line with paidBy %s posts %j',
    async (paidBy, expectedTotals) => {
      await firm.createRecord('trips', createTollFields({paidBy}));
      expect(await firm.readTotals()).toEqual({
        ...ZERO_TOTALS,
        ...expectedTotals,
      });
    },
  );

  test.each(['bank', null])(
    'on a completed trip, a line with paidBy %s posts once',
    async paidBy => {
      await firm.createCompletedTrip(createTollFields({paidBy}));
      expect(await firm.readTotals()).toMatchObject({
        expense: 150_100,
        cash: 0,
      });
    },
  );

  test("a line without a payer posts on the trip's date", async () => {
    await firm.createCompletedTrip({
      date: '2027-04-30',
      ...createTollFields({date: TODAY}),
    });
    expect((await firm.read('/dashboard')).expense).toBe(0);
  });

  test('only a paid line survives cancelling', async () => {
    const {id} = await firm.createCompletedTrip({
      costs: [
        {kind: 'toll', amount: 100, paidBy: 'cash'},
        {kind: 'other', amount: 20},
      ],
    });
    await firm.create(`/trips/${id}/cancel`);
    expect(await firm.readTotals()).toEqual({
      ...ZERO_TOTALS,
      expense: 100,
      cash: -100,
    });
  });

  test.each([
    ['2027-05-03', null, '2027-05-03'],
    ['2027-06-15', null, TODAY],
    ['2027-05-03', '2027-05-10', '2027-05-10'],
  ])(
    'on a trip dated %s, a paid line dated %s posts on %s',
    async (tripDate, lineDate, expectedDate) => {
      await firm.createRecord('trips', {
        date: tripDate,
        ...createTollFields({paidBy: 'cash', date: lineDate}),
      });
      expect(await readCashDates()).toEqual([expectedDate]);
    },
  );

  test("a paid line keeps its date when the trip's date changes", async () => {
    const {id} = await firm.createRecord(
      'trips',
      createTollFields({paidBy: 'cash'}),
    );
    await firm.patch(`/trips/${id}`, {date: '2027-05-01'});
    expect(await readCashDates()).toEqual([TODAY]);
  });

  test('a paid line cannot be dated in the future', async () => {
    const response = await firm.postRecord(
      'trips',
      createTollFields({paidBy: 'cash', date: DAY_AFTER_TOMORROW}),
    );
    expectFieldError(response, 'costs.0.date', 'futureDate');
  });

  test('the driver who paid a line is still owed it after the trip changes driver', async () => {
    const {id, costs} = await firm.createRecord(
      'trips',
      createTollFields({paidBy: 'driver'}),
    );
    const {id: driverId} = await firm.createRecord('drivers');
    const {status} = await firm.patch(`/trips/${id}`, {
      driverId,
      ...createTollFields({id: costs[0].id, paidBy: 'driver'}),
    });
    expect(status).toBe(200);
    expect((await firm.readStatement('driver')).closing).toBe(100);
  });

  test("driverPay lines replace the driver's default pay and post once", async () => {
    await firm.createCompletedTrip({
      costs: [
        {kind: 'driverPay', amount: 100},
        {kind: 'driverPay', amount: 20},
      ],
    });
    expect(await firm.readTotals()).toMatchObject({expense: 120, driver: 120});
  });

  test('removing the driverPay line restores the default pay', async () => {
    const {id} = await firm.createCompletedTrip({
      costs: [{kind: 'driverPay', amount: 100}],
    });
    await firm.patch(`/trips/${id}`, {costs: []});
    expect((await firm.readStatement('driver')).closing).toBe(150_000);
  });

  test('a driverPay line cannot have a payer', async () => {
    const response = await firm.postRecord('trips', {
      costs: [{kind: 'driverPay', amount: 100, paidBy: 'cash'}],
    });
    expectFieldError(response, 'costs.0.paidBy', 'notAllowed');
  });
}
