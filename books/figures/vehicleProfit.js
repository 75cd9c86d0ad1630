// Vehicle profit for a period: the freight of its earned trips, less their cost lines and its fuel entries.
import {sumAmounts, sumBy} from '../money.js';
import {isTripEarned} from '../records/tripPostings.js';
import {compareStrings} from '../store/ordering.js';
import {sliceByDate} from '../store/sortedArray.js';

const buildVehicleProfit = ({
  vehicleId,
  freight = 0,
  tripCosts = 0,
  fuel = 0,
}) => ({
  vehicleId,
  freight,
  tripCosts,
  fuel,
  profit: freight - tripCosts - fuel,
});

/** Builds the rows, highest profit first, from sums that the server takes from SQL and the phone from its books. */
export const buildVehicleProfits = vehicleSums =>
  vehicleSums
    .map(buildVehicleProfit)
    .sort(
      (first, second) =>
        second.profit - first.profit ||
        compareStrings(first.vehicleId, second.vehicleId),
    );

// A line that points to a fuel entry is already counted in `fuel`.
const sumUnlinkedCosts = trip =>
  sumBy(trip.costs, line => (line.fuelEntryId ? 0 : line.amount));

function sumVehicleRecords(books, vehicleId, range) {
  const listInRange = type =>
    sliceByDate(books.listBy(type, 'vehicleId', vehicleId), range);
  const trips = listInRange('trips').filter(isTripEarned);
  return {
    vehicleId,
    freight: sumBy(trips, trip => trip.freightPrice),
    tripCosts: sumBy(trips, sumUnlinkedCosts),
    fuel: sumAmounts(listInRange('fuel')),
  };
}

/** Returns {vehicleId, freight, tripCosts, fuel, profit}. `range` is {from, to}, both inclusive and optional. */
export const getVehicleProfit = (books, vehicleId, range) =>
  buildVehicleProfit(sumVehicleRecords(books, vehicleId, range));

/** Returns the profit of every vehicle, archived and idle ones included, highest first. */
export const listVehicleProfits = (books, range) =>
  buildVehicleProfits(
    books.list('vehicles').map(({id}) => sumVehicleRecords(books, id, range)),
  );
