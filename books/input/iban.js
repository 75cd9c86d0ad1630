const TURKISH_IBAN_LENGTH = 26;

const removeSeparators = text => text.replace(/[\s.-]/g, '').toUpperCase();

/** Groups the characters in fours, as banks print them. */
export const formatIban = text =>
  removeSeparators(text).replace(/.{4}(?=.)/g, '$& ');

/** Verifies the ISO 13616 check digits. */
export function isValidIban(text) {
  const iban = removeSeparators(text);
  if (
    !/^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/.test(iban) ||
    (iban.startsWith('TR') && iban.length !== TURKISH_IBAN_LENGTH)
  ) {
    return false;
  }
  const digits = (iban.slice(4) + iban.slice(0, 4)).replace(/[A-Z]/g, letter =>
    parseInt(letter, 36),
  );
  return (
    [...digits].reduce(
      (remainder, digit) => (remainder * 10 + Number(digit)) % 97,
      0,
    ) === 1
  );
}
