// Loads what the phone keeps for one user and business.
import {createBooks} from '@yolkasa/books/store/createBooks';
import {entriesSaved} from '~redux/outboxSlice';
import {syncStateChanged} from '~redux/syncSlice';
import {deleteCaches, openCacheStorage} from './cacheStorage';
import {openDraftStorage} from './draftStorage';
import {createHomeTotalsStorage} from './homeTotalsStorage';
import {createOutbox, readOutbox} from './outbox';
import {openPersistentStore} from './persistentStore';
import {createProjection} from './projection';
import {splitIntoBatches} from './storageRows';

// Each entry is validated as it is applied, so a long outbox is applied in steps between which the app can render.
const ENTRIES_PER_STEP = 25;

/** Rejects when the outbox or the drafts cannot be read. A cache that fails to load twice is deleted. */
export async function openLocalState({storage, session, clock, createId}) {
  const {entries, unreadableEntryIds} = await readOutbox(storage, session);
  const draftStorage = await openDraftStorage(storage, session);

  async function loadBooks() {
    const books = createBooks();
    const cacheStorage = await openCacheStorage(storage, session, items =>
      items.filter(item => item.record).forEach(books.put),
    );
    const persistentStore = await openPersistentStore({
      cacheStorage,
      draftStorage,
    });
    const {store} = persistentStore;
    store.dispatch(syncStateChanged({unreadableEntryIds}));
    const projection = createProjection({store, books, session, createId});
    for (const batch of splitIntoBatches(entries, ENTRIES_PER_STEP)) {
      store.dispatch(entriesSaved(batch));
      await clock.sleep(0);
    }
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
  const homeTotals = createHomeTotalsStorage({
    storage,
    session,
    store,
    projection,
  });
  return {
    store,
    projection,
    outbox,
    saveState,
    saveHomeTotals: homeTotals.saveHomeTotals,
    close: () => Promise.all([outbox.close(), homeTotals.close(), close()]),
  };
}
