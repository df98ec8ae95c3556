import { buildAssetUpdate, buildBarge, buildBarges } from '@towboard/dev/testing/builders';
import { startPhone } from '@towboard/dev/testing/HeadlessPhone';

import { startSyncScheduler } from '../../src/data/sync/scheduler';
import { downloadCancelled } from '../../src/data/sync/slice';
import { setUpFakeApi } from '../support/fakeApi';
import { editAsset, listQueue } from '../support/phoneActions';

const WAIT_MS = 29_000;

const api = setUpFakeApi();
let phone, barge, stopScheduler;

function isIdle() {
  return phone.dispatch((_dispatch, _getState, { syncRunner }) => syncRunner.isIdle);
}

/** Unlike `expect.poll`, it does not advance the fake timers. Its timeout is below `WAIT_MS`. */
async function waitUntil(isExpected) {
  const signal = AbortSignal.timeout(15_000);
  while (!isExpected()) {
    signal.throwIfAborted();
    await new Promise(setImmediate);
  }
}

/** Starts the routine refresh that is due, and resolves when the server has its request. */
async function startRefresh() {
  api.faults.requests.length = 0;
  vi.advanceTimersByTime(0);
  await waitUntil(() => api.faults.requests.length > 0);
}

beforeEach(async () => {
  [barge] = await api.admin.createAssets([buildBarge()]);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  phone = await startPhone(api.admin);
  phone.setOnline(false);
  stopScheduler = phone.dispatch(startSyncScheduler());
  await waitUntil(isIdle);
});

afterEach(() => {
  stopScheduler();
  vi.useRealTimers();
});

it('syncs at start', () => {
  expect(phone.getEntry(barge)).toBeDefined();
});

it('syncs at a second start on a store that is already online', () => {
  stopScheduler();

  stopScheduler = phone.dispatch(startSyncScheduler());

  expect(phone.state.sync.isSyncing).toBe(true);
});

it.each([
  ['on foreground', () => phone.device.setForeground(true)],
  ['on reconnect', () => [false, true].forEach(isOnline => phone.device.setOnline(isOnline))],
  ['after an edit', () => editAsset(phone, barge, { name: 'New' })],
])('syncs %s', async (_description, triggerSync) => {
  await triggerSync();

  expect(phone.state.sync.isSyncing).toBe(true);
});

it('does not sync in the background', () => {
  phone.device.setForeground(false);

  vi.advanceTimersByTime(60_000);

  expect(isIdle()).toBe(true);
});

it('retries a failed sync after one second', async () => {
  api.faults.setFault('GET /sync', { kind: 'disconnect' });
  await startRefresh();
  await waitUntil(isIdle);

  vi.advanceTimersByTime(1000);

  expect(phone.state.sync.isSyncing).toBe(true);
});

it('does not retry a failed download that the user paused', async () => {
  api.faults.setFault('GET /sync', { kind: 'disconnect' });
  await phone.syncNow();
  phone.store.dispatch(downloadCancelled({ isFleetPartial: true }));
  await phone.syncNow();

  vi.advanceTimersByTime(1000);

  expect(phone.state.sync.isSyncing).toBe(false);
});

describe('the routine refresh', () => {
  it('waits on the server without showing a sync', async () => {
    await startRefresh();

    expect(api.listRequests('GET /sync')).toMatchObject([{ query: { wait_seconds: '29' } }]);
    expect(phone.state.sync.isSyncing).toBe(false);
  });

  it('receives consecutive changes without a delay between them', async () => {
    for (const name of ['First', 'Second']) {
      await startRefresh();
      await api.admin.applyChanges([buildAssetUpdate(barge, { name })]);
      await waitUntil(isIdle);
    }

    expect(phone.getEntry(barge).asset.name).toBe('Second');
  });

  describe.each([
    ['during the wait', startRefresh],
    ['before the request is sent', () => void vi.advanceTimersByTime(0)],
  ])('%s', (_phase, startPhase) => {
    it('ends without a failure when the app enters the background', async () => {
      await startPhase();

      phone.device.setForeground(false);
      await waitUntil(isIdle);

      expect(phone.state.sync.failure).toBeNull();
    });

    it('ends without a failure when the phone goes offline', async () => {
      await startPhase();

      phone.device.setOnline(false);
      await waitUntil(isIdle);

      expect(phone.state.sync.failure).toBeNull();
    });

    it('does not delay an edit', async () => {
      await startPhase();

      await editAsset(phone, barge, { name: 'New' });
      await waitUntil(isIdle);

      expect(api.workspace.fleet.assets.get(barge.id).name).toBe('New');
      expect(listQueue(phone)).toEqual([]);
    });
  });

  it('restarts without a delay after an edit has aborted it', async () => {
    await startRefresh();
    await editAsset(phone, barge, { name: 'New' });
    await waitUntil(isIdle);

    await startRefresh();

    expect(api.listRequests('GET /sync')).toMatchObject([{ query: { wait_seconds: '29' } }]);
  });

  it('accepts a reply until 20 seconds after the end of the wait', async () => {
    await startRefresh();

    vi.advanceTimersByTime(WAIT_MS + 19_999);
    await api.admin.applyChanges([buildAssetUpdate(barge, { name: 'New' })]);
    await waitUntil(isIdle);

    expect(phone.getEntry(barge).asset.name).toBe('New');
  });

  it('times out 20 seconds after the end of the wait', async () => {
    await startRefresh();

    vi.advanceTimersByTime(WAIT_MS + 20_000);
    await waitUntil(isIdle);

    expect(phone.state.sync.failure).toMatchObject({ isConnectionFailure: true });
  });

  it('does not count the wait as download time when it sizes pages', async () => {
    const { pageSize } = phone.state.cache.requestSizes;
    await startRefresh();

    vi.advanceTimersByTime(WAIT_MS - 1);
    await api.admin.createAssets(buildBarges(pageSize + 1));
    await waitUntil(isIdle);

    expect(api.listRequests('GET /sync')).toHaveLength(2);
    expect(phone.state.cache.requestSizes.pageSize).toBe(pageSize);
  });

  it.each([
    [
      'against a server that ignores wait_seconds',
      async () => {
        const body = await api.admin.getPage({ since: phone.state.cache.since });
        api.faults.setFault('GET /sync', { kind: 'gateway_error', status: 200, body });
      },
    ],
    ['during a pause', () => phone.store.dispatch(downloadCancelled({ isFleetPartial: true }))],
  ])('runs every 29 seconds %s', async (_description, preventWait) => {
    await preventWait();
    await startRefresh();
    await waitUntil(isIdle);

    vi.advanceTimersByTime(WAIT_MS - 1);
    expect(isIdle()).toBe(true);

    vi.advanceTimersByTime(1);
    expect(isIdle()).toBe(false);
  });
});
