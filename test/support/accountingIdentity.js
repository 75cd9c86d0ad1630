// cash + bank + customers + unbilled − drivers − suppliers − tax = capital + income − expense
// Cash, the party balances, income and expense come from the product's figures. The other four terms
// are computed here from the records alone, without the postings.
import {getCashBook} from '@yolkasa/books/figures/cashBook';
import {getIncomeAndExpense} from '@yolkasa/books/figures/dashboard';
import {getStatement} from '@yolkasa/books/figures/statement';

const sumValues = (items, getValue) =>
  items.reduce((total, item) => total + (getValue(item) || 0), 0);
const isEarned = trip => ['completed', 'invoiced'].includes(trip.status);
const getSignedCash = entry =>
  entry.direction === 'in' ? entry.amount : -entry.amount;

function sumBankPaidCosts(trip, day) {
  const isPostedEstimate = line =>
    !line.paidBy &&
    !line.fuelEntryId &&
    line.kind !== 'driverPay' &&
    isEarned(trip) &&
    trip.date <= day;
  return sumValues(
    trip.costs,
    line =>
      (isPostedEstimate(line) ||
        (line.paidBy === 'bank' && line.date <= day)) &&
      line.amount,
  );
}

/** Returns both sides of the identity at the end of `day`. */
export function evaluateIdentity(books, day) {
  const sumRecords = (type, getValue) =>
    sumValues(
      books.list(type),
      record => record.date <= day && getValue(record),
    );
  const sumOpening = type =>
    sumValues(books.list(type), party => party.openingBalance);
  const sumBalances = partyType =>
    sumValues(
      books.list(`${partyType}s`),
      ({id}) => getStatement(books, {partyType, partyId: id, to: day}).closing,
    );
  const sumIssued = getValue =>
    sumRecords(
      'invoices',
      invoice => invoice.status === 'issued' && getValue(invoice),
    );

  const bank =
    sumRecords(
      'collections',
      ({method, amount}) => method !== 'cash' && amount,
    ) -
    sumValues(
      books.list('collections'),
      ({chequeStatus, settledOn, amount}) =>
        chequeStatus === 'bounced' && settledOn <= day && amount,
    ) -
    sumRecords('payments', ({method, amount}) => method !== 'cash' && amount) -
    sumRecords(
      'fuel',
      ({paidCash, supplierId, driverId, amount}) =>
        !paidCash && !supplierId && !driverId && amount,
    ) -
    sumRecords(
      'expenses',
      ({method, partyId, amount}) =>
        (method ? method !== 'cash' : !partyId) && amount,
    ) -
    sumRecords(
      'cash-entries',
      entry => entry.reason === 'bank' && getSignedCash(entry),
    ) -
    sumValues(books.list('trips'), trip => sumBankPaidCosts(trip, day));
  const unbilled =
    sumRecords(
      'trips',
      trip =>
        isEarned(trip) &&
        !(trip.status === 'completed' && trip.onAccount) &&
        trip.freightPrice,
    ) -
    sumIssued(invoice =>
      sumValues(invoice.lines, line => line.tripId && line.unitPrice),
    );
  const tax = sumIssued(({vat, withheld, stopaj}) => vat - withheld - stopaj);
  const capital =
    sumOpening('customers') -
    sumOpening('drivers') -
    sumOpening('suppliers') +
    sumRecords(
      'cash-entries',
      entry =>
        ['opening', 'owner'].includes(entry.reason) && getSignedCash(entry),
    ) +
    sumRecords(
      'debits',
      ({reason, amount}) => reason === 'correction' && amount,
    );

  return {
    netAssets:
      getCashBook(books, {to: day}).closing +
      bank +
      sumBalances('customer') +
      unbilled -
      sumBalances('driver') -
      sumBalances('supplier') -
      tax,
    equity: capital + getIncomeAndExpense(books, {to: day}).net,
  };
}
