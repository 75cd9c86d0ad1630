import {createApp} from '../support/app.js';
import {expect, test} from '../support/fixtures.js';

const FILL = {Odometer: '100500', Litres: '60', Amount: '3510'};

async function openFuelList(app, owner) {
  await app.openAs(owner);
  await app.tapTab('More');
  await app.tap('Fuel');
}

test('check 6: a reading below the previous one is blocked with the odometer message', async ({
  app,
  owner,
  firm,
}) => {
  await firm.createFuelEntry({odometer: 100_000});
  await openFuelList(app, owner);
  await app.tap('New fuel entry');
  await app.fillFields({...FILL, Odometer: '99,900'});
  await app.tap('Save fuel');

  await expect(app.page.getByRole('alert')).toContainText(
    "The odometer can't be lower than the previous reading: 100,000 km",
  );
  await app.tap('Back');
  await expect(app.getTestId('fuel-row')).toHaveCount(1);
});

test('check 7: 60 L after 500 km shows 500 km and 12.0 L/100 km', async ({
  app,
  owner,
  firm,
}) => {
  await firm.createFuelEntry({odometer: 100_000});
  await openFuelList(app, owner);
  await app.tap('New fuel entry');
  await app.fillFields(FILL);
  await expect(app.getTestId('fuel-distance')).toHaveText('500 km');
  await expect(app.getTestId('fuel-consumption')).toHaveText('12.0 L/100 km');
  await expect(app.getTestId('fuel-price')).toHaveText('₺58.50');
  await app.tap('Save fuel');

  await expect(
    app.getTestId('fuel-row').filter({hasText: '₺3,510.00'}),
  ).toContainText(/· 500\skm.*12\.0 L\/100\skm/);
});

test('check 11: a fill added offline shows at once and reaches a second device', async ({
  app,
  browser,
  context,
  owner,
  firm,
}) => {
  const secondContext = await browser.newContext();
  const secondApp = createApp(await secondContext.newPage());
  await Promise.all([openFuelList(app, owner), openFuelList(secondApp, owner)]);

  await context.setOffline(true);
  await app.tap('New fuel entry');
  await app.fillFields(FILL);
  await app.tap('Save fuel');
  await expect(app.getTestId('fuel-row')).toContainText(
    /waiting to send.*₺3,510\.00/,
  );
  expect((await owner.read('/fuel')).items).toEqual([]);

  await context.setOffline(false);
  await expect(secondApp.getTestId('fuel-row')).toContainText(
    new RegExp(`${firm.vehicle.plate}.*₺3,510\\.00`),
  );
  await expect(app.getTestId('fuel-row')).not.toContainText('waiting to send');
  await secondContext.close();
});

test("a fill links to the trip's matching fuel line and keeps the driver's reimbursement", async ({
  app,
  owner,
  firm,
}) => {
  const trip = await firm.createTrip({
    costs: [{kind: 'fuel', amount: 351_000, paidBy: 'driver'}],
  });
  await openFuelList(app, owner);
  await app.tap('New fuel entry');
  await app.fillFields({...FILL, Time: '930'});
  await expect(app.getControl(/İzmir – Bursa/, 'checkbox')).toBeChecked();
  await app.getControl('Save fuel').dblclick();

  await expect
    .poll(
      async () => (await owner.read(`/trips/${trip.id}`)).costs[0].fuelEntryId,
    )
    .not.toBeNull();
  expect((await owner.read('/fuel')).items).toMatchObject([
    {driverId: firm.driver.id, time: '09:30'},
  ]);
  expect(await owner.read('/dashboard')).toMatchObject({
    expense: 351_000,
    payables: 351_000,
  });
});

test('linking fuel entered twice keeps the payment that the user chooses', async ({
  app,
  owner,
  firm,
}) => {
  await firm.createFuelEntry({amount: 740_000, paidCash: false});
  await firm.createTrip({
    costs: [{kind: 'fuel', amount: 740_000, paidBy: 'cash'}],
  });
  await openFuelList(app, owner);
  await app.tap('Review');
  await app.tap('Link: same purchase');
  await app.tap('Cash');

  await expect(app.getText('Nothing to link')).toBeVisible();
  await expect
    .poll(() => owner.read('/dashboard'))
    .toMatchObject({expense: 740_000, cash: -740_000});
});
