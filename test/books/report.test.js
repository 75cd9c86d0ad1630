import {addDays, getPeriod} from '@yolkasa/books/days';
import {getPeriodReport} from '@yolkasa/books/figures/periodReport';
import {getReport} from '@yolkasa/books/figures/report';
import {
  getChartAxis,
  listChartPeriods,
} from '@yolkasa/books/figures/reportChart';
import {getVehicleProfit} from '@yolkasa/books/figures/vehicleProfit';
import {sumAmounts} from '@yolkasa/books/money';
import fc from 'fast-check';
import {createRandomBooks} from '../support/randomBooks.js';
import {createSampleBooks} from '../support/sampleBooks.js';
import {VEHICLE_FIELDS} from '../support/sampleRecords.js';

const TODAY = '2027-05-20';
const APRIL = {from: '2027-04-01', to: '2027-04-30'};
const MAY = {from: '2027-05-01', to: '2027-05-31'};

let firm;
beforeEach(() => {
  firm = createSampleBooks(TODAY);
});

const createCompletedTrip = fields =>
  firm.runAction('trips', firm.createRecord('trips', fields).id, 'complete');

const issueInvoice = fields =>
  firm.createRecord('invoices', {
    customerId: firm.customer.id,
    date: TODAY,
    lines: [{description: 'Navlun', qty: 1, unitPrice: 1_000_000}],
    ...fields,
  });

describe('vehicle profit', () => {
  const getMayProfit = () => getVehicleProfit(firm.books, firm.vehicle.id, MAY);

  test('is freight less trip costs less fuel', () => {
    createCompletedTrip({costs: [{kind: 'toll', amount: 200_000}]});
    firm.createRecord('fuel', {amount: 300_000});
    expect(getMayProfit()).toEqual({
      vehicleId: firm.vehicle.id,
      freight: 1_000_000,
      tripCosts: 200_000,
      fuel: 300_000,
      profit: 500_000,
    });
  });

  test('counts a fuel entry that a trip links to once', () => {
    const {id} = firm.createRecord('fuel', {amount: 300_000});
    createCompletedTrip({
      costs: [{kind: 'fuel', amount: 300_000, fuelEntryId: id}],
    });
    expect(getMayProfit().profit).toBe(700_000);
  });

  test('leaves out planned, cancelled and earlier trips', () => {
    firm.createRecord('trips');
    firm.runAction('trips', firm.createRecord('trips').id, 'cancel');
    createCompletedTrip({date: APRIL.to});
    expect(getMayProfit().freight).toBe(0);
  });
});

describe('report periods', () => {
  test('run oldest first and include empty ones', () => {
    createCompletedTrip();
    expect(
      getReport(firm.books, {group: 'month', from: APRIL.from, to: MAY.to})
        .periods,
    ).toEqual([
      {start: '2027-04-01', income: 0, expense: 0},
      {start: '2027-05-01', income: 1_000_000, expense: 150_000},
    ]);
  });

  test('start a week on Monday, across a year end', () => {
    ['2026-12-31', '2027-01-03', '2027-01-04'].forEach(date =>
      createCompletedTrip({date}),
    );
    expect(
      getReport(firm.books, {
        group: 'week',
        from: '2026-12-30',
        to: '2027-01-04',
      }).periods,
    ).toMatchObject([
      {start: '2026-12-28', income: 2_000_000},
      {start: '2027-01-04', income: 1_000_000},
    ]);
  });

  test('sum only the days inside the range', () => {
    ['2027-05-09', '2027-05-10', '2027-05-13'].forEach(date =>
      createCompletedTrip({date}),
    );
    expect(
      getReport(firm.books, {
        group: 'month',
        from: '2027-05-10',
        to: '2027-05-12',
      }).periods,
    ).toMatchObject([{start: '2027-05-01', income: 1_000_000}]);
  });
});

