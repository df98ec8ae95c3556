import { buildAssignment, buildBarge, buildVessel } from '@towboard/dev/testing/builders';
import { createAdmin } from '@towboard/dev/testing/TestClient';

import { runTransaction } from '../src/database';
import { countBlockedQueries, setUpServer } from './support';

const server = setUpServer();

it('excludes a write that commits between two queries of one sync page', async () => {
  const admin = await createAdmin(server.url);
  const [barge, vessel] = await admin.createAssets([buildBarge(), buildVessel()]);
  await admin.applyChanges([buildAssignment(barge, vessel)]);
  let pendingPage;

  // The lock blocks GET /sync after it has read `assets` and before it reads `tow_assignments`.
  await runTransaction(server.pool, async database => {
    await database.query('LOCK TABLE tow_assignments');
    pendingPage = admin.getPage();
    await expect.poll(() => countBlockedQueries(server)).toBe(1);
    await database.query('UPDATE tow_assignments SET released_at = now()');
  });

  expect((await pendingPage).tow_assignments).toMatchObject([{ released_at: null }]);
});
