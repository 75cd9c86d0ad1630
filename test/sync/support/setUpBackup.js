// Two server processes: one on a live database, and one on a copy of it that was taken earlier.
import {dropDatabase, getSiblingDatabaseUrl} from '../../../dev/database.js';
import {connectDatabase} from '../../../server/database/connect.js';
import {createSampleFirm} from '../../support/sampleRecords.js';
import {signUpOwner} from '../../support/testClient.js';
import {TODAY} from '../../support/testServer.js';
import {startPhone} from './phone.js';
import {startServerProcess} from './serverProcess.js';

const LIVE_DATABASE = `yolkasa_sync_live_${process.pid}`;
const BACKUP_DATABASE = `yolkasa_sync_backup_${process.pid}`;
const DATABASE_URLS = [LIVE_DATABASE, BACKUP_DATABASE].map(name =>
  getSiblingDatabaseUrl(name),
);

async function copyLiveDatabase() {
  const db = connectDatabase(process.env.TEST_DATABASE_URL);
  await db.raw('create database ?? template ??', [
    BACKUP_DATABASE,
    LIVE_DATABASE,
  ]);
  await db.destroy();
}

/**
 * Returns `takeFirm`, which can be called `firmCount` times. The backup holds each firm with a `trip` and a
 * `collection`. The firm's `restoreBackup()` switches its clients and phones to the server on the backup.
 */
export function setUpBackup(firmCount) {
  const firms = [];
  let liveServer;
  let backupServer;

  async function createFirm() {
    let isRestored = false;
    const send = request =>
      (isRestored ? backupServer : liveServer).send(request);
    const owner = await signUpOwner(send);
    const firm = await createSampleFirm(owner, TODAY);
    return {
      ...firm,
      send,
      owner,
      trip: await firm.createTrip(),
      collection: await firm.createCollection(),
      restoreBackup() {
        isRestored = true;
      },
    };
  }

  beforeAll(async () => {
    liveServer = await startServerProcess(DATABASE_URLS[0]);
    firms.push(
      ...(await Promise.all(Array.from({length: firmCount}, createFirm))),
    );
    await liveServer.kill();
    await copyLiveDatabase();
    [liveServer, backupServer] = await Promise.all(
      DATABASE_URLS.map(startServerProcess),
    );
  });

  afterAll(async () => {
    await Promise.all([liveServer?.kill(), backupServer?.kill()]);
    await Promise.all(DATABASE_URLS.map(dropDatabase));
  });

  return async function takeFirm() {
    const firm = firms.pop();
    if (!firm) {
      throw new Error(
        `The tests need more firms than firmCount, ${firmCount}.`,
      );
    }
    return {...firm, phone: await startPhone(firm.owner, {send: firm.send})};
  };
}
