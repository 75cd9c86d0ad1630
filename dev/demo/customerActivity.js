// Invoicing the customers and collecting from them.
import {addDays} from '@yolkasa/books/days';
import {listOpenDebts} from '@yolkasa/books/figures/ageing';
import {getCheques} from '@yolkasa/books/figures/cheques';
import {getUninvoicedTrips} from '@yolkasa/books/figures/uninvoicedTrips';
import {MAX_INVOICE_LINES} from '@yolkasa/books/limits';
import {sumBy} from '@yolkasa/books/money';
import {sliceByDate} from '@yolkasa/books/store/sortedArray';

const CASH_ROUNDING_UNIT = 100_000;
const MAX_CASH_COLLECTION = 2_500_000;
const CHEQUE_TERM_DAYS = 20;

/** Returns the profile with its customer record's id. */
export const createCustomer = (recorder, profile) => ({
  ...profile,
  id: recorder.createRecord('customers', {
    taxNo: '1111111114',
    phone: '0212 000 00 00',
    ...profile.fields,
  }).id,
});

/** Invoices the customer's completed trips. Returns null when there are none. */
export function issueInvoice({recorder, date}, customerId, fields) {
  const {books} = recorder;
  const lines = getUninvoicedTrips(books, customerId)
    .trips.slice(0, MAX_INVOICE_LINES)
    .map(trip => ({
      tripId: trip.id,
      qty: 1,
      unitPrice: trip.freightPrice,
      description: [
        trip.date.split('-').reverse().join('.'),
        books.get('vehicles', trip.vehicleId).plate,
        `${trip.origin} – ${trip.destination}`,
      ].join(' · '),
    }));
  return lines.length > 0
    ? recorder.createRecord('invoices', {customerId, date, lines, ...fields})
    : null;
}

export const createCollection = ({recorder, date}, customerId, fields) =>
  recorder.createRecord('collections', {
    partyType: 'customer',
    partyId: customerId,
    date,
    ...fields,
  });

function collectRoundCashAmount(context, {id}, issueDate) {
  const outstanding = sumBy(listOpenDebts(context.recorder.books, id), debt =>
    debt.entry?.date > issueDate ? 0 : debt.outstanding,
  );
  const amount = Math.min(
    outstanding - (outstanding % CASH_ROUNDING_UNIT),
    MAX_CASH_COLLECTION,
  );
  if (amount > 0) {
    createCollection(context, id, {amount, method: 'cash'});
  }
}

function collectInvoices(context, {id, method}, issueDate) {
  const invoices = sliceByDate(
    context.recorder.books.listBy('invoices', 'customerId', id),
    {from: issueDate, to: issueDate},
  );
  for (const {payable} of invoices.filter(({status}) => status === 'issued')) {
    createCollection(context, id, {
      amount: payable,
      method,
      dueDate: addDays(context.date, CHEQUE_TERM_DAYS),
    });
  }
}

/** Collects what the customer was billed `paysAfterDays` ago. */
export function collectDebts(context, customer) {
  const issueDate = addDays(context.date, -customer.paysAfterDays);
  if (customer.method === 'cash') {
    collectRoundCashAmount(context, customer, issueDate);
  } else {
    collectInvoices(context, customer, issueDate);
  }
}

export function clearDueCheques({recorder, date}) {
  const {cheques} = getCheques(recorder.books, {status: 'held'});
  for (const {id} of cheques.filter(cheque => cheque.dueDate < date)) {
    recorder.updateRecord('collections', id, {chequeStatus: 'cleared'});
  }
}
