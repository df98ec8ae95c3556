import { type ErrorCode, SECOND_MS } from '@towboard/domain';

import { RequestError } from '../api/errors';
import { describeError } from '../errorMessages';
import type { PendingChange } from './types';

const MAX_ATTEMPT_COUNT = 5;
const FIRST_BACKOFF_MS = 5 * SECOND_MS;
const INVALID_CODES: ErrorCode[] = ['unreadable', 'not_found', 'too_large', 'invalid'];

/** One request, in device times. */
export interface Attempt {
  sentAtMs: number;
  endedAtMs: number;
  /** False for a background sync that tried although the device last reported no signal. */
  isDeviceOnline: boolean;
}

/** A backoff also ends when the device's clock is set back to before `failedAtMs`. */
export function getRemainingBackoffMs(
  { attempts, failedAtMs }: PendingChange,
  deviceTimeMs: number,
): number {
  if (failedAtMs === undefined || deviceTimeMs < failedAtMs) return 0;
  return Math.max(0, failedAtMs + FIRST_BACKOFF_MS * 2 ** (attempts - 1) - deviceTimeMs);
}

/** An attempt that was sent during the item's backoff does not increment `attempts`. */
export function recordFailedAttempt(
  item: PendingChange,
  attempt: Attempt,
  error: RequestError,
): PendingChange {
  const isInvalid = INVALID_CODES.some(code => code === error.code);
  const failedItem = { ...item, isInvalid, last_error: describeError(error) };
  if (attempt.isDeviceOnline && getRemainingBackoffMs(item, attempt.sentAtMs) === 0) {
    failedItem.attempts = Math.min(item.attempts + 1, MAX_ATTEMPT_COUNT);
    failedItem.failedAtMs = attempt.endedAtMs;
  }
  if (isInvalid || failedItem.attempts === MAX_ATTEMPT_COUNT) failedItem.status = 'needs_attention';
  return failedItem;
}
