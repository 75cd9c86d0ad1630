// The list, read and change routes of every record type.
import {listClientActions} from '@yolkasa/books/changes/requests';
import {DomainError} from '@yolkasa/books/errors';
import {RECORD_TYPES} from '@yolkasa/books/records/index';
import {readSnapshot} from '../database/connect.js';
import {
  fetchPage,
  listRecordSortColumns,
  pageQuerySchema,
} from '../http/pagination.js';
import {idParamsSchema} from '../http/requestValidation.js';
import {addChangeRoute} from './changeRoute.js';
import {findRecord, hydrateRecords, queryRecords} from './recordRepository.js';

function addReadRoutes(server, definition) {
  const {type} = definition;
  const sortColumns = listRecordSortColumns(definition);

  server.get(
    `/${type}`,
    {schema: {querystring: pageQuerySchema}},
    ({session, query}) =>
      readSnapshot(server.services.db, session.businessId, async scope => {
        const {rows, next} = await fetchPage(
          queryRecords(scope, type),
          sortColumns,
          query,
        );
        return {items: await hydrateRecords(scope, type, rows), next};
      }),
  );

  server.get(
    `/${type}/:id`,
    {schema: {params: idParamsSchema}},
    async ({session, params}) => {
      const record = await readSnapshot(
        server.services.db,
        session.businessId,
        scope => findRecord(scope, type, params.id),
      );
      if (!record) {
        throw new DomainError('notFound');
      }
      return record;
    },
  );
}

export async function registerRecordRoutes(server) {
  for (const definition of Object.values(RECORD_TYPES)) {
    addReadRoutes(server, definition);
    listClientActions(definition).forEach(action =>
      addChangeRoute(server, definition, action),
    );
  }
}
