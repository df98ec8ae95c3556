import { hasErrorCode, isConnectionError, RequestError } from '../api/errors';
import { cacheCleared, fullSyncRequired } from '../cache/slice';
import { describeError } from '../errorMessages';
import { toastShown } from '../overlays/slice';
import { removeSyncedChanges, resendAcceptedChanges } from '../queue/delivery';
import { selectChangesNeedingAttention } from '../queue/selectors';
import { recordDelivery } from '../queue/thunks';
import { createApiClient } from '../session/apiAccess';
import { describeRemoval } from '../session/removalNotice';
import { getOwnerKey, selectMember, selectSession } from '../session/selectors';
import { clearMembership } from '../session/thunks';
import type { AppThunk } from '../types';
import { listContradictions } from './contradictions';
import { pullFacilities, pullMileMarkers, pullPage } from './pull';
import { type PushOptions, pushQueue } from './push';
import { selectCanSync, selectIsFleetPartial } from './selectors';
import { deliverSignedOutQueues } from './signedOutQueues';
import {
  backgroundTaskToggled,
  downloadCancelled,
  manualSyncRequested,
  syncEnded,
  syncFailed,
  syncRequested,
  syncStarted,
  syncSucceeded,
} from './slice';

/** Stands in for the pull during a pause, so that a removed member's phone is still cleared. */
async function checkMembership({ api, ownerKey, signal }: PushOptions): Promise<void> {
  if (getOwnerKey(await api.getAccount(signal)) !== ownerKey) {
    throw new RequestError(
      'api',
      'The account is not in the workspace of ownerKey',
      'not_a_member',
    );
  }
}

/** Pushes before every page, so that an edit does not wait for a long download. */
function pushAndPull(options: PushOptions, waitSeconds?: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(pushQueue(options));
    if (getState().sync.isDownloadPaused) return checkMembership(options);
    // A resumed pull ends at the version of its first page, so a new pull follows it at once.
    let remainingPullCount = getState().cache.partialPull ? 2 : 1;
    let mileMarkersVersion: string | null = null;
    let canWait = !selectIsFleetPartial(getState());
    while (remainingPullCount > 0) {
      const page = await dispatch(pullPage(options.signal, canWait ? waitSeconds : undefined));
      canWait = false;
      mileMarkersVersion = page.mile_markers_version;
      if (page.cursor === null) remainingPullCount -= 1;
      if (remainingPullCount > 0) await dispatch(pushQueue({ ...options, isForced: false }));
    }
    const { since } = getState().sync.savedCache;
    await dispatch(
      recordDelivery(
        options.ownerKey,
        queue => removeSyncedChanges(queue, since),
        listContradictions(getState(), since),
      ),
    );
    if (getState().cache.lacksFacilities) await dispatch(pullFacilities(options.signal));
    await dispatch(pullMileMarkers(mileMarkersVersion, options.signal));
  };
}

function synchronizeFleet(
  signal: AbortSignal,
  isForced: boolean,
  waitSeconds?: number,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { ownerKey } = getState().cache;
    if (!ownerKey || !selectMember(getState())) return;
    const api = dispatch(createApiClient(selectSession(getState())));
    const options = { api, ownerKey, signal, isForced };
    try {
      await dispatch(pushAndPull(options, waitSeconds));
    } catch (error) {
      if (!hasErrorCode(error, 'resync_required')) throw error;
      // The server was restored from a backup, which may lack changes that it had accepted.
      await dispatch(recordDelivery(ownerKey, resendAcceptedChanges));
      dispatch(fullSyncRequired());
      await dispatch(pushAndPull(options));
    }
    dispatch(syncSucceeded());
    // The pull has shown that the server answers, so changes that ran out of attempts get another.
    if (selectChangesNeedingAttention(getState()).some(item => !item.isInvalid)) {
      await dispatch(pushQueue({ ...options, isForced: true }));
    }
  };
}

function handleSyncError(error: unknown): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (hasErrorCode(error, 'unauthenticated')) return;
    if (hasErrorCode(error, 'not_a_member')) {
      return dispatch(clearMembership(describeRemoval(getState().queue)));
    }
    if (error instanceof RequestError && error.kind === 'cancelled') return;
    const isConnectionFailure = isConnectionError(error);
    dispatch(syncFailed({ message: describeError(error), isConnectionFailure }));
    if (isConnectionFailure) services.connectivity.checkReachability();
  };
}

/**
 * Pushes, then pulls. With `waitSeconds`, the server holds the pull until something changes. A
 * failure goes to the sync state and does not reject.
 */
export function runSync(waitSeconds?: number): AppThunk<Promise<void>> {
  return (dispatch, getState, { syncRunner }) =>
    syncRunner.requestRun(async signal => {
      if (!selectCanSync(getState()) || getState().session.status === 'restoring') return;
      const { isNextPushForced } = getState().sync;
      dispatch(syncStarted({ isWaiting: waitSeconds !== undefined }));
      await dispatch(deliverSignedOutQueues(signal));
      await dispatch(synchronizeFleet(signal, isNextPushForced, waitSeconds))
        .catch((error: unknown) => dispatch(handleSyncError(error)))
        .catch((storageError: unknown) =>
          dispatch(toastShown({ message: describeError(storageError) })),
        );
      dispatch(syncEnded());
    });
}

export function runBackgroundSync(): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(backgroundTaskToggled(true));
    await dispatch(runSync()).finally(() => dispatch(backgroundTaskToggled(false)));
  };
}

/** A sync that the user asked for: it ends a pause, forces the push, and shows its progress. */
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
