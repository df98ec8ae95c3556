import { z } from 'zod';

import { parseFeedTime } from './feedTimes';
import { NmeaParser } from './nmea';
import type { ParseResult } from './parseResult';

const isoTimeSchema = z.iso.datetime({ offset: true });

const numberSchema = z.union([
  z.number(),
  z
    .string()
    .regex(/^-?\d+(\.\d+)?$/)
    .transform(Number),
]);
const optionalNumberSchema = z
  .union([numberSchema, z.literal('').transform(() => null)])
  .nullable()
  .default(null);

const jsonReportSchema = z.object({
  mmsi: z.union([z.string(), z.int().transform(String)]).pipe(z.string().regex(/^\d{9}$/)),
  lat: numberSchema,
  lon: numberSchema,
  sog_knots: optionalNumberSchema,
  cog_deg: optionalNumberSchema,
  heading_deg: optionalNumberSchema,
  reported_at: z.union([z.string().max(40), z.number()]),
});

const aisCatcherMessageSchema = z.object({
  nmea: z.tuple([z.string()], z.string()),
  rxuxtime: numberSchema.optional(),
  rxtime: z.string().optional(),
});

/** A text without a zone is ambiguous, so it gives NaN. */
function parseReportTime(time: string | number): number {
  if (typeof time === 'number') return parseFeedTime(String(time));
  const isoTime = time
    .replace(' ', 'T')
    .replace(/ ?UTC$/, 'Z')
    .replace(/ ?([+-]\d\d):?(\d\d)?$/, (_match, hours, minutes = '00') => `${hours}:${minutes}`);
  return isoTimeSchema.safeParse(isoTime).success ? Date.parse(isoTime) : NaN;
}

export function parseJsonReport(input: unknown): ParseResult {
  const { success, data } = jsonReportSchema.safeParse(input);
  if (!success) return 'unreadable';
  const { mmsi, lat, lon, sog_knots, cog_deg, heading_deg, reported_at } = data;
  return {
    mmsi,
    lat,
    lon,
    sog_knots,
    cog_deg,
    heading_deg,
    reportedAtMs: parseReportTime(reported_at),
  };
}

/** `nmea` holds the fragments of one message, and a position is always in the first. */
export function parseAisCatcherMessage(input: unknown, receivedAtMs: number): ParseResult {
  const { success, data } = aisCatcherMessageSchema.safeParse(input);
  if (!success) return 'unreadable';
  const time = data.rxuxtime || data.rxtime;
  return new NmeaParser().parseLine(
    data.nmea[0],
    time ? parseFeedTime(String(time)) : receivedAtMs,
  );
}
