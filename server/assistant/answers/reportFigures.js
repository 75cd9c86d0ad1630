// Fetches the figures behind each report metric, with the queries that the screens' routes use.
import {allocateBalance, sumByAge} from '@yolkasa/books/figures/ageing';
import {sumIncomeAndExpense} from '@yolkasa/books/figures/dashboard';
import {
  fetchDailyTotals,
  fetchPartyBalances,
  queryCashEntries,
  queryLedger,
  queryPartyEntries,
  sumColumn,
  whereDateInRange,
  LEDGER_SORT_COLUMNS,
} from '../../figures/ledgerQueries.js';
import {fetchVehicleProfits} from '../../figures/reportQueries.js';
import {findRecord, queryRecords} from '../../records/recordRepository.js';
import {getReportRange} from './formatAnswer.js';

/** Sums the rows in `range` that belong to the report's customer and vehicle, if it names them. */
const sumRows = (query, {customerId, vehicleId, range}) =>
  sumColumn(
    query.modify(whereDateInRange, range).where({
      ...(customerId && {partyType: 'customer', partyId: customerId}),
      ...(vehicleId && {vehicleId}),
    }),
    'amount',
  );

async function fetchCustomerBalance(scope, {customerId, today}) {
  if (!customerId) {
    return {};
  }
  const customer = await findRecord(scope, 'customers', customerId);
  const queryEntries = () =>
    queryPartyEntries(scope).where({
      partyType: 'customer',
      partyId: customerId,
    });
  const balance =
    customer.openingBalance + (await sumColumn(queryEntries(), 'effect'));
  const entries = await queryEntries()
    .where('effect', '>', 0)
    .orderBy(LEDGER_SORT_COLUMNS)
    .select('date', 'dueDate', 'effect', 'category');
  const debts = allocateBalance({customer, entries, balance});
  return {balance, overdue: sumByAge(debts, today).overdue};
}

async function fetchCash(scope, {from, to}) {
  const sumCash = query => sumColumn(query, 'cashEffect');
  const queryMovements = range =>
    queryCashEntries(scope).modify(whereDateInRange, range);
  const balance = await sumCash(queryMovements({to}));
  if (!from) {
    return {balance};
  }
  return {
    balance,
    cashIn: await sumCash(
      queryMovements({from, to}).where('cashEffect', '>', 0),
    ),
    cashOut: Math.abs(
      await sumCash(queryMovements({from, to}).where('cashEffect', '<', 0)),
    ),
  };
}

async function fetchCollections(scope, {customerId, range}) {
  const query = queryRecords(scope, 'collections')
    .where({partyType: 'customer'})
    .whereRaw("cheque_status is distinct from 'bounced'");
  return {total: await sumRows(query, {customerId, range})};
}

const createTotalFetcher = conditions => async (scope, report) => ({
  total: await sumRows(queryLedger(scope).where(conditions), report),
});

const fetchBalances = async scope => ({
  partyBalances: await fetchPartyBalances(scope),
});

const FETCHERS = {
  income: createTotalFetcher({kind: 'income'}),
  expense: createTotalFetcher({kind: 'expense'}),
  fuel: createTotalFetcher({kind: 'expense', category: 'fuel'}),
  collections: fetchCollections,
  net: async (scope, {range}) =>
    sumIncomeAndExpense(await fetchDailyTotals(scope, range)),
  cash: fetchCash,
  receivables: fetchBalances,
  payables: fetchBalances,
  driverBalance: fetchBalances,
  customerBalance: fetchCustomerBalance,
  vehicleProfit: async (scope, {range}) => ({
    vehicleProfits: await fetchVehicleProfits(scope, range),
  }),
};

/** Returns the `figures` that formatAnswer needs for a report's `payload`. */
export const fetchReportFigures = (scope, payload, today) =>
  FETCHERS[payload.metric](scope, {
    ...payload,
    today,
    range: getReportRange(payload, today),
  });
