import { DEFAULT_STALE_MINUTES, type FleetState, type Workspace } from '@towboard/domain';

import { type Database, queryRow } from '../database';

/** A transaction that holds the workspace's lock, and the version to stamp on its rows. */
export interface WorkspaceTransaction {
  database: Database;
  workspaceId: string;
  version: number;
}

const WORKSPACE_COLUMNS = 'id, name, stale_minutes, created_at';

export function insertWorkspace(database: Database, name: string): Promise<Workspace> {
  return queryRow(
    database,
    `INSERT INTO workspaces (name, stale_minutes) VALUES ($1, $2) RETURNING ${WORKSPACE_COLUMNS}`,
    [name, DEFAULT_STALE_MINUTES],
  );
}

export function getWorkspace(database: Database, workspaceId: string): Promise<Workspace> {
  return queryRow(database, `SELECT ${WORKSPACE_COLUMNS} FROM workspaces WHERE id = $1`, [
    workspaceId,
  ]);
}

export async function getAssetCount(database: Database, workspaceId: string): Promise<number> {
  const row = await queryRow<{ asset_count: number }>(
    database,
    'SELECT asset_count FROM workspaces WHERE id = $1',
    [workspaceId],
  );
  return row.asset_count;
}

/**
 * The first statement of a write transaction. It locks the workspace until the commit, so versions
 * commit in order and `version > since` misses nothing.
 */
export async function incrementVersion(database: Database, workspaceId: string): Promise<number> {
  const { version } = await queryRow<{ version: number }>(
    database,
    'UPDATE workspaces SET version = version + 1 WHERE id = $1 RETURNING version',
    [workspaceId],
  );
  return version;
}

/** Makes the next sync send the workspace, members, facilities and module interests. */
export async function markRecordsChanged({
  database,
  workspaceId,
}: WorkspaceTransaction): Promise<void> {
  await database.query('UPDATE workspaces SET records_version = version WHERE id = $1', [
    workspaceId,
  ]);
}

/**
 * Makes every phone download again, and returns the number of workspaces. A restored counter would
 * reissue versions that phones have already seen, so it jumps to the epoch time in milliseconds,
 * which grows faster than any workspace commits.
 */
export async function requireFullSync(database: Database): Promise<number> {
  const { rowCount } = await database.query(
    `UPDATE workspaces
     SET version = greatest(version + 1, $1), min_sync_version = greatest(version + 1, $1)`,
    [Date.now()],
  );
  return rowCount ?? 0;
}

type WorkspaceState = Pick<
  FleetState,
  'staleMinutes' | 'staleMinutesUpdatedAt' | 'lastSubstitutedTimeMs' | 'assetCount'
>;

export function loadWorkspaceState(
  database: Database,
  workspaceId: string,
): Promise<WorkspaceState> {
  return queryRow(
    database,
    `SELECT stale_minutes AS "staleMinutes", stale_minutes_updated_at AS "staleMinutesUpdatedAt",
       last_substituted_time_ms AS "lastSubstitutedTimeMs", asset_count AS "assetCount"
     FROM workspaces WHERE id = $1`,
    [workspaceId],
  );
}

export async function saveWorkspaceState(
  { database, workspaceId }: WorkspaceTransaction,
  state: FleetState,
): Promise<void> {
  await database.query(
    `UPDATE workspaces
     SET stale_minutes = $2, stale_minutes_updated_at = $3, last_substituted_time_ms = $4,
       asset_count = $5,
       records_version = CASE WHEN stale_minutes = $2 THEN records_version ELSE version END
     WHERE id = $1`,
    [
      workspaceId,
      state.staleMinutes,
      state.staleMinutesUpdatedAt,
      state.lastSubstitutedTimeMs,
      state.assetCount,
    ],
  );
}
