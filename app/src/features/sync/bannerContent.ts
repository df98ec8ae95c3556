import { selectNow } from '../../data/clock/slice';
import { selectChangesNeedingAttention, selectUnsentChanges } from '../../data/queue/selectors';
import {
  selectIsFleetPartial,
  selectIsOffline,
  selectSyncProblem,
} from '../../data/sync/selectors';
import type { RootState } from '../../data/types';
import { formatFraction, formatQuantity, formatTime } from '../../formatting';

/** A few changes leave within a second or two, and a banner for them would only flicker. */
const MIN_ANNOUNCED_PUSH_COUNT = 50;

export interface BannerContent {
  kind: 'paused' | 'offline' | 'failed' | 'working';
  title: string;
  detail: string;
  actionLabel?: 'Resume' | 'Retry' | 'Review';
}

function joinLines(lines: (string | false | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

/** The one thing that the user should know about sync, or null when all is well. */
export function selectBannerContent(state: RootState): BannerContent | null {
  const { partialPull, lastSyncedAt } = state.cache;
  const unsentCount = selectUnsentChanges(state).length;
  const attentionCount = selectChangesNeedingAttention(state).length;
  const noticeCount = state.queue.notices.size;
  const unsentLine = unsentCount > 0 && `${formatQuantity(unsentCount, 'change')} waiting`;
  const fraction = partialPull && formatFraction(partialPull);
  const problem = selectSyncProblem(state);

  if (state.sync.isDownloadPaused) {
    return {
      kind: 'paused',
      title: fraction ? `Paused at ${fraction}` : 'Download paused',
      detail: joinLines([
        'The fleet isn’t complete',
        selectIsOffline(state) && 'Offline',
        unsentLine,
      ]),
      actionLabel: 'Resume',
    };
  }
  if (selectIsOffline(state)) {
    const lastSync = lastSyncedAt
      ? `Last sync ${formatTime(lastSyncedAt, selectNow(state))}`
      : 'Not synced yet';
    const detail = joinLines([lastSync, fraction && `${fraction} downloaded`, unsentLine]);
    return { kind: 'offline', title: 'Offline', detail, actionLabel: 'Retry' };
  }
  if (problem) {
    const title = fraction ? `Stopped at ${fraction}` : 'Sync failed';
    return {
      kind: 'failed',
      title,
      detail: joinLines([problem, unsentLine]),
      actionLabel: 'Retry',
    };
  }
  if (state.sync.hasCacheSaveFailed) {
    const detail = 'Free up some storage, or the fleet won’t be here offline.';
    return { kind: 'failed', title: 'Can’t save to this phone', detail, actionLabel: 'Retry' };
  }
  if (attentionCount > 0) {
    return {
      kind: 'failed',
      title: 'Needs attention',
      detail: joinLines([unsentLine]),
      actionLabel: 'Review',
    };
  }
  if (selectIsFleetPartial(state)) {
    return {
      kind: 'working',
      title: `Downloading ${fraction ?? 'your fleet'}`,
      detail: 'The fleet isn’t complete yet',
    };
  }
  if (noticeCount > 0) {
    const detail = `${formatQuantity(noticeCount, 'change')} didn’t take effect`;
    return { kind: 'failed', title: 'Not as you recorded', detail, actionLabel: 'Review' };
  }
  const hasFailedAttempt = selectUnsentChanges(state).some(item => item.last_error);
  if (unsentCount >= MIN_ANNOUNCED_PUSH_COUNT || hasFailedAttempt) {
    return {
      kind: 'working',
      title: `Sending ${formatQuantity(unsentCount, 'change')}`,
      detail: 'You can keep working',
    };
  }
  return null;
}
