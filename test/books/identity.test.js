import {addDays} from '@yolkasa/books/days';
import fc from 'fast-check';
import {generateFirm} from '../../dev/demo/generateFirm.js';
import {evaluateIdentity} from '../support/accountingIdentity.js';
import {createRandomBooks} from '../support/randomBooks.js';

const TODAY = '2027-01-20';

test('the accounting identity holds at every date after any sequence of changes', () => {
  const property = fc.property(fc.integer({min: 1, max: 1_000_000}), seed => {
    const {books} = createRandomBooks({seed, today: TODAY, changeCount: 150});
    for (let day = addDays(TODAY, -85); day <= TODAY; day = addDays(day, 1)) {
      const {netAssets, equity} = evaluateIdentity(books, day);
      expect(netAssets).toBe(equity);
    }
  });
  fc.assert(property, {seed: 624, numRuns: 30});
});

test.each(['2027-01-01', '2028-02-29', '2029-08-31'])(
  'the demo firm generated on %s balances',
  today => {
    const {netAssets, equity} = evaluateIdentity(
      generateFirm({today}).books,
      today,
    );
    expect(netAssets).toBe(equity);
  },
);
