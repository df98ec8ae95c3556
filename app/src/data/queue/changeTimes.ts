import { type Timestamp, toTimestamp } from '@towboard/domain';

import { type CacheTables, getCachedLastMoveTime } from '../cache/tables';
import { type ChangeDraft, getSubjectKey, type Queue } from './types';

/**
 * Returns a function that gives each new change its `created_at`: `nowMs`, or just after the
 * asset's queued changes and cached edit and tow times. The server orders changes by that time, so
 * a slow clock must not put an edit before the state that the user was looking at.
 */
export function createTimeAllocator(
  queue: Queue,
  tables: CacheTables,
  nowMs: number,
): (draft: ChangeDraft) => Timestamp {
  const now = toTimestamp(nowMs);
  const queuedTimes = new Map<string, Timestamp>();
  for (const { change } of queue.values()) {
    queuedTimes.set(getSubjectKey(change), change.created_at);
  }

  return draft => {
    const subjectKey = getSubjectKey(draft);
    const knownTimes = [
      queuedTimes.get(subjectKey),
      (tables.assets.get(subjectKey) ?? tables.facilities.get(subjectKey))?.updated_at,
      getCachedLastMoveTime(tables, subjectKey),
    ];
    let createdAt = now;
    for (const time of knownTimes) {
      if (time && time >= createdAt) createdAt = toTimestamp(Date.parse(time) + 1);
    }
    queuedTimes.set(subjectKey, createdAt);
    return createdAt;
  };
}
