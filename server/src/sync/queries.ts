import {
  type Asset,
  type Cursor,
  getTrackBucket,
  type Position,
  type Track,
} from '@towboard/domain';

import { type Database, queryRow, queryRows } from '../database';
import { CURRENT_POSITION_COLUMNS } from '../positions/queries';

export interface WorkspaceVersions {
  version: number;
  records_version: number;
  /** The version of the last change other than a vessel's position or track. */
  last_change_version: number;
  min_sync_version: number;
  mile_markers_version: string | null;
}

export interface ChangedAsset extends Pick<Asset, 'id' | 'type'> {
  /** False when only the vessel's position or track changed. */
  is_full_record: boolean;
}

/** The assets of workspace $1 that changed or moved after version $2. */
const CHANGED_ASSETS = `
  SELECT id, type, true AS is_full_record FROM assets
  WHERE workspace_id = $1 AND version > $2 AND (deleted_at IS NULL OR $2 > 0)
  UNION ALL
  SELECT id, type, false FROM assets
  WHERE workspace_id = $1 AND type = 'vessel' AND version <= $2
    AND (SELECT version FROM current_positions WHERE asset_id = assets.id) > $2`;

export function getWorkspaceVersions(
  database: Database,
  workspaceId: string,
): Promise<WorkspaceVersions> {
  return queryRow(
    database,
    `SELECT version, records_version, min_sync_version,
       greatest(records_version, (SELECT max(version) FROM assets WHERE workspace_id = $1))
         AS last_change_version,
       (SELECT version FROM mile_markers) AS mile_markers_version
     FROM workspaces WHERE id = $1`,
    [workspaceId],
  );
}

export async function countChangedAssets(
  database: Database,
  workspaceId: string,
  since: number,
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    `SELECT count(*) FROM (${CHANGED_ASSETS}) AS changed`,
    [workspaceId, since],
  );
  return count;
}

export function listChangedAssets(
  database: Database,
  workspaceId: string,
  since: number,
  cursor: Cursor | undefined,
  limit: number,
): Promise<ChangedAsset[]> {
  return queryRows(
    database,
    `SELECT * FROM (${CHANGED_ASSETS}) AS changed
     WHERE $3::asset_type IS NULL OR (type, id) > ($3, $4)
     ORDER BY type, id
     LIMIT $5`,
    [workspaceId, since, cursor?.type, cursor?.id, limit],
  );
}

export async function listCurrentPositions(
  database: Database,
  assetIds: string[],
): Promise<Position[]> {
  if (assetIds.length === 0) return [];
  // Barges that were dropped together become neighbours, which compresses well.
  const rows = await queryRows<Position>(
    database,
    `SELECT ${CURRENT_POSITION_COLUMNS.join()} FROM current_positions
     WHERE asset_id = ANY ($1)
     ORDER BY reported_at, asset_id`,
    [assetIds],
  );
  // The reply omits an undefined field.
  return rows.map(row => ({
    ...row,
    occurred_at: row.occurred_at ?? undefined,
    is_approximate: row.is_approximate ?? undefined,
    reported_by: row.reported_by ?? undefined,
  }));
}

/** Returns points from `fromMs`. Unless `is_full_record`, only those with `version > since`. */
export async function listTracks(
  database: Database,
  vessels: ChangedAsset[],
  since: number,
  fromMs: number,
): Promise<Track[]> {
  if (vessels.length === 0) return [];
  return queryRows(
    database,
    `SELECT assets.id AS asset_id, track.points
     FROM unnest($1::uuid[], $2::bigint[]) AS vessel (id, since)
     JOIN assets ON assets.id = vessel.id AND assets.deleted_at IS NULL
     JOIN LATERAL (
       SELECT json_agg(json_build_array(epoch_seconds, lat, lon) ORDER BY bucket) AS points
       FROM track_points
       WHERE asset_id = assets.id AND mmsi = assets.mmsi AND version > vessel.since
         AND bucket >= $3 AND epoch_seconds * 1000 >= $4
     ) AS track ON track.points IS NOT NULL`,
    [
      vessels.map(vessel => vessel.id),
      vessels.map(vessel => (vessel.is_full_record ? 0 : since)),
      getTrackBucket(fromMs),
      fromMs,
    ],
  );
}
