import {TODAY} from '../support/testServer.js';
import {readAmounts} from './support/bookAssertions.js';
import {setUpFirms} from './support/setUpFirms.js';

const NEW_VEHICLE = {plate: '06 TR 789', type: 'Tır', startOdometer: 0};

const {createFirm} = setUpFirms();

/** Synchronizes, and returns the id of the first rejected entry with its error and remedy. */
async function synchronizeUntilRejected(phone) {
  await phone.synchronize();
  const [entry] = phone.listRejectedEntries();
  return {
    entryId: entry.id,
    error: entry.error,
    remedy: phone.replica.findRemedy(entry),
  };
}

describe('edits on two phones', () => {
  test('edits to different fields merge', async () => {
    const {phone, owner, customer} = await createFirm();
    await phone.updateRecord('customers', customer.id, {title: 'Local'});
    await owner.patch(`/customers/${customer.id}`, {termDays: 45});

    await phone.synchronize();

    expect(await owner.read(`/customers/${customer.id}`)).toMatchObject({
      title: 'Local',
      termDays: 45,
    });
  });

  test('cost lines added on both phones merge', async () => {
    const {phone, owner, createTrip} = await createFirm();
    const {id} = await createTrip();
    await phone.synchronize();
    await phone.updateRecord('trips', id, {
      costs: [{kind: 'toll', amount: 100}],
    });
    await owner.patch(`/trips/${id}`, {costs: [{kind: 'other', amount: 200}]});

    await phone.synchronize();

    expect((await owner.read(`/trips/${id}`)).costs).toMatchObject([
      {amount: 200},
      {amount: 100},
    ]);
  });

  test.each([
    ['local', 'Local'],
    ['remote', 'Remote'],
  ])(
    'choosing the %s value of a conflict keeps the rest of the edit',
    async (side, title) => {
      const {phone, owner, customer} = await createFirm();
      await phone.updateRecord('customers', customer.id, {
        title: 'Local',
        termDays: 45,
      });
      await owner.patch(`/customers/${customer.id}`, {title: 'Remote'});
      const {entryId, remedy} = await synchronizeUntilRejected(phone);

      await phone.replica.rejections.resolveConflict(entryId, remedy[side]);
      await phone.synchronize();

      expect(await owner.read(`/customers/${customer.id}`)).toMatchObject({
        title,
        termDays: 45,
      });
      expect(phone.listEntries()).toEqual([]);
    },
  );
});

describe('a plate added on two phones', () => {
  async function addPlateTwice() {
    const {phone, owner, defaults} = await createFirm();
    const {id: vehicleId} = await phone.createRecord('vehicles', NEW_VEHICLE);
    await phone.updateRecord('vehicles', vehicleId, {type: 'Kamyon'});
    await phone.createRecord('fuel', {...defaults.fuel, vehicleId});
    const trip = await phone.createRecord('trips', {
      ...defaults.trips,
      vehicleId,
    });
    await phone.runAction('trips', trip.id, 'complete');
    await phone.createRecord('debits', defaults.debits);
    const vehicle = await owner.create('/vehicles', NEW_VEHICLE);
    return {phone, owner, vehicle, ...(await synchronizeUntilRejected(phone))};
  }

  test('its trips and fills wait while other changes carry on', async () => {
    const {phone, owner} = await addPlateTwice();

    expect(phone.listEntries().map(entry => entry.status)).toEqual([
      'rejected',
      'pending',
      'pending',
      'pending',
      'pending',
    ]);
    expect(await readAmounts(owner, 'debits')).toEqual([1_160_000]);
  });

  test('using the existing vehicle moves the trips and fills to it', async () => {
    const {phone, owner, vehicle, entryId, remedy} = await addPlateTwice();

    await phone.replica.rejections.mergeDuplicate(
      entryId,
      remedy.existingVehicle,
    );
    await phone.synchronize();

    expect((await owner.read('/vehicles')).items).toContainEqual(vehicle);
    expect((await owner.read('/fuel')).items).toMatchObject([
      {vehicleId: vehicle.id},
    ]);
    expect((await owner.read('/trips')).items).toMatchObject([
      {vehicleId: vehicle.id, status: 'completed'},
    ]);
    expect(phone.listEntries()).toEqual([]);
  });

  test('correcting the plate sends everything that waited', async () => {
    const {phone, owner, entryId, remedy} = await addPlateTwice();
    const {change} = phone.listRejectedEntries()[0];

    await phone.replica.rejections.replaceChange(entryId, {
      ...change,
      fields: {...remedy.fields, plate: '06 TR 790'},
    });
    await phone.synchronize();

    expect(await owner.read(`/vehicles/${change.id}`)).toMatchObject({
      plate: '06 TR 790',
      type: 'Kamyon',
    });
    expect(phone.listEntries()).toEqual([]);
  });

  test('discarding the vehicle keeps its trips and fills for the user to fix', async () => {
    const {phone, entryId} = await addPlateTwice();

    await phone.replica.rejections.discardEntry(entryId);
    await phone.synchronize();

    expect(phone.listRejectedEntries().map(entry => entry.change.type)).toEqual(
      ['fuel', 'trips'],
    );
  });
});

