import type { KeyValueStorage } from '../../services/types';
import { StorageWriteError } from '../errorMessages';

const READ_RETRY_DELAYS_MS = [50, 250];

/** The storage did not answer. Unlike after a parse error, what it holds may be intact. */
export class StorageReadError extends Error {}

/** Retries `read`, because the storage can be locked or busy for a moment while the app starts. */
export async function retryRead<Value>(read: () => Promise<Value>): Promise<Value> {
  for (const delayMs of READ_RETRY_DELAYS_MS) {
    try {
      return await read();
    } catch {
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
  }
  return read().catch((cause: unknown) => {
    throw new StorageReadError('The storage could not be read', { cause });
  });
}

export async function readItem(storage: KeyValueStorage, key: string): Promise<string | null> {
  const items = await retryRead(() => storage.getMany([key]));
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
