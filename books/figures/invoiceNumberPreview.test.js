import {previewInvoiceNumber} from './invoiceNumberPreview.js';

const business = {invoicePrefix: 'FTR', invoiceCounters: {2027: 42}};

test.each([
  [{invoicePrefix: ' işk', nextInvoiceNo: 120}, '2027-05-20', 'ISK2027000120'],
  [{invoicePrefix: '', nextInvoiceNo: null}, '2027-05-20', 'FTR2027000042'],
  [{invoicePrefix: '', nextInvoiceNo: null}, '2028-01-01', 'FTR2028000001'],
  [{invoicePrefix: 'FTR', nextInvoiceNo: 41}, '2027-05-20', null],
  [{invoicePrefix: 'A/B', nextInvoiceNo: 42}, '2027-05-20', null],
])('%j on %s previews %s', (fields, today, expected) => {
  expect(previewInvoiceNumber(business, fields, today)).toBe(expected);
});
