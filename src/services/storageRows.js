// Rows in the device's key-value storage, grouped by key prefix.

// SQLite before 3.32, which older Android versions ship, allows 999 parameters in a statement.
const MAX_KEYS_PER_CALL = 500;

export class StorageError extends Error {
  constructor(cause) {
    super(`Device storage failed: ${cause.message}`, {cause});
    Object.assign(this, {name: 'StorageError', code: 'storage'});
  }
}

export const splitIntoBatches = (items, batchSize) =>
  Array.from({length: Math.ceil(items.length / batchSize)}, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );

export async function listKeys(storage, prefix) {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

async function readBatch(storage, prefix, keys) {
  const textsByKey = await storage.getMany(keys);
  return keys.map(key => ({
    name: key.slice(prefix.length),
    text: textsByKey[key],
  }));
}

/**
 * Calls `onRows([{name, text}])` for each batch of keys, where `name` is the key without `prefix`. The storage
 * reads the next batch meanwhile, and waiting for it lets the app handle taps and render.
 */
export async function readBatches(storage, {prefix, keyBatches, onRows}) {
  let rows = [];
  const handleRows = async () => onRows(rows);
  for (const keys of keyBatches) {
    [rows] = await Promise.all([
      readBatch(storage, prefix, keys),
      handleRows(),
    ]);
  }
  await handleRows();
}

/** Returns every [{name, text}] under `prefix`. */
export async function readRows(storage, prefix) {
  const keys = await listKeys(storage, prefix);
  const allRows = [];
  await readBatches(storage, {
    prefix,
    keyBatches: splitIntoBatches(keys, MAX_KEYS_PER_CALL),
    onRows: rows => allRows.push(...rows),
  });
  return allRows;
}

/** Writes `rows`, [{name, text}], in one call, which the storage applies as one transaction. */
export async function writeRows(storage, prefix, rows) {
  if (rows.length > 0) {
    await storage.setMany(
      Object.fromEntries(rows.map(({name, text}) => [prefix + name, text])),
    );
  }
}

export async function removeKeys(storage, keys) {
  for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
    await storage.removeMany(batch);
  }
}
