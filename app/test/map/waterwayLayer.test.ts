import { buildMileMarkers } from '@towboard/dev/testing/builders';
import { createWaterwayIndex, encodeWaterways, getBounds } from '@towboard/domain';

import { createViewport } from '../../src/features/map/viewport';
import { buildWaterwayLayer } from '../../src/features/map/waterwayLayer';

function buildLayer(marginDegrees, markers = buildMileMarkers()) {
  const viewport = createViewport(getBounds([{ lat: 35, lon: -90 }], marginDegrees), 360);
  return buildWaterwayLayer(createWaterwayIndex(encodeWaterways(markers)), viewport);
}

function listPathMiles({ paths }) {
  return paths.map(path => path.coordinates.map(point => point.mile));
}

it('omits a waterway outside the viewport', () => {
  expect(buildLayer(0.2, buildMileMarkers({ lon: -89 }))).toEqual({ paths: [], labels: [] });
});

it('draws a reach as one path with every marker at a high zoom', () => {
  expect(listPathMiles(buildLayer(0.2))).toEqual([buildMileMarkers().map(marker => marker.mile)]);
});

it('does not draw across the gap between reaches', () => {
  const markers = buildMileMarkers().filter(({ mile }) => mile < 102 || mile > 138);

  expect(listPathMiles(buildLayer(0.2, markers))).toEqual([
    [100, 101],
    [139, 140],
  ]);
});

it('simplifies a path at a low zoom, and keeps its endpoints', () => {
  const [miles] = listPathMiles(buildLayer(5));

  expect(miles.length).toBeLessThan(12);
  expect([miles[0], miles.at(-1)]).toEqual([100, 140]);
});

it('labels the miles in the viewport at a high zoom', () => {
  expect(buildLayer(0.015).labels.map(label => label.text)).toEqual([
    'LMR 119',
    'LMR 120',
    'LMR 121',
  ]);
});

it('has no labels at a low zoom', () => {
  expect(buildLayer(5).labels).toEqual([]);
});
