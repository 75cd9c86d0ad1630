import {DomainError} from '@yolkasa/books/errors';
import {revokeSessions} from '../accounts/sessions.js';

export const queryMembers = (db, businessId) =>
  db('members').join('users', 'users.id', 'members.userId').where({businessId});

export async function insertMember(transaction, member) {
  const inserted = await transaction('members')
    .insert(member, 'userId')
    .onConflict('userId')
    .ignore();
  if (inserted.length === 0) {
    throw new DomainError('alreadyMember');
  }
}

export const removeMember = (db, {businessId, userId}) =>
  db.transaction(async transaction => {
    // Locking the user's row holds back a concurrent sign-in until the membership is gone.
    const member = await queryMembers(transaction, businessId)
      .where({userId})
      .forNoKeyUpdate('users')
      .first('role');
    if (!member) {
      throw new DomainError('notFound');
    }
    if (member.role === 'owner') {
      throw new DomainError('ownsBusiness');
    }
    await revokeSessions(transaction, userId);
    await transaction('members').where({businessId, userId}).delete();
  });
