import {toDay} from '@yolkasa/books/days';
import {
  MAX_VERSIONS_PER_LOOKUP,
  VERSION_PATTERN,
} from '@yolkasa/books/changes/versions';
import Joi from 'joi';
import {readSnapshot} from '../database/connect.js';
import {authenticateRequest} from '../http/accessControl.js';
import {readChanges} from './changeFeed.js';
import {startChangeListener} from './changeListener.js';
import {assertKeysKnown, listUnknownVersions} from './restoreDetection.js';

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

/** `promise` resolves at the business's next change, after `timeoutMs`, or when the client disconnects. */
function watchBusiness(listener, {businessId, timeoutMs, response}) {
  let cancel;
  const promise = new Promise(resolve => {
    const unsubscribe = listener.subscribe(businessId, resolve);
    const timer = setTimeout(resolve, timeoutMs);
    response.once('close', resolve);
    cancel = () => {
      unsubscribe();
      clearTimeout(timer);
    };
  });
  return {promise, cancel};
}

export async function registerSyncRoutes(server) {
  const {db, clock} = server.services;
  const listener = await startChangeListener(db, server.log);
  server.addHook('preClose', () => listener.stop());

  server.get(
    '/changes',
    {schema: {querystring: changesQuerySchema}},
    async (request, reply) => {
      const {businessId} = request.session;
      const {after, wait} = request.query;
      const sentKeys = request.headers['sent-keys']?.split(',') ?? [];
      const readPage = () =>
        readSnapshot(db, businessId, async scope => {
          await assertKeysKnown(scope, sentKeys);
          return readChanges(scope, after, toDay(clock.now()));
        });

      // Watching starts before the first read, so a change between the read and the wait is not missed.
      const watch = watchBusiness(listener, {
        businessId,
        timeoutMs: wait * 1000,
        response: reply.raw,
      });
      try {
        const page = await readPage();
        if (
          page.items.length > 0 ||
          page.more ||
          wait === 0 ||
          listener.isStopped()
        ) {
          return page;
        }
        await watch.promise;
        // The member may have been removed while the request waited.
        await authenticateRequest(request);
        return await readPage();
      } finally {
        watch.cancel();
      }
    },
  );

  server.post(
    '/changes/unknown-versions',
    {schema: {body: versionsBodySchema}},
    async ({session: {businessId}, body}) => ({
      versions: await listUnknownVersions({db, businessId}, body.versions),
    }),
  );
}
