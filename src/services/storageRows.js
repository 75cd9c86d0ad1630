// JSON rows in the device's key-value storage, grouped by key prefix.

export class StorageError extends Error {
  constructor(cause) {
    super(`Device storage failed: ${cause.message}`, {cause});
    Object.assign(this, {name: 'StorageError', code: 'storage'});
  }
}

export async function listKeys(storage, prefix) {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

/** Returns [{name, value}], where `name` is the key without `prefix`. */
export async function readRows(storage, prefix) {
  const keys = await listKeys(storage, prefix);
  const textsByKey = await storage.getMany(keys);
  return keys.map(key => ({
    name: key.slice(prefix.length),
    value: JSON.parse(textsByKey[key]),
  }));
}
