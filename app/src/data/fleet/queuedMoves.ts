import {
  buildMove,
  clipTrack,
  type FoldContext,
  foldMoves,
  getOpenAssignment,
  groupByKey,
  isMoveChange,
  type Move,
  type Position,
  SECOND_MS,
  type Timestamp,
  toTimestamp,
} from '@towboard/domain';

import { type CacheTables, getCachedLastMoveTime } from '../cache/tables';
import type { QueuedChange } from '../queue/types';

export type TowTables = Pick<CacheTables, 'assignments' | 'lastKnownPositions'>;

/** The times of the queued voids, by the id of their move. */
export function getVoidTimes(changes: readonly QueuedChange[]): Map<string, Timestamp> {
  const voids = changes.filter(change => change.entity === 'move');
  return new Map(voids.map(change => [change.payload.id, change.created_at]));
}

export function listQueuedMoves(changes: readonly QueuedChange[], userId: string): Move[] {
  const voidTimes = getVoidTimes(changes);
  return changes.flatMap(change => {
    if (!isMoveChange(change)) return [];
    const move = buildMove(change, userId);
    const voidedAt = voidTimes.get(move.id);
    return voidedAt ? { ...move, voided_at: voidedAt, voided_by: userId } : move;
  });
}

/** The vessel's latest position and its track points, which is all that the phone has. */
export function listCachedReports(
  { vesselPositions, tracks }: Pick<CacheTables, 'vesselPositions' | 'tracks'>,
  vesselId: string,
): Position[] {
  const latest = vesselPositions.get(vesselId);
  if (!latest) return [];
  const earlierPoints = clipTrack(
    tracks.get(vesselId) ?? [],
    0,
    Date.parse(latest.reported_at) - SECOND_MS,
  );
  const { asset_id, mmsi } = latest;
  return earlierPoints
    .map(([seconds, lat, lon]): Position => ({
      asset_id,
      mmsi,
      lat,
      lon,
      reported_at: toTimestamp(seconds * SECOND_MS),
    }))
    .concat(latest);
}

/**
 * The cache holds only the result of a barge's moves, so a queued move can be applied only after
 * them. An earlier one, and the void of a cached move, take effect with the next pull.
 */
function isApplicable(move: Move, cached: TowTables): boolean {
  if (cached.assignments.get(move.barge_id)?.some(({ id }) => id === move.id)) return false;
  return move.occurred_at >= getCachedLastMoveTime(cached, move.barge_id);
}

export function applyQueuedMoves(
  cached: TowTables,
  moves: readonly Move[],
  deletionTimes: ReadonlyMap<string, Timestamp>,
  listReports: FoldContext['listReports'],
): TowTables {
  const movesByBarge = groupByKey(
    moves.filter(move => isApplicable(move, cached)),
    move => move.barge_id,
  );
  const bargeIds = new Set(movesByBarge.keys());
  cached.assignments.forEach((history, bargeId) => {
    if (deletionTimes.has(getOpenAssignment(history)?.vessel_id ?? '')) bargeIds.add(bargeId);
  });

  const assignments = new Map(cached.assignments);
  const lastKnownPositions = new Map(cached.lastKnownPositions);
  const context: FoldContext = { getVesselDeletedAt: id => deletionTimes.get(id), listReports };
  for (const bargeId of bargeIds) {
    const history = assignments.get(bargeId) ?? [];
    const initialState = {
      openAssignment: getOpenAssignment(history),
      lastKnown: lastKnownPositions.get(bargeId) ?? null,
    };
    const result = foldMoves(initialState, movesByBarge.get(bargeId) ?? [], context);
    assignments.set(
      bargeId,
      history.filter(({ released_at }) => released_at).concat(result.assignments),
    );
    if (result.lastKnown) lastKnownPositions.set(bargeId, result.lastKnown);
  }
  return { assignments, lastKnownPositions };
}
