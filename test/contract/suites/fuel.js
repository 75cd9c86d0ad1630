import {
  expectFieldError,
  expectRefusal,
  setUpFirm,
  ZERO_TOTALS,
} from '../firm.js';

export function defineFuelTests(backend) {
  const firm = setUpFirm(backend);

  test.each([
    [true, -100],
    [false, 0],
  ])(
    'an entry with paidCash %s changes the cash by %i',
    async (paidCash, cash) => {
      await firm.createRecord('fuel', {amount: 100, paidCash});
      expect(await firm.readTotals()).toEqual({
        ...ZERO_TOTALS,
        expense: 100,
        cash,
      });
    },
  );

  test.each(['supplier', 'driver'])(
    "an entry goes on the %s's account",
    async partyType => {
      await firm.createRecord('fuel', {
        amount: 100,
        [`${partyType}Id`]: firm[partyType].id,
      });
      expect(await firm.readTotals()).toEqual({
        ...ZERO_TOTALS,
        expense: 100,
        [partyType]: 100,
      });
    },
  );

  test('a cash entry cannot also name a supplier', async () => {
    const response = await firm.postRecord('fuel', {
      paidCash: true,
      supplierId: firm.supplier.id,
    });
    expectFieldError(response, 'supplierId', 'multiplePayers');
  });

  test('a lower odometer reading gets 422 with the previous reading', async () => {
    await firm.createRecord('fuel', {odometer: 100_000});
    const response = await firm.postRecord('fuel', {odometer: 99_900});
    expectFieldError(response, 'odometer', 'odometerBelowPrevious');
    expect(response.body.fields.odometer.odometer).toBe(100_000);
  });

  describe('linked to a cost line', () => {
    let fuelEntry;
    let linkedLine;
    let trip;
    const readCostAmounts = async () =>
      (await firm.read(`/trips/${trip.id}`)).costs.map(line => line.amount);

    beforeEach(async () => {
      fuelEntry = await firm.createRecord('fuel', {
        amount: 700,
        paidCash: true,
      });
      linkedLine = {kind: 'fuel', amount: 700, fuelEntryId: fuelEntry.id};
      trip = await firm.createCompletedTrip({
        costs: [linkedLine, {kind: 'toll', amount: 20}],
      });
    });

    test('is one cost', async () => {
      expect(await firm.readTotals()).toMatchObject({
        expense: 150_720,
        cash: -700,
      });
    });

    test('is paid once even when the line names a payer', async () => {
      await firm.patch(`/trips/${trip.id}`, {
        costs: [{...linkedLine, paidBy: 'cash'}],
      });
      expect(await firm.readTotals()).toMatchObject({
        expense: 150_700,
        cash: -700,
      });
    });

    test('passes a corrected amount on to the line', async () => {
      await firm.patch(`/fuel/${fuelEntry.id}`, {amount: 750});
      expect(await readCostAmounts()).toEqual([750, 20]);
    });

    test('removes the line when it is deleted', async () => {
      await firm.delete(`/fuel/${fuelEntry.id}`);
      expect(await readCostAmounts()).toEqual([20]);
      expect(await firm.readTotals()).toMatchObject({
        expense: 150_020,
        cash: 0,
      });
    });

    test('remains a cost when the trip is deleted', async () => {
      await firm.delete(`/trips/${trip.id}`);
      expect(await firm.readTotals()).toEqual({
        ...ZERO_TOTALS,
        expense: 700,
        cash: -700,
      });
    });

    test('cannot move to another vehicle', async () => {
      const {id: vehicleId} = await firm.createRecord('vehicles');
      expectRefusal(
        await firm.patch(`/fuel/${fuelEntry.id}`, {vehicleId}),
        409,
        'fuelLinkedToTrip',
      );
    });

    test("must be of the trip's vehicle", async () => {
      const {id: vehicleId} = await firm.createRecord('vehicles');
      expectFieldError(
        await firm.patch(`/trips/${trip.id}`, {vehicleId}),
        'costs.0.fuelEntryId',
        'fuelVehicleMismatch',
      );
    });

    test('requires a line of the kind fuel', async () => {
      const response = await firm.patch(`/trips/${trip.id}`, {
        costs: [{...linkedLine, kind: 'toll'}],
      });
      expectFieldError(response, 'costs.0.fuelEntryId', 'notAllowed');
    });
  });
}
