// "Monday" and "15 March" depend on the tense of the sentence, so a date has three readings:
// {past, future, neutral}. Each is an inclusive range, {from, to}.
import {
  addDays,
  addMonths,
  countDaysBetween,
  getEarlierDay,
  getPeriod,
  isValidDay,
  toMonth,
} from '@yolkasa/books/days';
import {MAX_DAY, MIN_DAY} from '@yolkasa/books/limits';

const MAX_DURATION = {day: 730, week: 104, month: 24};
const DAYS_PER_MONTH = 30;

export const toDayRange = day => ({from: day, to: day});

export const createFixedReadings = range => ({
  past: range,
  future: range,
  neutral: range,
});

/** `ranges` are the occurrences of a recurring date, oldest first. The neutral reading is the nearest. */
export function createRecurringReadings(ranges, today) {
  const past = ranges.findLast(({from}) => from <= today);
  const future = ranges.find(({to}) => to >= today);
  const isPastNearer =
    !future ||
    (past &&
      countDaysBetween(past.to, today) <= countDaysBetween(today, future.from));
  return {past, future, neutral: isPastNearer ? past : future};
}

/** Returns the day of a one-day range, or undefined. */
export const getSingleDay = range =>
  range &&
  range.from === range.to &&
  isValidDay(range.from) &&
  range.from >= MIN_DAY &&
  range.from <= MAX_DAY
    ? range.from
    : undefined;

export const isDuration = token =>
  token?.kind === 'number' && token.value <= MAX_DURATION[token.unit];

/** Moves `day` by a duration token, forwards for `sign` 1 and backwards for −1. */
export function addDuration(day, {value, unit}, sign = 1) {
  if (unit !== 'month') {
    return addDays(day, sign * Math.round(unit === 'week' ? value * 7 : value));
  }
  const month = addMonths(toMonth(day), sign * Math.floor(value));
  const sameDay = getEarlierDay(
    month + day.slice(7),
    getPeriod('month', `${month}-01`).to,
  );
  return addDays(sameDay, sign * Math.round((value % 1) * DAYS_PER_MONTH));
}
