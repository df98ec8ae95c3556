import type { AisReport } from '@towboard/domain';

// Decodes the six position fields without a library. ggencoder, the established AIS decoder on npm,
// runs its self-test when it is bundled, as this server is.

/** A message type's payload length in characters, and the bit offsets of its fields. */
export interface PayloadLayout {
  length: number;
  speed: number;
  lon: number;
  lat: number;
  course: number;
  heading: number;
}

const CLASS_A: PayloadLayout = {
  length: 28,
  speed: 50,
  lon: 61,
  lat: 89,
  course: 116,
  heading: 128,
};
const CLASS_B: PayloadLayout = {
  length: 28,
  speed: 46,
  lon: 57,
  lat: 85,
  course: 112,
  heading: 124,
};

const LAYOUTS_BY_MESSAGE_TYPE: Record<number, PayloadLayout> = {
  1: CLASS_A,
  2: CLASS_A,
  3: CLASS_A,
  18: CLASS_B,
  19: { ...CLASS_B, length: 52 },
};

/** Every field of a layout lies within this many characters. */
export const POSITION_FIELDS_LENGTH = 23;

const BITS_PER_CHARACTER = 6;
const UNITS_PER_DEGREE = 600_000;

/** The characters "0" to "W" stand for 0 to 39, and "`" to "w" for 40 to 63. */
function readUnsigned(payload: string, offset: number, bitCount: number): number {
  let value = 0;
  for (let bitIndex = offset; bitIndex < offset + bitCount; bitIndex += 1) {
    const code = payload.charCodeAt(Math.floor(bitIndex / BITS_PER_CHARACTER));
    const sextet = code < 96 ? code - 48 : code - 56;
    value = value * 2 + ((sextet >> (5 - (bitIndex % BITS_PER_CHARACTER))) & 1);
  }
  return value;
}

/** Rounds to 6 decimals: further digits are below the resolution of AIS, and would not compress. */
function readDegrees(payload: string, offset: number, bitCount: number): number {
  const unsigned = readUnsigned(payload, offset, bitCount);
  const signed = unsigned < 2 ** (bitCount - 1) ? unsigned : unsigned - 2 ** bitCount;
  return Math.round((signed / UNITS_PER_DEGREE) * 1e6) / 1e6;
}

/** Undefined for a message type without a vessel's position. */
export function getPayloadLayout(payload: string): PayloadLayout | undefined {
  return LAYOUTS_BY_MESSAGE_TYPE[readUnsigned(payload, 0, 6)];
}

export function decodePositionPayload(
  payload: string,
  layout: PayloadLayout,
  reportedAtMs: number,
): AisReport {
  return {
    mmsi: String(readUnsigned(payload, 8, 30)).padStart(9, '0'),
    lat: readDegrees(payload, layout.lat, 27),
    lon: readDegrees(payload, layout.lon, 28),
    sog_knots: readUnsigned(payload, layout.speed, 10) / 10,
    cog_deg: readUnsigned(payload, layout.course, 12) / 10,
    heading_deg: readUnsigned(payload, layout.heading, 9),
    reportedAtMs,
  };
}
