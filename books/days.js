// Calendar arithmetic on YYYY-MM-DD strings. It uses UTC only, so the host's time zone has no effect.
import {MS_PER_DAY, MS_PER_HOUR} from './durations.js';

// Türkiye has stayed on UTC+3 since 2016. Only clock readings are converted, never past dates.
const ISTANBUL_OFFSET_MS = 3 * MS_PER_HOUR;

const toUtcDay = timestamp => new Date(timestamp).toISOString().slice(0, 10);

/** Returns the day in Europe/Istanbul for a Date, an ISO timestamp or epoch milliseconds. */
export const toDay = instant =>
  toUtcDay(new Date(instant).getTime() + ISTANBUL_OFFSET_MS);

export function isValidDay(text) {
  const timestamp = /^\d{4}-\d{2}-\d{2}$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(timestamp) && toUtcDay(timestamp) === text;
}

export const addDays = (day, count) =>
  toUtcDay(Date.parse(day) + count * MS_PER_DAY);

export const countDaysBetween = (from, to) =>
  (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;

export const getEarlierDay = (first, second) =>
  first < second ? first : second;

/** Returns 0 for Monday to 6 for Sunday. */
export const getWeekdayIndex = day => (new Date(day).getUTCDay() + 6) % 7;

export const toMonth = day => day.slice(0, 7);

export function addMonths(month, count) {
  const [year, monthNumber] = month.split('-').map(Number);
  return toMonth(toUtcDay(Date.UTC(year, monthNumber - 1 + count)));
}

export const PERIOD_GROUPS = ['day', 'week', 'month'];

/** Returns the inclusive {from, to} of the period that is `offset` periods after the one containing `day`. */
export function getPeriod(group, day, offset = 0) {
  if (group === 'month') {
    const month = addMonths(toMonth(day), offset);
    return {from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1)};
  }
  if (group === 'week') {
    const monday = addDays(day, offset * 7 - getWeekdayIndex(day));
    return {from: monday, to: addDays(monday, 6)};
  }
  const date = addDays(day, offset);
  return {from: date, to: date};
}

/** `from` and `to` are inclusive and optional. */
export const isInRange = (day, {from, to}) =>
  (!from || day >= from) && (!to || day <= to);
