import { buildAssetUpdate, buildBarge } from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';
import { createAdmin } from '@towboard/dev/testing/TestClient';
import { startTestServer } from '@towboard/dev/testing/testServer';
import { requireFullSync } from '@towboard/server/workspaces/queries';

import { editAsset, listQueue } from '../support/phoneActions';

let server, phone, keptBarge;

beforeEach(async () => {
  server = await startTestServer();
  const admin = await createAdmin(server.url);
  [keptBarge] = await admin.createAssets([buildBarge()]);
  const backupVersion = (await admin.getPage()).next_since;
  await admin.createAssets([buildBarge()]);
  phone = await startSyncedPhone(admin);
  await editAsset(phone, keptBarge, { name: 'Unsent' });

  await server.pool.query('DELETE FROM assets WHERE version > $1', [backupVersion]);
  await server.pool.query('UPDATE workspaces SET version = $1', [backupVersion]);
  await requireFullSync(server.pool);
  // The restored server is in use, and passes the phone's version, before the phone reconnects.
  for (const notes of ['One', 'Two', 'Three']) {
    await admin.applyChanges([buildAssetUpdate(keptBarge, { notes })]);
  }
  await phone.syncNow();
});

afterEach(() => server.stop());

it('replaces the cache after a restore from an older backup', () => {
  expect([...phone.state.cache.tables.assets.keys()]).toEqual([keptBarge.id]);
});

it('delivers unsent changes after a restore from an older backup', () => {
  expect(listQueue(phone)).toEqual([]);
  expect(phone.getEntry(keptBarge).asset.name).toBe('Unsent');
});
