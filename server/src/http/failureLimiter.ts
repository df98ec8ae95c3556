import { hash } from 'node:crypto';

import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import type { ErrorCode } from '@towboard/domain';

import { ApiError } from './errors';

export const MAX_FAILURE_COUNT = 20;
const WINDOW_MINUTES = 10;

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

  return async (caller, attempt) => {
    const key = hash('sha256', caller);
    const usage = await limiter.get(key);
    if (usage?.remainingPoints === 0) {
      throw new ApiError('rate_limited', `Too many failed attempts in ${WINDOW_MINUTES} minutes`);
    }
    try {
      return await attempt();
    } catch (error) {
      if (error instanceof ApiError && countedCodes.includes(error.code)) {
        await limiter.penalty(key);
      }
      throw error;
    }
  };
}
