// Normalization of typed plates, e-mail addresses and tax numbers.
import {foldText} from '../text.js';

/** The form in which plates are compared: no case, spaces or punctuation. */
export const toPlateKey = plate =>
  foldText(plate)
    .toUpperCase()
    .replace(/[\s.\-–—]/g, '');

export function normalizePlate(plate) {
  const turkishParts = /^(\d{2})([A-Z]{1,3})(\d{2,5})$/.exec(toPlateKey(plate));
  return turkishParts
    ? turkishParts.slice(1).join(' ')
    : plate.trim().replace(/\s+/g, ' ').toUpperCase();
}

// A Turkish keyboard capitalizes "i" as "İ", which toLowerCase() would turn into two code points.
export const normalizeEmail = email =>
  email.trim().replace(/İ/g, 'i').toLowerCase();

export const normalizeTaxNumber = taxNumber =>
  /^\d[\d\s.-]*$/.test(taxNumber) ? taxNumber.replace(/\D/g, '') : taxNumber;

function isValidVkn(digits) {
  const checksum = digits.slice(0, 9).reduce((total, digit, index) => {
    const shifted = (digit + 9 - index) % 10;
    return total + (shifted === 9 ? 9 : (shifted * 2 ** (9 - index)) % 9);
  }, 0);
  return (10 - (checksum % 10)) % 10 === digits[9];
}

function isValidTckn(digits) {
  const oddSum = digits[0] + digits[2] + digits[4] + digits[6] + digits[8];
  const evenSum = digits[1] + digits[3] + digits[5] + digits[7];
  return (
    digits[0] !== 0 &&
    (oddSum * 7 + evenSum * 9) % 10 === digits[9] &&
    (oddSum + evenSum + digits[9]) % 10 === digits[10]
  );
}

/** Verifies the check digits of a 10-digit VKN or an 11-digit TCKN. */
export function isValidTaxNumber(taxNumber) {
  const text = normalizeTaxNumber(taxNumber.trim());
  if (!/^\d{10,11}$/.test(text)) {
    return false;
  }
  const digits = [...text].map(Number);
  return digits.length === 10 ? isValidVkn(digits) : isValidTckn(digits);
}
