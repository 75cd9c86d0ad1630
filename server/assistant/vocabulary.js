import {queryRecords} from '../records/recordRepository.js';

const RECENT_TRIP_COUNT = 300;

/** Returns the business's {customers, drivers, vehicles, locations}. Locations are most recent first. */
export async function fetchVocabulary(scope) {
  const trips = await queryRecords(scope, 'trips')
    .orderBy('date', 'desc')
    .limit(RECENT_TRIP_COUNT)
    .select('origin', 'destination', 'customerId');
  const customers = await queryRecords(scope, 'customers').select(
    'id',
    'title',
    'archived',
  );
  const recentIds = new Set(trips.map(trip => trip.customerId));
  return {
    // Customers with recent trips come first, since the speech prompt cannot hold every name.
    customers: customers.sort(
      (first, second) => recentIds.has(second.id) - recentIds.has(first.id),
    ),
    drivers: await queryRecords(scope, 'drivers').select(
      'id',
      'name',
      'archived',
    ),
    vehicles: await queryRecords(scope, 'vehicles').select(
      'id',
      'plate',
      'type',
      'archived',
    ),
    locations: [
      ...new Set(trips.flatMap(trip => [trip.origin, trip.destination])),
    ],
  };
}
