import {randomUUID} from 'node:crypto';
import {updateBusiness} from '../business/businessRepository.js';
import {notifyBusiness} from '../sync/changeListener.js';

/** Records one change as `revision` and wakes the business's long polls when the transaction commits. */
export async function appendToChangeLog(
  {db, businessId},
  {revision, changedAt, userId, action, before, writes},
) {
  const [{type, id: recordId, record: after}] = writes;
  await db('changeLog').insert({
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
  await db('recordRevisions')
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
  await updateBusiness(db, businessId, {revision, changedAt});
  await notifyBusiness(db, businessId);
}
