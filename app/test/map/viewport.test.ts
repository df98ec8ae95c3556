import { projectCoordinate } from '../../src/features/map/projection';
import { DEFAULT_BOUNDS, fitCoordinates } from '../../src/features/map/viewport';

const FRAME = { width: 360, height: 700, top: 180, bottom: 150, side: 56 };

/** The points of the fitted `coordinates`, in dp from the top left corner of `FRAME`. */
function listScreenPoints(coordinates) {
  const { west, north, east } = fitCoordinates(coordinates, FRAME);
  const origin = projectCoordinate({ lat: north, lon: west }, 0);
  const scale = FRAME.width / (projectCoordinate({ lat: north, lon: east }, 0).x - origin.x);
  return coordinates.map(coordinate => {
    const { x, y } = projectCoordinate(coordinate, 0);
    return { x: Math.round((x - origin.x) * scale), y: Math.round((y - origin.y) * scale) };
  });
}

it('fits a north-south fleet between the top and bottom margins', () => {
  expect(
    listScreenPoints([
      { lat: 44, lon: -90 },
      { lat: 30, lon: -90 },
    ]),
  ).toEqual([
    { x: 180, y: FRAME.top },
    { x: 180, y: FRAME.height - FRAME.bottom },
  ]);
});

it('fits an east-west fleet between the side margins', () => {
  expect(
    listScreenPoints([
      { lat: 30, lon: -95 },
      { lat: 30, lon: -85 },
    ]),
  ).toEqual([
    { x: FRAME.side, y: 365 },
    { x: FRAME.width - FRAME.side, y: 365 },
  ]);
});

it('centres a single coordinate inside the margins', () => {
  expect(listScreenPoints([{ lat: 35, lon: -90 }])).toEqual([{ x: 180, y: 365 }]);
});

it('returns the default bounds without coordinates', () => {
  expect(fitCoordinates([], FRAME)).toBe(DEFAULT_BOUNDS);
});
