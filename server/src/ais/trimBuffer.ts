import type { Logger } from 'pino';

/** Above `maxCount`, returns only the newest `maxCount / 2` of `items`. */
export function trimBuffer<Item>(items: Item[], maxCount: number, logger: Logger): Item[] {
  if (items.length <= maxCount) return items;
  const droppedCount = items.length - Math.ceil(maxCount / 2);
  logger.warn({ dropped_count: droppedCount }, 'The AIS buffer is full; dropped its oldest lines');
  return items.slice(droppedCount);
}
