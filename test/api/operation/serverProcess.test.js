import {MS_PER_DAY} from '@yolkasa/books/durations';
import {
  createDatabase,
  dropDatabase,
  getSiblingDatabaseUrl,
} from '../../../dev/database.js';
import {startInbox} from '../../../dev/mail/startInbox.js';
import {deleteExpiredRows} from '../../../server/accounts/cleanup.js';
import {connectDatabase} from '../../../server/database/connect.js';
import {startLongPoll} from '../../support/longPoll.js';
import {
  createClient,
  findMailedCode,
  PASSWORD,
  signUpOwner,
} from '../../support/testClient.js';
import {waitUntil} from '../../support/waitUntil.js';
import {spawnServer, startServer} from './serverProcess.js';

// A database of its own, because these tests end its connections.
const DATABASE_NAME = `yolkasa_operation_${process.pid}`;
const DATABASE_URL = getSiblingDatabaseUrl(DATABASE_NAME);

let inbox;
let settings;
let server;
let owner;

async function queryDatabase(url, runQueries) {
  const db = connectDatabase(url);
  try {
    return await runQueries(db);
  } finally {
    await db.destroy();
  }
}

const runAdminSql = sql =>
  queryDatabase(process.env.TEST_DATABASE_URL, db =>
    db.raw(sql, [DATABASE_NAME]),
  );
const allowConnections = isAllowed =>
  runAdminSql(`alter database ?? allow_connections ${isAllowed}`);
const terminateConnections = () =>
  runAdminSql(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = ?',
  );
const getHealthStatus = async () =>
  (await fetch(`${server.url}/health`)).status;

beforeAll(async () => {
  await createDatabase(DATABASE_URL);
  inbox = await startInbox();
  settings = {
    DATABASE_URL,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'noreply@test.example',
  };
  server = await startServer(settings);
});
beforeEach(async () => {
  owner = await signUpOwner(server.send);
});
afterAll(async () => {
  await server.stop();
  await inbox.stop();
  await dropDatabase(DATABASE_URL);
});

test.each([
  [{PORT: 'eighty'}, 'Invalid setting: PORT must be a number'],
  [
    {DATABASE_URL: getSiblingDatabaseUrl(`${DATABASE_NAME}_missing`)},
    'Cannot connect to DATABASE_URL: ',
  ],
])(
  'a bad setting stops the server with one line (%#)',
  async (overrides, message) => {
    const failingServer = spawnServer({...settings, ...overrides});

    expect(await failingServer.waitForExit()).toBe(1);
    expect(failingServer.readOutput().trim().split('\n')).toEqual([
      expect.stringContaining(`Yolkasa server cannot start. ${message}`),
    ]);
  },
);

test('SIGTERM answers a waiting long poll and exits with 0', async () => {
  const secondServer = await startServer(settings);
  const poll = await startLongPoll(
    createClient(secondServer.send, owner.token),
  );

  expect(await secondServer.stop()).toBe(0);
  expect(await poll.readResponse()).toMatchObject({
    status: 200,
    body: {items: []},
  });
});

test('/health follows the database down and up', async () => {
  await allowConnections(false);
  await terminateConnections();
  const statusWhileDown = await getHealthStatus();
  await allowConnections(true);

  expect(statusWhileDown).toBe(503);
  expect(await getHealthStatus()).toBe(200);
});

test('a long poll gets a change made after PostgreSQL dropped every connection', async () => {
  const poll = await startLongPoll(owner);
  await terminateConnections();
  const {id} = await owner.create('/suppliers', {title: 'Usta Oto'});

  expect(await poll.readResponse()).toMatchObject({
    status: 200,
    body: {items: [{id}]},
  });
});

test('the log has no token, password, code or transcript, even when a query fails', async () => {
  const {email} = owner.user;
  const transcript = 'a private sentence';
  await owner.create('/auth/reset-request', {email});
  const code = await waitUntil(() => findMailedCode(inbox.mails, email));
  await owner.get(`/me?token=${owner.token}`);
  const {token} = await owner.create('/auth/reset', {
    email,
    code,
    password: PASSWORD,
  });
  await queryDatabase(DATABASE_URL, db =>
    db.raw(
      'alter table assistant_turns add constraint always_fails check (false)',
    ),
  );
  await createClient(server.send, token).post('/assistant/turns', {
    text: transcript,
    language: 'en',
  });
  await waitUntil(() => server.readOutput().includes('always_fails'));

  expect(server.readOutput()).not.toMatch(
    new RegExp(
      [owner.token, token, PASSWORD, `\\b${code}\\b`, transcript, email].join(
        '|',
      ),
    ),
  );
});

test('the cleanup deletes rows only once they have expired', async () => {
  await owner.create('/auth/reset-request', {email: owner.user.email});
  const listTablesWithRowsAfter = delayMs =>
    queryDatabase(DATABASE_URL, async db => {
      await deleteExpiredRows({db, clock: {now: () => Date.now() + delayMs}});
      const tables = ['quotaUses', 'resetCodes', 'sessions'];
      const firstRows = await Promise.all(
        tables.map(table => db(table).first()),
      );
      return tables.filter((table, index) => firstRows[index]);
    });

  expect(await listTablesWithRowsAfter(0)).toEqual([
    'quotaUses',
    'resetCodes',
    'sessions',
  ]);
  expect(await listTablesWithRowsAfter(MS_PER_DAY)).toEqual(['sessions']);
  expect(await listTablesWithRowsAfter(90 * MS_PER_DAY)).toEqual([]);
});
