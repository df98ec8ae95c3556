/** UTC, exactly as `Date.toISOString` writes it, so that two values compare as strings. */
export type Timestamp = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toTimestamp(epochMs: number): Timestamp {
  return new Date(epochMs).toISOString();
}
