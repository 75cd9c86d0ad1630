// The records that wait for the user's action.
import {addDays, countDaysBetween} from '../days.js';
import {sumAmounts} from '../money.js';
import {getCheques} from './cheques.js';
import {listDuplicateFuelCosts} from './fuelMatches.js';
import {getUninvoicedTrips} from './uninvoicedTrips.js';
import {listExpiringDocuments} from './vehicleDocuments.js';

const CHEQUE_WARNING_DAYS = 7;

function summarizeUninvoicedTrips(books, today) {
  const {trips, total} = getUninvoicedTrips(books);
  const oldestDate = trips[0]?.date ?? today;
  return {
    count: trips.length,
    total,
    oldestAgeDays: countDaysBetween(oldestDate, today),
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
