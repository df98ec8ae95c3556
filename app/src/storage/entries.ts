import { StorageWriteError } from '../errorMessages';
import type { KeyValueStorage } from '../services/types';

export async function readEntry(storage: KeyValueStorage, key: string): Promise<string | null> {
  const entries = await storage.getMany([key]);
  return entries[key] ?? null;
}

export async function writeEntries(
  storage: KeyValueStorage,
  entries: Record<string, string>,
): Promise<void> {
  try {
    await storage.setMany(entries);
  } catch (cause) {
    throw new StorageWriteError(cause);
  }
}
