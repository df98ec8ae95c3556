import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Queue } from './types';

export const EMPTY_QUEUE: Queue = new Map();

/** Publishes a queue that is already in storage. Edits go through `updateQueue`. */
export const queueReplaced = createAction<Queue>('queue/replaced');

/** A plain reducer, because an import can queue 50,000 changes. */
export function queueReducer(state = EMPTY_QUEUE, action: UnknownAction): Queue {
  return queueReplaced.match(action) ? action.payload : state;
}
