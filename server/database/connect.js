// A Knex instance that maps camelCase names to snake_case columns and returns JSON-ready values.
import knex from 'knex';
import pg from 'pg';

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

export const connectDatabase = connectionString =>
  knex({
    client: 'pg',
    connection: {
      connectionString,
      connectionTimeoutMillis: 5000,
      types: {
        getTypeParser: (oid, format) =>
          TYPE_PARSERS[oid] ?? pg.types.getTypeParser(oid, format),
      },
    },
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
