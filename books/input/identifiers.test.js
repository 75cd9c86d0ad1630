import {
  isValidTaxNumber,
  normalizeEmail,
  normalizePlate,
  normalizeTaxNumber,
  toPlateKey,
} from './identifiers.js';

test.each([
  ['34abc123', '34 ABC 123'],
  [' 34-abc-123 ', '34 ABC 123'],
  ['35 izm 07', '35 IZM 07'],
  ['m-ab  1234', 'M-AB 1234'],
])('normalizePlate turns %j into %j', (plate, expected) => {
  expect(normalizePlate(plate)).toBe(expected);
});

test('toPlateKey ignores case, spaces and hyphens', () => {
  expect(toPlateKey('m-ab 1234')).toBe(toPlateKey('MAB1234'));
});

test.each([' INFO@Firma.example ', 'İnfo@firma.example'])(
  'normalizeEmail lower-cases %j without Turkish rules',
  email => {
    expect(normalizeEmail(email)).toBe('info@firma.example');
  },
);

test.each([
  ['4540536920', true],
  ['17291716060', true],
  ['454 053 6920', true],
  ['4540536921', false],
  ['17291716061', false],
  ['DE123456789', false],
])('isValidTaxNumber(%j) is %j', (taxNumber, expected) => {
  expect(isValidTaxNumber(taxNumber)).toBe(expected);
});

test('normalizeTaxNumber keeps leading zeros', () => {
  expect(normalizeTaxNumber('001 234 5678')).toBe('0012345678');
});
