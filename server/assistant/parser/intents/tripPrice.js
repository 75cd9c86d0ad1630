// Works out a trip's rate and freight price.
import {calculateFreightPrice} from '@yolkasa/books/figures/tripProfit';
import {MAX_AMOUNT} from '@yolkasa/books/limits';
import {getUniqueAmount, toKurus} from '../numbers/amounts.js';
import {containsPhrase, definePhrases} from '../words/phrases.js';
import {getUniqueValue} from '../words/spans.js';

// Freight is recorded without VAT, and the VAT rate is not known here.
const VAT_INCLUDED = definePhrases(`
  kdv(si)? (dahil(dir)?(?! degil)|icinde|ile), kdv(li|yle)
  (?<!not )(including|incl?|inclusive of|with)( <break>)? (vat|tax), (vat|tax) (included|inclusive)
`);

export const isRate = ({role}) => role === 'rate' || role === 'ratePerKilogram';
export const isTotal = ({role}) => role === 'total';

/** "Tonu 800 dedim ama 850 olacak": an unexplained figure close to the rate may replace it. */
const hasCompetingRate = (tokens, rates) =>
  tokens.some(
    ({role, value}) =>
      role === 'ambiguous' &&
      rates.some(rate => Math.abs(value - rate.value) < rate.value / 4),
  );

/** Returns {ratePerTonne, freightPrice}. Both are absent when the figures contradict each other. */
export function calculatePrice(tokens, tonnage) {
  const rates = tokens.filter(isRate);
  if (containsPhrase(tokens, VAT_INCLUDED) || hasCompetingRate(tokens, rates)) {
    return {};
  }
  const totals = tokens.filter(isTotal);
  const statedPrice = getUniqueAmount(totals);
  const ratePerTonne = getUniqueValue(
    rates.map(rate => toKurus(rate, rate.role === 'rate' ? 1 : 1000)),
  );
  const freightPrice =
    calculateFreightPrice({tonnage, ratePerTonne}) ?? statedPrice;
  const isContradictory = totals.length > 0 && freightPrice !== statedPrice;
  return isContradictory || freightPrice === 0 || freightPrice > MAX_AMOUNT
    ? {}
    : {ratePerTonne, freightPrice};
}
