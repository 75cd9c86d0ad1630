import {VEHICLE_FIELDS} from '../support/sampleRecords.js';
import {test} from './support/assistant.js';
import {expect} from './support/fixtures.js';

const TRIP_COMMAND = 'Izmir to Bursa, 24 tons at 900 lira a ton';

const pollRecords = (client, path) =>
  expect.poll(async () => (await client.read(path)).items);

test.beforeEach(async ({app, assistant, owner, firm}) => {
  await firm.createDebit();
  await app.openAs(owner);
  await assistant.openScreen();
});

test('sliding away cancels a recording, and only the next one is uploaded', async ({
  app,
  assistant,
}) => {
  const uploads = [];
  app.page.on(
    'request',
    request => request.url().endsWith('/turns') && uploads.push(request),
  );
  await assistant.holdRecordButton();
  await app.page.mouse.move(100, 600);
  await expect(app.getText('Release to cancel')).toBeVisible();
  await app.page.mouse.up();

  await app.tap('Record');
  await assistant.waitForRecording();
  await app.tap('Send the recording');

  await expect(assistant.proposal).toHaveCount(1);
  expect(uploads).toHaveLength(1);
});

test('a recording made offline can be sent after leaving the screen', async ({
  app,
  assistant,
  context,
}) => {
  await context.setOffline(true);
  await assistant.holdRecordButton();
  await app.page.mouse.up();
  await expect(app.page.getByRole('alert')).toHaveText('Needs a connection');

  await app.tap('Back');
  await context.setOffline(false);
  await assistant.openScreen();
  await app.tap('Try again');

  await expect(assistant.proposal).toContainText('₺21,600.00');
});

test('a typed draft survives a failure and a restart', async ({
  app,
  assistant,
  context,
}) => {
  await context.setOffline(true);
  await assistant.sendText(TRIP_COMMAND);
  await expect(app.page.getByRole('alert')).toHaveText('Needs a connection');

  await context.setOffline(false);
  await app.open();
  await assistant.openScreen();

  await expect(assistant.input).toHaveValue(TRIP_COMMAND);
});

test('a card requires its missing field and keeps the choice across a restart', async ({
  app,
  assistant,
  owner,
}) => {
  const vehicle = await owner.create('/vehicles', {
    ...VEHICLE_FIELDS,
    plate: '34 KLM 456',
  });
  await assistant.sendTextAndWait(TRIP_COMMAND);
  await app.tap('Confirm');
  await expect(assistant.proposal.getByRole('alert')).toHaveCount(1);
  await app.tap('Vehicle: Choose');
  await app.tapOption(/34 KLM 456/);

  await app.tap('Back');
  await app.open();
  await assistant.openScreen();
  await app.tap('Confirm');

  await pollRecords(owner, '/trips').toMatchObject([{vehicleId: vehicle.id}]);
});

test('a double tap on Confirm saves one collection', async ({
  app,
  assistant,
  owner,
  firm,
}) => {
  await assistant.sendTextAndWait('Collected 5000 lira in cash from Akın');
  await expect(app.getTestId('balance-after')).toHaveText('₺6,600.00');
  await app.getControl('Confirm').evaluate(button => {
    button.click();
    button.click();
  });

  await expect(assistant.savedProposal).toContainText('₺5,000.00');
  // A question waits for the outbox, so a second collection would be in the answer.
  await assistant.sendTextAndWait('How much does Akın owe us?');
  await expect(app.getTestId('assistant-answer')).toContainText('₺6,600.00');
  await pollRecords(owner, '/collections').toMatchObject([
    {partyId: firm.customer.id, amount: 500_000, method: 'cash'},
  ]);
});

test('Edit opens the filled form, and saving there closes the card', async ({
  app,
  assistant,
  owner,
}) => {
  await assistant.sendTextAndWait(TRIP_COMMAND);
  await app.tap('Edit');
  await expect(app.getField('From')).toHaveValue('İzmir');
  await app.fillFields({Tonnage: '25'});
  await app.tap('Save trip');

  await expect(assistant.savedProposal).toContainText('₺22,500.00');
  await expect(assistant.proposal).toHaveCount(0);
  await pollRecords(owner, '/trips').toMatchObject([
    {freightPrice: 2_250_000, turnId: expect.any(String)},
  ]);
});

test('Discard closes the turn and saves nothing', async ({
  app,
  assistant,
  owner,
}) => {
  await assistant.sendTextAndWait(TRIP_COMMAND);
  const discardResponse = app.page.waitForResponse(/\/discard$/);
  await app.tap('Discard');

  await expect(app.getText('Discarded. Nothing was saved.')).toBeVisible();
  expect((await discardResponse).ok()).toBe(true);
  expect((await owner.read('/trips')).items).toEqual([]);
});

test('an answer links to the screen with the same figure', async ({app}) => {
  await app.tap('How much does Akın Lojistik owe us?');
  await expect(app.getTestId('assistant-answer')).toContainText('₺11,600.00');
  await app.tap('Open the statement');

  await expect(app.getTestId('statement-balance')).toHaveText('₺11,600.00');
});
