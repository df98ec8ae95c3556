import { isAnyOf } from '@reduxjs/toolkit';

import { SECOND_MS } from '@towboard/domain';

import type { Unsubscribe } from '../../services/types';
import { getNextPushDelayMs } from '../queue/batching';
import { selectMember } from '../session/selectors';
import { signedIn } from '../session/slice';
import type { AppThunk, RootState } from '../types';
import { connectivityChanged, syncEnded, syncRequested } from './slice';
import { runSync } from './thunks';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;
const MIN_RETRY_DELAY_MS = SECOND_MS;

function getNextSyncDelayMs(state: RootState, deviceTimeMs: number): number {
  const { consecutiveFailureCount } = state.sync;
  const pushDelayMs = selectMember(state) && getNextPushDelayMs(state.queue.changes, deviceTimeMs);
  let delayMs = REFRESH_INTERVAL_MS;
  if (consecutiveFailureCount > 0) {
    delayMs = MIN_RETRY_DELAY_MS * 2 ** (consecutiveFailureCount - 1);
  } else if (pushDelayMs !== null) {
    delayMs = Math.max(pushDelayMs, MIN_RETRY_DELAY_MS);
  }
  return Math.min(delayMs, REFRESH_INTERVAL_MS);
}

/** Syncs at sign-in, on reconnect, on foreground, after an edit, and on a timer in the foreground. */
export function startSyncScheduler(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services, syncRunner, startListening }) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isForeground = true;

    function startSync(): void {
      clearTimeout(timer);
      void dispatch(runSync());
    }

    function scheduleNextSync(): void {
      clearTimeout(timer);
      if (!isForeground) return;
      timer = setTimeout(startSync, getNextSyncDelayMs(getState(), services.getDeviceTime()));
    }

    const subscriptions = [
      startListening({ matcher: isAnyOf(signedIn, syncRequested), effect: startSync }),
      startListening({ actionCreator: syncEnded, effect: scheduleNextSync }),
      services.connectivity.subscribe(isOnline => {
        if (isOnline === getState().sync.isDeviceOnline) return;
        dispatch(connectivityChanged(isOnline));
        if (isOnline) startSync();
      }),
      services.lifecycle.subscribe(isNowForeground => {
        isForeground = isNowForeground;
        if (isForeground) startSync();
        else clearTimeout(timer);
      }),
    ];

    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      clearTimeout(timer);
      void syncRunner.abortRun();
    };
  };
}
