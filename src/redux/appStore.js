// The store of what belongs to the phone. A business's data has its own store: see replicaStore.js.
import {configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {preferencesSlice} from './preferencesSlice';
import {sessionSlice} from './sessionSlice';

export function createAppStore({device, api}) {
  const store = configureStore({
    reducer: {
      preferences: persistReducer(
        {key: 'preferences', version: 1, storage: device.storage, timeout: 0},
        preferencesSlice.reducer,
      ),
      session: sessionSlice.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {device, api}},
        serializableCheck: false,
      }),
    devTools: false,
  });
  return {store, persistor: persistStore(store)};
}
