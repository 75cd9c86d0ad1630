// The records of one type, in order, with secondary indexes and totals that are built on first use.
import {insertSorted, removeSorted} from './sortedArray.js';

const NO_RECORDS = Object.freeze([]);

const appendRecord = (list, record) => list.push(record);

/** `field` may name a field of a line, as "costs.driverId" does. A record is then listed under each line's value. */
function createIndex(field, compare) {
  const [name, lineFieldName] = field.split('.');
  const listsByValue = new Map();

  function ensureList(value) {
    if (!listsByValue.has(value)) {
      listsByValue.set(value, []);
    }
    return listsByValue.get(value);
  }

  function updateByField(record, updateList) {
    updateList(ensureList(record[name]), record, compare);
  }

  function updateByLineField(record, updateList) {
    const values = [];
    for (const {[lineFieldName]: value} of record[name]) {
      if (value && !values.includes(value)) {
        values.push(value);
        updateList(ensureList(value), record, compare);
      }
    }
  }

  return {
    listsByValue,
    updateRecord: lineFieldName ? updateByLineField : updateByField,
  };
}

/** `aggregate` is {createTotals(), addRecord(totals, record, sign)}, where a `sign` of -1 subtracts the record. */
export function aggregateRecords(records, aggregate) {
  const totals = aggregate.createTotals();
  for (const record of records) {
    aggregate.addRecord(totals, record, 1);
  }
  return totals;
}

export function createRecordTable(compare) {
  const recordsById = new Map();
  const sortedRecords = [];
  const indexesByField = new Map();
  const totalsByAggregate = new Map();

  /** `sign` is 1 to add the record and -1 to remove it. */
  function updateLists(record, sign) {
    const updateList = sign > 0 ? insertSorted : removeSorted;
    updateList(sortedRecords, record, compare);
    indexesByField.forEach(index => index.updateRecord(record, updateList));
    totalsByAggregate.forEach((totals, aggregate) =>
      aggregate.addRecord(totals, record, sign),
    );
  }

  function getIndex(field) {
    if (!indexesByField.has(field)) {
      const index = createIndex(field, compare);
      for (const record of sortedRecords) {
        index.updateRecord(record, appendRecord);
      }
      indexesByField.set(field, index);
    }
    return indexesByField.get(field).listsByValue;
  }

  function getTotals(aggregate) {
    if (!totalsByAggregate.has(aggregate)) {
      totalsByAggregate.set(
        aggregate,
        aggregateRecords(sortedRecords, aggregate),
      );
    }
    return totalsByAggregate.get(aggregate);
  }

  return {
    get: id => recordsById.get(id),
    list: () => sortedRecords,
    listBy: (field, value) => getIndex(field).get(value) ?? NO_RECORDS,
    listValues: field =>
      [...getIndex(field)]
        .filter(([, records]) => records.length > 0)
        .map(([value]) => value),
    getTotals,
    add(record) {
      recordsById.set(record.id, record);
      updateLists(record, 1);
    },
    remove(record) {
      recordsById.delete(record.id);
      updateLists(record, -1);
    },
  };
}
