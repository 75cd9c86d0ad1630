import {expectFieldError, expectRefusal, listIds, setUpFirm} from '../firm.js';

// [the referenced record, the referencing type, its field, other fields that it needs]
const REFERENCES = [
  ['vehicle', 'trips', 'vehicleId', {}],
  ['vehicle', 'fuel', 'vehicleId', {}],
  ['vehicle', 'expenses', 'vehicleId', {}],
  ['customer', 'trips', 'customerId', {}],
  ['customer', 'debits', 'customerId', {}],
  ['customer', 'invoices', 'customerId', {}],
  ['customer', 'collections', 'partyId', {}],
  ['driver', 'trips', 'driverId', {}],
  ['driver', 'fuel', 'driverId', {}],
  ['driver', 'salaries', 'driverId', {}],
  ['supplier', 'fuel', 'supplierId', {}],
  ['supplier', 'payments', 'partyId', {}],
  ['supplier', 'expenses', 'partyId', {partyType: 'supplier', method: 'cash'}],
];

export function defineDeletionTests(backend) {
  const firm = setUpFirm(backend);
  const getPath = recordName => `/${recordName}s/${firm[recordName].id}`;

  test.each(REFERENCES)(
    'a %s referenced by %s.%s cannot be deleted',
    async (recordName, type, field, fields) => {
      await firm.createRecord(type, {...fields, [field]: firm[recordName].id});
      expectRefusal(await firm.delete(getPath(recordName)), 409, 'recordInUse');
    },
  );

  test('a driver who paid a cost line cannot be deleted', async () => {
    const {id} = await firm.createRecord('trips', {
      costs: [{kind: 'toll', amount: 100, paidBy: 'driver'}],
    });
    await firm.patch(`/trips/${id}`, {
      driverId: (await firm.createRecord('drivers')).id,
    });
    expectRefusal(await firm.delete(getPath('driver')), 409, 'recordInUse');
  });

  test.each(['customer', 'driver', 'supplier'])(
    'a %s with an opening balance cannot be deleted',
    async partyType => {
      await firm.patch(getPath(partyType), {openingBalance: -100});
      expectRefusal(await firm.delete(getPath(partyType)), 409, 'recordInUse');
    },
  );

  test('a party can be deleted once its entries are deleted', async () => {
    await firm.delete(`/debits/${(await firm.createRecord('debits')).id}`);
    expect((await firm.delete(getPath('customer'))).status).toBe(204);
  });

  test('an entry for a deleted party gets 422', async () => {
    await firm.delete(getPath('customer'));
    expectFieldError(
      await firm.postRecord('debits'),
      'customerId',
      'unknownReference',
    );
  });

  test('of a concurrent delete and an entry for the same party, one succeeds', async () => {
    const responses = await Promise.all([
      firm.delete(getPath('customer')),
      firm.postRecord('debits'),
    ]);
    expect([
      [204, 422],
      [409, 201],
    ]).toContainEqual(responses.map(response => response.status));
  });

  test("a deleted vehicle's plate can be used again", async () => {
    await firm.delete(getPath('vehicle'));
    expect(
      (await firm.postRecord('vehicles', {plate: firm.vehicle.plate})).status,
    ).toBe(201);
  });

  test("an archived vehicle's plate stays in use", async () => {
    await firm.patch(getPath('vehicle'), {archived: true});
    expectRefusal(
      await firm.postRecord('vehicles', {plate: firm.vehicle.plate}),
      409,
      'plateInUse',
    );
  });

  test.each(['vehicle', 'customer', 'driver', 'supplier'])(
    'an archived %s stays in its list',
    async recordName => {
      await firm.patch(getPath(recordName), {archived: true});
      expect(await firm.listRecords(`${recordName}s`)).toMatchObject([
        {id: firm[recordName].id, archived: true},
      ]);
    },
  );

  test('a trip is accepted for an archived vehicle, customer and driver', async () => {
    for (const recordName of ['vehicle', 'customer', 'driver']) {
      await firm.patch(getPath(recordName), {archived: true});
    }
    const trip = await firm.createCompletedTrip();
    expect(listIds(await firm.listRecords('trips'))).toEqual([trip.id]);
  });

  test("an archived customer's balance still counts", async () => {
    await firm.createRecord('debits', {amount: 700});
    await firm.patch(getPath('customer'), {archived: true});
    expect((await firm.read('/dashboard')).receivables).toBe(700);
  });
}
