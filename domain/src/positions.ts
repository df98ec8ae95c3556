import type { Coordinate } from './geography';
import { DAY_MS, MINUTE_MS, SECOND_MS, type Timestamp } from './time';

export const TRACK_DURATION_MS = DAY_MS;
export const TRACK_INTERVAL_MS = 15 * MINUTE_MS;

const MAX_FUTURE_MS = 5 * MINUTE_MS;
export const MAX_PLAUSIBLE_SPEED_KNOTS = 30;
const SPEED_NOT_AVAILABLE_KNOTS = 102.3;

export interface Position extends Coordinate {
  asset_id: string;
  /** Empty for a position that a person stated. */
  mmsi: string;
  sog_knots?: number | null;
  cog_deg?: number | null;
  heading_deg?: number | null;
  reported_at: Timestamp;
  /** Set on a last known position: the time of the move that left the barge there. */
  occurred_at?: Timestamp;
  is_approximate?: boolean;
  /** The user who stated the position. */
  reported_by?: string;
}

export interface AisReport extends Coordinate {
  mmsi: string;
  sog_knots: number | null;
  cog_deg: number | null;
  heading_deg: number | null;
  reportedAtMs: number;
}

export type TrackPoint = [epochSeconds: number, lat: number, lon: number];

/** AIS sends course 360 and heading 511 for "not available". */
function normalizeBearing(degrees: number | null): number | null {
  return degrees !== null && degrees >= 0 && degrees < 360 ? degrees : null;
}

function normalizeSpeed(knots: number | null): number | null {
  return knots !== null && knots >= 0 && knots !== SPEED_NOT_AVAILABLE_KNOTS ? knots : null;
}

/** Returns null for a report to drop, else the report with "not available" values as null. */
export function filterReport(report: AisReport, nowMs: number): AisReport | null {
  const isInRange = Math.abs(report.lat) <= 90 && Math.abs(report.lon) <= 180;
  const hasValidTime = report.reportedAtMs >= 0 && report.reportedAtMs <= nowMs + MAX_FUTURE_MS;
  if (!isInRange || !hasValidTime) return null;
  const heading = normalizeBearing(report.heading_deg);
  return {
    ...report,
    sog_knots: normalizeSpeed(report.sog_knots),
    cog_deg: normalizeBearing(report.cog_deg),
    heading_deg: heading === null ? null : Math.floor(heading),
  };
}

/** A suspect report is stored, but is never a latest, track or last known position. */
export function isSuspectReport(report: AisReport): boolean {
  return (report.sog_knots ?? 0) > MAX_PLAUSIBLE_SPEED_KNOTS;
}

/** A track has one point for each bucket: the first report stored in it. */
export function getTrackBucket(epochMs: number): number {
  return Math.floor(epochMs / TRACK_INTERVAL_MS);
}

export function clipTrack(
  points: readonly TrackPoint[],
  fromMs: number,
  toMs: number,
): TrackPoint[] {
  return points.filter(point => point[0] * SECOND_MS >= fromMs && point[0] * SECOND_MS <= toMs);
}

/** The last 24 hours of both lists, in time order and without repeats. */
export function mergeTrackPoints(
  points: readonly TrackPoint[],
  newPoints: readonly TrackPoint[],
  nowMs: number,
): TrackPoint[] {
  const newTimes = new Set(newPoints.map(point => point[0]));
  const merged = points.filter(point => !newTimes.has(point[0])).concat(newPoints);
  return clipTrack(merged, nowMs - TRACK_DURATION_MS, Infinity).sort(
    (left, right) => left[0] - right[0],
  );
}
