import {sumAmounts} from '../money.js';
import {listCostPostings} from './costPostings.js';

/** Whether the trip's freight counts as income. */
export const isTripEarned = trip =>
  trip.status === 'completed' || trip.status === 'invoiced';

function listFreightPostings(trip) {
  const {freightPrice: amount, customerId, vehicleId} = trip;
  const posting = {
    amount,
    partyType: 'customer',
    partyId: customerId,
    vehicleId,
    category: 'freight',
  };
  const income = {...posting, kind: 'income'};
  return trip.onAccount && trip.status === 'completed'
    ? [income, {...posting, kind: 'debit', effect: amount}]
    : [income];
}

function listDriverPayPostings({costs, driverPay, driverId, vehicleId}) {
  const payLines = costs.filter(line => line.kind === 'driverPay');
  const amount = payLines.length > 0 ? sumAmounts(payLines) : driverPay;
  return listCostPostings({
    amount,
    partyType: 'driver',
    partyId: driverId,
    vehicleId,
    category: 'driverPay',
  });
}

function listLinePostings(trip, line) {
  const isPosted =
    line.kind !== 'driverPay' &&
    !line.fuelEntryId &&
    (line.paidBy || isTripEarned(trip));
  if (!isPosted) {
    return [];
  }
  const payer =
    line.paidBy === 'driver'
      ? {partyType: 'driver', partyId: line.driverId}
      : {method: line.paidBy};
  const {amount, kind: category, date, note} = line;
  return listCostPostings({
    amount,
    category,
    date,
    note,
    enteredAt: trip.costEnteredAt[line.id],
    vehicleId: trip.vehicleId,
    ...payer,
  });
}

export function listTripPostings(trip) {
  const earnedPostings = isTripEarned(trip)
    ? [...listFreightPostings(trip), ...listDriverPayPostings(trip)]
    : [];
  return [
    ...earnedPostings,
    ...trip.costs.flatMap(line => listLinePostings(trip, line)),
  ];
}
