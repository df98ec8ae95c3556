import { groupByKey } from '@towboard/domain';

import { mapChanges } from './operations';
import { getSubjectKey, type PendingChange, type Queue, type QueuedChange } from './types';

/** Returns null when `item` is an update and no edited field remains. */
export function omitFields(item: PendingChange, fields: readonly string[]): PendingChange | null {
  if (item.change.op !== 'update' || fields.length === 0) return item;
  const remaining = Object.entries(item.change.payload).filter(
    ([field]) => field === 'id' || !fields.includes(field),
  );
  if (remaining.every(([field]) => field === 'id')) return null;
  const change = { ...item.change, payload: Object.fromEntries(remaining) } as QueuedChange;
  return { ...item, change };
}

/**
 * Removes from each unsent update the fields that a later, accepted update of the same record set.
 * Otherwise the older value would show again once the later update has left the queue.
 */
export function removeOverwrittenFields(queue: Queue): Queue {
  const acceptedUpdates = groupByKey(
    [...queue.values()].filter(item => item.status === 'accepted' && item.change.op === 'update'),
    item => getSubjectKey(item.change),
  );
  if (acceptedUpdates.size === 0) return queue;
  return mapChanges(queue, item => {
    if (item.status === 'accepted') return item;
    const fields = (acceptedUpdates.get(getSubjectKey(item.change)) ?? [])
      .filter(({ change }) => change.created_at > item.change.created_at)
      .flatMap(({ change }) => Object.keys(change.payload));
    return omitFields(item, fields);
  });
}
