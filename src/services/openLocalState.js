// Loads what the phone keeps for one user and business.
import {entriesSaved} from '~redux/outboxSlice';
import {syncStateChanged} from '~redux/syncSlice';
import {deleteCaches} from './cacheStorage';
import {openDraftStorage} from './draftStorage';
import {createOutbox, readOutbox} from './outbox';
import {openPersistentStore} from './persistentStore';
import {createProjection} from './projection';

/** Rejects when the outbox or the drafts cannot be read. A cache that fails to load twice is deleted. */
export async function openLocalState({storage, session, createId}) {
  const {entries, unreadableEntryIds} = await readOutbox(storage, session);
  const draftStorage = await openDraftStorage(storage, session);

  async function loadBooks() {
    const persistentStore = await openPersistentStore({
      storage,
      session,
      draftStorage,
    });
    const {store} = persistentStore;
    store.dispatch(entriesSaved(entries));
    store.dispatch(syncStateChanged({unreadableEntryIds}));
    const projection = createProjection({store, session, createId});
    return {...persistentStore, projection};
  }

  async function loadEmptyBooks() {
    await deleteCaches(storage);
    return loadBooks();
  }

  const {store, projection, saveState, close} = await loadBooks()
    .catch(loadBooks)
    .catch(loadEmptyBooks);
  const outbox = createOutbox({storage, session, store});
  return {
    store,
    projection,
    outbox,
    saveState,
    close: () => Promise.all([outbox.close(), close()]),
  };
}
