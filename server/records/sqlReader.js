// Answers the queries of the change rules (books/changes/queries.js) from PostgreSQL.
import {RECORD_TYPES} from '@yolkasa/books/records/index';
import {
  findRecord,
  hydrateRecords,
  queryLines,
  queryRecords,
} from './recordRepository.js';

/** `business` is the locked business record. Create one reader for each change: it caches what it reads. */
export function createSqlReader(scope, business) {
  const recordsByKey = new Map();

  return {
    async getRecord({type, id}) {
      if (type === 'business') {
        return business;
      }
      const key = `${type}/${id}`;
      if (!recordsByKey.has(key)) {
        recordsByKey.set(key, await findRecord(scope, type, id));
      }
      return recordsByKey.get(key);
    },

    async isIdUsed({id}) {
      // Naming the types lets PostgreSQL use the whole primary key.
      const row = await scope
        .db('recordRevisions')
        .where({businessId: scope.businessId, id})
        .whereIn('type', Object.keys(RECORD_TYPES))
        .first('id');
      return row !== undefined;
    },

    async findRecords({type, field, value, limit}) {
      const [name, lineFieldName] = field.split('.');
      const query = lineFieldName
        ? queryRecords(scope, type).whereIn(
            'id',
            queryLines(scope, type)
              .where(lineFieldName, value)
              .select('parentId'),
          )
        : queryRecords(scope, type).where(name, value);
      return hydrateRecords(
        scope,
        type,
        await (limit ? query.limit(limit) : query),
      );
    },

    async findAdjacentRecords({type, field, record}) {
      const {date, id} = record;
      const querySiblings = () =>
        queryRecords(scope, type).where(field, record[field]).whereNot({id});
      const rows = await querySiblings().whereRaw(
        'date between coalesce(?, ?) and coalesce(?, ?)',
        [
          querySiblings().where('date', '<', date).max('date'),
          date,
          querySiblings().where('date', '>', date).min('date'),
          date,
        ],
      );
      return hydrateRecords(scope, type, rows);
    },
  };
}
