import {test} from '../support/assistant.js';
import {expect} from '../support/fixtures.js';

test('check 9: a spoken trip becomes a card of 24.000 t and ₺21,600 that is saved only by Confirm', async ({
  app,
  assistant,
  owner,
  firm,
}) => {
  const listTrips = async () => (await owner.read('/trips')).items;
  await app.openAs(owner);
  await assistant.openScreen();
  await assistant.holdRecordButton();
  await app.page.mouse.up();

  await expect(
    app.getText('Izmir to Bursa, 24 tons at 900 lira a ton.'),
  ).toBeVisible();
  await expect(assistant.proposal).toContainText('24.000 t × ₺900.00');
  await expect(assistant.proposal).toContainText('₺21,600.00');
  expect(await listTrips()).toEqual([]);

  await app.tap('Confirm');

  await expect(assistant.savedProposal).toContainText('₺21,600.00');
  await expect.poll(listTrips).toMatchObject([
    {
      origin: 'İzmir',
      destination: 'Bursa',
      tonnage: 24,
      freightPrice: 2_160_000,
      customerId: firm.customer.id,
      vehicleId: firm.vehicle.id,
      driverId: firm.driver.id,
      turnId: expect.any(String),
    },
  ]);
});

test('check 10: a denied microphone shows the explanation and the settings link', async ({
  app,
  assistant,
  owner,
}) => {
  const settingsMessages = [];
  app.page.on('dialog', dialog => {
    settingsMessages.push(dialog.message());
    return dialog.dismiss();
  });
  await app.openAs(owner);
  await assistant.denyMicrophone();
  await assistant.openScreen();

  await expect(app.page.getByText(/needs the microphone/)).toBeVisible();
  await expect(assistant.input).toBeEditable();
  await app.tap('Open settings');
  expect(settingsMessages).toEqual([
    expect.stringContaining('system settings'),
  ]);
});
