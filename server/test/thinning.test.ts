import {
  buildAssignment,
  buildBarge,
  buildRelease,
  buildReport,
  buildVessel,
} from '@towboard/dev/testing/builders';
import { createAdmin } from '@towboard/dev/testing/TestClient';
import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from '@towboard/domain';

import { thinPositions } from '../src/positions/thinning';
import { runAdminCommand, setUpServer } from './support';

const server = setUpServer();
const START_MS = Math.floor((Date.now() - 40 * DAY_MS) / HOUR_MS) * HOUR_MS;
let admin, barge, vessel;

function getTime(minute) {
  return toTimestamp(START_MS + minute * MINUTE_MS);
}

// One hour of reports, 40 days ago. `lat` equals the minute offset from `START_MS`.
beforeEach(async () => {
  admin = await createAdmin(server.url);
  [barge, vessel] = await admin.createAssets([buildBarge(), buildVessel()]);
  await admin.applyChanges([buildAssignment(barge, vessel, getTime(0))]);
  await admin.postReports(
    Array.from({ length: 60 }, (_, minute) =>
      buildReport(vessel, { lat: minute, reported_at: getTime(minute) }),
    ),
  );
});

async function listStoredMinutes() {
  const { rows } = await server.pool.query(
    'SELECT lat FROM positions WHERE asset_id = $1 ORDER BY reported_at',
    [vessel.id],
  );
  return rows.map(row => row.lat);
}

it('keeps the track points and the latest position', async () => {
  await runAdminCommand(server, 'thin-positions');

  expect(await listStoredMinutes()).toEqual([0, 15, 30, 45, 59]);
});

it('keeps every report of the last 30 days', async () => {
  await thinPositions(server.pool, START_MS + 30 * DAY_MS);

  expect(await listStoredMinutes()).toHaveLength(60);
});

it('keeps a last known position', async () => {
  await admin.applyChanges([buildRelease(barge, vessel, getTime(22))]);

  await thinPositions(server.pool, Date.now());

  expect(await listStoredMinutes()).toContain(22);
});

it('uses the preceding track point for a release that arrives after thinning', async () => {
  await thinPositions(server.pool, Date.now());

  await admin.applyChanges([buildRelease(barge, vessel, getTime(44))]);

  expect(await admin.findPosition(barge)).toMatchObject({ reported_at: getTime(30) });
});
