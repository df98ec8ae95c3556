import {
  compareMoves,
  type ListedMove,
  locateMove,
  type Move,
  type MovePage,
  type MoveQuery,
} from '@towboard/domain';

import type { FakeWorkspace } from './FakeWorkspace';

export function readMovePage(
  workspace: FakeWorkspace,
  { asset_id: assetId, cursor, limit }: MoveQuery,
): MovePage {
  const { assets, moves: allMoves } = workspace.fleet;
  const sortedMoves = [...allMoves.values()].sort(compareMoves);

  function toListedMove(move: Move): ListedMove {
    const bargeMoves = sortedMoves.filter(
      other => other.barge_id === move.barge_id && !other.voided_at,
    );
    const state = workspace.folds.get(move.barge_id)?.states.get(move.id);
    return {
      ...move,
      ...locateMove(
        move,
        move.vessel_id ? workspace.listPositions(move.vessel_id) : [],
        state?.lastKnown,
      ),
      previous_occurred_at:
        bargeMoves.filter(other => compareMoves(other, move) < 0).at(-1)?.occurred_at ?? null,
      next_occurred_at:
        bargeMoves.find(other => compareMoves(other, move) > 0)?.occurred_at ?? null,
    };
  }

  const history = sortedMoves
    .filter(move => move.barge_id === assetId || move.vessel_id === assetId)
    .filter(move => [assetId, move.barge_id].every(id => !assets.get(id)?.deleted_at))
    .reverse();
  const remainingMoves = history.slice(history.findIndex(move => move.id === cursor) + 1);
  const moves = remainingMoves.slice(0, limit).map(toListedMove);
  return { moves, cursor: remainingMoves.length > limit ? (moves.at(-1)?.id ?? null) : null };
}
