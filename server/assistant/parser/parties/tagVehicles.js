// Replaces each plate, whole or in part, with {kind: 'vehicle', record}. It runs before numbers are read,
// so that a plate's digits never become money. `record` is undefined for an unknown or ambiguous plate.
import {toPlateKey} from '@yolkasa/books/input/identifiers';
import {foldText} from '@yolkasa/books/text';
import {isCalendarWord} from '../dates/calendarWords.js';
import {isNumeral} from '../numbers/numerals.js';
import {findUnit} from '../numbers/units.js';
import {isCommonWord} from '../words/commonWords.js';
import {
  definePhrases,
  matchPhraseAt,
  matchPhraseBefore,
} from '../words/phrases.js';
import {getUniqueValue, replaceSpans} from '../words/spans.js';
import {getGrammaticalCase} from '../words/suffixes.js';
import {listPlateReadings} from './plateReadings.js';

const PLATE_PARTS = ['code', 'letters', 'serial'];
const MAX_PLATE_TOKENS = 5;
const MIN_TYPE_LENGTH = 5;

const VEHICLE_PREFIXES = definePhrases(
  `
  plaka(si)?, arac, araba, kamyon, tir, cekici, sonu, bizim
  (truck|lorry|vehicle|plate|rig)( (number|is))?, end(ing|s)( (in|with))?
`,
);
const VEHICLE_SUFFIXES = definePhrases(
  `
  plaka*, (nolu|numarali) (arac|araba|kamyon|tir)*, arac(la|in|i)?, araba(yla|nin)?, kamyon(la|un)?
  tir(la|in)?, ile, truck, lorry, plate
`,
);
const PRICE_PREFIXES = definePhrases(
  'ton(u|una|unu), basi(na)?, at, x, ₺, rate, navlun, fiyat*, price',
);
const PRICE_SUFFIXES = definePhrases(
  '(a|per) (ton|tonne|t), ton basi*, [dt][ae]n',
);

function toPlateEntry(record) {
  const key = toPlateKey(record.plate).toLowerCase();
  const [, code, letters, serial] = /^(\d\d)([a-z]+)(\d+)$/.exec(key) ?? [];
  return {
    record,
    key,
    code,
    letters,
    serial,
    type: foldText(record.type ?? ''),
  };
}

function isWrittenAsLetters(token) {
  return (
    token.kind === 'word' &&
    (token.raw === token.raw.toUpperCase() || !/[aeiou]/.test(token.stem)) &&
    !isCommonWord(token) &&
    !findUnit(token) &&
    !isNumeral(token)
  );
}

/** Whether a single part of a plate names a vehicle here, rather than being an amount or a word. */
function isDistinctivePart(tokens, index, {letters, serial, end}) {
  const last = tokens[end - 1];
  const hasCue =
    matchPhraseBefore(tokens, index, VEHICLE_PREFIXES) ||
    matchPhraseAt(tokens, end, VEHICLE_SUFFIXES) ||
    last.grammaticalCase === 'instrumental';
  if (letters) {
    return (
      letters.length > 1 &&
      !isCommonWord(last) &&
      (hasCue ||
        isWrittenAsLetters(last) ||
        (letters.length === 3 && !/^.[aeiou].$/.test(letters)))
    );
  }
  if (['ablative', 'distributive'].includes(last.grammaticalCase)) {
    return false;
  }
  if (!serial) {
    const hasLeadingZero =
      tokens[index].numeral === 0 ? end > index + 1 : /^0\d$/.test(last.stem);
    const isDay =
      isCalendarWord(tokens[end]) || isCalendarWord(tokens[index - 1]);
    return hasLeadingZero
      ? !isDay && !tokens[index - 1]?.isDecimalPoint
      : hasCue && (end > index + 1 || last.numeral >= 10);
  }
  const isPrice =
    matchPhraseBefore(tokens, index, PRICE_PREFIXES) ||
    matchPhraseAt(tokens, end, PRICE_SUFFIXES);
  const continuesNumber =
    tokens[index - 1]?.kind === 'word' &&
    tokens[index - 1].numeral >= 100 &&
    !tokens[index - 1].suffix;
  return (
    hasCue ||
    (serial.length > 2 && serial % 10 !== 0 && !isPrice && !continuesNumber)
  );
}

function findPlates(tokens, index, reading, plates) {
  const parts = PLATE_PARTS.filter(part => reading[part]);
  const filterPlates = names =>
    plates.filter(plate => names.every(name => plate[name] === reading[name]));
  const matches = filterPlates(parts);
  if (matches.length > 0) {
    return parts.length > 1 || isDistinctivePart(tokens, index, reading)
      ? matches
      : null;
  }
  // Letters are what speech recognition most often gets wrong, so the digits decide.
  const isWholePlate =
    parts.length === 3 &&
    tokens[index].kind === 'digits' &&
    isWrittenAsLetters(tokens[index + 1]);
  return isWholePlate ? filterPlates(['code', 'serial']) : null;
}

/** Matches a plate as written, which also covers foreign formats. */
function readWrittenPlate(tokens, index, plates) {
  let key = '';
  for (const [offset, token] of tokens
    .slice(index, index + MAX_PLATE_TOKENS)
    .entries()) {
    key += token.stem;
    const spokenKey = key;
    const matches = plates.filter(plate => plate.key === spokenKey);
    if (matches.length > 0) {
      return {matches, end: index + offset + 1};
    }
  }
  return null;
}

function readSpokenPlate(tokens, index, plates) {
  for (const reading of listPlateReadings(tokens, index)) {
    const matches = findPlates(tokens, index, reading, plates);
    if (matches) {
      return {matches, end: reading.end};
    }
  }
  return null;
}

/** Matches a distinctive vehicle type, such as "kırkayak". */
function readVehicleType(tokens, index, plates) {
  const token = tokens[index];
  const matches = plates.filter(
    ({type}) =>
      type.length >= MIN_TYPE_LENGTH &&
      token.text.startsWith(type) &&
      ['instrumental', 'nominative'].includes(
        getGrammaticalCase(token.text.slice(type.length)),
      ),
  );
  return matches.length === 1 && !isCommonWord(token)
    ? {matches, end: index + 1}
    : null;
}

function readVehicle(tokens, index, plates) {
  const plate =
    readWrittenPlate(tokens, index, plates) ??
    readSpokenPlate(tokens, index, plates) ??
    readVehicleType(tokens, index, plates);
  if (!plate) {
    return null;
  }
  const records = plate.matches.map(({record}) => record);
  const record =
    getUniqueValue(records) ??
    getUniqueValue(records.filter(({archived}) => !archived));
  return {kind: 'vehicle', record, end: plate.end};
}

export function tagVehicles(tokens, vehicles) {
  const plates = vehicles.map(toPlateEntry);
  return replaceSpans(tokens, (_, index) => readVehicle(tokens, index, plates));
}
