import {
  buildAssignment,
  buildBarges,
  buildFacility,
  buildFacilityCreate,
  buildRelease,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';

import { selectStatusCounts } from '../../src/data/fleet/selectors';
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

it('groups a vessel and its tow into one marker that counts only the barges', async () => {
  await api.admin.postReports([buildReport(vessel)]);

  expect(await listAppearances()).toMatchObject([
    { shape: 'vessel', captions: ['V-1'], bargeCount: 3 },
  ]);
});

it('groups barges released together into one last known marker without a course', async () => {
  await dropTowAnHourAgo();

  expect(await listAppearances()).toContainEqual({
    shape: 'lastKnown',
    captions: ['last known'],
    captionSide: 'below',
    bargeCount: 3,
    freshnessCounts: { fresh: 0, stale: 3, lost: 0 },
    courseDegrees: null,
  });
});

it('keeps a barge at its last known position while its new vessel has none', async () => {
  await dropTowAnHourAgo();

  await api.admin.applyChanges([buildAssignment(barges[0], otherVessel)]);

  expect(await listAppearances({ query: 'B-1' })).toMatchObject([
    { shape: 'lastKnown', captions: ['B-1', 'last known'] },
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

it('counts the vessels of a mixed cluster by freshness', async () => {
  await api.admin.postReports([
    buildReport(vessel),
    buildReport(otherVessel, { lat: 35.01, reported_at: getTimeAgo(20) }),
  ]);

  expect(await listAppearances()).toMatchObject([
    { shape: 'vesselCluster', bargeCount: 3, freshnessCounts: { fresh: 1, stale: 1, lost: 0 } },
  ]);
});

it('does not merge a silent vessel, a reporting vessel and tied-up barges at one coordinate', async () => {
  await api.admin.postReports([
    buildReport(vessel),
    buildReport(otherVessel, { reported_at: getTimeAgo(400) }),
  ]);
  await api.admin.applyChanges(barges.map(barge => buildRelease(barge, vessel)));

  expect(await listAppearances()).toMatchObject([
    { shape: 'vessel', captions: ['V-2'], freshnessCounts: { lost: 1 }, courseDegrees: null },
    { shape: 'vessel', bargeCount: 0, freshnessCounts: { fresh: 1 } },
    { shape: 'lastKnown', bargeCount: 3 },
  ]);
});

it('counts last known barges separately from the freshness levels in the legend', async () => {
  await dropTowAnHourAgo();
  await api.admin.applyChanges([buildAssignment(barges[0], vessel)]);

  const phone = await startSyncedPhone(api.admin);

  expect(selectStatusCounts(phone.state)).toEqual({
    fresh: 2,
    stale: 0,
    lost: 0,
    lastKnown: 2,
    unknown: 1,
  });
});

describe('with barges at a facility', () => {
  beforeEach(async () => {
    await dropTowAnHourAgo();
    await api.admin.applyChanges([
      buildFacilityCreate(buildFacility({ name: 'Upper Fleet', lat: 33 })),
    ]);
  });

  it('creates one marker with the facility name and the barge count', async () => {
    expect(await listAppearances()).toMatchObject([
      { shape: 'vessel' },
      { shape: 'facility', captions: ['Upper Fleet'], bargeCount: 3 },
    ]);
  });

  it.each([
    ['fresh', ['vessel']],
    ['stale', []],
    ['lastKnown', ['facility']],
  ])('with statusFilter %s, keeps the shapes %j', async (statusFilter, expectedShapes) => {
    const appearances = await listAppearances({ statusFilter });

    expect(appearances.map(({ shape }) => shape)).toEqual(expectedShapes);
  });
});

it('creates a separate labelled marker for a towed barge that matches the search', async () => {
  await api.admin.postReports([buildReport(vessel)]);

  expect(await listAppearances({ query: 'b2' })).toMatchObject([
    { shape: 'barge', captions: ['B-2'], bargeCount: 1 },
  ]);
});

it('counts the whole tow of a vessel that matches the search', async () => {
  await api.admin.postReports([buildReport(vessel)]);

  expect(await listAppearances({ query: 'V-1' })).toMatchObject([
    { shape: 'vessel', captions: ['V-1'], bargeCount: 3 },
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
  expect(appearances.reduce((sum, { freshnessCounts }) => sum + freshnessCounts.fresh, 0)).toBe(
    400,
  );
});
