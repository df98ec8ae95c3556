import {
  buildAssetUpdate,
  buildAssignment,
  buildRelease,
  buildVoid,
} from '@towboard/dev/testing/builders';
import {
  createFixtureAdmin,
  FIXTURE_ROWS,
  FIXTURE_TIME,
  getFixtureAsset,
  startUpgradedServer,
} from '@towboard/dev/testing/releaseFixtures';
import { TestClient } from '@towboard/dev/testing/TestClient';

import { createFeedbackReport } from '../src/feedback/report';
import { createModuleRequestReport } from '../src/modules/report';

let server;
let admin;

function getTime(timeOfDay) {
  return `2026-12-01T${timeOfDay}:00.000Z`;
}

async function setUpServer() {
  server = await startUpgradedServer();
  admin = createFixtureAdmin(server.url);
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(FIXTURE_TIME) });
  return async () => {
    vi.useRealTimers();
    await server.stop();
  };
}

async function findTowingVesselNumber(barge) {
  const page = await admin.getPage();
  const assignment = page.tow_assignments.find(
    row => row.barge_id === barge.id && !row.released_at,
  );
  return page.assets.find(asset => asset.id === assignment?.vessel_id)?.number ?? null;
}

describe('reading a database of release 1.0.0', () => {
  beforeAll(setUpServer);

  it('keeps the workspace and its threshold', async () => {
    const { workspace } = await admin.getPage();

    expect(workspace).toMatchObject({ name: 'River Towing', stale_minutes: 20 });
  });

  it.each(['admin', 'dispatcher', 'crew'])('keeps the member with role %s', async role => {
    const { members } = await admin.getPage();

    expect(members).toContainEqual(expect.objectContaining({ user_id: role, name: role, role }));
  });

  it('lists every asset that was not deleted', async () => {
    const { assets } = await admin.getPage();

    expect(
      assets
        .filter(asset => !asset.deleted_at)
        .map(asset => asset.number)
        .sort(),
    ).toEqual([
      'B-ACCEPTED',
      'B-DROPPED',
      'B-FIRST-PAGE',
      'B-GAP',
      'B-IN-TOW',
      'B-NEVER-TOWED',
      'B-NEW-MMSI',
      'B-QUEUED-ASSIGN',
      'B-QUEUED-DELETE',
      'B-QUEUED-DROP',
      'B-QUEUED-TRANSFER',
      'B-SECOND-PAGE',
      'B-TIMEOUT',
      'B-TRANSFERRED',
      'B-VESSEL-DELETED',
      'MV-ALTON',
      'MV-CAIRO',
      'MV-GAP',
      'MV-NEW-MMSI',
    ]);
  });

  it.each([
    { number: 'B-IN-TOW', type: 'barge', name: 'Hopper', notes: 'Corn' },
    { number: 'MV-ALTON', type: 'vessel', name: 'Alton', mmsi: '368000001' },
    { number: 'MV-NEW-MMSI', type: 'vessel', mmsi: '368000009' },
  ])('keeps the fields of $number', async fields => {
    const { assets } = await admin.getPage();

    expect(assets).toContainEqual(expect.objectContaining(fields));
  });

  it.each([
    ['B-IN-TOW', 'MV-ALTON'],
    ['B-TRANSFERRED', 'MV-CAIRO'],
    ['B-NEW-MMSI', 'MV-NEW-MMSI'],
    ['B-QUEUED-DROP', 'MV-ALTON'],
    ['B-QUEUED-TRANSFER', 'MV-ALTON'],
    ['B-DROPPED', null],
    ['B-GAP', null],
    ['B-VESSEL-DELETED', null],
    ['B-NEVER-TOWED', null],
  ])('keeps the towing vessel of %s: %s', async (bargeNumber, vesselNumber) => {
    expect(await findTowingVesselNumber(getFixtureAsset(bargeNumber))).toBe(vesselNumber);
  });

  it.each([
    ['MV-ALTON', 35.2, '11:30'],
    ['MV-CAIRO', 36.2, '11:30'],
    ['MV-GAP', 37.3, '11:01'],
    ['MV-NEW-MMSI', 39.1, '10:00'],
    ['B-DROPPED', 35.1, '09:00'],
    ['B-GAP', 37, '08:00'],
    ['B-VESSEL-DELETED', 38.1, '09:29'],
  ])('keeps %s at latitude %d, reported at %s', async (assetNumber, lat, timeOfDay) => {
    const position = await admin.findPosition(getFixtureAsset(assetNumber));

    expect(position).toMatchObject({ lat, lon: -90, reported_at: getTime(timeOfDay) });
  });

  it('has no position for a barge that was never towed', async () => {
    expect(await admin.findPosition(getFixtureAsset('B-NEVER-TOWED'))).toBeUndefined();
  });

  it('lists the stored assignment and release as moves', async () => {
    const { moves } = await admin.getMovePage(getFixtureAsset('B-GAP'));

    expect(moves).toMatchObject([{ type: 'release', lat: 37 }, { type: 'assignment' }]);
  });

  it('keeps a track, without its suspect report', async () => {
    const { tracks } = await admin.getPage();

    const { points } = tracks.find(track => track.asset_id === getFixtureAsset('MV-ALTON').id);
    expect(points.map(([, lat]) => lat)).toEqual([35, 35.1, 35.2]);
  });

  it('lists only the open module requests', async () => {
    const page = await admin.getPage();

    expect(page.module_interests.map(request => request.module)).toEqual(['billing', 'surveys']);
  });

  it('keeps the contact detail of a module request', async () => {
    expect(await createModuleRequestReport(server.pool)).toContain('office@example.com');
  });

  it('keeps the feedback', async () => {
    expect(await createFeedbackReport(server.pool)).toContain('Show river miles');
  });
});

