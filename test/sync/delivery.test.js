import {randomUUID} from 'node:crypto';
import {createClient, PASSWORD} from '../support/testClient.js';
import {
  expectPhonesToEqualServer,
  readAmounts,
} from './support/bookAssertions.js';
import {
  failAfterCall,
  failBeforeCall,
  limitFault,
  respondWithError,
  respondWithPortalPage,
} from './support/faults.js';
import {NOW} from './support/phone.js';
import {setUpFirms} from './support/setUpFirms.js';

const MS_PER_HOUR = 3_600_000;

const {send, createFirm} = setUpFirms();

async function signInAgain({user}) {
  const {token} = await createClient(send).create('/auth/sign-in', {
    email: user.email,
    password: PASSWORD,
  });
  return createClient(send, token);
}

/** Resolves, once the server has answered the phone's next request, with a function that delivers the response. */
const holdNextResponse = phone =>
  new Promise(resolveHeld => {
    phone.interceptRequest = limitFault(async (request, run) => {
      const response = await run();
      await new Promise(deliverResponse => resolveHeld(deliverResponse));
      return response;
    }, 1);
  });

describe('retries', () => {
  test('a lost reply with two entries queued behind gives three rows, each once', async () => {
    const {phone, owner, defaults} = await createFirm();
    for (const amount of [500_000, 100, 200]) {
      await phone.createRecord('collections', {
        ...defaults.collections,
        amount,
      });
    }
    phone.interceptRequest = limitFault(failAfterCall, 1);

    await phone.synchronize();

    expect(await readAmounts(owner, 'collections')).toEqual([
      500_000, 100, 200,
    ]);
    expect(phone.listEntries()).toEqual([]);
  });

  test('a change that is pulled before its reply arrives shows once', async () => {
    const {phone, defaults} = await createFirm();
    await phone.createRecord('collections', defaults.collections);
    phone.interceptRequest = limitFault(failAfterCall, 3);
    await expect(phone.replica.sendOutbox()).rejects.toThrow();

    await phone.replica.pullChanges();

    expect(phone.getBooks().getAccount('cash').total).toBe(500_000);
  });

  test.each([
    ['a timeout', 3, failBeforeCall],
    ['a 500', 3, respondWithError(500, 'serverError')],
    ['a captive portal page with status 200', 3, respondWithPortalPage(200)],
    ['a captive portal page with status 403', 3, respondWithPortalPage(403)],
    ['a 429', 1, respondWithError(429, 'rateLimited')],
  ])(
    '%s keeps the change queued after %i attempts',
    async (name, attemptCount, fault) => {
      const {phone, defaults} = await createFirm();
      const {id} = await phone.createRecord(
        'collections',
        defaults.collections,
      );
      phone.interceptRequest = jest.fn(fault);

      await expect(phone.replica.sendOutbox()).rejects.toThrow();

      expect(phone.interceptRequest).toHaveBeenCalledTimes(attemptCount);
      expect(phone.listEntries()).toMatchObject([{status: 'pending'}]);
      expect(phone.getBooks().isPending('collections', id)).toBe(true);
    },
  );

  test('a captive portal page with status 410 is not taken for a restore', async () => {
    const {phone} = await createFirm();
    phone.interceptRequest = limitFault(respondWithPortalPage(410), 1);

    await expect(phone.replica.pullChanges()).rejects.toMatchObject({
      code: 'network',
    });
  });

  test('a second 410 in one pull fails it instead of recovering again', async () => {
    const {phone} = await createFirm();
    phone.interceptRequest = limitFault(
      respondWithError(410, 'cursorExpired'),
      2,
      ({path}) => path.includes('after='),
    );

    await expect(phone.replica.pullChanges()).rejects.toMatchObject({
      status: 410,
    });
  });

  test('issuing an invoice again with the same key bills once', async () => {
    const {phone, owner, defaults} = await createFirm();
    const {customerId, date} = defaults.debits;
    const lines = [{description: 'Waiting', qty: 1, unitPrice: 100_000}];
    const change = {
      type: 'invoices',
      action: 'create',
      fields: {customerId, date, lines},
    };
    const key = randomUUID();
    phone.interceptRequest = limitFault(failAfterCall, 3);
    await expect(phone.replica.sendOnlineChange(change, key)).rejects.toThrow();

    const invoice = await phone.replica.sendOnlineChange(change, key);

    expect((await owner.read('/invoices')).items).toEqual([invoice]);
  });
});

