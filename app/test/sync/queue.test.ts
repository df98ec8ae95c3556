import {
  buildAssetDelete,
  buildAssetUpdate,
  buildBarge,
  buildVessel,
} from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';

import { getRemainingBackoffMs } from '../../src/data/queue/attempts';
import { selectWaitingChanges } from '../../src/data/queue/selectors';
import { retryChanges } from '../../src/data/queue/thunks';
import { runSync } from '../../src/data/sync/thunks';
import { createAsset, deleteAsset } from '../../src/features/fleet/thunks';
import { assignBarges } from '../../src/features/moves/thunks';
import { setUpFakeApi } from '../support/fakeApi';
import { editAsset, listNotices, listQueue, setRequestTimeout } from '../support/phoneActions';

const api = setUpFakeApi();
let phone, barge, vessel;

beforeEach(async () => {
  [barge, vessel] = await api.admin.createAssets([
    buildBarge({ number: 'CBC-212', name: 'Old' }),
    buildVessel(),
  ]);
  phone = await startSyncedPhone(api.admin);
  api.faults.requests.length = 0;
});

async function syncWithFault(fault, route = 'POST /changes') {
  api.faults.setFault(route, fault);
  await phone.syncNow();
  api.faults.clearFaults();
}

describe('a rename', () => {
  beforeEach(() => editAsset(phone, barge, { name: 'New' }));

  it('sends only the changed field', async () => {
    await phone.syncNow();

    expect(api.listRequests('POST /changes')[0].body.changes).toEqual([
      {
        id: expect.any(String),
        entity: 'asset',
        op: 'update',
        payload: { id: barge.id, name: 'New' },
        created_at: expect.any(String),
      },
    ]);
  });

  it('stays applied, but is not counted as waiting, once it is accepted', async () => {
    await syncWithFault({ kind: 'disconnect' }, 'GET /sync');

    expect(phone.getEntry(barge).asset.name).toBe('New');
    expect(selectWaitingChanges(phone.state)).toEqual([]);
  });

  it('is dequeued once the persisted cache contains it', async () => {
    await phone.syncNow();

    expect(listQueue(phone)).toEqual([]);
  });

  it('stays queued while the cache that contains it cannot be stored', async () => {
    const { storage } = phone.device;
    const setMany = storage.setMany.bind(storage);
    storage.setMany = entries =>
      'cache/manifest' in entries ? Promise.reject(new Error('Full')) : setMany(entries);

    await phone.syncNow();
    await phone.restartApp();

    expect(phone.getEntry(barge).asset.name).toBe('New');
  });

  it('is not overwritten by a pull while it is unsent', async () => {
    await api.admin.applyChanges([buildAssetUpdate(barge, { notes: 'From the office' })]);

    await syncWithFault({ kind: 'disconnect' });

    expect(phone.getEntry(barge).asset).toMatchObject({ name: 'New', notes: 'From the office' });
  });

  it('is discarded on a 409, with a toast that names the asset and the reason', async () => {
    await api.admin.applyChanges([buildAssetDelete(barge)]);

    await phone.syncNow();

    expect(listQueue(phone)).toEqual([]);
    expect(phone.state.overlays.toast.message).toBe(
      'Edit CBC-212: discarded. CBC-212 was deleted.',
    );
  });

  it('keeps the notice about its refusal through a restart', async () => {
    await api.admin.applyChanges([buildAssetDelete(barge)]);
    await phone.syncNow();

    await phone.restartApp();

    expect(listNotices(phone)).toMatchObject([{ reason: 'CBC-212 was deleted.' }]);
  });

  it('reverts on a 403', async () => {
    api.workspace.members[0].role = 'crew';

    await phone.syncNow();

    expect(phone.getEntry(barge).asset.name).toBe('Old');
  });

  it.each(['unreadable', 'not_found', 'too_large', 'invalid'])(
    'needs attention at once after the error %s',
    async code => {
      await syncWithFault({ kind: 'refuse', code });

      expect(listQueue(phone)).toMatchObject([{ status: 'needs_attention' }]);
    },
  );

  it.each([
    ['a network error', { kind: 'disconnect' }],
    ['a timeout', { kind: 'hold' }],
    ['a 500', { kind: 'refuse', code: 'internal' }],
    ['a 429', { kind: 'refuse', code: 'rate_limited' }],
    ['a reply from a captive portal', { kind: 'captive_portal' }],
  ])('counts one attempt after %s', async (_description, fault) => {
    setRequestTimeout(phone, 300);

    await syncWithFault(fault);

    expect(listQueue(phone)).toMatchObject([{ status: 'waiting', attempts: 1 }]);
  });

  it('is not retried during its backoff', async () => {
    await syncWithFault({ kind: 'disconnect' });

    await phone.dispatch(runSync());

    expect(api.listRequests('POST /changes')).toHaveLength(1);
  });

  it('doubles its backoff with each attempt', async () => {
    const backoffsMs = [];
    for (let attempt = 1; attempt <= 4; attempt += 1) {
      await syncWithFault({ kind: 'disconnect' });
      const [item] = listQueue(phone);
      backoffsMs.push(getRemainingBackoffMs(item, item.failedAtMs));
    }

    expect(backoffsMs).toEqual([5000, 10_000, 20_000, 40_000]);
  });

  it('needs attention after the fifth failed attempt', async () => {
    for (let attempt = 1; attempt <= 6; attempt += 1) await syncWithFault({ kind: 'disconnect' });

    expect(listQueue(phone)).toMatchObject([{ status: 'needs_attention', attempts: 5 }]);
  });

  it('is neither sent nor counted while the device is offline', async () => {
    phone.setOnline(false);

    await phone.syncNow();

    expect(api.faults.requests).toEqual([]);
    expect(listQueue(phone)).toMatchObject([{ attempts: 0 }]);
  });

  it('is kept, with the cache, when a 401 returns to sign-in', async () => {
    await syncWithFault({ kind: 'refuse', code: 'unauthenticated' });

    expect(phone.state.session.status).toBe('signed_out');
    expect(listQueue(phone)).toMatchObject([{ status: 'waiting', attempts: 0 }]);
    expect(phone.state.cache.tables.assets.size).toBe(2);
  });

  it('is sent again when the server that accepted it was restored from a backup', async () => {
    await syncWithFault({ kind: 'refuse', code: 'resync_required' }, 'GET /sync');

    expect(api.listRequests('POST /changes')).toHaveLength(2);
  });

  it('survives a restart', async () => {
    await phone.restartApp();

    expect(phone.getEntry(barge).asset.name).toBe('New');
  });
});

