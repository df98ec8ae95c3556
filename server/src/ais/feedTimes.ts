import { SECOND_MS } from '@towboard/domain';

/** As seconds this is the year 5138, and as milliseconds 1973. */
const MIN_EPOCH_MS = 1e11;

const CALENDAR_TIME =
  /\b(20\d\d)[-/]?(\d\d)[-/]?(\d\d)[T ]?(\d\d):?(\d\d):?(\d\d(?:\.\d+)?)(?: ?([+-]\d\d):?(\d\d)\b|([+-]\d\d)\b)?/;
/** 10 or 13 digits, which is longer than a station's MMSI. */
const EPOCH_FIELD = /(?<![\w.])[12]\d{9}(?:\d{3})?(?:\.\d+)?\b/g;
const OTHER_DATE = /(?<![\d.])\d\d?([-/.])\d\d?\1(?:20)?\d\d(?![\d.])|\b20\d\d-\d\d-\d\d/;

function parseCalendarTime(text: string): number | undefined {
  const match = CALENDAR_TIME.exec(text);
  if (!match) return undefined;
  const [, year, month, day, hour, minute, second, offsetHours, offsetMinutes, wholeHours] = match;
  const offset = `${offsetHours ?? wholeHours ?? '+00'}:${offsetMinutes ?? '00'}`;
  return Date.parse(`${year}-${month}-${day}T${hour}:${minute}:${second}${offset}`);
}

/**
 * Reads Unix seconds or milliseconds, or a date from year to second, which is UTC unless it has an
 * offset. Returns NaN for any other text.
 */
export function parseFeedTime(text: string): number {
  const epoch = Number(text);
  if (epoch < MIN_EPOCH_MS) return Math.round(epoch * SECOND_MS);
  return parseCalendarTime(text) ?? Math.round(epoch);
}

/**
 * Finds the time in the text that a logger wrote around a sentence. Returns undefined when there is
 * none, and NaN for a date whose order is unknown.
 */
export function findLoggedTime(text: string): number | undefined {
  const epochField = text.match(EPOCH_FIELD)?.at(-1);
  if (epochField) return parseFeedTime(epochField);
  return parseCalendarTime(text) ?? (OTHER_DATE.test(text) ? NaN : undefined);
}
