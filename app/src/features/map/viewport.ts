import {
  type Bounds,
  clampNumber,
  type Coordinate,
  getBounds,
  MILES_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@towboard/domain';

import { getWorldSizeDp, projectCoordinate, unprojectPoint } from './projection';

export interface Viewport {
  bounds: Bounds;
  /** The Web Mercator zoom level, rounded down to a step so that a pan does not change it. */
  zoom: number;
}

export const MAX_NATIVE_MARKER_COUNT = 150;

const MAX_ZOOM = 20;
const ZOOM_STEP = 0.5;

/** The Mississippi River system, shown until the fleet has a position. */
export const DEFAULT_BOUNDS: Bounds = { west: -96, south: 28.5, east: -82, north: 45 };

/** About three miles: a vessel with the river around it. */
const DEFAULT_MIN_SPAN_DEGREES = 0.05;

/** Keeps the markers at the edge, and their captions, inside a map that has no controls. */
const FRAME_MARGIN_RATIO = 0.33;

export function createViewport(bounds: Bounds, widthDp: number): Viewport {
  const exactZoom = Math.log2((360 * widthDp) / (getWorldSizeDp(0) * (bounds.east - bounds.west)));
  const zoom = Math.floor(exactZoom / ZOOM_STEP) * ZOOM_STEP;
  return { bounds, zoom: clampNumber(zoom, 0, MAX_ZOOM) };
}

function expandBounds(bounds: Bounds, marginRatio: number, minSpanDegrees = 0): Bounds {
  function getMargin(span: number): number {
    return Math.max(span * marginRatio, (minSpanDegrees - span) / 2);
  }

  const lonMargin = getMargin(bounds.east - bounds.west);
  const latMargin = getMargin(bounds.north - bounds.south);
  return {
    west: Math.max(bounds.west - lonMargin, -180),
    east: Math.min(bounds.east + lonMargin, 180),
    south: Math.max(bounds.south - latMargin, -90),
    north: Math.min(bounds.north + latMargin, 90),
  };
}

/** Bounds that show all of `coordinates` with a margin. */
export function frameCoordinates(
  coordinates: readonly Coordinate[],
  minSpanDegrees = DEFAULT_MIN_SPAN_DEGREES,
): Bounds {
  const bounds = getBounds(coordinates);
  return bounds ? expandBounds(bounds, FRAME_MARGIN_RATIO, minSpanDegrees) : DEFAULT_BOUNDS;
}

/** What lies just outside the viewport is mounted too, so that a short pan shows no gap. */
export function getMountedBounds({ bounds }: Viewport): Bounds {
  return expandBounds(bounds, 0.25);
}

export function getMilesPerDp({ bounds, zoom }: Viewport): number {
  const lonScale = Math.cos(((bounds.south + bounds.north) / 2) * RADIANS_PER_DEGREE);
  return (360 * MILES_PER_DEGREE * lonScale) / getWorldSizeDp(zoom);
}

/** A map's size, and the margins that its controls cover, in dp. */
export interface MapFrame {
  width: number;
  height: number;
  top: number;
  bottom: number;
  side: number;
}

/** The bounds of the whole map when `coordinates` fill the part of `frame` inside its margins. */
export function fitCoordinates(
  coordinates: readonly Coordinate[],
  frame: MapFrame,
  minSpanDegrees = DEFAULT_MIN_SPAN_DEGREES,
): Bounds {
  const bounds = getBounds(coordinates);
  if (!bounds) return DEFAULT_BOUNDS;
  const { west, south, east, north } = expandBounds(bounds, 0, minSpanDegrees);
  const topLeft = projectCoordinate({ lat: north, lon: west }, 0);
  const bottomRight = projectCoordinate({ lat: south, lon: east }, 0);
  const freeHeight = Math.max(frame.height - frame.top - frame.bottom, frame.height / 8);
  const scale = Math.max(
    (bottomRight.x - topLeft.x) / (frame.width - 2 * frame.side),
    (bottomRight.y - topLeft.y) / freeHeight,
  );
  const x = (topLeft.x + bottomRight.x - frame.width * scale) / 2;
  const y = (topLeft.y + bottomRight.y - freeHeight * scale) / 2 - frame.top * scale;
  const northWest = unprojectPoint({ x, y }, 0);
  const southEast = unprojectPoint({ x: x + frame.width * scale, y: y + frame.height * scale }, 0);
  return { west: northWest.lon, south: southEast.lat, east: southEast.lon, north: northWest.lat };
}
