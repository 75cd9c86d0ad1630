import {formatMoney} from './format.js';
import {multiplyByQuantity, multiplyByRatio, sumAmounts} from './money.js';

test('16.060 t × ₺912.25 is ₺14,650.74', () => {
  expect(multiplyByQuantity(91_225, 16.06)).toBe(1_465_074);
});

test.each([
  [5, 1],
  [4, 0],
  [15, 2],
  [-5, -1],
])('a tenth of %i rounds half-up to %i', (amount, expected) => {
  expect(multiplyByRatio(amount, 1, 10)).toBe(expected);
});

test('a product above 2^53 stays exact', () => {
  expect(multiplyByQuantity(99_999_999_999, 199.999)).toBe(19_999_899_999_800);
});

test('fractional kuruş throws', () => {
  expect(() => sumAmounts([{amount: 0.5}])).toThrow(RangeError);
});

test.each([
  [3_800_000, 'en', '₺38,000.00'],
  [3_800_000, 'tr', '₺38.000,00'],
  [-5, 'tr', '−₺0,05'],
  [-0, 'en', '₺0.00'],
])('formatMoney(%i, %j) is %s', (amount, language, expected) => {
  expect(formatMoney(amount, language)).toBe(expected);
});
