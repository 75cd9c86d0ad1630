// Stores any record type in the table named after it. A `scope` is {db, businessId}.
// Lines live in the table "<table>_<lineField>". Columns named fk_* only carry foreign keys.
import {RECORD_TYPES} from '@yolkasa/books/records/index';
import {planRowInsert, runPlans} from '../database/plans.js';

const STORAGE_COLUMN_PATTERN = /^(businessId|parentId|position|fk[A-Z].*)$/;

const getTableName = type => type.replace(/-/g, '_');
const getLineTableName = type =>
  `${getTableName(type)}_${RECORD_TYPES[type].lineField}`;

export const queryRecords = ({db, businessId}, type) =>
  db(getTableName(type)).where({businessId});
export const queryLines = ({db, businessId}, type) =>
  db(getLineTableName(type)).where({businessId});

const removeStorageColumns = row =>
  Object.fromEntries(
    Object.entries(row).filter(([name]) => !STORAGE_COLUMN_PATTERN.test(name)),
  );

/** Turns rows of the type's table into records, with their lines. */
export async function hydrateRecords(scope, type, rows) {
  const {lineField} = RECORD_TYPES[type];
  const records = rows.map(removeStorageColumns);
  if (!lineField || records.length === 0) {
    return records;
  }
  const linesByParentId = new Map(records.map(record => [record.id, []]));
  const lineRows = await queryLines(scope, type)
    .whereIn('parentId', [...linesByParentId.keys()])
    .orderBy('position');
  lineRows.forEach(row =>
    linesByParentId.get(row.parentId).push(removeStorageColumns(row)),
  );
  return records.map(record => ({
    ...record,
    [lineField]: linesByParentId.get(record.id),
  }));
}

export const findRecordsByIds = async (scope, type, ids) =>
  hydrateRecords(
    scope,
    type,
    await queryRecords(scope, type).whereIn('id', ids),
  );

export async function findRecord(scope, type, id) {
  const [record] = await findRecordsByIds(scope, type, [id]);
  return record;
}

const planLineInsert = (scope, type, parentId, lines) =>
  planRowInsert(
    scope,
    getLineTableName(type),
    lines.map((line, position) => ({...line, parentId, position})),
  );

export function listInsertPlans(scope, type, record) {
  const {[RECORD_TYPES[type].lineField]: lines = [], ...row} = record;
  return [
    planRowInsert(scope, getTableName(type), [row]),
    planLineInsert(scope, type, record.id, lines),
  ];
}

/** Inserts only the record's own rows, with no rule, ledger entry or log row. */
export const insertRecord = (scope, type, record) =>
  runPlans(scope.db, listInsertPlans(scope, type, record));

export function listUpdatePlans(scope, type, record) {
  const {lineField, isImmutable} = RECORD_TYPES[type];
  const {[lineField]: lines, id, ...row} = record;
  const rowPlan = {
    statements: [queryRecords(scope, type).where({id}).update(row)],
  };
  if (!lines || isImmutable) {
    return [rowPlan];
  }
  return [
    rowPlan,
    {prerequisites: [queryLines(scope, type).where({parentId: id}).delete()]},
    planLineInsert(scope, type, id, lines),
  ];
}

export const listDeletePlans = (scope, type, id) => [
  {statements: [queryRecords(scope, type).where({id}).delete()]},
];
