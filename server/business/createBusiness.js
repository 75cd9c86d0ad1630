import {randomUUID} from 'node:crypto';
import {toDay, toMonth} from '@yolkasa/books/days';
import {createBusinessRecord} from '@yolkasa/books/records/business';
import {lockUser} from '../accounts/users.js';
import {runPlans} from '../database/plans.js';
import {insertMember} from '../members/members.js';
import {planChangeLogAppend} from '../records/changeLog.js';
import {insertBusiness} from './businessRepository.js';

export function createBusiness({db, clock}, userId, fields) {
  const now = new Date(clock.now()).toISOString();
  const today = toDay(now);
  const record = createBusinessRecord(fields, {
    id: randomUUID(),
    ownerUid: userId,
    now,
    today,
  });
  const write = {type: 'business', id: record.id, record};

  return db.transaction(async transaction => {
    await lockUser(transaction, {id: userId});
    await insertBusiness(transaction, record, toMonth(today));
    await insertMember(transaction, {
      businessId: record.id,
      userId,
      role: 'owner',
      joinedAt: now,
    });
    const logPlan = planChangeLogAppend(
      {db: transaction, businessId: record.id},
      {
        revision: 1,
        changedAt: now,
        userId,
        action: 'create',
        before: null,
        writes: [write],
      },
    );
    await runPlans(transaction, [logPlan]);
    return record;
  });
}
