import { clampNumber, type Coordinate, RADIANS_PER_DEGREE } from '@towboard/domain';

const TILE_SIZE_DP = 256;

/** Web Mercator, in dp from the equator and the prime meridian. `y` increases southward. */
export interface Point {
  x: number;
  y: number;
}

export function getWorldSizeDp(zoom: number): number {
  return TILE_SIZE_DP * 2 ** zoom;
}

function getWorldRadiusDp(zoom: number): number {
  return getWorldSizeDp(zoom) / (2 * Math.PI);
}

export function projectCoordinate({ lat, lon }: Coordinate, zoom: number): Point {
  const radius = getWorldRadiusDp(zoom);
  return {
    x: radius * lon * RADIANS_PER_DEGREE,
    y: -radius * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Coordinate {
  const radius = getWorldRadiusDp(zoom);
  return {
    lat: Math.atan(Math.sinh(-y / radius)) / RADIANS_PER_DEGREE,
    lon: clampNumber(x / radius / RADIANS_PER_DEGREE, -180, 180),
  };
}
