// Readers of days that are counted from today. Each returns its readings and `end`, or a falsy value.
import {addDays, getPeriod} from '@yolkasa/books/days';
import {definePhrases, matchPhraseAt, skipPhrase} from '../words/phrases.js';
import {findWeekdayIndex} from './calendarWords.js';
import {readOffset, readPeriod} from './periods.js';
import {
  addDuration,
  createFixedReadings,
  createRecurringReadings,
  isDuration,
  toDayRange,
} from './readings.js';

const NAMED_DAYS = [
  [-7, 'a week ago'],
  [7, 'in a week, a week from (now|today), haftaya bugun'],
  [
    -2,
    `
    (evvelsi|evvelki|onceki|dunden onceki) (gun*|aksam*|gece*)
    dun degil (evvelsi|evvelki|onceki) gun*, (the )?day before yesterday
  `,
  ],
  [
    2,
    '(yarin degil )?(obur|obursu) ?gun*, yarindan sonra*, (the )?day after tomorrow',
  ],
  [-1, 'dun(ku|den|un)?, yesterdays?, last night'],
  [1, 'yarin(a|ki|dan)?, tomorrows?'],
  [
    0,
    'bu ?gun(ku|un|luk)?, bu (sabah|aksam|gece|ogle)*, todays?, tonight, this (morning|afternoon|evening)',
  ],
].map(([offset, list]) => ({offset, phrases: definePhrases(list)}));

const AGO = definePhrases('once(ki)?, evvel, ago, back');
const LATER = definePhrases('sonra(ya|ki)?, later, from (now|today)');
const WITHIN = definePhrases('in');
const TRAILING = definePhrases('son, gecen, gectigimiz, last, past');

export function readNamedDay(tokens, index, today) {
  const entry = NAMED_DAYS.find(({phrases}) =>
    matchPhraseAt(tokens, index, phrases),
  );
  return (
    entry && {
      ...createFixedReadings(toDayRange(addDays(today, entry.offset))),
      end: skipPhrase(tokens, index, entry.phrases),
    }
  );
}

/** "3 gün önce", "in two weeks". */
export function readCountedDay(tokens, index, today) {
  const durationIndex = skipPhrase(tokens, index, WITHIN);
  if (!isDuration(tokens[durationIndex])) {
    return null;
  }
  const agoLength = matchPhraseAt(tokens, durationIndex + 1, AGO);
  const end = skipPhrase(tokens, durationIndex + 1, agoLength ? AGO : LATER);
  const day = addDuration(today, tokens[durationIndex], agoLength ? -1 : 1);
  return end > index + 1 && {...createFixedReadings(toDayRange(day)), end};
}

/** "Son 30 gün", which ends today. */
export function readTrailingPeriod(tokens, index, today) {
  const duration = tokens[index + 1];
  return (
    isDuration(duration) &&
    matchPhraseAt(tokens, index, TRAILING) && {
      ...createFixedReadings({
        from: addDays(addDuration(today, duration, -1), 1),
        to: today,
      }),
      end: index + 2,
    }
  );
}

/** "Geçen hafta salı", "Tuesday next week". */
export function readWeekdayOfWeek(tokens, index, today) {
  const leadingWeekday = findWeekdayIndex(tokens[index]);
  const week = readPeriod(
    tokens,
    leadingWeekday === undefined ? index : index + 1,
    today,
  );
  const weekday = leadingWeekday ?? findWeekdayIndex(tokens[week?.end]);
  if (week?.group !== 'week' || weekday === undefined) {
    return null;
  }
  return {
    ...createFixedReadings(toDayRange(addDays(week.ranges[0].from, weekday))),
    end: leadingWeekday === undefined ? week.end + 1 : week.end,
  };
}

export function readWeekday(tokens, index, today) {
  const {offset, end: nameIndex} = readOffset(tokens, index);
  const weekday = findWeekdayIndex(tokens[nameIndex]);
  if (weekday === undefined) {
    return null;
  }
  const ranges = [-1, 0, 1].map(weekOffset =>
    toDayRange(addDays(getPeriod('week', today, weekOffset).from, weekday)),
  );
  const end = nameIndex + 1;
  if (offset) {
    const {past, future} = createRecurringReadings(
      ranges.filter(({from}) => from !== today),
      today,
    );
    return {...createFixedReadings(offset < 0 ? past : future), end};
  }
  const readings = createRecurringReadings(ranges, today);
  return {...readings, neutral: readings.future, end};
}
