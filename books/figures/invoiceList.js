// Invoice states. They derive from the statement's ageing, so the two always agree.
import {countDaysBetween} from '../days.js';
import {sumBy} from '../money.js';
import {sliceByDate} from '../store/sortedArray.js';
import {listOpenDebts} from './ageing.js';

export const INVOICE_STATES = ['open', 'partPaid', 'overdue', 'paid', 'void'];

const sumOutstanding = items => sumBy(items, item => item.outstanding);

const getDebtInvoiceId = ({entry}) =>
  entry?.recordType === 'invoices' ? entry.sourceId : null;

function getInvoiceState(invoice, outstanding, today) {
  if (invoice.status === 'void') {
    return 'void';
  }
  if (outstanding === 0) {
    return 'paid';
  }
  if (invoice.dueDate < today) {
    return 'overdue';
  }
  return outstanding < invoice.payable ? 'partPaid' : 'open';
}

/** `olderDebt` is what a collection settles before it reaches this invoice. */
export function getInvoiceSettlement(books, invoice, today) {
  const debts = listOpenDebts(books, invoice.customerId);
  const index = debts.findIndex(debt => getDebtInvoiceId(debt) === invoice.id);
  const [debt, ...olderDebts] = index === -1 ? [] : debts.slice(index);
  const outstanding = debt?.outstanding ?? 0;
  return {
    state: getInvoiceState(invoice, outstanding, today),
    outstanding,
    settled: invoice.status === 'void' ? 0 : invoice.payable - outstanding,
    olderDebt: sumOutstanding(olderDebts),
    daysOverdue: countDaysBetween(invoice.dueDate, today),
  };
}

const mapOutstandingByInvoiceId = (books, customerIds) =>
  new Map(
    customerIds
      .flatMap(customerId => listOpenDebts(books, customerId))
      .map(debt => [getDebtInvoiceId(debt), debt.outstanding]),
  );

const listSearchTexts = (books, invoice) => [
  invoice.number,
  invoice.buyer.name,
  books.get('customers', invoice.customerId)?.title,
  ...invoice.lines.map(line => line.description),
];

/** Returns the matching rows {invoice, state, outstanding} newest first, their totals, and the count of each state. */
export function filterInvoices(
  books,
  {range, customerId, state = 'all', matcher, today},
) {
  const outstandingByInvoiceId = mapOutstandingByInvoiceId(
    books,
    customerId ? [customerId] : books.list('customers').map(({id}) => id),
  );
  const invoices = customerId
    ? books.listBy('invoices', 'customerId', customerId)
    : books.list('invoices');
  const counts = Object.fromEntries(
    ['all', ...INVOICE_STATES].map(name => [name, 0]),
  );
  const rows = [];
  for (const invoice of sliceByDate(invoices, range).reverse()) {
    if (matcher && !matcher(listSearchTexts(books, invoice))) {
      continue;
    }
    const outstanding = outstandingByInvoiceId.get(invoice.id) ?? 0;
    const invoiceState = getInvoiceState(invoice, outstanding, today);
    counts.all += 1;
    counts[invoiceState] += 1;
    if (state === 'all' || state === invoiceState) {
      rows.push({invoice, state: invoiceState, outstanding});
    }
  }
  return {
    rows,
    counts,
    outstanding: sumOutstanding(rows),
    overdue: sumOutstanding(rows.filter(row => row.state === 'overdue')),
  };
}
