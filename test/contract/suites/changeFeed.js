import {setTimeout as sleep} from 'node:timers/promises';
import {
  expectFieldError,
  expectRefusal,
  listIds,
  setUpFirm,
  appendQuery,
} from '../firm.js';

// Long enough for a request to start waiting.
const POLL_START_DELAY_MS = 50;

export function defineChangeFeedTests(backend) {
  const firm = setUpFirm(backend);
  const readChanges = query => firm.read(appendQuery('/changes', query));
  const readCursor = async () => (await readChanges()).cursor;

  /** Creates more records than one page holds: each driver brings 329 salaries. */
  async function createLongHistory() {
    for (let index = 0; index < 5; index++) {
      await firm.createRecord('drivers', {
        monthlySalary: 100,
        salaryFrom: '2000-01',
      });
    }
  }

  test('without a cursor it returns the current records, not their history', async () => {
    const {business, vehicle, driver, customer, supplier} = firm;
    await firm.delete(`/suppliers/${supplier.id}`);
    const {body: editedCustomer, headers} = await firm.patch(
      `/customers/${customer.id}`,
      {termDays: 60},
    );
    expect(await readChanges()).toMatchObject({
      items: [
        {type: 'business', id: business.id, record: business},
        {type: 'vehicles', id: vehicle.id, record: vehicle},
        {type: 'drivers', id: driver.id, record: driver},
        {type: 'customers', id: customer.id, record: editedCustomer},
      ],
      revision: Number(headers.revision),
      more: false,
    });
  });

  test('with a cursor it returns only the later changes', async () => {
    const after = await readCursor();
    const record = await firm.createRecord('cash-entries');
    expect((await readChanges({after})).items).toMatchObject([
      {type: 'cash-entries', id: record.id, record},
    ]);
  });

  test('a deleted record is null', async () => {
    const after = await readCursor();
    await firm.delete(`/suppliers/${firm.supplier.id}`);
    expect((await readChanges({after})).items).toMatchObject([
      {type: 'suppliers', id: firm.supplier.id, record: null},
    ]);
  });

  test('a change brings every record that it wrote', async () => {
    const trip = await firm.createCompletedTrip();
    const after = await readCursor();
    await firm.invoiceTrip(trip);
    const {items} = await readChanges({after});
    expect(
      Object.fromEntries(items.map(item => [item.type, item.record])),
    ).toMatchObject({
      invoices: {status: 'issued'},
      trips: {status: 'invoiced'},
      business: {nextInvoiceNo: 2},
    });
  });

  test('a paged download misses no record and no change made between its pages', async () => {
    await createLongHistory();
    const firstPage = await readChanges();
    await firm.delete(`/suppliers/${firm.supplier.id}`);
    const lastPage = await readChanges({after: firstPage.cursor});
    expect([firstPage.more, lastPage.more]).toEqual([true, false]);
    expect(new Set(listIds([...firstPage.items, ...lastPage.items])).size).toBe(
      5 + 5 * 330,
    );
    expect(lastPage.items.at(-1)).toMatchObject({
      id: firm.supplier.id,
      record: null,
    });
  });

  test('a reader misses no change while others write', async () => {
    let page = await readChanges();
    const finalRevision = page.revision + 30;
    const writing = Promise.all(
      Array.from({length: 15}, async (_, index) => {
        const {id} = await firm.createRecord('debits');
        await firm.patch(`/debits/${id}`, {amount: index + 1});
      }),
    );
    const recordsById = new Map();
    while (page.revision < finalRevision) {
      page = await readChanges({after: page.cursor, wait: 5});
      page.items.forEach(item => recordsById.set(item.id, item.record));
    }
    await writing;
    const debits = await firm.listRecords('debits');
    expect(recordsById).toEqual(
      new Map(debits.map(debit => [debit.id, debit])),
    );
  });

  test('a long poll returns as soon as a change is made', async () => {
    const polling = readChanges({after: await readCursor(), wait: 25});
    await sleep(POLL_START_DELAY_MS);
    const startTime = Date.now();
    const {id} = await firm.createRecord('debits');
    expect(listIds((await polling).items)).toEqual([id]);
    expect(Date.now() - startTime).toBeLessThan(20_000);
  });

  test('a long poll with no change returns an empty page after `wait`', async () => {
    const {cursor, revision} = await readChanges();
    const startTime = Date.now();
    expect(await readChanges({after: cursor, wait: 0.3})).toMatchObject({
      items: [],
      revision,
      more: false,
    });
    expect(Date.now() - startTime).toBeGreaterThan(250);
  });

  test('a long poll whose token is revoked meanwhile gets 401', async () => {
    const polling = firm.get(
      appendQuery('/changes', {after: await readCursor(), wait: 1}),
    );
    await firm.post('/auth/sign-out');
    expectRefusal(await polling, 401, 'unauthorized');
  });

  test('a `wait` over 25 seconds gets 422', async () => {
    expectFieldError(await firm.get('/changes?wait=26'), 'wait', 'tooLarge');
  });

  test('a bare revision number as the cursor gets 410', async () => {
    expectRefusal(await firm.get('/changes?after=3'), 410, 'cursorExpired');
  });

  test.each([
    ['committed', 200],
    ['committed,lost', 410],
  ])('Sent-Keys: %s gets %i', async (sentKeys, expectedStatus) => {
    await firm.postRecord('debits', {}, {'idempotency-key': 'committed'});
    const {status} = await firm.get('/changes', undefined, {
      'sent-keys': sentKeys,
    });
    expect(status).toBe(expectedStatus);
  });

  test('a lookup returns the versions that this database did not issue', async () => {
    const issuedVersions = (await readChanges()).items.map(
      item => item.version,
    );
    const versions = [...issuedVersions, '2.00000000'];
    expect(await firm.create('/changes/unknown-versions', {versions})).toEqual({
      versions: ['2.00000000'],
    });
  });
}
