import { findLoggedTime, parseFeedTime } from './feedTimes';
import { splitNmeaLine } from './nmeaLine';
import type { ParseResult } from './parseResult';
import { decodePositionPayload, getPayloadLayout, POSITION_FIELDS_LENGTH } from './positionPayload';

/** Some receivers add fields after the fill bits. */
const AIS_SENTENCE = /^..VD[MO],(\d),(\d),[^,]*,[^,]*,([0-W`-w]*),\d?(?:,|$)/;
const AIS_SENTENCE_TYPE = /^..VD[MO]/;
const TIME_TAG = /,c:([^,]+)/;
/** "g:1-2-42" in NMEA 4.10 and "1G2:42" in IEC 62320-1 both mean line 1 of 2 in group 42. */
const GROUP_TAG = /,(?:g:)?(\d+)[-G](\d+)[-:](\w+)/;
/** A Gatehouse line gives the time of the next sentence. */
const GATEHOUSE_PREFIX = 'PGHP,1,';

const MAX_GROUP_COUNT = 1000;

function parseGatehouseTime(sentence: string): number {
  const [year = NaN, month = NaN, day, hour, minute, second, millisecond] = sentence
    .slice(GATEHOUSE_PREFIX.length)
    .split(',')
    .map(Number);
  return Date.UTC(year, month - 1, day, hour, minute, second, millisecond);
}

function parseAisSentence(sentence: string, timeMs: number): ParseResult {
  const [, fragmentCount, fragmentNumber, payload] = AIS_SENTENCE.exec(sentence) ?? [];
  if (payload === undefined) return 'unreadable';
  const layout = getPayloadLayout(payload);
  if (fragmentNumber !== '1' || !layout) return 'ignored';
  // A truncated payload would decode to a wrong position.
  if (payload.length < (fragmentCount === '1' ? layout.length : POSITION_FIELDS_LENGTH)) {
    return 'truncated';
  }
  return decodePositionPayload(payload, layout, timeMs);
}

/** Parses the lines of one source in order, because a sentence's time can be on an earlier line. */
export class NmeaParser {
  private readonly groupTimes = new Map<string, number | undefined>();
  /** NaN after a damaged Gatehouse line, so that its sentence is rejected and not dated now. */
  private gatehouseTimeMs: number | undefined;

  /** `defaultTimeMs` applies when the source gives no time. */
  parseLine(text: string, defaultTimeMs: number): ParseResult {
    const line = splitNmeaLine(text.trim());
    if (typeof line === 'string') {
      this.gatehouseTimeMs = text.includes(GATEHOUSE_PREFIX) ? NaN : undefined;
      return line;
    }
    const { tags, sentence, loggerText } = line;
    const tagTimeMs = this.readTagTime(tags);
    if (sentence.startsWith(GATEHOUSE_PREFIX)) this.gatehouseTimeMs = parseGatehouseTime(sentence);
    if (!AIS_SENTENCE_TYPE.test(sentence)) return 'ignored';

    const timeMs = tagTimeMs ?? this.gatehouseTimeMs ?? findLoggedTime(loggerText) ?? defaultTimeMs;
    this.gatehouseTimeMs = undefined;
    return parseAisSentence(sentence, timeMs);
  }

  /** The line's own time, or else its group's. NaN when the group's first line was lost. */
  private readTagTime(tags: string): number | undefined {
    const timeText = TIME_TAG.exec(tags)?.[1];
    const ownTimeMs = timeText === undefined ? undefined : parseFeedTime(timeText);
    const [, lineNumber, lineCount, groupId] = GROUP_TAG.exec(tags) ?? [];
    if (groupId === undefined) return ownTimeMs;
    if (lineNumber === '1' || ownTimeMs !== undefined) {
      if (this.groupTimes.size >= MAX_GROUP_COUNT) this.groupTimes.clear();
      this.groupTimes.set(groupId, ownTimeMs);
    }
    const timeMs = this.groupTimes.has(groupId) ? this.groupTimes.get(groupId) : NaN;
    // Feeds reuse a `groupId`, and its next group must not inherit `timeMs`.
    if (lineNumber === lineCount) this.groupTimes.delete(groupId);
    return timeMs;
  }
}
