// Utilities for tests of attempt and rate limits.

export const repeatConcurrently = (count, sendRequest) =>
  Promise.all(Array.from({length: count}, () => sendRequest()));

/** Returns the number of responses by status, such as {201: 5, 429: 3}. */
export function countStatuses(responses) {
  const counts = {};
  for (const {status} of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

export const createWrongCode = code =>
  code === '000000' ? '000001' : '000000';
