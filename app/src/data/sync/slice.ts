import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { SavedCache } from '../cache/persistence';
import { cacheCleared, fullSyncRequired, pageReceived } from '../cache/slice';
import { signedIn, signedOut } from '../session/slice';

export interface SyncProgress {
  fetched: number;
  /** Null until the server has said how much there is. */
  total: number | null;
  isComplete: boolean;
}

export interface SyncFailure {
  message: string;
  /** The server was not reached, whatever the device says about its network. */
  isConnectionFailure: boolean;
}

export interface SyncState {
  /** Null until the connectivity service has reported. */
  isDeviceOnline: boolean | null;
  /** False during a routine refresh, which mostly waits. */
  isSyncing: boolean;
  isDownloadPaused: boolean;
  failure: SyncFailure | null;
  consecutiveFailureCount: number;
  /** Set by a reconnect and by a manual sync. See `PushOptions.isForced`. */
  isNextPushForced: boolean;
  isBackgroundTaskRunning: boolean;
  /** Null during a routine refresh, which never shows its progress. */
  progress: SyncProgress | null;
  isOverlayHidden: boolean;
  savedCache: SavedCache;
  hasCacheSaveFailed: boolean;
}

const IDLE_STATE = {
  isDownloadPaused: false,
  failure: null,
  consecutiveFailureCount: 0,
  progress: null,
  isOverlayHidden: false,
};

const initialState: SyncState = {
  ...IDLE_STATE,
  isDeviceOnline: null,
  isSyncing: false,
  isNextPushForced: false,
  isBackgroundTaskRunning: false,
  savedCache: { since: 0, byteCount: 0 },
  hasCacheSaveFailed: false,
};

/** Asks the scheduler for a sync. */
export const syncRequested = createAction('sync/requested');

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      if (isOnline && !state.isDeviceOnline) state.isNextPushForced = true;
      state.isDeviceOnline = isOnline;
    },
    manualSyncRequested(state, { payload: progress }: PayloadAction<SyncProgress>) {
      return { ...state, ...IDLE_STATE, progress, isNextPushForced: true };
    },
    longDownloadDetected(state, { payload: progress }: PayloadAction<SyncProgress>) {
      // A finished pull may still be on screen at 100%, and the bar must not move backwards.
      state.progress ??= progress;
    },
    syncStarted(state, { payload }: PayloadAction<{ isWaiting: boolean }>) {
      state.isSyncing = !payload.isWaiting;
      state.isNextPushForced = false;
    },
    syncSucceeded(state) {
      state.failure = null;
      state.consecutiveFailureCount = 0;
    },
    syncFailed(state, { payload: failure }: PayloadAction<SyncFailure>) {
      state.failure = failure;
      state.consecutiveFailureCount += 1;
    },
    syncEnded(state) {
      state.isSyncing = false;
    },
    backgroundTaskToggled(state, { payload: isRunning }: PayloadAction<boolean>) {
      state.isBackgroundTaskRunning = isRunning;
      if (isRunning) state.isNextPushForced = true;
    },
    progressDismissed(state) {
      state.progress = null;
      state.isOverlayHidden = false;
    },
    downloadCancelled(state, { payload }: PayloadAction<{ isFleetPartial: boolean }>) {
      state.isDownloadPaused = payload.isFleetPartial;
      state.progress = null;
    },
    overlayHidden(state) {
      state.isOverlayHidden = true;
    },
    cacheSaved(state, { payload: savedCache }: PayloadAction<SavedCache>) {
      state.savedCache = savedCache;
      state.hasCacheSaveFailed = false;
    },
    cacheSaveFailed(state) {
      state.hasCacheSaveFailed = true;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(pageReceived, (state, { payload: { fetched, total, cursor } }) => {
        state.failure = null;
        state.consecutiveFailureCount = 0;
        if (state.progress?.isComplete === false) {
          state.progress = { fetched, total, isComplete: cursor === null };
        }
      })
      .addCase(signedIn, (state, { payload: { expectedAssetCount } }) => {
        const progress =
          expectedAssetCount > 0
            ? { fetched: 0, total: expectedAssetCount, isComplete: false }
            : null;
        return { ...state, ...IDLE_STATE, progress };
      })
      .addMatcher(isAnyOf(signedOut, cacheCleared, fullSyncRequired), state => ({
        ...state,
        ...IDLE_STATE,
      }));
  },
});

export const {
  backgroundTaskToggled,
  cacheSaved,
  cacheSaveFailed,
  connectivityChanged,
  downloadCancelled,
  longDownloadDetected,
  manualSyncRequested,
  overlayHidden,
  progressDismissed,
  syncEnded,
  syncFailed,
  syncStarted,
  syncSucceeded,
} = syncSlice.actions;
