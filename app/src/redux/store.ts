import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';

import { ApiClient } from '../api/client';
import { authSlice } from '../features/auth/slice';
import { restoreSession } from '../features/auth/thunks';
import { createCachePersistConfig } from '../features/cache/persistence';
import { cacheReducer } from '../features/cache/slice';
import { clockSlice } from '../features/clock/slice';
import { createToastPersistConfig } from '../features/overlays/persistence';
import { overlaysSlice } from '../features/overlays/slice';
import { QueueStorage } from '../features/queue/QueueStorage';
import { queueReducer } from '../features/queue/slice';
import { cacheSaved, cacheSaveFailed, syncSlice } from '../features/sync/slice';
import { SyncRunner } from '../features/sync/SyncRunner';
import type { Services } from '../services/types';
import type { AppDispatch, RootState, ThunkContext } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** The store starts by loading the cache, and then the session and its queue. */
export function createStore(services: Services): AppStore {
  const listenerMiddleware = createListenerMiddleware();
  const context: ThunkContext = {
    services,
    api: new ApiClient(services.apiUrl),
    queueStorage: new QueueStorage(services.storage),
    syncRunner: new SyncRunner(),
    startListening: listenerMiddleware.startListening,
    flushCache: () => persistor.flush(),
  };

  function reportSaveFailure(): void {
    store.dispatch(cacheSaveFailed());
  }

  const cachePersistConfig = createCachePersistConfig(services.storage, {
    onSaved(savedCache) {
      store.dispatch(cacheSaved(savedCache));
    },
    onSaveFailed: reportSaveFailure,
  });
  const persistedCacheReducer = persistReducer(cachePersistConfig, cacheReducer);
  const toastPersistConfig = createToastPersistConfig(services.storage, reportSaveFailure);
  const persistedOverlaysReducer = persistReducer(toastPersistConfig, overlaysSlice.reducer);

  const store = configureStore({
    reducer: {
      auth: authSlice.reducer,
      cache: persistedCacheReducer,
      clock: clockSlice.reducer,
      overlays: persistedOverlaysReducer,
      queue: queueReducer,
      sync: syncSlice.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // The cache and the queue are large Maps, which these development checks do not support.
        serializableCheck: false,
        immutableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });
  const persistor: Persistor = persistStore(store, null, () => store.dispatch(restoreSession()));
  return store;
}
