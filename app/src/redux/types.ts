import type {
  ListenerMiddlewareInstance,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { ApiClient } from '../api/client';
import type { AuthState } from '../features/auth/slice';
import type { CacheState } from '../features/cache/slice';
import type { ClockState } from '../features/clock/slice';
import type { OverlaysState } from '../features/overlays/slice';
import type { QueueStorage } from '../features/queue/QueueStorage';
import type { Queue } from '../features/queue/types';
import type { SyncState } from '../features/sync/slice';
import type { SyncRunner } from '../features/sync/SyncRunner';
import type { Services } from '../services/types';

export interface RootState {
  auth: AuthState;
  cache: CacheState;
  clock: ClockState;
  overlays: OverlaysState;
  queue: Queue;
  sync: SyncState;
}

export interface ThunkContext {
  services: Services;
  api: ApiClient;
  queueStorage: QueueStorage;
  syncRunner: SyncRunner;
  startListening: ListenerMiddlewareInstance['startListening'];
  /** Resolves when the cache is stored, or when the failure is in the sync state. */
  flushCache: () => Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
