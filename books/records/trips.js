import {getRecord} from '../changes/queries.js';
import {createFieldError, createStateError, DomainError} from '../errors.js';
import {MAX_TONNAGE} from '../limits.js';
import {
  amountField,
  createDecimalField,
  dayField,
  flagField,
  idField,
  makeOptional,
  nameField,
  noteField,
} from '../validation.js';
import {defineRecordType} from './defineRecordType.js';
import {tripActions} from './tripActions.js';
import {
  costLinesField,
  getCostEntryTimes,
  resolveCostLines,
} from './tripCosts.js';
import {isTripEarned, listTripPostings} from './tripPostings.js';

const INVOICED_LOCKED_FIELDS = [
  'customerId',
  'date',
  'tonnage',
  'ratePerTonne',
  'freightPrice',
];

function assertEditAllowed(trip, previous, context) {
  const lockedField = INVOICED_LOCKED_FIELDS.find(
    name => trip[name] !== previous[name],
  );
  if (trip.status === 'invoiced' && lockedField) {
    throw createStateError(lockedField, 'tripInvoiced');
  }
  if (
    isTripEarned(trip) &&
    trip.date > context.latestDay &&
    trip.date !== previous.date
  ) {
    throw createFieldError('date', 'futureDate');
  }
}

function* resolveDriverPay(trip, previous) {
  if (!isTripEarned(trip) || trip.driverId === previous.driverId) {
    return trip.driverPay;
  }
  return (yield getRecord('drivers', trip.driverId)).perTripPay;
}

export const trips = defineRecordType({
  type: 'trips',
  sourceType: 'trip',
  allowsFutureDate: true,
  lineField: 'costs',
  fields: {
    date: dayField.required(),
    origin: nameField.required(),
    destination: nameField.required(),
    customerId: idField.required(),
    vehicleId: idField.required(),
    driverId: idField.required(),
    tonnage: makeOptional(createDecimalField(3, MAX_TONNAGE).positive()),
    ratePerTonne: makeOptional(amountField),
    freightPrice: amountField.required(),
    costs: costLinesField,
    onAccount: flagField,
    note: noteField,
  },
  initialState: {
    status: 'planned',
    driverPay: null,
    invoiceId: null,
    turnId: null,
  },
  references: [
    {field: 'customerId', type: 'customers'},
    {field: 'vehicleId', type: 'vehicles'},
    {field: 'driverId', type: 'drivers'},
    {field: 'costs.driverId', type: 'drivers'},
    {field: 'costs.fuelEntryId', type: 'fuel'},
  ],
  actions: tripActions,

  *prepareSave(trip, previous, context) {
    if (previous) {
      assertEditAllowed(trip, previous, context);
    }
    const costs = yield* resolveCostLines(trip, previous, context);
    const driverPay = yield* resolveDriverPay(trip, previous);
    return {
      record: {
        ...trip,
        costs,
        driverPay,
        costEnteredAt: getCostEntryTimes(costs, previous, context.now),
      },
    };
  },

  *prepareDelete(trip) {
    if (trip.status === 'invoiced') {
      throw new DomainError('tripInvoiced');
    }
    return [];
  },

  listPostings: listTripPostings,
});
