// The running-balance arithmetic shared by statements and the cash book, on the phone and on the server.
import {sumBy} from '../money.js';
import {findDateRange} from '../store/sortedArray.js';

/** Pairs each entry with the balance after it. `entries` are newest first, and `closing` follows the first. */
export function addRunningBalance(entries, closing, effectField) {
  let balance = closing;
  return entries.map(entry => {
    const row = {entry, balance};
    balance -= entry[effectField];
    return row;
  });
}

/** Returns {opening, closing, rows} of an account between `from` and `to`, with at most `limit` rows, newest first. */
export function getAccountActivity(
  {entries, balance, effectField},
  {from, to, limit = Infinity} = {},
) {
  const {start, end} = findDateRange(entries, {from, to});
  // Subtracting from the current balance costs only the recent entries, however long the history is.
  const getBalanceBefore = index =>
    balance - sumBy(entries.slice(index), entry => entry[effectField]);
  const closing = getBalanceBefore(end);
  const newestEntries = entries
    .slice(Math.max(start, end - limit), end)
    .reverse();
  return {
    opening: getBalanceBefore(start),
    closing,
    rows: addRunningBalance(newestEntries, closing, effectField),
  };
}

/** Returns the positive and the negative effects of `rows`, each as a positive sum. */
export const sumMovements = (rows, effectField) => ({
  increases: sumBy(rows, ({entry}) => Math.max(entry[effectField], 0)),
  decreases: sumBy(rows, ({entry}) => Math.max(-entry[effectField], 0)),
});
