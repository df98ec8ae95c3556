import { clipTrack, type Position, type TrackPoint } from './positions';
import type { Timestamp } from './time';

export interface TowAssignment {
  id: string;
  barge_id: string;
  vessel_id: string;
  assigned_by: string;
  assigned_at: Timestamp;
  released_at?: Timestamp | null;
  /** Who dropped the barge. Null when a transfer or the vessel's deletion ended the assignment. */
  released_by?: string | null;
}

/** `assignments` are one barge's, oldest first. */
export function getOpenAssignment(assignments: readonly TowAssignment[]): TowAssignment | null {
  const newest = assignments.at(-1);
  return newest && !newest.released_at ? newest : null;
}

/** The time of the barge's last move that had an effect, or '' when it has none. */
export function getLastMoveTime(
  assignments: readonly TowAssignment[] = [],
  lastKnown?: Position | null,
): Timestamp {
  const newest = assignments.at(-1);
  const towTime = newest?.released_at ?? newest?.assigned_at ?? '';
  const positionTime = lastKnown?.occurred_at ?? '';
  return towTime > positionTime ? towTime : positionTime;
}

/** A barge's track: each vessel's track, clipped to the time that the barge was in its tow. */
export function getBargeTrack(
  assignments: readonly TowAssignment[],
  getVesselTrack: (vesselId: string) => readonly TrackPoint[],
): TrackPoint[] {
  return assignments.flatMap(assignment =>
    clipTrack(
      getVesselTrack(assignment.vessel_id),
      Date.parse(assignment.assigned_at),
      assignment.released_at ? Date.parse(assignment.released_at) : Infinity,
    ),
  );
}
