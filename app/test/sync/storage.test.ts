import { MemoryStorage } from '@towboard/dev/standIns/MemoryStorage';
import { buildAssignment, buildBarge, buildVessel } from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';

import { selectBannerContent } from '../../src/features/sync/bannerContent';
import { setUpFakeApi } from '../support/fakeApi';
import { editAsset, listQueue } from '../support/phoneActions';

const api = setUpFakeApi();
let phone, barge, vessel;

beforeEach(async () => {
  [barge, vessel] = await api.admin.createAssets([buildBarge(), buildVessel()]);
  await api.admin.applyChanges([buildAssignment(barge, vessel)]);
  api.addSampleReports();
  phone = await startSyncedPhone(api.admin);
});

function findStorageKey(pattern) {
  return [...phone.device.storage.items.keys()].find(key => pattern.test(key));
}

it('restores the whole cache after a restart', async () => {
  const expectedCache = phone.state.cache;

  await phone.restartApp();

  expect(phone.state.cache).toEqual(expectedCache);
});

it('rewrites no barge data in a refresh', async () => {
  const setMany = vi.spyOn(phone.device.storage, 'setMany');
  api.addSampleReports();

  await phone.syncNow();

  expect(JSON.stringify(setMany.mock.calls)).toContain(vessel.id);
  expect(JSON.stringify(setMany.mock.calls)).not.toContain(barge.id);
});

it('reports a failed cache write', async () => {
  phone.device.storage.isFull = true;

  await phone.syncNow();

  expect(selectBannerContent(phone.state).title).toBe('Can’t save to this phone');
});

it('persists the rows of a failed write on the next successful write', async () => {
  await api.admin.createAssets([buildBarge()]);
  phone.device.storage.isFull = true;
  await phone.syncNow();

  phone.device.storage.isFull = false;
  await phone.syncNow();
  await phone.restartApp();

  expect(phone.state.cache.tables.assets.size).toBe(3);
});

it('queues nothing when a change cannot be stored', async () => {
  phone.device.storage.isFull = true;

  await expect(editAsset(phone, barge, { name: 'New' })).rejects.toThrow('couldn’t save');
  expect(listQueue(phone)).toEqual([]);
});

it('downloads an unreadable cache again, and keeps the queue', async () => {
  await editAsset(phone, barge, { name: 'New' });
  phone.device.storage.items.set(findStorageKey(/^cache\/assets/), '[[');

  await phone.restartApp();
  await phone.syncNow();

  expect([...phone.state.cache.tables.assets.values()]).toMatchObject([
    { id: vessel.id },
    { name: 'New' },
  ]);
});

it('stops at an unreadable queue instead of overwriting it', async () => {
  await editAsset(phone, barge, { name: 'New' });
  const queueKey = findStorageKey(/^queue\/.*changes/);
  phone.device.storage.items.set(queueKey, '[[');

  await phone.restartApp();
  await phone.syncNow();

  expect(phone.state.session.status).toBe('queue_unreadable');
  expect(phone.device.storage.items.get(queueKey)).toBe('[[');
});

it('pushes and pulls with full storage and a waiting change', async () => {
  await editAsset(phone, barge, { name: 'New' });
  const [newBarge] = await api.admin.createAssets([buildBarge()]);
  phone.device.storage.isFull = true;

  await phone.syncNow();

  expect(api.workspace.fleet.assets.get(barge.id).name).toBe('New');
  expect(phone.getEntry(newBarge)).toBeDefined();
});

describe('when reading the storage fails at start', () => {
  const readError = new Error('The database is locked');
  let getMany;

  beforeEach(() => {
    getMany = vi.spyOn(MemoryStorage.prototype, 'getMany');
  });

  afterEach(() => getMany.mockRestore());

  it('shows the cache after one failure', async () => {
    getMany.mockRejectedValueOnce(readError);

    await phone.restartApp();

    expect(phone.getEntry(barge)).toBeDefined();
  });

  it('keeps the cache and the queue for the next start after persistent failures', async () => {
    await editAsset(phone, barge, { name: 'New' });
    getMany.mockRejectedValue(readError);
    await phone.restartApp();

    getMany.mockRestore();
    await phone.restartApp();

    expect(phone.getEntry(barge).asset.name).toBe('New');
  });
});
