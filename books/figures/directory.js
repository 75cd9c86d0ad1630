// The named records: vehicles, drivers, customers and suppliers.
import {compareTurkish} from '../text.js';

export const getRecordName = record =>
  record?.plate ?? record?.title ?? record?.name;

export const compareByName = (first, second) =>
  compareTurkish(getRecordName(first), getRecordName(second));

/** Returns the records that a picker offers, in Turkish order. */
export const listActiveRecords = (books, type) =>
  books
    .list(type)
    .filter(record => !record.archived)
    .sort(compareByName);

/** Returns the id of the only active record, which a form preselects, or null. */
export function findOnlyActiveId(books, type) {
  const records = books.list(type).filter(record => !record.archived);
  return records.length === 1 ? records[0].id : null;
}
