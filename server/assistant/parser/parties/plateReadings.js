// Lists the ways to read tokens as the parts of a Turkish plate: a province code, letters and a serial number.
import {
  getScale,
  listDigitStrings,
  readCardinal,
  sliceNumeralRun,
} from '../numbers/numberGrammar.js';
import {isNumeral} from '../numbers/numerals.js';
import {findUnit} from '../numbers/units.js';
import {splitWords} from '../words/phrases.js';

const MAX_LETTER_COUNT = 3;

// Each letter, followed by its Turkish and English names.
const LETTERS_BY_NAME = new Map(
  splitWords(`
    a/ay b/be/bee c/ce/see/cee d/de/dee f/fe/ef g/ge/gee h/he/ha/aitch i/eye j/je/jay k/ke/ka/kay l/le/el
    m/me/em n/ne/en o/oh p/pe/pee r/re/ar/are s/se/es t/te/tee/tea u/you v/ve/vee y/ye/why z/ze/zed/zee
  `).flatMap(group => group.split('/').map(name => [name, group[0]])),
);

/** Returns the letters that one word may spell: "ka" is K or KA, and "abece" is ABC. */
function listSpellings({stem}) {
  const joinedNames = /^([aeiou]|[^aeiou]e|ka){2,3}$/.test(stem)
    ? stem.replace(/([^aeiou])[ae]/g, '$1')
    : undefined;
  return [...new Set([LETTERS_BY_NAME.get(stem), joinedNames, stem])].filter(
    Boolean,
  );
}

function listLetterReadings(tokens, index, prefix = '') {
  const token = tokens[index];
  // "K" and "M" after digits were marked as multipliers, but may be letters.
  if (token?.kind !== 'word' || (isNumeral(token) && token.stem.length > 1)) {
    return [];
  }
  return listSpellings(token)
    .map(spelling => prefix + spelling)
    .filter(letters => letters.length <= MAX_LETTER_COUNT)
    .flatMap(letters => [
      {letters, end: index + 1},
      ...(token.suffix ? [] : listLetterReadings(tokens, index + 1, letters)),
    ]);
}

function listDigitReadings(tokens, index) {
  const run = sliceNumeralRun(tokens, index);
  const cardinal = readCardinal(run);
  const readings = [
    ...listDigitStrings(run, 0),
    ...(cardinal.scale
      ? [{digits: String(cardinal.value), end: cardinal.end}]
      : []),
  ];
  return readings.map(({digits, end}) => ({digits, end: index + end}));
}

/** Whether the digits that end at `end` are the start of a quantity, such as "456 bin" or "24 ton". */
const startsQuantity = (tokens, end) =>
  !tokens[end - 1].suffix &&
  Boolean(
    getScale(tokens[end]) ||
    tokens[end]?.fraction ||
    (findUnit(tokens[end]) && !/^ton[u]/.test(tokens[end].text)),
  );

/** Returns [{code, letters, serial, end}], longest first. Each reading has at least one of the three parts. */
export function listPlateReadings(tokens, index) {
  const codes = listDigitReadings(tokens, index)
    .filter(({digits}) => /^\d\d?$/.test(digits))
    .map(({digits, end}) => ({code: digits.padStart(2, '0'), end}));
  const appendLetters = reading => [
    reading,
    ...listLetterReadings(tokens, reading.end).map(letters => ({
      ...reading,
      ...letters,
    })),
  ];
  const appendSerial = reading => [
    reading,
    ...listDigitReadings(tokens, reading.end)
      .filter(
        ({digits, end}) =>
          /^\d{2,5}$/.test(digits) && !startsQuantity(tokens, end),
      )
      .map(({digits, end}) => ({...reading, serial: digits, end})),
  ];
  return [...codes, {end: index}]
    .flatMap(appendLetters)
    .flatMap(appendSerial)
    .filter(
      ({letters, serial, end}) =>
        end > index && (letters || serial || !startsQuantity(tokens, end)),
    )
    .sort((first, second) => second.end - first.end);
}
