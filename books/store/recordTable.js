// The records of one type, in order, with secondary indexes that are built on first use.
import {listReferenceValues} from '../changes/references.js';
import {insertSorted, removeSorted} from './sortedArray.js';

const NO_RECORDS = Object.freeze([]);

const listIndexKeys = (record, field) =>
  field.includes('.')
    ? new Set(listReferenceValues(record, field).map(value => value.id))
    : [record[field]];

export function createRecordTable(compare) {
  const recordsById = new Map();
  const sortedRecords = [];
  const indexesByField = new Map();

  function updateIndex(index, field, record, updateList) {
    for (const key of listIndexKeys(record, field)) {
      if (!index.has(key)) {
        index.set(key, []);
      }
      updateList(index.get(key), record, compare);
    }
  }

  function updateLists(record, updateList) {
    updateList(sortedRecords, record, compare);
    indexesByField.forEach((index, field) =>
      updateIndex(index, field, record, updateList),
    );
  }

  function getIndex(field) {
    if (!indexesByField.has(field)) {
      const index = new Map();
      sortedRecords.forEach(record =>
        updateIndex(index, field, record, list => list.push(record)),
      );
      indexesByField.set(field, index);
    }
    return indexesByField.get(field);
  }

  return {
    get: id => recordsById.get(id),
    list: () => sortedRecords,
    listBy: (field, value) => getIndex(field).get(value) ?? NO_RECORDS,
    listValues: field =>
      [...getIndex(field)]
        .filter(([, records]) => records.length > 0)
        .map(([value]) => value),
    add(record) {
      recordsById.set(record.id, record);
      updateLists(record, insertSorted);
    },
    remove(record) {
      recordsById.delete(record.id);
      updateLists(record, removeSorted);
    },
  };
}
