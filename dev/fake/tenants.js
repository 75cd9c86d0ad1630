// One business's data, and the write path that runs the rules in `books` on it.
import {applyChange} from '@yolkasa/books/changes/applyChange';
import {getCommitTimes} from '@yolkasa/books/changes/commitTimes';
import {runRule} from '@yolkasa/books/changes/queries';
import {formatVersion} from '@yolkasa/books/changes/versions';
import {toDay} from '@yolkasa/books/days';
import {DomainError} from '@yolkasa/books/errors';
import {
  createBusinessRecord,
  addNextInvoiceNo,
} from '@yolkasa/books/records/business';
import {hasSalariesToAccrue} from '@yolkasa/books/records/salaryAccrual';
import {createBooks} from '@yolkasa/books/store/createBooks';
import {createBooksReader} from '@yolkasa/books/store/evaluateChange';
import {v4 as createId} from 'uuid';
import {confirmTurn} from './turns.js';
import {joinBusiness} from './users.js';

// The books are an index of a tenant's records, so they are rebuilt and not stored.
const booksByTenant = new WeakMap();

export function getBooks(tenant, today) {
  if (!booksByTenant.has(tenant)) {
    const newBooks = createBooks();
    tenant.latestWrites.forEach(write => newBooks.put(write));
    booksByTenant.set(tenant, newBooks);
  }
  const books = booksByTenant.get(tenant);
  books.put({
    type: 'business',
    record: addNextInvoiceNo(books.get('business'), today),
  });
  return books;
}

/** Returns the record, or throws a 404. */
export function getExistingRecord(books, type, id) {
  const record = books.get(type, id);
  if (!record) {
    throw new DomainError('notFound');
  }
  return record;
}

function appendToChangeLog(tenant, logFields, writes) {
  const revision = tenant.changeLog.length + 1;
  const [{type, id, record: after}] = writes;
  const version = formatVersion({revision, id: createId()});
  tenant.changeLog.push({revision, version, type, id, ...logFields, after});
  for (const write of writes) {
    // Deleting first moves the entry to the end, which keeps the map in revision order.
    tenant.latestWrites.delete(write.id);
    tenant.latestWrites.set(write.id, {...write, revision, version});
  }
}

/** Creates a business that `owner` owns. `timestamp` is in epoch milliseconds. */
export function createTenant(state, {owner, fields, timestamp}) {
  const id = createId();
  const now = new Date(timestamp).toISOString();
  joinBusiness(owner, {businessId: id, role: 'owner', joinedAt: now});
  const tenant = {
    id,
    // Revision n is at index n − 1.
    changeLog: [],
    // record id → {type, id, record, revision, version}, where a deleted record is null
    latestWrites: new Map(),
    // Idempotency-Key → {target, result}
    storedResults: new Map(),
    turns: new Map(),
  };
  const record = createBusinessRecord(fields, {
    id,
    ownerUid: owner.id,
    now,
    today: toDay(now),
  });
  appendToChangeLog(
    tenant,
    {changedAt: now, userId: owner.id, action: 'create', before: null},
    [{type: 'business', id, record}],
  );
  state.tenants.set(id, tenant);
  return tenant;
}

const addCreatedRevision = (write, createdRevision) =>
  write.record && write.type !== 'business'
    ? {...write, record: {createdRevision, ...write.record}}
    : write;

/** Applies `change` and returns {record, revision}. `user` is absent for the API's own changes. */
export function commitChange({tenant, user, timestamp}, change) {
  const times = getCommitTimes(timestamp, tenant.changeLog.at(-1).changedAt);
  const books = getBooks(tenant, times.today);
  const userId = user?.id ?? null;
  const {writes} = runRule(
    applyChange(change, {...times, userId, role: user?.role, createId}),
    {
      ...createBooksReader(books),
      isIdUsed: ({id}) => tenant.latestWrites.has(id),
    },
  );
  if (change.turnId) {
    confirmTurn(tenant, change);
  }
  const getRecord = () => books.get(change.type, change.id) ?? null;
  if (writes.length > 0) {
    const storedWrites = writes.map(write =>
      addCreatedRevision(write, tenant.changeLog.length + 1),
    );
    appendToChangeLog(
      tenant,
      {
        changedAt: times.now,
        userId,
        action: change.action,
        before: getRecord(),
      },
      storedWrites,
    );
    storedWrites.forEach(books.put);
  }
  return {record: getRecord(), revision: tenant.changeLog.length};
}

/** Posts the salaries that have fallen due, and returns whether there were any. */
export function accrueDueSalaries({tenant, books, timestamp, today}) {
  const drivers = books
    .list('drivers')
    .filter(driver => hasSalariesToAccrue(driver, today));
  for (const {id} of drivers) {
    commitChange(
      {tenant, timestamp},
      {type: 'drivers', id, action: 'accrueSalaries'},
    );
  }
  return drivers.length > 0;
}
