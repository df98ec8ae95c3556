import { z } from 'zod';

import { ApiError } from '../http/errors';
import { parseAisCatcherMessage, parseJsonReport } from './jsonReports';
import { NmeaParser } from './nmea';
import { ReportBatch } from './ReportBatch';

export const LINE_BREAK = /[\r\n]+/;

/** More than `MAX_BODY_BYTES` can hold of real sentences. */
const MAX_ITEM_COUNT = 200_000;

const jsonBodySchema = z.union(
  [z.object({ positions: z.array(z.unknown()) }), z.object({ msgs: z.array(z.unknown()) })],
  'Expected an object with a "positions" or a "msgs" array',
);

function checkItemCount(items: readonly unknown[]): void {
  if (items.length > MAX_ITEM_COUNT) {
    throw new ApiError('too_large', `The body has more than ${MAX_ITEM_COUNT} lines or items`);
  }
}

function addJsonBody(
  batch: ReportBatch,
  json: z.infer<typeof jsonBodySchema>,
  nowMs: number,
): void {
  const [items, parseItem] =
    'positions' in json ? [json.positions, parseJsonReport] : [json.msgs, parseAisCatcherMessage];
  checkItemCount(items);
  for (const item of items) batch.addResult(parseItem(item, nowMs), item, nowMs);
}

function parseJsonLine(line: string): unknown {
  try {
    return line.startsWith('{') ? JSON.parse(line) : undefined;
  } catch {
    return undefined;
  }
}

/** Adds a line of NMEA, or of JSON: a whole body, or one AIS-catcher message. */
export function addLine(batch: ReportBatch, parser: NmeaParser, line: string, nowMs: number): void {
  const json = parseJsonLine(line);
  if (json) addJsonBody(batch, jsonBodySchema.safeParse(json).data ?? { msgs: [json] }, nowMs);
  else if (line.trim() !== '') batch.addResult(parser.parseLine(line, nowMs), line, nowMs);
}

export function parseAisBody(body: unknown, nowMs: number): ReportBatch {
  if (body === undefined) {
    throw new ApiError('unreadable', 'Content-Type must be text/plain or application/json');
  }
  const batch = new ReportBatch();
  if (typeof body === 'string') {
    const lines = body.split(LINE_BREAK, MAX_ITEM_COUNT + 1);
    checkItemCount(lines);
    const parser = new NmeaParser();
    for (const line of lines) addLine(batch, parser, line, nowMs);
  } else {
    addJsonBody(batch, jsonBodySchema.parse(body), nowMs);
  }
  return batch;
}
