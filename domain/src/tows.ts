import { compareStrings } from './collections';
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

export interface TowRelease {
  vessel_id: string;
  released_at: Timestamp;
  released_by: string | null;
}

/** The moves of one barge. */
export interface TowHistory {
  assignments: readonly TowAssignment[];
  releases: readonly TowRelease[];
}

/**
 * Computes when each of a barge's assignments ended, from when its moves happened and never from
 * the order in which they arrived. Returns them oldest first; only the last can be open.
 */
export function resolveAssignments(
  { assignments, releases }: TowHistory,
  getVesselDeletedAt: (vesselId: string) => Timestamp | null | undefined,
): TowAssignment[] {
  const sortedAssignments = [...assignments].sort(
    (left, right) =>
      compareStrings(left.assigned_at, right.assigned_at) || compareStrings(left.id, right.id),
  );
  const sortedReleases = [...releases].sort(
    (left, right) =>
      compareStrings(left.released_at, right.released_at) ||
      compareStrings(left.released_by ?? '', right.released_by ?? ''),
  );

  return sortedAssignments.map((assignment, index) => {
    const { vessel_id: vesselId, assigned_at: assignedAt } = assignment;
    const drop = sortedReleases.find(
      release => release.vessel_id === vesselId && release.released_at >= assignedAt,
    );
    const [endedAt] = [
      drop?.released_at,
      sortedAssignments[index + 1]?.assigned_at,
      getVesselDeletedAt(vesselId),
    ]
      .filter(Boolean)
      .sort();
    if (!endedAt) return { ...assignment, released_at: null, released_by: null };
    return {
      ...assignment,
      released_at: endedAt < assignedAt ? assignedAt : endedAt,
      released_by: endedAt === drop?.released_at ? drop.released_by : null,
    };
  });
}

/** `assignments` are one barge's, oldest first. */
export function getOpenAssignment(assignments: readonly TowAssignment[]): TowAssignment | null {
  const newest = assignments.at(-1);
  return newest && !newest.released_at ? newest : null;
}

export function getNewestPosition(
  positions: readonly (Position | null | undefined)[],
): Position | null {
  let newest: Position | null = null;
  for (const position of positions) {
    if (position && (!newest || position.reported_at >= newest.reported_at)) newest = position;
  }
  return newest;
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
