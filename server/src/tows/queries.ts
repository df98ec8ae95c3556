import { type Timestamp, toTimestamp, type TowAssignment } from '@towboard/domain';

import { type Database, formatReplacements, listColumns, queryRows } from '../database';
import type { FoldStart } from '../moves/queries';
import { formatUsableCondition, REPORT_WINDOW } from '../positions/queries';
import type { WorkspaceTransaction } from '../workspaces/queries';

const ASSIGNMENT_COLUMNS = listColumns<TowAssignment>({
  id: true,
  barge_id: true,
  vessel_id: true,
  assigned_by: true,
  assigned_at: true,
  released_by: true,
  released_at: true,
}).join();

/** The times of the first and last of some new reports, with no long gap between them. */
export interface ReportRange {
  vessel_id: string;
  first_time: Timestamp;
  last_time: Timestamp;
}

/** Writes `assignments`, and deletes any other assignment that one of `moveIds` had opened. */
export async function replaceAssignments(
  { database, workspaceId }: WorkspaceTransaction,
  moveIds: string[],
  assignments: TowAssignment[],
): Promise<void> {
  const keptIds = new Set(assignments.map(assignment => assignment.id));
  await database.query('DELETE FROM tow_assignments WHERE id = ANY ($1)', [
    moveIds.filter(id => !keptIds.has(id)),
  ]);
  // Released rows are written first, because a barge may never have two open ones.
  await database.query(
    `INSERT INTO tow_assignments AS stored (workspace_id, ${ASSIGNMENT_COLUMNS})
     SELECT $1, ${ASSIGNMENT_COLUMNS} FROM json_populate_recordset(NULL::tow_assignments, $2)
     ORDER BY released_at NULLS LAST
     ON CONFLICT (id) DO UPDATE SET ${formatReplacements(['released_at', 'released_by'])}
     WHERE (stored.released_at, stored.released_by)
       IS DISTINCT FROM (excluded.released_at, excluded.released_by)`,
    [workspaceId, JSON.stringify(assignments)],
  );
}

/** The barges that one of `vesselIds` towed at or after its deletion. */
export async function listBargesOfDeletedVessels(
  database: Database,
  vesselIds: string[],
): Promise<FoldStart[]> {
  if (vesselIds.length === 0) return [];
  return queryRows(
    database,
    `SELECT barge_id, deleted_at AS from_time
     FROM assets JOIN tow_assignments ON vessel_id = assets.id
     WHERE assets.id = ANY ($1) AND (released_at IS NULL OR released_at >= deleted_at)`,
    [vesselIds],
  );
}

/** Computes in seconds, because an interval's days vary with the session's daylight saving time. */
function formatMidpoint(left: string, right: string): string {
  return `to_timestamp((extract(epoch FROM ${left}) + extract(epoch FROM ${right})) / 2)`;
}

/**
 * The barges whose last known position can depend on a report in `ranges`: those released within
 * `REPORT_WINDOW_MS` of one, or nearer to it than to the vessel's previous or next report.
 */
export async function listBargesReleasedNear(
  database: Database,
  ranges: ReportRange[],
): Promise<FoldStart[]> {
  if (ranges.length === 0) return [];
  const usableReports = `FROM positions WHERE asset_id = range.vessel_id
    AND ${formatUsableCondition('(SELECT mmsi FROM assets WHERE id = range.vessel_id)')}`;
  return queryRows(
    database,
    `WITH periods AS MATERIALIZED (
       SELECT vessel_id,
         least(first_time - ${REPORT_WINDOW}, coalesce(
           (SELECT ${formatMidpoint('max(reported_at)', 'first_time')}
            ${usableReports} AND reported_at < first_time),
           '-infinity'
         )) AS start_time,
         greatest(last_time + ${REPORT_WINDOW}, coalesce(
           (SELECT ${formatMidpoint('min(reported_at)', 'last_time')}
            ${usableReports} AND reported_at > last_time),
           'infinity'
         )) AS end_time
       FROM unnest($1::uuid[], $2::timestamptz[], $3::timestamptz[])
         AS range (vessel_id, first_time, last_time)
     )
     SELECT released.* FROM periods, LATERAL (
       SELECT barge_id, released_at AS from_time FROM tow_assignments
       WHERE vessel_id = periods.vessel_id AND released_at BETWEEN start_time AND end_time
       ORDER BY released_at
     ) AS released`,
    [
      ranges.map(range => range.vessel_id),
      ranges.map(range => range.first_time),
      ranges.map(range => range.last_time),
    ],
  );
}

/** Each barge's newest assignment, and those released from `fromMs` on, oldest first. */
export async function listRecentAssignments(
  database: Database,
  bargeIds: string[],
  fromMs: number,
): Promise<TowAssignment[]> {
  if (bargeIds.length === 0) return [];
  // Assignments do not overlap, so only the last one that started before `fromMs` can end after it.
  return queryRows(
    database,
    `SELECT ${ASSIGNMENT_COLUMNS}
     FROM unnest($1::uuid[]) AS barges (barge), LATERAL (
       SELECT *, row_number() OVER (ORDER BY assigned_at DESC, released_at DESC, id DESC) AS rank
       FROM tow_assignments
       WHERE barge_id = barge AND assigned_at >= coalesce(
         (SELECT max(assigned_at) FROM tow_assignments WHERE barge_id = barge AND assigned_at < $2),
         '-infinity'
       )
     ) AS recent
     WHERE rank = 1 OR released_at >= $2
     ORDER BY assigned_at, released_at, id`,
    [bargeIds, toTimestamp(fromMs)],
  );
}
