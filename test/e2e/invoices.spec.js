import {readFile} from 'node:fs/promises';
import {
  createTripLine,
  createTypedLine,
  getInvoiceFields,
} from '../support/sampleInvoices.js';
import {expect, getToday, test} from './support/fixtures.js';
import {addStaff} from './support/inbox.js';

const INVOICES_URL = '**/v1/invoices';
const CHANGES_URL = '**/v1/changes*';
const PNG_WIDTH_OFFSET = 16;

async function openInvoiceList(app) {
  await app.tapTab('More');
  await app.tap(/^Invoices/);
}

async function openInvoiceForm(app) {
  await openInvoiceList(app);
  await app.tap('New invoice');
}

async function typeLine(app) {
  await app.tap('Add a line');
  await app.fillFields({
    Description: 'Mermer',
    Quantity: '16.060',
    'Unit price': '912,25',
  });
}

/** Call on the invoice form. Going offline ends the long poll that began before the route was set. */
async function blockChangeFeed(app) {
  await app.page.route(CHANGES_URL, route => route.abort());
  await app.page.context().setOffline(true);
  await app.getText('Needs a connection').waitFor();
  await app.page.context().setOffline(false);
}

const unblockChangeFeedOnIssue = ({page}) =>
  page.route(INVOICES_URL, async route => {
    await page.unroute(CHANGES_URL);
    await route.continue();
  });

/** Issues a typed line while every reply is lost and the change feed is blocked. */
async function issueWithLostReply(app) {
  await openInvoiceForm(app);
  await blockChangeFeed(app);
  await app.page.route(INVOICES_URL, async route => {
    await route.fetch();
    await route.abort();
  });
  await typeLine(app);
  await app.tap('Issue invoice');
  await app.getText(/^Your draft is kept/).waitFor();
  await app.page.unroute(INVOICES_URL);
}

const readInvoices = async owner => (await owner.read('/invoices')).items;

test('an offline draft survives a restart and is issued later', async ({
  app,
  owner,
  firm,
  context,
}) => {
  await firm.createCompletedTrip();
  await app.openAs(owner);
  await openInvoiceForm(app);
  await context.setOffline(true);
  await app.tap('Use 0/10');
  await typeLine(app);
  await app.tap('Issue invoice');
  await expect(app.page.getByRole('alert')).toHaveText('Needs a connection');

  await app.tap('Back');
  await context.setOffline(false);
  await app.open();
  await openInvoiceForm(app);
  await expect(app.getTestId('invoice-payable')).toHaveText('₺29,580.89');
  await app.tap('Issue invoice');
  await expect(app.getTestId('invoice-outstanding')).toHaveText('₺29,580.89');
});

test('a draft edited after a lost reply resolves to the first invoice', async ({
  app,
  owner,
  firm,
}) => {
  await app.openAs(owner);
  await issueWithLostReply(app);
  await app.tapOption('10%');
  await unblockChangeFeedOnIssue(app);
  await app.tap('Issue invoice');

  await expect(app.getText(/Changes made after that attempt/)).toBeVisible();
  expect(await readInvoices(owner)).toMatchObject([
    {customerId: firm.customer.id, vatRate: 20},
  ]);
});

test('a draft whose invoice arrived with a pull opens that invoice', async ({
  app,
  owner,
  firm,
}) => {
  await app.openAs(owner);
  await issueWithLostReply(app);
  await app.open();
  await app.page.unroute(CHANGES_URL);
  await openInvoiceList(app);
  await app.getTestId('invoice-card').waitFor();
  await app.tap('New invoice');

  await expect(app.getText('Already issued')).toBeVisible();
  await app.tap('OK');
  await expect(app.getTestId('invoice-outstanding')).toHaveText('₺16,994.86');
  expect(await readInvoices(owner)).toMatchObject([
    {customerId: firm.customer.id},
  ]);
});

test('a trip invoiced on another phone is left out after the refusal', async ({
  app,
  owner,
  firm,
}) => {
  await firm.createCompletedTrip();
  const lines = [createTripLine(await firm.createCompletedTrip())];
  await app.openAs(owner);
  await openInvoiceForm(app);
  await blockChangeFeed(app);
  await owner.create('/invoices', getInvoiceFields(firm, getToday(), {lines}));
  await unblockChangeFeedOnIssue(app);
  await app.tap('Issue invoice');

  await expect(
    app.getText(/^Not issued: a trip has just changed/),
  ).toBeVisible();
  await expect(app.getText(/^1 trip was left out/)).toBeVisible();
  await app.tap('Issue invoice');
  await expect(app.getTestId('invoice-outstanding')).toHaveText('₺11,600.00');
});

test("a copy of a void invoice bills the trip's corrected price", async ({
  app,
  owner,
  firm,
}) => {
  const trip = await firm.createCompletedTrip();
  const lines = [createTripLine(trip), createTypedLine({unitPrice: 50_000})];
  const invoice = await owner.create(
    '/invoices',
    getInvoiceFields(firm, getToday(), {lines, vatRate: 10}),
  );
  await owner.create(`/invoices/${invoice.id}/void`);
  await owner.patch(`/trips/${trip.id}`, {freightPrice: 1_200_000});
  await app.openAs(owner);
  await openInvoiceList(app);
  await app.tap(new RegExp(invoice.number));
  await app.tap('Copy to new');

  await expect(app.getText('was ₺10,000.00')).toBeVisible();
  await app.tap('Issue invoice');
  await expect(app.getTestId('invoice-outstanding')).toHaveText('₺13,500.00');
});

test('staff can collect on an invoice but cannot void it', async ({
  app,
  owner,
  firm,
}) => {
  const {number} = await owner.create(
    '/invoices',
    getInvoiceFields(firm, getToday()),
  );
  const staff = await addStaff(owner);
  await app.openAs(staff);
  await openInvoiceList(app);
  await app.tap(new RegExp(number));
  await app.tap('Collect');
  await app.tap('Save collection');

  await expect(app.getText('Paid')).toBeVisible();
  await expect(app.getControl('Void invoice')).toHaveCount(0);
});

test('an invoice of 60 lines is shared as three full-width images', async ({
  app,
  owner,
  firm,
}) => {
  const lines = Array(60).fill(createTypedLine());
  const {number} = await owner.create(
    '/invoices',
    getInvoiceFields(firm, getToday(), {lines}),
  );
  const downloads = [];
  app.page.on('download', download => downloads.push(download));
  await app.openAs(owner);
  await openInvoiceList(app);
  await app.tap(new RegExp(number));
  await app.tap('Share');
  await app.tap('Next page');
  await app.tap('Next page');
  await expect(app.getTestId('document-page')).toContainText(
    'Amount payable₺696,000.00Six Hundred Ninety-Six Thousand Turkish Lira Only',
  );
  await app.tap('Share 3 images');

  await expect.poll(() => downloads.length, {timeout: 60_000}).toBe(3);
  const image = await readFile(await downloads[2].path());
  expect(image.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1440);
});
