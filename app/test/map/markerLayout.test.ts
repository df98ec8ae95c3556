import { layOutMarkers } from '../../src/features/map/markerLayout';
import { BODY_HEIGHT } from '../../src/features/map/markerSizes';
import { projectCoordinate, unprojectPoint } from '../../src/features/map/projection';

const ZOOM = 8;

/** `y` is in dp and increases southward. */
function buildVesselMarker(name, y, freshness = 'fresh') {
  return {
    coordinate: unprojectPoint({ x: 0, y }, ZOOM),
    appearance: {
      shape: 'vessel',
      freshnessCounts: { fresh: 0, stale: 0, lost: 0, [freshness]: 1 },
      bargeCount: 0,
      captions: [name],
      courseDegrees: null,
    },
  };
}

function listCaptions(markers) {
  return layOutMarkers(markers, ZOOM).map(marker => marker.appearance.captions);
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

it('removes a caption that would overlap another marker', () => {
  const markers = [buildVesselMarker('Alton', 0), buildVesselMarker('Cairo', BODY_HEIGHT + 4)];

  expect(listCaptions(markers)).toEqual([[], ['Cairo']]);
});

it('keeps the caption of a silent vessel next to another marker', () => {
  const markers = [
    buildVesselMarker('Alton', 0, 'lost'),
    buildVesselMarker('Cairo', BODY_HEIGHT + 4),
  ];

  expect(listCaptions(markers)).toEqual([['Alton'], ['Cairo']]);
});
