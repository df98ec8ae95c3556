import pLimit, { type LimitFunction } from 'p-limit';

import { ApiError } from './errors';

type ConcurrencyLimiter = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Runs up to `concurrency` tasks for each key. A task that waited over `maxWaitMs` gets a 503. */
export function createConcurrencyLimiter(
  concurrency: number,
  maxWaitMs: number,
): ConcurrencyLimiter {
  const queues = new Map<string, { limit: LimitFunction; taskCount: number }>();

  return async (key, task) => {
    const deadlineMs = performance.now() + maxWaitMs;
    const queue = queues.get(key) ?? { limit: pLimit(concurrency), taskCount: 0 };
    queues.set(key, queue);
    queue.taskCount += 1;
    try {
      return await queue.limit(() => {
        if (performance.now() <= deadlineMs) return task();
        throw new ApiError('unavailable', `Earlier requests took over ${maxWaitMs} ms; try again`);
      });
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) queues.delete(key);
    }
  };
}
