import {RESET_CODE_LIFETIME_MINUTES} from '@yolkasa/books/accounts';
import {MS_PER_MINUTE} from '@yolkasa/books/durations';
import {createResetMail} from '../mail/codeMails.js';
import {consumeCode, createCode, verifyCode} from './codes.js';
import {consumeQuota, getMailedCodeQuota} from './quotas.js';
import {hashSecret} from './secrets.js';
import {findUserByEmail, setPasswordHash} from './users.js';

/**
 * Replaces the account's reset code and returns the mail to send, or undefined when `email` has no account.
 * The quota and the hashing apply either way, so neither the status nor the response time reveals the account.
 */
export async function issueResetCode(services, {email, language}) {
  await consumeQuota(services, getMailedCodeQuota(email));
  const {code, columns} = await createCode(
    services.clock,
    RESET_CODE_LIFETIME_MINUTES * MS_PER_MINUTE,
  );
  return services.db.transaction(async transaction => {
    const user = await findUserByEmail(transaction, email).forNoKeyUpdate();
    if (!user) {
      return undefined;
    }
    await transaction('resetCodes')
      .insert({email, ...columns})
      .onConflict('email')
      .merge();
    return createResetMail({email, code, language: language ?? user.language});
  });
}

/** Returns the user with the new password set. */
export async function resetPassword(services, {email, code, password}) {
  const resetCode = await verifyCode(services, 'resetCodes', {email, code});
  const passwordHash = await hashSecret(password);
  return services.db.transaction(async transaction => {
    const user = await findUserByEmail(transaction, email).forNoKeyUpdate();
    await consumeCode(transaction, 'resetCodes', resetCode);
    await setPasswordHash(transaction, user, {passwordHash});
    return {...user, passwordHash};
  });
}
