// How a fuel entry is paid. A payment is the entry's {paidCash, supplierId, driverId}.
import {findOnlyActiveId} from './directory.js';

export const FUEL_PAYERS = ['cash', 'card', 'driver', 'supplier'];

export function getFuelPayer({paidCash, supplierId, driverId}) {
  if (supplierId) {
    return 'supplier';
  }
  if (driverId) {
    return 'driver';
  }
  return paidCash ? 'cash' : 'card';
}

/** Keeps only the party that `payer` needs. */
export const createFuelPayment = (payer, {supplierId, driverId} = {}) => ({
  paidCash: payer === 'cash',
  supplierId: payer === 'supplier' ? supplierId : null,
  driverId: payer === 'driver' ? driverId : null,
});

/** Returns the supplier or the driver of a payment, if it has one. */
export const getPayingParty = (books, {supplierId, driverId}) =>
  books.get('suppliers', supplierId) ?? books.get('drivers', driverId);

/** Returns the payment recorded on a trip's cost line, or null for an estimate. */
export const getLinePayment = line =>
  line.paidBy ? createFuelPayment(line.paidBy, line) : null;

/** Whether linking `line` to an entry with `payment` would replace a different payment. */
export function hasDifferentPayment(line, payment) {
  const linePayment = getLinePayment(line);
  return (
    linePayment !== null &&
    Object.keys(linePayment).some(name => linePayment[name] !== payment[name])
  );
}

/** Returns the payment of the vehicle's latest entry, or cash when there is none or its party is archived. */
export function suggestFuelPayment(books, vehicleId) {
  const latest = books.listBy('fuel', 'vehicleId', vehicleId).at(-1);
  return latest && !getPayingParty(books, latest)?.archived
    ? createFuelPayment(getFuelPayer(latest), latest)
    : createFuelPayment('cash');
}

/** Returns the driver of the vehicle's latest trip, or else the only active driver. */
export function suggestDriverId(books, vehicleId) {
  const trip = books.listBy('trips', 'vehicleId', vehicleId).at(-1);
  const driver = books.get('drivers', trip?.driverId);
  return driver && !driver.archived
    ? driver.id
    : findOnlyActiveId(books, 'drivers');
}
