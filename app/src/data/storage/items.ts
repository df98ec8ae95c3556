import type { KeyValueStorage } from '../../services/types';
import { StorageWriteError } from '../errorMessages';

export async function readItem(storage: KeyValueStorage, key: string): Promise<string | null> {
  const items = await storage.getMany([key]);
  return items[key] ?? null;
}

export async function writeItems(
  storage: KeyValueStorage,
  items: Record<string, string>,
): Promise<void> {
  try {
    await storage.setMany(items);
  } catch (cause) {
    throw new StorageWriteError(cause);
  }
}
