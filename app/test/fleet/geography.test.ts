import {
  buildAssignment,
  buildBarge,
  buildMileMarkers,
  buildRelease,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';
import { getDistanceMiles } from '@towboard/domain';

import { describeLocation, measureMiles } from '../../src/data/fleet/geography';
import { runSync } from '../../src/data/sync/thunks';
import { setUpFakeApi } from '../support/fakeApi';

const ORIGIN = { lat: 35, lon: -90 };

const api = setUpFakeApi();
let phone;

beforeEach(async () => {
  api.database.replaceMileMarkers([
    ...buildMileMarkers(),
    ...buildMileMarkers({ river_name: 'OHIO', lon: -89 }),
  ]);
  phone = await startSyncedPhone(api.admin);
});

it('measures along the river on one waterway', () => {
  expect(measureMiles(phone.state, ORIGIN, { lat: 35.11, lon: -90 })).toBeCloseTo(11);
});

it.each([
  ['another waterway', -89],
  ['no waterway', -88],
])('measures a straight line to a coordinate on %s', (_description, lon) => {
  const destination = { lat: 35, lon };

  expect(measureMiles(phone.state, ORIGIN, destination)).toBe(
    getDistanceMiles(ORIGIN, destination),
  );
});

describe('describeLocation', () => {
  let vessel, barge;

  beforeEach(async () => {
    [vessel, barge] = await api.admin.createAssets([buildVessel(), buildBarge()]);
  });

  async function describeSyncedLocation(asset) {
    await phone.dispatch(runSync());
    return describeLocation(phone.state, phone.getEntry(asset));
  }

  it.each([
    [{ sog_knots: 1, cog_deg: 0 }, 'LMR 120.0 · upbound · 1.2 mph'],
    [{ sog_knots: 0.9 }, 'LMR 120.0 · stopped'],
    [{ sog_knots: null }, 'LMR 120.0'],
    [{ cog_deg: null }, 'LMR 120.0 · 6.9 mph'],
  ])('describes %j as "%s"', async (fields, expectedText) => {
    await api.admin.postReports([buildReport(vessel, fields)]);

    expect(await describeSyncedLocation(vessel)).toBe(expectedText);
  });

  it('omits the direction and speed of a lost vessel', async () => {
    await api.admin.postReports([buildReport(vessel, { reported_at: getTimeAgo(400) })]);

    expect(await describeSyncedLocation(vessel)).toBe('LMR 120.0');
  });

  it('omits the direction and speed of a last known position', async () => {
    await api.admin.postReports([buildReport(vessel)]);
    await api.admin.applyChanges([
      buildAssignment(barge, vessel, getTimeAgo(60)),
      buildRelease(barge, vessel),
    ]);

    expect(await describeSyncedLocation(barge)).toBe('LMR 120.0');
  });
});
