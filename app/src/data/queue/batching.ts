import { getRemainingBackoffMs } from './attempts';
import { getProvidedKeys, getRequiredKeys } from './dependencies';
import { type Batch, isFleetChange, type Queue } from './types';

/**
 * The next changes to send, in order: consecutive fleet changes, or one message to the vendor.
 * It skips invalid changes, others that need attention unless `isForced`, and every change that
 * depends on a skipped one.
 */
export function getNextBatch(queue: Queue, maxSize: number, isForced: boolean): Batch | null {
  const blockedKeys = new Set<string>();
  let batch: Batch | null = null;

  for (const { change, status, isInvalid } of queue.values()) {
    if (status === 'accepted') continue;
    const isSkipped = status === 'needs_attention' && (isInvalid || !isForced);
    if (isSkipped || getRequiredKeys(change).some(key => blockedKeys.has(key))) {
      for (const key of getProvidedKeys(change)) blockedKeys.add(key);
      continue;
    }
    if (!isFleetChange(change)) return batch ?? [change];
    if (batch) batch.push(change);
    else batch = [change];
    if (batch.length === maxSize) break;
  }
  return batch;
}

/** The remaining backoff of the next waiting change, or null when none can be sent. */
export function getNextPushDelayMs(queue: Queue, deviceTimeMs: number): number | null {
  const batch = getNextBatch(queue, 1, false);
  const item = batch && queue.get(batch[0].id);
  return item ? getRemainingBackoffMs(item, deviceTimeMs) : null;
}
