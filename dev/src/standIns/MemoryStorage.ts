import type { KeyValueStorage } from '@towboard/app/services/types';

/** Android fails to read a larger entry, and to write more entries at once. */
const MAX_ENTRY_BYTES = 2_000_000;
const MAX_BATCH_SIZE = 999;

export class MemoryStorage implements KeyValueStorage {
  readonly entries: Map<string, string>;
  /** While this is set, writes reject. */
  isFull = false;

  constructor(entries: ReadonlyMap<string, string> = new Map()) {
    this.entries = new Map(entries);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const oversizedKey = keys.find(
      key => Buffer.byteLength(this.entries.get(key) ?? '') > MAX_ENTRY_BYTES,
    );
    if (oversizedKey) throw new Error(`Entry ${oversizedKey} exceeds ${MAX_ENTRY_BYTES} bytes`);
    return Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (this.isFull) throw new Error('The storage is full');
    if (Object.keys(entries).length > MAX_BATCH_SIZE) {
      throw new Error(`More than ${MAX_BATCH_SIZE} entries in one batch`);
    }
    for (const [key, value] of Object.entries(entries)) this.entries.set(key, value);
  }

  async removeMany(keys: string[]): Promise<void> {
    for (const key of keys) this.entries.delete(key);
  }
}
