import {
  type AisReport,
  type Coordinate,
  getTrackBucket,
  isSuspectReport,
  SECOND_MS,
  type Timestamp,
  toTimestamp,
} from '@towboard/domain';

import { type Database, queryRows } from '../database';
import { POSITION_COLUMNS, REPLACE_CURRENT_POSITION } from '../positions/queries';
import type { WorkspaceTransaction } from '../workspaces/queries';

export interface TrackedVessel {
  id: string;
  mmsi: string;
  /** The time of the newest stored report, suspect or not. */
  last_reported_at: Timestamp | null;
  /** The latest position, unless one of the vessel's assignments ended after it. */
  position_after_releases: (Coordinate & { epoch_ms: number }) | null;
}

export interface VesselReport {
  vesselId: string;
  report: AisReport;
}

function toJsonRows(vesselReports: VesselReport[]): string {
  return JSON.stringify(
    vesselReports.map(({ vesselId, report }) => ({
      ...report,
      asset_id: vesselId,
      reported_at: toTimestamp(report.reportedAtMs),
      epoch_seconds: Math.floor(report.reportedAtMs / SECOND_MS),
      bucket: getTrackBucket(report.reportedAtMs),
    })),
  );
}

function toIdAndTimeArrays(vesselReports: VesselReport[]): [string[], Timestamp[]] {
  return [
    vesselReports.map(({ vesselId }) => vesselId),
    vesselReports.map(({ report }) => toTimestamp(report.reportedAtMs)),
  ];
}

/** The workspaces that have a vessel with one of `mmsis`. A `workspaceId` excludes all others. */
export function listTrackingWorkspaces(
  database: Database,
  mmsis: string[],
  workspaceId: string | null,
): Promise<{ workspace_id: string; mmsis: string[] }[]> {
  return queryRows(
    database,
    `SELECT workspace_id, array_agg(mmsi) AS mmsis FROM assets
     WHERE mmsi = ANY ($1) AND deleted_at IS NULL AND ($2::uuid IS NULL OR workspace_id = $2)
     GROUP BY workspace_id`,
    [mmsis, workspaceId],
  );
}

export function listTrackedVessels(
  { database, workspaceId }: WorkspaceTransaction,
  mmsis: string[],
): Promise<TrackedVessel[]> {
  return queryRows(
    database,
    `SELECT id, mmsi,
       (SELECT max(reported_at) FROM positions WHERE asset_id = assets.id) AS last_reported_at,
       (SELECT json_build_object(
          'lat', lat, 'lon', lon, 'epoch_ms', extract(epoch FROM reported_at) * 1000
        )
        FROM current_positions
        WHERE asset_id = assets.id AND reported_at >= coalesce(
          (SELECT max(released_at) FROM tow_assignments WHERE vessel_id = assets.id), '-infinity'
        )) AS position_after_releases
     FROM assets
     WHERE workspace_id = $1 AND type = 'vessel' AND mmsi = ANY ($2) AND deleted_at IS NULL`,
    [workspaceId, mmsis],
  );
}

/** Those of `vesselReports` whose vessel already has a report with the same time. */
export async function findRepeatedReports(
  database: Database,
  vesselReports: VesselReport[],
): Promise<Set<VesselReport>> {
  if (vesselReports.length === 0) return new Set();
  const rows = await queryRows<{ ordinal: number }>(
    database,
    `SELECT ordinal
     FROM unnest($1::uuid[], $2::timestamptz[]) WITH ORDINALITY
       AS report (asset_id, reported_at, ordinal)
     JOIN positions USING (asset_id, reported_at)`,
    toIdAndTimeArrays(vesselReports),
  );
  return new Set(rows.flatMap(row => vesselReports[row.ordinal - 1] ?? []));
}

export interface NewReports {
  all: VesselReport[];
  firstOfEachBucket: VesselReport[];
  newestOfEachVessel: VesselReport[];
}

/** Each value is a number, a boolean, a UUID or a validated MMSI, so none needs escaping. */
function toColumnLiterals(vesselReports: VesselReport[]): string[] {
  const fields = [
    'mmsi',
    'lat',
    'lon',
    'sog_knots',
    'cog_deg',
    'heading_deg',
    'reportedAtMs',
  ] as const;
  const columns = [
    vesselReports.map(({ vesselId }) => vesselId),
    vesselReports.map(({ report }) => isSuspectReport(report)),
    ...fields.map(field => vesselReports.map(({ report }) => report[field] ?? 'NULL')),
  ];
  return columns.map(values => `{${values.join()}}`);
}

/**
 * Writes reports, track points and latest positions in one statement, because a live feed runs it
 * for every workspace each second. It keeps a bucket's existing point and a later stored position,
 * and sets the position's `version` either way, for the track.
 */
export async function insertReports(
  { database, workspaceId, version }: WorkspaceTransaction,
  { all, firstOfEachBucket, newestOfEachVessel }: NewReports,
): Promise<void> {
  const pointColumns = 'asset_id, mmsi, bucket, epoch_seconds, lat, lon';
  await database.query(
    `WITH reports AS (
       INSERT INTO positions (workspace_id, asset_id, is_suspect, ${POSITION_COLUMNS})
       SELECT $1, asset_id, is_suspect, mmsi, lat, lon, sog, cog, heading, to_timestamp(ms / 1000)
       FROM unnest(
         $6::uuid[], $7::boolean[], $8::text[], $9::float8[], $10::float8[], $11::float8[],
         $12::float8[], $13::integer[], $14::float8[]
       ) AS report (asset_id, is_suspect, mmsi, lat, lon, sog, cog, heading, ms)
     ), points AS (
       INSERT INTO track_points (workspace_id, version, ${pointColumns})
       SELECT $1, $2, ${pointColumns} FROM json_populate_recordset(NULL::track_points, $3)
       ON CONFLICT DO NOTHING
     )
     INSERT INTO current_positions (workspace_id, version, asset_id, ${POSITION_COLUMNS})
     SELECT DISTINCT ON (asset_id) $1::uuid, $2::bigint, asset_id, ${POSITION_COLUMNS}
     FROM (
       SELECT * FROM json_populate_recordset(NULL::current_positions, $4)
       UNION ALL
       SELECT * FROM current_positions WHERE asset_id = ANY ($5)
     ) AS candidates
     ORDER BY asset_id, reported_at DESC
     ${REPLACE_CURRENT_POSITION}`,
    [
      workspaceId,
      version,
      toJsonRows(firstOfEachBucket),
      toJsonRows(newestOfEachVessel),
      newestOfEachVessel.map(({ vesselId }) => vesselId),
      ...toColumnLiterals(all),
    ],
  );
}
