import {
  containsCoordinate,
  type Coordinate,
  intersectsBounds,
  type MilePoint,
  type Section,
  type WaterwayIndex,
} from '@towboard/domain';

import { getMilesPerDp, getMountedBounds, type Viewport } from './viewport';

const MIN_POINT_SPACING_DP = 4;
const MIN_LABEL_SPACING_DP = 90;
const LABEL_INTERVALS_MILES = [1, 2, 5, 10, 20];
const MAX_LABEL_COUNT = 30;

interface WaterwayPath {
  id: string;
  coordinates: MilePoint[];
}

export interface MileLabel {
  text: string;
  coordinate: Coordinate;
}

interface WaterwayLayer {
  paths: WaterwayPath[];
  labels: MileLabel[];
}

/** Joins consecutive sections, with one point of every `stride`. Markers are about a mile apart. */
function buildPaths(sections: Section[], stride: number): WaterwayPath[] {
  const paths: WaterwayPath[] = [];
  for (const { waterway, points } of sections) {
    const keptPoints = points.filter(
      (_, index) => index % stride === 0 || index === points.length - 1,
    );
    const path = paths.at(-1);
    if (path && path.coordinates.at(-1) === points[0]) {
      path.coordinates.push(...keptPoints.slice(1));
    } else paths.push({ id: `${waterway.name} ${paths.length}`, coordinates: keptPoints });
  }
  return paths.filter(path => path.coordinates.length > 1);
}

/** Empty when the zoom is too low for the longest interval. */
function buildLabels(sections: Section[], viewport: Viewport): MileLabel[] {
  const interval = LABEL_INTERVALS_MILES.find(
    miles => miles >= MIN_LABEL_SPACING_DP * getMilesPerDp(viewport),
  );
  if (!interval) return [];
  const labels = new Map<string, MileLabel>();
  for (const { waterway, points } of sections) {
    for (const point of points) {
      if (point.mile % interval !== 0 || !containsCoordinate(viewport.bounds, point)) continue;
      const text = `${waterway.label} ${point.mile}`;
      labels.set(text, { text, coordinate: point });
    }
  }
  return [...labels.values()].slice(0, MAX_LABEL_COUNT);
}

/** The waterways in view, simplified for the zoom. */
export function buildWaterwayLayer(index: WaterwayIndex, viewport: Viewport): WaterwayLayer {
  const mountedBounds = getMountedBounds(viewport);
  const stride = Math.ceil(MIN_POINT_SPACING_DP * getMilesPerDp(viewport));
  const sections = index.sections.filter(
    ({ waterway, bounds }) =>
      waterway.lengthMiles >= stride && intersectsBounds(bounds, mountedBounds),
  );
  return { paths: buildPaths(sections, stride), labels: buildLabels(sections, viewport) };
}
