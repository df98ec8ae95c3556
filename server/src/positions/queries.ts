import {
  type FoldContext,
  groupByKey,
  type Position,
  REPORT_WINDOW_MS,
  type StoredAsset,
  type Timestamp,
} from '@towboard/domain';

import { type Database, formatReplacements, listColumns, queryRows } from '../database';
import type { WorkspaceTransaction } from '../workspaces/queries';

export const POSITION_COLUMNS = 'mmsi, lat, lon, sog_knots, cog_deg, heading_deg, reported_at';

export const CURRENT_POSITION_COLUMNS = listColumns<Position>({
  asset_id: true,
  mmsi: true,
  lat: true,
  lon: true,
  sog_knots: true,
  cog_deg: true,
  heading_deg: true,
  reported_at: true,
  occurred_at: true,
  is_approximate: true,
  reported_by: true,
});

/** The conflict clause of an INSERT into current_positions. */
export const REPLACE_CURRENT_POSITION = `ON CONFLICT (asset_id) DO UPDATE
  SET ${formatReplacements(['version', ...CURRENT_POSITION_COLUMNS])}`;

export const REPORT_WINDOW = `interval '${REPORT_WINDOW_MS} milliseconds'`;

/** On each side of a time. This many leave a plausible report after a run of outliers. */
const NEARBY_REPORT_COUNT = 12;

/**
 * The condition for a report with `mmsi` that is not suspect. As a plain AND, the planner would
 * take `mmsi` as independent of `asset_id`, expect few rows, and sort a vessel's whole history.
 */
export function formatUsableCondition(mmsi: string): string {
  return `CASE WHEN mmsi = ${mmsi} THEN NOT is_suspect END`;
}

/** Returns the ids of the assets that had a position. */
export async function deleteCurrentPositions(
  database: Database,
  assetIds: string[],
): Promise<string[]> {
  if (assetIds.length === 0) return [];
  const rows = await queryRows<{ asset_id: string }>(
    database,
    'DELETE FROM current_positions WHERE asset_id = ANY ($1) RETURNING asset_id',
    [assetIds],
  );
  return rows.map(row => row.asset_id);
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
     WHERE asset_id = $2 AND ${formatUsableCondition('$3')}
     ORDER BY reported_at DESC
     LIMIT 1`,
    [version, vessel.id, vessel.mmsi],
  );
}

/** Returns the ids of the barges whose stored position was different. */
export async function saveLastKnownPositions(
  { database, workspaceId, version }: WorkspaceTransaction,
  positions: Position[],
): Promise<string[]> {
  const columns = CURRENT_POSITION_COLUMNS.join();
  const rows = await queryRows<{ asset_id: string }>(
    database,
    `INSERT INTO current_positions (workspace_id, version, ${columns})
     SELECT $1, $2, * FROM (
       SELECT ${columns} FROM json_populate_recordset(NULL::current_positions, $3)
       EXCEPT
       SELECT ${columns} FROM current_positions WHERE asset_id = ANY ($4)
     ) AS changed
     ${REPLACE_CURRENT_POSITION}
     RETURNING asset_id`,
    [workspaceId, version, JSON.stringify(positions), positions.map(position => position.asset_id)],
  );
  return rows.map(row => row.asset_id);
}

/** Loads the reports nearest to each of `requests`, from the vessel's MMSI at that time. */
export async function loadNearbyReports(
  database: Database,
  requests: { vesselId: string; time: Timestamp }[],
): Promise<FoldContext['listReports']> {
  const requestsByKey = new Map(
    requests.map(request => [request.vesselId + request.time, request]),
  );
  const usableReports = `SELECT asset_id, ${POSITION_COLUMNS} FROM positions
    WHERE asset_id = vessel AND ${formatUsableCondition('vessel_mmsi')}`;
  const rows = await queryRows<Position & { key: string }>(
    database,
    `WITH requests AS MATERIALIZED (
       SELECT *, coalesce(
         (SELECT previous_mmsi FROM mmsi_changes
          WHERE vessel_id = vessel AND changed_at > time
          ORDER BY changed_at
          LIMIT 1),
         (SELECT mmsi FROM assets WHERE id = vessel)
       ) AS vessel_mmsi
       FROM unnest($1::text[], $2::uuid[], $3::timestamptz[]) AS request (key, vessel, time)
     )
     SELECT key, report.* FROM requests, LATERAL (
       (${usableReports} AND reported_at <= time ORDER BY reported_at DESC LIMIT $4)
       UNION ALL
       (${usableReports} AND reported_at > time ORDER BY reported_at LIMIT $4)
     ) AS report`,
    [
      [...requestsByKey.keys()],
      Array.from(requestsByKey.values(), request => request.vesselId),
      Array.from(requestsByKey.values(), request => request.time),
      NEARBY_REPORT_COUNT,
    ],
  );
  const rowsByKey = groupByKey(rows, row => row.key);
  return (vesselId, time) =>
    (rowsByKey.get(vesselId + time) ?? []).map(({ key, ...report }) => report);
}
