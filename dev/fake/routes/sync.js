// The change feed and its long poll.
import {
  MAX_VERSIONS_PER_LOOKUP,
  VERSION_PATTERN,
} from '@yolkasa/books/changes/versions';
import {DomainError} from '@yolkasa/books/errors';
import Joi from 'joi';
import {filterValues} from '../state.js';
import {authenticateToken} from '../users.js';

const PAGE_SIZE = 1000;
const CURSOR_SEPARATOR = '_';

const isVersionKnown = (tenant, version) =>
  tenant.changeLog.some(logRow => logRow.version === version);

// A cursor holds the revision that the reader has reached, the revision at which its download began,
// and the latest version when it was issued.
function parseCursor(tenant, cursor) {
  const [position, startRevision, version] = cursor.split(CURSOR_SEPARATOR);
  if (!isVersionKnown(tenant, version)) {
    throw new DomainError('cursorExpired');
  }
  return {position: Number(position), startRevision: Number(startRevision)};
}

function readPage({tenant, books, query}) {
  const latest = tenant.changeLog.at(-1);
  const {position, startRevision} = query.after
    ? parseCursor(tenant, query.after)
    : {position: 0, startRevision: latest.revision};
  const unreadWrites = filterValues(
    tenant.latestWrites,
    write =>
      write.revision > position &&
      (write.record || write.revision > startRevision),
  );
  // A page ends on a whole revision.
  const {revision} = unreadWrites[PAGE_SIZE - 1] ?? latest;
  return {
    items: unreadWrites
      .filter(write => write.revision <= revision)
      .map(({type, id, version}) => ({
        type,
        id,
        version,
        record: books.get(type, id) ?? null,
      })),
    cursor: [revision, startRevision, latest.version].join(CURSOR_SEPARATOR),
    revision,
    latestRevision: latest.revision,
    more: revision < latest.revision,
  };
}

/** Resolves at the next write, after `query.wait` seconds, or when `signal` aborts. */
const waitForWrite = ({writeListeners, query, signal}) =>
  new Promise(resolve => {
    const timer = setTimeout(stopWaiting, query.wait * 1000);
    writeListeners.add(stopWaiting);
    signal?.addEventListener('abort', stopWaiting);

    function stopWaiting() {
      clearTimeout(timer);
      writeListeners.delete(stopWaiting);
      signal?.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });

async function pollChanges(context) {
  const {state, tenant, token, query, headers} = context;
  const sentKeys = headers['sent-keys']?.split(',') ?? [];
  if (!sentKeys.every(key => tenant.storedResults.has(key))) {
    throw new DomainError('cursorExpired');
  }
  const page = readPage(context);
  if (page.items.length > 0 || query.wait === 0) {
    return page;
  }
  await waitForWrite(context);
  // The token may have been revoked while the request waited.
  authenticateToken(state, token);
  return readPage(context);
}

export const syncRoutes = [
  {
    method: 'GET',
    path: '/changes',
    querySchema: Joi.object({
      after: Joi.string().empty(''),
      wait: Joi.number().min(0).max(25).default(0),
    }),
    handle: pollChanges,
  },
  {
    method: 'POST',
    path: '/changes/unknown-versions',
    bodySchema: Joi.object({
      versions: Joi.array()
        .max(MAX_VERSIONS_PER_LOOKUP)
        .items(Joi.string().pattern(VERSION_PATTERN))
        .required(),
    }),
    handle: ({tenant, body}) => ({
      versions: body.versions.filter(
        version => !isVersionKnown(tenant, version),
      ),
    }),
  },
];
