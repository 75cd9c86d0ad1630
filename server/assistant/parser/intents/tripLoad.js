// Works out a trip's tonnage and price.
import {calculateFreightPrice} from '@yolkasa/books/figures/tripProfit';
import {MAX_AMOUNT, MAX_TONNAGE} from '@yolkasa/books/limits';
import {
  getUniqueAmount,
  isAmountCandidate,
  toKurus,
} from '../numbers/amounts.js';
import {COST_WORDS} from '../numbers/roleLabels.js';
import {WEIGHT_ROLES} from '../numbers/roles.js';
import {isWeight} from '../numbers/units.js';
import {
  containsPhrase,
  definePhrases,
  matchPhraseAt,
  matchPhraseBefore,
} from '../words/phrases.js';
import {filterByKind, getUniqueValue, replaceSpans} from '../words/spans.js';

// In lira. "At 900" is a rate and "at 38,000" a whole price. A sum between the two limits could be either.
const MAX_IMPLIED_RATE = 5_000;
const MIN_IMPLIED_TOTAL = 10_000;
const MIN_UNLABELLED_TOTAL = 2_000;
const MIN_FULL_LOAD_KILOGRAMS = 8_000;

const RATE_PREFIXES = definePhrases(
  'at( (about|around))?, x, times, carpi, rate( (is|of|was))?',
);
const RATE_SUFFIXES = definePhrases('each, x, carpi, uzerinden');
const PAYOUT_PREFIXES = definePhrases('(we|i) (paid|gave)( *){0,2}, spent');
const PAYOUT_SUFFIXES = definePhrases('(ver|ode|harca)di[mk]');
const WEIGHT_LOSS = definePhrases('<number> fire*');
const TOTAL_PREFIXES = definePhrases('for');
// Freight is recorded without VAT, and the rate of VAT is not known here.
const VAT_INCLUDED = definePhrases(
  'kdv(si)? (dahil*|icinde|ile), kdv(li|yle), (including|incl?|inclusive of|with)( <break>)? (vat|tax), (vat|tax) (included|inclusive)',
);
const VAT_EXCLUDED = definePhrases('dahil degil*');

const isRate = ({role}) => role === 'rate' || role === 'ratePerKilogram';
const isPrice = token =>
  isRate(token) ||
  token.role === 'total' ||
  (!token.role && isAmountCandidate(token));

/** "23 ton 750, tonu 820": when the price is given elsewhere, the bare number is kilograms. */
function readTonnesAndKilograms(tokens, index) {
  const [tonnes, part] = tokens.slice(index, index + 2);
  const isRemainder =
    tonnes.unit === 'tonne' &&
    Number.isInteger(tonnes.value) &&
    part?.kind === 'number' &&
    !part.unit &&
    !part.role &&
    part.grammaticalCase === 'nominative' &&
    part.value >= 10 &&
    part.value < 1000;
  const prices = tokens.filter(token => token !== part && isPrice(token));
  const isOwnRate = prices.some(
    ({value}) => value === tonnes.value * part?.value,
  );
  return (
    isRemainder &&
    prices.length > 0 &&
    !isOwnRate && {
      ...tonnes,
      value: tonnes.value + part.value / 1000,
      end: index + 2,
    }
  );
}

/** Gives an unlabelled sum the role `rate`, `total` or `ambiguous`, from its grammar and its size. */
function inferPriceRole(tokens, index) {
  const {value, grammaticalCase} = tokens[index];
  const isPerItem =
    tokens.some(({unit}) => unit === 'item') &&
    !tokens.some(isWeight) &&
    value < MAX_IMPLIED_RATE;
  if (
    isPerItem ||
    matchPhraseAt(tokens, index + 1, PAYOUT_SUFFIXES) ||
    matchPhraseBefore(tokens, index, PAYOUT_PREFIXES)
  ) {
    return 'ambiguous';
  }
  if (
    grammaticalCase === 'ablative' ||
    matchPhraseBefore(tokens, index, RATE_PREFIXES) ||
    matchPhraseAt(tokens, index + 1, RATE_SUFFIXES)
  ) {
    return (
      (value < MAX_IMPLIED_RATE && 'rate') ||
      (value >= MIN_IMPLIED_TOTAL && 'total') ||
      'ambiguous'
    );
  }
  const isMarkedTotal =
    grammaticalCase === 'dative' ||
    matchPhraseBefore(tokens, index, TOTAL_PREFIXES);
  const isFullLoad = tokens.some(
    token => isWeight(token) && !(toKilograms(token) < MIN_FULL_LOAD_KILOGRAMS),
  );
  const mayBeRate =
    value <
    (isFullLoad && !isMarkedTotal ? MAX_IMPLIED_RATE : MIN_UNLABELLED_TOTAL);
  const mayBeCost = containsPhrase(
    tokens.filter(
      (token, position) =>
        !token.isLabel && !(position > 0 && isWeight(tokens[position - 1])),
    ),
    COST_WORDS,
  );
  // "10 bini peşin" is a part of the price.
  const isPart = grammaticalCase === 'accusative';
  return mayBeRate || mayBeCost || isPart ? 'ambiguous' : 'total';
}

