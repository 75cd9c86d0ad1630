// The breakdown of one period: by vehicle, expense category and customer, and its taxes.
import {multiplyByRatio, sumBy} from '../money.js';
import {compareStrings} from '../store/ordering.js';
import {sliceByDate} from '../store/sortedArray.js';
import {getIncomeAndExpense} from './dashboard.js';
import {listNetAdjustments} from './netAdjustments.js';
import {listEntriesOfKind} from './periodEntries.js';
import {listVehicleProfits} from './vehicleProfit.js';

const TOP_VEHICLE_COUNT = 8;
const TOP_CUSTOMER_COUNT = 5;

/** Returns the profits of the vehicles that had a trip or fuel in the range, with `plate` and `costsAndFuel`. */
export const listVehicleRows = (books, range) =>
  listVehicleProfits(books, range)
    .filter(({freight, fuel}) => freight > 0 || fuel > 0)
    .map(row => ({
      ...row,
      plate: books.get('vehicles', row.vehicleId).plate,
      costsAndFuel: row.tripCosts + row.fuel,
    }));

const sumFields = (items, fields) =>
  Object.fromEntries(
    fields.map(field => [field, sumBy(items, item => item[field])]),
  );

/** Returns {count, freight, tripCosts, fuel, profit}. */
export const sumVehicleRows = rows => ({
  count: rows.length,
  ...sumFields(rows, ['freight', 'tripCosts', 'fuel', 'profit']),
});

/** Returns [{key, amount, percent}], largest first, for the entries that have `field`. `percent` is of `total`. */
function rankEntriesBy(entries, field, total) {
  const amountsByKey = new Map();
  for (const {[field]: key, amount} of entries) {
    if (key) {
      amountsByKey.set(key, (amountsByKey.get(key) ?? 0) + amount);
    }
  }
  return [...amountsByKey]
    .map(([key, amount]) => ({
      key,
      amount,
      percent: multiplyByRatio(amount, 100, total),
    }))
    .sort(
      (first, second) =>
        second.amount - first.amount || compareStrings(first.key, second.key),
    );
}

function sumInvoiceTaxes(books, range) {
  const invoices = sliceByDate(books.list('invoices'), range).filter(
    invoice => invoice.status === 'issued',
  );
  const totals = sumFields(invoices, ['net', 'vat', 'withheld', 'stopaj']);
  return {
    invoiceCount: invoices.length,
    ...totals,
    vatAfterWithholding: totals.vat - totals.withheld,
  };
}

/** A category's `key` is its ledger category, and a customer's is its id. */
export function getPeriodReport(books, range) {
  const totals = getIncomeAndExpense(books, range);
  const vehicleRows = listVehicleRows(books, range);
  const taxes = sumInvoiceTaxes(books, range);
  const rankEntries = (kind, field) =>
    rankEntriesBy(listEntriesOfKind(books, kind, range), field, totals[kind]);
  return {
    ...totals,
    isEmpty:
      totals.income === 0 && totals.expense === 0 && taxes.invoiceCount === 0,
    topVehicles: vehicleRows.slice(0, TOP_VEHICLE_COUNT),
    otherVehicles: sumVehicleRows(vehicleRows.slice(TOP_VEHICLE_COUNT)),
    allVehicles: sumVehicleRows(vehicleRows),
    netAdjustments: listNetAdjustments(books, range),
    categories: rankEntries('expense', 'category'),
    topCustomers: rankEntries('income', 'partyId')
      .slice(0, TOP_CUSTOMER_COUNT)
      .map(row => ({...row, title: books.get('customers', row.key)?.title})),
    taxes,
  };
}
