import { buildReport, buildVessel } from '@towboard/dev/testing/builders';
import { createAdmin } from '@towboard/dev/testing/TestClient';

import { setUpServer } from '../support';

const server = setUpServer();

it('stores a suspect report with its flag', async () => {
  const admin = await createAdmin(server.url);
  const [vessel] = await admin.createAssets([buildVessel()]);
  await admin.postReports([buildReport(vessel, { sog_knots: 45 })]);

  const { rows } = await server.pool.query('SELECT is_suspect FROM positions WHERE asset_id = $1', [
    vessel.id,
  ]);

  expect(rows).toEqual([{ is_suspect: true }]);
});
