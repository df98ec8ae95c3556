import type { Coordinate } from './geography';
import { DAY_MS, MINUTE_MS, SECOND_MS, type Timestamp } from './time';

export const TRACK_DURATION_MS = DAY_MS;
export const TRACK_INTERVAL_MS = 15 * MINUTE_MS;

export const MAX_PLAUSIBLE_SPEED_KNOTS = 30;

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
