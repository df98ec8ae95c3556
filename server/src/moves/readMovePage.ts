import {
  type Asset,
  type BargeState,
  type ListedMove,
  locateMove,
  type MovePage,
  type MoveQuery,
} from '@towboard/domain';

import { loadAssets } from '../assets/queries';
import { type Database, queryRows } from '../database';
import { loadNearbyReports } from '../positions/queries';
import { MOVE_COLUMNS, NEWEST_MOVE_FIRST } from './queries';

const MOVE_ORDER_KEY = 'occurred_at, recorded_at, type, id';

type MoveRow = Omit<ListedMove, 'is_stated' | 'is_approximate'> & {
  barge_state: BargeState | null;
};

function listMoveRows(
  database: Database,
  asset: Asset,
  cursor: string | undefined,
  limit: number,
): Promise<MoveRow[]> {
  const idColumn = asset.type === 'barge' ? 'barge_id' : 'vessel_id';
  const neighbours =
    'SELECT occurred_at FROM moves WHERE barge_id = move.barge_id AND voided_at IS NULL';
  const ownKey = '(move.occurred_at, move.recorded_at, move.type, move.id)';
  return queryRows(
    database,
    `SELECT ${MOVE_COLUMNS}, barge_state,
       (${neighbours} AND (${MOVE_ORDER_KEY}) < ${ownKey} ORDER BY ${NEWEST_MOVE_FIRST} LIMIT 1)
         AS previous_occurred_at,
       (${neighbours} AND (${MOVE_ORDER_KEY}) > ${ownKey} ORDER BY ${MOVE_ORDER_KEY} LIMIT 1)
         AS next_occurred_at
     FROM moves AS move
     WHERE ${idColumn} = $1 AND (SELECT deleted_at FROM assets WHERE id = barge_id) IS NULL
       AND ($2::uuid IS NULL OR (${MOVE_ORDER_KEY}) <
         (SELECT ${MOVE_ORDER_KEY} FROM moves WHERE id = $2 AND ${idColumn} = $1))
     ORDER BY ${NEWEST_MOVE_FIRST}
     LIMIT $3`,
    [asset.id, cursor, limit],
  );
}

/** The page is empty for an asset that is deleted, or is not in the workspace. */
export async function readMovePage(
  database: Database,
  workspaceId: string,
  query: MoveQuery,
): Promise<MovePage> {
  const [asset] = await loadAssets(database, workspaceId, [query.asset_id], []);
  if (!asset || asset.deleted_at) return { moves: [], cursor: null };
  const rows = await listMoveRows(database, asset, query.cursor, query.limit + 1);
  const pageRows = rows.slice(0, query.limit);
  const listReports = await loadNearbyReports(
    database,
    pageRows.flatMap(({ vessel_id: vesselId, occurred_at: time }) =>
      vesselId ? { vesselId, time } : [],
    ),
  );
  const moves = pageRows.map(({ barge_state: state, ...move }) => {
    const reports = move.vessel_id ? listReports(move.vessel_id, move.occurred_at) : [];
    return { ...move, ...locateMove(move, reports, state?.lastKnown) };
  });
  return { moves, cursor: rows.length > query.limit ? (moves.at(-1)?.id ?? null) : null };
}
