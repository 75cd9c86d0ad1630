import {TODAY} from '../../support/testServer.js';
import {
  DAY_AFTER_TOMORROW,
  expectFieldError,
  expectRefusal,
  setUpFirm,
  ZERO_TOTALS,
} from '../firm.js';

// The sample trip's freight is ₺10,000, and its driver's pay for a trip is ₺1,500.
const COMPLETED_TOTALS = {
  ...ZERO_TOTALS,
  income: 1_000_000,
  expense: 150_000,
  driver: 150_000,
};

export function defineTripTests(backend) {
  const firm = setUpFirm(backend);
  const postAction = (trip, action, body) =>
    firm.post(`/trips/${trip.id}/${action}`, body);
  const editTrip = (trip, fields) => firm.patch(`/trips/${trip.id}`, fields);

  async function createTripWithStatus(status, fields) {
    const trip = await firm.createRecord('trips', fields);
    if (status !== 'planned') {
      await postAction(trip, status === 'cancelled' ? 'cancel' : 'complete');
    }
    if (status === 'invoiced') {
      await firm.invoiceTrip(trip);
    }
    return firm.read(`/trips/${trip.id}`);
  }

  test('a new trip is planned and posts nothing', async () => {
    const trip = await firm.createRecord('trips', {onAccount: true});
    expect(trip).toMatchObject({status: 'planned', invoiceId: null});
    expect(await firm.readTotals()).toEqual(ZERO_TOTALS);
  });

  test.each([
    ['complete', 'planned', 'completed', COMPLETED_TOTALS],
    ['cancel', 'planned', 'cancelled', ZERO_TOTALS],
    ['cancel', 'completed', 'cancelled', ZERO_TOTALS],
    ['reopen', 'completed', 'planned', ZERO_TOTALS],
    ['reopen', 'cancelled', 'planned', ZERO_TOTALS],
  ])(
    '%s makes a %s trip %s',
    async (action, status, expectedStatus, expectedTotals) => {
      const response = await postAction(
        await createTripWithStatus(status),
        action,
      );
      expect(response).toMatchObject({
        status: 200,
        body: {status: expectedStatus},
      });
      expect(await firm.readTotals()).toEqual(expectedTotals);
    },
  );

  test.each([
    ['complete', 'completed'],
    ['complete', 'invoiced'],
    ['cancel', 'cancelled'],
    ['reopen', 'planned'],
  ])('%s leaves a trip that is %s unchanged', async (action, status) => {
    const trip = await createTripWithStatus(status);
    expect(await postAction(trip, action)).toMatchObject({
      status: 200,
      body: trip,
    });
  });

  test.each([
    ['complete', 'cancelled', 'tripCancelled'],
    ['cancel', 'invoiced', 'tripInvoiced'],
    ['reopen', 'invoiced', 'tripInvoiced'],
  ])('%s gets 409 for a trip that is %s', async (action, status, code) => {
    expectRefusal(
      await postAction(await createTripWithStatus(status), action),
      409,
      code,
    );
  });

  test.each([
    ['2027-06-15', TODAY],
    ['2027-05-03', '2027-05-03'],
  ])('completing a trip dated %s dates it %s', async (date, expectedDate) => {
    expect((await firm.createCompletedTrip({date})).date).toBe(expectedDate);
  });

  test('completing uses the date and driverPay that it brings', async () => {
    await postAction(await firm.createRecord('trips'), 'complete', {
      date: '2027-05-17',
      driverPay: 120_000,
    });
    expect((await firm.readStatement('driver')).items).toMatchObject([
      {date: '2027-05-17', kind: 'earning', amount: 120_000},
    ]);
  });

  test('a driverPay of zero posts no entry', async () => {
    const {status} = await postAction(
      await firm.createRecord('trips'),
      'complete',
      {driverPay: 0},
    );
    expect(status).toBe(200);
    expect((await firm.readStatement('driver')).items).toEqual([]);
  });

  test('completing again ignores the date and driverPay that it brings', async () => {
    const trip = await firm.createCompletedTrip();
    expect(
      (await postAction(trip, 'complete', {date: '2027-05-01', driverPay: 1}))
        .body,
    ).toEqual(trip);
  });

  test('completing cannot bring a future date', async () => {
    const response = await postAction(
      await firm.createRecord('trips'),
      'complete',
      {date: DAY_AFTER_TOMORROW},
    );
    expectFieldError(response, 'date', 'futureDate');
  });

  test('a completed trip cannot be moved into the future', async () => {
    expectFieldError(
      await editTrip(await firm.createCompletedTrip(), {
        date: DAY_AFTER_TOMORROW,
      }),
      'date',
      'futureDate',
    );
  });

  test('a cancelled trip can be moved into the future', async () => {
    expect(
      (
        await editTrip(await createTripWithStatus('cancelled'), {
          date: '2027-07-01',
        })
      ).status,
    ).toBe(200);
  });

  test("a raise does not change a completed trip's pay", async () => {
    const trip = await firm.createCompletedTrip();
    await firm.patch(`/drivers/${firm.driver.id}`, {perTripPay: 200_000});
    await editTrip(trip, {note: 'Teslim edildi'});
    expect(await firm.readTotals()).toEqual(COMPLETED_TOTALS);
  });

  test("changing a completed trip's driver fixes the pay anew", async () => {
    const {id: driverId} = await firm.createRecord('drivers', {
      perTripPay: 90_000,
    });
    await editTrip(await firm.createCompletedTrip(), {driverId});
    expect(await firm.readTotals()).toMatchObject({driver: 0, expense: 90_000});
    expect((await firm.read(`/drivers/${driverId}/statement`)).closing).toBe(
      90_000,
    );
  });

  test('onAccount debits the freight of a completed trip', async () => {
    await firm.createCompletedTrip({onAccount: true});
    expect(await firm.readTotals()).toEqual({
      ...COMPLETED_TOTALS,
      customer: 1_000_000,
    });
  });

  test("invoicing replaces the onAccount debit with the invoice's", async () => {
    await createTripWithStatus('invoiced', {onAccount: true});
    expect(await firm.readTotals()).toEqual({
      ...COMPLETED_TOTALS,
      customer: 1_160_000,
    });
  });

  test('deleting a completed trip removes its postings', async () => {
    const {id} = await firm.createCompletedTrip({
      onAccount: true,
      costs: [{kind: 'toll', amount: 100, paidBy: 'cash'}],
    });
    await firm.delete(`/trips/${id}`);
    expect(await firm.readTotals()).toEqual(ZERO_TOTALS);
  });

  test.each([{date: '2027-05-01'}, {tonnage: 20}, {freightPrice: 1}])(
    'an invoiced trip rejects the edit %j',
    async fields => {
      expectRefusal(
        await editTrip(await createTripWithStatus('invoiced'), fields),
        409,
        'tripInvoiced',
      );
    },
  );

  test('an invoiced trip keeps its customer', async () => {
    const {id: customerId} = await firm.createRecord('customers');
    expectRefusal(
      await editTrip(await createTripWithStatus('invoiced'), {customerId}),
      409,
      'tripInvoiced',
    );
  });

  test('an invoiced trip cannot be deleted', async () => {
    const {id} = await createTripWithStatus('invoiced');
    expectRefusal(await firm.delete(`/trips/${id}`), 409, 'tripInvoiced');
  });

  test('an invoiced trip accepts a late cost', async () => {
    await editTrip(await createTripWithStatus('invoiced'), {
      costs: [{kind: 'toll', amount: 100}],
    });
    expect((await firm.read('/dashboard')).expense).toBe(150_100);
  });
}
