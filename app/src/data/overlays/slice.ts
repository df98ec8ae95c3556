import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ListedMove, Move } from '@towboard/domain';

import { cacheCleared } from '../cache/slice';
import type { RootState } from '../types';

export interface ToastContent {
  message: string;
  /** The moves that the toast's Undo button voids. */
  undoableMoves?: Move[];
  /** The voided moves that the toast's Restore button records again. */
  restorableMoves?: ListedMove[];
  /** Replaces `message` while one of `changeIds` is in the queue. */
  whileQueued?: { changeIds: string[]; message: string };
}

export interface OverlaysState {
  /** The newest toast replaces an earlier one. Whatever was lost also has a `Notice`. */
  toast: ToastContent | null;
  openFormCount: number;
}

const initialState: OverlaysState = { toast: null, openFormCount: 0 };

export const overlaysSlice = createSlice({
  name: 'overlays',
  initialState,
  reducers: {
    toastShown(state, { payload: toast }: PayloadAction<ToastContent>) {
      state.toast = toast;
    },
    toastDismissed(state) {
      state.toast = null;
    },
    formOpened(state) {
      state.openFormCount += 1;
    },
    formClosed(state) {
      state.openFormCount -= 1;
    },
  },
  extraReducers: builder => {
    // Toasts name assets, so they belong to the cache's owner and are deleted with the cache.
    builder.addCase(cacheCleared, state => {
      state.toast = null;
    });
  },
});

export const { formClosed, formOpened, toastDismissed, toastShown } = overlaysSlice.actions;

/** Toasts and the sync overlay wait while a form or a sheet is open. */
export function selectIsFormOpen(state: RootState): boolean {
  return state.overlays.openFormCount > 0;
}
