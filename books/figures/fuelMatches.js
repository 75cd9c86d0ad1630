// Finds a fuel entry and a trip's fuel line that may be the same purchase, so that it is counted once.
import {addDays, countDaysBetween} from '../days.js';
import {compareFuelEntries} from '../records/fuel.js';
import {sliceByDate} from '../store/sortedArray.js';

const MATCH_WINDOW_DAYS = 2;

// Bounds the search, so that its cost does not grow with the history.
const DUPLICATE_LOOKBACK_DAYS = 90;

const countDaysApart = (first, second) =>
  Math.abs(countDaysBetween(first.date, second.date));

const listNearDate = (books, type, {vehicleId, date}) =>
  sliceByDate(books.listBy(type, 'vehicleId', vehicleId), {
    from: addDays(date, -MATCH_WINDOW_DAYS),
    to: addDays(date, MATCH_WINDOW_DAYS),
  });

export const listLinkedTrips = (books, fuelEntryId) =>
  books.listBy('trips', 'costs.fuelEntryId', fuelEntryId);

/** Returns the vehicle's fuel entries near `date` that no trip other than `tripId` links to. */
export const listLinkableFuelEntries = (books, {vehicleId, date, tripId}) =>
  listNearDate(books, 'fuel', {vehicleId, date}).filter(entry =>
    listLinkedTrips(books, entry.id).every(trip => trip.id === tripId),
  );

const isUnlinkedFuelLine = line => line.kind === 'fuel' && !line.fuelEntryId;

const listUnlinkedLines = trip =>
  trip.costs
    .filter(
      line =>
        isUnlinkedFuelLine(line) &&
        (line.paidBy || trip.status !== 'cancelled'),
    )
    .map(line => ({trip, line}));

/** Returns [{trip, line}] for the unlinked fuel lines of the vehicle's trips near `date`, closest first. */
export const listLinkableFuelLines = (books, {vehicleId, date}) =>
  listNearDate(books, 'trips', {vehicleId, date})
    .sort(
      (first, second) =>
        countDaysApart(first, {date}) - countDaysApart(second, {date}),
    )
    .flatMap(listUnlinkedLines);

/** Returns every {fuelEntry, trip, line} of one vehicle and amount, whatever the days between them. */
function listEqualAmounts(books, from) {
  const linesByKey = new Map();
  const trips = sliceByDate(books.list('trips'), {
    from: addDays(from, -MATCH_WINDOW_DAYS),
  }).filter(trip => trip.costs.some(isUnlinkedFuelLine));
  for (const match of trips.flatMap(listUnlinkedLines)) {
    const key = `${match.trip.vehicleId}/${match.line.amount}`;
    linesByKey.set(key, [...(linesByKey.get(key) ?? []), match]);
  }
  return sliceByDate(books.list('fuel'), {from}).flatMap(fuelEntry => {
    const matches =
      linesByKey.get(`${fuelEntry.vehicleId}/${fuelEntry.amount}`) ?? [];
    return matches.map(match => ({fuelEntry, ...match}));
  });
}

/**
 * Returns [{fuelEntry, trip, line}], newest first, for the recent unlinked fuel entries that have a fuel line of
 * the same amount nearby. An entry and a line each appear at most once, and the closest dates pair first.
 */
export function listDuplicateFuelCosts(books, today) {
  const candidates = listEqualAmounts(
    books,
    addDays(today, -DUPLICATE_LOOKBACK_DAYS),
  )
    .filter(
      ({fuelEntry, trip}) =>
        countDaysApart(fuelEntry, trip) <= MATCH_WINDOW_DAYS &&
        listLinkedTrips(books, fuelEntry.id).length === 0,
    )
    .sort(
      (first, second) =>
        countDaysApart(first.fuelEntry, first.trip) -
        countDaysApart(second.fuelEntry, second.trip),
    );

  const pairedItems = new Set();
  const duplicates = [];
  for (const candidate of candidates) {
    const {fuelEntry, line} = candidate;
    if (!pairedItems.has(fuelEntry) && !pairedItems.has(line)) {
      pairedItems.add(fuelEntry).add(line);
      duplicates.push(candidate);
    }
  }
  return duplicates.sort((first, second) =>
    compareFuelEntries(second.fuelEntry, first.fuelEntry),
  );
}

/** A linked line posts nothing, so it may be a share of the fuel entry's amount but not more. */
export const linkCostLine = (line, fuelEntry) => ({
  ...line,
  fuelEntryId: fuelEntry.id,
  amount:
    line.amount > 0
      ? Math.min(line.amount, fuelEntry.amount)
      : fuelEntry.amount,
});

/** Returns the change that points the trip's `line` to the fuel entry, after which the line posts nothing. */
export const createFuelLinkChange = ({trip, line}, fuelEntry) => ({
  type: 'trips',
  id: trip.id,
  action: 'update',
  fields: {
    costs: trip.costs.map(other =>
      other.id === line.id ? linkCostLine(other, fuelEntry) : other,
    ),
  },
  base: {costs: trip.costs},
});
