// The daily jobs, counted in taps from Home. Typed digits are not taps.
import {expect, test} from './support/fixtures.js';

test('a trip is repeated in 3 taps', async ({app, owner, firm}) => {
  await firm.createCompletedTrip({
    tonnage: 24,
    ratePerTonne: 90_000,
    freightPrice: 2_160_000,
  });
  await app.openAs(owner);
  await app.tap('New trip');
  await app.tapOption('İzmir – Bursa');
  await app.tap('Save trip');

  await expect
    .poll(async () => (await owner.read('/trips')).items)
    .toMatchObject([
      {status: 'planned', freightPrice: 2_160_000},
      {status: 'completed'},
    ]);
  expect(app.tapCount).toBe(3);
});

test('a trip is completed in 2 taps', async ({app, owner, firm}) => {
  await firm.createTrip();
  await app.openAs(owner);
  await app.tapTab('Trips');
  await app.tap('Complete');

  await expect(app.getTestId('trip-card')).toContainText('Completed');
  expect(app.tapCount).toBe(2);
});

test('a statement opens in 2 taps, and is collected in full in 5', async ({
  app,
  owner,
  firm,
}) => {
  await firm.createDebit({amount: 1_160_000});
  await app.openAs(owner);
  await app.tapTab('Customers');
  await app.tap(/Akın Lojistik/);
  await expect(app.getTestId('statement-balance')).toHaveText('₺11,600.00');
  expect(app.tapCount).toBe(2);

  await app.tap('Collect');
  await app.tap('Full balance ₺11,600.00');
  await app.tap('Save collection');
  await expect(app.getTestId('statement-balance')).toHaveText('₺0.00');
  expect(app.tapCount).toBe(5);
});

test('a cash entry is added in 5 taps', async ({app, owner}) => {
  await app.openAs(owner);
  await app.tapTab('Cash');
  await app.tap('Add manual entry');
  await expect(app.getField('Amount')).toBeFocused();
  await app.page.keyboard.type('750');
  await app.tapOption('Cash out');
  await app.tapOption('Owner took out');
  await app.tap('Save entry');

  await expect(app.getTestId('cash-on-hand')).toHaveText('−₺750.00');
  await expect(app.getText(/Cash is below zero/)).toBeVisible();
  expect(app.tapCount).toBe(5);
});
