import { clampNumber, DAY_MS, type Timestamp, toTimestamp } from '@towboard/domain';

import type { TimeRange } from './types';

const MAX_BACKDATING_DAYS = 7;

/**
 * The range strictly after `earlierTimes` and before `laterTimes`. It starts at most
 * `MAX_BACKDATING_DAYS` before `referenceMs`.
 */
export function getTimeRange(
  referenceMs: number,
  earlierTimes: readonly Timestamp[],
  laterTimes: readonly Timestamp[] = [],
): TimeRange {
  const previousTime = [...earlierTimes].sort().at(-1);
  const [nextTime] = [...laterTimes].sort();
  return {
    minMs: Math.max(
      referenceMs - MAX_BACKDATING_DAYS * DAY_MS,
      previousTime ? Date.parse(previousTime) + 1 : 0,
    ),
    maxMs: nextTime ? Date.parse(nextTime) - 1 : undefined,
  };
}

/** Adds `stepMs` within `range`. Returns undefined, meaning now, for a result from `nowMs` on. */
export function stepTime(
  time: Timestamp | undefined,
  stepMs: number,
  range: TimeRange,
  nowMs: number,
): Timestamp | undefined {
  const timeMs = clampNumber(
    (time ? Date.parse(time) : nowMs) + stepMs,
    range.minMs,
    range.maxMs ?? nowMs,
  );
  return timeMs < nowMs ? toTimestamp(timeMs) : undefined;
}

export function describeTimeRange({ maxMs }: TimeRange): string {
  const limit =
    maxMs === undefined ? 'after the barge’s last move' : 'between the moves before and after it';
  return `Up to ${MAX_BACKDATING_DAYS} days earlier, and ${limit}.`;
}
