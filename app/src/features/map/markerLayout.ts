import {
  CAPTION_SIDES,
  type FleetMarker,
  isSilentVesselMarker,
  type MarkerAppearance,
} from './markers';
import {
  BODY_HEIGHT,
  getBodyWidth,
  getCaptionOffset,
  getCaptionSize,
  type Size,
} from './markerSizes';
import { type Point, projectCoordinate, unprojectPoint } from './projection';

/** Tried in order, in units of `BODY_HEIGHT`. A marker that fits at none is not moved. */
const OFFSETS = [
  [0, -0.5],
  [0, 0.5],
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
  [1, -1],
  [-1, -1],
  [-1.5, 0],
  [1.5, 0],
  [0, -1.5],
  [-2, 0],
  [2, 0],
  [-2, -1],
  [2, -1],
  [0, -2],
  [-1, -2],
  [1, -2],
] as const;

interface Rectangle extends Size, Point {}

function getBodyRectangle(appearance: MarkerAppearance, centre: Point): Rectangle {
  return { ...centre, width: getBodyWidth(appearance), height: BODY_HEIGHT };
}

function getCaptionRectangle(appearance: MarkerAppearance, { x, y }: Point): Rectangle {
  const { width, height } = getCaptionSize(appearance);
  const offset = getCaptionOffset(appearance);
  if (appearance.captionSide === 'below') return { x, y: y + offset + height / 2, width, height };
  const direction = appearance.captionSide === 'right' ? 1 : -1;
  return { x: x + direction * (offset + width / 2), y, width, height };
}

function isOverlapping(left: Rectangle, right: Rectangle): boolean {
  return (
    2 * Math.abs(left.y - right.y) < left.height + right.height &&
    2 * Math.abs(left.x - right.x) < left.width + right.width
  );
}

/**
 * Markers of different layers never merge, so they can coincide. In the order of `markers`, each
 * moves beside the earlier ones, and then puts its captions on a side that has room, if any.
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

    return {
      marker: body === preferred ? marker : { ...marker, coordinate: unprojectPoint(body, zoom) },
      body,
    };
  });

  return placedMarkers.map(({ marker, body }) => {
    if (marker.appearance.captions.length === 0) return marker;
    for (const captionSide of CAPTION_SIDES) {
      const appearance = { ...marker.appearance, captionSide };
      const caption = getCaptionRectangle(appearance, body);
      if (!isFree(caption)) continue;
      occupied.push(caption);
      return { ...marker, appearance };
    }
    if (isSilentVesselMarker(marker.appearance)) return marker;
    return { ...marker, appearance: { ...marker.appearance, captions: [] } };
  });
}
