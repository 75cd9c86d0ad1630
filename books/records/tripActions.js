// Status transitions of a trip. Repeating a transition changes nothing.
import Joi from 'joi';
import {getRecord} from '../changes/queries.js';
import {getEarlierDay} from '../days.js';
import {createFieldError, DomainError} from '../errors.js';
import {
  dayField,
  idField,
  makeOptional,
  signedAmountField,
} from '../validation.js';
import {isTripEarned} from './tripPostings.js';

const complete = {
  // What the user saw on completing, since an offline change may arrive days later.
  schema: Joi.object({
    date: makeOptional(dayField),
    driverPay: makeOptional(signedAmountField.min(0)),
    driverId: makeOptional(idField),
  }),

  *apply(trip, fields, context) {
    if (trip.status === 'cancelled') {
      throw new DomainError('tripCancelled');
    }
    if (isTripEarned(trip)) {
      return {record: trip};
    }
    const date = fields.date ?? getEarlierDay(trip.date, context.today);
    if (date > context.latestDay) {
      throw createFieldError('date', 'futureDate');
    }
    const driver = yield getRecord('drivers', trip.driverId);
    const isPayForThisDriver =
      fields.driverPay !== null && (fields.driverId ?? driver.id) === driver.id;
    const driverPay = isPayForThisDriver ? fields.driverPay : driver.perTripPay;
    return {record: {...trip, status: 'completed', date, driverPay}};
  },

  // An unchanged date is not sent, so that it cannot overwrite another member's correction.
  getResolvedFields: (trip, previous) => ({
    driverId: trip.driverId,
    driverPay: trip.driverPay,
    date: trip.date === previous.date ? null : trip.date,
  }),
};

const createUnearnedTransition = status => ({
  *apply(trip) {
    if (trip.status === 'invoiced') {
      throw new DomainError('tripInvoiced');
    }
    return {record: {...trip, status, driverPay: null}};
  },
});

export const tripActions = {
  complete,
  cancel: createUnearnedTransition('cancelled'),
  reopen: createUnearnedTransition('planned'),
};
