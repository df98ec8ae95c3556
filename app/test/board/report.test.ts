import {
  buildAssignment,
  buildBarge,
  buildFacility,
  buildFacilityCreate,
  buildMileMarkers,
  buildPlacement,
  buildRelease,
  buildReport,
  buildVessel,
} from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';

import { shareReport } from '../../src/features/sharing/report';
import { setUpFakeApi } from '../support/fakeApi';

beforeAll(() => {
  vi.stubEnv('TZ', 'America/Chicago');
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2026-06-10T12:00:00.000Z') });
});

afterAll(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

const api = setUpFakeApi();
let vessel, barge;

beforeEach(async () => {
  api.database.replaceMileMarkers(buildMileMarkers());
  [vessel, barge] = await api.admin.createAssets([
    buildVessel({ name: 'Alton' }),
    buildBarge({ number: 'B-1' }),
  ]);
  await api.admin.postReports([buildReport(vessel, { cog_deg: 0 })]);
});

async function getSharedLines(assets, title = 'Morning report') {
  const phone = await startSyncedPhone(api.admin);
  const entries = assets.map(asset => phone.getEntry(asset));
  await phone.dispatch(shareReport(title, entries));
  return phone.device.sharedText.split('\n');
}

it('has a heading and one line per asset, with times in the zone of the device', async () => {
  await api.admin.applyChanges([buildAssignment(barge, vessel, '2026-06-10T08:00:00.000Z')]);

  expect(await getSharedLines([vessel, barge])).toEqual([
    'Morning report · Jun 10, 2026 7:00 AM (UTC-05:00)',
    'Alton: LMR 120.0 · upbound · 6.9 mph · Jun 10, 2026 6:59 AM',
    'B-1: LMR 120.0 · upbound · 6.9 mph · Jun 10, 2026 6:59 AM · with Alton',
  ]);
});

it('gives the facility and the mile of a last known position', async () => {
  await api.admin.applyChanges([
    buildFacilityCreate(buildFacility({ name: 'Port Allen Fleet' })),
    buildPlacement(barge, { lat: 35, lon: -90 }, '2026-06-01T03:30:00.000Z'),
  ]);

  expect(await getSharedLines([barge])).toContain(
    'B-1: Port Allen Fleet · LMR 120.0 · last known · May 31, 2026 10:30 PM',
  );
});

it('marks an approximate position', async () => {
  await api.admin.applyChanges([
    buildAssignment(barge, vessel, '2026-06-09T20:00:00.000Z'),
    buildRelease(barge, vessel, '2026-06-10T02:00:00.000Z'),
  ]);

  const [, line] = await getSharedLines([barge]);

  expect(line).toMatch(/^B-1: LMR 120\.0 · last known · .* · approximate$/);
});

it('states that an asset has no position', async () => {
  expect(await getSharedLines([barge])).toContain('B-1: no position');
});

it('replaces a line break in the title with a space', async () => {
  const [heading] = await getSharedLines([barge], 'Port Allen\nFleet');

  expect(heading).toMatch(/^Port Allen Fleet · /);
});
