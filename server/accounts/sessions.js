// Bearer tokens. Only their hashes are stored.
import {hash, randomBytes} from 'node:crypto';
import {MS_PER_DAY, MS_PER_HOUR} from '@yolkasa/books/durations';
import {createBatchLoader} from '../database/batchLoader.js';
import {notifyBusiness} from '../sync/changeListener.js';

export const SESSION_IDLE_TIMEOUT_MS = 90 * MS_PER_DAY;

const hashToken = token => hash('sha256', token);

export async function createSession({db, clock}, userId) {
  const token = randomBytes(32).toString('base64url');
  await db('sessions').insert({
    tokenHash: hashToken(token),
    userId,
    lastUsedAt: new Date(clock.now()),
  });
  return token;
}

/** Returns a Map from token hash to session, for the sessions that have not expired. */
async function findSessions({db, clock}, tokenHashes) {
  const sessions = await db('sessions')
    .join('users', 'users.id', 'sessions.userId')
    .leftJoin('members', 'members.userId', 'users.id')
    .leftJoin('businesses', 'businesses.id', 'members.businessId')
    .whereRaw('token_hash = any(?)', [tokenHashes])
    .where('lastUsedAt', '>', new Date(clock.now() - SESSION_IDLE_TIMEOUT_MS))
    .select(
      'tokenHash',
      'sessions.userId',
      'lastUsedAt',
      'email',
      'language',
      'businessId',
      {businessName: 'businesses.name'},
      'role',
      'salariesAccruedThrough',
    );
  return new Map(sessions.map(session => [session.tokenHash, session]));
}

/**
 * Returns `findSession(token)`, which resolves with the session, its user and its membership, or with undefined
 * when the token is unknown or expired. Simultaneous requests share one query.
 */
export function createSessionFinder(services) {
  const {db, clock} = services;
  const loadSession = createBatchLoader(tokenHashes =>
    findSessions(services, tokenHashes),
  );

  return async token => {
    const tokenHash = hashToken(token);
    const session = await loadSession(tokenHash);
    const now = clock.now();
    // Refreshed hourly at most, so that reads do not each cost a write.
    if (session && now - Date.parse(session.lastUsedAt) > MS_PER_HOUR) {
      await db('sessions')
        .where({tokenHash})
        .update({lastUsedAt: new Date(now)});
    }
    return session;
  };
}

export const deleteSession = (db, tokenHash) =>
  db('sessions').where({tokenHash}).delete();

/** Ends the user's sessions except `keptTokenHash`. Their waiting long polls wake and get a 401. */
export async function revokeSessions(transaction, userId, keptTokenHash = '') {
  await transaction('sessions')
    .where({userId})
    .whereNot({tokenHash: keptTokenHash})
    .delete();
  const member = await transaction('members').where({userId}).first();
  if (member) {
    await notifyBusiness(transaction, member.businessId);
  }
}
