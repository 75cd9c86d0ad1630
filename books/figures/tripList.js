import {sumAmounts, sumBy} from '../money.js';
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

/** Returns the matching trips newest first, their totals without the cancelled ones, and the count of each status. */
export function filterTrips(books, {range, vehicleId, status, matcher}) {
  const tripsInRange = sliceByDate(
    vehicleId
      ? books.listBy('trips', 'vehicleId', vehicleId)
      : books.list('trips'),
    range,
  );
  const matches = matcher
    ? tripsInRange.filter(trip => matcher(listSearchTexts(books, trip)))
    : tripsInRange;
  const counts = {
    all: matches.length,
    ...Object.fromEntries(TRIP_STATUSES.map(name => [name, 0])),
  };
  for (const trip of matches) {
    counts[trip.status] += 1;
  }
  const trips = (
    status === 'all' ? matches : matches.filter(trip => trip.status === status)
  ).reverse();
  const countedTrips = trips.filter(trip => trip.status !== 'cancelled');
  const freight = sumBy(countedTrips, trip => trip.freightPrice);
  return {
    trips,
    counts,
    freight,
    profit: freight - sumBy(countedTrips, trip => sumAmounts(trip.costs)),
  };
}
