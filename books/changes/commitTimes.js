import {addDays, toDay} from '../days.js';

// A phone's clock may be wrong, so the server accepts dates up to tomorrow.
const CLOCK_TOLERANCE_DAYS = 1;

/**
 * Returns the {today, latestDay, now} of applyChange's context for a change that the API commits at
 * `timestamp`, in epoch milliseconds. `lastChangedAt` is the `now` of the business's previous change.
 */
export function getCommitTimes(timestamp, lastChangedAt) {
  const today = toDay(timestamp);
  return {
    today,
    latestDay: addDays(today, CLOCK_TOLERANCE_DAYS),
    // Strictly increasing, so that rows entered within one millisecond keep their order.
    now: new Date(
      Math.max(timestamp, Date.parse(lastChangedAt) + 1),
    ).toISOString(),
  };
}
