import {
  type Change,
  type ChangeResult,
  type FleetState,
  getReferencedAssetIds,
  groupByKey,
  isTowChange,
  putAsset,
  type StoredAsset,
  toTimestamp,
  type TowAssignment,
  type TowHistory,
  type TowRelease,
} from '@towboard/domain';

import { type Database, queryRow, queryRows } from '../database';

type WorkspaceState = Pick<
  FleetState,
  'staleMinutes' | 'staleMinutesUpdatedAt' | 'lastSubstitutedTimeMs' | 'assetCount'
>;

function loadWorkspaceState(database: Database, workspaceId: string): Promise<WorkspaceState> {
  return queryRow(
    database,
    `SELECT stale_minutes AS "staleMinutes", stale_minutes_updated_at AS "staleMinutesUpdatedAt",
       last_substituted_time_ms AS "lastSubstitutedTimeMs", asset_count AS "assetCount"
     FROM workspaces WHERE id = $1`,
    [workspaceId],
  );
}

async function loadResults(
  database: Database,
  workspaceId: string,
  changes: Change[],
): Promise<Map<string, ChangeResult>> {
  const rows = await queryRows<{ id: string; result: ChangeResult }>(
    database,
    `SELECT id, jsonb_strip_nulls(to_jsonb(change_results) - 'workspace_id') AS result
     FROM change_results
     WHERE workspace_id = $1 AND id = ANY ($2)`,
    [workspaceId, changes.map(change => change.id)],
  );
  return new Map(rows.map(row => [row.id, row.result]));
}

async function loadUsedIds(database: Database, changes: Change[]): Promise<Set<string>> {
  const newIds = changes.flatMap(({ op, payload }) =>
    op === 'create' && 'id' in payload ? payload.id : [],
  );
  const rows = await queryRows<{ id: string }>(
    database,
    `SELECT id FROM assets WHERE id = ANY ($1)
     UNION ALL
     SELECT id FROM tow_assignments WHERE id = ANY ($1)`,
    [newIds],
  );
  return new Set(rows.map(row => row.id));
}

/** The barges that the changes move, directly or by deleting a vessel that towed them. */
async function listMovedBargeIds(
  database: Database,
  workspaceId: string,
  changes: Change[],
  nowMs: number,
): Promise<string[]> {
  const deletes = changes.filter(change => change.op === 'delete');
  const firstDeleteMs = Math.min(nowMs, ...deletes.map(change => Date.parse(change.created_at)));
  const towedBarges = await queryRows<{ barge_id: string }>(
    database,
    `SELECT barge_id FROM tow_assignments
     WHERE workspace_id = $1 AND vessel_id = ANY ($2) AND (released_at IS NULL OR released_at > $3)`,
    [workspaceId, deletes.map(change => change.payload.id), toTimestamp(firstDeleteMs)],
  );
  const moves = changes.filter(isTowChange).map(change => change.payload);
  return [...towedBarges, ...moves].map(move => move.barge_id);
}

async function loadTowHistories(
  database: Database,
  workspaceId: string,
  bargeIds: string[],
): Promise<Map<string, TowHistory>> {
  const assignments = await queryRows<TowAssignment>(
    database,
    'SELECT * FROM tow_assignments WHERE workspace_id = $1 AND barge_id = ANY ($2)',
    [workspaceId, bargeIds],
  );
  const releases = await queryRows<TowRelease & { barge_id: string }>(
    database,
    'SELECT * FROM tow_releases WHERE workspace_id = $1 AND barge_id = ANY ($2)',
    [workspaceId, bargeIds],
  );
  const assignmentsByBarge = groupByKey(assignments, assignment => assignment.barge_id);
  const releasesByBarge = groupByKey(releases, release => release.barge_id);
  return new Map(
    bargeIds.map(id => [
      id,
      { assignments: assignmentsByBarge.get(id) ?? [], releases: releasesByBarge.get(id) ?? [] },
    ]),
  );
}

/** The assets in `assetIds`, and those that hold a number or an MMSI which `changes` claim. */
function loadAssets(
  database: Database,
  workspaceId: string,
  assetIds: string[],
  changes: Change[],
): Promise<StoredAsset[]> {
  const edits = changes.flatMap(change =>
    change.entity === 'asset' && change.op !== 'delete' ? change.payload : [],
  );
  return queryRows(
    database,
    `SELECT * FROM assets WHERE workspace_id = $1 AND id = ANY ($2)
     UNION
     SELECT * FROM assets WHERE workspace_id = $1 AND deleted_at IS NULL AND number = ANY ($3)
     UNION
     SELECT * FROM assets WHERE workspace_id = $1 AND deleted_at IS NULL AND mmsi = ANY ($4)`,
    [
      workspaceId,
      assetIds,
      edits.flatMap(edit => edit.number ?? []),
      edits.flatMap(edit => edit.mmsi ?? []),
    ],
  );
}

/** Loads the part of the workspace that `applyChange` needs for `changes`. */
export async function loadFleetState(
  database: Database,
  workspaceId: string,
  changes: Change[],
  nowMs: number,
): Promise<FleetState> {
  const bargeIds = await listMovedBargeIds(database, workspaceId, changes, nowMs);
  const state: FleetState = {
    ...(await loadWorkspaceState(database, workspaceId)),
    results: await loadResults(database, workspaceId, changes),
    usedIds: await loadUsedIds(database, changes),
    towHistories: await loadTowHistories(database, workspaceId, bargeIds),
    assets: new Map(),
    assetsByNumber: new Map(),
    assetsByMmsi: new Map(),
  };

  const assetIds = new Set(changes.flatMap(getReferencedAssetIds));
  for (const { assignments } of state.towHistories.values()) {
    for (const assignment of assignments) assetIds.add(assignment.vessel_id);
  }
  for (const asset of await loadAssets(database, workspaceId, [...assetIds], changes)) {
    putAsset(state, asset);
  }
  return state;
}
