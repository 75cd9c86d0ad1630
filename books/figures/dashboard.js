import {getPeriod} from '../days.js';
import {sumBy} from '../money.js';
import {PARTY_TYPES} from '../records/parties.js';
import {sliceByDate} from '../store/sortedArray.js';
import {getCashBalance} from './cashBook.js';
import {listPartyBalances} from './statement.js';

export const getReceivable = ({partyType, balance}) =>
  partyType === 'customer' ? Math.max(balance, 0) : 0;

export const getPayable = ({partyType, balance}) =>
  Math.max(partyType === 'customer' ? -balance : balance, 0);

/** Adds up [{income, expense}]. */
export function sumIncomeAndExpense(totals) {
  const income = sumBy(totals, total => total.income);
  const expense = sumBy(totals, total => total.expense);
  return {income, expense, net: income - expense};
}

export const getIncomeAndExpense = (books, range) =>
  sumIncomeAndExpense(sliceByDate(books.listDailyTotals(), range));

/** Builds the dashboard from sums, which the server takes from SQL and the phone from its books. */
export const buildDashboard = ({monthDailyTotals, partyBalances, cash}) => ({
  ...sumIncomeAndExpense(monthDailyTotals),
  receivables: sumBy(partyBalances, getReceivable),
  payables: sumBy(partyBalances, getPayable),
  cash,
});

export const getDashboard = (books, today) =>
  buildDashboard({
    monthDailyTotals: sliceByDate(
      books.listDailyTotals(),
      getPeriod('month', today),
    ),
    partyBalances: PARTY_TYPES.flatMap(partyType =>
      listPartyBalances(books, partyType),
    ),
    cash: getCashBalance(books),
  });
