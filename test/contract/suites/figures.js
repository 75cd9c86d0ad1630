import {TODAY} from '../../support/testServer.js';
import {
  expectFieldError,
  expectRefusal,
  setUpFirm,
  appendQuery,
} from '../firm.js';

const listBalances = page => page.items.map(item => item.balance);

/** The statement and the cash book page, filter and carry balances alike. */
function defineAccountTests(firm, {getPath, addEntry}) {
  const readAccount = query => firm.read(appendQuery(getPath(), query));

  async function addFourEntries() {
    await addEntry('2027-05-11', 10);
    for (const amount of [100, -30, 5]) {
      await addEntry('2027-05-10', amount);
    }
  }

  test('runs the balance by date, then by entry', async () => {
    await addFourEntries();
    expect(listBalances(await readAccount())).toEqual([85, 75, 70, 100]);
  });

  test('carries the balance and the totals across pages', async () => {
    await addFourEntries();
    const {next} = await readAccount({limit: 2});
    const page = await readAccount({limit: 2, after: next});
    expect(page).toMatchObject({opening: 0, closing: 85, next: null});
    expect(listBalances(page)).toEqual([70, 100]);
  });

  test('opens with the sum of everything before `from`', async () => {
    await addEntry('2027-01-15', 500_000);
    expect(
      await readAccount({from: '2027-02-01', to: '2027-02-28'}),
    ).toMatchObject({opening: 500_000, closing: 500_000, items: []});
  });

  test('includes both `from` and `to`, and nothing later', async () => {
    await addFourEntries();
    const page = await readAccount({from: '2027-05-10', to: '2027-05-10'});
    expect(page).toMatchObject({opening: 0, closing: 75});
    expect(listBalances(page)).toEqual([75, 70, 100]);
  });

  test.each([
    ['from=2027-02-30', 'from', 'invalidDate'],
    ['from=2027-05-02&to=2027-05-01', 'to', 'endBeforeStart'],
    ['after=unknown', 'after', 'invalidFormat'],
  ])('rejects ?%s', async (query, name, code) => {
    expectFieldError(await firm.get(`${getPath()}?${query}`), name, code);
  });
}

export function defineFigureTests(backend) {
  const firm = setUpFirm(backend);

  describe('the dashboard', () => {
    test('of a new business is all zeros', async () => {
      expect(await firm.read('/dashboard')).toEqual({
        income: 0,
        expense: 0,
        net: 0,
        receivables: 0,
        payables: 0,
        cash: 0,
      });
    });

    test('limits income, expense and net to this month, but not the balances', async () => {
      await firm.createRecord('debits', {date: '2027-04-30', amount: 1000});
      await firm.createRecord('debits', {date: '2027-05-01', amount: 200});
      await firm.createRecord('expenses', {
        date: '2027-04-30',
        amount: 40,
        method: 'cash',
      });
      await firm.createRecord('expenses', {amount: 500, method: 'cash'});
      expect(await firm.read('/dashboard')).toEqual({
        income: 200,
        expense: 500,
        net: -300,
        receivables: 1200,
        payables: 0,
        cash: -540,
      });
    });

    test('never nets one party against another', async () => {
      await firm.createRecord('customers', {openingBalance: 5000});
      await firm.createRecord('customers', {openingBalance: -100});
      await firm.createRecord('drivers', {openingBalance: 20});
      await firm.createRecord('drivers', {openingBalance: -7000});
      await firm.createRecord('suppliers', {openingBalance: 3});
      await firm.createRecord('suppliers', {openingBalance: -9000});
      expect(await firm.read('/dashboard')).toMatchObject({
        receivables: 5000,
        payables: 123,
        income: 0,
      });
    });
  });

  describe('a statement', () => {
    defineAccountTests(firm, {
      getPath: () => `/customers/${firm.customer.id}/statement`,
      addEntry: (date, amount) =>
        firm.createRecord(amount > 0 ? 'debits' : 'collections', {
          date,
          amount: Math.abs(amount),
        }),
    });

    test('puts the opening balance before a backdated entry', async () => {
      await firm.patch(`/customers/${firm.customer.id}`, {openingBalance: -40});
      await firm.createRecord('debits', {date: '2020-01-01', amount: 100});
      expect(await firm.readStatement('customer')).toMatchObject({
        opening: -40,
        closing: 60,
        items: [{balance: 60}],
      });
    });

    test('names the source of each item', async () => {
      const debit = await firm.createRecord('debits');
      const trip = await firm.createCompletedTrip({onAccount: true});
      const invoice = await firm.createRecord('invoices');
      expect((await firm.readStatement('customer')).items).toMatchObject([
        {sourceType: 'invoice', sourceId: invoice.id},
        {sourceType: 'trip', sourceId: trip.id},
        {sourceType: 'manual', sourceId: debit.id},
      ]);
    });

    test('gets 404 for the id of another party type', async () => {
      expectRefusal(
        await firm.get(`/drivers/${firm.customer.id}/statement`),
        404,
        'notFound',
      );
    });
  });

  describe('the cash book', () => {
    defineAccountTests(firm, {
      getPath: () => '/cash-book',
      addEntry: (date, amount) =>
        firm.createRecord('cash-entries', {
          date,
          direction: amount > 0 ? 'in' : 'out',
          amount: Math.abs(amount),
        }),
    });

    test('totals the whole range, and lists a positive amount with its direction', async () => {
      await firm.createRecord('cash-entries', {
        date: '2027-04-01',
        amount: 1000,
      });
      await firm.createRecord('collections', {amount: 200});
      await firm.createRecord('payments', {amount: 30});
      expect(
        await firm.read('/cash-book?from=2027-05-01&limit=1'),
      ).toMatchObject({
        opening: 1000,
        in: 200,
        out: 30,
        closing: 1170,
        items: [{date: TODAY, direction: 'out', amount: 30, balance: 1170}],
      });
    });
  });

  describe('a report', () => {
    test('lists every period oldest first, and each vehicle', async () => {
      await firm.createCompletedTrip({costs: [{kind: 'toll', amount: 20_000}]});
      await firm.createRecord('fuel', {date: '2027-03-31', amount: 300_000});
      expect(
        await firm.read('/reports?group=month&from=2027-03-01&to=2027-05-31'),
      ).toEqual({
        periods: [
          {start: '2027-03-01', income: 0, expense: 300_000},
          {start: '2027-04-01', income: 0, expense: 0},
          {start: '2027-05-01', income: 1_000_000, expense: 170_000},
        ],
        vehicles: [
          {
            vehicleId: firm.vehicle.id,
            freight: 1_000_000,
            tripCosts: 20_000,
            fuel: 300_000,
            profit: 680_000,
          },
        ],
      });
    });

    test('rejects more than 400 periods', async () => {
      expectFieldError(
        await firm.get('/reports?group=day&from=2026-01-01&to=2027-02-05'),
        'to',
        'tooManyItems',
      );
    });
  });
}
