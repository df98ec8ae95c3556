import {
  type Coordinate,
  MILES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  roundCoordinate,
} from './geography';
import { clampNumber } from './numbers';
import { getRiverDirection, type RiverDirection } from './waterwayNames';
import { listSectionsNear, type Section, type Waterway, type WaterwayIndex } from './waterways';

const MAX_RIVER_DISTANCE_MILES = 2;

/** Of two waterways whose distances differ by no more than this, the longer is chosen. */
const EQUAL_DISTANCE_MILES = 0.25;

/** Below this speed, the reported course does not show the direction of travel. */
export const MIN_MOVING_KNOTS = 1;

export interface RiverMile {
  waterway: Waterway;
  mile: number;
  /** From the located coordinate to the waterway's line. */
  distanceMiles: number;
  /** The bearing in which the miles increase. Null at a marker that is joined to no other. */
  bearingRadians: number | null;
}

/** Projects onto each segment in a plane centred on `coordinate`, in degrees of latitude. */
function projectOntoSection({ waterway, points }: Section, { lat, lon }: Coordinate): RiverMile {
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  let nearest: RiverMile = { waterway, mile: 0, distanceMiles: Infinity, bearingRadians: null };
  points.forEach((start, index) => {
    const end = points.length === 1 ? start : points[index + 1];
    if (!end) return;
    const startX = (start.lon - lon) * lonScale;
    const startY = start.lat - lat;
    const deltaX = (end.lon - start.lon) * lonScale;
    const deltaY = end.lat - start.lat;
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const fraction =
      squaredLength && clampNumber(-(startX * deltaX + startY * deltaY) / squaredLength, 0, 1);
    const distanceMiles =
      Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY) * MILES_PER_DEGREE;
    if (distanceMiles >= nearest.distanceMiles) return;
    const mile = start.mile + fraction * (end.mile - start.mile);
    nearest = {
      waterway,
      mile,
      distanceMiles,
      bearingRadians: squaredLength ? Math.atan2(deltaX, deltaY) : null,
    };
  });
  return nearest;
}

/** Null when no waterway is within `MAX_RIVER_DISTANCE_MILES`. */
export function findRiverMile(index: WaterwayIndex, coordinate: Coordinate): RiverMile | null {
  const projections = listSectionsNear(index, coordinate).map(section =>
    projectOntoSection(section, coordinate),
  );
  const minDistanceMiles = Math.min(...projections.map(projection => projection.distanceMiles));
  const maxDistanceMiles = Math.min(
    minDistanceMiles + EQUAL_DISTANCE_MILES,
    MAX_RIVER_DISTANCE_MILES,
  );
  const [best] = projections
    .filter(projection => projection.distanceMiles <= maxDistanceMiles)
    .sort(
      (left, right) =>
        right.waterway.lengthMiles - left.waterway.lengthMiles ||
        left.distanceMiles - right.distanceMiles,
    );
  return best ?? null;
}

export function getTravelDirection(
  { waterway, bearingRadians }: RiverMile,
  courseDegrees: number,
): RiverDirection | undefined {
  if (bearingRadians === null) return undefined;
  return getRiverDirection(
    waterway.name,
    Math.cos(courseDegrees * RADIANS_PER_DEGREE - bearingRadians) > 0,
  );
}

/** Undefined when `waterway` does not have `mile`. */
export function findMileCoordinate(waterway: Waterway, mile: number): Coordinate | undefined {
  for (const points of waterway.reaches) {
    const endIndex = points.findIndex(point => point.mile >= mile);
    const end = points[endIndex];
    const start = points[endIndex - 1];
    if (end?.mile === mile) return roundCoordinate(end);
    if (!start || !end) continue;
    const fraction = (mile - start.mile) / (end.mile - start.mile);
    return roundCoordinate({
      lat: start.lat + fraction * (end.lat - start.lat),
      lon: start.lon + fraction * (end.lon - start.lon),
    });
  }
  return undefined;
}

/** Rounds to the tenth of a mile that the trade uses. */
export function roundRiverMile(mile: number): number {
  return Math.round(mile * 10) / 10;
}

export function formatRiverMile({ waterway, mile }: RiverMile): string {
  return `${waterway.label} ${roundRiverMile(mile).toFixed(1)}`;
}
