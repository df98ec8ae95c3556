import { buildBarges, buildMileMarkers } from '@towboard/dev/testing/builders';
import { startPhone } from '@towboard/dev/testing/HeadlessPhone';

import { describeCoordinate } from '../../src/data/fleet/geography';
import { selectIsOffline } from '../../src/data/sync/selectors';
import { setUpFakeApi } from '../support/fakeApi';

const ROUTE = 'GET /mile-markers';
const COORDINATE = { lat: 35, lon: -90 };

const api = setUpFakeApi();
let phone;

beforeEach(async () => {
  api.database.replaceMileMarkers(buildMileMarkers());
  phone = await startPhone(api.admin);
});

it('requests the markers after the fleet, outside the progress total', async () => {
  await api.admin.createAssets(buildBarges(200));
  api.faults.setFault(ROUTE, { kind: 'hold' });
  const totals = new Set();
  phone.store.subscribe(() => totals.add(phone.state.sync.progress?.total));

  const syncPromise = phone.syncNow();
  await vi.waitUntil(() => api.faults.countHeldRequests() === 1, 20_000);
  const assetCount = phone.state.cache.tables.assets.size;
  api.faults.clearFaults();
  await syncPromise;

  expect(assetCount).toBe(200);
  expect([...totals].filter(Boolean)).toEqual([200]);
});

it('downloads the markers once, and keeps them through a restart', async () => {
  await phone.syncNow();

  await phone.restartApp();
  await phone.syncNow();

  expect(describeCoordinate(phone.state, COORDINATE)).toBe('LMR 120.0');
  expect(api.listRequests(ROUTE)).toHaveLength(1);
});

it('downloads changed markers', async () => {
  await phone.syncNow();
  api.database.replaceMileMarkers(buildMileMarkers({ river_name: 'OHIO' }));

  await phone.syncNow();

  expect(describeCoordinate(phone.state, COORDINATE)).toBe('OHR 120.0');
});

describe.each(['disconnect', 'captive_portal'])('after a download fails with %s', kind => {
  beforeEach(async () => {
    api.faults.setFault(ROUTE, { kind });
    await phone.syncNow();
    api.faults.clearFaults();
  });

  it('leaves the sync successful, and shows coordinates', () => {
    expect(phone.state.sync.failure).toBeNull();
    expect(selectIsOffline(phone.state)).toBe(false);
    expect(describeCoordinate(phone.state, COORDINATE)).toBe('35.00000, -90.00000');
  });

  it('retries in the next sync', async () => {
    await phone.syncNow();

    expect(describeCoordinate(phone.state, COORDINATE)).toBe('LMR 120.0');
  });
});
