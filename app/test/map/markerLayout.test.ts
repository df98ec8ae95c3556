import { layOutMarkers } from '../../src/features/map/markerLayout';
import { BODY_HEIGHT } from '../../src/features/map/markerSizes';
import { projectCoordinate, unprojectPoint } from '../../src/features/map/projection';

const ZOOM = 8;

/** `x` and `y` are in dp. `y` increases southward. */
function buildVesselMarker(name, y, freshness = 'fresh', x = 0) {
  return {
    coordinate: unprojectPoint({ x, y }, ZOOM),
    appearance: {
      shape: 'vessel',
      freshnessCounts: { fresh: 0, stale: 0, lost: 0, [freshness]: 1 },
      bargeCount: 0,
      captions: [name],
      captionSide: 'below',
      courseDegrees: null,
    },
  };
}

function layOutSurroundedMarker(freshness) {
  const markers = [
    buildVesselMarker('Alton', 0, freshness),
    buildVesselMarker('Below', BODY_HEIGHT + 4),
    buildVesselMarker('Right', 0, 'fresh', 40),
    buildVesselMarker('Left', 0, 'fresh', -40),
  ];
  return layOutMarkers(markers, ZOOM)[0];
}

it('keeps the coordinates and captions of markers that do not overlap', () => {
  const markers = [buildVesselMarker('Alton', 0), buildVesselMarker('Cairo', 100)];

  expect(layOutMarkers(markers, ZOOM)).toEqual(markers);
});

it('offsets the second of two coincident markers by one body height', () => {
  const markers = [buildVesselMarker('Alton', 0), buildVesselMarker('Cairo', 0)];

  const [first, second] = layOutMarkers(markers, ZOOM);

  expect(first.coordinate).toEqual(markers[0].coordinate);
  expect(projectCoordinate(second.coordinate, ZOOM).y).toBeCloseTo(-BODY_HEIGHT);
});

it('puts a caption on the right when another marker is below', () => {
  const markers = [buildVesselMarker('Alton', 0), buildVesselMarker('Cairo', BODY_HEIGHT + 4)];

  const [first] = layOutMarkers(markers, ZOOM);

  expect(first.appearance).toMatchObject({ captions: ['Alton'], captionSide: 'right' });
});

it('removes a caption that overlaps a marker on every side', () => {
  expect(layOutSurroundedMarker('fresh').appearance.captions).toEqual([]);
});

it('keeps the caption of a silent vessel that has no free side', () => {
  expect(layOutSurroundedMarker('lost').appearance.captions).toEqual(['Alton']);
});
