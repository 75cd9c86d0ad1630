// Finds a fuel entry and a trip's fuel line that may be the same purchase, so that it is counted once.
import {addDays} from '../days.js';
import {sliceByDate} from '../store/sortedArray.js';

const MATCH_WINDOW_DAYS = 2;

const listNearDate = (books, type, {vehicleId, date}) =>
  sliceByDate(books.listBy(type, 'vehicleId', vehicleId), {
    from: addDays(date, -MATCH_WINDOW_DAYS),
    to: addDays(date, MATCH_WINDOW_DAYS),
  });

/** Returns the vehicle's fuel entries near `date` that no trip other than `tripId` links to. */
export const listLinkableFuelEntries = (books, {vehicleId, date, tripId}) =>
  listNearDate(books, 'fuel', {vehicleId, date}).filter(entry =>
    books
      .listBy('trips', 'costs.fuelEntryId', entry.id)
      .every(trip => trip.id === tripId),
  );

/** Returns [{trip, line}] for the unlinked fuel lines of the vehicle's trips near `date`. */
export const listLinkableFuelLines = (books, {vehicleId, date}) =>
  listNearDate(books, 'trips', {vehicleId, date}).flatMap(trip =>
    trip.costs
      .filter(
        line =>
          line.kind === 'fuel' &&
          !line.fuelEntryId &&
          (line.paidBy || trip.status !== 'cancelled'),
      )
      .map(line => ({trip, line})),
  );
