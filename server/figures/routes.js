import {getPeriod, toDay} from '@yolkasa/books/days';
import {DomainError} from '@yolkasa/books/errors';
import {toCashBookItem} from '@yolkasa/books/figures/cashBook';
import {buildDashboard} from '@yolkasa/books/figures/dashboard';
import {reportQuerySchema} from '@yolkasa/books/figures/report';
import {toStatementItem} from '@yolkasa/books/figures/statement';
import {PARTY_RECORD_TYPES} from '@yolkasa/books/records/parties';
import {dateRangeFields} from '@yolkasa/books/validation';
import {readSnapshot} from '../database/connect.js';
import {pageQuerySchema} from '../http/pagination.js';
import {idParamsSchema} from '../http/requestValidation.js';
import {findRecord} from '../records/recordRepository.js';
import {
  fetchAccountActivity,
  fetchDailyTotals,
  fetchPartyBalances,
  queryCashEntries,
  queryPartyEntries,
  sumColumn,
  whereDateInRange,
} from './ledgerQueries.js';
import {fetchReport} from './reportQueries.js';

const activityQuerySchema = pageQuerySchema.keys(dateRangeFields);

const readDashboard = async (scope, today) =>
  buildDashboard({
    monthDailyTotals: await fetchDailyTotals(scope, getPeriod('month', today)),
    partyBalances: await fetchPartyBalances(scope),
    cash: await sumColumn(queryCashEntries(scope), 'cashEffect'),
  });

async function readStatement(scope, {partyType, partyId}, query) {
  const party = await findRecord(scope, PARTY_RECORD_TYPES[partyType], partyId);
  if (!party) {
    throw new DomainError('notFound');
  }
  const entriesQuery = queryPartyEntries(scope).where({partyType, partyId});
  const {rows, ...activity} = await fetchAccountActivity(
    {entriesQuery, effectField: 'effect', openingBalance: party.openingBalance},
    query,
  );
  return {...activity, items: rows.map(toStatementItem)};
}

async function readCashBook(scope, query) {
  const sumMovements = operator =>
    sumColumn(
      queryCashEntries(scope)
        .modify(whereDateInRange, query)
        .where('cashEffect', operator, 0),
      'cashEffect',
    );
  const {rows, ...activity} = await fetchAccountActivity(
    {
      entriesQuery: queryCashEntries(scope),
      effectField: 'cashEffect',
      openingBalance: 0,
    },
    query,
  );
  return {
    ...activity,
    in: await sumMovements('>'),
    out: Math.abs(await sumMovements('<')),
    items: rows.map(toCashBookItem),
  };
}

export async function registerFigureRoutes(server) {
  const {db, clock} = server.services;

  server.get('/dashboard', ({session}) =>
    readSnapshot(db, session.businessId, scope =>
      readDashboard(scope, toDay(clock.now())),
    ),
  );

  server.get(
    '/reports',
    {schema: {querystring: reportQuerySchema}},
    ({session, query}) =>
      readSnapshot(db, session.businessId, scope => fetchReport(scope, query)),
  );

  server.get(
    '/cash-book',
    {schema: {querystring: activityQuerySchema}},
    ({session, query}) =>
      readSnapshot(db, session.businessId, scope => readCashBook(scope, query)),
  );

  for (const [partyType, type] of Object.entries(PARTY_RECORD_TYPES)) {
    server.get(
      `/${type}/:id/statement`,
      {schema: {params: idParamsSchema, querystring: activityQuerySchema}},
      ({session, params, query}) =>
        readSnapshot(db, session.businessId, scope =>
          readStatement(scope, {partyType, partyId: params.id}, query),
        ),
    );
  }
}
