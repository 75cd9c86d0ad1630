import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {dropDatabase, getSiblingDatabaseUrl} from '../../dev/database.js';
import {connectDatabase} from '../../server/database/connect.js';
import {createSampleFirm} from '../support/sampleRecords.js';
import {createClient, signUpOwner} from '../support/testClient.js';
import {TODAY} from '../support/testServer.js';
import {
  expectPhonesToEqualServer,
  readAmounts,
} from './support/bookAssertions.js';
import {failAfterCall, limitFault} from './support/faults.js';
import {startPhone} from './support/phone.js';
import {startServerProcess} from './support/serverProcess.js';

// A database of its own, because one test locks a whole table.
const DATABASE_URL = getSiblingDatabaseUrl(
  `yolkasa_sync_processes_${process.pid}`,
);
const AMOUNTS = [100, 200, 300];

let db;
let stableServer;
let phoneServer;

beforeAll(async () => {
  stableServer = await startServerProcess(DATABASE_URL);
  phoneServer = await startServerProcess(DATABASE_URL);
  db = connectDatabase(DATABASE_URL);
});

afterAll(async () => {
  await Promise.all([stableServer.kill(), phoneServer.kill(), db.destroy()]);
  await dropDatabase(DATABASE_URL);
});

/** The owner's client calls one server process, and the phone the other. */
async function createFirm() {
  const owner = await signUpOwner(stableServer.send);
  const firm = await createSampleFirm(owner, TODAY);
  const phone = await startPhone(owner, {
    send: request => phoneServer.send(request),
  });
  return {...firm, owner, phone};
}

async function waitUntilLedgerWriteBlocks() {
  const findWaitingLock = () =>
    db('pgLocks')
      .where({granted: false})
      .whereRaw("relation = 'ledger_entries'::regclass")
      .first();
  while (!(await findWaitingLock())) {
    await sleep(10);
  }
}

describe('a server killed in the middle of writes', () => {
  async function queueCollections() {
    const firm = await createFirm();
    for (const amount of AMOUNTS) {
      await firm.phone.createRecord('collections', {
        ...firm.defaults.collections,
        amount,
      });
    }
    return firm;
  }

  async function expectEachAppliedOnceAfterRestart({phone, owner}) {
    phoneServer = await startServerProcess(DATABASE_URL);
    await phone.synchronize();
    expect(await readAmounts(owner, 'collections')).toEqual(AMOUNTS);
    expect(await owner.read('/dashboard')).toMatchObject({cash: 600});
    expect(phone.listEntries()).toEqual([]);
  }

  test('a write that has its record but no ledger entry yet is applied once', async () => {
    const firm = await queueCollections();

    await db.transaction(async transaction => {
      await transaction.raw('lock table ledger_entries in share mode');
      const sending = Promise.allSettled([firm.phone.replica.sendOutbox()]);
      await waitUntilLedgerWriteBlocks();
      await phoneServer.kill();
      await sending;
    });

    expect(await readAmounts(firm.owner, 'collections')).toEqual([]);
    await expectEachAppliedOnceAfterRestart(firm);
  });

  test('a write that is committed but not acknowledged is applied once', async () => {
    const firm = await queueCollections();
    firm.phone.interceptRequest = limitFault(
      (request, run) => failAfterCall(request, run).finally(phoneServer.kill),
      1,
    );

    await expect(firm.phone.replica.sendOutbox()).rejects.toThrow();

    expect(await readAmounts(firm.owner, 'collections')).toEqual([100]);
    await expectEachAppliedOnceAfterRestart(firm);
  });
});

describe('two server processes on one database', () => {
  test('a write through one wakes a long poll on the other', async () => {
    const {phone, createDebit} = await createFirm();
    const pull = phone.replica.pullChanges({waitSeconds: 25});
    await sleep(200);
    const startTime = Date.now();

    const debit = await createDebit();
    await pull;

    expect(phone.getBooks().list('debits')).toEqual([debit]);
    expect(Date.now() - startTime).toBeLessThan(15_000);
  });

  test('a request sent to both at once is applied once', async () => {
    const {phone, owner, defaults} = await createFirm();
    const clients = [owner, createClient(phoneServer.send, owner.token)];

    for (const amount of AMOUNTS) {
      const headers = {'idempotency-key': randomUUID()};
      await Promise.all(
        clients.map(client =>
          client.post(
            '/collections',
            {...defaults.collections, amount},
            headers,
          ),
        ),
      );
    }
    await phone.synchronize();

    expect(await readAmounts(owner, 'collections')).toEqual(AMOUNTS);
    await expectPhonesToEqualServer([phone], owner);
  });
});
