import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { cacheCleared } from '../cache/slice';
import type { RootState } from '../types';

export interface OverlaysState {
  /** The first one is on screen. */
  toasts: string[];
  openFormCount: number;
}

const initialState: OverlaysState = { toasts: [], openFormCount: 0 };

export const overlaysSlice = createSlice({
  name: 'overlays',
  initialState,
  reducers: {
    toastQueued(state, { payload: message }: PayloadAction<string>) {
      if (!state.toasts.includes(message)) state.toasts.push(message);
    },
    toastDismissed(state, { payload: message }: PayloadAction<string>) {
      state.toasts = state.toasts.filter(toast => toast !== message);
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
      state.toasts = [];
    });
  },
});

export const { formClosed, formOpened, toastDismissed, toastQueued } = overlaysSlice.actions;

/** Toasts and the sync overlay wait while a form or a sheet is open. */
export function selectIsFormOpen(state: RootState): boolean {
  return state.overlays.openFormCount > 0;
}
