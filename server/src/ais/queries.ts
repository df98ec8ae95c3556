import { pipeline } from 'node:stream/promises';

import { from as createCopyStream } from 'pg-copy-streams';

import {
  type AisReport,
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
}

export interface VesselReport {
  vesselId: string;
  report: AisReport;
}

const COPY_NULL = '\\N';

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
       (SELECT max(reported_at) FROM positions WHERE asset_id = assets.id) AS last_reported_at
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

/** Every value is a number, a UUID, a timestamp or a validated MMSI, so none needs escaping. */
export async function insertPositions(
  { database, workspaceId }: WorkspaceTransaction,
  vesselReports: VesselReport[],
): Promise<void> {
  const lines = vesselReports.map(({ vesselId, report }) => {
    const { mmsi, lat, lon, sog_knots, cog_deg, heading_deg, reportedAtMs } = report;
    const motion = [sog_knots, cog_deg, heading_deg].map(value => value ?? COPY_NULL).join('\t');
    const position = `${mmsi}\t${lat}\t${lon}\t${motion}\t${toTimestamp(reportedAtMs)}`;
    return `${workspaceId}\t${vesselId}\t${isSuspectReport(report)}\t${position}\n`;
  });
  const sql = `COPY positions (workspace_id, asset_id, is_suspect, ${POSITION_COLUMNS}) FROM STDIN`;
  await pipeline([lines.join('')], database.query(createCopyStream(sql)));
}

/** Skips a report whose `bucket` already has a point. */
export async function insertTrackPoints(
  { database, workspaceId, version }: WorkspaceTransaction,
  vesselReports: VesselReport[],
): Promise<void> {
  const columns = 'asset_id, mmsi, bucket, epoch_seconds, lat, lon';
  await database.query(
    `INSERT INTO track_points (workspace_id, version, ${columns})
     SELECT $1, $2, ${columns} FROM json_populate_recordset(NULL::track_points, $3)
     ON CONFLICT DO NOTHING`,
    [workspaceId, version, toJsonRows(vesselReports)],
  );
}

/** Keeps a newer stored position, but still sets its `version`, because the track has changed. */
export async function updateLatestPositions(
  { database, workspaceId, version }: WorkspaceTransaction,
  newestReports: VesselReport[],
): Promise<void> {
  await database.query(
    `INSERT INTO current_positions (workspace_id, version, asset_id, ${POSITION_COLUMNS})
     SELECT DISTINCT ON (asset_id) $1::uuid, $2::bigint, asset_id, ${POSITION_COLUMNS}
     FROM (
       SELECT * FROM json_populate_recordset(NULL::current_positions, $3)
       UNION ALL
       SELECT * FROM current_positions WHERE asset_id = ANY ($4)
     ) AS candidates
     ORDER BY asset_id, reported_at DESC
     ${REPLACE_CURRENT_POSITION}`,
    [
      workspaceId,
      version,
      toJsonRows(newestReports),
      newestReports.map(({ vesselId }) => vesselId),
    ],
  );
}
