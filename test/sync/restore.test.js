import {toRequest} from '@yolkasa/books/changes/requests';
import {pickEditableFields, RECORD_TYPES} from '@yolkasa/books/records/index';
import {createRandom} from '../../dev/demo/random.js';
import {createRandomChange} from '../support/randomChanges.js';
import {TODAY} from '../support/testServer.js';
import {
  expectPhonesToEqualServer,
  readAmounts,
} from './support/bookAssertions.js';
import {failAfterCall} from './support/faults.js';
import {createPhone, passThrough, startPhone} from './support/phone.js';
import {setUpBackup} from './support/setUpBackup.js';

const takeFirm = setUpBackup(15);

const listLostChanges = phone =>
  phone
    .listRejectedEntries()
    .map(({change, error}) => `${error.code}: ${change.action} ${change.type}`);

async function restoreAfterSync({phone, restoreBackup}) {
  await phone.synchronize();
  restoreBackup();
  await phone.synchronize();
}

async function resendLostEntries(phone) {
  await phone.replica.rejections.resendLostEntries();
  await phone.synchronize();
}

test('a lost record, edit, status change and deletion are each listed', async () => {
  const firm = await takeFirm();
  const {phone, owner, customer, trip, collection} = firm;
  await firm.createDebit();
  await owner.patch(`/customers/${customer.id}`, {termDays: 45});
  await owner.create(`/trips/${trip.id}/complete`);
  await owner.delete(`/collections/${collection.id}`);

  await restoreAfterSync(firm);

  expect(listLostChanges(phone)).toEqual([
    'lostOnServer: update customers',
    'lostOnServer: complete trips',
    'lostOnServer: create debits',
    'lostOnServer: delete collections',
  ]);
  await expectPhonesToEqualServer([phone], owner);
});

test('records that others changed or deleted after the restore are not listed as lost', async () => {
  const {phone, owner, customer, collection, createDebit, restoreBackup} =
    await takeFirm();
  await createDebit();
  await phone.synchronize();
  restoreBackup();
  await owner.patch(`/customers/${customer.id}`, {termDays: 45});
  await owner.delete(`/collections/${collection.id}`);

  await phone.synchronize();

  expect(listLostChanges(phone)).toEqual(['lostOnServer: create debits']);
});

test('an acknowledged change is sent again when its revision number is reused', async () => {
  const {phone, owner, defaults, createDebit, restoreBackup} = await takeFirm();
  await phone.createRecord('fuel', defaults.fuel);
  await phone.replica.sendOutbox();
  restoreBackup();
  await createDebit();

  await phone.replica.pullChanges();

  expect(await readAmounts(owner, 'fuel')).toEqual([740_000]);
  expect(phone.listEntries()).toEqual([]);
});

test('sending one lost record again also sends the lost records that it needs', async () => {
  const firm = await takeFirm();
  const {phone, owner} = firm;
  const customer = await owner.create('/customers', {title: 'New'});
  await firm.createDebit({customerId: customer.id});
  await firm.createCashEntry();
  await restoreAfterSync(firm);

  await phone.replica.rejections.retryEntry(phone.listRejectedEntries()[1].id);
  await phone.synchronize();

  expect(await readAmounts(owner, 'debits')).toEqual([1_160_000]);
  expect(listLostChanges(phone)).toEqual(['lostOnServer: create cash-entries']);
});

test('an offline edit of a lost record waits for that record', async () => {
  const {phone, owner, createDebit, restoreBackup} = await takeFirm();
  const debit = await createDebit();
  await phone.synchronize();
  await phone.updateRecord('debits', debit.id, {amount: 777});
  restoreBackup();
  await phone.synchronize();

  await resendLostEntries(phone);

  expect(await readAmounts(owner, 'debits')).toEqual([777]);
});

test('a lost record that was deleted offline is not listed', async () => {
  const {phone, createDebit, restoreBackup} = await takeFirm();
  const debit = await createDebit();
  await phone.synchronize();
  await phone.runAction('debits', debit.id, 'delete');
  restoreBackup();

  await phone.synchronize();

  expect(phone.listEntries()).toEqual([]);
});

test("a lost driver's edited and deleted salaries are not accrued again", async () => {
  const firm = await takeFirm();
  const {phone, owner} = firm;
  await owner.create('/drivers', {
    name: 'Ali',
    monthlySalary: 100,
    perTripPay: 0,
    salaryFrom: '2027-03',
  });
  const [may, april] = (await owner.read('/salaries')).items;
  await owner.patch(`/salaries/${may.id}`, {amount: 50});
  await owner.delete(`/salaries/${april.id}`);
  await restoreAfterSync(firm);

  await resendLostEntries(phone);

  expect(await readAmounts(owner, 'salaries')).toEqual([100, 50]);
});

