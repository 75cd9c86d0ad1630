// The server's write path: one transaction for each change.
import {randomUUID} from 'node:crypto';
import {applyChange} from '@yolkasa/books/changes/applyChange';
import {getCommitTimes} from '@yolkasa/books/changes/commitTimes';
import {runRuleAsync} from '@yolkasa/books/changes/queries';
import {toDay} from '@yolkasa/books/days';
import {DomainError} from '@yolkasa/books/errors';
import {confirmTurn} from '../assistant/turnRepository.js';
import {lockBusiness} from '../business/businessRepository.js';
import {planRowInsert, runPlans} from '../database/plans.js';
import {planChangeLogAppend} from './changeLog.js';
import {createSqlReader} from './sqlReader.js';
import {addCreatedRevision, listWritePlans} from './writePlans.js';

async function findStoredResult({db, businessId}, {key, requestHash}) {
  const stored = await db('idempotencyKeys').where({businessId, key}).first();
  if (stored && stored.requestHash !== requestHash) {
    throw new DomainError('idempotencyKeyReused');
  }
  return stored && {record: stored.record, revision: stored.revision};
}

/** Runs the rule and returns {record, revision, plans}, without writing anything. */
async function planChange(
  scope,
  {business, revision: currentRevision},
  change,
  context,
) {
  const reader = createSqlReader(scope, business);
  const {record, writes} = await runRuleAsync(
    applyChange(change, context),
    reader,
  );
  if (writes.length === 0) {
    return {record, revision: currentRevision, plans: []};
  }
  const {action} = change;
  const before = action === 'create' ? null : await reader.getRecord(change);
  const revision = currentRevision + 1;
  const storedWrites = writes.map(write => addCreatedRevision(write, revision));
  const plans = [
    ...storedWrites.flatMap(write => listWritePlans(scope, write, revision)),
    planChangeLogAppend(scope, {
      revision,
      changedAt: context.now,
      userId: context.userId,
      action,
      before,
      writes: storedWrites,
    }),
  ];
  return {record: storedWrites[0].record, revision, plans};
}

/**
 * Applies `change` for the member {businessId, userId, role} and returns {record, revision}.
 * With `idempotency` {key, requestHash}, a repeated request returns the first result.
 */
export function commitChange(
  {db, clock},
  {businessId, userId, role},
  change,
  idempotency,
) {
  return db.transaction(async transaction => {
    const scope = {db: transaction, businessId};
    const timestamp = clock.now();
    const locked = await lockBusiness(
      transaction,
      businessId,
      toDay(timestamp),
    );
    const storedResult =
      idempotency && (await findStoredResult(scope, idempotency));
    if (storedResult) {
      return storedResult;
    }
    const context = {
      ...getCommitTimes(timestamp, locked.changedAt),
      userId,
      role,
      createId: randomUUID,
    };
    const {plans, ...result} = await planChange(scope, locked, change, context);
    if (change.turnId) {
      await confirmTurn(scope, change);
    }
    if (idempotency) {
      plans.push(
        planRowInsert(scope, 'idempotencyKeys', [{...idempotency, ...result}]),
      );
    }
    await runPlans(transaction, plans);
    return result;
  });
}
