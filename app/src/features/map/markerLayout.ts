import { type FleetMarker, isSilentVesselMarker, type MarkerAppearance } from './markers';
import {
  BODY_HEIGHT,
  getBodyWidth,
  getCaptionOffset,
  getCaptionSize,
  type Size,
} from './markerSizes';
import { type Point, projectCoordinate, unprojectPoint } from './projection';

/** Tried in order, in units of `BODY_HEIGHT`. A marker that fits at none stays in place. */
const OFFSETS = [
  [0, -0.5],
  [0, 0.5],
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
  [0, -1.5],
  [0, 1.5],
  [0, -2],
  [0, 2],
] as const;

interface Rectangle extends Size, Point {}

function getBodyRectangle(appearance: MarkerAppearance, centre: Point): Rectangle {
  return { ...centre, width: getBodyWidth(appearance), height: BODY_HEIGHT };
}

function getCaptionRectangle(appearance: MarkerAppearance, { x, y }: Point): Rectangle {
  const size = getCaptionSize(appearance);
  return { ...size, x, y: y + getCaptionOffset(appearance) + size.height / 2 };
}

function isOverlapping(left: Rectangle, right: Rectangle): boolean {
  return (
    2 * Math.abs(left.y - right.y) < left.height + right.height &&
    2 * Math.abs(left.x - right.x) < left.width + right.width
  );
}

/**
 * Markers of different layers never merge, so they can coincide. In the order of `markers`, each
 * moves beside the earlier ones, and then keeps its captions only where there is room for them.
 * A silent vessel always keeps its name.
 */
export function layOutMarkers(markers: readonly FleetMarker[], zoom: number): FleetMarker[] {
  const occupied: Rectangle[] = [];

  function isFree(rectangle: Rectangle): boolean {
    return !occupied.some(other => isOverlapping(rectangle, other));
  }

  function findFreeRectangle(preferred: Rectangle): Rectangle {
    if (isFree(preferred)) return preferred;
    const { x, y, width, height } = preferred;
    for (const [column, row] of OFFSETS) {
      const moved = { x: x + column * BODY_HEIGHT, y: y + row * BODY_HEIGHT, width, height };
      if (isFree(moved)) return moved;
    }
    return preferred;
  }

  const placedMarkers = markers.map(marker => {
    const { appearance } = marker;
    const preferred = getBodyRectangle(appearance, projectCoordinate(marker.coordinate, zoom));
    const body = findFreeRectangle(preferred);
    occupied.push(body);
    if (isSilentVesselMarker(appearance)) occupied.push(getCaptionRectangle(appearance, body));
    return {
      marker: body === preferred ? marker : { ...marker, coordinate: unprojectPoint(body, zoom) },
      body,
    };
  });

  return placedMarkers.map(({ marker, body }) => {
    if (isSilentVesselMarker(marker.appearance)) return marker;
    const caption = getCaptionRectangle(marker.appearance, body);
    if (!isFree(caption)) return { ...marker, appearance: { ...marker.appearance, captions: [] } };
    occupied.push(caption);
    return marker;
  });
}
