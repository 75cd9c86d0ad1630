// Creates and drops the databases that development and tests use on a running PostgreSQL.
import {userInfo} from 'node:os';
import pg from 'pg';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${process.env.PGUSER ?? userInfo().username}@127.0.0.1:5432/yolkasa_dev`;

/** Returns the address of another database on the same PostgreSQL. */
export function getSiblingDatabaseUrl(
  name,
  databaseUrl = DEVELOPMENT_DATABASE_URL,
) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function runWithAdminClient(databaseUrl, run) {
  const client = new pg.Client({
    connectionString: getSiblingDatabaseUrl('postgres', databaseUrl),
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    await run(client, new URL(databaseUrl).pathname.slice(1));
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/yolkasa_dev`,
    );
  } finally {
    await client.end();
  }
}

export const createDatabase = databaseUrl =>
  runWithAdminClient(databaseUrl, async (client, name) => {
    const {rowCount} = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
      );
    }
  });

export const dropDatabase = databaseUrl =>
  runWithAdminClient(databaseUrl, (client, name) =>
    client.query(
      `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
    ),
  );
