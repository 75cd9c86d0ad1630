// Runs the change rules against in-memory books.
import {applyChange} from '../changes/applyChange.js';
import {runRule} from '../changes/queries.js';
import {RECORD_TYPES} from '../records/index.js';
import {findDateRange, sliceByDate} from './sortedArray.js';

function findAdjacentRecords(records, record) {
  const isOther = other => other.id !== record.id;
  const {start, end} = findDateRange(records, {
    from: record.date,
    to: record.date,
  });
  // Two candidates on each side, because one of them may be the record's own saved version.
  const previous = records
    .slice(Math.max(start - 2, 0), start)
    .filter(isOther)
    .pop();
  const next = records.slice(end, end + 2).find(isOther);
  return sliceByDate(records, {
    from: (previous ?? record).date,
    to: (next ?? record).date,
  }).filter(isOther);
}

/** Answers the queries in changes/queries.js. */
export const createBooksReader = books => ({
  getRecord: ({type, id}) => books.get(type, id),
  isIdUsed: ({id}) =>
    Object.keys(RECORD_TYPES).some(type => books.get(type, id)),
  findRecords: ({type, field, value, limit}) =>
    books.listBy(type, field, value).slice(0, limit),
  findAdjacentRecords: ({type, field, record}) =>
    findAdjacentRecords(books.listBy(type, field, record[field]), record),
});

/** Returns the {record, writes} of `change` without storing them, or throws a DomainError. */
export const evaluateChange = (books, change, context) =>
  runRule(applyChange(change, context), createBooksReader(books));
