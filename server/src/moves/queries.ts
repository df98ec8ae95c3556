import {
  type BargeState,
  type Change,
  groupByKey,
  indexById,
  INITIAL_BARGE_STATE,
  type Move,
  type Timestamp,
} from '@towboard/domain';

import { type Database, listColumns, queryRows } from '../database';
import type { WorkspaceTransaction } from '../workspaces/queries';
import { upsertWorkspaceRows } from '../workspaces/upsertRows';

const MOVE_COLUMN_NAMES = listColumns<Move>({
  id: true,
  type: true,
  barge_id: true,
  vessel_id: true,
  occurred_at: true,
  lat: true,
  lon: true,
  recorded_by: true,
  recorded_at: true,
  voided_by: true,
  voided_at: true,
});

export const MOVE_COLUMNS = MOVE_COLUMN_NAMES.join();

/** The reverse of `compareMoves`. */
export const NEWEST_MOVE_FIRST = 'occurred_at DESC, recorded_at DESC, type DESC, id DESC';

/** A barge whose moves from `from_time` on must be folded again. */
export interface FoldStart {
  barge_id: string;
  from_time: Timestamp;
}

export interface FoldInput {
  bargeId: string;
  initialState: BargeState;
  moves: Move[];
}

/** The moves that `changes` void. */
export async function loadMoves(
  database: Database,
  workspaceId: string,
  changes: Change[],
): Promise<Map<string, Move>> {
  const ids = changes.flatMap(change => (change.entity === 'move' ? change.payload.id : []));
  if (ids.length === 0) return new Map();
  const moves = await queryRows<Move>(
    database,
    `SELECT ${MOVE_COLUMNS} FROM moves WHERE workspace_id = $1 AND id = ANY ($2)`,
    [workspaceId, ids],
  );
  return indexById(moves);
}

/** For each undeleted barge: its last stored state before `from_time`, and its later moves. */
export async function loadFoldInputs(
  database: Database,
  starts: FoldStart[],
): Promise<FoldInput[]> {
  const checkpoints = await queryRows<{
    barge_id: string;
    occurred_at: Timestamp | null;
    barge_state: BargeState | null;
  }>(
    database,
    `SELECT barge_id, checkpoint.*
     FROM (
       SELECT barge_id, min(from_time) AS from_time
       FROM json_to_recordset($1) AS starts (barge_id uuid, from_time timestamptz)
       GROUP BY barge_id
     ) AS start
     LEFT JOIN LATERAL (
       SELECT occurred_at, barge_state FROM moves
       WHERE barge_id = start.barge_id AND occurred_at < from_time AND barge_state IS NOT NULL
       ORDER BY ${NEWEST_MOVE_FIRST}
       LIMIT 1
     ) AS checkpoint ON true
     WHERE (SELECT deleted_at FROM assets WHERE id = barge_id) IS NULL`,
    [JSON.stringify(starts)],
  );
  // ORDER BY keeps the subquery a range scan for each barge. As a join it can read all their moves.
  const moves = await queryRows<Move>(
    database,
    `SELECT later.*
     FROM unnest($1::uuid[], $2::timestamptz[]) AS checkpoint (barge, time), LATERAL (
       SELECT ${MOVE_COLUMNS} FROM moves
       WHERE barge_id = barge AND occurred_at > coalesce(time, '-infinity')
       ORDER BY occurred_at
     ) AS later`,
    [checkpoints.map(row => row.barge_id), checkpoints.map(row => row.occurred_at)],
  );
  const movesByBarge = groupByKey(moves, move => move.barge_id);
  return checkpoints.map(({ barge_id: bargeId, barge_state: state }) => ({
    bargeId,
    initialState: state ?? INITIAL_BARGE_STATE,
    moves: movesByBarge.get(bargeId) ?? [],
  }));
}

export function saveMoves(transaction: WorkspaceTransaction, moves: Move[]): Promise<void> {
  return upsertWorkspaceRows(transaction, 'moves', MOVE_COLUMN_NAMES, moves);
}

export async function saveBargeStates(
  database: Database,
  states: [moveId: string, BargeState][],
): Promise<void> {
  await database.query(
    `UPDATE moves SET barge_state = computed.state
     FROM unnest($1::uuid[], $2::jsonb[]) AS computed (id, state)
     WHERE moves.id = computed.id AND barge_state IS DISTINCT FROM computed.state`,
    [states.map(([moveId]) => moveId), states.map(([, state]) => state)],
  );
}
