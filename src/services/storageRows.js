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

/** Returns [{name, text}], where `name` is the key without `prefix`. */
export async function readRows(storage, prefix) {
  const keys = await listKeys(storage, prefix);
  const textsByKey = {};
  for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
    Object.assign(textsByKey, await storage.getMany(batch));
  }
  return keys.map(key => ({
    name: key.slice(prefix.length),
    text: textsByKey[key],
  }));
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
