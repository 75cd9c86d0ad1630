import fc from 'fast-check';
import {insertSorted} from './sortedArray.js';

const compareNumbers = (first, second) => first - second;

test('items inserted in any order end up sorted', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(), {size: 'medium'}), numbers => {
      const items = [];
      numbers.forEach(number => insertSorted(items, number, compareNumbers));
      expect(items).toEqual([...numbers].sort(compareNumbers));
    }),
    {seed: 1},
  );
});
