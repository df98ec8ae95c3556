import { addTagBlock } from '@towboard/dev/ais/encodeNmea';

import { parseNmeaLine } from '../../src/ais/nmea';
import { calculateChecksum } from '../../src/ais/nmeaLine';

const RECEIVED_AT_MS = 1_800_000_000_000;
const CLASS_A_SENTENCE = '!AIVDM,1,1,,A,15Ntt0@00vISbebD6Rm7G5up0000,0*18';
const CLASS_A_PAYLOAD = CLASS_A_SENTENCE.split(',')[5];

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

it.each([
  ['type 1', CLASS_A_SENTENCE],
  ['type 3', '!AIVDM,1,1,,A,35Ntt0@00vISbebD6Rm7G5up0000,0*1A'],
  ['type 18', '!AIVDM,1,1,,A,B5Ntt0@0?VHrcJU1`eAmiON00000,0*30'],
  ['type 19', '!AIVDM,1,1,,A,C5Ntt0@0?VHrcJU1`eAmiON00000000000000000000000000000,0*31'],
  ['an own-ship report from another talker', addChecksum(`!BSVDO,1,1,,B,${CLASS_A_PAYLOAD},0`)],
  ['an empty channel field', addChecksum(`!AIVDM,1,1,,,${CLASS_A_PAYLOAD},0`)],
  ['text after the checksum', `${CLASS_A_SENTENCE},1276256770`],
  ['a tag block without a time', addTagBlock('s:receiver', CLASS_A_SENTENCE)],
  [
    'the first fragment of a split report',
    addChecksum('!AIVDM,2,1,4,A,C5Ntt0@0?VHrcJU1`eAmiON0000000,0'),
  ],
])('decodes %s', (_description, line) => {
  expect(parseNmeaLine(line, RECEIVED_AT_MS)).toEqual(EXPECTED_REPORT);
});

it.each([
  ['1700000000', 1_700_000_000_000],
  ['1700000000.250000', 1_700_000_000_250],
  ['1700000000250', 1_700_000_000_250],
])('reads the tag block time %s', (time, reportedAtMs) => {
  expect(
    parseNmeaLine(addTagBlock(`s:s0,c:${time}`, CLASS_A_SENTENCE), RECEIVED_AT_MS),
  ).toMatchObject({ reportedAtMs });
});

it.each([
  ['a proprietary sentence', addChecksum('$PGHP,1,2027,1,7')],
  ['a base station report', addChecksum(`!AIVDM,1,1,,A,4${CLASS_A_PAYLOAD.slice(1)},0`)],
  [
    'a second fragment that looks like a position',
    addChecksum(`!AIVDM,2,2,4,A,${CLASS_A_PAYLOAD},0`),
  ],
])('ignores %s', (_description, line) => {
  expect(parseNmeaLine(line, RECEIVED_AT_MS)).toBe('ignored');
});

it.each([
  ['a bad checksum', CLASS_A_SENTENCE.replace('*18', '*19')],
  ['a corrupted tag block', addTagBlock('c:1700000000', CLASS_A_SENTENCE).replace('c:17', 'c:16')],
  ['a truncated payload', addChecksum(`!AIVDM,1,1,,A,${CLASS_A_PAYLOAD.slice(0, 16)},0`)],
  ['text that is not NMEA', 'Welcome to the feed'],
])('rejects %s', (_description, line) => {
  expect(parseNmeaLine(line, RECEIVED_AT_MS)).toBe('rejected');
});