describe('a customer deleted meanwhile', () => {
  async function collectFromDeletedCustomer() {
    const {phone, owner, customer, defaults} = await createFirm();
    await phone.createRecord('collections', defaults.collections);
    await owner.delete(`/customers/${customer.id}`);
    return {phone, owner, ...(await synchronizeUntilRejected(phone))};
  }

  test('the collection survives a restart, outside the totals', async () => {
    const {phone} = await collectFromDeletedCustomer();

    await phone.restart();

    expect(phone.listRejectedEntries()).toMatchObject([
      {error: {fields: {partyId: {code: 'unknownReference'}}}},
    ]);
    expect(phone.getBooks().getAccount('cash').total).toBe(0);
  });

  test('the collection can move to a customer that is not sent yet', async () => {
    const {phone, owner, entryId, remedy} = await collectFromDeletedCustomer();
    const {change} = phone.listRejectedEntries()[0];
    const {id: partyId} = await phone.createRecord('customers', {title: 'New'});

    await phone.replica.rejections.replaceChange(entryId, {
      ...change,
      fields: {...remedy.fields, partyId},
    });
    await phone.synchronize();

    expect((await owner.read('/collections')).items).toMatchObject([
      {partyId, amount: 500_000},
    ]);
  });

  test('an edit of the customer offers the whole record as a copy', async () => {
    const {phone, owner, customer} = await createFirm();
    await phone.updateRecord('customers', customer.id, {termDays: 45});
    await owner.delete(`/customers/${customer.id}`);

    const {remedy} = await synchronizeUntilRejected(phone);

    expect(remedy).toMatchObject({
      kind: 'createCopy',
      fields: {title: customer.title, termDays: 45},
    });
  });

  test('discarding one edit of the customer keeps the later one', async () => {
    const {phone, owner, customer} = await createFirm();
    await phone.updateRecord('customers', customer.id, {termDays: 45});
    await phone.updateRecord('customers', customer.id, {title: 'Later'});
    await owner.delete(`/customers/${customer.id}`);
    const {entryId} = await synchronizeUntilRejected(phone);

    await phone.replica.rejections.discardEntry(entryId);

    expect(phone.listEntries()).toMatchObject([
      {change: {fields: {title: 'Later'}}},
    ]);
  });

  test('deleting the customer as well needs no attention', async () => {
    const {phone, owner, customer} = await createFirm();
    await phone.runAction('customers', customer.id, 'delete');
    await owner.delete(`/customers/${customer.id}`);

    await phone.replica.sendOutbox();
    expect(phone.getBooks().list('customers')).toEqual([]);

    await phone.replica.pullChanges();
    expect(phone.listEntries()).toEqual([]);
  });
});

test('the remedy for a trip invoiced meanwhile keeps only the fields that are not locked', async () => {
  const {phone, owner, createCompletedTrip} = await createFirm();
  const trip = await createCompletedTrip();
  await phone.synchronize();
  await phone.updateRecord('trips', trip.id, {
    freightPrice: 1_200_000,
    note: 'Waited',
  });
  await owner.create('/invoices', {
    customerId: trip.customerId,
    date: TODAY,
    lines: [
      {
        description: 'Trip',
        qty: 1,
        unitPrice: trip.freightPrice,
        tripId: trip.id,
      },
    ],
  });

  const {error, remedy} = await synchronizeUntilRejected(phone);

  expect(error.code).toBe('tripInvoiced');
  expect(remedy).toEqual({kind: 'update', fields: {note: 'Waited'}});
});

test('a retry succeeds once the cause is gone', async () => {
  const {phone, owner, customer, createDebit} = await createFirm();
  await phone.runAction('customers', customer.id, 'delete');
  const debit = await createDebit();
  const {entryId} = await synchronizeUntilRejected(phone);
  await owner.delete(`/debits/${debit.id}`);

  await phone.replica.rejections.retryEntry(entryId);
  await phone.synchronize();

  expect((await owner.read('/customers')).items).toEqual([]);
});
