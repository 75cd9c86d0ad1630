// Sliding-window limits that hold across server processes, because they are counted in PostgreSQL.
import {hash, randomUUID} from 'node:crypto';
import {
  MAX_CODES_PER_DAY,
  MAX_INVITES_PER_DAY,
  MAX_WRONG_PASSWORDS,
  WRONG_PASSWORD_WINDOW_MINUTES,
} from '@yolkasa/books/accounts';
import {DomainError} from '@yolkasa/books/errors';
import {MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE} from '@yolkasa/books/durations';

// Hashed, so that the table lists no e-mail or IP address.
const createKey = (...parts) => hash('sha256', JSON.stringify(parts));

export const getWrongPasswordQuota = (email, clientAddress) => ({
  key: createKey('wrongPassword', email, clientAddress),
  limit: MAX_WRONG_PASSWORDS,
  windowMs: WRONG_PASSWORD_WINDOW_MINUTES * MS_PER_MINUTE,
  fieldName: 'password',
  fieldCode: 'tooManyWrongPasswords',
});

export const getMailedCodeQuota = email => ({
  key: createKey('mailedCode', email),
  limit: MAX_CODES_PER_DAY,
  windowMs: MS_PER_DAY,
  fieldName: 'email',
  fieldCode: 'tooManyCodes',
});

// An invite carries the business's name to any address, so one account must not be able to send without limit.
export const getSentInviteQuota = userId => ({
  key: createKey('sentInvite', userId),
  limit: MAX_INVITES_PER_DAY,
  windowMs: MS_PER_DAY,
  fieldName: 'email',
  fieldCode: 'tooManyInvites',
});

const createQuotaError = ({limit, fieldName, fieldCode}, waitMs) =>
  new DomainError('rateLimited', {
    retryAfterSeconds: Math.ceil(waitMs / 1000),
    fields: {
      [fieldName]: {
        code: fieldCode,
        limit,
        minutes: Math.ceil(waitMs / MS_PER_MINUTE),
        hours: Math.ceil(waitMs / MS_PER_HOUR),
      },
    },
  });

/** Serializes the uses of `quota` until `transaction` ends, and throws a 429 when it is exhausted. */
async function lockQuota(transaction, quota, now) {
  await transaction.raw(
    'select pg_advisory_xact_lock(hashtextextended(?, 0))',
    [quota.key],
  );
  const uses = await transaction('quotaUses')
    .where({key: quota.key})
    .where('expiresAt', '>', new Date(now))
    .orderBy('expiresAt');
  if (uses.length >= quota.limit) {
    throw createQuotaError(quota, Date.parse(uses[0].expiresAt) - now);
  }
}

export const assertQuotaAvailable = ({db, clock}, quota) =>
  db.transaction(transaction => lockQuota(transaction, quota, clock.now()));

/** Counts one use and returns its id, or throws a 429. */
export const consumeQuota = ({db, clock}, quota) =>
  db.transaction(async transaction => {
    const now = clock.now();
    await lockQuota(transaction, quota, now);
    const id = randomUUID();
    await transaction('quotaUses').insert({
      id,
      key: quota.key,
      expiresAt: new Date(now + quota.windowMs),
    });
    return id;
  });

export const refundQuota = (db, useId) =>
  db('quotaUses').where({id: useId}).delete();
