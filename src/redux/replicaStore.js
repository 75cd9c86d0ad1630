// The store of one user's copy of one business. A new sign-in gets a new store, so nothing carries over.
import {configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {cacheSlice} from './cacheSlice';
import {draftsSlice} from './draftsSlice';
import {outboxSlice} from './outboxSlice';
import {syncSlice} from './syncSlice';

// After a failed or slow read, redux-persist starts empty and overwrites the stored state.
// The caller therefore reads first, and the engine's getItem only hands that result over.
const persistSlice = (slice, storedState, saveState) =>
  persistReducer(
    {
      key: slice.name,
      serialize: false,
      deserialize: false,
      timeout: 0,
      storage: {
        getItem: async () => storedState,
        // The value passed here is one object that redux-persist keeps mutating, so saveState reads the store.
        setItem: () => saveState(),
      },
    },
    slice.reducer,
  );

/** Resolves once `storedState`, {cache, drafts}, is in the store. `saveState` is called after either changes. */
export function createReplicaStore({storedState, saveState}) {
  const store = configureStore({
    reducer: {
      cache: persistSlice(cacheSlice, storedState.cache, saveState),
      drafts: persistSlice(draftsSlice, storedState.drafts, saveState),
      outbox: outboxSlice.reducer,
      sync: syncSlice.reducer,
    },
    middleware: () => [],
    devTools: false,
  });
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () =>
      resolve({store, persistor}),
    );
  });
}
