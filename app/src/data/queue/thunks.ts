import { v7 as generateUuid } from 'uuid';

import { mapInSlices } from '../../mapInSlices';
import { syncRequested } from '../sync/slice';
import type { AppThunk } from '../types';
import { createTimeAllocator } from './changeTimes';
import { markWaiting, removeChanges } from './delivery';
import { queueReplaced } from './slice';
import type { ChangeDraft, Queue, QueuedChange } from './types';

/** Stores the updated queue, and only then shows it. */
export function updateQueue(
  update: (queue: Queue) => Queue | Promise<Queue>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { queueStorage }) => {
    dispatch(queueReplaced(await queueStorage.updateQueue(update)));
  };
}

/**
 * Resolves when all of `drafts` are in storage, and the change with `replacedChangeId` is not.
 * If it rejects, the queue is unchanged.
 */
export function enqueueChanges(
  drafts: readonly ChangeDraft[],
  replacedChangeId: string | null = null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { clockOffsetMs, tables } = getState().cache;
    const nowMs = services.getDeviceTime() + clockOffsetMs;
    await dispatch(
      updateQueue(async queue => {
        const allocateTime = createTimeAllocator(queue, tables, nowMs);
        const changes = await mapInSlices(drafts, draft => ({
          ...draft,
          id: generateUuid(),
          created_at: allocateTime(draft),
        }));
        return markWaiting(
          removeChanges(queue, item => item.change.id === replacedChangeId),
          changes,
        );
      }),
    );
    dispatch(syncRequested());
  };
}

export function retryChanges(changes: readonly QueuedChange[]): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(
      updateQueue(queue =>
        markWaiting(
          queue,
          changes.filter(({ id }) => queue.has(id)),
        ),
      ),
    );
    dispatch(syncRequested());
  };
}

export function discardChange(changeId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(updateQueue(queue => removeChanges(queue, item => item.change.id === changeId)));
    dispatch(syncRequested());
  };
}
