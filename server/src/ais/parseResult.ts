import { type AisReport, MINUTE_MS } from '@towboard/domain';

const MAX_FUTURE_MS = 5 * MINUTE_MS;
const SPEED_NOT_AVAILABLE_KNOTS = 102.3;

export type RejectionReason =
  'unreadable' | 'bad_checksum' | 'truncated' | 'invalid_position' | 'invalid_time' | 'future_time';

/** `ignored` is readable but holds no position. */
export type ParseResult = AisReport | 'ignored' | RejectionReason;

/** AIS sends course 360 and heading 511 for "not available". */
function normalizeBearing(degrees: number | null): number | null {
  return degrees !== null && degrees >= 0 && degrees < 360 ? degrees : null;
}

function normalizeSpeed(knots: number | null): number | null {
  return knots !== null && knots >= 0 && knots !== SPEED_NOT_AVAILABLE_KNOTS ? knots : null;
}

/** Returns why `report` is rejected, or else the report with "not available" values as null. */
export function validateReport(report: AisReport, nowMs: number): AisReport | RejectionReason {
  const { lat, lon, reportedAtMs } = report;
  // A transponder without a GPS fix sends 91, 181 or 0, 0.
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180 || (lat === 0 && lon === 0)) {
    return 'invalid_position';
  }
  if (Number.isNaN(reportedAtMs) || reportedAtMs < 0) return 'invalid_time';
  if (reportedAtMs > nowMs + MAX_FUTURE_MS) return 'future_time';
  const heading = normalizeBearing(report.heading_deg);
  return {
    ...report,
    sog_knots: normalizeSpeed(report.sog_knots),
    cog_deg: normalizeBearing(report.cog_deg),
    heading_deg: heading === null ? null : Math.floor(heading),
  };
}
