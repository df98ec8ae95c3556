import { buildMileMarkers, buildReport, buildVessel } from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';
import { getDistanceMiles } from '@towboard/domain';

import { describeLocation, measureMiles } from '../../src/data/fleet/places';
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

it.each([
  [{ sog_knots: 1, cog_deg: 0 }, false, 'LMR 120.0 · upbound · 1.2 mph'],
  [{ sog_knots: 0.9 }, false, 'LMR 120.0 · stopped'],
  [{ sog_knots: null }, false, 'LMR 120.0'],
  [{ cog_deg: null }, false, 'LMR 120.0 · 6.9 mph'],
  [{ sog_knots: 6 }, true, 'LMR 120.0'],
])('describes %j with isLastKnown %s as "%s"', (fields, isLastKnown, expectedText) => {
  const position = buildReport(buildVessel(), fields);

  expect(describeLocation(phone.state, { position, isLastKnown })).toBe(expectedText);
});
