import {randomUUID} from 'node:crypto';
import {toDay, toMonth} from '@yolkasa/books/days';
import {DomainError} from '@yolkasa/books/errors';
import {createBusinessRecord} from '@yolkasa/books/records/business';
import {appendToChangeLog} from '../records/changeLog.js';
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
    await insertBusiness(transaction, record, toMonth(today));
    const memberships = await transaction('members')
      .insert(
        {businessId: record.id, userId, role: 'owner', joinedAt: now},
        'userId',
      )
      .onConflict('userId')
      .ignore();
    if (memberships.length === 0) {
      throw new DomainError('alreadyMember');
    }
    await appendToChangeLog(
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
    return record;
  });
}
