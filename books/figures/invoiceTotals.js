import {MAX_AMOUNT} from '../limits.js';
import {
  multiplyByPercent,
  multiplyByQuantity,
  multiplyByRatio,
  sumBy,
  sumLineTotals,
} from '../money.js';

/** Rounds the net once. VAT and stopaj derive from the rounded net, and `withheld` from the rounded VAT. */
export function calculateInvoiceTotals({
  lines,
  vatRate,
  withholdingNum,
  stopajRate,
}) {
  const net = sumLineTotals(lines);
  const vat = multiplyByPercent(net, vatRate);
  const withheld = multiplyByRatio(vat, withholdingNum, 10);
  const stopaj = multiplyByPercent(net, stopajRate);
  return {net, vat, withheld, stopaj, payable: net + vat - withheld - stopaj};
}

export const getTotalWithVat = ({net, vat}) => net + vat;

export const exceedsAmountLimit = totals =>
  getTotalWithVat(totals) > MAX_AMOUNT;

/** For display only: the net is not the sum of these rounded amounts. */
export const getLineAmount = ({unitPrice, qty}) =>
  multiplyByQuantity(unitPrice, qty);

/** Returns the net less the sum of the displayed line amounts. */
export const getRoundingDifference = ({lines, net}) =>
  net - sumBy(lines, getLineAmount);
