// Replaces each run of numerals with {kind: 'number', value, scale, isUncertain}.
import {MAX_TONNAGE} from '@yolkasa/books/limits';
import {findMonthNumber} from '../dates/calendarWords.js';
import {
  definePhrases,
  matchPhraseAt,
  matchPhraseBefore,
} from '../words/phrases.js';
import {replaceSpans} from '../words/spans.js';
import {
  readCardinal,
  readElidedHundreds,
  sliceNumeralRun,
} from './numberGrammar.js';
import {isMistypedNumeral} from './numerals.js';
import {findUnit} from './units.js';

// Alone, these are articles, pronouns and postpositions.
const HOMOGRAPHS = definePhrases(
  'bir(?!inde)*, on(a|u|un|da|dan|lar*|ar), yuz(de|den|u*), altin*, ikisi(?!nde)*, one, second',
);
const VAGUE_PREFIXES = definePhrases(
  'birkac, kac, kusur, few, several, couple( of)?, odd, something',
);
const VAGUE_SUFFIXES = definePhrases(
  'kusur*, odd, something, and (something|change|a bit), bir ?sey*',
);
const DAY_OF_MONTH_PREFIXES = definePhrases('ayin, the');

const MAX_VALUES_BY_UNIT = {
  tonne: 45,
  kilogram: 45_000,
  day: 365,
  week: 52,
  month: 24,
  item: 99,
};
const MAX_LOADS_BY_UNIT = {tonne: MAX_TONNAGE, kilogram: MAX_TONNAGE * 1000};
const MAX_DAY_OF_MONTH = 31;

function getMaxValueBefore(token) {
  return findMonthNumber(token)
    ? MAX_DAY_OF_MONTH
    : MAX_VALUES_BY_UNIT[findUnit(token)?.unit];
}

/** Ends a price before the number that runs into it: "38 bin | 24 ton", "elli bin | on beş Mart". */
function readUpToNextNumber(run, number, nextToken) {
  const maxValue = getMaxValueBefore(nextToken);
  const isHeavyLoad =
    number.value <= MAX_LOADS_BY_UNIT[findUnit(nextToken)?.unit];
  if (number.value > maxValue && !isHeavyLoad) {
    for (let index = 1; index < number.end; index++) {
      const head = readCardinal(run.slice(0, index));
      const tail = readCardinal(run.slice(index, number.end));
      // A long term is a round number of days, so "yedi yüz elli iki gün" is 750 and 2.
      const isPlausibleTail =
        findUnit(nextToken)?.unit !== 'day' ||
        tail.value < 15 ||
        tail.value % 5 === 0;
      if (
        isPlausibleTail &&
        head.value >= 100 &&
        head.value % 10 === 0 &&
        tail.value <= maxValue &&
        index + tail.end === number.end
      ) {
        return head;
      }
    }
  }
  // In "elli bin bir çek" the last word is an article.
  const endsWithArticle =
    run[number.end - 1].text === 'bir' &&
    number.value % 100 === 1 &&
    number.end > 1 &&
    nextToken?.kind === 'word' &&
    !findUnit(nextToken);
  return endsWithArticle ? readCardinal(run.slice(0, number.end - 1)) : number;
}

function readRun(tokens, index, language) {
  const run = sliceNumeralRun(tokens, index);
  if (run.length === 0) {
    return null;
  }
  const elided =
    language === 'en' &&
    !findMonthNumber(tokens[index - 1]) &&
    readElidedHundreds(run);
  if (elided && !getMaxValueBefore(tokens[index + elided.end])) {
    return elided;
  }
  const number = readCardinal(run);
  return readUpToNextNumber(run, number, tokens[index + number.end]);
}

function readNumber(tokens, index, language) {
  const number = readRun(tokens, index, language);
  if (!number) {
    return null;
  }
  const end = index + number.end;
  const isHomograph =
    number.end === 1 && matchPhraseAt(tokens, index, HOMOGRAPHS);
  if (
    isHomograph &&
    (!findUnit(tokens[end]) || tokens[end].text === 'tonu') &&
    !findMonthNumber(tokens[end]) &&
    !findMonthNumber(tokens[index - 1]) &&
    !matchPhraseBefore(tokens, index, DAY_OF_MONTH_PREFIXES)
  ) {
    return null;
  }
  const {grammaticalCase} = tokens[end - 1];
  const isUncertain =
    number.isUncertain ||
    !Number.isFinite(number.value) ||
    // "38.500 bin" repeats the thousands.
    (tokens[index].kind === 'digits' &&
      tokens[index].numeral >= 1000 &&
      number.scale > 0) ||
    // "Bir milyon iki yüz" usually means 1,200,000.
    (number.scale === 1e6 &&
      number.value % 1000 >= 1 &&
      !findUnit(tokens[end])) ||
    tokens[index - 1]?.grammaticalCase === 'distributive' ||
    [tokens[index - 1], tokens[end]].some(isMistypedNumeral) ||
    matchPhraseBefore(tokens, index, VAGUE_PREFIXES) +
      matchPhraseAt(tokens, end, VAGUE_SUFFIXES) >
      0;
  const hasOneSeparator =
    number.end === 1 && /^\d+[.,]\d{3}$/.test(tokens[index].stem);
  return {
    ...number,
    kind: 'number',
    grammaticalCase,
    isUncertain,
    hasOneSeparator,
    isRateOnly: number.isRateOnly || grammaticalCase === 'distributive',
    end,
  };
}

export const tagNumbers = (tokens, language) =>
  replaceSpans(tokens, (_, index) => readNumber(tokens, index, language));
