// Who changed what, and when, read from the change log.
import {DomainError} from '@yolkasa/books/errors';
import {RECORD_TYPES} from '@yolkasa/books/records/index';
import Joi from 'joi';
import {pageQuerySchema} from '../http/pagination.js';
import {idParamsSchema} from '../http/requestValidation.js';
import {queryRecords} from '../records/recordRepository.js';

const querystring = pageQuerySchema.keys({
  after: Joi.number().integer().min(1),
});

const queryChangeLog = ({db, businessId}) =>
  db('changeLog').where({businessId});

const toHistoryItem = row => ({
  revision: row.revision,
  changedAt: row.changedAt,
  // Null for the server's own changes. `email` is null once the account is deleted.
  user: row.userId && {uid: row.userId, email: row.email},
  type: row.type,
  id: row.recordId,
  action: row.action,
  before: row.before,
  after: row.after,
});

async function fetchHistoryPage(
  logQuery,
  {limit, after = Number.MAX_SAFE_INTEGER},
) {
  const rows = await logQuery
    .leftJoin('users', 'users.id', 'changeLog.userId')
    .where('revision', '<', after)
    .orderBy('revision', 'desc')
    .limit(limit + 1)
    .select('changeLog.*', 'email');
  return {
    items: rows.slice(0, limit).map(toHistoryItem),
    next: rows.length > limit ? String(rows[limit - 1].revision) : null,
  };
}

/** The record's own changes, the change that created it (an accrual, for a salary), and a trip's invoices. */
const queryRecordRevisions = (scope, type, id) =>
  queryChangeLog(scope)
    .where({type, recordId: id})
    .select('revision')
    .unionAll([
      queryRecords(scope, type).where({id}).select('createdRevision'),
      queryChangeLog(scope)
        .whereRaw("type = 'invoices' and after -> 'lines' @> ?", [
          JSON.stringify([{tripId: id}]),
        ])
        .select('revision'),
    ]);

export async function registerHistoryRoutes(server) {
  const {db} = server.services;

  server.get(
    '/history',
    {config: {permission: 'viewChangeLog'}, schema: {querystring}},
    ({session: {businessId}, query}) =>
      fetchHistoryPage(
        queryChangeLog({db, businessId}).whereNotNull('userId'),
        query,
      ),
  );

  for (const type of Object.keys(RECORD_TYPES)) {
    server.get(
      `/${type}/:id/history`,
      {schema: {params: idParamsSchema, querystring}},
      async ({session: {businessId}, params: {id}, query}) => {
        // A deleted record keeps this row, and so its history.
        if (
          !(await db('recordRevisions').where({businessId, type, id}).first())
        ) {
          throw new DomainError('notFound');
        }
        const scope = {db, businessId};
        return fetchHistoryPage(
          queryChangeLog(scope).whereIn(
            'revision',
            queryRecordRevisions(scope, type, id),
          ),
          query,
        );
      },
    );
  }
}
