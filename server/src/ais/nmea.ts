import { type AisReport, SECOND_MS } from '@towboard/domain';

import { decodePositionPayload, getPayloadLayout, POSITION_FIELDS_LENGTH } from './positionPayload';

/** `ignored` is readable but holds no position; `rejected` is unreadable or out of range. */
export type ParseResult = AisReport | 'ignored' | 'rejected';

export const LINE_BREAK = /[\r\n]+/;

/** An optional `\tag block*checksum\`, the sentence and its checksum. Anything after is dropped. */
const LINE = /^(?:\\([^\\*]*)(?:\*([\dA-F]{2}))?\\)?[!$]([^*]+)\*([\dA-F]{2})/i;
const AIS_SENTENCE = /^..VD[MO],(\d),(\d),[^,]*,[^,]*,([0-W`-w]*),\d?$/;
const AIS_SENTENCE_TYPE = /^..VD[MO]/;
const TAG_BLOCK_TIME = /(?:^|,)c:([^,]*)/;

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

/** The report's time is the tag block's `c:` value, or else `receivedAtMs`. */
export function parseNmeaLine(line: string, receivedAtMs: number): ParseResult {
  const [, tagBlock = '', tagChecksum, sentence, checksum] = LINE.exec(line.trim()) ?? [];
  if (!sentence || calculateChecksum(sentence) !== checksum?.toUpperCase()) return 'rejected';
  if (tagChecksum && calculateChecksum(tagBlock) !== tagChecksum.toUpperCase()) return 'rejected';
  if (!AIS_SENTENCE_TYPE.test(sentence)) return 'ignored';

  const [, fragmentCount, fragmentNumber, payload] = AIS_SENTENCE.exec(sentence) ?? [];
  if (payload === undefined) return 'rejected';
  const layout = getPayloadLayout(payload);
  if (fragmentNumber !== '1' || !layout) return 'ignored';
  // A truncated payload would decode to a wrong position.
  if (payload.length < (fragmentCount === '1' ? layout.length : POSITION_FIELDS_LENGTH)) {
    return 'rejected';
  }

  const tagTime = TAG_BLOCK_TIME.exec(tagBlock)?.[1];
  return decodePositionPayload(
    payload,
    layout,
    tagTime ? toEpochMs(Number(tagTime)) : receivedAtMs,
  );
}
