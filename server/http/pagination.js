// Keyset pagination, newest first.
import {timestampField} from '@yolkasa/books/changes/requests';
import {createFieldError} from '@yolkasa/books/errors';
import {dayField, idField} from '@yolkasa/books/validation';
import Joi from 'joi';

const CURSOR_SEPARATOR = '_';

const SORT_COLUMN_FIELDS = {
  date: dayField,
  enteredAt: timestampField,
  id: idField,
  sourceId: idField,
  position: Joi.number().integer().min(0).max(32_767),
};

export const pageQuerySchema = Joi.object({
  limit: Joi.number().integer().min(1).max(500).default(100),
  after: Joi.string().max(400),
});

const encodeCursor = (row, sortColumns) =>
  Buffer.from(
    sortColumns.map(column => row[column]).join(CURSOR_SEPARATOR),
  ).toString('base64url');

function decodeCursor(cursor, sortColumns) {
  const schema = Joi.array().ordered(
    ...sortColumns.map(column => SORT_COLUMN_FIELDS[column].required()),
  );
  const {value, error} = schema.validate(
    Buffer.from(cursor, 'base64url').toString().split(CURSOR_SEPARATOR),
  );
  if (error) {
    throw createFieldError('after', 'invalidFormat');
  }
  return value;
}

/** A Knex modifier that keeps the rows older than the cursor `after`. */
export function whereOlderThanCursor(query, sortColumns, after) {
  if (after) {
    const repeat = placeholder => sortColumns.map(() => placeholder).join(', ');
    query.whereRaw(`(${repeat('??')}) < (${repeat('?')})`, [
      ...sortColumns,
      ...decodeCursor(after, sortColumns),
    ]);
  }
}

/** Returns {rows, next}, where `next` is null on the last page. */
export async function fetchPage(query, sortColumns, {limit, after}) {
  const rows = await query
    .modify(whereOlderThanCursor, sortColumns, after)
    .orderBy(sortColumns.map(column => ({column, order: 'desc'})))
    .limit(limit + 1);
  return {
    rows: rows.slice(0, limit),
    next:
      rows.length > limit ? encodeCursor(rows[limit - 1], sortColumns) : null,
  };
}
