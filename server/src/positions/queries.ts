import type { StoredAsset } from '@towboard/domain';

import type { Database } from '../database';
import type { WorkspaceTransaction } from '../workspaces/queries';

export const POSITION_COLUMNS = 'mmsi, lat, lon, sog_knots, cog_deg, heading_deg, reported_at';

/** The conflict clause of an INSERT into current_positions. */
export const REPLACE_CURRENT_POSITION = `
  ON CONFLICT (asset_id) DO UPDATE
  SET mmsi = excluded.mmsi, lat = excluded.lat, lon = excluded.lon, sog_knots = excluded.sog_knots,
    cog_deg = excluded.cog_deg, heading_deg = excluded.heading_deg,
    reported_at = excluded.reported_at, version = excluded.version`;

export async function deleteCurrentPositions(
  database: Database,
  assetIds: string[],
): Promise<void> {
  await database.query('DELETE FROM current_positions WHERE asset_id = ANY ($1)', [assetIds]);
}

/** Replaces the vessel's latest position with the one under its new MMSI, if there is any. */
export async function recordMmsiChange(
  { database, workspaceId, version }: WorkspaceTransaction,
  vessel: StoredAsset,
  previousMmsi: string,
): Promise<void> {
  await database.query(
    `INSERT INTO mmsi_changes (workspace_id, vessel_id, previous_mmsi, changed_at)
     VALUES ($1, $2, $3, $4)`,
    [workspaceId, vessel.id, previousMmsi, vessel.field_times.mmsi],
  );
  await deleteCurrentPositions(database, [vessel.id]);
  await database.query(
    `INSERT INTO current_positions (workspace_id, asset_id, version, ${POSITION_COLUMNS})
     SELECT workspace_id, asset_id, $1, ${POSITION_COLUMNS} FROM positions
     WHERE asset_id = $2 AND mmsi = $3 AND NOT is_suspect
     ORDER BY reported_at DESC
     LIMIT 1`,
    [version, vessel.id, vessel.mmsi],
  );
}

/**
 * Recomputes last known positions, and stamps the barges whose answer changed. For each released
 * assignment it takes the vessel's last report up to the release, and then the newest of those.
 * A report counts if it is from the vessel's MMSI at that time, or the barge already inherited it.
 */
export async function refreshLastKnownPositions(
  { database, workspaceId, version }: WorkspaceTransaction,
  bargeIds: string[],
): Promise<void> {
  if (bargeIds.length === 0) return;
  await database.query(
    `WITH releases AS MATERIALIZED (
       SELECT tow.id, tow.barge_id, tow.vessel_id, tow.assigned_at, tow.released_at,
         (SELECT reported_at FROM current_positions WHERE asset_id = tow.barge_id) AS inherited_at,
         coalesce(
           (SELECT previous_mmsi FROM mmsi_changes
            WHERE vessel_id = tow.vessel_id AND changed_at > tow.released_at
            ORDER BY changed_at
            LIMIT 1),
           (SELECT mmsi FROM assets WHERE id = tow.vessel_id)
         ) AS vessel_mmsi
       FROM tow_assignments AS tow
       WHERE tow.barge_id = ANY ($3) AND tow.released_at IS NOT NULL
         AND (SELECT deleted_at FROM assets WHERE id = tow.barge_id) IS NULL
     ),
     last_known AS (
       SELECT DISTINCT ON (barge_id) barge_id, report.*
       FROM releases
       CROSS JOIN LATERAL (
         SELECT ${POSITION_COLUMNS} FROM positions
         WHERE asset_id = vessel_id AND reported_at <= released_at AND NOT is_suspect
           AND (mmsi = vessel_mmsi OR reported_at = inherited_at)
         ORDER BY reported_at DESC
         LIMIT 1
       ) AS report
       ORDER BY barge_id, reported_at DESC, assigned_at DESC, releases.id DESC
     ),
     written AS (
       INSERT INTO current_positions AS stored (workspace_id, version, asset_id, ${POSITION_COLUMNS})
       SELECT $1, $2, barge_id, ${POSITION_COLUMNS} FROM last_known
       ${REPLACE_CURRENT_POSITION}
       WHERE (stored.mmsi, stored.reported_at) <> (excluded.mmsi, excluded.reported_at)
       RETURNING asset_id
     ),
     removed AS (
       DELETE FROM current_positions
       WHERE asset_id = ANY ($3) AND asset_id NOT IN (SELECT barge_id FROM last_known)
       RETURNING asset_id
     )
     UPDATE assets SET version = $2 WHERE id = ANY (ARRAY(TABLE written UNION TABLE removed))`,
    [workspaceId, version, bargeIds],
  );
}
