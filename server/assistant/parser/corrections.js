// Applies self-corrections: "25 ton, yok yok 26", "nakit değil havale", "fifty thousand, not fifteen".
import {isMonetary, isWeight} from './numbers/units.js';
import {definePhrases, matchPhraseAt, skipPhrase} from './words/phrases.js';

const VALUE_KINDS = [
  'number',
  'date',
  'location',
  'customer',
  'driver',
  'vehicle',
  'method',
];

const CORRECTION_MARKERS = definePhrases(`
  yo+k?( ya)?, hayir, pardon, degil(di|mis)?, yerine, yanlis( (oldu|soyledim|dedim))?, duzelt*
  daha dogrusu, dogrusu, aslinda
  af+edersin*, ozur( dilerim)?, kusura bakma, dur
  no(pe)?, sorry, i meant?, make (that|it), change (that|it) to, actually, wait, hang on, scratch that
  (or )?rather, correction, oops
`);
const REJECTION_MARKERS = definePhrases('not, instead of, rather than');
const FILLERS = definePhrases(`
  <break>, <question>, sey, ee+, ya, yani, abi, o, um+, uh+, er, oh, but, its, it (was|is)
  that (was|is), thats, should be, was
  at, for, by, in, on, with, an?, the, sofor, driver, truck
`);

// A new value within this factor of an earlier one can be a restatement of it.
const MAX_RESTATEMENT_RATIO = 5;

const isValue = token => VALUE_KINDS.includes(token?.kind);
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

function canReplace(original, replacement) {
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
const isSameField = (original, replacement) =>
  ['kind', 'role', 'unit', 'grammaticalCase'].every(
    key => original[key] === replacement[key],
  ) &&
  (original.kind === 'number'
    ? Boolean(original.role) || isWeight(original)
    : original.kind === 'location' &&
      original.grammaticalCase !== 'nominative');

const isRepetition = (first, second) =>
  first.kind !== 'date' &&
  ['kind', 'value', 'name', 'record', 'method'].every(
    key => first[key] === second[key],
  );

/** The replacement keeps whatever the speaker did not repeat: the unit, the role, the scale and the case. */
function mergeValues(original, replacement) {
  const merged = {
    ...replacement,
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

/** Returns the index of the first token from `start` that is not a marker, a filler or a number's label. */
function skipToValue(tokens, start) {
  const next =
    tokens[start]?.isLabel && !isValue(tokens[start])
      ? start + 1
      : skipPhrase(
          tokens,
          skipPhrase(tokens, start, CORRECTION_MARKERS),
          FILLERS,
        );
  return next === start ? start : skipToValue(tokens, next);
}

function applyCorrection(head, tail) {
  const [replacement, ...rest] = tail;
  const index = head.findLastIndex(token => canReplace(token, replacement));
  if (index < 0) {
    return null;
  }
  const corrected = head.map(token =>
    token === head[index] ? mergeValues(token, replacement) : token,
  );
  return [
    ...corrected.filter(
      token =>
        token === corrected[index] ||
        !rest.some(later => isSameField(token, later)),
    ),
    ...rest,
  ];
}

/** Returns the tokens with the correction at `index` applied, or null if there is none. */
function correctAt(tokens, index) {
  const head = tokens.slice(0, index);
  const rejectionLength = matchPhraseAt(tokens, index, REJECTION_MARKERS);
  if (!rejectionLength && !matchPhraseAt(tokens, index, CORRECTION_MARKERS)) {
    return null;
  }
  const tail = tokens.slice(skipToValue(tokens, index + rejectionLength));
  if (rejectionLength) {
    return isValue(tail[0]) ? [...head, ...tail.slice(1)] : null;
  }
  const rejectsPrevious =
    /^(degil|yerine)/.test(tokens[index].text) && isValue(head.at(-1));
  // "Konya'ya, Konya değil Karaman'a" repeats the wrong value before rejecting it.
  if (
    rejectsPrevious &&
    head.slice(0, -1).some(token => isRepetition(token, head.at(-1)))
  ) {
    return [...head.slice(0, -1), ...tokens.slice(index)];
  }
  if (
    rejectsPrevious &&
    !(isValue(tail[0]) && canReplace(head.at(-1), tail[0]))
  ) {
    return [...head.slice(0, -1), ...tokens.slice(index + 1)];
  }
  return isValue(tail[0]) ? applyCorrection(head, tail) : null;
}

export function applyCorrections(tokens) {
  for (let index = 0; index < tokens.length; index++) {
    const corrected = correctAt(tokens, index);
    if (corrected) {
      return applyCorrections(corrected);
    }
  }
  return tokens;
}
