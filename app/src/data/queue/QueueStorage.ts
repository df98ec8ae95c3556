import pLimit from 'p-limit';

import type { KeyValueStorage } from '../../services/types';
import { TableStore } from '../storage/TableStore';
import { QUEUE_MIGRATIONS } from './migrations';
import { EMPTY_QUEUE_STATE } from './slice';
import type { QueueState } from './types';

type QueueTableStore = TableStore<{ tables: QueueState }>;

interface LoadedQueue {
  tableStore: QueueTableStore;
  state: QueueState;
  /** Differs from `state` after a write that was allowed to fail. */
  storedState: QueueState;
}

/**
 * Stores one queue for each owner, so that on a shared phone one user's unsent changes are neither
 * lost nor sent under another. Operations run in call order.
 */
export class QueueStorage {
  private readonly storage: KeyValueStorage;
  private readonly runInOrder = pLimit(1);
  private readonly queuesByOwner = new Map<string, LoadedQueue>();

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** Rejects when the queue is unreadable, and leaves it in storage. */
  getState(ownerKey: string): Promise<QueueState> {
    return this.runInOrder(async () => (await this.loadQueue(ownerKey)).state);
  }

  /**
   * Resolves to the updated state once it is stored. A failed write rejects and changes nothing,
   * unless `onWriteFailed` is given: then the update is kept in memory, and stored with the next.
   */
  updateState(
    ownerKey: string,
    update: (state: QueueState) => QueueState | Promise<QueueState>,
    onWriteFailed?: () => void,
  ): Promise<QueueState> {
    return this.runInOrder(async () => {
      const queue = await this.loadQueue(ownerKey);
      const state = await update(queue.state);
      const { changes, notices } = queue.storedState;
      try {
        if (state.changes !== changes || state.notices !== notices) {
          await queue.tableStore.saveState({ tables: state });
          queue.storedState = state;
        }
      } catch (error) {
        if (!onWriteFailed) throw error;
        onWriteFailed();
      }
      queue.state = state;
      return state;
    });
  }

  deleteQueue(ownerKey: string): Promise<void> {
    return this.runInOrder(() => {
      this.queuesByOwner.delete(ownerKey);
      return this.createTableStore(ownerKey).removeState();
    });
  }

  private async loadQueue(ownerKey: string): Promise<LoadedQueue> {
    const loadedQueue = this.queuesByOwner.get(ownerKey);
    if (loadedQueue) return loadedQueue;
    const tableStore = this.createTableStore(ownerKey);
    const state = (await tableStore.loadState())?.tables ?? EMPTY_QUEUE_STATE;
    const queue = { tableStore, state, storedState: state };
    this.queuesByOwner.set(ownerKey, queue);
    return queue;
  }

  private createTableStore(ownerKey: string): QueueTableStore {
    return new TableStore(this.storage, `queue/${ownerKey}`, QUEUE_MIGRATIONS);
  }
}
