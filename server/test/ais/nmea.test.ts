import { addTagBlock } from '@towboard/dev/ais/encodeNmea';

import { NmeaParser } from '../../src/ais/nmea';
import { calculateChecksum } from '../../src/ais/nmeaLine';

const RECEIVED_AT_MS = 1_800_000_000_000;
const CLASS_A_SENTENCE = '!AIVDM,1,1,,A,15Ntt0@00vISbebD6Rm7G5up0000,0*18';
const CLASS_A_PAYLOAD = CLASS_A_SENTENCE.split(',')[5];
const GATEHOUSE_LINE = addChecksum('$PGHP,1,2023,11,14,22,13,20,250,999,,9990001,1,18');

/** What gpsdecode 3.22 reads from each of the position sentences below. */
const EXPECTED_REPORT = {
  mmsi: '368000001',
  lat: 35.131233,
  lon: -90.075432,
  sog_knots: 6.2,
  cog_deg: 188.4,
  heading_deg: 190,
  reportedAtMs: RECEIVED_AT_MS,
};

function addChecksum(sentence) {
  return `${sentence}*${calculateChecksum(sentence.slice(1))}`;
}

function parseLastLine(lines) {
  const parser = new NmeaParser();
  return lines.map(line => parser.parseLine(line, RECEIVED_AT_MS)).at(-1);
}

it.each([
  ['type 1', CLASS_A_SENTENCE],
  ['type 3', '!AIVDM,1,1,,A,35Ntt0@00vISbebD6Rm7G5up0000,0*1A'],
  ['type 18', '!AIVDM,1,1,,A,B5Ntt0@0?VHrcJU1`eAmiON00000,0*30'],
  ['type 19', '!AIVDM,1,1,,A,C5Ntt0@0?VHrcJU1`eAmiON00000000000000000000000000000,0*31'],
  ['an own-ship report from another talker', addChecksum(`!BSVDO,1,1,,B,${CLASS_A_PAYLOAD},0`)],
  ['an empty channel field', addChecksum(`!AIVDM,1,1,,,${CLASS_A_PAYLOAD},0`)],
  ['station fields after the checksum', `${CLASS_A_SENTENCE},d-085,T00.12,r003669945`],
  ['a tag block without a time', addTagBlock('s:receiver', CLASS_A_SENTENCE)],
  [
    'the first fragment of a split report',
    addChecksum('!AIVDM,2,1,4,A,C5Ntt0@0?VHrcJU1`eAmiON0000000,0'),
  ],
])('decodes %s', (_description, line) => {
  expect(parseLastLine([line])).toEqual(EXPECTED_REPORT);
});

it.each([
  ['1700000000', 1_700_000_000_000],
  ['1700000000.250000', 1_700_000_000_250],
  ['1700000000250', 1_700_000_000_250],
])('reads the tag block time %s', (time, reportedAtMs) => {
  expect(parseLastLine([addTagBlock(`s:s0,c:${time}`, CLASS_A_SENTENCE)])).toMatchObject({
    reportedAtMs,
  });
});

it.each([
  ['a proprietary sentence', addChecksum('$PGHP,1,2027,1,7')],
  ['a base station report', addChecksum(`!AIVDM,1,1,,A,4${CLASS_A_PAYLOAD.slice(1)},0`)],
  [
    'a second fragment that looks like a position',
    addChecksum(`!AIVDM,2,2,4,A,${CLASS_A_PAYLOAD},0`),
  ],
])('ignores %s', (_description, line) => {
  expect(parseLastLine([line])).toBe('ignored');
});

it.each([
  ['a bad checksum', CLASS_A_SENTENCE.replace('*18', '*19'), 'bad_checksum'],
  [
    'a corrupted tag block',
    addTagBlock('c:1700000000', CLASS_A_SENTENCE).replace('c:17', 'c:16'),
    'bad_checksum',
  ],
  [
    'a truncated payload',
    addChecksum(`!AIVDM,1,1,,A,${CLASS_A_PAYLOAD.slice(0, 16)},0`),
    'truncated',
  ],
  ['text that is not NMEA', 'Welcome to the feed', 'unreadable'],
])('rejects %s', (_description, line, reason) => {
  expect(parseLastLine([line])).toBe(reason);
});

it.each([
  ['SENTENCE,1700000000250', '2023-11-14T22:13:20.250Z'],
  ['SENTENCE,r003669945,1700000000.25', '2023-11-14T22:13:20.250Z'],
  ['SENTENCE,2000000000', '2033-05-18T03:33:20Z'],
  ['SENTENCE,2023-11-14 22:13:20', '2023-11-14T22:13:20Z'],
  ['1700000000 SENTENCE', '2023-11-14T22:13:20Z'],
  ['2023-11-14T16:13:20-06:00 SENTENCE', '2023-11-14T22:13:20Z'],
  ['[20231114T221320.250Z] SENTENCE', '2023-11-14T22:13:20.250Z'],
  ['2023/11/14 22:13:20;SENTENCE', '2023-11-14T22:13:20Z'],
])("reads the logger's time in %s", (template, expectedTime) => {
  const report = parseLastLine([template.replace('SENTENCE', CLASS_A_SENTENCE)]);

  expect(report.reportedAtMs).toBe(Date.parse(expectedTime));
});

it("prefers the tag block's time to the logger's", () => {
  const report = parseLastLine([addTagBlock('c:1700000000', `${CLASS_A_SENTENCE},1700000500`)]);

  expect(report.reportedAtMs).toBe(1_700_000_000_000);
});

it('reads the time of its own group when IEC 62320-1 groups interleave', () => {
  const report = parseLastLine([
    addTagBlock('1G2:7,c:1700000000', ''),
    addTagBlock('1G2:8,c:1700000500', ''),
    addTagBlock('2G2:7', CLASS_A_SENTENCE),
  ]);

  expect(report.reportedAtMs).toBe(1_700_000_000_000);
});

it('applies a Gatehouse time to one sentence only', () => {
  const report = parseLastLine([GATEHOUSE_LINE, CLASS_A_SENTENCE, CLASS_A_SENTENCE]);

  expect(report.reportedAtMs).toBe(RECEIVED_AT_MS);
});

it.each([
  ['a date with an ambiguous day and month', [`03/04/2023 22:13:20 ${CLASS_A_SENTENCE}`]],
  ['an unparsable tag block time', [addTagBlock('c:noon', CLASS_A_SENTENCE)]],
  ['a corrupted Gatehouse line', [GATEHOUSE_LINE.replace('2023', '2024'), CLASS_A_SENTENCE]],
  ['a group without its first line', [addTagBlock('g:2-2-7', CLASS_A_SENTENCE)]],
  [
    'a reused group id without its first line',
    [
      addTagBlock('g:1-2-7,c:1700000000', ''),
      addTagBlock('g:2-2-7', CLASS_A_SENTENCE),
      addTagBlock('g:2-2-7', CLASS_A_SENTENCE),
    ],
  ],
])('returns an invalid time for %s', (_description, lines) => {
  expect(parseLastLine(lines).reportedAtMs).toBeNaN();
});
