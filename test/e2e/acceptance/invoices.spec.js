import {
  createTripLine,
  getInvoiceFields,
} from '../../support/sampleInvoices.js';
import {expect, getToday, test} from '../support/fixtures.js';

test('check 3: a ₺10,000 trip is invoiced for ₺11,600 within four taps', async ({
  app,
  owner,
  firm,
}) => {
  await firm.createCompletedTrip({tonnage: 24.5});
  await app.openAs(owner);
  await app.tap(/^1 trip not invoiced/);
  await expect(app.getTestId('uninvoiced-total')).toHaveText('₺10,000.00');
  await app.tap('Invoice');
  await expect(app.getTestId('invoice-net')).toHaveText('₺10,000.00');
  await expect(app.getTestId('invoice-vat')).toHaveText('₺2,000.00');
  await expect(app.getTestId('invoice-withheld')).toHaveText('−₺400.00');
  await expect(app.getTestId('invoice-payable')).toHaveText('₺11,600.00');
  await app.tap('Issue invoice');
  await expect(app.getTestId('invoice-outstanding')).toHaveText('₺11,600.00');
  expect(app.tapCount).toBeLessThanOrEqual(4);

  await app.tap(/35 ABC 123 · İzmir – Bursa · 24\.500\st/);
  await expect(app.getText('Invoiced')).toBeVisible();
  await app.tap(/Akın Lojistik/);
  await expect(app.getTestId('statement-balance')).toHaveText('₺11,600.00');
});

test('check 4: voiding restores the balance and the completed trip', async ({
  app,
  owner,
  firm,
}) => {
  await firm.createDebit({amount: 250_000});
  const lines = [createTripLine(await firm.createCompletedTrip())];
  const {number} = await owner.create(
    '/invoices',
    getInvoiceFields(firm, getToday(), {lines}),
  );
  await app.openAs(owner);
  await app.tapTab('More');
  await app.tap(/^Invoices/);
  await app.tap(new RegExp(number));
  await app.tap('Void invoice');
  await app.getText(`Void ${number}?`).waitFor();
  await app.tap('Void invoice');
  await expect(app.getText('Void')).toBeVisible();

  await app.tap(/İzmir – Bursa/);
  await expect(app.getText('Completed')).toBeVisible();
  await app.tap(/Akın Lojistik/);
  await expect(app.getTestId('statement-balance')).toHaveText('₺2,500.00');
  await expect(app.getText(`Reversal of ${number}`)).toBeVisible();
});
