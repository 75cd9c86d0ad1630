import {getAgeing} from '@yolkasa/books/figures/ageing';
import {getStatement} from '@yolkasa/books/figures/statement';
import {createSampleBooks} from '../support/sampleBooks.js';

let firm;

beforeEach(() => {
  firm = createSampleBooks('2027-05-20');
});

const readStatement = range =>
  getStatement(firm.books, {
    partyType: 'customer',
    partyId: firm.customer.id,
    ...range,
  });
const readAgeing = (today = firm.today) =>
  getAgeing(firm.books, firm.customer.id, today);

test('rows of one day run in the order in which they were entered', () => {
  firm.createRecord('debits', {date: '2027-05-02', amount: 1000});
  firm.createRecord('debits', {date: '2027-05-01', amount: 10_000});
  firm.createRecord('collections', {date: '2027-05-01', amount: 3000});
  firm.createRecord('debits', {date: '2027-05-01', amount: 500});

  expect(readStatement().rows.map(row => row.balance)).toEqual([
    8500, 7500, 7000, 10_000,
  ]);
});

test('a filtered statement opens with the sum of everything earlier', () => {
  firm.createRecord('debits', {date: '2027-01-31', amount: 500_000});
  firm.createRecord('debits', {date: '2027-03-01', amount: 100});

  expect(readStatement({from: '2027-02-01', to: '2027-02-28'})).toEqual({
    opening: 500_000,
    closing: 500_000,
    rows: [],
  });
});

describe('ageing', () => {
  test.each([
    ['2027-01-31', 'notDue'],
    ['2027-02-01', 'days1To30'],
    ['2027-03-02', 'days1To30'],
    ['2027-03-03', 'days31To60'],
    ['2027-04-02', 'days61To90'],
    ['2027-05-01', 'days61To90'],
    ['2027-05-02', 'over90'],
  ])('on %s a 30-day debit of 1 January is in %s', (today, bucket) => {
    firm.createRecord('debits', {date: '2027-01-01', amount: 700});

    expect(readAgeing(today).buckets[bucket]).toBe(700);
  });

  test('a collection settles the oldest debt first', () => {
    firm.createRecord('debits', {date: '2027-01-01', amount: 1000});
    firm.createRecord('debits', {date: '2027-05-10', amount: 400});
    firm.createRecord('collections', {amount: 400});

    expect(readAgeing()).toMatchObject({overdue: 600, notDue: 400});
  });

  test('an opening balance is overdue from the day after it was entered', () => {
    firm.updateRecord('customers', firm.customer.id, {openingBalance: 900});

    expect([readAgeing().overdue, readAgeing('2027-05-21').overdue]).toEqual([
      0, 900,
    ]);
  });

  test('a bounced cheque is due at once', () => {
    firm.createRecord('debits', {date: '2027-05-10', amount: 800});
    firm.createRecord('collections', {
      date: '2027-05-11',
      amount: 800,
      method: 'cheque',
      chequeStatus: 'bounced',
      settledOn: '2027-05-19',
    });

    expect(readAgeing()).toMatchObject({overdue: 800, notDue: 0});
  });
});
