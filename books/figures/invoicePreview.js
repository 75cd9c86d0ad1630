// The live figures of an invoice draft, whose inputs may be empty or half typed.
import {
  DEFAULT_WITHHOLDING_NUM,
  getInvoiceDueDate,
  getNextInvoiceNumber,
  invoices,
} from '../records/invoices.js';
import {validateFields} from '../validation.js';
import {getDraftTrips, listDraftLines} from './invoiceDraft.js';
import {
  calculateInvoiceTotals,
  exceedsAmountLimit,
  getTotalWithVat,
} from './invoiceTotals.js';
import {sumFreight} from './uninvoicedTrips.js';

const isPriced = line =>
  typeof line.qty === 'number' && typeof line.unitPrice === 'number';

/** Withholding applies only above the limit. Returns the numerator to offer, or null when the draft agrees. */
function suggestWithholdingNum(totals, withholdingNum, limit) {
  const isAboveLimit = getTotalWithVat(totals) > limit;
  const hasWithholding = withholdingNum > 0;
  if (totals.vat === 0 || isAboveLimit === hasWithholding) {
    return null;
  }
  return isAboveLimit ? DEFAULT_WITHHOLDING_NUM : 0;
}

/** `totals` is null above MAX_AMOUNT. `onAccountFreight` is already on the statement, and the invoice replaces it. */
export function previewInvoice(books, draft, today) {
  const business = books.get('business');
  const customer = books.get('customers', draft.customerId);
  const date = draft.date ?? today;
  const totals = calculateInvoiceTotals({
    ...draft,
    lines: listDraftLines(books, draft).filter(isPriced),
    stopajRate:
      validateFields(invoices.fields.stopajRate, draft.stopajRate).value ?? 0,
  });
  return {
    customer,
    date,
    dueDate: customer && getInvoiceDueDate(customer, date),
    number: getNextInvoiceNumber(business, date),
    totals: exceedsAmountLimit(totals) ? null : totals,
    withholdingLimit: business.withholdingLimit,
    suggestedWithholdingNum: suggestWithholdingNum(
      totals,
      draft.withholdingNum,
      business.withholdingLimit,
    ),
    onAccountFreight: sumFreight(
      getDraftTrips(books, draft).selectedTrips.filter(trip => trip.onAccount),
    ),
  };
}
