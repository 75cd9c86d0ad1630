import {PARTY_TYPES} from '../records/parties.js';
import {getDashboard} from './dashboard.js';
import {getPayables, getReceivables} from './openBalances.js';

/** Returns everything that Home's header and balance cards show, as plain JSON that can be stored. */
export function getHomeSummary(books, today) {
  const receivables = getReceivables(books, today);
  const payables = getPayables(books, today);
  return {
    day: today,
    ...getDashboard(books, today),
    overdue: receivables.overdue,
    debtorCount: receivables.rows.length,
    overdueDebtorCount: receivables.rows.filter(row => row.overdue > 0).length,
    creditorCounts: Object.fromEntries(
      PARTY_TYPES.map(partyType => [
        partyType,
        payables.rows.filter(row => row.partyType === partyType).length,
      ]),
    ),
  };
}
