// Readers of days that are named by the calendar. Each returns its readings and `end`, or a falsy value.
import {addDays, getPeriod, isValidDay, toMonth} from '@yolkasa/books/days';
import {definePhrases, skipPhrase} from '../words/phrases.js';
import {getYear, isYear, readPeriod, setYear} from './periods.js';
import {createRecurringReadings, toDayRange} from './readings.js';

const OF = definePhrases('of');
const THE = definePhrases('the');
const COMMA = definePhrases('<break>');
const OF_THE_MONTH = definePhrases('ayin, on the, the');
const RANGE_LINK = definePhrases('(to|and|through|until)( the)?, ile, ila');

const BOUNDARIES = [
  {prefix: 'end of', suffix: 'sonu*, end', getDay: ({to}) => to},
  {prefix: '(start|beginning) of', suffix: 'basi*', getDay: ({from}) => from},
  {
    prefix: 'middle of, mid',
    suffix: 'ortasi*',
    getDay: ({from}) => addDays(from, 14),
  },
].map(({prefix, suffix, getDay}) => ({
  prefix: definePhrases(prefix),
  suffix: definePhrases(suffix),
  getDay,
}));

const padNumber = value => String(value).padStart(2, '0');
const getDayInMonth = ({from}, dayNumber) =>
  `${toMonth(from)}-${padNumber(dayNumber)}`;

const isDayNumber = token =>
  token?.kind === 'number' &&
  !token.unit &&
  Number.isInteger(token.value) &&
  token.value >= 1 &&
  token.value <= 31;

/** An impossible day, such as 30 February, has no readings but is still consumed as a date. */
const createDayReadings = (days, today) =>
  createRecurringReadings(days.filter(isValidDay).map(toDayRange), today);

export function readNumericDate(tokens, index, today) {
  if (tokens[index].kind !== 'numericDate') {
    return null;
  }
  const parts = tokens[index].stem.split(/\D/);
  const [day, month, year] = parts[0].length === 4 ? parts.reverse() : parts;
  const years = year
    ? [year.padStart(4, '20')]
    : [-1, 0, 1].map(offset => getYear(today) + offset);
  return {
    ...createDayReadings(
      years.map(value => `${value}-${padNumber(month)}-${padNumber(day)}`),
      today,
    ),
    end: index + 1,
  };
}

/** "15 Mart", "the 15th of next month". Returns {month, dayNumber, end}. */
function readDayThenMonth(tokens, index, today) {
  const month =
    isDayNumber(tokens[index]) &&
    readPeriod(tokens, skipPhrase(tokens, index + 1, OF), today);
  const isDate =
    month?.group === 'month' &&
    (month.monthNumber || tokens[index].grammaticalCase === 'ordinal');
  return isDate && {month, dayNumber: tokens[index].value, end: month.end};
}

/** "March 15", "geçen ayın 28'i". Returns {month, dayNumber, end}. */
function readMonthThenDay(tokens, index, today) {
  const month = readPeriod(tokens, index, today);
  const dayIndex =
    month?.group === 'month' && skipPhrase(tokens, month.end, THE);
  const day = tokens[dayIndex];
  const isDate =
    isDayNumber(day) &&
    (month.monthNumber || day.grammaticalCase !== 'nominative');
  return isDate && {month, dayNumber: day.value, end: dayIndex + 1};
}

export function readDayAndMonth(tokens, index, today) {
  const date =
    readDayThenMonth(tokens, skipPhrase(tokens, index, OF_THE_MONTH), today) ||
    readMonthThenDay(tokens, index, today);
  if (!date) {
    return null;
  }
  const yearIndex = skipPhrase(tokens, date.end, COMMA);
  const hasYear = date.month.monthNumber && isYear(tokens[yearIndex], today);
  const {ranges} = hasYear
    ? setYear(date.month, tokens[yearIndex].value)
    : date.month;
  return {
    ...createDayReadings(
      ranges.map(range => getDayInMonth(range, date.dayNumber)),
      today,
    ),
    isCalendarDay: true,
    end: hasYear ? yearIndex + 1 : date.end,
  };
}

/** "1-15 Aralık", "December 1 to 15". */
export function readDaySpan(tokens, index, today) {
  const leadingDate = readMonthThenDay(tokens, index, today);
  const linkIndex = leadingDate ? leadingDate.end : index + 1;
  const lastIndex = skipPhrase(tokens, linkIndex, RANGE_LINK);
  const [first, last] = [tokens[linkIndex - 1], tokens[lastIndex]];
  if (
    lastIndex === linkIndex ||
    !isDayNumber(first) ||
    !isDayNumber(last) ||
    first.value >= last.value
  ) {
    return null;
  }
  const date = leadingDate || readDayThenMonth(tokens, lastIndex, today);
  if (!date) {
    return null;
  }
  const spans = date.month.ranges.map(range => ({
    from: getDayInMonth(range, first.value),
    to: getDayInMonth(range, last.value),
  }));
  return {
    ...createRecurringReadings(
      spans.filter(({to}) => isValidDay(to)),
      today,
    ),
    end: Math.max(date.end, lastIndex + 1),
  };
}

/** "Ayın 5'inde", "on the 5th". */
export function readDayWithoutMonth(tokens, index, today) {
  const dayIndex = skipPhrase(tokens, index, OF_THE_MONTH);
  const day = tokens[dayIndex];
  if (!isDayNumber(day) || readDayThenMonth(tokens, dayIndex, today)) {
    return null;
  }
  const isDate =
    tokens[index].text === 'ayin' ||
    (dayIndex > index &&
      day.grammaticalCase === 'ordinal' &&
      (tokens[index].text === 'on' || day.value > 3));
  const days = [-1, 0, 1].map(offset =>
    getDayInMonth(getPeriod('month', today, offset), day.value),
  );
  return isDate && {...createDayReadings(days, today), end: dayIndex + 1};
}

/** "Şubat sonu", "end of the month". */
export function readPeriodBoundary(tokens, index, today) {
  for (const {prefix, suffix, getDay} of BOUNDARIES) {
    const periodIndex = skipPhrase(tokens, index, prefix);
    const period = readPeriod(tokens, periodIndex, today);
    const end = period && skipPhrase(tokens, period.end, suffix);
    // "Hafta sonu" is the weekend, not one day.
    if (
      period &&
      period.group !== 'week' &&
      (periodIndex > index || end > period.end)
    ) {
      return {
        ...createDayReadings(period.ranges.map(getDay), today),
        isCalendarDay: true,
        end,
      };
    }
  }
  return null;
}

export function readWholePeriod(tokens, index, today) {
  const period = readPeriod(tokens, index, today);
  return (
    period && {
      ...createRecurringReadings(period.ranges, today),
      end: period.end,
    }
  );
}
