import { type AisReport, isSuspectReport, SECOND_MS, TRACK_INTERVAL_MS } from '@towboard/domain';

import { type Database, queryRow, queryRows } from '../database';
import { POSITION_COLUMNS, REPLACE_CURRENT_POSITION } from '../positions/queries';
import type { WorkspaceTransaction } from '../workspaces/queries';

const FEED_LEASE_SECONDS = 10;

interface InsertOutcome {
  /** The indexes in `reports` of those that were new. */
  stored_indexes: number[];
  /** Barges that were released after one of the new reports, which may be their last known. */
  affected_barge_ids: string[];
}

/** The workspaces that have a vessel with one of `mmsis`. */
export function listTrackingWorkspaces(
  database: Database,
  mmsis: string[],
): Promise<{ workspace_id: string; mmsis: string[] }[]> {
  return queryRows(
    database,
    `SELECT workspace_id, array_agg(mmsi) AS mmsis FROM assets
     WHERE mmsi = ANY ($1) AND deleted_at IS NULL
     GROUP BY workspace_id`,
    [mmsis],
  );
}

/** Stores `reports`, with the latest positions and the track points that follow from them. */
export function insertReports(
  { database, workspaceId, version }: WorkspaceTransaction,
  reports: AisReport[],
): Promise<InsertOutcome> {
  return queryRow(
    database,
    `WITH reports AS (
       SELECT assets.id AS asset_id, input.*, to_timestamp(input.epoch_ms / 1000) AS reported_at
       FROM unnest(
         $3::text[], $4::float8[], $5::float8[], $6::float8[], $7::float8[], $8::int[],
         $9::float8[], $10::boolean[]
       ) WITH ORDINALITY
         AS input (mmsi, lat, lon, sog_knots, cog_deg, heading_deg, epoch_ms, is_suspect, ordinal)
       JOIN assets ON assets.mmsi = input.mmsi
       WHERE assets.workspace_id = $1 AND assets.type = 'vessel' AND assets.deleted_at IS NULL
     ),
     inserted AS (
       INSERT INTO positions (workspace_id, asset_id, is_suspect, ${POSITION_COLUMNS})
       SELECT $1, asset_id, is_suspect, ${POSITION_COLUMNS} FROM reports
       ON CONFLICT DO NOTHING
       RETURNING asset_id, reported_at
     ),
     new_reports AS (
       SELECT reports.* FROM reports JOIN inserted USING (asset_id, reported_at)
     ),
     new_track_points AS (
       INSERT INTO track_points (workspace_id, version, asset_id, bucket, epoch_seconds, mmsi, lat, lon)
       SELECT DISTINCT ON (asset_id, bucket)
         $1, $2::bigint, asset_id, floor(epoch_ms / ${TRACK_INTERVAL_MS}) AS bucket,
         floor(epoch_ms / ${SECOND_MS}), mmsi, lat, lon
       FROM new_reports
       WHERE NOT is_suspect
       ORDER BY asset_id, bucket, epoch_ms
       ON CONFLICT DO NOTHING
     ),
     moved AS (
       SELECT asset_id, min(reported_at) AS first_at, max(reported_at) AS reported_at
       FROM new_reports
       WHERE NOT is_suspect
       GROUP BY asset_id
     ),
     new_latest_positions AS (
       INSERT INTO current_positions (workspace_id, version, asset_id, ${POSITION_COLUMNS})
       SELECT DISTINCT ON (asset_id) $1, $2::bigint, candidates.*
       FROM (
         SELECT asset_id, ${POSITION_COLUMNS}
         FROM new_reports JOIN moved USING (asset_id, reported_at)
         UNION ALL
         SELECT asset_id, ${POSITION_COLUMNS}
         FROM current_positions WHERE asset_id = ANY (ARRAY(SELECT asset_id FROM moved))
       ) AS candidates
       ORDER BY asset_id, reported_at DESC
       ${REPLACE_CURRENT_POSITION}
     )
     SELECT
       to_json(ARRAY(SELECT ordinal - 1 FROM new_reports)) AS stored_indexes,
       ARRAY(
         SELECT DISTINCT barge_id FROM moved
         JOIN tow_assignments ON vessel_id = moved.asset_id AND released_at >= moved.first_at
       ) AS affected_barge_ids`,
    [
      workspaceId,
      version,
      reports.map(report => report.mmsi),
      reports.map(report => report.lat),
      reports.map(report => report.lon),
      reports.map(report => report.sog_knots),
      reports.map(report => report.cog_deg),
      reports.map(report => report.heading_deg),
      reports.map(report => report.reportedAtMs),
      reports.map(isSuspectReport),
    ],
  );
}

/** Takes or renews the right to store the feed's reports. False while another process has it. */
export async function acquireFeedLease(
  database: Database,
  feedUrl: string,
  processId: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO feed_leases AS lease (feed_url, process_id, expires_at)
     VALUES ($1, $2, now() + make_interval(secs => $3))
     ON CONFLICT (feed_url) DO UPDATE
     SET process_id = excluded.process_id, expires_at = excluded.expires_at
     WHERE lease.process_id = excluded.process_id OR lease.expires_at < now()`,
    [feedUrl, processId, FEED_LEASE_SECONDS],
  );
  return rowCount === 1;
}

export async function releaseFeedLease(database: Database, processId: string): Promise<void> {
  await database.query('DELETE FROM feed_leases WHERE process_id = $1', [processId]);
}
