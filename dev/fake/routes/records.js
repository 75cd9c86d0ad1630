// The list, read and change routes of every record type.
import {
  getChangeRoute,
  getSuccessStatus,
  listClientActions,
  parseChangeRequest,
} from '@yolkasa/books/changes/requests';
import {DomainError} from '@yolkasa/books/errors';
import {business} from '@yolkasa/books/records/business';
import {RECORD_TYPES} from '@yolkasa/books/records/index';
import isEqual from 'fast-deep-equal';
import {v4 as createId} from 'uuid';
import {
  listRecordSortColumns,
  pageQuerySchema,
} from '../../../server/http/pagination.js';
import {getPage} from '../pagination.js';
import {commitChange, getExistingRecord} from '../tenants.js';

/** A request that repeats an Idempotency-Key gets the first result. */
function commitOnce(context, target) {
  const change = parseChangeRequest(target, createId);
  const key = context.headers['idempotency-key'];
  if (!key) {
    return commitChange(context, change);
  }
  const {storedResults} = context.tenant;
  if (!storedResults.has(key)) {
    storedResults.set(key, {target, result: commitChange(context, change)});
  }
  const stored = storedResults.get(key);
  if (!isEqual(stored.target, target)) {
    throw new DomainError('idempotencyKeyReused');
  }
  return stored.result;
}

const createChangeRoute = ({type, permissions}, action) => ({
  ...getChangeRoute({type, id: ':id', action}),
  permission: permissions?.[action],
  status: getSuccessStatus(action),
  handle(context) {
    const {id, body, responseHeaders} = context;
    const {record, revision} = commitOnce(context, {type, id, action, body});
    responseHeaders.revision = revision;
    return record;
  },
});

function createRoutes(definition) {
  const {type, compare} = definition;
  const order = {sortColumns: listRecordSortColumns(definition), compare};
  return [
    {
      method: 'GET',
      path: `/${type}`,
      querySchema: pageQuerySchema,
      handle: ({books, query}) => getPage(books.list(type), query, order),
    },
    {
      method: 'GET',
      path: `/${type}/:id`,
      handle: ({books, id}) => getExistingRecord(books, type, id),
    },
    ...listClientActions(definition).map(action =>
      createChangeRoute(definition, action),
    ),
  ];
}

export const recordRoutes = [
  ...Object.values(RECORD_TYPES).flatMap(createRoutes),
  createChangeRoute(business, 'update'),
];
