import {getAgeing} from '@yolkasa/books/figures/ageing';
import {
  filterInvoices,
  getInvoiceSettlement,
} from '@yolkasa/books/figures/invoiceList';
import {
  getTripAge,
  getUninvoicedTrips,
  groupTripsByCustomer,
} from '@yolkasa/books/figures/uninvoicedTrips';
import {createSearchMatcher} from '@yolkasa/books/text';
import {createSampleBooks} from '../support/sampleBooks.js';
import {createTypedLine, getInvoiceFields} from '../support/sampleInvoices.js';

let firm;
beforeEach(() => {
  firm = createSampleBooks('2027-05-20');
});

const issueInvoice = (date, fields) =>
  firm.createRecord('invoices', getInvoiceFields(firm, date, fields));
const getInvoiceList = filter =>
  filterInvoices(firm.books, {today: firm.today, ...filter});
const listStates = () =>
  getInvoiceList().rows.map(row => [row.state, row.outstanding]);
const listIds = filter =>
  getInvoiceList(filter).rows.map(row => row.invoice.id);

describe('states', () => {
  test('a collection settles the oldest invoice first', () => {
    ['2027-05-01', '2027-05-02', '2027-05-03'].forEach(date =>
      issueInvoice(date),
    );
    firm.createRecord('collections', {amount: 1_660_000});
    expect(listStates()).toEqual([
      ['open', 1_160_000],
      ['partPaid', 660_000],
      ['paid', 0],
    ]);
  });

  test('an invoice is overdue from the day after its due date', () => {
    issueInvoice('2027-04-19');
    issueInvoice('2027-04-20');
    expect(listStates()).toEqual([
      ['open', 1_160_000],
      ['overdue', 1_160_000],
    ]);
  });

  test("the overdue total equals the statement's ageing", () => {
    ['2027-01-10', '2027-03-10', '2027-05-10'].forEach(date =>
      issueInvoice(date),
    );
    firm.createRecord('collections', {amount: 500_000});
    expect(getInvoiceList().overdue).toBe(1_820_000);
    expect(getAgeing(firm.books, firm.customer.id, firm.today).overdue).toBe(
      1_820_000,
    );
  });

  test("a void invoice's credit settles no other invoice", () => {
    issueInvoice('2027-05-01');
    firm.runAction('invoices', issueInvoice('2027-05-02').id, 'void');
    expect(listStates()).toEqual([
      ['void', 0],
      ['open', 1_160_000],
    ]);
  });

  test('an opening balance is settled before an invoice', () => {
    firm.updateRecord('customers', firm.customer.id, {openingBalance: 800_000});
    const invoice = issueInvoice('2027-05-01');
    firm.createRecord('collections', {amount: 500_000});
    expect(getInvoiceSettlement(firm.books, invoice, firm.today)).toMatchObject(
      {
        state: 'open',
        outstanding: 1_160_000,
        settled: 0,
        olderDebt: 300_000,
      },
    );
  });
});

describe('filters', () => {
  let customer;
  let invoice;
  beforeEach(() => {
    issueInvoice('2027-05-10');
    customer = firm.createRecord('customers', {title: 'IŞIK Mermer'});
    invoice = issueInvoice('2027-03-10', {
      customerId: customer.id,
      lines: [createTypedLine({description: '34 KLM 456 · Afyon'})],
    });
  });

  test('by customer', () => {
    expect(listIds({customerId: customer.id})).toEqual([invoice.id]);
  });

  test('by dates', () => {
    expect(listIds({range: {from: '2027-03-10', to: '2027-05-09'}})).toEqual([
      invoice.id,
    ]);
  });

  test('by state, with the counts of every state', () => {
    expect(getInvoiceList({state: 'overdue'})).toMatchObject({
      rows: [{invoice}],
      counts: {all: 2, open: 1, overdue: 1, paid: 0},
    });
  });

  test.each(['isik', '000002', '34klm'])('by the query "%s"', query => {
    expect(listIds({matcher: createSearchMatcher(query)})).toEqual([
      invoice.id,
    ]);
  });
});

describe('uninvoiced trips', () => {
  test('the customer with the oldest trip comes first', () => {
    const other = firm.createRecord('customers', {title: 'Işık Mermer'});
    for (const fields of [{}, {customerId: other.id, date: '2027-05-01'}, {}]) {
      firm.runAction(
        'trips',
        firm.createRecord('trips', fields).id,
        'complete',
      );
    }
    expect(
      groupTripsByCustomer(getUninvoicedTrips(firm.books).trips),
    ).toMatchObject([
      {customerId: other.id, total: 1_000_000},
      {customerId: firm.customer.id, total: 2_000_000},
    ]);
  });

  test.each([
    ['2027-05-21', {dayCount: 0, isLate: false}],
    ['2027-05-13', {dayCount: 7, isLate: false}],
    ['2027-05-12', {dayCount: 8, isLate: true}],
  ])('a trip of %s has the age %j', (date, expected) => {
    expect(getTripAge({date}, firm.today)).toEqual(expected);
  });
});
