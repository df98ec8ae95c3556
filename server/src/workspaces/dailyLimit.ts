import { queryRow } from '../database';
import { ApiError } from '../http/errors';
import type { WorkspaceTransaction } from './queries';

export const MAX_DAILY_ROW_COUNT = 100;

/** Follows an insert, which it rolls back by throwing. A replay inserts nothing, so it passes. */
export async function checkDailyLimit(
  { database, workspaceId }: WorkspaceTransaction,
  table: 'feedback' | 'module_interests',
): Promise<void> {
  const { count } = await queryRow<{ count: number }>(
    database,
    `SELECT count(*) FROM ${table}
     WHERE workspace_id = $1 AND created_at > now() - interval '24 hours'`,
    [workspaceId],
  );
  if (count > MAX_DAILY_ROW_COUNT) {
    throw new ApiError(
      'rate_limited',
      `A workspace may send ${MAX_DAILY_ROW_COUNT} of these in 24 hours`,
    );
  }
}