describe('writing to a database of release 1.0.0', () => {
  // Each test changes different records, so they share one server.
  beforeAll(setUpServer);

  it('redeems an unused invite', async () => {
    const { code } = FIXTURE_ROWS.invites.find(invite => !invite.used_by);
    const user = await new TestClient(server.url).signIn();

    const { member } = await user.fetchReply('POST /invites/redeem', { code });

    expect(member.role).toBe('crew');
  });

  it('refuses a used invite', async () => {
    const { code } = FIXTURE_ROWS.invites.find(invite => invite.used_by);
    const user = await new TestClient(server.url).signIn();

    const { data } = await user.sendRequest('POST /invites/redeem', { code });

    expect(data.error.code).toBe('invite_used');
  });

  it('returns the stored result for a replayed change id', async () => {
    const { id } = FIXTURE_ROWS.change_results.find(result => result.status === 409);
    const change = buildAssetUpdate(getFixtureAsset('B-DROPPED'), { notes: 'Replayed' });

    const result = await admin.postChange({ ...change, id });

    expect(result.code).toBe('duplicate_number');
  });

  it('positions a late drop from the stored reports', async () => {
    const barge = getFixtureAsset('B-QUEUED-DROP');

    await admin.applyChanges([buildRelease(barge, getFixtureAsset('MV-ALTON'), getTime('08:00'))]);

    expect(await admin.findPosition(barge)).toMatchObject({ lat: 35 });
  });

  it.each(['B-GAP', 'B-VESSEL-DELETED'])(
    'leaves %s where it was after a pick-up and its void',
    async bargeNumber => {
      const barge = getFixtureAsset(bargeNumber);
      const { lat, lon, reported_at } = await admin.findPosition(barge);
      const assignment = buildAssignment(barge, getFixtureAsset('MV-ALTON'));
      await admin.applyChanges([assignment]);

      await admin.applyChanges([buildVoid(assignment)]);

      expect(await findTowingVesselNumber(barge)).toBeNull();
      expect(await admin.findPosition(barge)).toMatchObject({ lat, lon, reported_at });
    },
  );

  it('ends a late assignment at the stored release that had ended nothing', async () => {
    const barge = getFixtureAsset('B-IN-TOW');

    await admin.applyChanges([
      buildAssignment(barge, getFixtureAsset('MV-CAIRO'), getTime('08:30')),
    ]);

    expect(await findTowingVesselNumber(barge)).toBeNull();
  });
});
