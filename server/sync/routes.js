import {
  MAX_VERSIONS_PER_LOOKUP,
  VERSION_PATTERN,
} from '@yolkasa/books/changes/versions';
import Joi from 'joi';
import {startChangeListener} from './changeListener.js';
import {createChangesHandler} from './longPoll.js';
import {listUnknownVersions} from './restoreDetection.js';

const changesQuerySchema = Joi.object({
  after: Joi.string().empty(''),
  wait: Joi.number().min(0).max(25).default(0),
});

const versionsBodySchema = Joi.object({
  versions: Joi.array()
    .max(MAX_VERSIONS_PER_LOOKUP)
    .items(Joi.string().pattern(VERSION_PATTERN))
    .required(),
});

export async function registerSyncRoutes(server) {
  const {db} = server.services;
  const listener = await startChangeListener(db, server.log);
  server.addHook('preClose', () => listener.stop());

  server.get(
    '/changes',
    {schema: {querystring: changesQuerySchema}},
    createChangesHandler(server.services, listener),
  );

  server.post(
    '/changes/unknown-versions',
    {schema: {body: versionsBodySchema}},
    async ({session: {businessId}, body}) => ({
      versions: await listUnknownVersions({db, businessId}, body.versions),
    }),
  );
}
