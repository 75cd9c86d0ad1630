// The mailed codes of password resets and invites. Both tables have email, codeHash, attemptCount and expiresAt.
import {randomInt} from 'node:crypto';
import {CODE_LENGTH, MAX_CODE_ATTEMPTS} from '@yolkasa/books/accounts';
import {createFieldError} from '@yolkasa/books/errors';
import {hashSecret, verifySecret} from './secrets.js';

// One error for a wrong, expired, exhausted or missing code, so that it reveals no account.
const createInvalidCodeError = () => createFieldError('code', 'invalidCode');

/** Returns a random `code` to mail, and the `columns` to store. */
export async function createCode(clock, lifetimeMs) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  return {
    code,
    columns: {
      codeHash: await hashSecret(code),
      attemptCount: 0,
      expiresAt: new Date(clock.now() + lifetimeMs),
    },
  };
}

/** Returns the row of `table` that holds `code` for `email`, or throws a 422. */
export async function verifyCode({db, clock}, table, {email, code}) {
  // The attempt is counted in the statement that reads the hash, so concurrent guesses cannot exceed the limit.
  const rows = await db(table)
    .where({email})
    .where('attemptCount', '<', MAX_CODE_ATTEMPTS)
    .where('expiresAt', '>', new Date(clock.now()))
    .increment('attemptCount')
    .returning('*');
  if (rows.length === 0) {
    await verifySecret(null, code);
  }
  for (const row of rows) {
    if (await verifySecret(row.codeHash, code)) {
      return row;
    }
  }
  throw createInvalidCodeError();
}

/** Deletes a verified row. Throws a 422 when it has been used, replaced or withdrawn since. */
export async function consumeCode(transaction, table, {email, codeHash}) {
  const deletedCount = await transaction(table)
    .where({email, codeHash})
    .delete();
  if (deletedCount === 0) {
    throw createInvalidCodeError();
  }
}
