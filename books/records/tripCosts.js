// The cost lines of a trip.
import Joi from 'joi';
import {getRecord} from '../changes/queries.js';
import {getEarlierDay} from '../days.js';
import {createFieldError} from '../errors.js';
import {MAX_COST_LINES} from '../limits.js';
import {
  amountField,
  createChoiceField,
  dayField,
  idField,
  makeOptional,
  noteField,
} from '../validation.js';

export const COST_KINDS = ['fuel', 'toll', 'driverPay', 'other'];
export const COST_PAYERS = ['cash', 'bank', 'driver'];

const costLineSchema = Joi.object({
  id: makeOptional(idField),
  kind: createChoiceField(COST_KINDS).required(),
  amount: amountField.required(),
  note: noteField,
  paidBy: makeOptional(createChoiceField(COST_PAYERS)),
  date: makeOptional(dayField),
  driverId: makeOptional(idField),
  fuelEntryId: makeOptional(idField),
});

const haveSameId = (first, second) =>
  Boolean(first?.id) && first.id === second?.id;

export const costLinesField = makeOptional(
  Joi.array().max(MAX_COST_LINES).items(costLineSchema).unique(haveSameId),
  [],
);

function* assertFuelLinkValid(line, path, trip) {
  if (line.kind !== 'fuel') {
    throw createFieldError(`${path}.fuelEntryId`, 'notAllowed');
  }
  const fuelEntry = yield getRecord('fuel', line.fuelEntryId);
  if (fuelEntry.vehicleId !== trip.vehicleId) {
    throw createFieldError(`${path}.fuelEntryId`, 'fuelVehicleMismatch');
  }
}

function resolvePayment(line, path, {trip, previousLine, context}) {
  // A linked line has no payer of its own: the fuel entry posts the payment.
  if (!line.paidBy || line.fuelEntryId) {
    return {paidBy: null, date: null, driverId: null};
  }
  if (line.kind === 'driverPay') {
    throw createFieldError(`${path}.paidBy`, 'notAllowed');
  }
  const date =
    line.date ?? previousLine?.date ?? getEarlierDay(trip.date, context.today);
  if (date > context.latestDay && date !== previousLine?.date) {
    throw createFieldError(`${path}.date`, 'futureDate');
  }
  const driverId = line.driverId ?? previousLine?.driverId ?? trip.driverId;
  return {date, driverId: line.paidBy === 'driver' ? driverId : null};
}

/** Checks the trip's cost lines and fills in their ids, payment dates and paying drivers. */
export function* resolveCostLines(trip, previous, context) {
  const lines = [];
  for (const [index, line] of trip.costs.entries()) {
    const path = `costs.${index}`;
    if (line.fuelEntryId) {
      yield* assertFuelLinkValid(line, path, trip);
    }
    const previousLine = previous?.costs.find(other => other.id === line.id);
    lines.push({
      ...line,
      id: line.id ?? context.createId(),
      ...resolvePayment(line, path, {trip, previousLine, context}),
    });
  }
  return lines;
}

/** Maps the id of each line that an edit marked as paid to the time of that edit, which orders it within its day. */
export function getCostEntryTimes(lines, previous, now) {
  const getEntryTime = ({id}) =>
    previous.costs.some(line => line.id === id && line.paidBy)
      ? previous.costEnteredAt[id]
      : now;
  const paidLines = previous ? lines.filter(line => line.paidBy) : [];
  return Object.fromEntries(
    paidLines.filter(getEntryTime).map(line => [line.id, getEntryTime(line)]),
  );
}