test('a lost invoice and its trip give the same figures when sent again', async () => {
  const firm = await takeFirm();
  const {phone, owner} = firm;
  const {
    id: tripId,
    customerId,
    freightPrice,
  } = await firm.createCompletedTrip();
  const lines = [
    {description: 'Trip', qty: 1, unitPrice: freightPrice, tripId},
  ];
  const {id, number} = await owner.create('/invoices', {
    customerId,
    date: TODAY,
    lines,
  });
  const dashboard = await owner.read('/dashboard');
  await restoreAfterSync(firm);

  await resendLostEntries(phone);

  expect(await owner.read('/dashboard')).toEqual(dashboard);
  expect(await owner.read(`/invoices/${id}`)).toMatchObject({number});
});

describe('two phones that hold the same lost record', () => {
  async function loseDebitOnTwoPhones() {
    const firm = await takeFirm();
    await firm.createDebit();
    const otherPhone = await startPhone(firm.owner, {send: firm.send});
    await restoreAfterSync(firm);
    await otherPhone.synchronize();
    return {...firm, otherPhone};
  }

  test('it leaves the list of one when the other sends it', async () => {
    const {phone, otherPhone} = await loseDebitOnTwoPhones();

    await resendLostEntries(phone);
    await otherPhone.synchronize();

    expect(otherPhone.listEntries()).toEqual([]);
  });

  test('it is not doubled when both send it', async () => {
    const {phone, otherPhone, owner} = await loseDebitOnTwoPhones();

    await Promise.all([phone, otherPhone].map(resendLostEntries));

    expect(await readAmounts(owner, 'debits')).toEqual([1_160_000]);
    expect([...phone.listEntries(), ...otherPhone.listEntries()]).toEqual([]);
  });

  test('an older copy does not overwrite the newer one without a choice', async () => {
    const firm = await takeFirm();
    const debit = await firm.createDebit({amount: 1});
    const stalePhone = await startPhone(firm.owner, {send: firm.send});
    await firm.owner.patch(`/debits/${debit.id}`, {amount: 2});
    await restoreAfterSync(firm);
    await resendLostEntries(firm.phone);
    await stalePhone.synchronize();

    await resendLostEntries(stalePhone);

    expect(await readAmounts(firm.owner, 'debits')).toEqual([2]);
    expect(
      stalePhone.listRejectedEntries().map(stalePhone.replica.findRemedy),
    ).toMatchObject([{kind: 'chooseVersion', fieldNames: ['amount']}]);
  });
});

test('the lost record is listed once when the app is killed after any step of the recovery', async () => {
  const {phone, owner, send, defaults, createDebit, restoreBackup} =
    await takeFirm();
  await createDebit();
  await phone.synchronize();
  await phone.createRecord('fuel', defaults.fuel);
  await phone.replica.sendOutbox();
  restoreBackup();

  /** Recovers on a copy of the phone's disk, and returns whether the recovery reached call `killIndex`. */
  async function recoverWithKill(killIndex) {
    const copy = createPhone({send, rows: new Map(phone.rows)});
    await copy.signIn(owner);
    let callIndex = 0;
    copy.interceptRequest = (call, run) =>
      callIndex++ === killIndex
        ? failAfterCall(call, run).finally(copy.kill)
        : run();
    copy.interceptStorage = copy.interceptRequest;
    await Promise.allSettled([copy.synchronize()]);
    const wasKilled = !copy.isRunning();
    copy.interceptRequest = passThrough;
    copy.interceptStorage = passThrough;

    await copy.restart();
    await copy.synchronize();

    expect(listLostChanges(copy)).toEqual(['lostOnServer: create debits']);
    expect(copy.getBooks().list('fuel')).toHaveLength(1);
    return wasKilled;
  }

  let killIndex = 0;
  while (await recoverWithKill(killIndex)) {
    killIndex += 1;
  }
  expect(killIndex).toBeGreaterThan(8);
});

test.each([1, 2])(
  'random history %i of every record type is sent again or stays listed',
  async seed => {
    const firm = await takeFirm();
    const {phone, owner} = firm;
    const random = createRandom(seed);
    for (let index = 0; index < 80; index++) {
      const {method, path, body} = toRequest(
        createRandomChange({
          books: phone.getBooks(),
          random,
          today: TODAY,
        }),
      );
      await owner[method.toLowerCase()](path, body);
      await phone.replica.pullChanges();
    }
    const listRecords = () =>
      Object.keys(RECORD_TYPES).flatMap(type =>
        phone
          .getBooks()
          .list(type)
          .map(record => ({
            id: record.id,
            ...pickEditableFields(type, record),
            // It moves past the months whose salaries are sent as records.
            salaryFrom: null,
          })),
      );
    const recordsBeforeRestore = listRecords();
    await restoreAfterSync(firm);
    const lostCount = phone.listRejectedEntries().length;

    await resendLostEntries(phone);

    const listedIds = phone.listEntries().map(entry => entry.change.id);
    const omitListed = records =>
      new Set(records.filter(({id}) => !listedIds.includes(id)));
    expect(omitListed(listRecords())).toEqual(omitListed(recordsBeforeRestore));
    expect(phone.listRejectedEntries().length).toBeLessThan(lostCount / 4);
  },
);
