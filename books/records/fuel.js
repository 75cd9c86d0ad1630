import Joi from 'joi';
import {
  findAdjacentRecords,
  findRecords,
  getRecord,
} from '../changes/queries.js';
import {createFieldError, createStateError} from '../errors.js';
import {MAX_LITRES} from '../limits.js';
import {compareRecords, compareStrings} from '../store/ordering.js';
import {
  amountField,
  createDecimalField,
  dayField,
  flagField,
  idField,
  makeOptional,
  odometerField,
} from '../validation.js';
import {listCostPostings} from './costPostings.js';
import {defineRecordType} from './defineRecordType.js';

const END_OF_DAY = '24:00';

export const compareFuelEntries = (first, second) =>
  compareStrings(first.date, second.date) ||
  compareStrings(first.time ?? END_OF_DAY, second.time ?? END_OF_DAY) ||
  compareRecords(first, second);

function* assertOdometerInOrder(entry) {
  const adjacentEntries = [
    ...(yield findAdjacentRecords('fuel', 'vehicleId', entry)),
  ].sort(compareFuelEntries);
  const previous = adjacentEntries
    .filter(other => compareFuelEntries(other, entry) < 0)
    .pop();
  const next = adjacentEntries.find(
    other => compareFuelEntries(other, entry) > 0,
  );
  if (previous && entry.odometer < previous.odometer) {
    throw createFieldError('odometer', 'odometerBelowPrevious', {
      odometer: previous.odometer,
      date: previous.date,
    });
  }
  if (next && entry.odometer > next.odometer) {
    throw createFieldError('odometer', 'odometerAboveNext', {
      odometer: next.odometer,
      date: next.date,
    });
  }
  const {startOdometer} = yield getRecord('vehicles', entry.vehicleId);
  if (entry.odometer < startOdometer) {
    throw createFieldError('odometer', 'odometerBelowStart', {
      odometer: startOdometer,
    });
  }
}

function assertSinglePayer({paidCash, supplierId, driverId}) {
  if ([paidCash, supplierId, driverId].filter(Boolean).length > 1) {
    throw createFieldError(
      driverId ? 'driverId' : 'supplierId',
      'multiplePayers',
    );
  }
}

const createTripWrite = (trip, costs) => ({
  type: 'trips',
  id: trip.id,
  record: {...trip, costs},
});

/** A cost line that carries the entry's whole amount follows a correction of that amount. */
function* updateLinkedTrips(entry, previous) {
  const trips = yield findRecords('trips', 'costs.fuelEntryId', entry.id);
  if (trips.length > 0 && entry.vehicleId !== previous.vehicleId) {
    throw createStateError('vehicleId', 'fuelLinkedToTrip');
  }
  const isOutdated = line =>
    line.fuelEntryId === entry.id &&
    line.amount === previous.amount &&
    line.amount !== entry.amount;
  return trips
    .filter(trip => trip.costs.some(isOutdated))
    .map(trip =>
      createTripWrite(
        trip,
        trip.costs.map(line =>
          isOutdated(line) ? {...line, amount: entry.amount} : line,
        ),
      ),
    );
}

function getPayer({paidCash, supplierId, driverId}) {
  if (supplierId) {
    return {partyType: 'supplier', partyId: supplierId};
  }
  if (driverId) {
    return {partyType: 'driver', partyId: driverId};
  }
  return {method: paidCash ? 'cash' : 'bank'};
}

export const fuel = defineRecordType({
  type: 'fuel',
  sourceType: 'fuel',
  fields: {
    vehicleId: idField.required(),
    date: dayField.required(),
    time: makeOptional(Joi.string().pattern(/^([01]\d|2[0-3]):[0-5]\d$/)),
    litres: createDecimalField(3, MAX_LITRES).positive().required(),
    amount: amountField.required(),
    odometer: odometerField.required(),
    paidCash: flagField,
    partial: flagField,
    supplierId: makeOptional(idField),
    driverId: makeOptional(idField),
  },
  references: [
    {field: 'vehicleId', type: 'vehicles'},
    {field: 'supplierId', type: 'suppliers'},
    {field: 'driverId', type: 'drivers'},
  ],
  compare: compareFuelEntries,

  *prepareSave(entry, previous) {
    assertSinglePayer(entry);
    yield* assertOdometerInOrder(entry);
    return {
      record: entry,
      dependentWrites: previous
        ? yield* updateLinkedTrips(entry, previous)
        : [],
    };
  },

  *prepareDelete(entry) {
    const trips = yield findRecords('trips', 'costs.fuelEntryId', entry.id);
    return trips.map(trip =>
      createTripWrite(
        trip,
        trip.costs.filter(line => line.fuelEntryId !== entry.id),
      ),
    );
  },

  listPostings: entry =>
    listCostPostings({
      amount: entry.amount,
      category: 'fuel',
      vehicleId: entry.vehicleId,
      ...getPayer(entry),
    }),
});
