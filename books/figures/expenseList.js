import {sumAmounts} from '../money.js';
import {sliceByDate} from '../store/sortedArray.js';
import {getRecordName} from './directory.js';
import {getParty} from './statement.js';

export const getExpenseNames = (books, {vehicleId, partyType, partyId}) => ({
  plate: books.get('vehicles', vehicleId)?.plate,
  partyName: partyId
    ? getRecordName(getParty(books, partyType, partyId))
    : undefined,
});

/** Returns the matching expenses, newest first, and their total. `getCategoryLabel` makes categories searchable. */
export function filterExpenses(
  books,
  {range, category, matcher, getCategoryLabel},
) {
  const isMatch = expense => {
    const {plate, partyName} = getExpenseNames(books, expense);
    return matcher([
      getCategoryLabel(expense.category),
      expense.note,
      plate,
      partyName,
    ]);
  };
  const expensesInRange = sliceByDate(
    category
      ? books.listBy('expenses', 'category', category)
      : books.list('expenses'),
    range,
  );
  const expenses = matcher ? expensesInRange.filter(isMatch) : expensesInRange;
  return {expenses: expenses.reverse(), total: sumAmounts(expenses)};
}
