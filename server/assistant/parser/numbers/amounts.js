// Converts number tokens to kuruş, and refuses those that could be wrong.
import {MAX_AMOUNT} from '@yolkasa/books/limits';
import {definePhrases, skipPhrase} from '../words/phrases.js';
import {getUniqueValue} from '../words/spans.js';
import {WEIGHT_ROLES} from './roles.js';
import {isMonetary, isWeight} from './units.js';

// Hauliers drop "bin": "navlun 38" is more likely ₺38,000 than ₺38.
const MIN_UNITLESS_AMOUNT = 100;
const ROUNDING_TOLERANCE = 1e-3;

const RANGE_LINKS = definePhrases(
  '(<break> )?(or|ya da|veya|yahut|maybe|belki)( maybe)?, to, ila, m[iu], bilemedin',
);

/** Whether two adjacent numbers may be one with its "bin" omitted: "38 500 lira", "25 750 kilo", "kantar 25 750". */
function mayBeOneNumber(first, second) {
  const areDigitGroups =
    !first.unit &&
    !second.role &&
    first.grammaticalCase === 'nominative' &&
    first.value < 1000 &&
    second.value < 1000;
  if (!areDigitGroups) {
    return false;
  }
  if (second.unit === 'kilogram') {
    return first.value < MIN_UNITLESS_AMOUNT;
  }
  // In "dara 15 900'den" the second number is a rate.
  if (WEIGHT_ROLES.includes(first.role)) {
    return !second.unit && second.grammaticalCase === 'nominative';
  }
  return isMonetary(second);
}

/** Marks both ends of a range or an alternative as uncertain: "30-35 bin", "24 or 25 tons". */
export function markRanges(tokens) {
  const uncertainTokens = new Set();
  tokens.forEach((first, index) => {
    const secondIndex = skipPhrase(tokens, index + 1, RANGE_LINKS);
    const second = tokens[secondIndex];
    if (first.kind !== 'number' || second?.kind !== 'number') {
      return;
    }
    const secondMantissa =
      second.value / (first.scale ? 1 : (second.scale ?? 1));
    const isNearby =
      secondMantissa > first.value && secondMantissa <= first.value * 2;
    const isLinked = secondIndex > index + 1;
    const isSameDimension = isWeight(first)
      ? isWeight(second)
      : isMonetary(first) && isMonetary(second);
    if (
      (!isLinked && mayBeOneNumber(first, second)) ||
      (isLinked && isSameDimension) ||
      (!first.unit && isNearby && !(first.role && second.role))
    ) {
      uncertainTokens.add(first).add(second);
    }
  });
  return tokens.map(token =>
    uncertainTokens.has(token) ? {...token, isUncertain: true} : token,
  );
}

/** Whether a number without a label can be a sum of money, as opposed to a count or an hour. */
export const isAmountCandidate = token =>
  isMonetary(token) &&
  Boolean(
    token.unit || token.isUncertain || token.value >= MIN_UNITLESS_AMOUNT,
  );

/** Returns `multiplier` times the token's value in kuruş, or undefined if that is in doubt or out of range. */
export function toKurus({value, unit, isUncertain}, multiplier = 1) {
  const exact = value * multiplier * (unit === 'kurus' ? 1 : 100);
  const kurus = Math.round(exact);
  const isReliable =
    !isUncertain &&
    unit !== 'foreignCurrency' &&
    !(unit === 'kurus' && value >= 1000) &&
    (unit || value * multiplier >= MIN_UNITLESS_AMOUNT) &&
    Math.abs(exact - kurus) < ROUNDING_TOLERANCE;
  return isReliable && kurus > 0 && kurus <= MAX_AMOUNT ? kurus : undefined;
}

/** Returns the sum in kuruş that all `numbers` agree on. "Twelve fifty" and "500'er" are clear only as rates, so they give none. */
export const getUniqueAmount = numbers =>
  getUniqueValue(
    numbers.map(number => (number.isRateOnly ? undefined : toKurus(number))),
  );
