// SQL filters and sums for the report. The formulas are in `books`.
import {listReportPeriods, sumByPeriod} from '@yolkasa/books/figures/report';
import {buildVehicleProfits} from '@yolkasa/books/figures/vehicleProfit';
import {queryLines, queryRecords} from '../records/recordRepository.js';
import {fetchDailyTotals, whereDateInRange} from './ledgerQueries.js';

const queryEarnedTrips = (scope, range) =>
  queryRecords(scope, 'trips')
    .whereIn('status', ['completed', 'invoiced'])
    .modify(whereDateInRange, range);

const queryUnlinkedCostLines = (scope, range) =>
  queryLines(scope, 'trips')
    .whereNull('fuelEntryId')
    .join(
      queryEarnedTrips(scope, range).select('id', 'vehicleId').as('trip'),
      'trip.id',
      'parentId',
    );

/** Returns a Map from vehicle id to the sum of `column`. */
async function sumByVehicle(query, column) {
  const rows = await query
    .groupBy('vehicleId')
    .select('vehicleId')
    .sum({total: column});
  return new Map(rows.map(({vehicleId, total}) => [vehicleId, total]));
}

/** Returns [{vehicleId, freight, tripCosts, fuel, profit}] for every vehicle, highest profit first. */
export async function fetchVehicleProfits(scope, range) {
  const vehicles = await queryRecords(scope, 'vehicles').select('id');
  const freight = await sumByVehicle(
    queryEarnedTrips(scope, range),
    'freightPrice',
  );
  const tripCosts = await sumByVehicle(
    queryUnlinkedCostLines(scope, range),
    'amount',
  );
  const fuel = await sumByVehicle(
    queryRecords(scope, 'fuel').modify(whereDateInRange, range),
    'amount',
  );
  return buildVehicleProfits(
    vehicles.map(({id}) => ({
      vehicleId: id,
      freight: freight.get(id),
      tripCosts: tripCosts.get(id),
      fuel: fuel.get(id),
    })),
  );
}

export async function fetchReport(scope, query) {
  const periods = listReportPeriods(query);
  return {
    periods: sumByPeriod(periods, await fetchDailyTotals(scope, query)),
    vehicles: await fetchVehicleProfits(scope, query),
  };
}
