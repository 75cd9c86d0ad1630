// Checks the password in a request's body. Signing in and confirming share one quota of wrong passwords.
import {createFieldError, DomainError} from '@yolkasa/books/errors';
import {getClientAddress} from '../http/rateLimits.js';
import {
  assertQuotaAvailable,
  consumeQuota,
  getWrongPasswordQuota,
} from './quotas.js';
import {verifySecret} from './secrets.js';
import {findUserByEmail} from './users.js';

async function findUserByCredentials(request, email) {
  const {services} = request.server;
  const quota = getWrongPasswordQuota(email, getClientAddress(request));
  await assertQuotaAvailable(services, quota);
  const user = await findUserByEmail(services.db, email);
  if (!(await verifySecret(user?.passwordHash, request.body.password))) {
    await consumeQuota(services, quota);
    return undefined;
  }
  // Concurrent guesses may have exhausted the quota while this one was verified.
  await assertQuotaAvailable(services, quota);
  return user;
}

/** Returns the user with the body's `email` and `password`, or throws a 401. */
export async function verifyCredentials(request) {
  const user = await findUserByCredentials(request, request.body.email);
  if (!user) {
    throw new DomainError('invalidCredentials');
  }
  return user;
}

/** Returns the signed-in user if the body's `password` is theirs. A 401 would sign the phone out, so it throws a 422. */
export async function confirmPassword(request) {
  const user = await findUserByCredentials(request, request.session.email);
  if (!user) {
    throw createFieldError('password', 'wrongPassword');
  }
  return user;
}
