import type { PersistConfig } from 'redux-persist';

import type { KeyValueStorage } from '../../services/types';
import { StorageReadError } from '../storage/items';
import { TableStore } from '../storage/TableStore';
import { CACHE_MIGRATIONS } from './migrations';
import type { CacheState } from './slice';

export interface SavedCache {
  since: number;
  byteCount: number;
}

interface PersistenceListener {
  onSaved(savedCache: SavedCache): void;
  onSaveFailed(): void;
}

/** redux-persist documents `deserialize`, but its types omit it. */
type CachePersistConfig = PersistConfig<CacheState> & { deserialize: false };

/** Connects redux-persist to a `TableStore`, since one storage item cannot hold a large fleet. */
export function createCachePersistConfig(
  storage: KeyValueStorage,
  listener: PersistenceListener,
): CachePersistConfig {
  const tableStore = new TableStore<CacheState>(storage, 'cache', CACHE_MIGRATIONS);

  let hasReadFailed = false;

  async function getItem(): Promise<CacheState | null> {
    try {
      return await tableStore.loadState();
    } catch (error) {
      // The initial state has `since` 0, so the cache is downloaded again.
      hasReadFailed = error instanceof StorageReadError;
      if (!hasReadFailed) await tableStore.removeState();
      return null;
    }
  }

  async function setItem(_key: string, state: CacheState): Promise<void> {
    // redux-persist goes on mutating `state` during the write.
    const { since } = state;
    // A stored cache that may be intact is only replaced by a complete one.
    if (hasReadFailed && since === 0) return;
    hasReadFailed = false;
    await tableStore.saveState(state).then(
      () => listener.onSaved({ since, byteCount: tableStore.getByteCount() }),
      () => listener.onSaveFailed(),
    );
  }

  return {
    key: 'cache',
    storage: { getItem, setItem, removeItem: () => tableStore.removeState() },
    serialize: false,
    deserialize: false,
    // After its default timeout, redux-persist would overwrite a cache that is slow to load.
    timeout: 0,
  };
}
