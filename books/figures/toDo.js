// The records that wait for the user's action.
import {addDays} from '../days.js';
import {sumAmounts} from '../money.js';
import {getCheques} from './cheques.js';
import {listDuplicateFuelCosts} from './fuelMatches.js';
import {getTripAge, getUninvoicedTrips} from './uninvoicedTrips.js';
import {listExpiringDocuments} from './vehicleDocuments.js';

const CHEQUE_WARNING_DAYS = 7;

function summarizeUninvoicedTrips(books, today) {
  const {trips, total} = getUninvoicedTrips(books);
  const oldestDate = trips[0]?.date ?? today;
  return {
    count: trips.length,
    total,
    oldestAgeDays: getTripAge({date: oldestDate}, today).dayCount,
  };
}

function getDueCheques(books, today) {
  const lastDueDate = addDays(today, CHEQUE_WARNING_DAYS);
  const cheques = getCheques(books, {status: 'held'}).cheques.filter(
    cheque => cheque.dueDate <= lastDueDate,
  );
  return {cheques, total: sumAmounts(cheques)};
}

/** `dueCheques` includes held cheques that are past their due date. */
export const getToDo = (books, today) => ({
  uninvoicedTrips: summarizeUninvoicedTrips(books, today),
  dueCheques: getDueCheques(books, today),
  expiringDocuments: listExpiringDocuments(books, today),
  duplicateFuelCosts: listDuplicateFuelCosts(books, today),
});
