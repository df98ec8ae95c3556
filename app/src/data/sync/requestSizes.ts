import { MAX_CHANGES_PER_REQUEST, MAX_PAGE_SIZE } from '@towboard/domain';

/** What earlier requests showed about the connection to the server. */
export interface LinkEstimate {
  /** Server time minus device time. */
  clockOffsetMs: number;
  pageSize: number;
  pushBatchSize: number;
}

export const INITIAL_LINK_ESTIMATE: LinkEstimate = {
  clockOffsetMs: 0,
  pageSize: 50,
  pushBatchSize: MAX_CHANGES_PER_REQUEST,
};

/** Long enough to amortize the round trip, and short enough that a lost page costs little. */
const TARGET_REQUEST_MS = 6000;
const MAX_GROWTH_FACTOR = 8;

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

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

export function halveSize(size: number): number {
  return Math.ceil(size / 2);
}

/**
 * The server read its clock between `sentAtMs` and `receivedAtMs`. The offset moves only as far as
 * that requires, so a slow download never shifts a clock that is right.
 */
export function correctClockOffset(
  offsetMs: number,
  serverTimeMs: number,
  sentAtMs: number,
  receivedAtMs: number,
): number {
  return clampNumber(offsetMs, serverTimeMs - receivedAtMs, serverTimeMs - sentAtMs);
}
