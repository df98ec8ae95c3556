import { isAnyOf } from '@reduxjs/toolkit';

import { clampNumber, SECOND_MS } from '@towboard/domain';

import type { Unsubscribe } from '../../services/types';
import { pageReceived } from '../cache/slice';
import { getNextPushDelayMs } from '../queue/batching';
import { selectMember } from '../session/selectors';
import { signedIn } from '../session/slice';
import type { AppThunk, RootState } from '../types';
import { connectivityChanged, syncEnded, syncRequested, syncStarted } from './slice';
import { runSync } from './thunks';

/** Just under the 30 s after which some load balancers end a request. */
const WAIT_SECONDS = 29;
const REFRESH_INTERVAL_MS = WAIT_SECONDS * SECOND_MS;
const MIN_RETRY_DELAY_MS = SECOND_MS;

/** Null when no failed sync or change awaits another attempt. */
function getRetryDelayMs(state: RootState, deviceTimeMs: number): number | null {
  const { consecutiveFailureCount } = state.sync;
  if (consecutiveFailureCount > 0) return MIN_RETRY_DELAY_MS * 2 ** (consecutiveFailureCount - 1);
  return selectMember(state) && getNextPushDelayMs(state.queue.changes, deviceTimeMs);
}

/**
 * Syncs at sign-in, on reconnect, on foreground and after an edit. In between, in the foreground, a
 * routine refresh waits on the server.
 */
export function startSyncScheduler(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services, syncRunner, startListening }) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isForeground = true;
    // Prevents a loop when a refresh ends early without a change, as in a pause or a server
    // shutdown.
    let earliestRefreshMs = 0;

    function startSync(): void {
      clearTimeout(timer);
      void dispatch(runSync());
    }

    function startRefresh(): void {
      if (syncRunner.isIdle) void dispatch(runSync(WAIT_SECONDS));
    }

    function scheduleNextSync(): void {
      clearTimeout(timer);
      if (!isForeground) return;
      const nowMs = services.getDeviceTime();
      const retryDelayMs = getRetryDelayMs(getState(), nowMs);
      timer =
        retryDelayMs === null
          ? setTimeout(startRefresh, clampNumber(earliestRefreshMs - nowMs, 0, REFRESH_INTERVAL_MS))
          : setTimeout(
              startSync,
              clampNumber(retryDelayMs, MIN_RETRY_DELAY_MS, REFRESH_INTERVAL_MS),
            );
    }

    const subscriptions = [
      startListening({
        actionCreator: syncStarted,
        effect: ({ payload: { isWaiting } }) => {
          earliestRefreshMs = isWaiting ? services.getDeviceTime() + REFRESH_INTERVAL_MS : 0;
        },
      }),
      startListening({
        actionCreator: pageReceived,
        effect: ({ payload: page }) => {
          if (page.assets.length > 0 || page.workspace) earliestRefreshMs = 0;
        },
      }),
      startListening({ matcher: isAnyOf(signedIn, syncRequested), effect: startSync }),
      startListening({ actionCreator: syncEnded, effect: scheduleNextSync }),
      services.connectivity.subscribe(isOnline => {
        if (isOnline === getState().sync.isDeviceOnline) return;
        dispatch(connectivityChanged(isOnline));
        if (isOnline) startSync();
        else syncRunner.abortWait();
      }),
      services.lifecycle.subscribe(isNowForeground => {
        isForeground = isNowForeground;
        if (isForeground) return startSync();
        clearTimeout(timer);
        syncRunner.abortWait();
      }),
    ];
    // Android can mount the app again on a store that is already online and signed in.
    if (syncRunner.isIdle) startSync();

    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      clearTimeout(timer);
      void syncRunner.abortRun();
    };
  };
}