it('puts a change with an invalid result under "Needs attention", and sends the next', async () => {
  await editAsset(phone, barge, { number: 'NOT VALID' });
  await editAsset(phone, vessel, { name: 'New' });

  await phone.syncNow();

  expect(listQueue(phone)).toMatchObject([
    { status: 'needs_attention', change: { payload: { id: barge.id } } },
  ]);
});

it('applies a change once when its reply is lost', async () => {
  await phone.dispatch(assignBarges([phone.getEntry(barge)], vessel));

  await syncWithFault({ kind: 'lose_reply' });
  await phone.syncNow();

  expect(api.workspace.folds.get(barge.id).assignments).toHaveLength(1);
  expect(listQueue(phone)).toEqual([]);
});

it('counts the refused changes in the toast, and keeps a notice for each', async () => {
  for (const name of 'ABCDEFG') await editAsset(phone, barge, { name });
  await api.admin.applyChanges([buildAssetDelete(barge)]);

  await phone.syncNow();

  expect(phone.state.overlays.toast.message).toMatch(/^7 changes didn’t take effect/);
  expect(listNotices(phone)).toMatchObject(Array(7).fill({ reason: 'CBC-212 was deleted.' }));
});

it('halves the push batch after a timeout', async () => {
  for (const name of ['A', 'B', 'C', 'D']) await editAsset(phone, barge, { name });
  setRequestTimeout(phone, 300);
  await syncWithFault({ kind: 'hold' });

  await phone.syncNow();

  expect(api.listRequests('POST /changes')[1].body.changes).toHaveLength(2);
});

describe('when an earlier queued change needs attention', () => {
  const newBarge = buildBarge();

  function addAsset({ id, ...fields }) {
    return phone.dispatch(createAsset(id, fields));
  }

  function failQueuedChange() {
    return syncWithFault({ kind: 'refuse', code: 'invalid' });
  }

  it('sends an independent change', async () => {
    await addAsset(newBarge);
    await failQueuedChange();

    await editAsset(phone, barge, { name: 'New' });
    await phone.syncNow();

    expect(api.workspace.fleet.assets.get(barge.id).name).toBe('New');
  });

  it('shows a newer, accepted edit of the same field', async () => {
    await editAsset(phone, barge, { name: 'Older', notes: 'Unsent' });
    await failQueuedChange();

    await editAsset(phone, barge, { name: 'Newer' });
    await phone.syncNow();

    expect(phone.getEntry(barge).asset).toMatchObject({ name: 'Newer', notes: 'Unsent' });
  });

  describe.each([
    [
      'names the asset that it creates',
      () => addAsset(newBarge),
      () => phone.dispatch(assignBarges([phone.getEntry(newBarge)], vessel)),
    ],
    [
      'takes the number that it frees',
      () => editAsset(phone, barge, { number: 'CBC-1' }),
      () => addAsset(buildBarge({ number: 'CBC-212' })),
    ],
    [
      'takes the MMSI that it frees',
      () => phone.dispatch(deleteAsset(vessel)),
      () => addAsset(buildVessel({ mmsi: vessel.mmsi })),
    ],
  ])('a change that %s', (_description, makeEarlierChange, makeLaterChange) => {
    beforeEach(async () => {
      await makeEarlierChange();
      await failQueuedChange();
      await makeLaterChange();
      await phone.syncNow();
    });

    it('is not sent', () => {
      expect(listQueue(phone)).toMatchObject([
        { status: 'needs_attention' },
        { status: 'waiting', attempts: 0 },
      ]);
    });

    it('is accepted after a retry of the earlier one', async () => {
      await phone.dispatch(retryChanges([listQueue(phone)[0].change]));

      await phone.syncNow();

      expect(listQueue(phone)).toEqual([]);
      expect(listNotices(phone)).toEqual([]);
    });
  });
});
