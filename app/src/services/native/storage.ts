import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../types';

const DATABASE_NAME = 'towboard';
// AsyncStorage binds one SQL variable per key, and SQLite before Android 12 allows no more.
const MAX_KEYS_PER_QUERY = 999;

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let index = 0; index < keys.length; index += MAX_KEYS_PER_QUERY) {
    batches.push(keys.slice(index, index + MAX_KEYS_PER_QUERY));
  }
  return batches;
}

export function createStorage(): KeyValueStorage {
  const database = createAsyncStorage(DATABASE_NAME);
  return {
    getAllKeys: () => database.getAllKeys(),

    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (const batch of splitIntoBatches(keys)) {
        Object.assign(values, await database.getMany(batch));
      }
      return values;
    },

    // Batches would not be atomic. Where MAX_KEYS_PER_QUERY applies, a larger write rejects whole.
    setMany: items => database.setMany(items),

    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) await database.removeMany(batch);
    },
  };
}
