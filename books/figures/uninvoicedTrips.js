import {countDaysBetween} from '../days.js';
import {sumBy} from '../money.js';

// The statutory period between a service and its invoice.
export const INVOICING_DEADLINE_DAYS = 7;

export const sumFreight = trips => sumBy(trips, trip => trip.freightPrice);

/** Returns the completed trips, oldest first, and their freight. `customerId` narrows them to one customer. */
export function getUninvoicedTrips(books, customerId) {
  const trips = books
    .listBy('trips', 'status', 'completed')
    .filter(trip => !customerId || trip.customerId === customerId);
  return {trips, total: sumFreight(trips)};
}

/** Returns [{customerId, trips, total}], in the order of each customer's first trip. */
export function groupTripsByCustomer(trips) {
  const tripsByCustomerId = new Map(trips.map(trip => [trip.customerId, []]));
  trips.forEach(trip => tripsByCustomerId.get(trip.customerId).push(trip));
  return [...tripsByCustomerId].map(([customerId, customerTrips]) => ({
    customerId,
    trips: customerTrips,
    total: sumFreight(customerTrips),
  }));
}

/** The age is never negative, although a phone with a fast clock can complete a trip dated tomorrow. */
export function getTripAge(trip, today) {
  const dayCount = Math.max(countDaysBetween(trip.date, today), 0);
  return {dayCount, isLate: dayCount > INVOICING_DEADLINE_DAYS};
}
