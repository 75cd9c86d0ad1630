import {sumBy} from '../money.js';
import {listLedgerEntries} from '../postings.js';
import {getAccountActivity, sumMovements} from './runningBalance.js';

export const getCashBalance = books => books.getAccount('cash').total;

/** Returns {opening, in, out, closing, rows: [{entry, balance}]}, newest first. */
export function getCashBook(books, {from, to} = {}) {
  const {entries, total} = books.getAccount('cash');
  const activity = getAccountActivity(
    {entries, balance: total, effectField: 'cashEffect'},
    {from, to},
  );
  const {increases, decreases} = sumMovements(activity.rows, 'cashEffect');
  return {...activity, in: increases, out: decreases};
}

/** A cash book row in the API's shape. */
export function toCashBookItem({entry, balance}) {
  const {
    date,
    amount,
    category,
    note,
    partyType,
    partyId,
    sourceType,
    sourceId,
    recordType,
  } = entry;
  const direction = entry.cashEffect > 0 ? 'in' : 'out';
  return {
    date,
    direction,
    amount,
    balance,
    category,
    note,
    partyType,
    partyId,
    sourceType,
    sourceId,
    recordType,
  };
}

/** Returns [{date, closing, rows}], newest first. `isShown` hides rows without changing any balance. */
export function groupCashRowsByDay(rows, isShown = () => true) {
  const days = [];
  for (const row of rows) {
    if (days.at(-1)?.date !== row.entry.date) {
      days.push({date: row.entry.date, closing: row.balance, rows: []});
    }
    if (isShown(row)) {
      days.at(-1).rows.push(row);
    }
  }
  return days.filter(day => day.rows.length > 0);
}

/** Returns the {direction, amount, reason} of the entry that makes the books match the counted cash. */
export function getCountDifference(books, countedAmount) {
  const difference = countedAmount - getCashBalance(books);
  // The first count of an empty book finds opening cash, not income.
  const reason =
    books.getAccount('cash').entries.length === 0 ? 'opening' : 'other';
  return {
    direction: difference > 0 ? 'in' : 'out',
    amount: Math.abs(difference),
    reason,
  };
}

const sumCashEffect = cashEntry =>
  typeof cashEntry?.amount === 'number'
    ? sumBy(
        listLedgerEntries('cash-entries', cashEntry),
        entry => entry.cashEffect,
      )
    : 0;

/** Returns the cash on hand once the manual entry `draft` replaces `savedRecord`. */
export const previewCashBalance = (books, draft, savedRecord) =>
  getCashBalance(books) - sumCashEffect(savedRecord) + sumCashEffect(draft);
