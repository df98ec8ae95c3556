import pLimit from 'p-limit';

import { flattenLists } from '@towboard/domain';

import type { KeyValueStorage } from '../../services/types';
import { type Chunk, type Table, updateChunks } from './chunks';
import { readItem, retryRead, writeItems } from './items';

interface Manifest {
  formatVersion: number;
  /** Everything in the state but its tables. */
  fields: object;
  chunkCounts: Record<string, number>;
}

interface StoredState {
  tables: Record<string, Table>;
}

/** Converts a state from one format version to the next. Each declares its own input type. */
export type Migration = (state: never) => StoredState;

interface StoredTable {
  table: Table;
  chunks: readonly Chunk[];
}

/**
 * Stores a state with large tables as a manifest item and many small chunk items. A save writes
 * the manifest and the changed chunks in one atomic batch, and operations run in call order.
 */
export class TableStore<State extends StoredState> {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private readonly migrations: readonly Migration[];
  private readonly formatVersion: number;
  private readonly runInOrder = pLimit(1);
  private readonly itemLengths = new Map<string, number>();
  private storedTables = new Map<string, StoredTable>();

  /** `migrations[0]` converts format 1 to 2, and so on, so their count sets the current version. */
  constructor(storage: KeyValueStorage, name: string, migrations: readonly Migration[]) {
    this.storage = storage;
    this.keyPrefix = `${name}/`;
    this.migrations = migrations;
    this.formatVersion = migrations.length + 1;
  }

  /**
   * Resolves to null when nothing is stored, and rejects when any part is unreadable. An older
   * format is migrated in memory, and stays in storage until the next save replaces it atomically.
   */
  loadState(): Promise<State | null> {
    return this.runInOrder(async () => {
      const manifestText = await readItem(this.storage, `${this.keyPrefix}manifest`);
      if (manifestText === null) return null;
      const { formatVersion, fields, chunkCounts }: Manifest = JSON.parse(manifestText);
      if (formatVersion > this.formatVersion) {
        throw new Error(
          `${this.keyPrefix} has format ${formatVersion}, expected at most ${this.formatVersion}`,
        );
      }
      const tables: Record<string, Table> = {};
      for (const [tableName, chunkCount] of Object.entries(chunkCounts)) {
        tables[tableName] = await this.loadTable(tableName, chunkCount);
      }
      let state: StoredState = { ...fields, tables };
      for (const migrateState of this.migrations.slice(formatVersion - 1)) {
        state = migrateState(state as never);
      }
      return state as State;
    });
  }

  saveState({ tables, ...fields }: State): Promise<void> {
    return this.runInOrder(async () => {
      const manifest: Manifest = { formatVersion: this.formatVersion, fields, chunkCounts: {} };
      const items: Record<string, string> = {};
      const storedTables = new Map<string, StoredTable>();

      for (const [tableName, table] of Object.entries(tables)) {
        const previous = this.storedTables.get(tableName) ?? { table: new Map(), chunks: [] };
        const chunks =
          table === previous.table
            ? previous.chunks
            : updateChunks(previous.chunks, previous.table, table);
        // A chunk that is no longer used is emptied, because a removal could not join the batch.
        for (let index = 0; index < Math.max(chunks.length, previous.chunks.length); index += 1) {
          if (chunks[index] === previous.chunks[index]) continue;
          items[this.getChunkKey(tableName, index)] = JSON.stringify(chunks[index] ?? []);
        }
        storedTables.set(tableName, { table, chunks });
        manifest.chunkCounts[tableName] = chunks.length;
      }

      await writeItems(this.storage, {
        ...items,
        [`${this.keyPrefix}manifest`]: JSON.stringify(manifest),
      });
      this.storedTables = storedTables;
      for (const [key, text] of Object.entries(items)) this.itemLengths.set(key, text.length);
    });
  }

  removeState(): Promise<void> {
    return this.runInOrder(async () => {
      this.storedTables.clear();
      this.itemLengths.clear();
      const keys = await this.storage.getAllKeys();
      await this.storage.removeMany(keys.filter(key => key.startsWith(this.keyPrefix)));
    });
  }

  /** Counts a character as a byte, which holds for nearly all stored text. */
  getByteCount(): number {
    return [...this.itemLengths.values()].reduce((sum, length) => sum + length, 0);
  }

  private getChunkKey(tableName: string, index: number): string {
    return `${this.keyPrefix}${tableName}/${index}`;
  }

  private async loadTable(tableName: string, chunkCount: number): Promise<Table> {
    const keys = Array.from({ length: chunkCount }, (_, index) =>
      this.getChunkKey(tableName, index),
    );
    const items = await retryRead(() => this.storage.getMany(keys));
    const chunks = keys.map((key): Chunk => {
      const text = items[key];
      if (!text) throw new Error(`Storage item ${key} is missing`);
      this.itemLengths.set(key, text.length);
      return JSON.parse(text);
    });
    const table = new Map(flattenLists(chunks));
    this.storedTables.set(tableName, { table, chunks });
    return table;
  }
}
