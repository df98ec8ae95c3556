import { buildFacility, buildFacilityCreate } from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';
import {
  createFixtureAdmin,
  FIXTURE_TIME,
  getFixtureAsset,
  startUpgradedPhone,
  startUpgradedServer,
} from '@towboard/dev/testing/releaseFixtures';
import { MINUTE_MS } from '@towboard/domain';
import { createFeedbackReport } from '@towboard/server/feedback/report';

import { ApiClient } from '../../src/data/api/client';
import { clockTicked, selectNow } from '../../src/data/clock/slice';
import { getEntryLocation } from '../../src/data/fleet/entries';
import { selectFacilities } from '../../src/data/fleet/facilities';
import { selectStaleMinutes, selectVesselPositions } from '../../src/data/fleet/selectors';
import { selectUnsentChanges } from '../../src/data/queue/selectors';
import { retryChanges, updateQueue } from '../../src/data/queue/thunks';
import { listNotices } from '../support/phoneActions';

/** Barge number, towing vessel and latitude, with the queue applied. */
const EXPECTED_BARGES = [
  ['B-IN-TOW', 'MV-ALTON', 35.2],
  ['B-TRANSFERRED', 'MV-CAIRO', 36.2],
  ['B-NEW-MMSI', 'MV-NEW-MMSI', 39.1],
  ['B-DROPPED', null, 35.1],
  ['B-GAP', null, 37],
  ['B-VESSEL-DELETED', null, 38.1],
  ['B-NEVER-TOWED', null, null],
  ['B-FIRST-PAGE', null, null],
  ['B-ACCEPTED', null, null],
  ['B-QUEUED-CREATE', null, null],
  ['B-QUEUED-ASSIGN', 'MV-ALTON', 35.2],
  ['B-QUEUED-TRANSFER', 'MV-CAIRO', 36.2],
  ['B-QUEUED-DROP', null, 35.2],
  ['B-TIMEOUT', 'MV-CAIRO', 36.2],
];

let server;
let phone;

async function setUpPhone() {
  server = await startUpgradedServer();
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(FIXTURE_TIME) });
  phone = await startUpgradedPhone(server.url);
  return async () => {
    vi.useRealTimers();
    await server.stop();
  };
}

function syncPhone() {
  phone.setOnline(true);
  return phone.syncNow();
}

function listUnsentChanges() {
  return selectUnsentChanges(phone.state).map(item => [item.change.description, item.status]);
}

function expectQueueApplied(checkedPhone) {
  const barges = EXPECTED_BARGES.map(([bargeNumber]) => {
    const barge = checkedPhone.getEntry(getFixtureAsset(bargeNumber));
    const location = getEntryLocation(barge, selectVesselPositions(checkedPhone.state));
    return [barge.asset.number, barge.towingVessel?.number ?? null, location?.position.lat ?? null];
  });
  expect(barges).toEqual(EXPECTED_BARGES);
  expect(checkedPhone.getEntry(getFixtureAsset('B-IN-TOW')).asset.notes).toBe('Soybeans');
  expect(checkedPhone.getEntry(getFixtureAsset('B-QUEUED-DELETE'))).toBeUndefined();
  expect(selectStaleMinutes(checkedPhone.state)).toBe(45);
}

describe('opening the storage of release 1.0.0 offline', () => {
  beforeAll(setUpPhone);

  it('shows the cached fleet with the queue applied', () => {
    expectQueueApplied(phone);
  });

  it('shows the same fleet after a second start', async () => {
    const restartedPhone = await startUpgradedPhone(server.url);

    await restartedPhone.restartApp();

    expectQueueApplied(restartedPhone);
  });

  it('keeps the order and status of the unsent changes', () => {
    expect(listUnsentChanges()).toEqual([
      ['Assign B-TIMEOUT to MV-CAIRO', 'needs_attention'],
      ['Add vessel MV-INVALID', 'needs_attention'],
      ['Add barge B-QUEUED-CREATE', 'waiting'],
      ['Edit B-IN-TOW', 'waiting'],
      ['Delete B-QUEUED-DELETE', 'waiting'],
      ['Assign B-QUEUED-ASSIGN to MV-ALTON', 'waiting'],
      ['Assign B-QUEUED-TRANSFER to MV-CAIRO', 'waiting'],
      ['Drop B-QUEUED-DROP from MV-ALTON', 'waiting'],
      ['Set the stale threshold to 45 min', 'waiting'],
      ['Send feedback', 'waiting'],
      ['Request contact about Maintenance', 'waiting'],
      ['Withdraw the request about Surveys', 'waiting'],
    ]);
  });

  it('keeps the clock offset', () => {
    phone.store.dispatch(clockTicked(Date.now()));

    expect(selectNow(phone.state)).toBe(Date.now() + 7 * MINUTE_MS);
  });

  it('keeps the unread toast as a notice', () => {
    expect(listNotices(phone)[0].reason).toContain('“Add barge B-SECOND-PAGE” was discarded');
  });
});

describe('syncing the storage of release 1.0.0', () => {
  beforeEach(setUpPhone);

  it('resumes the partial pull from its cursor', async () => {
    const getSyncPage = vi.spyOn(ApiClient.prototype, 'getSyncPage');
    onTestFinished(() => getSyncPage.mockRestore());
    expect(phone.getEntry(getFixtureAsset('B-SECOND-PAGE'))).toBeUndefined();

    await syncPhone();

    const [firstRequest] = getSyncPage.mock.calls[0];
    expect(firstRequest.cursor).toContain(getFixtureAsset('B-FIRST-PAGE').id);
    expect(phone.getEntry(getFixtureAsset('B-SECOND-PAGE'))).toBeDefined();
  });

  it('leaves only the invalid change unsent after a retry', async () => {
    await phone.dispatch(retryChanges(selectUnsentChanges(phone.state).map(item => item.change)));

    await syncPhone();

    expect(listUnsentChanges()).toEqual([['Add vessel MV-INVALID', 'needs_attention']]);
  });

  it('delivers the waiting and the retried fleet changes to another phone', async () => {
    const [timedOutItem] = selectUnsentChanges(phone.state);
    await phone.dispatch(retryChanges([timedOutItem.change]));

    await syncPhone();

    expectQueueApplied(phone);
    expectQueueApplied(await startSyncedPhone({ apiUrl: server.url, userId: 'crew' }));
  });

  it('downloads the facilities that predate the version of the cache', async () => {
    const facility = buildFacility();
    await createFixtureAdmin(server.url).applyChanges([buildFacilityCreate(facility)]);
    // `records_version` must stay below `since`, and the queued threshold update would raise it.
    await server.pool.query('UPDATE workspaces SET records_version = 1');
    await phone.dispatch(updateQueue(() => new Map()));

    await syncPhone();

    expect([...selectFacilities(phone.state).values()]).toMatchObject([facility]);
  });

  it('persists lacksFacilities until a sync completes', async () => {
    await phone.restartApp();
    expect(phone.state.cache.lacksFacilities).toBe(true);

    await syncPhone();
    await phone.restartApp();

    expect(phone.state.cache.lacksFacilities).toBe(false);
  });

  it('delivers the feedback', async () => {
    await syncPhone();

    expect(await createFeedbackReport(server.pool)).toContain('Show lock queues');
  });

  it('delivers the module request and the withdrawal', async () => {
    await syncPhone();

    const page = await createFixtureAdmin(server.url).getPage();
    expect(page.module_interests.map(request => request.module).sort()).toEqual([
      'billing',
      'maintenance',
    ]);
  });
});
