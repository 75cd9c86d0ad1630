// Distance and consumption by the full-tank method: a partial fill's litres join the next full one.
import {MAX_LITRES} from '../limits.js';
import {
  divideByQuantity,
  multiplyByRatio,
  sumAmounts,
  sumBy,
  toThousandths,
} from '../money.js';
import {compareFuelEntries} from '../records/fuel.js';
import {findDateRange, findPartitionIndex} from '../store/sortedArray.js';

// An unsaved entry sorts after the saved ones of the same date and time, as it will once saved.
const UNSAVED_ENTERED_AT = '9999';

const isPositiveNumber = value => typeof value === 'number' && value > 0;

const listVehicleEntries = (books, vehicleId) =>
  books.listBy('fuel', 'vehicleId', vehicleId);

const sumMillilitres = entries =>
  sumBy(entries, entry => toThousandths(entry.litres));

export const sumLitres = entries => sumMillilitres(entries) / 1000;

/** Returns litres per 100 km, rounded to one decimal. */
const calculateConsumption = (entries, distance) =>
  multiplyByRatio(sumMillilitres(entries), 1, distance) / 10;

/** Returns the entries before `index`, newest first, up to and including the nearest full one. */
function listEntriesSinceFullTank(entries, index, excludedId) {
  const earlierEntries = [];
  for (let current = index - 1; current >= 0; current--) {
    const entry = entries[current];
    if (entry.id !== excludedId) {
      earlierEntries.push(entry);
      if (!entry.partial) {
        break;
      }
    }
  }
  return earlierEntries;
}

/**
 * Returns {previous, distance, consumption, pricePerLitre}, each null when it is unknown. `entry` may be a
 * form's draft, with empty or unparsable numbers; a draft of a saved entry carries its `id` and `enteredAt`.
 */
export function getFillFigures(books, entry) {
  const {id, vehicleId, odometer, litres, amount, partial} = entry;
  const entries = listVehicleEntries(books, vehicleId);
  const position = {enteredAt: UNSAVED_ENTERED_AT, ...entry};
  const earlierEntries = listEntriesSinceFullTank(
    entries,
    findPartitionIndex(
      entries,
      other => compareFuelEntries(other, position) < 0,
    ),
    id,
  );
  const [previous = null] = earlierEntries;
  const lastFullTank = earlierEntries.find(other => !other.partial);
  const hasLitres = isPositiveNumber(litres) && litres <= MAX_LITRES;
  const hasDistance =
    previous !== null &&
    typeof odometer === 'number' &&
    odometer >= previous.odometer;
  const hasConsumption =
    hasDistance && hasLitres && !partial && odometer > lastFullTank?.odometer;

  return {
    previous,
    distance: hasDistance ? odometer - previous.odometer : null,
    consumption: hasConsumption
      ? calculateConsumption(
          [entry, ...earlierEntries.filter(other => other.partial)],
          odometer - lastFullTank.odometer,
        )
      : null,
    pricePerLitre:
      hasLitres && isPositiveNumber(amount)
        ? divideByQuantity(amount, litres)
        : null,
  };
}

/**
 * Returns {distance, consumption, costPerKilometre, pricePerLitre} over the full-tank intervals that end in
 * `range`, or null when there is none. Consumption is total litres over total distance, not a mean of the fills.
 */
export function getFuelAverages(books, vehicleId, range) {
  const entries = listVehicleEntries(books, vehicleId);
  const {start, end} = findDateRange(entries, range);
  const candidates = [
    ...listEntriesSinceFullTank(entries, start).reverse(),
    ...entries.slice(start, end),
  ];
  const fullTanks = candidates.filter(entry => !entry.partial);
  const [first] = fullTanks;
  const last = fullTanks.at(-1);
  if (first?.odometer === last?.odometer) {
    return null;
  }
  const distance = last.odometer - first.odometer;
  const consumedEntries = candidates.slice(
    candidates.indexOf(first) + 1,
    candidates.indexOf(last) + 1,
  );
  const amount = sumAmounts(consumedEntries);
  return {
    distance,
    consumption: calculateConsumption(consumedEntries, distance),
    costPerKilometre: multiplyByRatio(amount, 1, distance),
    pricePerLitre: divideByQuantity(amount, sumLitres(consumedEntries)),
  };
}

export const getLatestOdometer = (books, vehicle) =>
  listVehicleEntries(books, vehicle.id).at(-1)?.odometer ??
  vehicle.startOdometer;
