// The grammar of a number, which Turkish and English share:
//
//   number = (group? scale)* group?        38 bin 500
//   group  = hundreds? tens? unit? fraction?
//
// Each reader takes a run of numeral tokens and returns {value, end}, or null.
import {isNumeral} from './numerals.js';

const MAX_RUN_LENGTH = 24;
const MAX_DECIMAL_DIGITS = 3;

const isNumberWord = token => isNumeral(token) && token.kind === 'word';
const isConjunction = token => token?.text === 'and' && !token.fraction;
const skipConjunction = (run, index) =>
  isConjunction(run[index]) ? index + 1 : index;

export const getScale = token =>
  isNumberWord(token) && token.numeral >= 1000 ? token.numeral : undefined;

/** Returns the tokens from `start` that may belong to one number. A case ending closes the run. */
export function sliceNumeralRun(tokens, start) {
  const run = [];
  for (const token of tokens.slice(start, start + MAX_RUN_LENGTH)) {
    const isConnector =
      token.fraction || token.isDecimalPoint || isConjunction(token);
    if (!isNumeral(token) && !(isConnector && run.length > 0)) {
      break;
    }
    run.push(token);
    if (token.grammaticalCase !== 'nominative') {
      break;
    }
  }
  return run;
}

function readBelowHundred(run, start) {
  const [first, second] = run.slice(start, start + 2);
  if (!(first?.numeral < 100)) {
    return null;
  }
  const isTens =
    first.numeral >= 10 && first.numeral % 10 === 0 && first.text !== 'ten';
  const hasUnit =
    second?.numeral >= 1 &&
    second.numeral < 10 &&
    [first, second].some(isNumberWord);
  return isTens && hasUnit
    ? {value: first.numeral + second.numeral, end: start + 2}
    : {value: first.numeral, end: start + 1};
}

function readInteger(run, start) {
  let head = readBelowHundred(run, start);
  const next = run[head?.end ?? start];
  // English counts hundreds past nine: "twelve hundred".
  const isHundred =
    next?.stem === 'hundred' || (next?.stem === 'yuz' && !(head?.value > 9));
  if (isHundred) {
    head = {value: (head?.value ?? 1) * 100, end: (head?.end ?? start) + 1};
  } else if (!head && next?.kind === 'digits') {
    head = {value: next.numeral, end: start + 1};
  }
  const acceptsTens =
    isHundred ||
    (head?.value % 100 === 0 &&
      head.value % 1000 > 0 &&
      isNumberWord(run[head.end]));
  const tail =
    acceptsTens && readBelowHundred(run, skipConjunction(run, head.end));
  return tail ? {value: head.value + tail.value, end: tail.end} : head;
}

/** Returns each prefix of a digit sequence as {digits, end}: "four fifty six" gives "4" and "456". */
export function listDigitStrings(run, start) {
  const readings = [];
  let digits = '';
  let index = start;
  for (
    let group = readInteger(run, index);
    group;
    group = readInteger(run, index)
  ) {
    const isLiteral = group.end === index + 1 && run[index].kind === 'digits';
    digits += isLiteral ? run[index].stem : group.value;
    index = group.end;
    readings.push({digits, end: index});
  }
  return readings;
}

function readGroup(run, start) {
  const integer = readInteger(run, start);
  const next = run[integer?.end];
  if (next?.fraction) {
    return {value: integer.value + next.fraction, end: integer.end + 1};
  }
  const decimals =
    next?.isDecimalPoint &&
    listDigitStrings(run, integer.end + 1).findLast(
      ({digits}) => digits.length <= MAX_DECIMAL_DIGITS,
    );
  return decimals
    ? {value: Number(`${integer.value}.${decimals.digits}`), end: decimals.end}
    : integer;
}

/** Reads the longest number at the start of `run`. `scale` is its last scale word's value, if any. */
export function readCardinal(run) {
  const number = {value: 0, end: 0, scale: undefined};
  let limit = Infinity;
  while (limit > 0) {
    if (number.scale && run[number.end]?.fraction) {
      return {
        ...number,
        value: number.value + run[number.end].fraction * number.scale,
        end: number.end + 1,
      };
    }
    const start = skipConjunction(run, number.end);
    const group = readGroup(run, start);
    const groupEnd = group?.end ?? start;
    const scale = getScale(run[groupEnd]);
    const term = (group?.value ?? 1) * (scale ?? 1);
    if (!group && !scale) {
      break;
    }
    if (number.end > 0 && term >= limit) {
      // In "38 bin beş yüz yirmi dört bin kilo", the hundreds may belong to either number.
      return {
        ...number,
        isUncertain:
          Boolean(scale) && group?.value > 100 && groupEnd > start + 1,
      };
    }
    number.value += term;
    number.end = scale ? groupEnd + 1 : groupEnd;
    number.scale = scale ?? number.scale;
    // Words may continue round digits: "38.000 beş yüz".
    const isRoundLiteral =
      term > 0 && term % 1000 === 0 && isNumberWord(run[groupEnd]);
    limit = scale ?? (isRoundLiteral ? 1000 : 0);
  }
  return number;
}

/** Reads an English price that omits "hundred": "nine fifty", "twelve seventy five". */
export function readElidedHundreds(run) {
  const hundreds = readBelowHundred(run, 0);
  const tens = hundreds && readBelowHundred(run, hundreds.end);
  const isElided =
    tens?.value >= 10 &&
    hundreds.value >= 1 &&
    run.slice(0, tens.end).every(isNumberWord) &&
    !(run[tens.end]?.numeral >= 100);
  return isElided
    ? {
        value: hundreds.value * 100 + tens.value,
        end: tens.end,
        isRateOnly: true,
      }
    : null;
}
