// Parsers for typed numbers. Each returns {value}, where null means empty, or {error: {code, ...values}}.
import {SEPARATORS} from '../format.js';
import {MAX_AMOUNT, MAX_TONNAGE} from '../limits.js';

const INVALID_NUMBER = {error: {code: 'invalidNumber'}};
const INVALID_GROUPING = {error: {code: 'invalidGrouping'}};

// One separator before exactly three digits, as in "24,500", could be either kind of separator.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;

// A space or an apostrophe between digits groups thousands, so "12 34" is not 1234.
const MISPLACED_SPACE_PATTERN = /\d[\s'’]+(?!\d{3}(\D|$))\d/;

// A currency before or after the number, and the ".-" that stands for no kuruş.
const CURRENCY_PATTERN = /^(₺|try|tl)|([.,]-)?\s*(₺|try|tl\.?|lira)?$/gi;

/** Returns the index of the decimal separator in `text`, or its length when it has none. */
function findDecimalIndex(text, ambiguousDecimalSeparators) {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text[index];
  const isRepeated = text.indexOf(separator) !== index;
  const isGrouping =
    AMBIGUOUS_PATTERN.test(text) &&
    !ambiguousDecimalSeparators.includes(separator);
  return index === -1 || isRepeated || isGrouping ? text.length : index;
}

/** Parses `input` to an integer count of 10^-decimals, so that no binary fraction is rounded. */
function parseScaled(
  input,
  {units, decimals, ambiguousDecimalSeparators = []},
) {
  const spacedText = input.trim().replace(units, '').trim();
  const text = spacedText.replace(/[\s'’]/g, '');
  if (text === '') {
    return {value: null};
  }
  if (/^[-−]/.test(text)) {
    return {error: {code: 'negativeNumber'}};
  }
  if (!/^[\d.,]+$/.test(text) || !/\d/.test(text)) {
    return INVALID_NUMBER;
  }
  const decimalIndex = findDecimalIndex(text, ambiguousDecimalSeparators);
  const whole = text.slice(0, decimalIndex);
  const fraction = text.slice(decimalIndex + 1);
  if (
    MISPLACED_SPACE_PATTERN.test(spacedText) ||
    (/\D/.test(whole) && !GROUPED_PATTERN.test(whole))
  ) {
    return INVALID_GROUPING;
  }
  if (fraction.length > decimals) {
    return {
      error:
        decimals === 0
          ? {code: 'notInteger'}
          : {code: 'tooManyDecimals', limit: decimals},
    };
  }
  return {
    value: Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0')),
  };
}

function parseDecimal(input, options) {
  const result = parseScaled(input, options);
  if (!result.value) {
    return result;
  }
  return Number.isSafeInteger(result.value)
    ? {value: result.value / 10 ** options.decimals}
    : INVALID_NUMBER;
}

/** Parses lira to kuruş. */
export function parseMoney(input) {
  const result = parseScaled(input, {units: CURRENCY_PATTERN, decimals: 2});
  return result.value > MAX_AMOUNT
    ? {error: {code: 'amountTooLarge', amount: MAX_AMOUNT}}
    : result;
}

export function parseTonnage(input) {
  if (/kg\s*$/i.test(input)) {
    const result = parseScaled(input, {units: /kg$/i, decimals: 0});
    return result.value ? {value: result.value / 1000} : result;
  }
  return parseDecimal(input, {
    units: /t(on(ne)?s?)?$/i,
    decimals: 3,
    ambiguousDecimalSeparators: ['.', ','],
  });
}

/** Returns the tonnes meant by a value that only makes sense as kilograms, or null. */
export const convertKilogramsToTonnage = value =>
  value > MAX_TONNAGE && value <= MAX_TONNAGE * 1000
    ? Math.round(value) / 1000
    : null;

export const parseQuantity = (input, language) =>
  parseDecimal(input, {
    units: /l(t|itres?)?\s*$/i,
    decimals: 3,
    ambiguousDecimalSeparators: [SEPARATORS[language].decimal],
  });

export const parsePercent = input =>
  parseDecimal(input, {
    units: /%/g,
    decimals: 2,
    ambiguousDecimalSeparators: ['.', ','],
  });

export const parseWholeNumber = input =>
  parseDecimal(input, {units: /km\s*$/i, decimals: 0});

function isSingleDeletion(longer, shorter) {
  return [...longer].some(
    (_, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter,
  );
}

/**
 * Removes group separators when one character inside a grouped number is deleted or inserted.
 * Otherwise a backspace would turn "38.000" into "38.00", which parses as 38.
 */
export function removeStaleGrouping(previousText, nextText, parse) {
  const isInsertion =
    isSingleDeletion(nextText, previousText) &&
    !nextText.startsWith(previousText);
  const {value} = parse(previousText);
  if (!value || !(isInsertion || isSingleDeletion(previousText, nextText))) {
    return nextText;
  }
  const groupSeparator = ['.', ','].find(
    separator =>
      previousText.slice(0, -1).includes(separator) &&
      parse(previousText.split(separator).join('')).value === value,
  );
  return groupSeparator ? nextText.split(groupSeparator).join('') : nextText;
}
