// The server's routes with their joi schemas, including the bodies that a handler or a rule validates itself.
import {
  getChangeRoute,
  listClientActions,
} from '@yolkasa/books/changes/requests';
import {business} from '@yolkasa/books/records/business';
import {RECORD_TYPES} from '@yolkasa/books/records/index';
import {typedTurnSchema} from '../../server/assistant/turnSchemas.js';

function createChangeEntry({type, schema, actions}, action) {
  const {method, path} = getChangeRoute({type, id: ':id', action});
  const savesFields = action === 'create' || action === 'update';
  return [
    `${method} /v1${path}`,
    savesFields ? schema : actions?.[action]?.schema,
  ];
}

const UNDECLARED_BODY_SCHEMAS = new Map([
  ...Object.values(RECORD_TYPES).flatMap(definition =>
    listClientActions(definition).map(action =>
      createChangeEntry(definition, action),
    ),
  ),
  createChangeEntry(business, 'update'),
  ['POST /v1/assistant/turns', typedTurnSchema],
]);

/** Returns [{name, method, url, config, querySchema, bodySchema}], without the HEAD that mirrors each GET. */
export const listRoutes = server =>
  server.registeredRoutes
    .filter(route => route.method !== 'HEAD')
    .map(({method, url, config = {}, schema = {}}) => {
      const name = `${method} ${url}`;
      return {
        name,
        method,
        url,
        config,
        querySchema: schema.querystring,
        bodySchema: schema.body ?? UNDECLARED_BODY_SCHEMAS.get(name),
      };
    });
