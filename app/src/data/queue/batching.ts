import { getRequiredKeys } from './dependencies';
import { type Batch, isFleetChange, type Queue } from './types';

/**
 * The next changes to send, in order: consecutive fleet changes, or one message to the vendor.
 * It skips changes that need attention, and every change that depends on a skipped one.
 */
export function getNextBatch(queue: Queue, maxSize: number): Batch | null {
  const blockedKeys = new Set<string>();
  let batch: Batch | null = null;

  for (const { change, status } of queue.values()) {
    if (status === 'accepted') continue;
    if (status === 'needs_attention' || getRequiredKeys(change).some(key => blockedKeys.has(key))) {
      for (const key of change.providedKeys ?? []) blockedKeys.add(key);
      continue;
    }
    if (!isFleetChange(change)) return batch ?? [change];
    if (batch) batch.push(change);
    else batch = [change];
    if (batch.length === maxSize) break;
  }
  return batch;
}
