import dayjs from 'dayjs';

import { type Timestamp, timestampSchema } from '@towboard/domain';

const YEAR_LAST_DATE = /^(\d{1,2})[-/.](\d{1,2})[-/.](?:20)?(\d\d)\b/;
const LOCAL_TIME =
  /^(\d{4})[-/](\d{1,2})[-/](\d{1,2})(?:[T,\s]+(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?\s?([AP]M)?)?$/i;

export function isYearLastDate(text: string): boolean {
  return YEAR_LAST_DATE.test(text);
}

export function requiresDayFirst(text: string): boolean {
  return Number(YEAR_LAST_DATE.exec(text)?.[1]) > 12;
}

/** Reads ISO 8601, or a date such as "12/31/2026 2:30 PM". A time without a zone is local. */
export function parseSheetTime(text: string, isDayFirst: boolean): Timestamp | undefined {
  const match = LOCAL_TIME.exec(
    text.replace(YEAR_LAST_DATE, isDayFirst ? '20$3-$2-$1' : '20$3-$1-$2'),
  );
  if (!match) return timestampSchema.safeParse(text.replace(' ', 'T')).data;

  const [, year, month, day, hour = '0', minute = '0', second = '0', period] = match;
  const hourOfDay = period ? (Number(hour) % 12) + (/p/i.test(period) ? 12 : 0) : hour;
  const time = dayjs(`${year}-${month}-${day} ${hourOfDay}:${minute}:${second}`);
  // dayjs carries an out-of-range month, day or hour into the next unit.
  const isValid = time.month() + 1 === Number(month) && time.date() === Number(day);
  return isValid && time.valueOf() > 0 ? time.toISOString() : undefined;
}
