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

// One hour of reports, 40 days ago. The vessel moves at a plausible speed, so none is an outlier.
beforeEach(async () => {
  admin = await createAdmin(server.url);
  [barge, vessel] = await admin.createAssets([buildBarge(), buildVessel()]);
  await admin.applyChanges([buildAssignment(barge, vessel, getTime(-60))]);
  await admin.postReports(
    Array.from({ length: 60 }, (_, minute) =>
      buildReport(vessel, { lat: 35 + minute / 1000, reported_at: getTime(minute) }),
    ),
  );
});

async function listStoredMinutes() {
  const { rows } = await server.pool.query(
    'SELECT reported_at FROM positions WHERE asset_id = $1 ORDER BY reported_at',
    [vessel.id],
  );
  return rows.map(row => (Date.parse(row.reported_at) - START_MS) / MINUTE_MS);
}

it('keeps the track points and the latest position', async () => {
  await runAdminCommand(server, 'thin-positions');

  expect(await listStoredMinutes()).toEqual([0, 15, 30, 45, 59]);
});

it('keeps every report of the last 30 days', async () => {
  await thinPositions(server.pool, START_MS + 30 * DAY_MS);

  expect(await listStoredMinutes()).toHaveLength(60);
});

it.each([22, 200])(
  'does not change the result of refolding a release at minute %d',
  async minute => {
    await admin.applyChanges([buildRelease(barge, vessel, getTime(minute))]);
    const expected = await admin.findPosition(barge);

    await thinPositions(server.pool, Date.now());
    await admin.applyChanges([buildAssignment(barge, vessel, getTime(-120))]);

    expect(await admin.findPosition(barge)).toEqual(expected);
  },
);

it('uses the nearest track point for a release that arrives after thinning', async () => {
  await thinPositions(server.pool, Date.now());

  await admin.applyChanges([buildRelease(barge, vessel, getTime(44))]);

  expect(await admin.findPosition(barge)).toMatchObject({ reported_at: getTime(45) });
});

it('keeps the report that locates an assignment', async () => {
  const [otherBarge] = await admin.createAssets([buildBarge()]);
  await admin.applyChanges([buildAssignment(otherBarge, vessel, getTime(22))]);

  await thinPositions(server.pool, Date.now());

  expect(await listStoredMinutes()).toContain(22);
});

it('keeps the report that locates a transfer to another vessel', async () => {
  const [otherVessel] = await admin.createAssets([buildVessel()]);
  await admin.applyChanges([buildAssignment(barge, otherVessel, getTime(22))]);

  await thinPositions(server.pool, Date.now());

  expect(await listStoredMinutes()).toContain(22);
});

describe('with more reports than one chunk of 2,000', () => {
  const MINUTES = Array.from({ length: 2200 }, (_, minute) => minute);

  beforeEach(() =>
    admin.postReports(
      MINUTES.map(minute =>
        buildReport(vessel, { lat: 35 + minute / 1000, reported_at: getTime(minute) }),
      ),
    ),
  );

  // The second chunk starts at minute 2000, inside a track interval.
  it.each([1990, 2008, 2107])(
    'keeps the track points and the reports around a release at minute %d',
    async releaseMinute => {
      await admin.applyChanges([buildRelease(barge, vessel, getTime(releaseMinute))]);
      const expectedPosition = await admin.findPosition(barge);

      await thinPositions(server.pool, Date.now());
      await admin.applyChanges([buildAssignment(barge, vessel, getTime(-120))]);

      expect(await listStoredMinutes()).toEqual(
        MINUTES.filter(
          minute =>
            minute % 15 === 0 ||
            Math.abs(minute - releaseMinute) <= 15 ||
            minute === MINUTES.at(-1),
        ),
      );
      expect(await admin.findPosition(barge)).toEqual(expectedPosition);
    },
  );
});
