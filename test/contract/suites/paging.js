import {expectFieldError, listIds, setUpFirm, appendQuery} from '../firm.js';

export function definePagingTests(backend) {
  const firm = setUpFirm(backend);

  async function createInOrder(type, fieldsList) {
    const records = [];
    for (const fields of fieldsList) {
      records.push(await firm.createRecord(type, fields));
    }
    return listIds(records);
  }

  /** Returns the ids on each page. */
  async function readIdPages(path, limit) {
    const pages = [await firm.read(appendQuery(path, {limit}))];
    while (pages.at(-1).next !== null) {
      pages.push(
        await firm.read(appendQuery(path, {limit, after: pages.at(-1).next})),
      );
    }
    return pages.map(page => listIds(page.items));
  }

  test('an empty list has no next page', async () => {
    expect(await firm.read('/trips')).toEqual({items: [], next: null});
  });

  test('a list sorts by date, then by entry, newest first', async () => {
    const [first, backdated, last] = await createInOrder('debits', [
      {},
      {date: '2027-05-01'},
      {},
    ]);
    expect(await readIdPages('/debits', 2)).toEqual([
      [last, first],
      [backdated],
    ]);
  });

  test('records without a date sort by entry', async () => {
    const [second, third] = await createInOrder('customers', [{}, {}]);
    expect(await readIdPages('/customers', 2)).toEqual([
      [third, second],
      [firm.customer.id],
    ]);
  });

  test('a record entered offline sorts by the enteredAt that it brings', async () => {
    const [online, offline] = await createInOrder('debits', [
      {},
      {enteredAt: '2027-05-20T06:00:00.000Z'},
    ]);
    expect(listIds(await firm.listRecords('debits'))).toEqual([
      online,
      offline,
    ]);
  });

  test('an enteredAt in the future does not sort after later entries', async () => {
    const [first, second] = await createInOrder('debits', [
      {enteredAt: '2027-05-20T18:00:00.000Z'},
      {},
    ]);
    expect(listIds(await firm.listRecords('debits'))).toEqual([second, first]);
  });

  test('records entered at the same instant sort by id', async () => {
    const ids = await createInOrder(
      'debits',
      Array(4).fill({enteredAt: '2027-05-20T06:00:00.000Z'}),
    );
    expect((await readIdPages('/debits', 1)).flat()).toEqual(
      ids.sort().reverse(),
    );
  });

  test('fuel entries sort by time of day, and one without a time is last in its day', async () => {
    const [untimed, evening, morning, secondUntimed] = await createInOrder(
      'fuel',
      [{}, {time: '19:00'}, {time: '07:00'}, {}],
    );
    expect((await readIdPages('/fuel', 1)).flat()).toEqual([
      secondUntimed,
      untimed,
      evening,
      morning,
    ]);
  });

  test('a full last page has no next page', async () => {
    await createInOrder('debits', [{}, {}]);
    expect((await firm.read('/debits?limit=2')).next).toBeNull();
  });

  test('a page holds 100 records by default', async () => {
    // Backdating the first salary month creates 101 records in one request.
    await firm.createRecord('drivers', {
      monthlySalary: 100,
      salaryFrom: '2019-01',
    });
    const {items, next} = await firm.read('/salaries');
    expect(items).toHaveLength(100);
    expect((await firm.read(`/salaries?after=${next}`)).items).toHaveLength(1);
  });

  test('writes between two pages neither repeat nor skip a record', async () => {
    const [oldest, middle, newest] = await createInOrder('debits', [
      {},
      {},
      {},
    ]);
    const {next} = await firm.read('/debits?limit=1');
    await firm.delete(`/debits/${newest}`);
    await createInOrder('debits', [{}, {}]);
    expect(listIds((await firm.read(`/debits?after=${next}`)).items)).toEqual([
      middle,
      oldest,
    ]);
  });

  test.each(['limit=500', 'limit=&after='])(
    '?%s returns the first page',
    async query => {
      expect((await firm.read(`/customers?${query}`)).items).toEqual([
        firm.customer,
      ]);
    },
  );

  test.each([
    ['limit', '501', 'tooLarge'],
    ['limit', '0', 'tooSmall'],
    ['limit', 'ten', 'invalidNumber'],
    ['after', 'unknown', 'invalidFormat'],
  ])('%s=%s gets 422', async (name, value, code) => {
    expectFieldError(await firm.get(`/debits?${name}=${value}`), name, code);
  });
}
