import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createStorage } from '../../src/services/native/storage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

const KEYS = Array.from({ length: 1200 }, (_, index) => `key-${index}`);
const ENTRIES = Object.fromEntries(KEYS.map(key => [key, `value of ${key}`]));
const EXPECTED_BATCH_CALLS = [[KEYS.slice(0, 999)], [KEYS.slice(999)]];

function createTestStorage() {
  const database = {
    getMany: jest.fn(async keys => Object.fromEntries(keys.map(key => [key, ENTRIES[key]]))),
    setMany: jest.fn(),
    removeMany: jest.fn(),
  };
  createAsyncStorage.mockReturnValue(database);
  return { database, storage: createStorage() };
}

it("reads in batches within SQLite's variable limit", async () => {
  const { database, storage } = createTestStorage();

  expect(await storage.getMany(KEYS)).toEqual(ENTRIES);
  expect(database.getMany.mock.calls).toEqual(EXPECTED_BATCH_CALLS);
});

it("removes in batches within SQLite's variable limit", async () => {
  const { database, storage } = createTestStorage();

  await storage.removeMany(KEYS);

  expect(database.removeMany.mock.calls).toEqual(EXPECTED_BATCH_CALLS);
});

it('writes all entries in one transaction', async () => {
  const { database, storage } = createTestStorage();

  await storage.setMany(ENTRIES);

  expect(database.setMany.mock.calls).toEqual([[ENTRIES]]);
});
