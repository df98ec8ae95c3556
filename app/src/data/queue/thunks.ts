import { v7 as generateUuid } from 'uuid';

import { mapInSlices, type ProgressListener } from '../../mapInSlices';
import { readServerTime } from '../clock/slice';
import { toastShown } from '../overlays/slice';
import { cacheSaveFailed, syncRequested } from '../sync/slice';
import type { AppThunk } from '../types';
import { createTimeAllocator } from './changeTimes';
import { addNotices, summarizeNotices } from './notices';
import { markWaiting, removeChanges } from './operations';
import { queueReplaced } from './slice';
import type { ChangeDraft, Notice, Queue, QueuedChange, QueueState } from './types';

/** Stores the current user's updated state, and only then shows it. */
function updateQueueState(
  update: (state: QueueState) => QueueState | Promise<QueueState>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { queueStorage }) => {
    const { ownerKey } = getState().cache;
    if (!ownerKey) throw new Error('updateQueueState was called while cache.ownerKey is null');
    const state = await queueStorage.updateState(ownerKey, update);
    if (getState().cache.ownerKey === ownerKey) dispatch(queueReplaced(state));
  };
}

export function updateQueue(
  update: (queue: Queue) => Queue | Promise<Queue>,
): AppThunk<Promise<void>> {
  return updateQueueState(async state => ({ ...state, changes: await update(state.changes) }));
}

/**
 * Records what the server did with the changes of `ownerKey`. A failed write does not reject: after
 * a restart the changes are sent again, and get the same results.
 */
export function recordDelivery(
  ownerKey: string,
  update: (queue: Queue) => Queue,
  notices: readonly Notice[] = [],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { queueStorage }) => {
    const state = await queueStorage.updateState(
      ownerKey,
      previous => addNotices({ ...previous, changes: update(previous.changes) }, notices),
      () => dispatch(cacheSaveFailed()),
    );
    if (getState().cache.ownerKey !== ownerKey) return;
    dispatch(queueReplaced(state));
    const message = summarizeNotices(notices);
    if (message) dispatch(toastShown({ message }));
  };
}

export function dismissNotices(ids: readonly string[]): AppThunk<Promise<void>> {
  return updateQueueState(state => {
    const notices = new Map(state.notices);
    for (const id of ids) notices.delete(id);
    return { ...state, notices };
  });
}

/**
 * Resolves to the new changes when all of them are in storage, and the change with
 * `replacedChangeId` is not. If it rejects, the queue is unchanged.
 */
export function enqueueChanges(
  drafts: readonly ChangeDraft[],
  {
    replacedChangeId,
    onProgress,
  }: { replacedChangeId?: string | null; onProgress?: ProgressListener } = {},
): AppThunk<Promise<QueuedChange[]>> {
  return async (dispatch, getState) => {
    const nowMs = dispatch(readServerTime());
    let changes: QueuedChange[] = [];
    await dispatch(
      updateQueue(async queue => {
        const allocateTime = createTimeAllocator(queue, getState().cache.tables, nowMs);
        changes = await mapInSlices(
          drafts,
          draft => ({
            ...draft,
            id: generateUuid(),
            created_at: allocateTime(draft),
          }),
          onProgress,
        );
        return markWaiting(
          removeChanges(queue, item => item.change.id === replacedChangeId),
          changes,
        );
      }),
    );
    dispatch(syncRequested());
    return changes;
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
