import {formatIban, isValidIban} from './iban.js';

test.each([
  ['TR33 0006 1005 1978 6457 8413 26', true],
  ['tr330006100519786457841326', true],
  ['GB82 WEST 1234 5698 7654 32', true],
  ['TR33 0006 1005 1978 6457 8413 62', false],
  ['TR33 0006 1005 1978 6457 8413', false],
  ['', false],
])('isValidIban(%j) is %s', (text, expected) => {
  expect(isValidIban(text)).toBe(expected);
});

test('formatIban groups in fours', () => {
  expect(formatIban(' tr33-00061005197864578413 26')).toBe(
    'TR33 0006 1005 1978 6457 8413 26',
  );
});
