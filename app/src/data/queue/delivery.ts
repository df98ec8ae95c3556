import type { ChangeResult, ChangesReply } from '@towboard/domain';

import { RequestError } from '../api/errors';
import { type Attempt, recordFailedAttempt } from './attempts';
import { mapChanges, markWaiting, removeChanges } from './operations';
import { omitFields, removeOverwrittenFields } from './overwrittenFields';
import type { Batch, PendingChange, Queue } from './types';

export function isRefusal({ status }: ChangeResult): boolean {
  return status === 403 || status === 409;
}

/** The API refuses a change only in its result, so a failed request discards nothing. */
export function applyFailure(
  queue: Queue,
  batch: Batch,
  attempt: Attempt,
  error: RequestError,
): Queue {
  // No route that the queue uses answers `forbidden`, so that reply is a gateway's.
  const failure =
    error.code === 'forbidden' ? new RequestError('unreachable', error.message) : error;
  const ids = new Set(batch.map(change => change.id));
  return mapChanges(queue, item =>
    ids.has(item.change.id) ? recordFailedAttempt(item, attempt, failure) : item,
  );
}

export function applyReply(
  queue: Queue,
  batch: Batch,
  attempt: Attempt,
  reply: ChangesReply,
): Queue {
  const results = new Map(batch.map((change, index) => [change.id, reply.results[index]]));
  const updatedQueue = mapChanges(queue, item => {
    if (!results.has(item.change.id)) return item;
    const result = results.get(item.change.id);
    if (result?.status === 200) {
      const acceptedItem: PendingChange = {
        ...item,
        status: 'accepted',
        acceptedVersion: reply.version,
      };
      return omitFields(acceptedItem, result.superseded_fields ?? []);
    }
    if (result && isRefusal(result)) return null;
    const error = new RequestError(
      'api',
      result?.message ?? 'No result',
      result?.code ?? 'internal',
    );
    return recordFailedAttempt(item, attempt, error);
  });
  return removeOverwrittenFields(updatedQueue);
}

export function isSynced({ acceptedVersion }: PendingChange, since: number): boolean {
  return acceptedVersion !== undefined && acceptedVersion <= since;
}

/** An accepted change stays applied until the stored cache contains it. */
export function removeSyncedChanges(queue: Queue, savedSince: number): Queue {
  return removeChanges(queue, item => isSynced(item, savedSince));
}

export function resendAcceptedChanges(queue: Queue): Queue {
  const acceptedItems = [...queue.values()].filter(item => item.status === 'accepted');
  return markWaiting(
    queue,
    acceptedItems.map(item => item.change),
  );
}
