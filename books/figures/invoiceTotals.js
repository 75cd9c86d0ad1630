import {multiplyByPercent, multiplyByRatio, sumLineTotals} from '../money.js';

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
