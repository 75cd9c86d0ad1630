// Opens the replica's store from the device's storage, and keeps its cache and drafts saved.
import {createReplicaStore} from '~redux/replicaStore';
import {syncStateChanged} from '~redux/syncSlice';
import {createSerialQueue} from './serialQueue';

export async function openPersistentStore({cacheStorage, draftStorage}) {
  const enqueue = createSerialQueue();
  let isClosed = false;
  const {store, persistor} = await createReplicaStore({
    storedState: {
      cache: cacheStorage.storedState,
      drafts: draftStorage.storedState,
    },
    saveState,
  });

  async function writeState() {
    const {cache, drafts} = store.getState();
    const results = await Promise.allSettled([
      draftStorage.saveState(drafts),
      cacheStorage.saveState(cache),
    ]);
    const isSaved = results.every(result => result.status === 'fulfilled');
    store.dispatch(syncStateChanged({hasSaveFailed: !isSaved}));
    return isSaved;
  }

  /** Resolves with whether the current state is on disk. The next call repeats whatever failed. */
  async function saveState() {
    return !isClosed && enqueue(writeState);
  }

  return {
    store,
    saveState,
    /** Saves once more; later saves are ignored. */
    async close() {
      const lastSave = saveState();
      isClosed = true;
      persistor.pause();
      await lastSave;
    },
  };
}
