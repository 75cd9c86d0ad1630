import fc from 'fast-check';
import {formatMoney, formatNumber, LANGUAGES} from '../format.js';
import {MAX_AMOUNT} from '../limits.js';
import {
  convertKilogramsToTonnage,
  parseMoney,
  parsePercent,
  parseQuantity,
  parseTonnage,
  parseWholeNumber,
  removeStaleGrouping,
} from './numbers.js';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 300};

describe('parseMoney', () => {
  test.each([
    ['38.000', 3_800_000],
    ['38,000', 3_800_000],
    ['38 000 TL', 3_800_000],
    ['38\u00a0000 tl.', 3_800_000],
    ['₺38.000,00', 3_800_000],
    ['38.000,-', 3_800_000],
    ['38.000.-TL', 3_800_000],
    ["38'000", 3_800_000],
    ['12,34', 1234],
    ['12.34', 1234],
    ['12,3', 1230],
    [',5', 50],
    ['12.', 1200],
    ['1.234.567', 123_456_700],
    ['1,234,567.89', 123_456_789],
    ['1.234.567,89', 123_456_789],
    ['', null],
    [' ₺ ', null],
  ])('reads %j as %j kuruş', (text, expected) => {
    expect(parseMoney(text)).toEqual({value: expected});
  });

  test.each([
    ['1.23.456', 'invalidGrouping'],
    ['12,34.56', 'invalidGrouping'],
    ['0,125', 'tooManyDecimals'],
    ['1234.567', 'tooManyDecimals'],
    ['-5', 'negativeNumber'],
    ['beş bin', 'invalidNumber'],
    ['1e5', 'invalidNumber'],
    ['1.000.000.000', 'amountTooLarge'],
    ['12 34', 'invalidGrouping'],
    ['5 TL 50', 'invalidNumber'],
  ])('rejects %j with %s', (text, code) => {
    expect(parseMoney(text).error).toMatchObject({code});
  });

  test('reads back every formatted amount', () => {
    const property = fc.property(
      fc.integer({min: 0, max: MAX_AMOUNT}),
      fc.constantFrom(...LANGUAGES),
      (amount, language) => {
        expect(parseMoney(formatMoney(amount, language))).toEqual({
          value: amount,
        });
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('parseTonnage', () => {
  test.each([
    ['24,500', 24.5],
    ['24.5', 24.5],
    ['24.500 t', 24.5],
    ['24 Ton', 24],
    ['24500', 24_500],
    ['24.500 kg', 24.5],
  ])('reads %j as %d', (text, expected) => {
    expect(parseTonnage(text)).toEqual({value: expected});
  });

  test.each([
    [24_500, 24.5],
    [201, 0.201],
    [200, null],
    [200_001, null],
  ])('offers %d as the tonnage %j', (value, expected) => {
    expect(convertKilogramsToTonnage(value)).toBe(expected);
  });
});

describe('parseQuantity', () => {
  test.each([
    ['60,250', 'tr', 60.25],
    ['1.200', 'tr', 1200],
    ['60.250', 'en', 60.25],
    ['1,200', 'en', 1200],
    ['60.25 lt', 'tr', 60.25],
    ['0.125', 'tr', 0.125],
  ])('reads %j in %s as %d', (text, language, expected) => {
    expect(parseQuantity(text, language)).toEqual({value: expected});
  });

  test('reads back every formatted quantity', () => {
    const property = fc.property(
      fc.integer({min: 0, max: 99_999_999}),
      fc.constantFrom(...LANGUAGES),
      (thousandths, language) => {
        expect(
          parseQuantity(formatNumber(thousandths / 1000, language), language),
        ).toEqual({value: thousandths / 1000});
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each(['100.500', '100,500', '100 500 km', '100500'])(
  'parseWholeNumber reads %j as 100500',
  text => {
    expect(parseWholeNumber(text)).toEqual({value: 100_500});
  },
);

test('parseWholeNumber rejects a fraction', () => {
  expect(parseWholeNumber('100,5').error).toEqual({code: 'notInteger'});
});

test.each(['%2,5', '2.5 %'])('parsePercent reads %j as 2.5', text => {
  expect(parsePercent(text)).toEqual({value: 2.5});
});

test.each([
  ['1.234.567', '1.234.56', 12_345_600],
  ['38.000', '38.00', 380_000],
  ['₺38,000.50', '₺38,00.50', 380_050],
  ['₺38,000.00', '₺38,5000.00', 38_500_000],
  ['12,34', '12,3', 1230],
  ['₺38,000.00', '7', 700],
])('editing %j to %j gives %i kuruş', (previousText, nextText, expected) => {
  expect(
    parseMoney(removeStaleGrouping(previousText, nextText, parseMoney)),
  ).toEqual({value: expected});
});
