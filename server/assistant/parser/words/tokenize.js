// Splits a sentence into tokens: {kind, raw, stem, suffix, text, grammaticalCase}.
// `raw` is the spelling before any apostrophe, `stem` is `raw` folded, and `text` is `stem` plus `suffix`.
import {foldText} from '@yolkasa/books/text';
import {getGrammaticalCase} from './suffixes.js';

const REWRITE_RULES = [
  [/[’‘`´ʼ]/g, "'"],
  [/[\u00ad\u200b-\u200f\ufeff]/g, ''],
  [/\b(ltd|şti|sti|tic|san|no)\./gi, '$1'],
  [/(^|[\s.])([A-ZŞ])\.(?=[A-ZŞ](?![a-zçğıöşü]))/g, '$1$2'],
  [/(şti|aş|tl)\.(?=')/gi, '$1'],
  [
    /(\d)(st|nd|rd|th|[dt][ae]n|y?[ae]|y?l[ae]|l[iıuü]k|s?[iıuü](?:nd[ae]|n[iıuü]?)?)(?![\p{L}\d])/giu,
    "$1'$2",
  ],
  [/(\d)₺|₺(?!\d)/g, '$1 TL'],
  [/(\d) ?½|(\d) 1\/2(?![\d/])/g, '$1$2.5'],
  // "13.60" names the standard trailer by its length in metres.
  [/(?<![\d.,])13[., ]60(?!\d| ?(ton|t[ ,.]|t$))/gi, 'dorse'],
  // A space as the thousands separator: "38 000".
  [/(^|[^\d.,])([1-9]\d{0,2}) (?=0\d\d(?!\d))/g, '$1$2'],
  [/(\d{4}) (?=000(?!\d))/g, '$1'],
  [/\ba ton(ne)? and a half/gi, '1.5 tons'],
  [/\ba grand\b(?! total)/gi, '1000'],
  [/(bin|000) (k[aâ][ğg][ıi]t|papel)/gi, '$1 lira'],
  [/-+>|=>|[→>]/g, ' to '],
  [/(^|\s)[-−](?=\d)/g, ' minus '],
  [/(\d) ?[-–] ?(?=\d)/g, '$1-'],
  [/\s[-–—]\s|[—\n]/g, ', '],
  [/(\p{L})[-–]|[-–](?=\p{L})/gu, '$1 '],
];

const TOKEN_PATTERNS = {
  numericDate:
    /\d{4}-\d\d-\d\d|\d\d?[./-]\d\d?[./-](?:\d{4}|\d\d)(?!\d)|\d\d?\/\d\d?(?!\d)/,
  time: /\d\d?:\d\d/,
  digits: /\d+(?:[.,]\d+)*/,
  word: /[a-zA-ZÀ-ÖØ-öø-ž\u0307]+/,
  break: /[,.;!…()]/,
  question: /\?/,
  symbol: /[₺$€£%@+/×*=&#-]/,
};
const TOKEN_KINDS = Object.keys(TOKEN_PATTERNS);
const ALTERNATIVES = Object.values(TOKEN_PATTERNS)
  .map(({source}) => `(${source})`)
  .join('|');
const TOKEN_PATTERN = new RegExp(
  `(?:${ALTERNATIVES})(?:'(${TOKEN_PATTERNS.word.source}))?`,
  'g',
);

const SYMBOL_WORDS = {
  '₺': '₺',
  $: 'usd',
  '€': 'eur',
  '£': 'gbp',
  '%': 'percent',
  '@': 'at',
  '+': 'plus',
  '/': 'per',
  '×': 'x',
  '*': 'x',
  '=': 'total',
  '&': 'and',
  '#': 'number',
  '-': 'to',
};

export function createToken(kind, raw, suffix = '') {
  const stem = foldText(raw);
  return {
    kind,
    raw,
    stem,
    suffix,
    text: stem + suffix,
    grammaticalCase: getGrammaticalCase(suffix),
  };
}

export const isCapitalized = ({raw}) => raw[0] !== raw[0].toLowerCase();

export function tokenize(text) {
  const rewritten = REWRITE_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFC'),
  );
  return [...rewritten.matchAll(TOKEN_PATTERN)].map(([, ...groups]) => {
    const kindIndex = groups.findIndex(Boolean);
    const kind = TOKEN_KINDS[kindIndex];
    const suffix = foldText(groups.at(-1) ?? '');
    return kind === 'symbol'
      ? createToken('word', SYMBOL_WORDS[groups[kindIndex]], suffix)
      : createToken(kind, groups[kindIndex], suffix);
  });
}
