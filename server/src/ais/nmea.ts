import ggencoder from 'ggencoder';

import { type AisReport, SECOND_MS } from '@towboard/domain';

/** `ignored` is readable but holds no position; `rejected` is unreadable or out of range. */
export type ParseResult = AisReport | 'ignored' | 'rejected';

export const LINE_BREAK = /[\r\n]+/;

/** An optional `\tag block*checksum\`, the sentence and its checksum. Anything after is dropped. */
const LINE = /^(?:\\([^\\*]*)(?:\*([\dA-F]{2}))?\\)?[!$]([^*]+)\*([\dA-F]{2})/i;
const AIS_SENTENCE = /^..VD[MO],(\d),(\d),[^,]*,[^,]*,([0-W`-w]*),\d?$/;
const AIS_SENTENCE_TYPE = /^..VD[MO]/;
const TAG_BLOCK_TIME = /(?:^|,)c:([^,]*)/;

/** The payload's first character is the message type: 1, 2, 3, 18 ("B") and 19 ("C"). */
const POSITION_PAYLOAD_LENGTHS: Record<string, number> = { 1: 28, 2: 28, 3: 28, B: 28, C: 52 };

/** Speed, position, course and heading all lie within this many payload characters. */
const POSITION_FIELDS_LENGTH = 23;

/** As seconds this is the year 5138, and as milliseconds 1973. */
const MIN_EPOCH_MS = 1e11;

export function calculateChecksum(text: string): string {
  let checksum = 0;
  for (let index = 0; index < text.length; index += 1) checksum ^= text.charCodeAt(index);
  return checksum.toString(16).toUpperCase().padStart(2, '0');
}

export function toEpochMs(secondsOrMs: number): number {
  return Math.round(secondsOrMs < MIN_EPOCH_MS ? secondsOrMs * SECOND_MS : secondsOrMs);
}

/** AIS resolves 1/600,000 of a degree, so further digits are noise that would not compress. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

function decodePositionPayload(payload: string, reportedAtMs: number): ParseResult {
  const sentence = `AIVDM,1,1,,A,${payload},0`;
  const message = new ggencoder.AisDecode(`!${sentence}*${calculateChecksum(sentence)}`);
  if (!message.valid) return 'rejected';
  return {
    mmsi: message.mmsi,
    lat: roundDegrees(message.lat),
    lon: roundDegrees(message.lon),
    sog_knots: message.sog,
    cog_deg: message.cog,
    heading_deg: message.hdg,
    reportedAtMs,
  };
}

/** The report's time is the tag block's `c:` value, or else `receivedAtMs`. */
export function parseNmeaLine(line: string, receivedAtMs: number): ParseResult {
  const [, tagBlock = '', tagChecksum, sentence, checksum] = LINE.exec(line.trim()) ?? [];
  if (!sentence || calculateChecksum(sentence) !== checksum?.toUpperCase()) return 'rejected';
  if (tagChecksum && calculateChecksum(tagBlock) !== tagChecksum.toUpperCase()) return 'rejected';
  if (!AIS_SENTENCE_TYPE.test(sentence)) return 'ignored';

  const [, fragmentCount, fragmentNumber, payload] = AIS_SENTENCE.exec(sentence) ?? [];
  if (payload === undefined) return 'rejected';
  const payloadLength = POSITION_PAYLOAD_LENGTHS[payload.charAt(0)];
  if (fragmentNumber !== '1' || !payloadLength) return 'ignored';
  // ggencoder would decode a truncated payload to a wrong position.
  if (payload.length < (fragmentCount === '1' ? payloadLength : POSITION_FIELDS_LENGTH)) {
    return 'rejected';
  }

  const tagTime = TAG_BLOCK_TIME.exec(tagBlock)?.[1];
  return decodePositionPayload(payload, tagTime ? toEpochMs(Number(tagTime)) : receivedAtMs);
}
