// Reads a week, a month, a quarter or a year as {group, ranges, end}. `ranges` are its possible occurrences.
import {addMonths, getPeriod} from '@yolkasa/books/days';
import {
  definePhrases,
  matchPhraseAt,
  matchPhraseBefore,
  skipPhrase,
} from '../words/phrases.js';
import {findMonthNumber} from './calendarWords.js';

// A number further from the current year than this is an amount.
const MAX_YEAR_DISTANCE = 5;

const OFFSETS = [
  [-2, 'evvelki, evvelsi'],
  [-1, 'gecen(ki)?, gectigimiz, (bir )?onceki, last, previous, (this )?past'],
  [1, 'gelecek, onumuzdeki, next, (this )?coming'],
  [0, 'bu, this, current'],
].map(([offset, list]) => ({offset, phrases: definePhrases(list)}));

const GROUPS = Object.entries({
  week: 'hafta*, weeks?',
  month: 'ay(da|daki|ki|in|i|a|dan|lik)?, months?',
  quarter: 'ceyre[kg]*, quarters?',
  year: 'yil(da|ki|in|i|a|dan|lik)?, sene(de|ki|nin|yi|ye|den|lik)?, years?',
}).map(([group, list]) => ({group, phrases: definePhrases(list)}));

const IDIOMS = [
  ['week', 1, 'haftaya'],
  ['week', -2, 'week before last'],
  ['month', -2, 'month before last'],
  [
    'week',
    0,
    'haftalik, haftanin, weekly, the week(?! before), week to date, hafta(?= basi)',
  ],
  [
    'month',
    0,
    `
    aylik, ayin, buay, monthly, the month(?! before), month to date, ay(?= (sonu|basi|ortasi))
    month(?= end)
  `,
  ],
  [
    'year',
    0,
    'yillik, yilin, yearly, annual, the year, year to date, (yil|sene)(?= (sonu|basi)), yilbasindan',
  ],
].map(([group, offset, list]) => ({
  group,
  offset,
  phrases: definePhrases(list),
}));

const MONTH_NOUN = definePhrases('ayi*');
const MODAL_MAY = definePhrases('may (i|we|be|have|not|pay|go|send|take)');
const YEAR_PREFIXES = definePhrases('in, for, of, during, year');
const YEAR_SUFFIXES = definePhrases('yili*, senesi*');

export const getYear = day => Number(day.slice(0, 4));

export const isYear = (token, today) =>
  token?.kind === 'number' &&
  !token.unit &&
  !token.hasOneSeparator &&
  Number.isInteger(token.value) &&
  Math.abs(token.value - getYear(today)) <= MAX_YEAR_DISTANCE;

/** Returns the range of `count` months that starts `offset` months after January of `year`. */
function getMonthsRange(year, offset, count) {
  const from = `${addMonths(`${year}-01`, offset)}-01`;
  return {from, to: getPeriod('month', from, count - 1).to};
}

function getRelativeRange(group, today, offset) {
  const monthCount = {quarter: 3, year: 12}[group];
  if (!monthCount) {
    return getPeriod(group, today, offset);
  }
  const currentIndex = Math.floor((Number(today.slice(5, 7)) - 1) / monthCount);
  return getMonthsRange(
    getYear(today),
    (currentIndex + offset) * monthCount,
    monthCount,
  );
}

/** Reads "last", "this" or "next" as {offset, end}. Without one, `offset` is undefined and `end` is `index`. */
export function readOffset(tokens, index) {
  const entry = OFFSETS.find(({phrases}) =>
    matchPhraseAt(tokens, index, phrases),
  );
  return {
    offset: entry?.offset,
    end: entry ? skipPhrase(tokens, index, entry.phrases) : index,
  };
}

function readRelativePeriod(tokens, index, today) {
  const {offset, end} = readOffset(tokens, index);
  const entry = (offset === undefined ? IDIOMS : GROUPS).find(({phrases}) =>
    matchPhraseAt(tokens, end, phrases),
  );
  return (
    entry && {
      group: entry.group,
      ranges: [getRelativeRange(entry.group, today, offset ?? entry.offset)],
      end: skipPhrase(tokens, end, entry.phrases),
    }
  );
}

function readNamedMonth(tokens, index, today) {
  const {offset, end: nameIndex} = readOffset(tokens, index);
  const monthNumber = findMonthNumber(tokens[nameIndex]);
  if (!monthNumber || matchPhraseAt(tokens, nameIndex, MODAL_MAY)) {
    return null;
  }
  const ranges = [-1, 0, 1]
    .map(yearOffset =>
      getMonthsRange(getYear(today) + yearOffset, monthNumber - 1, 1),
    )
    .filter(
      ({from, to}) =>
        !(offset < 0 && to >= today) && !(offset > 0 && from <= today),
    );
  return {
    group: 'month',
    monthNumber,
    ranges,
    end: skipPhrase(tokens, nameIndex + 1, MONTH_NOUN),
  };
}

/** Narrows a named month to `year`. */
export const setYear = (month, year) => ({
  ...month,
  ranges: [getMonthsRange(year, month.monthNumber - 1, 1)],
});

function readNumberedYear(tokens, index, today) {
  if (!isYear(tokens[index], today)) {
    return null;
  }
  const end = skipPhrase(tokens, index + 1, YEAR_SUFFIXES);
  const isMarked =
    end > index + 1 ||
    ['locative', 'genitive'].includes(tokens[index].grammaticalCase) ||
    matchPhraseBefore(tokens, index, YEAR_PREFIXES) ||
    findMonthNumber(tokens[end]);
  return isMarked
    ? {group: 'year', ranges: [getMonthsRange(tokens[index].value, 0, 12)], end}
    : null;
}

export function readPeriod(tokens, index, today) {
  const period =
    readRelativePeriod(tokens, index, today) ??
    readNamedMonth(tokens, index, today) ??
    readNumberedYear(tokens, index, today);
  if (period?.monthNumber && isYear(tokens[period.end], today)) {
    return {...setYear(period, tokens[period.end].value), end: period.end + 1};
  }
  const month =
    period?.group === 'year' && readNamedMonth(tokens, period.end, today);
  return month ? setYear(month, getYear(period.ranges[0].from)) : period;
}
