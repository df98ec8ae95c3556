import type { PendingChange, Queue, QueuedChange } from './types';

/** Adds `changes` as waiting. A change that is already queued keeps its index, with 0 attempts. */
export function markWaiting(queue: Queue, changes: readonly QueuedChange[]): Queue {
  const updatedQueue = new Map(queue);
  for (const change of changes) {
    updatedQueue.set(change.id, { change, status: 'waiting', attempts: 0, last_error: null });
  }
  return updatedQueue;
}

/** Null from `updateItem` removes the item. Returns `queue` itself when no item changed. */
export function mapChanges(
  queue: Queue,
  updateItem: (item: PendingChange) => PendingChange | null,
): Queue {
  let updatedQueue: Map<string, PendingChange> | undefined;
  queue.forEach((item, id) => {
    const updatedItem = updateItem(item);
    if (updatedItem === item) return;
    updatedQueue ??= new Map(queue);
    if (updatedItem) updatedQueue.set(id, updatedItem);
    else updatedQueue.delete(id);
  });
  return updatedQueue ?? queue;
}

export function removeChanges(queue: Queue, shouldRemove: (item: PendingChange) => boolean): Queue {
  return mapChanges(queue, item => (shouldRemove(item) ? null : item));
}
