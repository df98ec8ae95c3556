import type { PersistConfig } from 'redux-persist';

import type { KeyValueStorage } from '../../services/types';
import { readItem } from '../storage/items';
import type { OverlaysState } from './slice';

/** A toast may be the only trace of a discarded change, so it outlives a restart until it is read. */
export function createToastPersistConfig(
  storage: KeyValueStorage,
  onSaveFailed: () => void,
): PersistConfig<OverlaysState> {
  return {
    key: 'toasts',
    whitelist: ['toasts'],
    timeout: 0,
    storage: {
      getItem: (key: string) => readItem(storage, key),
      setItem: (key: string, value: string) =>
        storage.setMany({ [key]: value }).catch(onSaveFailed),
      removeItem: (key: string) => storage.removeMany([key]),
    },
  };
}
