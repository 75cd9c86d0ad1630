// Exact arithmetic on integer kuruş. Products use BigInt, since they can exceed 2^53.

export function assertInteger(value) {
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`Expected a safe integer, received ${value}`);
  }
  return value;
}

export function sumBy(items, getAmount) {
  let total = 0;
  for (const item of items) {
    total += getAmount(item);
  }
  return assertInteger(total);
}

export const sumAmounts = items => sumBy(items, item => item.amount);

/** Converts a quantity with up to 3 decimals (tonnes, litres) to integer thousandths. */
export const toThousandths = quantity => Math.round(quantity * 1000);

/** Divides two BigInts, rounding halves away from zero. `denominator` must be positive. */
function divideHalfUp(numerator, denominator) {
  const sign = numerator < 0n ? -1n : 1n;
  return Number(
    sign * ((2n * sign * numerator + denominator) / (2n * denominator)),
  );
}

/** Returns amount × numerator / denominator, rounded half-up. All three are integers. */
export const multiplyByRatio = (amount, numerator, denominator) =>
  divideHalfUp(BigInt(amount) * BigInt(numerator), BigInt(denominator));

export const multiplyByQuantity = (unitPrice, quantity) =>
  multiplyByRatio(unitPrice, toThousandths(quantity), 1000);

export const divideByQuantity = (amount, quantity) =>
  multiplyByRatio(amount, 1000, toThousandths(quantity));

/** Returns `rate` percent of `amount`. `rate` has up to 2 decimals. */
export const multiplyByPercent = (amount, rate) =>
  multiplyByRatio(amount, Math.round(rate * 100), 10_000);

/** Sums qty × unitPrice exactly and rounds the total once. */
export function sumLineTotals(lines) {
  const thousandths = lines.reduce(
    (total, line) =>
      total + BigInt(line.unitPrice) * BigInt(toThousandths(line.qty)),
    0n,
  );
  return divideHalfUp(thousandths, 1000n);
}
