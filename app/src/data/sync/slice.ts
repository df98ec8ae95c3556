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
  isSyncing: boolean;
  isDownloadPaused: boolean;
  failure: SyncFailure | null;
  consecutiveFailureCount: number;
  /** No push starts between these device times. */
  pushBackoff: { fromMs: number; untilMs: number } | null;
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
  pushBackoff: null,
  progress: null,
  isOverlayHidden: false,
};

const initialState: SyncState = {
  ...IDLE_STATE,
  isDeviceOnline: null,
  isSyncing: false,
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
      if (isOnline && !state.isDeviceOnline) state.pushBackoff = null;
      state.isDeviceOnline = isOnline;
    },
    manualSyncRequested(state, { payload: progress }: PayloadAction<SyncProgress>) {
      return { ...state, ...IDLE_STATE, progress };
    },
    longDownloadDetected(state, { payload: progress }: PayloadAction<SyncProgress>) {
      // A finished pull may still be on screen at 100%, and the bar must not move backwards.
      state.progress ??= progress;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncFailed(state, { payload: failure }: PayloadAction<SyncFailure>) {
      state.failure = failure;
      state.consecutiveFailureCount += 1;
    },
    syncEnded(state) {
      state.isSyncing = false;
    },
    pushBackoffStarted(state, { payload }: PayloadAction<SyncState['pushBackoff']>) {
      state.pushBackoff = payload;
    },
    progressDismissed(state) {
      state.progress = null;
      state.isOverlayHidden = false;
    },
    downloadCancelled(state, { payload }: PayloadAction<{ isFleetPartial: boolean }>) {
      state.isDownloadPaused = payload.isFleetPartial;
      state.progress = null;
      // `pageReceived` normally resets the failure, and is not dispatched during a pause.
      if (state.isDownloadPaused) {
        state.failure = null;
        state.consecutiveFailureCount = 0;
      }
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
  cacheSaved,
  cacheSaveFailed,
  connectivityChanged,
  downloadCancelled,
  longDownloadDetected,
  manualSyncRequested,
  overlayHidden,
  progressDismissed,
  pushBackoffStarted,
  syncEnded,
  syncFailed,
  syncStarted,
} = syncSlice.actions;
