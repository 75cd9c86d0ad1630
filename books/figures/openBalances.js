// The parties behind the receivables and payables.
import {sumAmounts, sumBy} from '../money.js';
import {PARTY_TYPES} from '../records/parties.js';
import {getPayable, getReceivable} from './dashboard.js';
import {compareByName} from './directory.js';
import {listPartySummaries} from './partyList.js';

function collectOpenBalances(summaries, getAmount) {
  const rows = summaries
    .map(summary => ({...summary, amount: getAmount(summary)}))
    .filter(({amount}) => amount > 0)
    .sort(
      (first, second) =>
        second.amount - first.amount ||
        compareByName(first.party, second.party),
    );
  return {
    rows,
    total: sumAmounts(rows),
    overdue: sumBy(rows, row => row.overdue),
  };
}

/** Returns {rows, total, overdue}. A row is {partyType, party, amount, overdue}, and the largest comes first. */
export const getReceivables = (books, today) =>
  collectOpenBalances(
    listPartySummaries(books, 'customer', today),
    getReceivable,
  );

/** As getReceivables, where `amount` is only the overdue part. */
export const getOverdueReceivables = (books, today) =>
  collectOpenBalances(
    listPartySummaries(books, 'customer', today),
    summary => summary.overdue,
  );

/** As getReceivables, for drivers, suppliers and customers who have overpaid. */
export const getPayables = (books, today) =>
  collectOpenBalances(
    PARTY_TYPES.flatMap(partyType =>
      listPartySummaries(books, partyType, today),
    ),
    getPayable,
  );
