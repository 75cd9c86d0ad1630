// Gives each digit string and number word its `numeral` value. numberGrammar.js combines them.
import {distance} from 'fastest-levenshtein';
import {definePhrases, matchPhraseAt, splitWords} from '../words/phrases.js';
import {replaceSpans} from '../words/spans.js';
import {getGrammaticalCase} from '../words/suffixes.js';
import {createToken} from '../words/tokenize.js';

const enumerateWords = (list, first, step) =>
  splitWords(list).map((word, index) => [word, first + index * step]);

const TURKISH_NUMERALS = new Map([
  ...enumerateWords(
    'on yirmi otuz kirk elli altmis yetmis seksen doksan yuz',
    10,
    10,
  ),
  ...enumerateWords('sifir bir iki uc dort bes alti yedi sekiz dokuz', 0, 1),
  ...Object.entries({dord: 4, bin: 1e3, milyon: 1e6, milyar: 1e9}),
]);
const ENGLISH_NUMERALS = new Map([
  ...enumerateWords(
    'zero one two three four five six seven eight nine ten',
    0,
    1,
  ),
  ...enumerateWords(
    'eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
    11,
    1,
  ),
  ...enumerateWords(
    'twenty thirty forty fifty sixty seventy eighty ninety hundred',
    20,
    10,
  ),
  ...Object.entries({fourty: 40, thousand: 1e3, million: 1e6, billion: 1e9}),
]);
const ENGLISH_ORDINALS = new Map([
  ...enumerateWords(
    'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth',
    1,
    1,
  ),
  ...enumerateWords(
    'thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth',
    13,
    1,
  ),
  ['thirtieth', 30],
]);

// Phrases that are part of a number only next to a numeral, on the given `side`.
const DEPENDENT_PHRASES = [
  {side: 'after', phrases: 'k, grand(?! total)', fields: {numeral: 1e3}},
  {side: 'after', phrases: 'm, mil', fields: {numeral: 1e6}},
  {side: 'after', phrases: 'bucu[kg]*, and a half', fields: {fraction: 0.5}},
  {side: 'after', phrases: 'and a quarter', fields: {fraction: 0.25}},
  {side: 'after', phrases: 'and three quarters?', fields: {fraction: 0.75}},
  {
    side: 'after',
    phrases: 'virgul, nokta, point',
    fields: {isDecimalPoint: true},
  },
  {side: 'before', phrases: 'yarim, half a', fields: {numeral: 0.5}},
  {side: 'before', phrases: 'ceyrek, quarter of a', fields: {numeral: 0.25}},
  {side: 'before', phrases: 'atmis', fields: {numeral: 60}},
  {
    side: 'before',
    phrases: 'oh(?= (one|two|three|four|five|six|seven|eight|nine)( |$))',
    fields: {numeral: 0},
  },
].map(entry => ({...entry, phrases: definePhrases(entry.phrases)}));

/** Accepts both separator styles. Three digits after a separator are a thousands group. NaN if malformed. */
function parseDigits(text) {
  const grouped =
    /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:[.,](\d\d?))?$/.exec(text);
  return Number(
    grouped
      ? `${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? 0}`
      : text.replace(',', '.'),
  );
}

/** Splits a compound such as "onikibinden" into one token for each numeral. */
function splitTurkishNumerals(token) {
  const words = [];
  let suffix = token.text;
  const findLeadingNumeral = () =>
    [...TURKISH_NUMERALS.keys()].find(numeral => suffix.startsWith(numeral));
  for (let word = findLeadingNumeral(); word; word = findLeadingNumeral()) {
    words.push(word);
    suffix = suffix.slice(word.length);
  }
  const hasFraction = suffix.startsWith('bucuk');
  if (words.length === 0 || !(hasFraction || getGrammaticalCase(suffix))) {
    return [token];
  }
  const numerals = words.map((word, index) => ({
    ...createToken(
      'word',
      word,
      index === words.length - 1 && !hasFraction ? suffix : '',
    ),
    numeral: TURKISH_NUMERALS.get(word),
  }));
  return hasFraction ? [...numerals, createToken('word', suffix)] : numerals;
}

function markToken(token, language) {
  if (token.kind === 'digits') {
    return {...token, numeral: parseDigits(token.stem)};
  }
  if (language === 'tr') {
    return splitTurkishNumerals(token);
  }
  return ENGLISH_ORDINALS.has(token.text)
    ? {
        ...token,
        numeral: ENGLISH_ORDINALS.get(token.text),
        grammaticalCase: 'ordinal',
      }
    : {...token, numeral: ENGLISH_NUMERALS.get(token.text)};
}

export const isNumeral = token => token?.numeral !== undefined;

function readDependentPhrase(tokens, index) {
  for (const {side, phrases, fields} of DEPENDENT_PHRASES) {
    const end = index + matchPhraseAt(tokens, index, phrases);
    if (end > index && isNumeral(tokens[side === 'after' ? index - 1 : end])) {
      const suffix = /^bucu.(.*)/.exec(tokens[index].text)?.[1] ?? '';
      return {
        ...tokens[index],
        ...fields,
        grammaticalCase: getGrammaticalCase(suffix),
        end,
      };
    }
  }
  return null;
}

/** "Yüzde" before a numeral is "percent", so "45 bin yüzde 20" is not 45,100. After a digit it is "hundred". */
function unmarkPercentWord(token, index, tokens) {
  const isPercent =
    token.text === 'yuzde' &&
    isNumeral(tokens[index + 1]) &&
    !(tokens[index - 1]?.numeral < 10);
  return isPercent ? createToken('word', token.text) : token;
}

export const markNumerals = (tokens, language) =>
  replaceSpans(
    tokens.flatMap(token => markToken(token, language)).map(unmarkPercentWord),
    readDependentPhrase,
  );

// Numerals that are one edit from an ordinary word ("belli", "almış", "etmiş") are left out.
const DISTINCTIVE_NUMERALS = [...TURKISH_NUMERALS, ...ENGLISH_NUMERALS]
  .filter(
    ([word, value]) =>
      (value > 10 || /^(sekiz|dokuz)$/.test(word)) &&
      word.length > 3 &&
      !/^elli$|mis$/.test(word),
  )
  .map(([word]) => word);

/** Whether the token looks like a mistyped number word, which makes the number beside it incomplete. */
export const isMistypedNumeral = token =>
  token?.kind === 'word' &&
  !isNumeral(token) &&
  DISTINCTIVE_NUMERALS.some(word => distance(word, token.text) === 1);
