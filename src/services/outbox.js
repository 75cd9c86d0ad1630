// The durable queue of this user's changes. Each entry is its own row, written before the store learns of it.
import {entriesRemoved, entrySaved} from '~redux/outboxSlice';
import {readRows, StorageError} from './storageRows';

const getPrefix = ({user, businessId}) => `outbox:${user.uid}:${businessId}:`;

function throwStorageError(error) {
  throw new StorageError(error);
}

export async function readOutboxEntries(storage, session) {
  const rows = await readRows(storage, getPrefix(session));
  return rows
    .map(row => row.value)
    .sort((first, second) => first.sequence - second.sequence);
}

export function createOutbox({storage, session, store}) {
  const getRowKey = sequence => getPrefix(session) + sequence;
  const listEntries = () => store.getState().outbox;
  let lastSequence = listEntries().at(-1)?.sequence ?? 0;

  async function saveEntry(entry) {
    await storage
      .setItem(getRowKey(entry.sequence), JSON.stringify(entry))
      .catch(throwStorageError);
    store.dispatch(entrySaved(entry));
  }

  async function removeEntries(entries) {
    const sequences = entries.map(entry => entry.sequence);
    if (sequences.length > 0) {
      await storage
        .removeMany(sequences.map(getRowKey))
        .catch(throwStorageError);
      store.dispatch(entriesRemoved(sequences));
    }
  }

  return {
    listEntries,
    saveEntry,
    removeEntries,
    addEntry(entry) {
      lastSequence += 1;
      return saveEntry({...entry, sequence: lastSequence, status: 'pending'});
    },
    /** A sent change is kept until the cache on disk contains its result. */
    removeConfirmedEntries: savedRevision =>
      removeEntries(
        listEntries().filter(
          entry => entry.status === 'sent' && entry.revision <= savedRevision,
        ),
      ),
  };
}
