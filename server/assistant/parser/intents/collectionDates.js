// Tells the day that a payment was received from the day that its cheque falls due.
import {
  addDuration,
  getSingleDay,
  isDuration,
  toDayRange,
} from '../dates/readings.js';
import {
  definePhrases,
  matchPhraseAt,
  matchPhraseBefore,
} from '../words/phrases.js';
import {filterByKind, getUniqueValue} from '../words/spans.js';

const DUE_PREFIXES = definePhrases(`
  vade(si)?( tarihi)?( de)?( <break>)?, tarihi
  (due|dated|postdated|payable|matur*)( date)?( (is|on|for|to|at|by))?( the)?
`);
const DUE_SUFFIXES = definePhrases('vade(li|yle)?, tarihli, gunlu, keside*');

/** Returns {date, dueDate}. Either may be undefined. */
export function readCollectionDates(tokens, method, today) {
  const isCheque = method === 'cheque';
  const isDueDate = token => {
    const index = tokens.indexOf(token);
    const hasSuffix =
      matchPhraseAt(tokens, index + 1, DUE_SUFFIXES) &&
      !(
        tokens[index + 1].text === 'vade' && tokens[index + 2]?.kind === 'date'
      );
    const isUpcoming =
      (token.isCalendarDay ? token.neutral : (token.past ?? token.future))
        ?.from > today;
    return (
      hasSuffix ||
      matchPhraseBefore(tokens, index, DUE_PREFIXES) ||
      (isCheque && (isUpcoming || token.isDeadline))
    );
  };
  const dates = filterByKind(tokens, 'date');
  const date = getUniqueValue(
    dates
      .filter(token => !isDueDate(token))
      .map(token =>
        getSingleDay(
          token.isCalendarDay ? token.neutral : (token.past ?? token.future),
        ),
      )
      .filter(Boolean),
  );
  const dueRanges = [
    // A cheque that fell due a few days ago is not due next year.
    ...dates
      .filter(isDueDate)
      .map(({past, future, isCalendarDay}) =>
        isCalendarDay &&
        past?.from > addDuration(today, {value: 1, unit: 'month'}, -1)
          ? past
          : (future ?? past),
      ),
    ...tokens
      .filter(isDuration)
      .map(term => toDayRange(addDuration(date ?? today, term))),
  ];
  return {
    date,
    dueDate: isCheque ? getUniqueValue(dueRanges.map(getSingleDay)) : undefined,
  };
}
