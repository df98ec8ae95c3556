import { configureStore, createListenerMiddleware, isAnyOf, type Store } from '@reduxjs/toolkit';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';

import type { Services } from '../services/types';
import { REQUEST_TIMEOUT_MS } from './api/client';
import { createCachePersistConfig } from './cache/persistence';
import { cacheReducer } from './cache/slice';
import { clockSlice } from './clock/slice';
import { myVesselSlice } from './myVessel/slice';
import { overlaysSlice } from './overlays/slice';
import { QueueStorage } from './queue/QueueStorage';
import { queueReducer } from './queue/slice';
import { queueLoadFailed, sessionSlice, signedIn, signedOut } from './session/slice';
import { restoreSession } from './session/thunks';
import { cacheSaved, cacheSaveFailed, syncSlice } from './sync/slice';
import { SyncRunner } from './sync/SyncRunner';
import { runBackgroundSync } from './sync/thunks';
import type { AppDispatch, RootState, ThunkContext } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** The store starts by loading the cache, and then the session and its queue. */
export function createStore(services: Services): AppStore {
  const listenerMiddleware = createListenerMiddleware();
  const context: ThunkContext = {
    services,
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
    queueStorage: new QueueStorage(services.storage),
    syncRunner: new SyncRunner(),
    startListening: listenerMiddleware.startListening,
    flushCache: () => persistor.flush(),
    deleteStoredCache: () => persistor.purge(),
  };

  const cachePersistConfig = createCachePersistConfig(services.storage, {
    onSaved(savedCache) {
      store.dispatch(cacheSaved(savedCache));
    },
    onSaveFailed() {
      store.dispatch(cacheSaveFailed());
    },
  });
  const persistedCacheReducer = persistReducer(cachePersistConfig, cacheReducer);

  const store = configureStore({
    reducer: {
      session: sessionSlice.reducer,
      cache: persistedCacheReducer,
      clock: clockSlice.reducer,
      myVesselId: myVesselSlice.reducer,
      overlays: overlaysSlice.reducer,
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
  const sessionRestored = new Promise<void>(resolve => {
    listenerMiddleware.startListening({
      matcher: isAnyOf(signedIn, signedOut, queueLoadFailed),
      effect: () => resolve(),
    });
  });
  services.backgroundScheduler.registerTask(async () => {
    await sessionRestored;
    await store.dispatch(runBackgroundSync());
  });
  return store;
}
