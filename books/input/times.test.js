import {parseTime} from './times.js';

test.each([
  ['14:30', '14:30'],
  ['9:05', '09:05'],
  ['14.30', '14:30'],
  ['14,30', '14:30'],
  [' 14 30 ', '14:30'],
  ['1430', '14:30'],
  ['930', '09:30'],
  ['9', '09:00'],
  ['14', '14:00'],
  ['0000', '00:00'],
  ['14:30:59', '14:30'],
  ['2:30 PM', '14:30'],
  ['12am', '00:00'],
  ['12 pm', '12:00'],
])('parseTime reads %j as %s', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

test.each(['', '24:00', '14:60', '9:5', '14300', '13 pm', 'noon'])(
  'parseTime rejects %j',
  text => {
    expect(parseTime(text)).toBeNull();
  },
);
