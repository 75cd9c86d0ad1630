import {sumAmounts} from '../money.js';
import {compareStrings} from '../store/ordering.js';

/** Returns {cheques, total}. Held cheques come soonest due first, and settled ones newest first. */
export function getCheques(books, {status, customerId}) {
  const cheques = books
    .listBy('collections', 'chequeStatus', status)
    .filter(cheque => !customerId || cheque.partyId === customerId)
    .sort((first, second) =>
      status === 'held'
        ? compareStrings(first.dueDate, second.dueDate)
        : compareStrings(second.settledOn, first.settledOn),
    );
  return {cheques, total: sumAmounts(cheques)};
}
