import { buildBarge } from '@towboard/dev/testing/builders';
import { startPhone } from '@towboard/dev/testing/HeadlessPhone';

import { startSyncScheduler } from '../../src/data/sync/scheduler';
import { downloadCancelled } from '../../src/data/sync/slice';
import { setUpFakeApi } from '../support/fakeApi';
import { editAsset } from '../support/phoneActions';

const api = setUpFakeApi();
let phone, barge, stopScheduler;

function waitUntilIdle() {
  return phone.waitForState(state => !state.sync.isSyncing).then(() => new Promise(setImmediate));
}

beforeEach(async () => {
  [barge] = await api.admin.createAssets([buildBarge()]);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  phone = await startPhone(api.admin);
  phone.setOnline(false);
  stopScheduler = phone.dispatch(startSyncScheduler());
  await waitUntilIdle();
});

afterEach(() => {
  stopScheduler();
  vi.useRealTimers();
});

it('syncs at start', () => {
  expect(phone.getEntry(barge)).toBeDefined();
});

it.each([
  ['on foreground', () => phone.device.setForeground(true)],
  ['on reconnect', () => [false, true].forEach(isOnline => phone.device.setOnline(isOnline))],
  ['after an edit', () => editAsset(phone, barge, { name: 'New' })],
  ['after 30 seconds', () => vi.advanceTimersByTime(30_000)],
])('syncs %s', async (_description, triggerSync) => {
  await triggerSync();

  expect(phone.state.sync.isSyncing).toBe(true);
});

it('does not sync before 30 seconds have passed', () => {
  vi.advanceTimersByTime(29_999);

  expect(phone.state.sync.isSyncing).toBe(false);
});

it('does not sync in the background', () => {
  phone.device.setForeground(false);

  vi.advanceTimersByTime(60_000);

  expect(phone.state.sync.isSyncing).toBe(false);
});

it('retries a failed sync after one second', async () => {
  api.faults.setFault('GET /sync', { kind: 'disconnect' });
  vi.advanceTimersByTime(30_000);
  await waitUntilIdle();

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
