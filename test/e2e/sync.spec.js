import {createApp} from './support/app.js';
import {expect, test} from './support/fixtures.js';
import {
  buildCreation,
  buildUpdate,
  queueEntries,
  setOffline,
} from './support/outbox.js';

async function enterCollection(app, amount) {
  await app.tap('Collection');
  await app.fillFields({Amount: amount});
  await app.tap('Save collection');
}

async function typeCustomerTitle(app, title) {
  await app.tapTab('Customers');
  await app.tap(/Akın Lojistik/);
  await app.tap('Edit customer');
  await app.fillFields({Title: title});
}

const pollItems = (client, path) =>
  expect.poll(async () => (await client.read(path)).items);

test('an entry added offline survives a restart and reaches a second phone once', async ({
  app,
  browser,
  owner,
  firm,
}) => {
  const otherContext = await browser.newContext();
  const otherApp = createApp(await otherContext.newPage());
  await Promise.all([app.openAs(owner), otherApp.openAs(owner)]);
  await firm.createCashEntry({amount: 100_000});
  await expect(app.getTestId('home-cash')).toHaveText('₺1,000.00');

  await setOffline(app, true);
  await enterCollection(app, '5000');
  await expect(app.getText('Collection saved')).toBeVisible();
  await app.open();
  await expect(app.getControl('Offline')).toBeVisible();
  await expect(app.getTestId('home-cash')).toHaveText('₺6,000.00');
  await expect(otherApp.getTestId('home-cash')).toHaveText('₺1,000.00');

  await setOffline(app, false);
  await expect(otherApp.getTestId('home-cash')).toHaveText('₺6,000.00');
  await expect(app.getControl('Synced')).toBeVisible();
  await expect(app.getTestId('home-cash')).toHaveText('₺6,000.00');
  await otherContext.close();
});

test('a conflict shows both values and sends the chosen one', async ({
  app,
  owner,
  firm,
}) => {
  await app.openAs(owner);
  await setOffline(app, true);
  await typeCustomerTitle(app, 'Akın Nakliyat');
  await app.tap('Save customer');
  await expect(app.getText('Customer saved')).toBeVisible();
  await owner.patch(`/customers/${firm.customer.id}`, {title: 'Akın Taşıma'});
  await setOffline(app, false);
  await app.open();

  await app.tap('Needs attention');
  await expect(app.getTestId('rejected-change')).toContainText(
    'YoursAkın NakliyatSavedAkın Taşıma',
  );
  await app.tap('Keep my version');

  await expect(app.getText('Nothing is waiting')).toBeVisible();
  await pollItems(owner, '/customers').toMatchObject([
    {title: 'Akın Nakliyat'},
  ]);
});

test('a conflict that arrives while the form is open is settled on saving', async ({
  app,
  owner,
  firm,
}) => {
  await app.openAs(owner);
  await typeCustomerTitle(app, 'Akın Nakliyat');
  await app.fillFields({Phone: '0532 000 00 00'});
  // The next poll starts once the app has applied the edit.
  const nextPoll = app.page.waitForRequest(/\/changes/);
  await owner.patch(`/customers/${firm.customer.id}`, {title: 'Akın Taşıma'});
  await nextPoll;

  await app.tap('Save customer');
  await expect(
    app.getText(/Yours: Akın Nakliyat\s+Saved: Akın Taşıma/),
  ).toBeVisible();
  await app.tap('Keep the saved version');

  await pollItems(owner, '/customers').toMatchObject([
    {title: 'Akın Taşıma', phone: '0532 000 00 00'},
  ]);
});

test('Fix moves the collection of a deleted customer to another one', async ({
  app,
  owner,
  firm,
}) => {
  await app.openAs(owner);
  await setOffline(app, true);
  await enterCollection(app, '5000');
  await owner.delete(`/customers/${firm.customer.id}`);
  const customer = await owner.create('/customers', {title: 'Ege Gıda'});
  await setOffline(app, false);

  await app.tap('Needs attention');
  await expect(app.getTestId('rejected-change')).toContainText('Akın Lojistik');
  await app.tap('Fix');
  await app.tap(/^Customer:/);
  await app.tapOption(/Ege Gıda/);
  await app.tap('Save collection');

  await expect(app.getText('Nothing is waiting')).toBeVisible();
  await pollItems(owner, '/collections').toMatchObject([
    {partyId: customer.id, amount: 500_000},
  ]);
});

test('Fix saves the unlocked part of an edit to a trip invoiced meanwhile', async ({
  app,
  owner,
  firm,
}) => {
  const trip = await firm.createCompletedTrip();
  const {id: tripId, customerId, date, freightPrice} = trip;
  const lines = [
    {description: 'Trip', qty: 1, unitPrice: freightPrice, tripId},
  ];
  await owner.create('/invoices', {customerId, date, lines});
  await app.openAs(owner);
  await queueEntries(app, owner, [
    buildUpdate('trips', trip, {freightPrice: 1_200_000, note: 'Waited a day'}),
  ]);

  await app.tap('Needs attention');
  await app.tap('Fix');
  await app.tap('Save trip');

  await pollItems(owner, '/trips').toMatchObject([
    {freightPrice, note: 'Waited a day'},
  ]);
});

test('a plate added on two phones moves its fill to the existing vehicle', async ({
  app,
  owner,
  firm,
}) => {
  const {plate, type, startOdometer} = firm.vehicle;
  const vehicle = buildCreation('vehicles', {plate, type, startOdometer});
  await app.openAs(owner);
  await queueEntries(app, owner, [
    vehicle,
    buildCreation('fuel', {
      ...firm.defaults.fuel,
      vehicleId: vehicle.record.id,
    }),
  ]);

  await app.tap('Needs attention');
  await app.tap('Use the existing vehicle');

  await pollItems(owner, '/fuel').toMatchObject([{vehicleId: firm.vehicle.id}]);
});

test('a form stays open and says why when the phone cannot store the change', async ({
  app,
  owner,
  firm,
}) => {
  await app.openAs(owner);
  await app.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });

  await enterCollection(app, '5000');

  await expect(app.getText(/The phone could not store this/)).toBeVisible();
  await expect(app.getField('Amount')).toHaveValue(/5,000/);
  expect((await owner.read('/collections')).items).toEqual([]);
});
