import pLimit from 'p-limit';

import type { KeyValueStorage } from '../../services/types';
import { type Migration, TableStore } from '../storage/TableStore';
import { EMPTY_QUEUE } from './slice';
import type { Queue } from './types';

const QUEUE_MIGRATIONS: Migration[] = [];

type QueueTableStore = TableStore<{ tables: { changes: Queue } }>;

/**
 * Stores one queue for each owner, so that on a shared phone one user's unsent changes are neither
 * lost nor sent under another. Operations run in call order.
 */
export class QueueStorage {
  private readonly storage: KeyValueStorage;
  private readonly runInOrder = pLimit(1);
  private tableStore: QueueTableStore | null = null;
  private queue = EMPTY_QUEUE;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** Rejects when the queue is unreadable, and leaves it in storage. Null closes the queue. */
  openQueue(ownerKey: string | null): Promise<Queue> {
    return this.runInOrder(async () => {
      this.tableStore = null;
      const tableStore = ownerKey === null ? null : this.createTableStore(ownerKey);
      this.queue = (await tableStore?.loadState())?.tables.changes ?? EMPTY_QUEUE;
      this.tableStore = tableStore;
      return this.queue;
    });
  }

  /** Resolves to the updated queue once it is stored. A failed write changes nothing. */
  updateQueue(update: (queue: Queue) => Queue | Promise<Queue>): Promise<Queue> {
    return this.runInOrder(async () => {
      if (!this.tableStore) throw new Error('updateQueue was called without an open queue');
      const changes = await update(this.queue);
      if (changes !== this.queue) await this.tableStore.saveState({ tables: { changes } });
      this.queue = changes;
      return changes;
    });
  }

  deleteQueue(ownerKey: string): Promise<void> {
    return this.runInOrder(() => this.createTableStore(ownerKey).removeState());
  }

  private createTableStore(ownerKey: string): QueueTableStore {
    return new TableStore(this.storage, `queue/${ownerKey}`, QUEUE_MIGRATIONS);
  }
}
