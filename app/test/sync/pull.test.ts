import { buildAssetUpdate, buildBarges, buildVessel } from '@towboard/dev/testing/builders';
import { startPhone, startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';

import { requestSizesChanged } from '../../src/data/cache/slice';
import { selectIsOffline } from '../../src/data/sync/selectors';
import { cancelDownload, runManualSync } from '../../src/data/sync/thunks';
import { setUpFakeApi } from '../support/fakeApi';
import { editAsset, setRequestTimeout } from '../support/phoneActions';

const api = setUpFakeApi();
let phone, barges;

beforeEach(async () => {
  barges = await api.admin.createAssets(buildBarges(200));
  phone = await startPhone(api.admin);
});

function listPageQueries() {
  return api.listRequests('GET /sync').map(request => request.query);
}

describe('after a cancel on the second page', () => {
  beforeEach(async () => {
    api.faults.setFault('GET /sync', { kind: 'hold' });
    void phone.syncNow();
    await vi.waitUntil(() => listPageQueries().length === 1, 20_000);
    api.faults.releaseRequests();
    await vi.waitUntil(() => listPageQueries().length === 2, 20_000);
    await phone.dispatch(cancelDownload());
    api.faults.clearFaults();
  });

  it('sends edits, and downloads nothing', async () => {
    await editAsset(phone, barges[0], { name: 'New' });

    await phone.syncNow();

    expect(api.workspace.fleet.assets.get(barges[0].id).name).toBe('New');
    expect(listPageQueries()).toHaveLength(2);
  });

  it('resumes from the cursor when the app is started again', async () => {
    await phone.restartApp();

    await phone.syncNow();

    expect(listPageQueries()[2].cursor).toBe(listPageQueries()[1].cursor);
    expect(phone.state.cache.tables.assets.size).toBe(200);
  });

  it('does not move the progress backwards when a long pull follows the resumed one', async () => {
    await api.admin.applyChanges(barges.map(barge => buildAssetUpdate(barge, { name: 'Edited' })));
    await api.admin.createAssets(Array.from({ length: 300 }, () => buildVessel()));
    const fractions = [];
    phone.store.subscribe(() =>
      fractions.push(phone.state.sync.progress.fetched / phone.state.sync.progress.total),
    );

    await phone.dispatch(runManualSync());

    expect(fractions).toEqual(fractions.toSorted());
  });

  it('starts a new pull when the resumed pull completes', async () => {
    await api.admin.applyChanges([buildAssetUpdate(barges[0], { name: 'During the pause' })]);
    await phone.restartApp();

    await phone.syncNow();

    expect(phone.getEntry(barges[0]).asset.name).toBe('During the pause');
  });
});

it('increases the page size after fast responses', async () => {
  await phone.syncNow();

  const [first, second] = listPageQueries().map(query => Number(query.limit));
  expect(second).toBeGreaterThan(first);
});

it('halves the page size after a timeout', async () => {
  setRequestTimeout(phone, 300);
  api.faults.setFault('GET /sync', { kind: 'delay', durationMs: 2000 });

  await phone.syncNow();
  await phone.syncNow();

  expect(listPageQueries().map(query => query.limit)).toEqual(['50', '25']);
});

it('refreshes in one request when position-only updates exceed the page size', async () => {
  await api.admin.createAssets(Array.from({ length: 80 }, () => buildVessel()));
  api.addSampleReports();
  phone = await startSyncedPhone(api.admin);
  phone.store.dispatch(requestSizesChanged({ pageSize: 50 }));
  api.addSampleReports();
  api.faults.requests.length = 0;

  await phone.syncNow();

  expect(api.faults.requests).toHaveLength(1);
});

it('runs one sync at a time', async () => {
  await phone.syncNow();
  api.faults.requests.length = 0;

  await Promise.all(Array.from({ length: 5 }, () => phone.syncNow()));

  expect(api.faults.requests).toHaveLength(2);
});

it.each([
  ['Wi-Fi without internet', { kind: 'disconnect' }],
  ['a captive portal', { kind: 'captive_portal' }],
])('counts %s as offline', async (_description, fault) => {
  api.faults.setFault('*', fault);

  await phone.syncNow();

  expect(selectIsOffline(phone.state)).toBe(true);
});
