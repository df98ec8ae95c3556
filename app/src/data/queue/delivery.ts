import { type ChangesReply, SECOND_MS } from '@towboard/domain';

import { RequestError } from '../api/errors';
import { describeError } from '../errorMessages';
import type { Batch, PendingChange, Queue, QueuedChange } from './types';

const MAX_ATTEMPT_COUNT = 5;
const FIRST_BACKOFF_MS = 5 * SECOND_MS;
const REFUSAL_STATUSES = [403, 409];
const INVALID_STATUSES = [400, 404, 413, 422];

export function isRefusalStatus(status: number): boolean {
  return REFUSAL_STATUSES.includes(status);
}

/** Adds `changes` as waiting. A change that is already queued keeps its index, with 0 attempts. */
export function markWaiting(queue: Queue, changes: readonly QueuedChange[]): Queue {
  const updatedQueue = new Map(queue);
  for (const change of changes) {
    updatedQueue.set(change.id, { change, status: 'waiting', attempts: 0, last_error: null });
  }
  return updatedQueue;
}

export function removeChanges(queue: Queue, shouldRemove: (item: PendingChange) => boolean): Queue {
  const remaining = [...queue.values()].filter(item => !shouldRemove(item));
  if (remaining.length === queue.size) return queue;
  return new Map(remaining.map(item => [item.change.id, item]));
}

/** Applies `updateItem` to the batch's items that are still queued. Null removes the item. */
function updateBatch(
  queue: Queue,
  batch: Batch,
  updateItem: (item: PendingChange, index: number) => PendingChange | null,
): Queue {
  const updatedQueue = new Map(queue);
  batch.forEach(({ id }, index) => {
    const item = queue.get(id);
    const updatedItem = item && updateItem(item, index);
    if (updatedItem) updatedQueue.set(id, updatedItem);
    else updatedQueue.delete(id);
  });
  return updatedQueue;
}

function countFailedAttempt(item: PendingChange, error: RequestError): PendingChange {
  const attempts = item.attempts + 1;
  const needsAttention =
    attempts >= MAX_ATTEMPT_COUNT || INVALID_STATUSES.includes(error.status ?? 0);
  return {
    ...item,
    attempts,
    last_error: describeError(error),
    status: needsAttention ? 'needs_attention' : 'waiting',
  };
}

export function applyFailure(queue: Queue, batch: Batch, error: RequestError): Queue {
  return updateBatch(queue, batch, item => countFailedAttempt(item, error));
}

export function applyReply(queue: Queue, batch: Batch, { version, results }: ChangesReply): Queue {
  return updateBatch(queue, batch, (item, index) => {
    const { status = 500, code = 'internal', message = 'No result' } = results[index] ?? {};
    if (status === 200) return { ...item, status: 'accepted', acceptedVersion: version };
    if (isRefusalStatus(status)) return null;
    return countFailedAttempt(item, new RequestError('api', message, { code, status }));
  });
}

/** How long to wait after `batch` failed. 0 when none of it will be sent again automatically. */
export function getBackoffMs(queue: Queue, batch: Batch): number {
  const nextItem = batch.map(({ id }) => queue.get(id)).find(item => item?.status === 'waiting');
  return nextItem ? FIRST_BACKOFF_MS * 2 ** (nextItem.attempts - 1) : 0;
}

/** An accepted change stays applied until the stored cache contains it. */
export function removeSyncedChanges(queue: Queue, savedSince: number): Queue {
  return removeChanges(queue, item => (item.acceptedVersion ?? Infinity) <= savedSince);
}

export function resendAcceptedChanges(queue: Queue): Queue {
  const acceptedItems = [...queue.values()].filter(item => item.status === 'accepted');
  return markWaiting(
    queue,
    acceptedItems.map(item => item.change),
  );
}
