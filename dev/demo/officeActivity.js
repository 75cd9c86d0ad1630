// A day in the office: invoices, collections, settlements and the cash box.
import {addDays, getWeekdayIndex} from '@yolkasa/books/days';
import {getCashBalance} from '@yolkasa/books/figures/cashBook';
import {getCheques} from '@yolkasa/books/figures/cheques';
import {getStatement} from '@yolkasa/books/figures/statement';
import {getUninvoicedTrips} from '@yolkasa/books/figures/uninvoicedTrips';
import {MAX_INVOICE_LINES} from '@yolkasa/books/limits';
import {PARTY_RECORD_TYPES} from '@yolkasa/books/records/parties';
import {sliceByDate} from '@yolkasa/books/store/sortedArray';

const SETTLEMENT_DAY = '05';
const CASH_FLOAT_PER_VEHICLE = 2_000_000;

function issueInvoice({recorder, date}, customerId) {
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
  if (lines.length > 0) {
    recorder.createRecord('invoices', {customerId, date, lines});
  }
}

function collectInvoices({recorder, date}, {id, method, paysAfterDays}) {
  const issueDate = addDays(date, -paysAfterDays);
  for (const invoice of sliceByDate(
    recorder.books.listBy('invoices', 'customerId', id),
    {from: issueDate, to: issueDate},
  )) {
    recorder.createRecord('collections', {
      partyType: 'customer',
      partyId: id,
      date,
      amount: invoice.payable,
      method,
      dueDate: addDays(date, 20),
    });
  }
}

function clearDueCheques({recorder, date}) {
  const {cheques} = getCheques(recorder.books, {status: 'held'});
  for (const {id} of cheques.filter(cheque => cheque.dueDate < date)) {
    recorder.updateRecord('collections', id, {chequeStatus: 'cleared'});
  }
}

function settleLastMonth({recorder, date}, partyType) {
  for (const {id: partyId} of recorder.books.list(
    PARTY_RECORD_TYPES[partyType],
  )) {
    const {opening: amount} = getStatement(recorder.books, {
      partyType,
      partyId,
      from: `${date.slice(0, 8)}01`,
    });
    if (amount > 0) {
      recorder.createRecord('payments', {
        partyType,
        partyId,
        date,
        amount,
        method: 'bank',
        kind: 'payout',
      });
    }
  }
}

function rebalanceCash({recorder, units, date}) {
  const cashFloat = CASH_FLOAT_PER_VEHICLE * units.length;
  const cash = getCashBalance(recorder.books);
  if (cash < cashFloat * 0.7 || cash > cashFloat * 2) {
    recorder.createRecord('cash-entries', {
      date,
      direction: cash < cashFloat ? 'in' : 'out',
      amount: cashFloat,
      reason: 'bank',
    });
  }
}

export function recordOfficeDay(context) {
  const {recorder, customers, date} = context;
  customers.forEach((customer, index) => {
    if (getWeekdayIndex(date) === index % 5) {
      issueInvoice(context, customer.id);
    }
    collectInvoices(context, customer);
  });
  clearDueCheques(context);
  if (date.endsWith(SETTLEMENT_DAY)) {
    settleLastMonth(context, 'driver');
    settleLastMonth(context, 'supplier');
    recorder.createRecord('expenses', {
      date,
      category: 'office',
      amount: 1_400_000,
      method: 'bank',
      note: 'Yazıhane kirası',
    });
  }
  rebalanceCash(context);
}
