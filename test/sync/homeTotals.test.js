import {
  buildHomeSummary,
  getHomeSummary,
} from '@yolkasa/books/figures/homeSummary';
import {readHomeTotals} from '../../src/services/homeTotalsStorage.js';
import {TODAY} from '../support/testServer.js';
import {failBeforeCall} from './support/faults.js';
import {createMemoryStorage} from './support/memoryStorage.js';
import {passThrough} from './support/phone.js';
import {setUpFirms} from './support/setUpFirms.js';

const {createFirm} = setUpFirms();

const readTotals = ({rows, session}) =>
  readHomeTotals(createMemoryStorage(rows, passThrough), session);

/** Returns a firm whose phone has stored its totals with one change in the outbox. */
async function createFirmWithTotals() {
  const firm = await createFirm();
  await firm.phone.createRecord('debits', firm.defaults.debits);
  await firm.phone.replica.saveHomeTotals(TODAY);
  return firm;
}

test('the stored totals give the figures of the books, unsent changes included', async () => {
  const {phone} = await createFirmWithTotals();

  const summary = buildHomeSummary(await readTotals(phone), TODAY);

  expect(summary.receivables).toBe(1_160_000);
  expect(summary).toEqual(getHomeSummary(phone.getBooks(), TODAY));
});

describe('the stored totals are ignored', () => {
  test('after a later change', async () => {
    const {phone, defaults} = await createFirmWithTotals();
    await phone.createRecord('fuel', defaults.fuel);

    expect(await readTotals(phone)).toBeNull();
  });

  test('after a later pull', async () => {
    const {phone, createDebit} = await createFirmWithTotals();
    await createDebit();
    await phone.replica.pullChanges();

    expect(await readTotals(phone)).toBeNull();
  });

  test('after a change that they include is rejected', async () => {
    const {phone, owner, customer} = await createFirmWithTotals();
    await owner.delete(`/customers/${customer.id}`);
    await phone.replica.sendOutbox();

    expect(phone.listRejectedEntries()).toHaveLength(1);
    expect(await readTotals(phone)).toBeNull();
  });

  test('when the pull that they include did not reach the disk', async () => {
    const {phone, createDebit} = await createFirm();
    const rowsBeforePull = [...phone.rows];
    await createDebit();
    await phone.replica.pullChanges();
    await phone.replica.saveHomeTotals(TODAY);
    const rows = new Map([...phone.rows, ...rowsBeforePull]);

    expect(await readTotals({...phone, rows})).toBeNull();
  });

  test('when their row is corrupt', async () => {
    const {phone, owner} = await createFirmWithTotals();
    phone.rows.set(`cache:home:${owner.business.id}`, '{"vers');

    expect(await readTotals(phone)).toBeNull();
  });
});

test('signing out deletes the totals, and a late save does not bring them back', async () => {
  const {phone} = await createFirmWithTotals();

  await phone.signOut();
  await phone.replica.saveHomeTotals(TODAY);

  expect([...phone.rows.keys()].join()).not.toContain('cache:');
});

test('a failed save of the totals is not an error', async () => {
  const {phone} = await createFirm();
  phone.interceptStorage = failBeforeCall;

  await expect(phone.replica.saveHomeTotals(TODAY)).resolves.toBeUndefined();
});
