import {
  addDays,
  addMonths,
  countDaysBetween,
  getPeriod,
  isValidDay,
  toDay,
} from './days.js';

test.each([
  ['2026-12-31T20:59:59Z', '2026-12-31'],
  ['2026-12-31T21:30:00Z', '2027-01-01'],
])('the instant %s is %s in Istanbul', (instant, expected) => {
  expect(toDay(instant)).toBe(expected);
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-1-1', false],
  ['01.01.2027', false],
])('isValidDay(%j) is %j', (text, expected) => {
  expect(isValidDay(text)).toBe(expected);
});

test.each([
  ['week', '2027-01-03', 0, {from: '2026-12-28', to: '2027-01-03'}],
  ['week', '2027-01-04', 0, {from: '2027-01-04', to: '2027-01-10'}],
  ['month', '2028-03-31', -1, {from: '2028-02-01', to: '2028-02-29'}],
  ['day', '2027-01-01', -1, {from: '2026-12-31', to: '2026-12-31'}],
])('getPeriod(%j, %j, %i)', (group, day, offset, expected) => {
  expect(getPeriod(group, day, offset)).toEqual(expected);
});

test('addMonths crosses a year', () => {
  expect(addMonths('2026-12', 1)).toBe('2027-01');
});

test('countDaysBetween is the inverse of addDays across a daylight-saving change', () => {
  expect(countDaysBetween('2027-03-01', addDays('2027-03-01', 45))).toBe(45);
});
