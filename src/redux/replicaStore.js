// The store of one user's copy of one business. A new sign-in gets a new store, so nothing carries over.
import {configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {cacheSlice} from './cacheSlice';
import {draftsSlice} from './draftsSlice';
import {outboxSlice} from './outboxSlice';
import {syncSlice} from './syncSlice';

const STORAGE_VERSION = 1;

// After a failed or slow read, redux-persist starts empty and overwrites the stored state.
// The caller therefore reads first, and the engine's getItem only hands that result over.
const persistSlice = (slice, {storedState, saveState}) =>
  persistReducer(
    {
      key: slice.name,
      version: STORAGE_VERSION,
      serialize: false,
      deserialize: false,
      timeout: 0,
      storage: {
        getItem: async () => storedState,
        setItem: (key, state) => saveState(state),
      },
      // The next save repeats whatever this one failed to write.
      writeFailHandler: () => {},
    },
    slice.reducer,
  );

/** `cache` and `drafts` are {storedState, saveState}. Resolves once the stored state is in the store. */
export function createReplicaStore({cache, drafts, outboxEntries}) {
  const store = configureStore({
    reducer: {
      cache: persistSlice(cacheSlice, cache),
      drafts: persistSlice(draftsSlice, drafts),
      outbox: outboxSlice.reducer,
      sync: syncSlice.reducer,
    },
    preloadedState: {outbox: outboxEntries},
    middleware: () => [],
    devTools: false,
  });
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () =>
      resolve({store, persistor}),
    );
  });
}
