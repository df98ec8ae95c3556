import { compareStrings } from './collections';
import { deriveLastKnown } from './lastKnown';
import type { Position } from './positions';
import type { Timestamp } from './time';
import type { TowAssignment } from './tows';

/** In the order in which the fold applies moves with equal times. */
const MOVE_TYPES = ['assignment', 'release', 'placement'] as const;
export type MoveType = (typeof MOVE_TYPES)[number];

/** One fact that a person recorded about one barge. Only `voided_by` and `voided_at` change. */
export interface Move {
  id: string;
  type: MoveType;
  barge_id: string;
  /** Null for a placement. */
  vessel_id: string | null;
  occurred_at: Timestamp;
  lat: number | null;
  lon: number | null;
  recorded_by: string;
  recorded_at: Timestamp;
  voided_by: string | null;
  voided_at: Timestamp | null;
}

export interface BargeState {
  openAssignment: TowAssignment | null;
  lastKnown: Position | null;
}

export const INITIAL_BARGE_STATE: BargeState = { openAssignment: null, lastKnown: null };

export interface FoldContext {
  getVesselDeletedAt(vesselId: string): Timestamp | null | undefined;
  /** The vessel's reports, in any order. Only those nearest to `time` on each side are needed. */
  listReports(vesselId: string, time: Timestamp): readonly Position[];
}

export interface FoldResult {
  /** The initial open assignment and every later one, oldest first. Only the last can be open. */
  assignments: TowAssignment[];
  lastKnown: Position | null;
  /** The state after each move, by move id. A later fold can start from any of them. */
  states: Map<string, BargeState>;
}

interface AssignmentEnd {
  released_at: Timestamp;
  released_by: string | null;
}

interface Transition {
  state: BargeState;
  endedAssignment?: TowAssignment;
}

export function compareMoves(left: Move, right: Move): number {
  return (
    compareStrings(left.occurred_at, right.occurred_at) ||
    compareStrings(left.recorded_at, right.recorded_at) ||
    MOVE_TYPES.indexOf(left.type) - MOVE_TYPES.indexOf(right.type) ||
    compareStrings(left.id, right.id)
  );
}

function getStatedPosition({
  barge_id,
  lat,
  lon,
  occurred_at,
  recorded_by,
}: Move): Position | null {
  if (lat === null || lon === null) return null;
  return {
    asset_id: barge_id,
    mmsi: '',
    lat,
    lon,
    reported_at: occurred_at,
    occurred_at,
    reported_by: recorded_by,
  };
}

function endAssignment(
  state: BargeState,
  end: AssignmentEnd,
  statedPosition: Position | null,
  context: FoldContext,
): Transition {
  if (!state.openAssignment) return { state };
  const endedAssignment = { ...state.openAssignment, ...end };
  const lastKnown =
    statedPosition ??
    deriveLastKnown(
      endedAssignment,
      context.listReports(endedAssignment.vessel_id, end.released_at),
      state.lastKnown,
    );
  return { state: { openAssignment: null, lastKnown }, endedAssignment };
}

/** Ends the open assignment if its vessel was deleted, at or before `untilTime` if that is set. */
function applyVesselDeletion(
  state: BargeState,
  context: FoldContext,
  untilTime?: Timestamp,
): Transition {
  const deletedAt =
    state.openAssignment && context.getVesselDeletedAt(state.openAssignment.vessel_id);
  if (!deletedAt || (untilTime && deletedAt > untilTime)) return { state };
  return endAssignment(state, { released_at: deletedAt, released_by: null }, null, context);
}

function applyMove(state: BargeState, move: Move, context: FoldContext): Transition {
  const { id, barge_id, vessel_id, occurred_at, recorded_by } = move;
  const deletedAt = vessel_id && context.getVesselDeletedAt(vessel_id);
  if (move.voided_at || (deletedAt && deletedAt <= occurred_at)) return { state };
  const end = { released_at: occurred_at, released_by: recorded_by };
  const statedPosition = getStatedPosition(move);

  if (move.type === 'placement' || !vessel_id) {
    const { endedAssignment } = endAssignment(state, end, statedPosition, context);
    return { state: { openAssignment: null, lastKnown: statedPosition }, endedAssignment };
  }
  if (move.type === 'release') {
    const isInTow = state.openAssignment?.vessel_id === vessel_id;
    return isInTow ? endAssignment(state, end, statedPosition, context) : { state };
  }
  const transfer = endAssignment(state, { ...end, released_by: null }, null, context);
  const openAssignment = {
    id,
    barge_id,
    vessel_id,
    assigned_by: recorded_by,
    assigned_at: occurred_at,
    released_at: null,
    released_by: null,
  };
  return { ...transfer, state: { ...transfer.state, openAssignment } };
}

/** Applies one barge's `moves` in the order of `compareMoves`, so arrival order has no effect. */
export function foldMoves(
  initialState: BargeState,
  moves: readonly Move[],
  context: FoldContext,
): FoldResult {
  const assignments: TowAssignment[] = [];
  const states = new Map<string, BargeState>();
  let state = initialState;

  function recordTransition(transition: Transition): void {
    state = transition.state;
    if (transition.endedAssignment) assignments.push(transition.endedAssignment);
  }

  for (const move of [...moves].sort(compareMoves)) {
    recordTransition(applyVesselDeletion(state, context, move.occurred_at));
    recordTransition(applyMove(state, move, context));
    states.set(move.id, state);
  }
  recordTransition(applyVesselDeletion(state, context));
  if (state.openAssignment) assignments.push(state.openAssignment);
  return { assignments, lastKnown: state.lastKnown, states };
}
