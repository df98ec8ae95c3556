import {
  buildAssignment,
  buildBarges,
  buildRelease,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';

import { selectMarkers } from '../../src/features/map/selectors';
import { createViewport } from '../../src/features/map/viewport';
import { setUpFakeApi } from '../support/fakeApi';

const BOUNDS = { west: -92, south: 32, east: -88, north: 38 };

const api = setUpFakeApi();
let barges, vessel, otherVessel;

beforeEach(async () => {
  [vessel, otherVessel] = await api.admin.createAssets([
    buildVessel({ number: 'V-1' }),
    buildVessel({ number: 'V-2' }),
  ]);
  barges = await api.admin.createAssets(buildBarges(3));
  await api.admin.applyChanges(
    barges.map(barge => buildAssignment(barge, vessel, getTimeAgo(600))),
  );
});

async function listAppearances(options) {
  const phone = await startSyncedPhone(api.admin);
  const markers = selectMarkers(phone.state, {
    query: '',
    statusFilter: null,
    viewport: createViewport(BOUNDS, 360),
    ...options,
  });
  return markers.map(marker => marker.appearance);
}

async function dropTowAnHourAgo() {
  await api.admin.postReports([
    buildReport(vessel, { lat: 33, reported_at: getTimeAgo(61) }),
    buildReport(vessel),
  ]);
  await api.admin.applyChanges(barges.map(barge => buildRelease(barge, vessel, getTimeAgo(60))));
}

it('groups a vessel and its tow into one marker with a count', async () => {
  await api.admin.postReports([buildReport(vessel)]);

  expect(await listAppearances()).toMatchObject([
    { shape: 'vessel', label: 'V-1', assetCount: 4, isLastKnown: false },
  ]);
});

it('groups barges released together into one hollow marker without a course', async () => {
  await dropTowAnHourAgo();

  expect(await listAppearances()).toContainEqual({
    shape: 'barge',
    label: 'B-1',
    assetCount: 3,
    freshness: 'stale',
    isLastKnown: true,
    courseDegrees: null,
  });
});

it('keeps a barge at its last known position while its new vessel has none', async () => {
  await dropTowAnHourAgo();

  await api.admin.applyChanges([buildAssignment(barges[0], otherVessel)]);

  expect(await listAppearances({ query: 'B-1' })).toMatchObject([
    { label: 'B-1', isLastKnown: true },
  ]);
});

it.each([
  [6, 90],
  [0.2, null],
])(
  'at %d knots on a course of 88 degrees, points the marker to %s',
  async (speed, courseDegrees) => {
    await api.admin.postReports([buildReport(vessel, { sog_knots: speed, cog_deg: 88 })]);

    expect(await listAppearances()).toMatchObject([{ courseDegrees }]);
  },
);

it('derives the freshness of a cluster from its oldest position', async () => {
  await api.admin.postReports([
    buildReport(vessel),
    buildReport(otherVessel, { lat: 35.01, reported_at: getTimeAgo(400) }),
  ]);

  expect(await listAppearances()).toMatchObject([
    { shape: 'cluster', assetCount: 5, freshness: 'lost' },
  ]);
});

it('creates a separate labelled marker for a towed barge that matches the search', async () => {
  await api.admin.postReports([buildReport(vessel)]);

  expect(await listAppearances({ query: 'b2' })).toMatchObject([
    { shape: 'barge', label: 'B-2', assetCount: 1 },
  ]);
});

it('puts every asset into fewer than 150 markers on a crowded, wide map', async () => {
  const vessels = await api.admin.createAssets(Array.from({ length: 400 }, () => buildVessel()));
  await api.admin.postReports(
    vessels.map((other, index) =>
      buildReport(other, { lat: 32 + (index % 20) * 0.3, lon: -92 + Math.floor(index / 20) * 0.2 }),
    ),
  );

  const appearances = await listAppearances({ viewport: createViewport(BOUNDS, 2000) });

  expect(appearances.length).toBeLessThan(150);
  expect(appearances.reduce((sum, { assetCount }) => sum + assetCount, 0)).toBe(400);
});
