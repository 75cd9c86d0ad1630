// A Knex instance that maps camelCase names to snake_case columns and returns JSON-ready values.
import knex from 'knex';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

const {builtins} = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ);

// By default pg returns bigint and numeric as strings, and date as a Date in the host's time zone.
const TYPE_PARSERS = {
  [builtins.INT8]: Number,
  [builtins.NUMERIC]: Number,
  [builtins.DATE]: String,
  [builtins.TIMESTAMPTZ]: text => parseTimestamp(text).toISOString(),
};

const toSnakeCase = name =>
  name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
const toCamelCase = name =>
  name.replace(/_([a-z])/g, (match, letter) => letter.toUpperCase());

function camelizeRows(rows) {
  const columns = Object.keys(rows[0] ?? {}).map(column => [
    column,
    toCamelCase(column),
  ]);
  return rows.map(row => {
    const result = {};
    for (const [column, name] of columns) {
      result[name] = row[column];
    }
    return result;
  });
}

function camelizeResponse(response) {
  if (Array.isArray(response)) {
    return camelizeRows(response);
  }
  return response && typeof response === 'object'
    ? camelizeRows([response])[0]
    : response;
}

/** Connects once without Knex, whose pool would print a stack trace on failure. */
export async function assertDatabaseReachable(connectionString) {
  try {
    const client = new pg.Client({
      connectionString,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    await client.end();
  } catch (error) {
    throw new Error(
      `Cannot connect to DATABASE_URL: ${error.message || error.code}`,
    );
  }
}

export const connectDatabase = connectionString =>
  knex({
    client: 'pg',
    connection: {
      connectionString,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      types: {
        getTypeParser: (oid, format) =>
          TYPE_PARSERS[oid] ?? pg.types.getTypeParser(oid, format),
      },
    },
    // Keeps the bound values out of error messages, and so out of the log.
    compileSqlOnError: false,
    pool: {min: 0, max: 10},
    wrapIdentifier: (name, wrap) => wrap(toSnakeCase(name)),
    postProcessResponse: camelizeResponse,
  });

/** Calls `read` with a scope, {db, businessId}, whose queries all see one consistent snapshot. */
export const readSnapshot = (db, businessId, read) =>
  db.transaction(snapshot => read({db: snapshot, businessId}), {
    isolationLevel: 'repeatable read',
    readOnly: true,
  });
