import {sumAmounts} from '../money.js';
import {sliceByDate} from '../store/sortedArray.js';
import {sumLitres} from './fuelConsumption.js';

/** Returns the fuel entries in `range`, newest first, with their total amount and litres. */
export function filterFuelEntries(books, {range, vehicleId}) {
  const entries = sliceByDate(
    vehicleId
      ? books.listBy('fuel', 'vehicleId', vehicleId)
      : books.list('fuel'),
    range,
  ).reverse();
  return {entries, amount: sumAmounts(entries), litres: sumLitres(entries)};
}
