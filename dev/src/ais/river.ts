import {
  type Coordinate,
  getDistanceMiles,
  type MileMarker,
  roundCoordinate,
} from '@towboard/domain';

/** Approximate points on the Mississippi, upstream from New Orleans to St. Louis. */
const RIVER_WAYPOINTS: Coordinate[] = [
  { lat: 29.95, lon: -90.058 }, // New Orleans
  { lat: 29.94, lon: -90.37 }, // Luling
  { lat: 30.05, lon: -90.56 }, // Reserve
  { lat: 30.0, lon: -90.82 }, // Convent
  { lat: 30.11, lon: -90.99 }, // Donaldsonville
  { lat: 30.3, lon: -91.22 }, // Plaquemine
  { lat: 30.44, lon: -91.197 }, // Baton Rouge
  { lat: 30.76, lon: -91.4 }, // St. Francisville
  { lat: 31.0, lon: -91.65 }, // Old River
  { lat: 31.56, lon: -91.42 }, // Natchez
  { lat: 32.31, lon: -90.91 }, // Vicksburg
  { lat: 32.8, lon: -91.16 }, // Lake Providence
  { lat: 33.29, lon: -91.15 }, // Greenville
  { lat: 33.85, lon: -91.07 }, // Rosedale
  { lat: 34.5, lon: -90.59 }, // Helena
  { lat: 35.13, lon: -90.075 }, // Memphis
  { lat: 35.68, lon: -89.93 }, // Osceola
  { lat: 36.2, lon: -89.64 }, // Caruthersville
  { lat: 36.58, lon: -89.53 }, // New Madrid
  { lat: 36.58, lon: -89.21 }, // Hickman
  { lat: 36.98, lon: -89.14 }, // Cairo
  { lat: 37.3, lon: -89.51 }, // Cape Girardeau
  { lat: 37.63, lon: -89.51 }, // Grand Tower
  { lat: 37.9, lon: -89.84 }, // Chester
  { lat: 38.23, lon: -90.36 }, // Crystal City
  { lat: 38.62, lon: -90.18 }, // St. Louis
];

const SEGMENTS = RIVER_WAYPOINTS.flatMap((from, index) => {
  const to = RIVER_WAYPOINTS[index + 1];
  return to ? { from, to, miles: getDistanceMiles(from, to) } : [];
});

const RIVER_LENGTH_MILES = SEGMENTS.reduce((sum, segment) => sum + segment.miles, 0);

const NEW_ORLEANS_MILE = 95;
const CAIRO_LATITUDE = 36.98;

const ROUND_TRIP_SEGMENTS = [
  ...SEGMENTS,
  ...SEGMENTS.map(({ from, to, miles }) => ({ from: to, to: from, miles })).reverse(),
];

/** Where a vessel is after `travelledMiles` of running up and down the river. */
export function getRiverPosition(travelledMiles: number): Coordinate & { courseDegrees: number } {
  let remainingMiles = travelledMiles % (2 * RIVER_LENGTH_MILES);
  for (const { from, to, miles } of ROUND_TRIP_SEGMENTS) {
    if (remainingMiles > miles) {
      remainingMiles -= miles;
      continue;
    }
    const northward = to.lat - from.lat;
    const eastward = to.lon - from.lon;
    const courseRadians = Math.atan2(eastward * Math.cos((from.lat * Math.PI) / 180), northward);
    return {
      lat: from.lat + (northward * remainingMiles) / miles,
      lon: from.lon + (eastward * remainingMiles) / miles,
      courseDegrees: ((courseRadians * 180) / Math.PI + 360) % 360,
    };
  }
  return getRiverPosition(0);
}

/** Stand-in markers, one for each mile of the simulator's route. They are not the real miles. */
export function generateMileMarkers(): MileMarker[] {
  const points = Array.from({ length: RIVER_LENGTH_MILES }, (_, index) =>
    roundCoordinate(getRiverPosition(index)),
  );
  const cairoIndex = points.findIndex(point => point.lat >= CAIRO_LATITUDE);
  return [
    ...points.slice(0, cairoIndex + 1).map((point, index) => ({
      ...point,
      river_name: 'MISSISSIPPI-LO',
      mile: NEW_ORLEANS_MILE + index,
    })),
    ...points
      .slice(cairoIndex)
      .map((point, mile) => ({ ...point, river_name: 'MISSISSIPPI-UP', mile })),
  ];
}
