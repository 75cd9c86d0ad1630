// Home's totals, stored so that a start can show them while the books load. The row names the cache and the
// outbox that it was computed from, and is ignored unless the disk holds exactly those.
import {getHomeTotals} from '@yolkasa/books/figures/homeSummary';
import isEqual from 'fast-deep-equal';
import {CACHE_PREFIX, getCursorKey} from './cacheStorage';
import {readOutbox} from './outbox';
import {listUnconfirmedEntries} from './projection';
import {createSerialQueue} from './serialQueue';
import {
  CACHE_CURSOR_FORMAT,
  decodeRow,
  encodeRow,
  HOME_TOTALS_FORMAT,
} from './storageFormats';

// A prime small enough for every step of the checksum to be an exact integer.
const CHECKSUM_MODULUS = 2 ** 36 - 5;
const CHECKSUM_BASE = 65_599;

// Under CACHE_PREFIX, so that it is deleted with the cache.
const getKey = ({businessId}) => `${CACHE_PREFIX}home:${businessId}`;

function calculateChecksum(text) {
  let checksum = 0;
  for (let index = 0; index < text.length; index++) {
    checksum =
      (checksum * CHECKSUM_BASE + text.charCodeAt(index)) % CHECKSUM_MODULUS;
  }
  return checksum;
}

/** Identifies everything on which the books depend. */
function describeSource({user, role}, {cache, outbox}) {
  const changes = listUnconfirmedEntries({cache, outbox}).map(
    ({change, queuedAt}) => ({change, queuedAt}),
  );
  return {
    userId: user.uid,
    role,
    cursor: cache.cursor,
    revision: cache.revision,
    outboxChecksum: calculateChecksum(JSON.stringify(changes)),
  };
}

/** Returns the stored result of getHomeTotals, or null unless it is that of the stored books. */
export async function readHomeTotals(storage, session) {
  const key = getKey(session);
  const cursorKey = getCursorKey(session);
  const [textsByKey, {entries}] = await Promise.all([
    storage.getMany([key, cursorKey]),
    readOutbox(storage, session),
  ]);
  const row = decodeRow(HOME_TOTALS_FORMAT, textsByKey[key]);
  const cache = decodeRow(CACHE_CURSOR_FORMAT, textsByKey[cursorKey]);
  const isCurrent =
    row &&
    cache &&
    isEqual(row.source, describeSource(session, {cache, outbox: entries}));
  return isCurrent ? row.totals : null;
}

export function createHomeTotalsStorage({storage, session, store, projection}) {
  const enqueue = createSerialQueue();
  let isClosed = false;

  async function writeRow(today) {
    const state = store.getState();
    // A write after closing would outlive the deletion of the cache.
    if (isClosed || state.cache.revision === 0) {
      return;
    }
    const text = encodeRow(HOME_TOTALS_FORMAT, {
      source: describeSource(session, state),
      totals: getHomeTotals(projection.getSnapshot(), today),
    });
    await storage.setMany({[getKey(session)]: text});
  }

  return {
    /** A failure is ignored: the next start then waits for the books. */
    saveHomeTotals: today => enqueue(() => writeRow(today)).catch(() => {}),
    close: () =>
      enqueue(() => {
        isClosed = true;
      }),
  };
}