describe('the footer', () => {
  test("brings the vehicles' total to the net on random books", () => {
    const property = fc.property(fc.integer({min: 1, max: 1_000_000}), seed => {
      const {books} = createRandomBooks({seed, today: TODAY, changeCount: 150});
      for (let daysAgo = 0; daysAgo < 85; daysAgo += 3) {
        for (const group of ['day', 'week', 'month']) {
          const {allVehicles, netAdjustments, net} = getPeriodReport(
            books,
            getPeriod(group, addDays(TODAY, -daysAgo)),
          );
          expect(allVehicles.profit + sumAmounts(netAdjustments)).toBe(net);
        }
      }
    });
    fc.assert(property, {seed: 624, numRuns: 20});
  });

  test('shows a cost paid in the month after its trip in both months', () => {
    createCompletedTrip({
      date: APRIL.to,
      costs: [{kind: 'toll', amount: 200_000, paidBy: 'bank', date: MAY.from}],
    });
    expect(getPeriodReport(firm.books, APRIL).netAdjustments).toEqual([
      {name: 'defaultDriverPay', amount: -150_000},
      {name: 'costsPaidInOtherPeriods', amount: 200_000},
    ]);
    expect(getPeriodReport(firm.books, MAY).netAdjustments).toEqual([
      {name: 'otherTripCosts', amount: -200_000},
    ]);
  });
});

describe('the period report', () => {
  test('ranks expense categories with their shares', () => {
    createCompletedTrip({costs: [{kind: 'toll', amount: 250_000}]});
    firm.createRecord('fuel', {amount: 600_000});
    expect(getPeriodReport(firm.books, MAY).categories).toEqual([
      {key: 'fuel', amount: 600_000, percent: 60},
      {key: 'toll', amount: 250_000, percent: 25},
      {key: 'driverPay', amount: 150_000, percent: 15},
    ]);
  });

  test('leaves income without a customer out of the top customers', () => {
    createCompletedTrip();
    firm.createRecord('cash-entries', {reason: 'other', amount: 3_000_000});
    expect(getPeriodReport(firm.books, MAY).topCustomers).toMatchObject([
      {title: 'Akın Lojistik', amount: 1_000_000},
    ]);
  });

  test("sums the taxes of the period's issued invoices only", () => {
    issueInvoice({stopajRate: 5});
    issueInvoice({date: APRIL.to});
    firm.runAction('invoices', issueInvoice().id, 'void');
    expect(getPeriodReport(firm.books, MAY).taxes).toEqual({
      invoiceCount: 1,
      net: 1_000_000,
      vat: 200_000,
      withheld: 40_000,
      vatAfterWithholding: 160_000,
      stopaj: 50_000,
    });
  });

  test("is not empty when it only invoices an earlier period's trip", () => {
    const {id} = createCompletedTrip({date: APRIL.to});
    issueInvoice({
      lines: [
        {description: 'Navlun', qty: 1, unitPrice: 1_000_000, tripId: id},
      ],
    });
    expect(getPeriodReport(firm.books, MAY)).toMatchObject({
      income: 0,
      isEmpty: false,
    });
  });

  test('lists 8 of 100 vehicles and sums the others', () => {
    for (let index = 0; index < 100; index++) {
      const {id} = firm.createRecord('vehicles', {
        ...VEHICLE_FIELDS,
        plate: `34 YK ${100 + index}`,
      });
      createCompletedTrip({vehicleId: id});
    }
    const {topVehicles, otherVehicles} = getPeriodReport(firm.books, MAY);
    expect(topVehicles).toHaveLength(8);
    expect(otherVehicles).toMatchObject({count: 92, profit: 92_000_000});
  });
});

describe('the chart', () => {
  test.each([
    ['2027-05-20', '2027-03-01'],
    ['2027-03-01', '2027-03-01'],
    ['2027-02-28', '2026-12-01'],
  ])('shows %s on the page that starts on %s', (day, firstDay) => {
    const periods = listChartPeriods(firm.books, {
      group: 'month',
      day,
      today: TODAY,
      count: 3,
    });
    expect(periods[0].from).toBe(firstDay);
  });

  test.each([
    [0, [0, 1_000, 2_000, 3_000]],
    [75_000_000, [0, 250_000, 500_000, 750_000]],
    [75_000_001, [0, 300_000, 600_000, 900_000]],
  ])('covers %i kuruş with the ticks %j', (expense, tickLiras) => {
    expect(getChartAxis([{income: 0, expense}]).tickLiras).toEqual(tickLiras);
  });
});
