// Generates one day's office records: customer activity, settlements, overheads and cash entries.
import {getWeekdayIndex} from '@yolkasa/books/days';
import {getCashBalance} from '@yolkasa/books/figures/cashBook';
import {getStatement} from '@yolkasa/books/figures/statement';
import {PARTY_RECORD_TYPES} from '@yolkasa/books/records/parties';
import {
  clearDueCheques,
  collectDebts,
  issueInvoice,
} from './customerActivity.js';
import {MONTHLY_EXPENSES, PETTY_CASH_NOTES} from './demoFirm.js';

const SETTLEMENT_DAY = '05';
const CASH_FLOAT_PER_VEHICLE = 2_000_000;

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

function payOverheads({recorder, random, date, isLastDay}) {
  for (const {dayOfMonth, ...expense} of MONTHLY_EXPENSES) {
    if (date.endsWith(dayOfMonth)) {
      recorder.createRecord('expenses', {...expense, date, method: 'bank'});
    }
  }
  if (isLastDay || random.nextBoolean(0.2)) {
    recorder.createRecord('expenses', {
      date,
      category: 'office',
      method: 'cash',
      note: random.pickItem(PETTY_CASH_NOTES),
      amount: random.nextInteger(18, 95) * 1_000,
    });
  }
}

export function recordOfficeDay(context) {
  const {customers, date} = context;
  customers.forEach((customer, index) => {
    if (getWeekdayIndex(date) === index % 5) {
      issueInvoice(context, customer.id);
    }
    collectDebts(context, customer);
  });
  clearDueCheques(context);
  if (date.endsWith(SETTLEMENT_DAY)) {
    settleLastMonth(context, 'driver');
    settleLastMonth(context, 'supplier');
  }
  rebalanceCash(context);
  payOverheads(context);
}
