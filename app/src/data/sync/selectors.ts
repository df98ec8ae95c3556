import { formatCount } from '@towboard/domain';

import { selectChangesNeedingAttention, selectWaitingChanges } from '../queue/selectors';
import type { RootState } from '../types';

/** Also true on a network that looks connected but does not reach the server. */
export function selectIsOffline({ sync }: RootState): boolean {
  return sync.isDeviceOnline === false || sync.failure?.isConnectionFailure === true;
}

/** A background task tries regardless, because `isDeviceOnline` is not updated while suspended. */
export function selectCanSync({ sync }: RootState): boolean {
  return sync.isDeviceOnline === true || sync.isBackgroundTaskRunning;
}

/** Whether the cache lacks part of the fleet, or part of an update to it. */
export function selectIsFleetPartial({ cache }: RootState): boolean {
  return cache.since === 0 || cache.partialPull !== null;
}

/** Why syncing does not work at the moment, in the user's words. */
export function selectSyncProblem({ sync }: RootState): string | null {
  if (sync.isDeviceOnline === false) {
    return 'No connection. Towboard syncs when the signal is back.';
  }
  return sync.failure?.message ?? null;
}

export function selectSyncSummary(state: RootState): string {
  const waitingCount = selectWaitingChanges(state).length;
  if (selectChangesNeedingAttention(state).length > 0) return 'Needs attention';
  if (waitingCount > 0) return `${formatCount(waitingCount)} waiting`;
  if (selectSyncProblem(state)) return 'Not syncing';
  if (state.queue.notices.size > 0) return `${formatCount(state.queue.notices.size)} to review`;
  return selectIsFleetPartial(state) ? 'Incomplete' : 'Up to date';
}