function inferRole(tokens, index) {
  const token = tokens[index];
  if (token.role === 'net' && !isWeight(token)) {
    // "Net 24.500" is a weight only if something else is the price.
    return tokens.some(other => isPrice(other) || other.role === 'tare')
      ? 'net'
      : inferPriceRole(tokens, index);
  }
  return (
    token.role ??
    (isAmountCandidate(token) ? inferPriceRole(tokens, index) : undefined)
  );
}

/** A weighbridge figure without a unit is in kilograms if it is too large to be tonnes. */
function toKilograms({value, unit, isUncertain}) {
  const isInKilograms = unit === 'kilogram' || (!unit && value >= 1000);
  return isUncertain ? NaN : Math.round(isInKilograms ? value : value * 1000);
}

function calculateTonnage(weights) {
  const listKilograms = roles =>
    weights.filter(({role}) => roles.includes(role)).map(toKilograms);
  const tares = listKilograms(['tare']);
  const loads = listKilograms([undefined, 'weight']);
  const nets = listKilograms(['net']);
  const grosses = listKilograms(['gross']);
  const candidates = nets.length > 0 ? nets : loads;
  if (tares.length > 0 && grosses.length + loads.length > 0) {
    // With a tare and no labelled gross weight, the first unlabelled weight is the gross.
    const gross = grosses.length > 0 ? getUniqueValue(grosses) : loads.shift();
    candidates.push(gross - getUniqueValue(tares));
  }
  const tonnage = getUniqueValue(candidates) / 1000;
  return tonnage > 0 && tonnage <= MAX_TONNAGE ? tonnage : undefined;
}

function calculatePrice(numbers, tonnage) {
  const rates = numbers.filter(isRate);
  const totals = numbers.filter(({role}) => role === 'total');
  const ratePerTonne = getUniqueValue(
    rates.map(rate => toKurus(rate, rate.role === 'rate' ? 1 : 1000)),
  );
  const statedPrice = getUniqueAmount(totals);
  const calculatedPrice =
    calculateFreightPrice({tonnage, ratePerTonne}) ?? undefined;
  const isContradictory =
    totals.length > 0 &&
    calculatedPrice !== undefined &&
    statedPrice !== calculatedPrice;
  // "Tonu 800 dedim ama 850 olacak": a second figure of the same size may replace the rate.
  const hasRivalRate = numbers.some(
    ({role, value}) =>
      role === 'ambiguous' &&
      rates.some(rate => Math.abs(value - rate.value) < rate.value / 4),
  );
  return isContradictory ||
    hasRivalRate ||
    calculatedPrice > MAX_AMOUNT ||
    calculatedPrice === 0
    ? {}
    : {ratePerTonne, freightPrice: calculatedPrice ?? statedPrice};
}

/** Returns the payload `fields` {tonnage, ratePerTonne, freightPrice}, and which of them were mentioned at all. */
export function readTripLoad(sentence) {
  const tokens = replaceSpans(sentence, readTonnesAndKilograms);
  const numbers = filterByKind(
    tokens.map((token, index) => ({...token, role: inferRole(tokens, index)})),
    'number',
  );
  const weights = numbers.filter(
    number => isWeight(number) || WEIGHT_ROLES.includes(number.role),
  );
  const tonnage = containsPhrase(tokens, WEIGHT_LOSS)
    ? undefined
    : calculateTonnage(weights);
  const includesVat =
    containsPhrase(tokens, VAT_INCLUDED) &&
    !containsPhrase(tokens, VAT_EXCLUDED);
  return {
    fields: {tonnage, ...(includesVat ? {} : calculatePrice(numbers, tonnage))},
    hasWeight: weights.length > 0,
    hasRate: numbers.some(isRate),
    hasTotal: numbers.some(({role}) => role === 'total'),
  };
}
