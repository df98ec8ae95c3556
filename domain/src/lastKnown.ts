import { getDistanceMiles, MILES_PER_NAUTICAL_MILE } from './geography';
import { MAX_PLAUSIBLE_SPEED_KNOTS, type Position } from './positions';
import { HOUR_MS, MINUTE_MS, type Timestamp } from './time';
import type { TowAssignment } from './tows';

/** A report that is further than this from a move gives only an approximate position for it. */
export const REPORT_WINDOW_MS = 15 * MINUTE_MS;

export const MIN_OUTLIER_MILES = 1;

interface Candidate {
  position: Position;
  timeMs: number;
}

function toCandidates(reports: readonly Position[]): Candidate[] {
  return reports
    .map(position => ({ position, timeMs: Date.parse(position.reported_at) }))
    .sort((left, right) => left.timeMs - right.timeMs);
}

/** Of two equally near candidates, returns the earlier. */
function findNearest(candidates: Candidate[], timeMs: number): Position | undefined {
  const [nearest] = [...candidates].sort(
    (left, right) =>
      Math.abs(left.timeMs - timeMs) - Math.abs(right.timeMs - timeMs) ||
      left.timeMs - right.timeMs,
  );
  return nearest?.position;
}

function isImplausibleJump(from: Candidate, to: Candidate | undefined): boolean {
  if (!to) return false;
  const miles = getDistanceMiles(from.position, to.position);
  const hours = Math.abs(to.timeMs - from.timeMs) / HOUR_MS;
  return (
    miles > MIN_OUTLIER_MILES && miles / MILES_PER_NAUTICAL_MILE / hours > MAX_PLAUSIBLE_SPEED_KNOTS
  );
}

/** The report nearest to `time` within `REPORT_WINDOW_MS`, skipping outliers. */
export function findReportNear(
  reports: readonly Position[],
  time: Timestamp,
): Position | undefined {
  const timeMs = Date.parse(time);
  const candidates = toCandidates(reports).filter(
    candidate => Math.abs(candidate.timeMs - timeMs) <= REPORT_WINDOW_MS,
  );
  const plausibleCandidates = candidates.filter(
    (candidate, index) =>
      !isImplausibleJump(candidate, candidates[index - 1]) ||
      !isImplausibleJump(candidate, candidates[index + 1]),
  );
  return findNearest(plausibleCandidates, timeMs);
}

/**
 * Where `assignment` left its barge, when nobody stated it. Without a report near `released_at` the
 * result is approximate: the nearest report, or `previous` if `assigned_at` is nearer than that.
 */
export function deriveLastKnown(
  assignment: TowAssignment & { released_at: Timestamp },
  reports: readonly Position[],
  previous: Position | null,
): Position | null {
  const { barge_id: asset_id, released_at: occurred_at } = assignment;
  const report = findReportNear(reports, occurred_at);
  if (report) return { ...report, asset_id, occurred_at };

  const candidates = toCandidates(reports);
  if (previous) candidates.push({ position: previous, timeMs: Date.parse(assignment.assigned_at) });
  const nearest = findNearest(candidates, Date.parse(occurred_at));
  return nearest ? { ...nearest, asset_id, occurred_at, is_approximate: true } : null;
}
