import dayjs from 'dayjs';

import {
  type Coordinate,
  formatCount,
  MILES_PER_NAUTICAL_MILE,
  type Timestamp,
  type User,
} from '@towboard/domain';

/** "1 barge", "1,200 barges". */
export function formatQuantity(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatFraction({ fetched, total }: { fetched: number; total: number }): string {
  return `${formatCount(fetched)} of ${formatCount(total)}`;
}

export function formatAge(timestamp: Timestamp, nowMs: number): string {
  const now = dayjs(nowMs);
  const minuteCount = now.diff(timestamp, 'minute');
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 120) return `${minuteCount} min ago`;
  const dayCount = now.diff(timestamp, 'day');
  return dayCount < 2 ? `${now.diff(timestamp, 'hour')} h ago` : `${dayCount} days ago`;
}

/** Local time, with as much of the date as differs from today's. */
export function formatTime(timestamp: Timestamp, nowMs: number): string {
  const time = dayjs(timestamp);
  if (time.isSame(nowMs, 'day')) return time.format('[today at] h:mm A');
  return time.format(time.isSame(nowMs, 'year') ? 'MMM D [at] h:mm A' : 'MMM D, YYYY [at] h:mm A');
}

export function formatMiles(miles: number): string {
  return `${miles < 100 ? miles.toFixed(1) : formatCount(Math.round(miles))} mi`;
}

export function formatByteCount(byteCount: number): string {
  if (byteCount < 1e6) return `${Math.ceil(byteCount / 1e3)} kB`;
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatPersonName({ name, email }: Pick<User, 'name' | 'email'>): string {
  return name ?? email ?? 'Unnamed member';
}

export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Uses non-breaking hyphens, so that no number is split across two lines. */
export function joinAssetNumbers(numbers: readonly string[]): string {
  return numbers.join(', ').replaceAll('-', '\u2011');
}

export function formatMph(knots: number): string {
  return `${(knots * MILES_PER_NAUTICAL_MILE).toFixed(1)} mph`;
}

/** How long a barge has lain since `timestamp`, in whole days. */
export function formatStay(timestamp: Timestamp, nowMs: number): string {
  const dayCount = dayjs(nowMs).diff(timestamp, 'day');
  return dayCount < 1 ? 'under a day' : formatQuantity(dayCount, 'day');
}
