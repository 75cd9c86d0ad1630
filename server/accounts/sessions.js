// Bearer tokens. Only their hashes are stored.
import {hash, randomBytes} from 'node:crypto';

const MS_PER_HOUR = 3_600_000;
const IDLE_TIMEOUT_MS = 90 * 24 * MS_PER_HOUR;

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

/** Returns the session with its user and membership, or undefined when the token is unknown or expired. */
export async function findSession({db, clock}, token) {
  const tokenHash = hashToken(token);
  const now = clock.now();
  const session = await db('sessions')
    .join('users', 'users.id', 'sessions.userId')
    .leftJoin('members', 'members.userId', 'users.id')
    .leftJoin('businesses', 'businesses.id', 'members.businessId')
    .where({tokenHash})
    .where('lastUsedAt', '>', new Date(now - IDLE_TIMEOUT_MS))
    .first(
      'tokenHash',
      'sessions.userId',
      'lastUsedAt',
      'email',
      'language',
      'businessId',
      'role',
      'salariesAccruedThrough',
    );
  // Refreshed hourly at most, so that reads do not each cost a write.
  if (session && now - Date.parse(session.lastUsedAt) > MS_PER_HOUR) {
    await db('sessions')
      .where({tokenHash})
      .update({lastUsedAt: new Date(now)});
  }
  return session;
}

export const deleteSession = (db, tokenHash) =>
  db('sessions').where({tokenHash}).delete();
