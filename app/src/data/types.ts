import type {
  ListenerMiddlewareInstance,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../services/types';
import type { CacheState } from './cache/slice';
import type { ClockState } from './clock/slice';
import type { OverlaysState } from './overlays/slice';
import type { QueueStorage } from './queue/QueueStorage';
import type { QueueState } from './queue/types';
import type { SessionState } from './session/slice';
import type { SyncState } from './sync/slice';
import type { SyncRunner } from './sync/SyncRunner';

export interface RootState {
  session: SessionState;
  cache: CacheState;
  clock: ClockState;
  myVesselId: string | null;
  overlays: OverlaysState;
  queue: QueueState;
  sync: SyncState;
}

export interface ThunkContext {
  services: Services;
  requestTimeoutMs: number;
  queueStorage: QueueStorage;
  syncRunner: SyncRunner;
  startListening: ListenerMiddlewareInstance['startListening'];
  /** Resolves when the cache is stored, or when the failure is in the sync state. */
  flushCache: () => Promise<void>;
  deleteStoredCache: () => Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
