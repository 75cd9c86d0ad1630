import {randomUUID} from 'node:crypto';
import {updateBusiness} from '../business/businessRepository.js';
import {notifyBusiness} from '../sync/changeListener.js';

/** The plan records one change as `revision` and wakes the business's long polls when the transaction commits. */
export function planChangeLogAppend(
  {db, businessId},
  {revision, changedAt, userId, action, before, writes},
) {
  const [{type, id: recordId, record: after}] = writes;
  const logInsert = db('changeLog').insert({
    businessId,
    revision,
    id: randomUUID(),
    changedAt,
    userId,
    type,
    recordId,
    action,
    before,
    after,
  });
  const revisionUpsert = db('recordRevisions')
    .insert(
      writes.map(write => ({
        businessId,
        type: write.type,
        id: write.id,
        revision,
        isDeleted: !write.record,
      })),
    )
    .onConflict(['businessId', 'type', 'id'])
    .merge(['revision', 'isDeleted']);
  const businessUpdate = updateBusiness(db, businessId, {revision, changedAt})
    // A SELECT in a WITH query runs only if it is read, but RETURNING always runs.
    .returning(notifyBusiness(db, businessId).wrap('(', ')'));
  return {statements: [logInsert, revisionUpsert, businessUpdate]};
}
