// Stores the cache as small rows, writes only the buckets that changed, and writes the cursor last.
import {createSerialQueue} from './serialQueue';
import {listKeys, readRows} from './storageRows';

const CACHE_PREFIX = 'cache:';
const CURSOR_ROW = 'cursor';

// Android cannot read back a row over 2 MB. A character takes up to 3 bytes.
const MAX_ROW_LENGTH = 200_000;

/** Serializes a bucket to as many JSON arrays as it takes to keep each one small. */
function serializeBucket(items) {
  const text = JSON.stringify(items);
  if (text.length <= MAX_ROW_LENGTH || items.length === 1) {
    return [text];
  }
  const middle = Math.ceil(items.length / 2);
  return [
    ...serializeBucket(items.slice(0, middle)),
    ...serializeBucket(items.slice(middle)),
  ];
}

export async function deleteCaches(storage) {
  const keys = await listKeys(storage, CACHE_PREFIX);
  // Cursors go first: a cursor without its records would pass for a complete cache.
  await storage.removeMany(keys.filter(key => key.endsWith(CURSOR_ROW)));
  await storage.removeMany(keys);
}

async function readCache(storage, prefix) {
  const rows = await readRows(storage, prefix);
  const cursorRow = rows.find(row => row.name === CURSOR_ROW);
  const buckets = {};
  const rowCounts = {};
  if (!cursorRow) {
    await deleteCaches(storage);
    return {rowCounts};
  }
  for (const {name, value} of rows.filter(row => row !== cursorRow)) {
    const [bucketKey] = name.split('.');
    buckets[bucketKey] = [...(buckets[bucketKey] ?? []), ...value];
    rowCounts[bucketKey] = (rowCounts[bucketKey] ?? 0) + 1;
  }
  return {
    rowCounts,
    storedState: {...cursorRow.value, buckets: Object.freeze(buckets)},
  };
}

/** Rejects when the storage cannot be read, so that a failed read never looks like empty books. */
export async function openCacheStorage(storage, businessId) {
  const prefix = `${CACHE_PREFIX}${businessId}:`;
  const {storedState, rowCounts} = await readCache(storage, prefix);
  const enqueue = createSerialQueue();
  let savedState = storedState ?? {buckets: {}, cursor: null, revision: 0};
  let isClosed = false;

  function toRowEntries(bucketKey, items) {
    const texts = serializeBucket(items);
    // Rows that a shrunken bucket no longer needs are emptied in the same atomic write.
    rowCounts[bucketKey] = Math.max(texts.length, rowCounts[bucketKey] ?? 0);
    return Array.from({length: rowCounts[bucketKey]}, (_, index) => [
      `${prefix}${bucketKey}.${index}`,
      texts[index] ?? '[]',
    ]);
  }

  async function writeState(state) {
    const {buckets, ...cursorRow} = state;
    if (
      isClosed ||
      (buckets === savedState.buckets && state.cursor === savedState.cursor)
    ) {
      return;
    }
    const changedKeys = Object.keys({...rowCounts, ...buckets}).filter(
      key => buckets[key] !== savedState.buckets[key],
    );
    await storage.setMany(
      Object.fromEntries(
        changedKeys.flatMap(key => toRowEntries(key, buckets[key] ?? [])),
      ),
    );
    await storage.setItem(prefix + CURSOR_ROW, JSON.stringify(cursorRow));
    savedState = state;
  }

  return {
    storedState,
    saveState: state => enqueue(() => writeState(state)),
    getSavedRevision: () => savedState.revision,
    /** Resolves once no write is in progress; later saves are ignored. */
    close() {
      isClosed = true;
      return enqueue(() => {});
    },
  };
}
