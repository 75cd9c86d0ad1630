import {addDays} from '@yolkasa/books/days';
import {importBooks} from '../../dev/importBooks.js';
import {connectDatabase} from '../../server/database/connect.js';
import {createSampleBooks} from '../support/sampleBooks.js';
import {VEHICLE_FIELDS} from '../support/sampleRecords.js';
import {expect, getToday, test} from './support/fixtures.js';

test('the first steps lead from a vehicle to a driver', async ({
  app,
  owner,
}) => {
  await app.openAs(owner);
  await app.tap('Add your first vehicle');
  await expect(app.getField('Plate')).toBeVisible();
  await app.tap('Back');

  await owner.create('/vehicles', VEHICLE_FIELDS);
  await app.tap('Add a driver');
  await expect(app.getField('Monthly salary')).toBeVisible();
});

test('each figure on Home opens the rows behind it, offline', async ({
  app,
  context,
  owner,
  firm,
}) => {
  await firm.createCompletedTrip();
  await firm.createDebit({amount: 800_000, reason: 'correction'});
  await firm.createCollection({amount: 500_000});
  await app.openAs(owner);
  await context.setOffline(true);

  for (const [figure, rowTestId, expectedText] of [
    ['net', 'vehicle-profit-row', /35 ABC 123₺10,000.00/],
    ['income', 'period-entry-row', /Freight · İzmir – Bursa.*₺10,000.00/],
    ['expense', 'period-entry-row', /Hasan Kaya₺1,500.00/],
    ['receivables', 'open-balance-row', /Akın Lojistik.*₺3,000.00/],
    ['payables', 'open-balance-row', /Hasan Kaya.*₺1,500.00/],
  ]) {
    await app.getTestId(`home-${figure}`).click();
    await expect(app.getTestId(rowTestId)).toHaveText(expectedText);
    await app.tap('Back');
  }
  await app.getTestId('home-cash').click();
  await expect(app.getTestId('cash-row')).toContainText('+₺5,000.00');
});

test('each to-do item opens the screen that resolves it', async ({
  app,
  owner,
  firm,
}) => {
  const tripDate = addDays(getToday(), -6);
  await firm.createCompletedTrip({
    date: tripDate,
    costs: [{kind: 'fuel', amount: 740_000}],
  });
  await firm.createFuelEntry({date: tripDate, amount: 740_000});
  await firm.createDebit({date: addDays(getToday(), -40), amount: 800_000});
  await firm.createCollection({
    amount: 500_000,
    method: 'cheque',
    dueDate: addDays(getToday(), 1),
  });
  await owner.patch(`/vehicles/${firm.vehicle.id}`, {
    insuranceDue: addDays(getToday(), -3),
  });
  await app.openAs(owner);

  for (const [item, heading] of [
    ['1 trip not invoiced ₺10,000.00 · oldest 6 days', /invoice/i],
    ['1 customer overdue ₺3,000.00', 'Receivables'],
    ['Cheque due tomorrow Akın Lojistik · ₺5,000.00', 'Cheques'],
    [/^Insurance expired 3 days ago/, '35 ABC 123'],
    ['Fuel entered twice 1 fill is also a trip cost', /twice/],
  ]) {
    await app.tap(item);
    await expect(app.getControl(heading, 'heading')).toBeVisible();
    await app.tap('Back');
  }
});

test('stepping back past the first pair of bars shows earlier periods', async ({
  app,
  owner,
  firm,
}) => {
  await firm.createCompletedTrip({date: addDays(getToday(), -6)});
  await app.openAs(owner);
  await app.tap('Reports');
  await app.tapOption('Day');
  await expect(app.getControl('Next day')).toBeDisabled();

  for (let step = 0; step < 6; step++) {
    await expect(app.getText('Nothing in this period')).toBeVisible();
    await app.tap('Previous day');
  }
  await expect(
    app.getControl(/income ₺10,000.00, expense ₺1,500.00/, 'radio'),
  ).toBeChecked();
});

test('a report is shared as an image', async ({app, owner, firm}) => {
  await firm.createCompletedTrip();
  await app.openAs(owner);
  await app.tap('Reports');
  await app.tap('Share');
  await expect(app.getTestId('document-page')).toContainText('Net₺8,500.00');

  const download = app.page.waitForEvent('download');
  await app.tap('Share as an image');
  expect((await download).suggestedFilename()).toMatch(
    /^monthly-report-.*\.png$/,
  );
});

test('a report of 100 vehicles mounts fewer than 100 rows', async ({
  app,
  owner,
}) => {
  const {books, createRecord} = createSampleBooks(getToday());
  for (let index = 0; index < 100; index++) {
    const {id} = createRecord('vehicles', {
      ...VEHICLE_FIELDS,
      plate: `34 YK ${100 + index}`,
    });
    createRecord('fuel', {vehicleId: id, amount: 100_000});
  }
  const db = connectDatabase(process.env.TEST_DATABASE_URL);
  await importBooks(db, owner.business.id, books);
  await db.destroy();
  await app.openAs(owner);
  await app.tap('Reports');
  await app.tap('Show all 100 vehicles');

  await expect(app.getTestId('vehicle-profit-row').first()).toContainText(
    '−₺1,000.00',
  );
  expect(await app.page.getByTestId('vehicle-profit-row').count()).toBeLessThan(
    100,
  );
});
