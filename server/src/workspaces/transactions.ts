import type { Pool } from 'pg';

import { type Database, runTransaction } from '../database';
import { createConcurrencyLimiter } from '../http/concurrencyLimiter';
import { incrementVersion, type WorkspaceTransaction } from './queries';

// A workspace's requests wait here without a connection, so that it cannot exhaust the pool.
const limitWrites = createConcurrencyLimiter(1, 5000);
const limitReads = createConcurrencyLimiter(4, 15_000);

/** Runs `execute` with the workspace's lock and its next version. */
export function runWorkspaceWrite<Result>(
  pool: Pool,
  workspaceId: string,
  execute: (transaction: WorkspaceTransaction) => Promise<Result>,
): Promise<Result> {
  return limitWrites(workspaceId, () =>
    runTransaction(pool, async database =>
      execute({ database, workspaceId, version: await incrementVersion(database, workspaceId) }),
    ),
  );
}

/** Runs `execute` on one snapshot of the database. */
export function runWorkspaceRead<Result>(
  pool: Pool,
  workspaceId: string,
  execute: (database: Database) => Promise<Result>,
): Promise<Result> {
  return limitReads(workspaceId, () => runTransaction(pool, execute, 'REPEATABLE READ'));
}
