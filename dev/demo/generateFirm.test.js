import {addDays} from '@yolkasa/books/days';
import {listOpenDebts} from '@yolkasa/books/figures/ageing';
import {getCashBook} from '@yolkasa/books/figures/cashBook';
import {getDashboard} from '@yolkasa/books/figures/dashboard';
import {listDuplicateFuelCosts} from '@yolkasa/books/figures/fuelMatches';
import {listRecentJobs} from '@yolkasa/books/figures/tripSuggestions';
import {CUSTOMER_PROFILES, DRIVERS, VEHICLES} from './demoFirm.js';
import {generateFirm} from './generateFirm.js';

describe.each(['2027-01-01', '2028-02-29', '2029-08-12'])(
  'the demo firm generated on %s',
  today => {
    const {books} = generateFirm({today});

    test.each([
      ['invoices', {status: 'void'}],
      ['collections', {chequeStatus: 'bounced'}],
      ['collections', {chequeStatus: 'held', dueDate: addDays(today, 1)}],
      ['trips', {status: 'cancelled'}],
      ['trips', {status: 'completed'}],
      ['trips', {status: 'invoiced'}],
      ['trips', {status: 'planned', date: addDays(today, 2)}],
      ['debits', {reason: 'charge'}],
      ['fuel', {partial: true}],
      ['customers', {archived: true}],
    ])('has %s with %j', (type, fields) => {
      expect(books.list(type)).toContainEqual(expect.objectContaining(fields));
    });

    test('has a part-paid invoice', () => {
      const partPaidDebts = books
        .list('customers')
        .flatMap(({id}) => listOpenDebts(books, id))
        .filter(
          ({entry, outstanding}) =>
            entry?.category === 'invoice' && outstanding < entry.amount,
        );
      expect(partPaidDebts).not.toEqual([]);
    });

    test('has exactly one fuel cost entered twice', () => {
      expect(listDuplicateFuelCosts(books, today)).toHaveLength(1);
    });

    test('has İzmir to Bursa as its latest job', () => {
      expect(listRecentJobs(books)[0]).toMatchObject({
        origin: 'İzmir',
        destination: 'Bursa',
      });
    });

    test('never overdraws the cash box', () => {
      expect(
        getCashBook(books, {}).rows.filter(row => row.balance < 0),
      ).toEqual([]);
    });
  },
);

test.each(['2027-02-08', '2028-11-08'])(
  "the month's net is positive after its first week, on %s",
  today => {
    expect(
      getDashboard(generateFirm({today}).books, today).net,
    ).toBeGreaterThan(0);
  },
);

test('a short history with one vehicle and one customer skips the earlier scenarios', () => {
  const {books} = generateFirm({
    today: '2027-03-20',
    firstDay: '2027-03-10',
    vehicles: VEHICLES.slice(0, 1),
    drivers: DRIVERS.slice(0, 1),
    customerProfiles: CUSTOMER_PROFILES.slice(0, 1),
  });
  expect(books.list('customers')).toHaveLength(1);
});
