// Replaces each day or period with {kind: 'date', past, future, neutral}.
import {replaceSpans} from '../words/spans.js';
import {
  readDayAndMonth,
  readDaySpan,
  readDayWithoutMonth,
  readNumericDate,
  readPeriodBoundary,
  readWholePeriod,
} from './calendarDays.js';
import {
  readCountedDay,
  readNamedDay,
  readTrailingPeriod,
  readWeekday,
  readWeekdayOfWeek,
} from './relativeDays.js';

// A reader comes before any reader that would match only the start of its phrase.
const DATE_READERS = [
  readNumericDate,
  readNamedDay,
  readTrailingPeriod,
  readCountedDay,
  readWeekdayOfWeek,
  readWeekday,
  readDaySpan,
  readDayWithoutMonth,
  readDayAndMonth,
  readPeriodBoundary,
  readWholePeriod,
];

function readDate(tokens, index, today) {
  for (const read of DATE_READERS) {
    const date = read(tokens, index, today);
    if (date) {
      // `sourceWord` lets a later pass read Çarşamba or Pazar as a district.
      return {
        ...date,
        kind: 'date',
        isDeadline: tokens[date.end - 1].grammaticalCase === 'dative',
        sourceWord: date.end === index + 1 ? tokens[index] : undefined,
      };
    }
  }
  return null;
}

export const tagDates = (tokens, today) =>
  replaceSpans(tokens, (_, index) => readDate(tokens, index, today));
