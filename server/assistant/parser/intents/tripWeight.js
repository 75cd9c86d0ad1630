// Works out a trip's tonnage from its weights.
import {MAX_TONNAGE} from '@yolkasa/books/limits';
import {WEIGHT_ROLES} from '../numbers/roles.js';
import {isWeight} from '../numbers/units.js';
import {containsPhrase, definePhrases} from '../words/phrases.js';
import {getUniqueValue} from '../words/spans.js';

const WEIGHT_LOSS = definePhrases('<number> fire*');

export const isLoadFigure = token =>
  isWeight(token) || WEIGHT_ROLES.includes(token.role);

/** Returns NaN for a weight in doubt. A figure without a unit is in kilograms if it is too large to be tonnes. */
export function toKilograms({value, unit, isUncertain, isRateOnly}) {
  const isInKilograms = unit === 'kilogram' || (!unit && value >= 1000);
  return isUncertain || isRateOnly
    ? NaN
    : Math.round(isInKilograms ? value : value * 1000);
}

/** Returns every net weight that the sentence states or implies, in kilograms. */
function listNetWeights(weights) {
  const listKilograms = (...roles) =>
    weights.filter(({role}) => roles.includes(role)).map(toKilograms);
  const nets = listKilograms('net');
  const tares = listKilograms('tare');
  const grosses = listKilograms('gross');
  const weighings = listKilograms('weighing');
  const unlabelled = listKilograms(undefined, 'weight');
  const subtractTare = gross => gross - getUniqueValue(tares);

  if (weighings.length === 2) {
    return [...nets, Math.abs(weighings[0] - weighings[1])];
  }
  if (tares.length === 0) {
    return nets.length > 0 ? nets : unlabelled;
  }
  return grosses.length > 0
    ? [...nets, ...unlabelled, ...grosses.map(subtractTare)]
    : [...nets, ...unlabelled.map(subtractTare)];
}

export function calculateTonnage(tokens) {
  const tonnage =
    getUniqueValue(listNetWeights(tokens.filter(isLoadFigure))) / 1000;
  return tonnage > 0 &&
    tonnage <= MAX_TONNAGE &&
    !containsPhrase(tokens, WEIGHT_LOSS)
    ? tonnage
    : undefined;
}
