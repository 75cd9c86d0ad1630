// The whole server on the test database, for one Jest file.
import {buildServer} from '../../server/buildServer.js';
import {connectDatabase} from '../../server/database/connect.js';
import {migrateDatabase} from '../../server/database/migrate.js';
import {findMailedCode} from './testClient.js';

/** The date in Istanbul at which every test starts. */
export const TODAY = '2027-05-20';

const START_TIME = `${TODAY}T09:00:00Z`;

/** Returns {db, server, send, setTime, advanceTime, mails, readCode}; `db` and `server` are set once the tests start. `options` go to buildServer. */
export function setUpTestServer(options) {
  let now;
  const testServer = {
    /** Every mail sent so far, as {to, subject, text, html}. */
    mails: [],
    readCode: email => findMailedCode(testServer.mails, email),
    setTime(timestamp) {
      now = Date.parse(timestamp);
    },
    advanceTime(durationMs) {
      now += durationMs;
    },
    async send({method, path, body, headers}) {
      const response = await testServer.server.inject({
        method,
        url: `/v1${path}`,
        body,
        headers,
      });
      return {
        status: response.statusCode,
        headers: response.headers,
        body: response.body ? response.json() : undefined,
      };
    },
  };

  beforeAll(async () => {
    testServer.setTime(START_TIME);
    testServer.db = connectDatabase(process.env.TEST_DATABASE_URL);
    await migrateDatabase(testServer.db);
    testServer.server = await buildServer({
      db: testServer.db,
      clock: {now: () => now},
      mailer: {sendMail: async mail => testServer.mails.push(mail)},
      logger: {level: 'error'},
      trustProxy: true,
      ...options,
    });
  });
  beforeEach(() => testServer.setTime(START_TIME));
  afterAll(async () => {
    await testServer.server.close();
    await testServer.db.destroy();
  });

  return testServer;
}
