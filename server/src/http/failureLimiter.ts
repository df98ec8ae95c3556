import { hash } from 'node:crypto';

import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import type { ErrorCode } from '@towboard/domain';

import { createConcurrencyLimiter } from './concurrencyLimiter';
import { ApiError } from './errors';

export const MAX_FAILURE_COUNT = 20;
const WINDOW_MINUTES = 10;
const MAX_CONCURRENT_ATTEMPTS = 4;
const MAX_WAIT_MS = 15_000;

type FailureLimiter = <Result>(caller: string, attempt: () => Promise<Result>) => Promise<Result>;

/**
 * Refuses a caller after too many attempts that failed with one of `countedCodes`. Successes are
 * not counted, because a whole company can share one address. All processes share the counts.
 */
export function createFailureLimiter(
  pool: Pool,
  keyPrefix: string,
  countedCodes: ErrorCode[],
): FailureLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix,
    points: MAX_FAILURE_COUNT,
    duration: WINDOW_MINUTES * 60,
  });

  // Attempts in progress count as failures, so a burst of valid ones must not run all at once.
  const limitConcurrency = createConcurrencyLimiter(MAX_CONCURRENT_ATTEMPTS, MAX_WAIT_MS);

  return (caller, attempt) =>
    limitConcurrency(caller, async () => {
      const key = hash('sha256', caller);
      const { consumedPoints } = await limiter.penalty(key);
      let isCountedFailure = false;
      try {
        if (consumedPoints <= MAX_FAILURE_COUNT) return await attempt();
        throw new ApiError('rate_limited', `Too many failed attempts in ${WINDOW_MINUTES} minutes`);
      } catch (error) {
        isCountedFailure = error instanceof ApiError && countedCodes.includes(error.code);
        throw error;
      } finally {
        if (!isCountedFailure) await limiter.reward(key);
      }
    });
}
