import { buildBarge } from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';
import { MAX_PAGE_SIZE } from '@towboard/domain';

import { REQUEST_TIMEOUT_MS } from '../../src/data/api/client';
import { requestSizesChanged } from '../../src/data/cache/slice';
import { createStore } from '../../src/data/store';
import { selectSyncSummary } from '../../src/data/sync/selectors';
import { runManualSync, runSync } from '../../src/data/sync/thunks';
import { selectBannerContent } from '../../src/features/sync/bannerContent';
import { setUpFakeApi } from '../support/fakeApi';
import {
  editAsset,
  listNotices,
  listQueue,
  runAutomaticSyncs,
  setRequestTimeout,
} from '../support/phoneActions';

const api = setUpFakeApi();
let phone, barge;

beforeEach(async () => {
  [barge] = await api.admin.createAssets([buildBarge()]);
  phone = await startSyncedPhone(api.admin);
  await editAsset(phone, barge, { name: 'New' });
  api.faults.requests.length = 0;
});

function getServerName() {
  return api.workspace.fleet.assets.get(barge.id).name;
}

describe.each([
  ['network errors', { kind: 'disconnect' }, REQUEST_TIMEOUT_MS],
  ['timeouts', { kind: 'never_reply' }, 10],
  ['429 replies', { kind: 'refuse', code: 'rate_limited' }, REQUEST_TIMEOUT_MS],
  ['503 replies', { kind: 'refuse', code: 'unavailable' }, REQUEST_TIMEOUT_MS],
])('a change that needs attention after five %s', (_description, fault, timeoutMs) => {
  beforeEach(async () => {
    api.faults.setFault('*', fault);
    setRequestTimeout(phone, timeoutMs);
    await runAutomaticSyncs(phone, 5);
    await phone.restartApp();
    api.faults.clearFaults();
  });

  it.each([
    ['after a successful pull', runSync],
    ['on "Sync now"', runManualSync],
  ])('is sent %s', async (_trigger, startSync) => {
    await phone.dispatch(startSync());

    expect(getServerName()).toBe('New');
  });

  it('is counted in the banner and the summary while only pulls succeed', async () => {
    api.faults.setFault('POST /changes', { kind: 'disconnect' });

    await phone.dispatch(runManualSync());

    expect(selectBannerContent(phone.state).detail).toBe('1 change waiting');
    expect(selectSyncSummary(phone.state)).toBe('Needs attention');
  });
});

it.each([
  ['"Sync now"', () => phone.dispatch(runManualSync())],
  [
    'a reconnect',
    () => {
      phone.setOnline(false);
      phone.setOnline(true);
      return phone.dispatch(runSync());
    },
  ],
])('counts no attempt when %s skips the backoff', async (_description, forceSync) => {
  api.faults.setFault('POST /changes', { kind: 'disconnect' });

  for (let index = 0; index < 6; index += 1) await forceSync();

  expect(api.listRequests('POST /changes')).toHaveLength(6);
  expect(listQueue(phone)).toMatchObject([{ status: 'waiting', attempts: 1 }]);
});

it.each([
  { message: 'Forbidden' },
  { error: 'Forbidden' },
  { error: { code: 'blocked', message: 'Blocked by policy' } },
  { error: { code: 'forbidden', message: 'Blocked by policy' } },
])('keeps a change when a gateway answers 403 with %j', async body => {
  api.faults.setFault('*', { kind: 'gateway_error', status: 403, body });

  await phone.syncNow();

  expect(listQueue(phone)).toMatchObject([{ status: 'waiting', attempts: 1 }]);
  expect(listNotices(phone)).toEqual([]);
  expect(listQueue(phone)[0].last_error).not.toMatch(/role/);
});

it('requests a small page after one timeout, whatever the previous page size', async () => {
  phone.store.dispatch(requestSizesChanged({ pageSize: MAX_PAGE_SIZE }));
  api.faults.setFault('GET /sync', { kind: 'never_reply' });
  setRequestTimeout(phone, 100);
  await phone.syncNow();
  api.faults.clearFaults();
  setRequestTimeout(phone, REQUEST_TIMEOUT_MS);

  await phone.syncNow();

  expect(api.listRequests('GET /sync').at(-1).query.limit).toBe('25');
});

describe('the background task', () => {
  it('sends a waiting change', async () => {
    await phone.device.runBackgroundTask();

    expect(getServerName()).toBe('New');
  });

  it('sends it although the device last reported no signal', async () => {
    phone.setOnline(false);

    await phone.device.runBackgroundTask();

    expect(getServerName()).toBe('New');
  });

  it('sends it when the system starts the app without a screen', async () => {
    createStore(phone.device.createServices(api.url));

    await phone.device.runBackgroundTask();

    expect(getServerName()).toBe('New');
  });

  it('counts no attempt while there is no signal', async () => {
    phone.setOnline(false);
    api.faults.setFault('*', { kind: 'disconnect' });

    await phone.device.runBackgroundTask();

    expect(listQueue(phone)).toMatchObject([{ status: 'waiting', attempts: 0 }]);
  });
});
