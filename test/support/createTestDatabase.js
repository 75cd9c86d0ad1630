import {createDatabase, getSiblingDatabaseUrl} from '../../dev/database.js';

/** One database for the whole run. Tests stay apart by each creating its own business. */
export default async function createTestDatabase() {
  process.env.TEST_DATABASE_URL = getSiblingDatabaseUrl(
    `yolkasa_test_${process.pid}`,
  );
  await createDatabase(process.env.TEST_DATABASE_URL);
}
