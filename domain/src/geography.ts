import { z } from 'zod';

export interface Coordinate {
  lat: number;
  lon: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const MILES_PER_NAUTICAL_MILE = 1.15078;

const EARTH_RADIUS_MILES = 3958.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const MILES_PER_DEGREE = EARTH_RADIUS_MILES * RADIANS_PER_DEGREE;

/** Rounds to five decimals, which is about one metre. */
export function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) };
}

export function containsCoordinate(bounds: Bounds, { lat, lon }: Coordinate): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

export function intersectsBounds(left: Bounds, right: Bounds): boolean {
  return (
    left.south <= right.north &&
    left.north >= right.south &&
    left.west <= right.east &&
    left.east >= right.west
  );
}

/** Great-circle distance in statute miles, the unit of the inland rivers. */
export function getDistanceMiles(from: Coordinate, to: Coordinate): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((toLat - fromLat) / 2) ** 2 +
    Math.cos(fromLat) * Math.cos(toLat) * Math.sin(lonDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(haversine));
}

/** The smallest bounds with `marginDegrees` around `coordinates`, or null when there are none. */
export function getBounds(coordinates: readonly Coordinate[], marginDegrees = 0): Bounds | null {
  if (coordinates.length === 0) return null;
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  coordinates.forEach(({ lat, lon }) => {
    if (lon - marginDegrees < bounds.west) bounds.west = lon - marginDegrees;
    if (lon + marginDegrees > bounds.east) bounds.east = lon + marginDegrees;
    if (lat - marginDegrees < bounds.south) bounds.south = lat - marginDegrees;
    if (lat + marginDegrees > bounds.north) bounds.north = lat + marginDegrees;
  });
  return bounds;
}
