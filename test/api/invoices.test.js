import {
  MAX_AMOUNT,
  MAX_INVOICE_LINES,
  MAX_QUANTITY,
} from '@yolkasa/books/limits';
import {
  createTripLine,
  createTypedLine,
  getInvoiceFields,
} from '../support/sampleInvoices.js';
import {createSampleFirm} from '../support/sampleRecords.js';
import {signUpOwner, signUpStaff} from '../support/testClient.js';
import {setUpTestServer, TODAY} from '../support/testServer.js';

const testServer = setUpTestServer();
let owner;
let firm;

async function createFirm() {
  owner = await signUpOwner(testServer.send);
  firm = await createSampleFirm(owner, TODAY);
}

const postInvoice = fields =>
  owner.post('/invoices', getInvoiceFields(firm, TODAY, fields));
const postTripInvoice = trip => postInvoice({lines: [createTripLine(trip)]});
const voidInvoice = (invoice, client = owner) =>
  client.post(`/invoices/${invoice.id}/void`);
const readTrip = trip => owner.read(`/trips/${trip.id}`);
const readDashboard = () => owner.read('/dashboard');

async function createInvoicedTrip(fields) {
  const trip = await firm.createCompletedTrip(fields);
  return {trip, invoice: (await postTripInvoice(trip)).body};
}

describe('issuing', () => {
  beforeEach(createFirm);

  test('takes a number, debits the customer and marks the trip', async () => {
    const {trip, invoice} = await createInvoicedTrip();
    expect(invoice).toMatchObject({
      number: 'FTR2027000001',
      dueDate: '2027-06-19',
      payable: 1_160_000,
    });
    expect(await readTrip(trip)).toMatchObject({
      status: 'invoiced',
      invoiceId: invoice.id,
    });
    expect(await readDashboard()).toMatchObject({
      receivables: 1_160_000,
      income: 1_000_000,
    });
  });

  test('replaces the debit of a trip that is on account', async () => {
    await createInvoicedTrip({onAccount: true});
    expect((await readDashboard()).receivables).toBe(1_160_000);
  });

  test('keeps both parties as they were at issue', async () => {
    const {body: invoice} = await postInvoice();
    await owner.patch(`/customers/${firm.customer.id}`, {
      title: 'Yeni Unvan',
      termDays: 5,
    });
    await owner.patch('/business', {name: 'Yeni Nakliyat'});
    expect(await owner.read(`/invoices/${invoice.id}`)).toEqual(invoice);
  });

  test('accepts a payable of zero', async () => {
    const {status, body} = await postInvoice({
      withholdingNum: 10,
      stopajRate: 100,
    });
    expect([status, body.payable]).toEqual([201, 0]);
  });

  test('stores the largest number of lines in order', async () => {
    const lines = Array.from({length: MAX_INVOICE_LINES}, (_, index) =>
      createTypedLine({qty: 16.065, unitPrice: index + 1}),
    );
    const {body} = await postInvoice({lines});
    expect((await owner.read(`/invoices/${body.id}`)).lines).toMatchObject(
      lines,
    );
  });
});

describe('refusals', () => {
  beforeAll(createFirm);

  test.each([
    ['lines', 'required', {lines: []}],
    [
      'lines',
      'tooManyItems',
      {lines: Array(MAX_INVOICE_LINES + 1).fill(createTypedLine())},
    ],
    [
      'lines',
      'notPositive',
      {lines: [createTypedLine({qty: 0.001, unitPrice: 1})]},
    ],
    [
      'lines',
      'amountTooLarge',
      {lines: [createTypedLine({qty: MAX_QUANTITY, unitPrice: MAX_AMOUNT})]},
    ],
    ['vatRate', 'invalidChoice', {vatRate: 18}],
    ['withholdingNum', 'tooLarge', {withholdingNum: 11}],
    ['stopajRate', 'tooManyDecimals', {stopajRate: 1.234}],
    ['date', 'futureDate', {date: '2027-05-22'}],
  ])('%s is refused as %s', async (path, code, fields) => {
    expect(await postInvoice(fields)).toMatchObject({
      status: 422,
      body: {fields: {[path]: {code}}},
    });
  });

  test('a planned trip', async () => {
    expect(await postTripInvoice(await firm.createTrip())).toMatchObject({
      status: 409,
      body: {code: 'tripNotCompleted'},
    });
  });

  test('a trip whose price has changed', async () => {
    const trip = await firm.createCompletedTrip();
    await owner.patch(`/trips/${trip.id}`, {freightPrice: 1_200_000});
    expect(await postTripInvoice(trip)).toMatchObject({
      status: 409,
      body: {code: 'tripPriceChanged'},
    });
  });

  test("another customer's trip", async () => {
    const {id: customerId} = await owner.create('/customers', {
      title: 'Işık Mermer',
    });
    const {body} = await postTripInvoice(
      await firm.createCompletedTrip({customerId}),
    );
    expect(body.fields).toEqual({
      'lines.0.tripId': {code: 'tripCustomerMismatch'},
    });
  });

  test('a trip listed twice', async () => {
    const line = createTripLine(await firm.createCompletedTrip());
    const {body} = await postInvoice({lines: [line, line]});
    expect(body.fields).toEqual({'lines.1.tripId': {code: 'duplicateItem'}});
  });

  test('an edit or a deletion', async () => {
    const {body: invoice} = await postInvoice();
    const path = `/invoices/${invoice.id}`;
    expect((await owner.patch(path, {vatRate: 10})).status).toBe(404);
    expect((await owner.delete(path)).status).toBe(404);
    expect(await owner.read(path)).toEqual(invoice);
  });
});

describe('voiding', () => {
  beforeEach(createFirm);

  test('restores the balance and returns the trip to completed', async () => {
    const {trip, invoice} = await createInvoicedTrip();
    expect((await voidInvoice(invoice)).body.status).toBe('void');
    expect(await readTrip(trip)).toMatchObject({
      status: 'completed',
      invoiceId: null,
    });
    expect(await readDashboard()).toMatchObject({
      receivables: 0,
      income: 1_000_000,
    });
  });

  test('restores the debit of a trip that is on account', async () => {
    await voidInvoice((await createInvoicedTrip({onAccount: true})).invoice);
    expect((await readDashboard()).receivables).toBe(1_000_000);
  });

  test('removes the income of typed lines', async () => {
    await voidInvoice((await postInvoice()).body);
    expect((await readDashboard()).income).toBe(0);
  });

  test('a second void leaves the trip on its new invoice', async () => {
    const {trip, invoice} = await createInvoicedTrip();
    await voidInvoice(invoice);
    const {body: replacement} = await postTripInvoice(trip);
    expect((await voidInvoice(invoice)).status).toBe(200);
    expect(await readTrip(trip)).toMatchObject({
      status: 'invoiced',
      invoiceId: replacement.id,
    });
  });

  test('a void invoice keeps the line of a deleted trip', async () => {
    const {trip, invoice} = await createInvoicedTrip();
    await voidInvoice(invoice);
    expect((await owner.delete(`/trips/${trip.id}`)).status).toBe(204);
    expect((await owner.read(`/invoices/${invoice.id}`)).lines).toEqual(
      invoice.lines,
    );
  });

  test('staff cannot void, even an invoice that they issued', async () => {
    const staff = await signUpStaff(testServer, owner);
    const invoice = await staff.create(
      '/invoices',
      getInvoiceFields(firm, TODAY),
    );
    expect((await voidInvoice(invoice, staff)).status).toBe(403);
    expect((await owner.read(`/invoices/${invoice.id}`)).status).toBe('issued');
  });
});
