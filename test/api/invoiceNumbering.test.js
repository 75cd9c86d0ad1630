import {randomUUID} from 'node:crypto';
import {MAX_INVOICE_SEQUENCE} from '@yolkasa/books/limits';
import {insertRecord} from '../../server/records/recordRepository.js';
import {createTripLine, getInvoiceFields} from '../support/sampleInvoices.js';
import {createSampleFirm} from '../support/sampleRecords.js';
import {signUpOwner} from '../support/testClient.js';
import {setUpTestServer, TODAY} from '../support/testServer.js';

const UNIQUE_VIOLATION = '23505';

const testServer = setUpTestServer();
let owner;
let firm;

beforeEach(async () => {
  owner = await signUpOwner(testServer.send);
  firm = await createSampleFirm(owner, TODAY);
});

const postInvoice = (fields, headers) =>
  owner.post('/invoices', getInvoiceFields(firm, TODAY, fields), headers);
const issueNumber = async fields => (await postInvoice(fields)).body.number;
const runConcurrently = (count, action) =>
  Promise.all(Array.from({length: count}, () => action()));

describe('numbering', () => {
  test('twenty invoices issued at once get twenty consecutive numbers', async () => {
    const numbers = await runConcurrently(20, issueNumber);
    expect(numbers.sort()).toEqual(
      Array.from({length: 20}, (_, index) => `FTR${2027000001 + index}`),
    );
  });

  test('a refused invoice uses no number', async () => {
    expect((await postInvoice({date: '2027-06-01'})).status).toBe(422);
    expect(await issueNumber()).toBe('FTR2027000001');
  });

  test("a void invoice's number is not reused", async () => {
    await owner.create(`/invoices/${(await postInvoice()).body.id}/void`);
    expect(await issueNumber()).toBe('FTR2027000002');
  });

  test('each year of the invoice date has its own counter', async () => {
    await postInvoice();
    expect(await issueNumber({date: '2026-12-31'})).toBe('FTR2026000001');
    expect(await issueNumber()).toBe('FTR2027000002');
  });

  test('the sequence stops at six digits', async () => {
    await owner.patch('/business', {
      invoicePrefix: 'YLK',
      nextInvoiceNo: MAX_INVOICE_SEQUENCE,
    });
    expect(await issueNumber()).toBe('YLK2027999999');
    expect((await postInvoice()).body.code).toBe('invoiceNumbersExhausted');
  });
});

describe('concurrent requests', () => {
  test('one trip gets one invoice', async () => {
    const lines = [createTripLine(await firm.createCompletedTrip())];
    const responses = await runConcurrently(5, () => postInvoice({lines}));
    expect(responses.map(({status}) => status).sort()).toEqual([
      201, 409, 409, 409, 409,
    ]);
  });

  test('one idempotency key gets one invoice', async () => {
    const id = randomUUID();
    const responses = await runConcurrently(5, () =>
      postInvoice({id}, {'idempotency-key': id}),
    );
    expect(responses.map(({body}) => body.number)).toEqual(
      Array(5).fill('FTR2027000001'),
    );
  });
});

describe('the database, without the rules or the business lock', () => {
  /** Inserts each invoice in its own concurrent transaction, and returns the errors. */
  async function insertConcurrently(invoices) {
    const results = await Promise.allSettled(
      invoices.map(invoice =>
        testServer.db.transaction(db =>
          insertRecord({db, businessId: owner.business.id}, 'invoices', {
            ...invoice,
            id: randomUUID(),
          }),
        ),
      ),
    );
    return results
      .filter(result => result.status === 'rejected')
      .map(({reason}) => [reason.code, reason.constraint]);
  }

  test('refuses a repeated number', async () => {
    const invoice = {...(await postInvoice()).body, number: 'FTR2027000002'};
    expect(await insertConcurrently([invoice, invoice])).toEqual([
      [UNIQUE_VIOLATION, 'invoices_business_id_number_key'],
    ]);
  });

  test('refuses a trip on two issued invoices', async () => {
    const {body: template} = await postInvoice();
    const lines = [createTripLine(await firm.createCompletedTrip())];
    const invoices = ['FTR2027000002', 'FTR2027000003'].map(number => ({
      ...template,
      number,
      lines,
    }));
    expect(await insertConcurrently(invoices)).toEqual([
      [UNIQUE_VIOLATION, 'invoices_lines_business_id_fk_issued_trip_id_key'],
    ]);
  });
});
