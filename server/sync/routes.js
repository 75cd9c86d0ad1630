import {toDay} from '@yolkasa/books/days';
import Joi from 'joi';
import {readSnapshot} from '../database/connect.js';
import {authenticateRequest} from '../http/accessControl.js';
import {readChanges} from './changeFeed.js';
import {startChangeListener} from './changeListener.js';

const changesQuerySchema = Joi.object({
  after: Joi.string().empty(''),
  wait: Joi.number().min(0).max(25).default(0),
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
      const readPage = () =>
        readSnapshot(db, businessId, scope =>
          readChanges(scope, after, toDay(clock.now())),
        );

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
}
