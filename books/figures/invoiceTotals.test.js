import fc from 'fast-check';
import {
  calculateInvoiceTotals,
  getRoundingDifference,
} from './invoiceTotals.js';

const calculateTotals = (lines, rates) =>
  calculateInvoiceTotals({
    lines,
    vatRate: 20,
    withholdingNum: 2,
    stopajRate: 0,
    ...rates,
  });

test('three lines of ₺100.03 at 20% have ₺60.02 VAT', () => {
  const lines = Array(3).fill({qty: 1, unitPrice: 10_003});
  expect(calculateTotals(lines).vat).toBe(6_002);
});

test('16.060 t at ₺912.25 is ₺14,650.74', () => {
  expect(calculateTotals([{qty: 16.06, unitPrice: 91_225}]).net).toBe(
    1_465_074,
  );
});

test('the payable is the net and VAT less withholding and stopaj', () => {
  expect(
    calculateTotals([{qty: 1, unitPrice: 1_000_000}], {stopajRate: 2.5}),
  ).toEqual({
    net: 1_000_000,
    vat: 200_000,
    withheld: 40_000,
    stopaj: 25_000,
    payable: 1_135_000,
  });
});

test('the rounding difference reconciles the displayed lines with the net', () => {
  const lines = Array(2).fill({qty: 16.06, unitPrice: 91_225});
  const {net} = calculateTotals(lines);
  expect(net).toBe(2_930_147);
  expect(getRoundingDifference({lines, net})).toBe(-1);
});

/** Rounds half-up by reading decimal digits, so that it shares no arithmetic with money.js. */
function roundDecimalDigits(scaledValue, decimalCount) {
  const digits = String(scaledValue).padStart(decimalCount + 1, '0');
  const carry = digits.at(-decimalCount) >= '5' ? 1n : 0n;
  return BigInt(digits.slice(0, -decimalCount)) + carry;
}

function calculateExpectedTotals(input) {
  const exactNet = input.lines
    .map(line => BigInt(line.thousandths) * BigInt(line.unitPrice))
    .reduce((total, product) => total + product);
  const net = roundDecimalDigits(exactNet, 3);
  const vat = roundDecimalDigits(net * BigInt(input.vatRate), 2);
  const withheld = roundDecimalDigits(vat * BigInt(input.withholdingNum), 1);
  const stopaj = roundDecimalDigits(net * BigInt(input.stopajBasisPoints), 4);
  return {
    net: Number(net),
    vat: Number(vat),
    withheld: Number(withheld),
    stopaj: Number(stopaj),
    payable: Number(net + vat - withheld - stopaj),
  };
}

const createLineArbitrary = (maxThousandths, maxUnitPrice) =>
  fc.record({
    thousandths: fc.integer({min: 1, max: maxThousandths}),
    unitPrice: fc.integer({min: 1, max: maxUnitPrice}),
  });

const inputArbitrary = fc.record({
  lines: fc.array(
    fc.oneof(
      createLineArbitrary(40_000, 200_000),
      createLineArbitrary(2_000, 4_000_000_000),
      createLineArbitrary(999_999_999_000, 8),
    ),
    {minLength: 1, maxLength: 10},
  ),
  vatRate: fc.constantFrom(0, 1, 10, 20),
  withholdingNum: fc.integer({min: 0, max: 10}),
  stopajBasisPoints: fc.integer({min: 0, max: 10_000}),
});

test('the totals equal an independent exact calculation', () => {
  fc.assert(
    fc.property(inputArbitrary, input => {
      const totals = calculateInvoiceTotals({
        ...input,
        lines: input.lines.map(line => ({
          ...line,
          qty: line.thousandths / 1000,
        })),
        stopajRate: input.stopajBasisPoints / 100,
      });
      expect(totals).toEqual(calculateExpectedTotals(input));
    }),
    {seed: 624, numRuns: 3000},
  );
});
