import type { ChangeResult, FleetState, StoredAsset, TowHistory } from '@towboard/domain';

import {
  deleteCurrentPositions,
  recordMmsiChange,
  refreshLastKnownPositions,
} from '../positions/queries';
import type { WorkspaceTransaction } from '../workspaces/queries';

type Snapshot = Pick<FleetState, 'assets' | 'towHistories' | 'results'>;

/** `applyChange` replaces the records that it changes, so identity shows the difference. */
function getChangedEntries<Value>(
  current: Map<string, Value>,
  previous: Map<string, Value>,
): Map<string, Value> {
  return new Map([...current].filter(([id, value]) => value !== previous.get(id)));
}

async function saveWorkspaceState(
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

async function saveResults(
  { database, workspaceId }: WorkspaceTransaction,
  results: ChangeResult[],
): Promise<void> {
  await database.query(
    `INSERT INTO change_results (workspace_id, id, status, code, message)
     SELECT $1, id, status, code, message FROM json_populate_recordset(NULL::change_results, $2)`,
    [workspaceId, JSON.stringify(results)],
  );
}

async function saveAssets(
  { database, workspaceId, version }: WorkspaceTransaction,
  assets: StoredAsset[],
): Promise<void> {
  const columns =
    'id, type, number, name, mmsi, notes, field_times, created_at, updated_at, deleted_at';
  await database.query(
    `INSERT INTO assets (workspace_id, version, ${columns})
     SELECT $1, $2, ${columns} FROM json_populate_recordset(NULL::assets, $3)
     ON CONFLICT (id) DO UPDATE
     SET version = excluded.version, number = excluded.number, name = excluded.name,
       mmsi = excluded.mmsi, notes = excluded.notes, field_times = excluded.field_times,
       updated_at = excluded.updated_at, deleted_at = excluded.deleted_at
     WHERE assets.workspace_id = $1`,
    [workspaceId, version, JSON.stringify(assets)],
  );
}

async function saveTowHistories(
  transaction: WorkspaceTransaction,
  histories: Map<string, TowHistory>,
): Promise<void> {
  if (histories.size === 0) return;
  const { database, workspaceId, version } = transaction;
  const bargeIds = [...histories.keys()];
  const assignments = [...histories.values()].flatMap(history => history.assignments);
  const releases = [...histories].flatMap(([bargeId, history]) =>
    history.releases.map(release => ({ ...release, barge_id: bargeId })),
  );
  const columns = 'id, barge_id, vessel_id, assigned_by, assigned_at, released_by, released_at';
  // Released rows are written first, because a barge may never have two open ones.
  await database.query(
    `INSERT INTO tow_assignments AS stored (workspace_id, ${columns})
     SELECT $1, ${columns} FROM json_populate_recordset(NULL::tow_assignments, $2)
     ORDER BY released_at NULLS LAST
     ON CONFLICT (id) DO UPDATE
     SET released_at = excluded.released_at, released_by = excluded.released_by
     WHERE stored.workspace_id = $1 AND (stored.released_at, stored.released_by)
       IS DISTINCT FROM (excluded.released_at, excluded.released_by)`,
    [workspaceId, JSON.stringify(assignments)],
  );
  await database.query(
    `INSERT INTO tow_releases (workspace_id, barge_id, vessel_id, released_by, released_at)
     SELECT $1, barge_id, vessel_id, released_by, released_at
     FROM json_populate_recordset(NULL::tow_releases, $2)
     ON CONFLICT DO NOTHING`,
    [workspaceId, JSON.stringify(releases)],
  );
  await database.query('UPDATE assets SET version = $1 WHERE id = ANY ($2)', [version, bargeIds]);
  await refreshLastKnownPositions(transaction, bargeIds);
}

/** Writes what differs between `state` and `snapshot`, and the positions that follow from it. */
export async function saveFleetState(
  transaction: WorkspaceTransaction,
  state: FleetState,
  snapshot: Snapshot,
): Promise<void> {
  const assets = [...getChangedEntries(state.assets, snapshot.assets).values()];
  await saveAssets(transaction, assets);
  for (const asset of assets) {
    const previousMmsi = snapshot.assets.get(asset.id)?.mmsi;
    if (previousMmsi && previousMmsi !== asset.mmsi) {
      await recordMmsiChange(transaction, asset, previousMmsi);
    }
  }
  await saveTowHistories(transaction, getChangedEntries(state.towHistories, snapshot.towHistories));
  const deletedIds = assets.filter(asset => asset.deleted_at).map(asset => asset.id);
  await deleteCurrentPositions(transaction.database, deletedIds);
  await saveResults(transaction, [...getChangedEntries(state.results, snapshot.results).values()]);
  await saveWorkspaceState(transaction, state);
}
