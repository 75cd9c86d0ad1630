import {randomUUID} from 'node:crypto';
import {createStateError, DomainError} from '@yolkasa/books/errors';
import {hashSecret} from './secrets.js';
import {createSession, revokeSessions} from './sessions.js';

export const toPublicUser = ({id, email, language}) => ({
  uid: id,
  email,
  language,
});

export const findUserByEmail = (db, email) =>
  db('users').where({email}).first();

export async function createUser(
  {db, clock},
  {email, password, language = 'tr'},
) {
  const user = {
    id: randomUUID(),
    email,
    passwordHash: await hashSecret(password),
    language,
    createdAt: new Date(clock.now()),
  };
  const inserted = await db('users')
    .insert(user, 'id')
    .onConflict('email')
    .ignore();
  if (inserted.length === 0) {
    throw createStateError('email', 'emailInUse');
  }
  return user;
}

/**
 * Locks the user's row until `transaction` ends. Throws a 401 when the account has been deleted, or when
 * `passwordHash` is given and a concurrent request has replaced it.
 */
export async function lockUser(transaction, {id, passwordHash}) {
  const user = await transaction('users').where({id}).forNoKeyUpdate().first();
  if (!user || (passwordHash && passwordHash !== user.passwordHash)) {
    throw new DomainError('unauthorized');
  }
}

export const setLanguage = (db, id, language) =>
  db('users').where({id}).update({language});

/** Starts a session for a `user` whose password has been verified, and returns {token, user}. */
export const signIn = ({db, clock}, user, language = user.language) =>
  db.transaction(async transaction => {
    await lockUser(transaction, user);
    await setLanguage(transaction, user.id, language);
    return {
      token: await createSession({db: transaction, clock}, user.id),
      user: toPublicUser({...user, language}),
    };
  });

/** Replaces the password, and ends any reset code and every session except `keptTokenHash`. */
export async function setPasswordHash(
  transaction,
  {id, email},
  {passwordHash, keptTokenHash},
) {
  await transaction('users').where({id}).update({passwordHash});
  await transaction('resetCodes').where({email}).delete();
  await revokeSessions(transaction, id, keptTokenHash);
}

export async function changePassword(db, user, {newPassword, keptTokenHash}) {
  const passwordHash = await hashSecret(newPassword);
  await db.transaction(async transaction => {
    await lockUser(transaction, user);
    await setPasswordHash(transaction, user, {passwordHash, keptTokenHash});
  });
}

/** Foreign keys cascade to the user's membership, reset code and assistant turns. Their records stay in the business. */
export const deleteUser = (db, user) =>
  db.transaction(async transaction => {
    await lockUser(transaction, user);
    const ownership = await transaction('members')
      .where({userId: user.id, role: 'owner'})
      .first();
    if (ownership) {
      throw new DomainError('ownsBusiness');
    }
    await revokeSessions(transaction, user.id);
    await transaction('users').where({id: user.id}).delete();
  });
