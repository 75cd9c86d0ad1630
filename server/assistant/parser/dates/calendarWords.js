import {splitWords} from '../words/phrases.js';
import {findSegmentation} from '../words/suffixes.js';

const indexWords = (lists, firstIndex) =>
  new Map(
    lists.flatMap(list =>
      splitWords(list).map((word, index) => [word, firstIndex + index]),
    ),
  );

const MONTH_NUMBERS = indexWords(
  [
    'ocak subat mart nisan mayis haziran temmuz agustos eylul ekim kasim aralik',
    'january february march april may june july august september october november december',
    'jan feb mar apr may jun jul aug sept oct nov dec',
  ],
  1,
);
const WEEKDAY_INDEXES = indexWords(
  [
    'pazartesi sali carsamba persembe cuma cumartesi pazar',
    'monday tuesday wednesday thursday friday saturday sunday',
  ],
  0,
);

function findValue(token, values) {
  const segmentation = findSegmentation(token, values);
  // Three-letter names are English and take no Turkish suffix: "maya" is not May.
  return segmentation?.stem.length === 3 && segmentation.stem !== token.stem
    ? undefined
    : values.get(segmentation?.stem);
}

/** Returns 1 for January to 12 for December, or undefined. */
export const findMonthNumber = token => findValue(token, MONTH_NUMBERS);

/** Returns 0 for Monday to 6 for Sunday, or undefined. */
export const findWeekdayIndex = token => findValue(token, WEEKDAY_INDEXES);

export const isCalendarWord = token =>
  (findMonthNumber(token) ?? findWeekdayIndex(token)) !== undefined;
