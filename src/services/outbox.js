// The durable queue of this user's changes. Each entry is its own row, written before the store learns of it.
import {getDefinition} from '@yolkasa/books/records/index';
import {compareEntries, entriesRemoved, entriesSaved} from '~redux/outboxSlice';
import {createSerialQueue} from './serialQueue';
import {decodeRow, encodeRow, OUTBOX_FORMAT} from './storageFormats';
import {readRows, removeKeys, StorageError, writeRows} from './storageRows';

const getPrefix = ({user, businessId}) => `outbox:${user.uid}:${businessId}:`;

const isEntry = data =>
  Boolean(data?.record && getDefinition(data.change?.type));

/** Returns {entries, unreadableEntryIds}. One corrupt row does not hold up the others. */
export async function readOutbox(storage, session) {
  const rows = (await readRows(storage, getPrefix(session))).map(
    ({name, text}) => ({name, data: decodeRow(OUTBOX_FORMAT, text)}),
  );
  return {
    entries: rows
      .map(row => row.data)
      .filter(isEntry)
      .sort(compareEntries),
    unreadableEntryIds: rows
      .filter(row => !isEntry(row.data))
      .map(row => row.name),
  };
}

export function createOutbox({storage, session, store}) {
  const prefix = getPrefix(session);
  const enqueue = createSerialQueue();
  const listEntries = () => store.getState().outbox;
  let isClosed = false;

  async function saveEntries(entries) {
    const rows = entries.map(entry => ({
      name: entry.id,
      text: encodeRow(OUTBOX_FORMAT, entry),
    }));
    await writeRows(storage, prefix, rows);
    store.dispatch(entriesSaved(entries));
  }

  async function removeEntries(entries) {
    const ids = entries.map(entry => entry.id);
    await removeKeys(
      storage,
      ids.map(id => prefix + id),
    );
    store.dispatch(entriesRemoved(ids));
  }

  async function applyUpdate({saved = [], removed = []}) {
    try {
      // A late response must not overwrite the rows of the replica that was opened next.
      if (isClosed) {
        throw new Error('The outbox is closed.');
      }
      if (saved.length > 0) {
        await saveEntries(saved);
      }
      if (removed.length > 0) {
        await removeEntries(removed);
      }
    } catch (error) {
      throw new StorageError(error);
    }
  }

  return {
    listEntries,
    /**
     * `getUpdate(entries)` returns {saved, removed}. Updates run one at a time, each on the result of the last.
     * Saving precedes removing, so a crash in between loses nothing.
     */
    updateEntries: getUpdate =>
      enqueue(() => applyUpdate(getUpdate(listEntries()))),
    /** Resolves once the updates already requested are on disk. */
    close: () =>
      enqueue(() => {
        isClosed = true;
      }),
  };
}
