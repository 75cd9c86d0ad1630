import {
  getCashBook,
  getCountDifference,
  groupCashRowsByDay,
} from '@yolkasa/books/figures/cashBook';
import {getIncomeAndExpense} from '@yolkasa/books/figures/dashboard';
import {createSampleBooks} from '../support/sampleBooks.js';

let firm;

beforeEach(() => {
  firm = createSampleBooks('2027-05-20');
});

test('a period has its opening, in, out and closing', () => {
  firm.createRecord('cash-entries', {date: '2027-04-30', amount: 10_000});
  firm.createRecord('collections', {date: '2027-05-01', amount: 5000});
  firm.createRecord('fuel', {date: '2027-05-02', amount: 7000, paidCash: true});
  firm.createRecord('collections', {date: '2027-05-03', amount: 1});

  expect(
    getCashBook(firm.books, {from: '2027-05-01', to: '2027-05-02'}),
  ).toMatchObject({opening: 10_000, in: 5000, out: 7000, closing: 8000});
});

test("hiding a day's last row does not change its closing", () => {
  firm.createRecord('collections', {amount: 300});
  firm.createRecord('collections', {amount: 50});

  const days = groupCashRowsByDay(
    getCashBook(firm.books).rows,
    row => row.entry.amount === 300,
  );

  expect(days).toMatchObject([{closing: 350, rows: [{balance: 300}]}]);
});

test.each(['opening', 'bank', 'owner'])(
  'a manual entry with reason %s is not income',
  reason => {
    firm.createRecord('cash-entries', {reason});

    expect(getIncomeAndExpense(firm.books).income).toBe(0);
  },
);

test('the first count of an empty book is opening cash', () => {
  expect(getCountDifference(firm.books, 5000)).toEqual({
    direction: 'in',
    amount: 5000,
    reason: 'opening',
  });
});

test('a short count is an outflow of the difference', () => {
  firm.createRecord('cash-entries', {amount: 5000});

  expect(getCountDifference(firm.books, 4750)).toEqual({
    direction: 'out',
    amount: 250,
    reason: 'other',
  });
});

test('a cash cost added to an older trip follows the rows entered before it', () => {
  const trip = firm.createRecord('trips');
  firm.createRecord('collections', {amount: 500});
  firm.updateRecord('trips', trip.id, {
    costs: [{kind: 'toll', amount: 200, paidBy: 'cash'}],
  });

  expect(getCashBook(firm.books).rows.map(row => row.balance)).toEqual([
    300, 500,
  ]);
});
