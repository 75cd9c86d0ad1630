// The mailed codes of password resets and invites. A `timestamp` is in epoch milliseconds.
import {CODE_LENGTH, MAX_CODE_ATTEMPTS} from '@yolkasa/books/accounts';
import {createFieldError} from '@yolkasa/books/errors';

export const createCode = (timestamp, lifetimeMs) => ({
  code: Array.from({length: CODE_LENGTH}, () =>
    Math.floor(Math.random() * 10),
  ).join(''),
  attemptCount: 0,
  expiresAt: new Date(timestamp + lifetimeMs).toISOString(),
});

export const isCodeUsable = ({attemptCount, expiresAt}, timestamp) =>
  attemptCount < MAX_CODE_ATTEMPTS && Date.parse(expiresAt) > timestamp;

/** Counts an attempt on each usable candidate, and returns the one that holds `code` or throws a 422. */
export function verifyCode(candidates, code, timestamp) {
  const usableCandidates = candidates.filter(candidate =>
    isCodeUsable(candidate, timestamp),
  );
  for (const candidate of usableCandidates) {
    candidate.attemptCount += 1;
  }
  const match = usableCandidates.find(candidate => candidate.code === code);
  if (!match) {
    throw createFieldError('code', 'invalidCode');
  }
  return match;
}
