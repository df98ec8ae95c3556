import { type Coordinate, coordinateSchema } from '@towboard/domain';

const DEGREES = String.raw`([+-]?\d{1,3}(?:\.\d+)?)\s*°?`;
const COORDINATE = new RegExp(String.raw`^${DEGREES}\s*([NS])?[,\s]+${DEGREES}\s*([EW])?$`, 'i');

function applyHemisphere(degrees: string | undefined, hemisphere = ''): number {
  return /[SW]/i.test(hemisphere) ? -Math.abs(Number(degrees)) : Number(degrees);
}

/** Reads decimal degrees, such as "29.943, -90.314" or "29.943° N 90.314° W". */
export function parseCoordinate(text: string): Coordinate | undefined {
  const [, lat, northOrSouth, lon, eastOrWest] =
    COORDINATE.exec(text.trim().replace(/[−–]/g, '-')) ?? [];
  return coordinateSchema.safeParse({
    lat: applyHemisphere(lat, northOrSouth),
    lon: applyHemisphere(lon, eastOrWest),
  }).data;
}
