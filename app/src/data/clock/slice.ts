import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { SECOND_MS } from '@towboard/domain';

import type { Unsubscribe } from '../../services/types';
import type { AppThunk, RootState } from '../types';

const TICK_INTERVAL_MS = 10 * SECOND_MS;

export interface ClockState {
  deviceTimeMs: number;
}

const initialState: ClockState = { deviceTimeMs: 0 };

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockTicked(state, { payload: deviceTimeMs }: PayloadAction<number>) {
      state.deviceTimeMs = deviceTimeMs;
    },
  },
});

export const { clockTicked } = clockSlice.actions;

/** The time that screens show ages against: the device's clock, corrected to the server's. */
export function selectNow(state: RootState): number {
  return state.clock.deviceTimeMs + state.cache.clockOffsetMs;
}

/** Updates the clock, and returns the exact `selectNow`. */
export function readServerTime(): AppThunk<number> {
  return (dispatch, getState, { services }) => {
    dispatch(clockTicked(services.getDeviceTime()));
    return selectNow(getState());
  };
}

/** Keeps freshness advancing without any sync. */
export function startClock(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services }) => {
    function updateTime(): void {
      dispatch(clockTicked(services.getDeviceTime()));
    }

    updateTime();
    const timer = setInterval(updateTime, TICK_INTERVAL_MS);
    const unsubscribe = services.lifecycle.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  };
}
