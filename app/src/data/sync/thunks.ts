import { hasErrorCode, isConnectionError, RequestError } from '../api/errors';
import { cacheCleared, fullSyncRequired } from '../cache/slice';
import { describeError } from '../errorMessages';
import { toastQueued } from '../overlays/slice';
import { removeSyncedChanges, resendAcceptedChanges } from '../queue/delivery';
import { updateQueue } from '../queue/thunks';
import { selectMember } from '../session/selectors';
import { leaveWorkspace } from '../session/thunks';
import type { AppThunk } from '../types';
import { pullPage } from './pull';
import { pushQueue } from './push';
import { selectIsFleetPartial } from './selectors';
import {
  downloadCancelled,
  manualSyncRequested,
  syncEnded,
  syncFailed,
  syncRequested,
  syncStarted,
} from './slice';

/** Pushes before every page, so that an edit does not wait for a long download. */
function pushAndPull(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A resumed pull ends at the version of its first page, so a new pull follows it at once.
    let remainingPullCount = getState().cache.partialPull ? 2 : 1;
    while (remainingPullCount > 0) {
      await dispatch(pushQueue(signal));
      if (getState().sync.isDownloadPaused) return;
      const page = await dispatch(pullPage(signal));
      if (page.cursor !== null) continue;
      await dispatch(
        updateQueue(queue => removeSyncedChanges(queue, getState().sync.savedCache.since)),
      );
      remainingPullCount -= 1;
    }
  };
}

function synchronizeFleet(signal: AbortSignal): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      await dispatch(pushAndPull(signal));
    } catch (error) {
      if (!hasErrorCode(error, 'resync_required')) throw error;
      // The server was restored from a backup, which may lack changes that it had accepted.
      await dispatch(updateQueue(resendAcceptedChanges));
      dispatch(fullSyncRequired());
      await dispatch(pushAndPull(signal));
    }
  };
}

function handleSyncError(error: unknown): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    if (hasErrorCode(error, 'unauthenticated')) return;
    if (hasErrorCode(error, 'not_a_member')) return dispatch(leaveWorkspace());
    if (error instanceof RequestError && error.kind === 'cancelled') return;
    const isConnectionFailure = isConnectionError(error);
    dispatch(syncFailed({ message: describeError(error), isConnectionFailure }));
    if (isConnectionFailure) services.connectivity.checkReachability();
  };
}

/** Pushes, then pulls. A failure goes to the sync state and does not reject. */
export function runSync(): AppThunk<Promise<void>> {
  return (dispatch, getState, { syncRunner }) =>
    syncRunner.requestRun(async signal => {
      if (!selectMember(getState()) || !getState().sync.isDeviceOnline) return;
      dispatch(syncStarted());
      await dispatch(synchronizeFleet(signal))
        .catch((error: unknown) => dispatch(handleSyncError(error)))
        .catch((storageError: unknown) => dispatch(toastQueued(describeError(storageError))));
      dispatch(syncEnded());
    });
}

/** A sync that the user asked for: it ends a pause or a backoff, and shows its progress. */
export function runManualSync(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { cache, sync } = getState();
    const { fetched = 0, total = null } = cache.partialPull ?? {};
    dispatch(manualSyncRequested({ fetched, total, isComplete: false }));
    if (!sync.isDeviceOnline) services.connectivity.checkReachability();
    await dispatch(runSync());
  };
}

/** A partial download stays paused until the user resumes it. A complete fleet keeps refreshing. */
export function cancelDownload(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { syncRunner }) => {
    const isFleetPartial = selectIsFleetPartial(getState());
    dispatch(downloadCancelled({ isFleetPartial }));
    await syncRunner.abortRun();
    if (isFleetPartial) dispatch(syncRequested());
  };
}

/** Keeps the queue. */
export function clearCacheAndDownload(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { syncRunner }) => {
    await syncRunner.abortRun();
    dispatch(cacheCleared({ ownerKey: getState().cache.ownerKey }));
    await dispatch(runManualSync());
  };
}
