// Joins each number to its unit, and a quantity to its subunit: "23 ton 750 kilo", "5 lira 50 kuruş".
import {
  definePhrases,
  matchPhraseAt,
  skipPhrase,
  splitWords,
} from '../words/phrases.js';
import {replaceSpans} from '../words/spans.js';
import {findSegmentation} from '../words/suffixes.js';

const UNIT_WORDS = {
  lira: 'lira lire lirasi tl try tele',
  kurus: 'kurus kurush kr krs',
  tonne: 'ton tonne tn t',
  kilogram: 'kilo kilogram kg',
  day: 'gun gundur day',
  week: 'hafta haftadir week',
  month: 'ay aydir month',
  foreignCurrency: 'dolar dollar usd euro avro eur sterlin pound gbp buck quid',
  percent: 'percent',
  item: 'tane adet parca palet pallet taksit koli konteyner container',
  other:
    'litre liter lt km kilometre kilometer mile metre saat hour am pm oclock cuval torba bag',
};
const UNITS_BY_WORD = new Map(
  Object.entries(UNIT_WORDS).flatMap(([unit, words]) =>
    splitWords(words).map(word => [word, unit]),
  ),
);

const PREFIX_UNITS = new Map(
  Object.entries({
    '₺': 'lira',
    try: 'lira',
    tl: 'lira',
    usd: 'foreignCurrency',
    eur: 'foreignCurrency',
    gbp: 'foreignCurrency',
    percent: 'percent',
    yuzde: 'percent',
    saat: 'other',
  }),
);
const SUBUNITS = {
  lira: {subunit: 'kurus', ratio: 100},
  tonne: {subunit: 'kilogram', ratio: 1000},
};

const COMMON_KURUS_VALUES = [50, 75];

const NATIONALITY = definePhrases(
  'turk, turkish, metric, us(?= dollar), amerikan',
);
const CONJUNCTION = definePhrases('and, ve, <break>');
const HALF = definePhrases('bucuk, and a half');
// "Tonu" is "per tonne" after a price, but "the tonnes" after a load: "24 tonu götürdük".
// Nor is a sum before "haftaya" a number of weeks.
const NOT_UNITS_AFTER_PRICE = definePhrases(
  '(ton|kilo) (basi*|fiyat*(?! <number>)), ton(u|una|unu|da), kilosu*, ay*, hafta*',
);
const MAX_TRUCKLOAD_TONNES = 60;

/** Returns {unit, grammaticalCase} if the token is a unit word. */
export function findUnit(token) {
  const segmentation =
    token?.text === 't' ? token : findSegmentation(token, UNITS_BY_WORD);
  // A short abbreviation takes a suffix only after an apostrophe: "ama" and "aynı" are not units.
  const isFalseMatch =
    segmentation?.stem.length <= 2 &&
    segmentation.stem !== token.stem &&
    !/^(tl|kg|ay(lik|da|a$|in$))/.test(token.text);
  return segmentation && !isFalseMatch
    ? {
        unit: UNITS_BY_WORD.get(segmentation.stem),
        grammaticalCase: segmentation.grammaticalCase,
      }
    : undefined;
}

function readQuantity(tokens, index) {
  const prefixUnit = PREFIX_UNITS.get(tokens[index].text);
  const numberIndex = prefixUnit ? index + 1 : index;
  const number = tokens[numberIndex];
  if (number?.kind !== 'number') {
    return null;
  }
  const unitIndex = skipPhrase(tokens, numberIndex + 1, NATIONALITY);
  const isPrice =
    number.value > MAX_TRUCKLOAD_TONNES &&
    matchPhraseAt(tokens, unitIndex, NOT_UNITS_AFTER_PRICE);
  const suffixUnit =
    !isPrice &&
    ['nominative', 'distributive'].includes(number.grammaticalCase) &&
    findUnit(tokens[unitIndex]);
  if (!suffixUnit || (prefixUnit && suffixUnit.unit !== prefixUnit)) {
    return {...number, unit: prefixUnit, end: numberIndex + 1};
  }
  // No truck carries 24,500 tonnes, so that separator is a decimal point.
  const value =
    suffixUnit.unit === 'tonne' &&
    number.hasOneSeparator &&
    number.value >= 1000
      ? number.value / 1000
      : number.value;
  const end = skipPhrase(tokens, unitIndex + 1, HALF);
  return {
    ...number,
    ...suffixUnit,
    value: end > unitIndex + 1 ? value + 0.5 : value,
    end,
  };
}

function readCompoundQuantity(tokens, index) {
  const quantity = tokens[index];
  const {subunit, ratio} = SUBUNITS[quantity.unit ?? 'lira'] ?? {};
  const partIndex = skipPhrase(tokens, index + 1, CONJUNCTION);
  const part = tokens[partIndex];
  // "912 lira 50" omits the word kuruş.
  const isBareKurus =
    quantity.unit === 'lira' &&
    partIndex === index + 1 &&
    !part?.unit &&
    COMMON_KURUS_VALUES.includes(part?.value);
  const isCompound =
    quantity.kind === 'number' &&
    subunit &&
    (part?.unit === subunit || isBareKurus) &&
    part.value < ratio;
  return (
    isCompound && {
      ...quantity,
      unit: quantity.unit ?? 'lira',
      value: quantity.value + part.value / ratio,
      grammaticalCase: part.grammaticalCase,
      end: partIndex + 1,
    }
  );
}

export const attachUnits = tokens =>
  replaceSpans(replaceSpans(tokens, readQuantity), readCompoundQuantity);

export const isWeight = ({unit}) => unit === 'tonne' || unit === 'kilogram';

/** Whether the token is a sum of money or a number without a unit. */
export const isMonetary = ({kind, unit}) =>
  kind === 'number' &&
  [undefined, 'lira', 'kurus', 'foreignCurrency'].includes(unit);
