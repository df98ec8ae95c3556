import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { QueueState } from './types';

export const EMPTY_QUEUE_STATE: QueueState = { changes: new Map(), notices: new Map() };

/** Publishes the state that `QueueStorage` holds for the cache's owner. */
export const queueReplaced = createAction<QueueState>('queue/replaced');

/** A plain reducer, because an import can queue 50,000 changes. */
export function queueReducer(state = EMPTY_QUEUE_STATE, action: UnknownAction): QueueState {
  return queueReplaced.match(action) ? action.payload : state;
}
