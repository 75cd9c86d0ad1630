import {sumBy} from '../money.js';

/** Returns the completed trips, oldest first, and their freight. `customerId` narrows them to one customer. */
export function getUninvoicedTrips(books, customerId) {
  const trips = books
    .listBy('trips', 'status', 'completed')
    .filter(trip => !customerId || trip.customerId === customerId);
  return {trips, total: sumBy(trips, trip => trip.freightPrice)};
}
