import {sumAmounts} from '../money.js';
import {sliceByDate} from '../store/sortedArray.js';

/** Returns the ledger entries of `kind`, "income" or "expense", in the range, oldest first. */
export const listEntriesOfKind = (books, kind, range) =>
  sliceByDate(books.getAccount(kind).entries, range);

/** Returns {entries, total}, newest first. `category` is optional. */
export function getPeriodEntries(books, {kind, category, ...range}) {
  const entries = listEntriesOfKind(books, kind, range)
    .filter(entry => !category || entry.category === category)
    .reverse();
  return {entries, total: sumAmounts(entries)};
}
