// What the trip form suggests from the firm's history.
import {PROVINCES} from '../provinces.js';
import {compareTurkish, foldText} from '../text.js';

const MAX_RECENT_JOBS = 6;
const RECENT_TRIP_WINDOW = 200;
const MAX_LOCATION_SUGGESTIONS = 8;

function findLastActiveTrip(trips, predicate = () => true) {
  for (let index = trips.length - 1; index >= 0; index--) {
    if (trips[index].status !== 'cancelled' && predicate(trips[index])) {
      return trips[index];
    }
  }
  return undefined;
}

const getIdIfActive = (books, type, id) =>
  books.get(type, id)?.archived === false ? id : null;

/** Returns the latest trip of each recent route and customer, newest first. */
export function listRecentJobs(books) {
  const tripsByJob = new Map();
  for (const trip of books.list('trips').slice(-RECENT_TRIP_WINDOW).reverse()) {
    const key = [trip.origin, trip.destination, trip.customerId].join('|');
    if (trip.status !== 'cancelled' && !tripsByJob.has(key)) {
      tripsByJob.set(key, trip);
    }
  }
  return [...tripsByJob.values()].slice(0, MAX_RECENT_JOBS);
}

/** Returns the fields that repeat a trip. Its costs are not copied: they are money spent on that trip. */
export const getRepeatFields = (books, trip) => ({
  origin: trip.origin,
  destination: trip.destination,
  customerId: getIdIfActive(books, 'customers', trip.customerId),
  vehicleId: getIdIfActive(books, 'vehicles', trip.vehicleId),
  driverId: getIdIfActive(books, 'drivers', trip.driverId),
  tonnage: trip.tonnage,
  ratePerTonne: trip.ratePerTonne,
  freightPrice: trip.freightPrice,
});

/** A return load has its own weight and price. */
export function getReturnFields(books, trip) {
  const {customerId, vehicleId, driverId} = getRepeatFields(books, trip);
  return {
    origin: trip.destination,
    destination: trip.origin,
    customerId,
    vehicleId,
    driverId,
  };
}

/** Prefers a trip for the same customer. */
export function findLastTripOnRoute(
  books,
  {origin, destination, customerId, excludedId},
) {
  const trips = books.listBy('trips', 'origin', origin);
  const isOnRoute = trip =>
    trip.destination === destination && trip.id !== excludedId;
  return (
    findLastActiveTrip(
      trips,
      trip => isOnRoute(trip) && trip.customerId === customerId,
    ) ?? findLastActiveTrip(trips, isOnRoute)
  );
}

export const findLastDriverId = (books, vehicleId) =>
  getIdIfActive(
    books,
    'drivers',
    findLastActiveTrip(books.listBy('trips', 'vehicleId', vehicleId))?.driverId,
  );

/** Returns [{name, key}]: the firm's own locations, most used first, and then the provinces. */
export function listKnownLocations(books) {
  const countTrips = name =>
    books.listBy('trips', 'origin', name).length +
    books.listBy('trips', 'destination', name).length;
  const usedNames = [
    ...books.listValues('trips', 'origin'),
    ...books.listValues('trips', 'destination'),
  ];
  usedNames.sort((first, second) => countTrips(second) - countTrips(first));
  return [
    ...new Set([...usedNames, ...[...PROVINCES].sort(compareTurkish)]),
  ].map(name => ({name, key: foldText(name)}));
}

export function suggestLocations(locations, text) {
  const prefix = foldText(text.trim());
  return locations
    .filter(({name, key}) => key.startsWith(prefix) && name !== text)
    .slice(0, MAX_LOCATION_SUGGESTIONS)
    .map(location => location.name);
}

/** Returns the known spelling of a typed location: "izmir" becomes "İzmir". Any other text is kept. */
export function normalizeLocation(locations, text) {
  const typedKey = foldText(text.trim());
  const hasSameKey = name => foldText(name) === typedKey;
  // Capitalized text may be correcting the firm's earlier spelling, so only a province overrides it.
  const candidates =
    text === text.toLowerCase()
      ? [...PROVINCES, ...locations.map(location => location.name)]
      : PROVINCES;
  return candidates.find(hasSameKey) ?? text;
}
