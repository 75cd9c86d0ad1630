// Decides which earlier value a correction replaces, and what the result is.
import {isMonetary, isWeight} from '../numbers/units.js';

// A new value within this factor of an earlier one can be a restatement of it.
const MAX_RESTATEMENT_RATIO = 5;

const isSameMagnitude = (first, second) =>
  Math.max(first / second, second / first) <= MAX_RESTATEMENT_RATIO;
const getDimension = number =>
  isWeight(number) ? 'weight' : (isMonetary(number) && 'money') || number.unit;
const isPriceRole = role => [undefined, 'rate', 'total'].includes(role);

/** "15 bin, yok 16" means 16 bin. */
function inheritsScale(original, replacement) {
  return (
    !replacement.scale &&
    !replacement.unit &&
    original.value >= 1000 &&
    isSameMagnitude(original.value, replacement.value * 1000)
  );
}

function canReplaceNumber(original, replacement) {
  if (
    original.role !== replacement.role &&
    replacement.role &&
    !(isPriceRole(original.role) && isPriceRole(replacement.role))
  ) {
    return false;
  }
  const isRestatement =
    isSameMagnitude(original.value, replacement.value) ||
    inheritsScale(original, replacement);
  if (getDimension(original) !== getDimension(replacement)) {
    return isRestatement && (!original.unit || !replacement.unit);
  }
  return (
    isRestatement ||
    Boolean(replacement.role) ||
    (original.role !== 'rate' &&
      (Boolean(replacement.unit) || replacement.value >= 100))
  );
}

export function canReplace(original, replacement) {
  if (original.kind !== replacement.kind) {
    return false;
  }
  if (original.kind === 'location') {
    return (
      original.grammaticalCase === replacement.grammaticalCase ||
      [original, replacement].some(
        token => token.grammaticalCase === 'nominative',
      )
    );
  }
  return original.kind !== 'number' || canReplaceNumber(original, replacement);
}

/** Whether a later value repeats a field exactly, as when the speaker restarts the whole phrase. */
export const isSameField = (original, replacement) =>
  ['kind', 'role', 'unit', 'grammaticalCase'].every(
    key => original[key] === replacement[key],
  ) &&
  (original.kind === 'number'
    ? Boolean(original.role) || isWeight(original)
    : original.kind === 'location' &&
      original.grammaticalCase !== 'nominative');

export const isRepetition = (first, second) =>
  first.kind !== 'date' &&
  ['kind', 'value', 'name', 'record', 'method'].every(
    key => first[key] === second[key],
  );

/** "12 bin 500, pardon 750" may correct the whole number or only its hundreds. */
const mayReplaceOnlyHundreds = (original, replacement) =>
  original.value > 1000 &&
  original.value % 1000 > 0 &&
  replacement.value >= 100 &&
  replacement.value < Math.min(1000, original.value * 0.75);

/** The replacement keeps whatever the speaker did not repeat: the unit, the role, the scale and the case. */
export function mergeValues(original, replacement) {
  const merged = {
    ...replacement,
    isUncertain:
      replacement.isUncertain || mayReplaceOnlyHundreds(original, replacement),
    unit: replacement.unit ?? original.unit,
    role: replacement.role ?? original.role,
    mayBeCargo: replacement.mayBeCargo && original.mayBeCargo,
    grammaticalCase:
      replacement.grammaticalCase === 'nominative'
        ? original.grammaticalCase
        : replacement.grammaticalCase,
  };
  return original.kind === 'number' && inheritsScale(original, replacement)
    ? {...merged, value: replacement.value * 1000, scale: 1000}
    : merged;
}
