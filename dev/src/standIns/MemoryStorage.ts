import type { KeyValueStorage } from '@towboard/app/services/types';

/** Android fails to read a larger item, and to write more items at once. */
const MAX_ENTRY_BYTES = 2_000_000;
const MAX_BATCH_SIZE = 999;

export class MemoryStorage implements KeyValueStorage {
  readonly items: Map<string, string>;
  /** While this is set, writes reject. */
  isFull = false;

  constructor(items: ReadonlyMap<string, string> = new Map()) {
    this.items = new Map(items);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.items.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const oversizedKey = keys.find(
      key => Buffer.byteLength(this.items.get(key) ?? '') > MAX_ENTRY_BYTES,
    );
    if (oversizedKey) throw new Error(`Item ${oversizedKey} exceeds ${MAX_ENTRY_BYTES} bytes`);
    return Object.fromEntries(keys.map(key => [key, this.items.get(key) ?? null]));
  }

  async setMany(items: Record<string, string>): Promise<void> {
    if (this.isFull) throw new Error('The storage is full');
    if (Object.keys(items).length > MAX_BATCH_SIZE) {
      throw new Error(`More than ${MAX_BATCH_SIZE} items in one batch`);
    }
    for (const [key, value] of Object.entries(items)) this.items.set(key, value);
  }

  async removeMany(keys: string[]): Promise<void> {
    for (const key of keys) this.items.delete(key);
  }
}
