// Applies self-corrections: "25 ton, yok yok 26", "nakit değil havale", "fifty thousand, not fifteen".
import {definePhrases, matchPhraseAt, skipPhrase} from '../words/phrases.js';
import {
  canReplace,
  isRepetition,
  isSameField,
  mergeValues,
} from './replacements.js';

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
  af+edersin*, ozur( dilerim)?, kusura bakma, dur, sey(?=( <break>)? <number>)
  no(pe)?, sorry, i meant?, make (that|it), change (that|it) to, actually, wait, hang on, scratch that
  (or )?rather, correction, oops
`);
const MISTAKE_MARKERS = definePhrases(
  'yanlis*, o kadar degil*, wrong, scratch that, (pardon|sorry|hayir|yok yok)(?=( <break>)?$)',
);
const REJECTION_MARKERS = definePhrases('not, instead of, rather than');
const FILLERS = definePhrases(`
  <break>, <question>, sey, ee+, ya, yani, abi, o, um+, uh+, er, oh, but, its, it (was|is)
  that (was|is), thats, should be, was
  at, for, by, in, on, with, an?, the, sofor, driver, truck
`);

const isValue = token => VALUE_KINDS.includes(token?.kind);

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

function markLastNumberUncertain(tokens) {
  const lastNumber = tokens.findLast(({kind}) => kind === 'number');
  return tokens.map(token =>
    token === lastNumber ? {...token, isUncertain: true} : token,
  );
}

function applyCorrection(head, tail) {
  const [replacement, ...rest] = tail;
  const index = head.findLastIndex(token => canReplace(token, replacement));
  if (index < 0) {
    return null;
  }
  // "24 tons at twelve hundred, no, thirteen": a bare number that fits only an earlier one is unclear.
  const isBareNumber =
    replacement.kind === 'number' &&
    !replacement.unit &&
    !replacement.role &&
    !replacement.scale;
  if (
    isBareNumber &&
    head.slice(index + 1).some(({kind}) => kind === 'number')
  ) {
    return [
      ...markLastNumberUncertain(head.slice(0, index + 1)),
      ...markLastNumberUncertain(head.slice(index + 1)),
      ...rest,
    ];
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
  // The speaker admitted a mistake but gave no new value.
  const mistakeIndex = tokens.findIndex((_, index) =>
    matchPhraseAt(tokens, index, MISTAKE_MARKERS),
  );
  return mistakeIndex < 0
    ? tokens
    : [
        ...markLastNumberUncertain(tokens.slice(0, mistakeIndex)),
        ...tokens.slice(mistakeIndex),
      ];
}
