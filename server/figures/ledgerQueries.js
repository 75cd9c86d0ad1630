// SQL filters, sums and pages over the ledger. The formulas are in `books`.
import {addRunningBalance} from '@yolkasa/books/figures/runningBalance';
import {PARTY_RECORD_TYPES} from '@yolkasa/books/records/parties';
import {fetchPage, whereOlderThanCursor} from '../http/pagination.js';
import {queryRecords} from '../records/recordRepository.js';

export const LEDGER_SORT_COLUMNS = [
  'date',
  'enteredAt',
  'sourceId',
  'position',
];

export const queryLedger = ({db, businessId}) =>
  db('ledgerEntries').where({businessId});

// The literal 0 lets PostgreSQL match the partial indexes.
export const queryPartyEntries = scope =>
  queryLedger(scope).whereRaw('effect <> 0');
export const queryCashEntries = scope =>
  queryLedger(scope).whereRaw('cash_effect <> 0');

/** A Knex modifier. `from` and `to` are inclusive and optional. */
export function whereDateInRange(query, {from, to}) {
  if (from) {
    query.where('date', '>=', from);
  }
  if (to) {
    query.where('date', '<=', to);
  }
}

export async function sumColumn(query, column) {
  const {total} = await query.sum({total: column}).first();
  return total ?? 0;
}

/** Returns [{date, income, expense}], oldest first. */
export const fetchDailyTotals = (scope, range) =>
  queryLedger(scope)
    .whereRaw("kind in ('income', 'expense')")
    .modify(whereDateInRange, range)
    .groupBy('date')
    .orderBy('date')
    .select(
      'date',
      scope.db.raw(
        "coalesce(sum(amount) filter (where kind = 'income'), 0) as income",
      ),
      scope.db.raw(
        "coalesce(sum(amount) filter (where kind = 'expense'), 0) as expense",
      ),
    );

/** Returns [{partyType, party, balance}] for every customer, driver and supplier. */
export async function fetchPartyBalances(scope) {
  const sums = await queryPartyEntries(scope)
    .groupBy('partyType', 'partyId')
    .select('partyType', 'partyId')
    .sum({total: 'effect'});
  const totalsByKey = new Map(
    sums.map(({partyType, partyId, total}) => [
      `${partyType}/${partyId}`,
      total,
    ]),
  );
  const balances = [];
  for (const [partyType, type] of Object.entries(PARTY_RECORD_TYPES)) {
    for (const party of await queryRecords(scope, type)) {
      balances.push({
        partyType,
        party,
        balance:
          party.openingBalance +
          (totalsByKey.get(`${partyType}/${party.id}`) ?? 0),
      });
    }
  }
  return balances;
}

/** Returns {opening, closing, rows: [{entry, balance}], next} for one page of an account. */
export async function fetchAccountActivity(
  {entriesQuery, effectField, openingBalance},
  {from, to, limit, after},
) {
  const sumBalance = async query =>
    openingBalance + (await sumColumn(query, effectField));
  const queryThroughEnd = () =>
    entriesQuery.clone().modify(whereDateInRange, {to});

  const opening = from
    ? await sumBalance(entriesQuery.clone().where('date', '<', from))
    : openingBalance;
  const closing = await sumBalance(queryThroughEnd());
  const pageClosing = after
    ? await sumBalance(
        queryThroughEnd().modify(
          whereOlderThanCursor,
          LEDGER_SORT_COLUMNS,
          after,
        ),
      )
    : closing;
  const {rows, next} = await fetchPage(
    queryThroughEnd().modify(whereDateInRange, {from}),
    LEDGER_SORT_COLUMNS,
    {limit, after},
  );
  return {
    opening,
    closing,
    rows: addRunningBalance(rows, pageClosing, effectField),
    next,
  };
}
