import { z } from 'zod';

import { ApiError } from '../http/errors';
import { LINE_BREAK, parseNmeaLine, type ParseResult, toEpochMs } from './nmea';

const optionalNumberSchema = z.number().nullable().default(null);

const jsonReportSchema = z.object({
  mmsi: z.union([z.string(), z.int().transform(String)]).pipe(z.string().regex(/^\d{9}$/)),
  lat: z.number(),
  lon: z.number(),
  sog_knots: optionalNumberSchema,
  cog_deg: optionalNumberSchema,
  heading_deg: optionalNumberSchema,
  reported_at: z.iso.datetime({ offset: true }),
});

const aisCatcherMessageSchema = z.object({
  nmea: z.tuple([z.string()], z.string()),
  rxuxtime: z.number().optional(),
});

const jsonBodySchema = z.union(
  [z.object({ positions: z.array(z.unknown()) }), z.object({ msgs: z.array(z.unknown()) })],
  'Expected an object with a "positions" or a "msgs" array',
);

function parseJsonReport(input: unknown): ParseResult {
  const { success, data } = jsonReportSchema.safeParse(input);
  if (!success) return 'rejected';
  const { mmsi, lat, lon, sog_knots, cog_deg, heading_deg, reported_at } = data;
  return { mmsi, lat, lon, sog_knots, cog_deg, heading_deg, reportedAtMs: Date.parse(reported_at) };
}

/** `nmea` holds the fragments of one message, and a position is always in the first. */
function parseAisCatcherMessage(input: unknown, receivedAtMs: number): ParseResult {
  const { success, data } = aisCatcherMessageSchema.safeParse(input);
  if (!success) return 'rejected';
  return parseNmeaLine(data.nmea[0], data.rxuxtime ? toEpochMs(data.rxuxtime) : receivedAtMs);
}

/** Returns one result for each line or array item of `body`. */
export function parseAisBody(body: unknown, receivedAtMs: number): ParseResult[] {
  if (body === undefined) {
    throw new ApiError('unreadable', 'Content-Type must be text/plain or application/json');
  }
  if (typeof body === 'string') {
    const lines = body.split(LINE_BREAK).filter(line => line.trim() !== '');
    return lines.map(line => parseNmeaLine(line, receivedAtMs));
  }
  const json = jsonBodySchema.parse(body);
  if ('positions' in json) return json.positions.map(parseJsonReport);
  return json.msgs.map(message => parseAisCatcherMessage(message, receivedAtMs));
}
