// Home's figures, in two steps, so that the app can store the first and show Home before the books have loaded.
import {getEarlierDay, getPeriod} from '../days.js';
import {MIN_DAY} from '../limits.js';
import {sumAmounts, sumBy} from '../money.js';
import {RECORD_TYPES} from '../records/index.js';
import {PARTY_TYPES} from '../records/parties.js';
import {sliceByDate} from '../store/sortedArray.js';
import {listOpenDebts} from './ageing.js';
import {getDashboard, getPayable, sumIncomeAndExpense} from './dashboard.js';
import {listPartyBalances} from './statement.js';

/**
 * Returns [{dueDate, amount, debtorCount}], where a debtor counts on its earliest due date.
 * The debts that are already overdue share the date MIN_DAY, so the list does not grow with the history.
 */
function sumDebtsByDueDate(books, today) {
  const sumsByDueDate = new Map();
  function ensureSum(date) {
    const dueDate = date < today ? MIN_DAY : date;
    if (!sumsByDueDate.has(dueDate)) {
      sumsByDueDate.set(dueDate, {dueDate, amount: 0, debtorCount: 0});
    }
    return sumsByDueDate.get(dueDate);
  }
  for (const customer of books.list('customers')) {
    const debts = listOpenDebts(books, customer.id);
    for (const {dueDate, outstanding} of debts) {
      ensureSum(dueDate).amount += outstanding;
    }
    if (debts.length > 0) {
      const dueDates = debts.map(debt => debt.dueDate);
      ensureSum(dueDates.reduce(getEarlierDay)).debtorCount += 1;
    }
  }
  return [...sumsByDueDate.values()];
}

/** Returns plain JSON from which buildHomeSummary gives the figures of `today` or of any later day. */
export function getHomeTotals(books, today) {
  const {receivables, payables, cash} = getDashboard(books, today);
  const {from} = getPeriod('month', today);
  return {
    day: today,
    dailyTotals: sliceByDate(books.listDailyTotals(), {from}),
    debtSums: sumDebtsByDueDate(books, today),
    receivables,
    payables,
    cash,
    creditorCounts: Object.fromEntries(
      PARTY_TYPES.map(partyType => [
        partyType,
        listPartyBalances(books, partyType).filter(row => getPayable(row) > 0)
          .length,
      ]),
    ),
    usedRecordTypes: Object.keys(RECORD_TYPES).filter(
      type => books.list(type).length > 0,
    ),
  };
}

/** Returns everything that Home's header and cards show. `today` must not be before `totals.day`. */
export function buildHomeSummary({dailyTotals, debtSums, ...totals}, today) {
  const overdueSums = debtSums.filter(sum => sum.dueDate < today);
  const countDebtors = sums => sumBy(sums, sum => sum.debtorCount);
  return {
    ...totals,
    ...sumIncomeAndExpense(sliceByDate(dailyTotals, getPeriod('month', today))),
    day: today,
    overdue: sumAmounts(overdueSums),
    debtorCount: countDebtors(debtSums),
    overdueDebtorCount: countDebtors(overdueSums),
  };
}

export const getHomeSummary = (books, today) =>
  buildHomeSummary(getHomeTotals(books, today), today);
