import {
  compareMoves,
  type Coordinate,
  type ListedMove,
  locateMove,
  type Move,
  SECOND_MS,
  type Timestamp,
} from '@towboard/domain';

import { getCachedLastMoveTime } from '../../data/cache/tables';
import { listCachedReports } from '../../data/fleet/queuedMoves';
import { selectQueuedMoves, selectQueuedVoidTimes } from '../../data/fleet/selectors';
import { selectUnsentMoveIds } from '../../data/queue/selectors';
import type { RootState } from '../../data/types';

/** `createTimeAllocator` can delay some moves of one action by a few milliseconds. */
const MAX_ACTION_SPAN_MS = SECOND_MS;

interface HistoryMove extends ListedMove {
  isUnsent: boolean;
  isVoidQueued: boolean;
}

/** The moves of one action that have the same status. */
export type MoveGroup = [HistoryMove, ...HistoryMove[]];

/** Adds to a queued move what `GET /moves` would, as far as the cache has it. */
function toListedMove({ cache: { tables } }: RootState, move: Move): ListedMove {
  const lastTime = getCachedLastMoveTime(tables, move.barge_id);
  return {
    ...move,
    ...locateMove(move, move.vessel_id ? listCachedReports(tables, move.vessel_id) : [], null),
    previous_occurred_at: lastTime && lastTime <= move.occurred_at ? lastTime : null,
    next_occurred_at: lastTime > move.occurred_at ? lastTime : null,
  };
}

/** `loadedMoves` with this phone's queued moves and voids applied, newest first. */
export function selectHistoryMoves(
  state: RootState,
  assetId: string,
  loadedMoves: ReadonlyMap<string, ListedMove>,
): HistoryMove[] {
  const queuedMoves = selectQueuedMoves(state)
    .filter(
      move =>
        (move.barge_id === assetId || move.vessel_id === assetId) && !loadedMoves.has(move.id),
    )
    .map(move => toListedMove(state, move));
  return [...loadedMoves.values(), ...queuedMoves]
    .map(move => ({
      ...move,
      isUnsent: !loadedMoves.has(move.id) && selectUnsentMoveIds(state).has(move.id),
      isVoidQueued: !move.voided_at && selectQueuedVoidTimes(state).has(move.id),
    }))
    .sort((left, right) => compareMoves(right, left));
}

function isSameAction(left: HistoryMove, right: HistoryMove): boolean {
  const equalFields = [
    'type',
    'vessel_id',
    'recorded_by',
    'voided_by',
    'isUnsent',
    'isVoidQueued',
  ] as const;
  const timeFields = ['occurred_at', 'recorded_at'] as const;
  return (
    left.barge_id !== right.barge_id &&
    equalFields.every(field => left[field] === right[field]) &&
    timeFields.every(
      field => Math.abs(Date.parse(left[field]) - Date.parse(right[field])) < MAX_ACTION_SPAN_MS,
    )
  );
}

export function groupMoves(moves: readonly HistoryMove[]): MoveGroup[] {
  const groups: MoveGroup[] = [];
  for (const move of moves) {
    const group = groups.find(([first]) => isSameAction(first, move));
    if (group) group.push(move);
    else groups.push([move]);
  }
  return groups;
}

/** The times of the moves before and after `move` on its barge, on the server or in the queue. */
export function listNeighbourTimes(
  move: ListedMove,
  queuedMoves: readonly Move[],
): { earlier: Timestamp[]; later: Timestamp[] } {
  const earlier = move.previous_occurred_at ? [move.previous_occurred_at] : [];
  const later = move.next_occurred_at ? [move.next_occurred_at] : [];
  for (const other of queuedMoves) {
    if (other.barge_id !== move.barge_id || other.id === move.id || other.voided_at) continue;
    (compareMoves(other, move) < 0 ? earlier : later).push(other.occurred_at);
  }
  return { earlier, later };
}

export function getMoveCoordinate({ lat, lon }: Move): Coordinate | undefined {
  return lat === null || lon === null ? undefined : { lat, lon };
}
