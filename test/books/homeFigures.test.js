import {addDays, getPeriod} from '@yolkasa/books/days';
import {getCashBook} from '@yolkasa/books/figures/cashBook';
import {getDashboard} from '@yolkasa/books/figures/dashboard';
import {
  buildHomeSummary,
  getHomeSummary,
  getHomeTotals,
} from '@yolkasa/books/figures/homeSummary';
import {getPayables, getReceivables} from '@yolkasa/books/figures/openBalances';
import {getPeriodEntries} from '@yolkasa/books/figures/periodEntries';
import {getPeriodReport} from '@yolkasa/books/figures/periodReport';
import {getStatement} from '@yolkasa/books/figures/statement';
import {getToDo} from '@yolkasa/books/figures/toDo';
import {sumAmounts, sumBy} from '@yolkasa/books/money';
import {PARTY_RECORD_TYPES} from '@yolkasa/books/records/parties';
import {generateFirm} from '../../dev/demo/generateFirm.js';
import {createSampleBooks} from '../support/sampleBooks.js';

const TODAY = '2027-05-20';

describe('on the demo firm, Home agrees with', () => {
  const {books} = generateFirm({today: TODAY});
  const summary = getHomeSummary(books, TODAY);
  const month = getPeriod('month', TODAY);

  const sumStatements = (partyType, sign) =>
    sumBy(books.list(PARTY_RECORD_TYPES[partyType]), ({id}) => {
      const {opening, rows} = getStatement(books, {partyType, partyId: id});
      return Math.max(
        sign * (opening + sumBy(rows, row => row.entry.effect)),
        0,
      );
    });

  test("the report's vehicle table", () => {
    const {allVehicles, netAdjustments} = getPeriodReport(books, month);
    expect(allVehicles.profit + sumAmounts(netAdjustments)).toBe(summary.net);
  });

  test("the report's expense categories", () => {
    expect(sumAmounts(getPeriodReport(books, month).categories)).toBe(
      summary.expense,
    );
  });

  test.each(['income', 'expense'])('the list of %s entries', kind => {
    expect(getPeriodEntries(books, {kind, ...month}).total).toBe(summary[kind]);
  });

  test('the statements', () => {
    expect(summary).toMatchObject({
      receivables: sumStatements('customer', 1),
      payables:
        sumStatements('driver', 1) +
        sumStatements('supplier', 1) +
        sumStatements('customer', -1),
    });
  });

  test('the lists of open balances', () => {
    expect(summary).toMatchObject({
      receivables: getReceivables(books, TODAY).total,
      payables: getPayables(books, TODAY).total,
    });
  });

  test('the cash book', () => {
    expect(
      sumBy(getCashBook(books, {}).rows, row => row.entry.cashEffect),
    ).toBe(summary.cash);
  });

  test.each([0, 1, 12, 45, 400])(
    'the books %i days after its totals were stored',
    dayCount => {
      const storedTotals = JSON.parse(
        JSON.stringify(getHomeTotals(books, TODAY)),
      );
      const day = addDays(TODAY, dayCount);
      const {rows, overdue} = getReceivables(books, day);

      expect(buildHomeSummary(storedTotals, day)).toMatchObject({
        ...getDashboard(books, day),
        overdue,
        debtorCount: rows.length,
        overdueDebtorCount: rows.filter(row => row.overdue > 0).length,
      });
    },
  );
});

describe('the summary', () => {
  test('counts a customer who overpaid as a payable', () => {
    const {books, createRecord} = createSampleBooks(TODAY);
    createRecord('collections', {amount: 500_000});
    expect(getHomeSummary(books, TODAY)).toMatchObject({
      receivables: 0,
      payables: 500_000,
      creditorCounts: {customer: 1, driver: 0, supplier: 0},
    });
  });

  test('counts a debt as overdue from the day after its due date', () => {
    const {books, createRecord} = createSampleBooks(TODAY);
    createRecord('debits', {date: '2027-04-19', amount: 100_000});
    createRecord('debits', {date: '2027-04-20', amount: 200_000});
    expect(getHomeSummary(books, TODAY)).toMatchObject({
      receivables: 300_000,
      overdue: 100_000,
      overdueDebtorCount: 1,
    });
  });
});

describe('the to-do list', () => {
  test('gives the total and age of the completed trips', () => {
    const {books, createRecord, runAction} = createSampleBooks(TODAY);
    createRecord('trips', {date: '2027-05-01'});
    for (const date of ['2027-05-18', '2027-05-14']) {
      runAction('trips', createRecord('trips', {date}).id, 'complete');
    }
    expect(getToDo(books, TODAY).uninvoicedTrips).toEqual({
      count: 2,
      total: 2_000_000,
      oldestAgeDays: 6,
    });
  });

  test('has the held cheques that are late or due within seven days', () => {
    const {books, createRecord} = createSampleBooks(TODAY);
    for (const dueDate of ['2027-05-28', '2027-05-27', '2027-05-10']) {
      createRecord('collections', {method: 'cheque', dueDate});
    }
    createRecord('collections', {method: 'cheque', chequeStatus: 'cleared'});
    expect(
      getToDo(books, TODAY).dueCheques.cheques.map(cheque => cheque.dueDate),
    ).toEqual(['2027-05-10', '2027-05-27']);
  });
});
