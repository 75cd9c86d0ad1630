import {expect, getToday, test} from '../support/fixtures.js';

// Expected values come from the formulas in docs/figures.md, applied in lira to the records of createThreeMonths.
// The driver earns 1,500 a trip unless a driverPay line replaces it.
const EXPECTED_MONTHS = [
  {
    // Income 10,000 + 20,000. Expense 2,000 toll + 4,000 fuel + 2 × 1,500 pay.
    income: 30_000,
    expense: 9_000,
    net: '₺21,000.00',
    // 20,000 − 0 − 0, and 10,000 − 2,000 − 4,000.
    vehicles: ['06 TR 789₺20,000.00', '35 ABC 123₺4,000.00'],
  },
  {
    // Income 42,000 + 3,000 charge. Expense 12,000 fuel, counted once, + 2,500 pay + 3,500 repair.
    income: 45_000,
    expense: 18_000,
    net: '₺27,000.00',
    // 42,000 − 2,500 − 12,000.
    vehicles: ['35 ABC 123₺27,500.00'],
  },
  {
    // The planned trip and the collection are not income. Expense 500 other + 1,500 pay + 13,000 fuel.
    income: 6_000,
    expense: 15_000,
    net: '−₺9,000.00',
    // 6,000 − 500 − 0, and 0 − 0 − 13,000.
    vehicles: ['35 ABC 123₺5,500.00', '06 TR 789−₺13,000.00'],
  },
];

const BAR_COLORS = ['rgb(16, 55, 92)', 'rgb(242, 161, 84)'];

const formatLira = lira => `₺${lira.toLocaleString('en-GB')}.00`;

function getMonthStart(monthsAgo) {
  const [year, month] = getToday().split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 - monthsAgo))
    .toISOString()
    .slice(0, 10);
}

async function createThreeMonths(owner, firm) {
  const [first, second, third] = [2, 1, 0].map(getMonthStart);
  const {id: vehicleId} = await owner.create('/vehicles', {
    plate: '06 TR 789',
    type: 'Kamyon',
    startOdometer: 0,
  });

  await firm.createCompletedTrip({
    date: first,
    freightPrice: 1_000_000,
    costs: [{kind: 'toll', amount: 200_000}],
  });
  await firm.createFuelEntry({date: first, amount: 400_000});
  await firm.createCompletedTrip({
    date: first,
    freightPrice: 2_000_000,
    vehicleId,
  });

  const fuelEntry = await firm.createFuelEntry({
    date: second,
    amount: 1_200_000,
    odometer: 101_000,
  });
  await firm.createCompletedTrip({
    date: second,
    freightPrice: 4_200_000,
    costs: [
      {kind: 'fuel', amount: 1_200_000, fuelEntryId: fuelEntry.id},
      {kind: 'driverPay', amount: 250_000},
    ],
  });
  await firm.createDebit({date: second, amount: 300_000});
  await owner.create('/expenses', {
    date: second,
    amount: 350_000,
    category: 'repair',
    method: 'bank',
  });

  await firm.createCompletedTrip({
    date: third,
    freightPrice: 600_000,
    costs: [{kind: 'other', amount: 50_000}],
  });
  await firm.createFuelEntry({date: third, amount: 1_300_000, vehicleId});
  await firm.createTrip({date: third, freightPrice: 9_900_000});
  await firm.createCollection({date: third, amount: 100_000});
}

/** Returns the heights of the bars drawn, left to right, as fractions of the tallest. */
const measureBars = app =>
  app.getTestId('report-bars').evaluate((chart, colors) => {
    // A bar stands on the axis line, which makes up its lowest pixel.
    const axisThickness = 1;
    const heights = [...chart.querySelectorAll('div')]
      .filter(element =>
        colors.includes(getComputedStyle(element).backgroundColor),
      )
      .map(bar => bar.getBoundingClientRect().height)
      .filter(height => height > 0)
      .map(height => height + axisThickness);
    return heights.map(height => height / Math.max(...heights));
  }, BAR_COLORS);

test('check 12: monthly bars match the sums of the entries, and vehicle profits follow the formula', async ({
  app,
  owner,
  firm,
}) => {
  await createThreeMonths(owner, firm);
  await app.openAs(owner);
  await app.tap('Reports');
  await app.tapOption('Month');

  await expect
    .poll(() => measureBars(app))
    .toEqual(
      EXPECTED_MONTHS.flatMap(({income, expense}) => [income, expense]).map(
        lira => expect.closeTo(lira / 45_000),
      ),
    );
  for (const [index, expected] of EXPECTED_MONTHS.entries()) {
    const monthName = new Date(getMonthStart(2 - index)).toLocaleString(
      'en-GB',
      {month: 'long', timeZone: 'UTC'},
    );
    await app.tapOption(new RegExp(`^${monthName}`));
    await expect(app.getTestId('report-income')).toHaveText(
      formatLira(expected.income),
    );
    await expect(app.getTestId('report-expense')).toHaveText(
      formatLira(expected.expense),
    );
    await expect(app.getTestId('vehicle-profit-row')).toHaveText(
      expected.vehicles.map(text => new RegExp(`^${text}`)),
    );
    await expect(app.getTestId('report-net')).toHaveText(expected.net);
  }
});
