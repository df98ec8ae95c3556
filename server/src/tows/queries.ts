import {
  type Change,
  groupByKey,
  isTowChange,
  toTimestamp,
  type TowAssignment,
  type TowHistory,
  type TowRelease,
} from '@towboard/domain';

import { type Database, queryRows } from '../database';
import { refreshLastKnownPositions } from '../positions/queries';
import type { WorkspaceTransaction } from '../workspaces/queries';

/** The barges that the changes move, directly or by deleting a vessel that towed them. */
export async function listMovedBargeIds(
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

export async function loadTowHistories(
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

export async function saveTowHistories(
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

/** Each barge's newest assignment, and those released from `fromMs` on, oldest first. */
export async function listRecentAssignments(
  database: Database,
  bargeIds: string[],
  fromMs: number,
): Promise<TowAssignment[]> {
  if (bargeIds.length === 0) return [];
  return queryRows(
    database,
    `SELECT id, barge_id, vessel_id, assigned_by, assigned_at, released_by, released_at
     FROM (
       SELECT *, row_number() OVER (PARTITION BY barge_id ORDER BY assigned_at DESC, id DESC) AS rank
       FROM tow_assignments
       WHERE barge_id = ANY ($1)
     ) AS ranked
     WHERE rank = 1 OR released_at >= $2
     ORDER BY assigned_at, id`,
    [bargeIds, toTimestamp(fromMs)],
  );
}