describe('signing out', () => {
  test('a fill queued before signing out is sent when that user signs in', async () => {
    const {phone, owner, defaults} = await createFirm();
    await phone.createRecord('fuel', defaults.fuel);
    await phone.signOut();

    await phone.signIn(owner);
    await phone.synchronize();

    expect(await readAmounts(owner, 'fuel')).toEqual([740_000]);
  });

  test('a fill that gets a 401 is sent when that user signs in', async () => {
    const {phone, owner, defaults} = await createFirm();
    await phone.createRecord('fuel', defaults.fuel);
    await owner.post('/auth/sign-out');
    await expect(phone.replica.sendOutbox()).rejects.toMatchObject({
      status: 401,
    });
    await phone.signOut();

    const client = await signInAgain(owner);
    await phone.signIn(client);
    await phone.synchronize();

    expect(await readAmounts(client, 'fuel')).toEqual([740_000]);
  });

  test('a reply in flight leaves nothing of the first business in the next one', async () => {
    const {phone, owner, defaults, createDebit} = await createFirm();
    const otherFirm = await createFirm();
    await phone.createRecord('fuel', defaults.fuel);
    await createDebit();
    const heldResponse = holdNextResponse(phone);
    const pull = phone.replica.pullChanges();
    const deliverResponse = await heldResponse;

    await phone.signOut();
    await phone.signIn(otherFirm.owner);
    deliverResponse();
    await pull;
    await phone.synchronize();

    await expectPhonesToEqualServer([phone], otherFirm.owner);
    expect(phone.getBooks().list('fuel')).toEqual([]);
    expect([...phone.rows.keys()].join()).not.toContain(
      `cache:${owner.business.id}`,
    );
  });

  test("a reply in flight does not write to the next session's outbox", async () => {
    const {phone, owner, defaults} = await createFirm();
    await phone.createRecord('fuel', defaults.fuel);
    const heldResponse = holdNextResponse(phone);
    const sending = phone.replica.sendOutbox();
    const deliverResponse = await heldResponse;
    await phone.signOut();
    await phone.signIn(owner);
    await phone.synchronize();
    await phone.createRecord('debits', defaults.debits);

    deliverResponse();
    await Promise.allSettled([sending]);
    await phone.restart();

    expect(phone.listEntries()).toMatchObject([{change: {type: 'debits'}}]);
  });
});

test.each([-1, 1])(
  'a clock that is %i hour out syncs and keeps the order of entry',
  async hourCount => {
    const {phone, owner, defaults, createCollection} = await createFirm({
      now: () => NOW + hourCount * MS_PER_HOUR,
    });
    await createCollection({amount: 1});
    await phone.synchronize();

    await phone.createRecord('collections', {
      ...defaults.collections,
      amount: 2,
    });
    await phone.synchronize();
    await createCollection({amount: 3});
    await phone.synchronize();

    expect(await readAmounts(owner, 'collections')).toEqual([1, 2, 3]);
    await expectPhonesToEqualServer([phone], owner);
  },
);

test('an unsent edit that no longer applies still marks its row as pending', async () => {
  const {phone, owner, customer} = await createFirm();
  await phone.updateRecord('customers', customer.id, {title: 'Local'});
  await owner.patch(`/customers/${customer.id}`, {title: 'Remote'});

  await phone.replica.pullChanges();

  expect(phone.getBooks().isPending('customers', customer.id)).toBe(true);
});
