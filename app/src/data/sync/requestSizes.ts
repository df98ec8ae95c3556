import { clampNumber, MAX_CHANGES_PER_REQUEST, MAX_PAGE_SIZE } from '@towboard/domain';

/** Record counts for one request, adapted to the duration of earlier requests. */
export interface RequestSizes {
  pageSize: number;
  pushBatchSize: number;
}

export const INITIAL_REQUEST_SIZES: RequestSizes = {
  pageSize: 50,
  pushBatchSize: MAX_CHANGES_PER_REQUEST,
};

/** Long enough to amortize the round trip, and short enough that a lost page costs little. */
const TARGET_REQUEST_MS = 6000;
const MAX_GROWTH_FACTOR = 8;
const MAX_SIZE_AFTER_TIMEOUT = 25;

function scaleSize(size: number, durationMs: number, maxSize: number): number {
  const factor = clampNumber(TARGET_REQUEST_MS / durationMs, 0.5, MAX_GROWTH_FACTOR);
  return Math.min(Math.ceil(size * factor), maxSize);
}

/** The next page size, after a full page took `durationMs`. */
export function scalePageSize(pageSize: number, durationMs: number): number {
  return scaleSize(pageSize, durationMs, MAX_PAGE_SIZE);
}

export function scalePushBatchSize(batchSize: number, durationMs: number): number {
  return scaleSize(batchSize, durationMs, MAX_CHANGES_PER_REQUEST);
}

/**
 * A timeout does not show how slow the link is, so the next request fits the slowest usable one.
 */
export function getSizeAfterTimeout(size: number): number {
  return Math.min(Math.ceil(size / 2), MAX_SIZE_AFTER_TIMEOUT);
}
