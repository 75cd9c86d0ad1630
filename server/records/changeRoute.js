import {hash, randomUUID} from 'node:crypto';
import {
  getChangeRoute,
  getSuccessStatus,
  parseChangeRequest,
} from '@yolkasa/books/changes/requests';
import {nameField} from '@yolkasa/books/validation';
import Joi from 'joi';
import {stringify} from 'safe-stable-stringify';
import {idParamsSchema} from '../http/requestValidation.js';
import {commitChange} from './commitChange.js';

const headersSchema = Joi.object({'idempotency-key': nameField}).unknown();

/** Adds the route for one action of a record type. The rule in `books` validates the body. */
export function addChangeRoute(server, {type, permissions}, action) {
  const {method, path} = getChangeRoute({type, id: ':id', action});
  server.route({
    method,
    url: path,
    config: {permission: permissions?.[action]},
    schema: {
      headers: headersSchema,
      ...(path.includes(':id') && {params: idParamsSchema}),
    },
    async handler({session, params, headers, body}, reply) {
      const target = {type, id: params.id, action, body};
      const key = headers['idempotency-key'];
      const idempotency = key && {
        key,
        requestHash: hash('sha256', stringify(target)),
      };
      const {record, revision} = await commitChange(
        server.services,
        session,
        parseChangeRequest(target, randomUUID),
        idempotency,
      );
      return reply
        .code(getSuccessStatus(action))
        .header('Revision', revision)
        .send(record ?? undefined);
    },
  });
}
