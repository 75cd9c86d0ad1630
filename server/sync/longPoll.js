// Answers GET /changes. The phones of one business wake together, so they share their reads.
import {setTimeout as sleep} from 'node:timers/promises';
import {toDay} from '@yolkasa/books/days';
import {createBatchLoader} from '../database/batchLoader.js';
import {readSnapshot} from '../database/connect.js';
import {authenticateRequest} from '../http/accessControl.js';
import {readChanges} from './changeFeed.js';
import {assertKeysKnown} from './restoreDetection.js';

// Once a long poll has delivered changes, the business's next long polls pause for the rest of this time. A burst of
// writes then costs each phone one reply a second, and not one for each write.
const COOLDOWN_MS = 1000;

const hasChanges = page => page.items.length > 0 || page.more;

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

/** Returns `readPage(request)`. Simultaneous requests with the same business and cursor share one read. */
function createPageReader({db, clock}) {
  const readUnsharedPage = ({businessId, after}) =>
    readSnapshot(db, businessId, scope =>
      readChanges(scope, after, toDay(clock.now())),
    );
  const loadPage = createBatchLoader(
    keys => new Map(keys.map(key => [key, readUnsharedPage(JSON.parse(key))])),
  );
  return async ({session: {businessId}, query: {after}, headers}) => {
    const page = await loadPage(JSON.stringify({businessId, after}));
    // Checked last, so that a restore between the two reads cannot confirm a change that the page lacks.
    await assertKeysKnown(
      {db, businessId},
      headers['sent-keys']?.split(',') ?? [],
    );
    return page;
  };
}

export function createChangesHandler(services, listener) {
  const readPage = createPageReader(services);
  const cooldownsByBusinessId = new Map();

  function startCooldown(businessId) {
    if (!cooldownsByBusinessId.has(businessId)) {
      cooldownsByBusinessId.set(
        businessId,
        sleep(COOLDOWN_MS).then(() => cooldownsByBusinessId.delete(businessId)),
      );
    }
  }

  async function readPageAfter(promise, request) {
    await promise;
    // The member may have been removed while the request waited.
    await authenticateRequest(request);
    return readPage(request);
  }

  async function waitForPage(request, reply) {
    const {businessId} = request.session;
    // Watching starts before the first read, so a change between the read and the wait is not missed.
    const watch = watchBusiness(listener, {
      businessId,
      timeoutMs: request.query.wait * 1000,
      response: reply.raw,
    });
    try {
      const cooldown = cooldownsByBusinessId.get(businessId);
      const page = await (cooldown
        ? readPageAfter(cooldown, request)
        : readPage(request));
      return hasChanges(page) || listener.isStopped()
        ? page
        : await readPageAfter(watch.promise, request);
    } finally {
      watch.cancel();
    }
  }

  return async (request, reply) => {
    if (request.query.wait === 0) {
      return readPage(request);
    }
    const page = await waitForPage(request, reply);
    if (hasChanges(page)) {
      startCooldown(request.session.businessId);
    }
    return page;
  };
}
