// Stores any record type in the table named after it. A `scope` is {db, businessId}.
// Lines live in the table "<table>_<lineField>". Columns named fk_* only carry foreign keys.
import {RECORD_TYPES} from '@yolkasa/books/records/index';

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

async function insertLines({db, businessId}, type, parentId, lines) {
  if (lines.length > 0) {
    await db(getLineTableName(type)).insert(
      lines.map((line, position) => ({
        ...line,
        businessId,
        parentId,
        position,
      })),
    );
  }
}

export async function insertRecord(scope, type, record) {
  const {[RECORD_TYPES[type].lineField]: lines = [], ...row} = record;
  await scope
    .db(getTableName(type))
    .insert({...row, businessId: scope.businessId});
  await insertLines(scope, type, record.id, lines);
}

export async function updateRecord(scope, type, record) {
  const {lineField, isImmutable} = RECORD_TYPES[type];
  const {[lineField]: lines, id, ...row} = record;
  await queryRecords(scope, type).where({id}).update(row);
  if (lines && !isImmutable) {
    await queryLines(scope, type).where({parentId: id}).delete();
    await insertLines(scope, type, id, lines);
  }
}

export const deleteRecord = (scope, type, id) =>
  queryRecords(scope, type).where({id}).delete();
