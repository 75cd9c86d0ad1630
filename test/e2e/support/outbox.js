// Puts changes in the app's outbox, as if the user had made them offline.
import {randomUUID} from 'node:crypto';

/** Flips the preview's offline switch, which survives a reload. */
export const setOffline = (app, isOffline) =>
  app.page.evaluate(value => {
    localStorage.setItem('switch:offline', String(value));
    window.dispatchEvent(new Event('storage'));
  }, isOffline);

/** Runs in the page. The names are those of idb-keyval's default store. */
const writeStorageRows = rows =>
  new Promise(resolve => {
    indexedDB.open('keyval-store').onsuccess = ({target}) => {
      const transaction = target.result.transaction('keyval', 'readwrite');
      rows.forEach(([key, text]) =>
        transaction.objectStore('keyval').put(text, key),
      );
      transaction.oncomplete = () => resolve();
    };
  });

export function buildCreation(type, fields) {
  const id = randomUUID();
  return {
    change: {type, id, action: 'create', fields},
    record: {id, ...fields},
  };
}

export function buildUpdate(type, record, fields) {
  const base = Object.fromEntries(
    Object.keys(fields).map(name => [name, record[name]]),
  );
  return {
    change: {type, id: record.id, action: 'update', fields, base},
    record: {...record, ...fields},
  };
}

/** Stores `entries`, which come from the builders above, and restarts the open app. */
export async function queueEntries(app, {user, business}, entries) {
  const rows = entries.map((entry, index) => {
    const data = {
      id: randomUUID(),
      key: randomUUID(),
      sequence: index + 1,
      status: 'pending',
      queuedAt: new Date().toISOString(),
      referenceNames: {},
      ...entry,
    };
    return [
      `outbox:${user.uid}:${business.id}:${data.id}`,
      JSON.stringify({version: 1, data}),
    ];
  });
  await app.page.evaluate(writeStorageRows, rows);
  await app.open();
}
