// Stores the cache as small rows, writes only the buckets that changed, and writes the cursor last.
import {
  CACHE_BUCKET_FORMAT,
  CACHE_CURSOR_FORMAT,
  decodeRow,
  encodeRow,
} from './storageFormats';
import {
  listKeys,
  readBatches,
  removeKeys,
  splitIntoBatches,
  writeRows,
} from './storageRows';

export const CACHE_PREFIX = 'cache:';
const CURSOR_ROW = 'cursor';

// Android cannot read back a row over 2 MB. A character takes up to 3 bytes.
const MAX_ROW_LENGTH = 200_000;

// About 500 records, which the app parses and posts without a visible pause.
const ROWS_PER_READ = 5;

const getPrefix = ({businessId}) => `${CACHE_PREFIX}${businessId}:`;

export const getCursorKey = session => getPrefix(session) + CURSOR_ROW;

const countItems = buckets =>
  Object.values(buckets).reduce((count, items) => count + items.length, 0);

/** Encodes a bucket as many rows as it takes to keep each small. The API's body limit bounds a single item. */
function encodeBucket(items) {
  const text = encodeRow(CACHE_BUCKET_FORMAT, items);
  if (text.length <= MAX_ROW_LENGTH || items.length === 1) {
    return [text];
  }
  const middle = Math.ceil(items.length / 2);
  return [
    ...encodeBucket(items.slice(0, middle)),
    ...encodeBucket(items.slice(middle)),
  ];
}

export async function deleteCaches(storage) {
  const keys = await listKeys(storage, CACHE_PREFIX);
  const isCursorKey = key => key.endsWith(CURSOR_ROW);
  // Cursors go first, so that an interrupted deletion is finished at the next start.
  await removeKeys(storage, [
    ...keys.filter(isCursorKey),
    ...keys.filter(key => !isCursorKey(key)),
  ]);
}

async function readCache(storage, prefix, onItemsRead) {
  const keys = await listKeys(storage, prefix);
  const cursorKey = prefix + CURSOR_ROW;
  const buckets = {};
  const rowCounts = {};
  let cursorData;
  if (!keys.includes(cursorKey)) {
    await deleteCaches(storage);
    return {rowCounts};
  }

  function readRow({name, text}) {
    if (name === CURSOR_ROW) {
      cursorData = decodeRow(CACHE_CURSOR_FORMAT, text);
      return;
    }
    const [bucketKey, index] = name.split('.');
    const items = decodeRow(CACHE_BUCKET_FORMAT, text) ?? [];
    buckets[bucketKey] = (buckets[bucketKey] ?? []).concat(items);
    rowCounts[bucketKey] = Math.max(
      rowCounts[bucketKey] ?? 0,
      Number(index) + 1,
    );
    onItemsRead(items);
  }

  // Oldest first, so that the books mostly append to their sorted lists.
  const bucketKeys = keys
    .filter(key => key !== cursorKey)
    .map(key => ({key, bucket: parseInt(key.slice(prefix.length), 10)}))
    .sort((first, second) => first.bucket - second.bucket)
    .map(({key}) => key);
  await readBatches(storage, {
    prefix,
    keyBatches: splitIntoBatches([cursorKey, ...bucketKeys], ROWS_PER_READ),
    onRows: rows => rows.forEach(readRow),
  });
  const {cursor, revision, itemCount} = cursorData ?? {};
  if (countItems(buckets) !== itemCount) {
    throw new Error(
      `The cache is corrupt: it has ${countItems(buckets)} readable items, but itemCount is ${itemCount}.`,
    );
  }
  return {
    rowCounts,
    storedState: {cursor, revision, buckets: Object.freeze(buckets)},
  };
}

/**
 * `onItemsRead(items)` gets the stored items a few at a time. Rejects when the cache is unreadable or corrupt, so
 * that part of the books never passes for all of them.
 */
export async function openCacheStorage(storage, session, onItemsRead) {
  const prefix = getPrefix(session);
  const {storedState, rowCounts} = await readCache(
    storage,
    prefix,
    onItemsRead,
  );
  let savedState = storedState ?? {buckets: {}, cursor: null, revision: 0};

  function toBucketRows(bucketKey, items) {
    const texts = encodeBucket(items);
    // Rows that a shrunken bucket no longer needs are emptied in the same atomic write.
    rowCounts[bucketKey] = Math.max(texts.length, rowCounts[bucketKey] ?? 0);
    return Array.from({length: rowCounts[bucketKey]}, (_, index) => ({
      name: `${bucketKey}.${index}`,
      text: texts[index] ?? encodeRow(CACHE_BUCKET_FORMAT, []),
    }));
  }

  async function saveState({buckets, cursor, revision}) {
    if (
      buckets === savedState.buckets &&
      cursor === savedState.cursor &&
      revision === savedState.revision
    ) {
      return;
    }
    const bucketRows = Object.keys({...rowCounts, ...buckets})
      .filter(key => buckets[key] !== savedState.buckets[key])
      .flatMap(key => toBucketRows(key, buckets[key] ?? []));
    const cursorData = {cursor, revision, itemCount: countItems(buckets)};
    await writeRows(storage, prefix, [
      ...bucketRows,
      {name: CURSOR_ROW, text: encodeRow(CACHE_CURSOR_FORMAT, cursorData)},
    ]);
    savedState = {buckets, cursor, revision};
  }

  return {storedState, saveState};
}
