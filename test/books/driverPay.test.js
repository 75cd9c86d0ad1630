import {previewSalaries} from '@yolkasa/books/figures/salaryPreview';
import {summarizeMovements} from '@yolkasa/books/figures/settlement';
import {getStatement} from '@yolkasa/books/figures/statement';
import {suggestPaymentKind} from '@yolkasa/books/figures/transfers';
import {createSampleBooks} from '../support/sampleBooks.js';

const SALARY = 3_000_000;

let firm;

beforeEach(() => {
  firm = createSampleBooks('2027-05-20');
});

const updateDriver = fields =>
  firm.updateRecord('drivers', firm.driver.id, fields);

test.each([
  ['a raise', {monthlySalary: 2 * SALARY}],
  ['archiving', {archived: true}],
])(
  '%s does not change a month that began before it was posted',
  (description, fields) => {
    updateDriver({monthlySalary: SALARY});
    firm.startDay('2027-06-03');
    updateDriver(fields);
    expect(firm.books.list('salaries')).toMatchObject([
      {date: '2027-06-01', amount: SALARY},
    ]);
  },
);

test('the preview of an earlier first month leaves out a month with a typed salary', () => {
  firm.createRecord('salaries', {
    driverId: firm.driver.id,
    date: '2027-04-15',
    amount: 100,
  });
  const draft = {...firm.driver, monthlySalary: SALARY, salaryFrom: '2027-03'};
  expect(previewSalaries(firm.books, draft, firm.today)).toEqual({
    months: ['2027-03', '2027-05'],
    total: 6_000_000,
    nextDate: '2027-06-01',
  });
});

test("a month's settlement sums each kind of movement", () => {
  const party = {partyType: 'driver', partyId: firm.driver.id};
  const transfer = {...party, date: firm.today, method: 'cash'};
  updateDriver({monthlySalary: SALARY, salaryFrom: '2027-04'});
  const trip = firm.createRecord('trips', {
    costs: [{kind: 'toll', amount: 20_000, paidBy: 'driver'}],
  });
  firm.runAction('trips', trip.id, 'complete');
  firm.createRecord('fuel', {amount: 500_000, driverId: firm.driver.id});
  firm.createRecord('payments', {
    ...transfer,
    kind: 'advance',
    amount: 100_000,
  });
  firm.createRecord('payments', {...transfer, kind: 'payout', amount: SALARY});
  firm.createRecord('collections', {...transfer, amount: 30_000});

  const {rows} = getStatement(firm.books, {...party, from: '2027-05-01'});
  expect(summarizeMovements(rows)).toEqual([
    {kind: 'salary', count: 1, amount: SALARY},
    {kind: 'earning', count: 1, amount: 150_000},
    {kind: 'reimbursement', count: 2, amount: 520_000},
    {kind: 'advance', count: 1, amount: -100_000},
    {kind: 'payout', count: 1, amount: -SALARY},
    {kind: 'collection', count: 1, amount: 30_000},
  ]);
});

test.each([
  [0, null, 'advance'],
  [50_000, null, 'payout'],
  [50_000, 50_000, 'payout'],
  [50_000, 50_001, 'advance'],
])(
  'with %d owed, a payment of %s defaults to %s',
  (openingBalance, amount, expected) => {
    updateDriver({openingBalance});
    expect(
      suggestPaymentKind(firm.books, {partyId: firm.driver.id, amount}),
    ).toBe(expected);
  },
);
