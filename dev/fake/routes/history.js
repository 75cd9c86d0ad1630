// Who changed what, and when.
import {DomainError} from '@yolkasa/books/errors';
import {RECORD_TYPES} from '@yolkasa/books/records/index';
import Joi from 'joi';
import {pageQuerySchema} from '../../../server/http/pagination.js';

const querySchema = pageQuerySchema.keys({
  after: Joi.number().integer().min(1),
});

const toHistoryItem = (state, {userId, version, ...logRow}) => ({
  ...logRow,
  user: userId && {uid: userId, email: state.users.get(userId)?.email ?? null},
});

function getHistoryPage({state, tenant, query}, isIncluded) {
  const {limit, after = Infinity} = query;
  const logRows = tenant.changeLog
    .filter(logRow => logRow.revision < after && isIncluded(logRow))
    .reverse();
  return {
    items: logRows.slice(0, limit).map(logRow => toHistoryItem(state, logRow)),
    next: logRows.length > limit ? String(logRows[limit - 1].revision) : null,
  };
}

/** The record's own changes, the change that created it, and a trip's invoices. */
function getRecordHistory(context, type) {
  const {tenant, id} = context;
  const latestWrite = tenant.latestWrites.get(id);
  if (latestWrite?.type !== type) {
    throw new DomainError('notFound');
  }
  return getHistoryPage(
    context,
    logRow =>
      logRow.id === id ||
      logRow.revision === latestWrite.record?.createdRevision ||
      (logRow.type === 'invoices' &&
        logRow.after.lines.some(line => line.tripId === id)),
  );
}

export const historyRoutes = [
  {
    method: 'GET',
    path: '/history',
    permission: 'viewChangeLog',
    querySchema,
    handle: context =>
      getHistoryPage(context, logRow => logRow.userId !== null),
  },
  ...Object.keys(RECORD_TYPES).map(type => ({
    method: 'GET',
    path: `/${type}/:id/history`,
    querySchema,
    handle: context => getRecordHistory(context, type),
  })),
];
