import {randomUUID} from 'node:crypto';
import {
  copyInvoiceToDraft,
  createInvoiceDraft,
  getDraftTrips,
  invoiceDraftSchema,
  matchesIssuedInvoice,
  toInvoiceFields,
} from '@yolkasa/books/figures/invoiceDraft';
import {previewInvoice} from '@yolkasa/books/figures/invoicePreview';
import {
  MAX_AMOUNT,
  MAX_INVOICE_LINES,
  MAX_QUANTITY,
} from '@yolkasa/books/limits';
import {validateFields} from '@yolkasa/books/validation';
import {createSampleBooks} from '../support/sampleBooks.js';
import {createTypedLine} from '../support/sampleInvoices.js';

let firm;
beforeEach(() => {
  firm = createSampleBooks();
});

const createCompletedTrip = fields =>
  firm.runAction('trips', firm.createRecord('trips', fields).id, 'complete');
const createDraft = values => ({
  ...createInvoiceDraft(firm.books, {
    id: randomUUID(),
    customerId: firm.customer.id,
  }),
  ...values,
});
const validateDraft = (draft, today = firm.today) =>
  validateFields(
    invoiceDraftSchema,
    toInvoiceFields(firm.books, draft, {
      today,
      describeTrip: trip => trip.origin,
    }),
  );
const issueDraft = draft =>
  firm.applyChange({
    type: 'invoices',
    id: draft.id,
    action: 'create',
    fields: validateDraft(draft).value,
  });
const previewDraft = draft => previewInvoice(firm.books, draft, firm.today);
const listSelectedIds = draft =>
  getDraftTrips(firm.books, draft).selectedTrips.map(trip => trip.id);

describe('trips', () => {
  test("only the customer's completed trips are selected", () => {
    const other = firm.createRecord('customers', {title: 'Işık Mermer'});
    const trip = createCompletedTrip();
    createCompletedTrip({customerId: other.id});
    firm.createRecord('trips');
    expect(listSelectedIds(createDraft())).toEqual([trip.id]);
  });

  test('no more trips are selected than an invoice can hold', () => {
    Array.from({length: MAX_INVOICE_LINES + 1}, () => createCompletedTrip());
    expect(issueDraft(createDraft()).lines).toHaveLength(MAX_INVOICE_LINES);
  });

  test('a trip completed later is selected and marked as new', () => {
    const draft = createDraft();
    createCompletedTrip();
    expect(getDraftTrips(firm.books, draft).rows).toMatchObject([
      {isSelected: true, isNew: true, previousPrice: null},
    ]);
  });

  test('a changed price is billed, and the previous one reported', () => {
    const trip = createCompletedTrip();
    const draft = createDraft();
    firm.updateRecord('trips', trip.id, {freightPrice: 1_200_000});
    expect(getDraftTrips(firm.books, draft).rows[0].previousPrice).toBe(
      1_000_000,
    );
    expect(issueDraft(draft).net).toBe(1_200_000);
  });

  test('a trip invoiced elsewhere is removed and counted', () => {
    createCompletedTrip();
    const draft = createDraft();
    issueDraft(createDraft());
    expect(getDraftTrips(firm.books, draft)).toMatchObject({
      rows: [],
      removedCount: 1,
    });
  });

  test("a copy has the void invoice's lines and rates, without later trips", () => {
    createCompletedTrip();
    const {id, lines, payable} = issueDraft(
      createDraft({
        typedLines: [createTypedLine()],
        vatRate: 10,
        stopajRate: 2,
      }),
    );
    const invoice = firm.runAction('invoices', id, 'void');
    createCompletedTrip();
    const copy = copyInvoiceToDraft(firm.books, {id: randomUUID(), invoice});
    expect(issueDraft(copy)).toMatchObject({lines, payable});
  });
});

describe('validation', () => {
  test('a blank typed line is ignored', () => {
    const typedLines = [
      {description: ' ', qty: 1, unitPrice: null},
      createTypedLine(),
    ];
    expect(validateDraft(createDraft({typedLines})).value.lines).toHaveLength(
      1,
    );
  });

  test("a typed line's error has the path of its input", () => {
    createCompletedTrip();
    const draft = createDraft({
      typedLines: [createTypedLine({unitPrice: null})],
    });
    expect(validateDraft(draft).errors['typedLines.0.unitPrice']).toEqual({
      code: 'required',
    });
  });

  test('a draft without a chosen date takes the day of issue', () => {
    createCompletedTrip();
    expect(validateDraft(createDraft(), '2027-05-23').value.date).toBe(
      '2027-05-23',
    );
  });
});

describe('preview', () => {
  test('it equals the issued invoice', () => {
    createCompletedTrip();
    const draft = createDraft({
      typedLines: [createTypedLine({qty: 16.06, unitPrice: 91_225})],
      stopajRate: 1.25,
    });
    const {totals, number, dueDate} = previewDraft(draft);
    expect(totals.net).toBe(2_465_074);
    expect(issueDraft(draft)).toMatchObject({...totals, number, dueDate});
  });

  test('unparsed inputs count as zero', () => {
    createCompletedTrip();
    const draft = createDraft({
      typedLines: [createTypedLine({qty: '1,,'})],
      stopajRate: 'x',
    });
    expect(previewDraft(draft).totals.payable).toBe(1_160_000);
  });

  test('it has no totals above the amount limit', () => {
    const typedLines = [
      createTypedLine({qty: MAX_QUANTITY, unitPrice: MAX_AMOUNT}),
    ];
    expect(previewDraft(createDraft({typedLines})).totals).toBeNull();
  });

  test.each([
    {net: 1_000_000, vatRate: 20, withholdingNum: 2, expected: 0},
    {net: 1_000_001, vatRate: 20, withholdingNum: 2, expected: null},
    {net: 1_000_000, vatRate: 20, withholdingNum: 0, expected: null},
    {net: 1_000_001, vatRate: 20, withholdingNum: 0, expected: 2},
    {net: 1_000_000, vatRate: 0, withholdingNum: 2, expected: null},
  ])(
    'net $net at VAT $vatRate and withholding $withholdingNum suggests $expected',
    ({net, expected, ...rates}) => {
      createCompletedTrip({freightPrice: net});
      expect(previewDraft(createDraft(rates)).suggestedWithholdingNum).toBe(
        expected,
      );
    },
  );

  test('it sums the selected freight that is on account', () => {
    createCompletedTrip({onAccount: true, freightPrice: 700_000});
    createCompletedTrip();
    const excluded = createCompletedTrip({onAccount: true});
    const draft = createDraft({excludedTripIds: [excluded.id]});
    expect(previewDraft(draft).onAccountFreight).toBe(700_000);
  });
});

describe('after the invoice arrives', () => {
  test.each([
    {edit: {}, expected: true},
    {edit: {vatRate: 10}, expected: false},
    {edit: {date: '2027-05-19'}, expected: false},
    {edit: {typedLines: []}, expected: false},
  ])('a draft edited with $edit matches it: $expected', ({edit, expected}) => {
    createCompletedTrip();
    const draft = createDraft({
      typedLines: [createTypedLine({description: 'Hamaliye '})],
    });
    const invoice = issueDraft(draft);
    expect(matchesIssuedInvoice(firm.books, {...draft, ...edit}, invoice)).toBe(
      expected,
    );
  });
});
