// Gives a role to each number of a trip that has no label, from its grammar and its size.
import {isAmountCandidate} from '../numbers/amounts.js';
import {COST_WORDS} from '../numbers/roleLabels.js';
import {isWeight} from '../numbers/units.js';
import {
  containsPhrase,
  definePhrases,
  hasAdjacentPhrase,
} from '../words/phrases.js';
import {replaceSpans} from '../words/spans.js';
import {describesCargo, mayCountNextWord} from './cargoFigures.js';
import {isRate, isTotal} from './tripPrice.js';
import {toKilograms} from './tripWeight.js';

// In lira. "At 900" is a rate and "at 38,000" a whole price. A sum between the two limits could be either.
const MAX_IMPLIED_RATE = 5_000;
const MIN_IMPLIED_TOTAL = 10_000;
// The smallest whole price of a part load, or of a sum that is marked only by "for" or the dative.
const MIN_SMALL_TOTAL = 2_000;
const MAX_PART_LOAD_KILOGRAMS = 8_000;

const CUES = {
  rate: {
    grammaticalCase: 'ablative',
    before: definePhrases(
      'at( (about|around))?, x, times, carpi, rates?( (is|of|was))?',
    ),
    after: definePhrases('each, x, carpi, uzerinden'),
  },
  total: {
    grammaticalCase: 'dative',
    before: definePhrases('for'),
    after: definePhrases('for the (whole|lot|load|trip|job)'),
  },
  // "10 bini peşin" is a part of the price, and "3 bin verdim" is money spent.
  other: {
    grammaticalCase: 'accusative',
    before: definePhrases('(we|i) (paid|gave)( *){0,2}, spent'),
    after: definePhrases('(ver|ode|harca)di[mk]'),
  },
};

const hasCue = (tokens, index, cue) =>
  tokens[index].grammaticalCase === cue.grammaticalCase ||
  hasAdjacentPhrase(tokens, cue, index);

const isUnlabelledSum = token => !token.role && isAmountCandidate(token);
const isPrice = token =>
  isRate(token) || isTotal(token) || isUnlabelledSum(token);

/** "23 ton 750, tonu 820": when the price is given elsewhere, the bare number is kilograms. */
function readTonnesAndKilograms(tokens, index) {
  const [tonnes, part] = tokens.slice(index, index + 2);
  if (
    tonnes.unit !== 'tonne' ||
    !Number.isInteger(tonnes.value) ||
    part?.kind !== 'number'
  ) {
    return null;
  }
  const isBare =
    !part.unit &&
    !part.role &&
    part.grammaticalCase === 'nominative' &&
    !part.isUncertain &&
    !describesCargo(tokens, index + 1) &&
    part.value >= 10 &&
    part.value < 1000;
  const prices = tokens.filter(token => token !== part && isPrice(token));
  const isRateOfPrice = prices.some(
    ({value}) => value === tonnes.value * part.value,
  );
  return (
    isBare &&
    prices.length > 0 &&
    !isRateOfPrice && {
      ...tonnes,
      value: tonnes.value + part.value / 1000,
      isUncertain: tonnes.isUncertain || mayCountNextWord(tokens, index + 1),
      end: index + 2,
    }
  );
}

/** A cost word after a weight is the cargo: "24 ton lastik". */
const hasUnpairedCostWord = tokens =>
  containsPhrase(
    tokens.filter(
      (token, index) =>
        !token.isLabel && !(index > 0 && isWeight(tokens[index - 1])),
    ),
    COST_WORDS,
  );

function getMinTotal(tokens, index) {
  if (hasCue(tokens, index, CUES.rate)) {
    return MIN_IMPLIED_TOTAL;
  }
  const isPartLoad = tokens
    .filter(isWeight)
    .every(weight => toKilograms(weight) < MAX_PART_LOAD_KILOGRAMS);
  return isPartLoad || hasCue(tokens, index, CUES.total)
    ? MIN_SMALL_TOTAL
    : MAX_IMPLIED_RATE;
}

function canBeTotal(tokens, index) {
  const {value, unit, grammaticalCase} = tokens[index];
  const mayBeCount =
    !unit &&
    grammaticalCase === 'nominative' &&
    mayCountNextWord(tokens, index);
  const lacksTare =
    tokens.some(({role}) => role === 'gross') &&
    !tokens.some(({role}) => role === 'tare' || role === 'net');
  const mayBeWeight =
    lacksTare || (!unit && !tokens.some(isWeight) && tokens.some(isRate));
  return (
    value >= getMinTotal(tokens, index) &&
    !mayBeWeight &&
    !mayBeCount &&
    !hasUnpairedCostWord(tokens)
  );
}

function canBeRate(tokens, index) {
  const isPerItem =
    tokens.some(({unit}) => unit === 'item') && !tokens.some(isWeight);
  return (
    hasCue(tokens, index, CUES.rate) &&
    tokens[index].value < MAX_IMPLIED_RATE &&
    !isPerItem
  );
}

function inferPriceRole(tokens, index) {
  if (hasCue(tokens, index, CUES.other) || describesCargo(tokens, index)) {
    return 'ambiguous';
  }
  if (canBeRate(tokens, index)) {
    return 'rate';
  }
  return canBeTotal(tokens, index) ? 'total' : 'ambiguous';
}

/** "Net 24.500" is a weight only if the sentence has a tare or another price. */
const isNetPrice = (token, tokens) =>
  token.role === 'net' &&
  !isWeight(token) &&
  !tokens.some(other => isPrice(other) || other.role === 'tare');

export function inferTripRoles(sentence) {
  const tokens = replaceSpans(sentence, readTonnesAndKilograms);
  return tokens.map((token, index) =>
    isUnlabelledSum(token) || isNetPrice(token, tokens)
      ? {...token, role: inferPriceRole(tokens, index)}
      : token,
  );
}
