import {sumAmounts, sumBy} from '../money.js';
import {aggregateRecords} from '../store/recordTable.js';
import {sliceByDate} from '../store/sortedArray.js';

export const TRIP_STATUSES = ['planned', 'completed', 'invoiced', 'cancelled'];

export const getTripReferences = (books, trip) => ({
  customer: books.get('customers', trip.customerId),
  vehicle: books.get('vehicles', trip.vehicleId),
  driver: books.get('drivers', trip.driverId),
  invoice: books.get('invoices', trip.invoiceId),
});

function listSearchTexts(books, trip) {
  const {customer, vehicle, driver, invoice} = getTripReferences(books, trip);
  return [
    trip.origin,
    trip.destination,
    trip.note,
    customer?.title,
    vehicle?.plate,
    driver?.name,
    invoice?.number,
  ];
}

const TOTALS_BY_STATUS = {
  createTotals: () =>
    Object.fromEntries(
      TRIP_STATUSES.map(name => [name, {count: 0, freight: 0, costs: 0}]),
    ),
  addRecord(totalsByStatus, trip, sign) {
    const totals = totalsByStatus[trip.status];
    totals.count += sign;
    totals.freight += sign * trip.freightPrice;
    totals.costs += sign * sumAmounts(trip.costs);
  },
};

/** Returns {count, freight, costs} by status, over all trips. */
export const getTripTotals = books =>
  books.getTotals('trips', TOTALS_BY_STATUS);

/** Returns the matching trips newest first, their totals without the cancelled ones, and the count of each status. */
export function filterTrips(books, {range, vehicleId, status, matcher}) {
  const allTrips = books.list('trips');
  const tripsInRange = sliceByDate(
    vehicleId ? books.listBy('trips', 'vehicleId', vehicleId) : allTrips,
    range,
  );
  const matches = matcher
    ? tripsInRange.filter(trip => matcher(listSearchTexts(books, trip)))
    : tripsInRange;
  const totals =
    matches.length === allTrips.length
      ? getTripTotals(books)
      : aggregateRecords(matches, TOTALS_BY_STATUS);
  const countedTotals = (status === 'all' ? TRIP_STATUSES : [status])
    .filter(name => name !== 'cancelled')
    .map(name => totals[name]);
  const freight = sumBy(countedTotals, total => total.freight);
  const trips =
    status === 'all' ? matches : matches.filter(trip => trip.status === status);
  return {
    trips: trips.reverse(),
    counts: {
      all: matches.length,
      ...Object.fromEntries(
        TRIP_STATUSES.map(name => [name, totals[name].count]),
      ),
    },
    freight,
    profit: freight - sumBy(countedTotals, total => total.costs),
  };
}
