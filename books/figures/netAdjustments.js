// The amounts between the vehicles' total profit and a period's net.
import {isInRange} from '../days.js';
import {sumAmounts, sumBy} from '../money.js';
import {isTripEarned} from '../records/tripPostings.js';
import {sliceByDate} from '../store/sortedArray.js';
import {listEntriesOfKind} from './periodEntries.js';
import {calculateTripProfit} from './tripProfit.js';

const ITEMIZED_RECORD_TYPES = ['trips', 'fuel', 'salaries'];

/**
 * Returns the non-zero [{name, amount}], signed by their effect on the net.
 *
 * Vehicle profit counts a cost line in its trip's period, and the ledger on the day it was paid. `otherTripCosts`
 * were paid in the range for trips not earned in it, and `costsPaidInOtherPeriods` are the reverse.
 */
export function listNetAdjustments(books, range) {
  const trips = sliceByDate(books.list('trips'), range).filter(isTripEarned);
  const tripIds = new Set(trips.map(trip => trip.id));
  const sumEntries = (kind, predicate) =>
    sumAmounts(listEntriesOfKind(books, kind, range).filter(predicate));

  const amountsByName = {
    defaultDriverPay: -sumBy(
      trips,
      trip => calculateTripProfit(trip).defaultDriverPay,
    ),
    salaries: -sumEntries('expense', entry => entry.recordType === 'salaries'),
    otherExpenses: -sumEntries(
      'expense',
      entry => !ITEMIZED_RECORD_TYPES.includes(entry.recordType),
    ),
    otherTripCosts: -sumEntries(
      'expense',
      entry => entry.recordType === 'trips' && !tripIds.has(entry.sourceId),
    ),
    costsPaidInOtherPeriods: sumBy(trips, trip =>
      sumAmounts(
        trip.costs.filter(({date}) => date && !isInRange(date, range)),
      ),
    ),
    otherIncome: sumEntries('income', entry => entry.recordType !== 'trips'),
  };
  return Object.entries(amountsByName)
    .map(([name, amount]) => ({name, amount}))
    .filter(({amount}) => amount !== 0);
}
