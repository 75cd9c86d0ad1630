// Keyset pagination, newest first.
import {timestampField} from '@yolkasa/books/changes/requests';
import {createFieldError} from '@yolkasa/books/errors';
import {dayField, idField, makeOptional} from '@yolkasa/books/validation';
import Joi from 'joi';

const CURSOR_SEPARATOR = '_';

const cursorSchema = Joi.object({
  date: dayField,
  time: makeOptional(Joi.string().pattern(/^\d\d:\d\d$/)),
  enteredAt: timestampField,
  id: idField,
  sourceId: idField,
  position: Joi.number().integer().min(0).max(32_767),
});

export const pageQuerySchema = Joi.object({
  limit: Joi.number().integer().min(1).max(500).empty('').default(100),
  after: Joi.string().max(400).empty(''),
});

/** Returns the columns that put a record type in the same order as the in-memory books. */
export const listRecordSortColumns = ({fields}) => [
  ...['date', 'time'].filter(name => name in fields),
  'enteredAt',
  'id',
];

export const encodeCursor = (row, sortColumns) =>
  sortColumns.map(column => row[column]).join(CURSOR_SEPARATOR);

/** Returns the values of `sortColumns` in the row that `cursor` was made from, or throws a 422. */
export function decodeCursor(cursor, sortColumns) {
  const parts = cursor.split(CURSOR_SEPARATOR);
  const {value, error} = cursorSchema.validate(
    Object.fromEntries(
      sortColumns.map((column, index) => [column, parts[index]]),
    ),
  );
  if (error || parts.length !== sortColumns.length) {
    throw createFieldError('after', 'invalidFormat');
  }
  return value;
}

// ORDER BY puts a null time last in its day, but a row comparison with null is never true.
const toComparableRow = (sortColumns, placeholder) =>
  sortColumns
    .map(column =>
      column === 'time' ? `coalesce(${placeholder}, '24:00')` : placeholder,
    )
    .join(', ');

/** A Knex modifier that keeps the rows older than the cursor `after`. */
export function whereOlderThanCursor(query, sortColumns, after) {
  if (after) {
    const cursorRow = decodeCursor(after, sortColumns);
    query.whereRaw(
      `(${toComparableRow(sortColumns, '??')}) < (${toComparableRow(sortColumns, '?')})`,
      [...sortColumns, ...sortColumns.map(column => cursorRow[column])],
    );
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
