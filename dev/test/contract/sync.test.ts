import {
  buildAssetDelete,
  buildAssetUpdate,
  buildBarges,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '../../src/testing/builders';
import { createAdmin } from '../../src/testing/TestClient';
import { describeContract } from './backends';

describeContract(backend => {
  let admin, barges, vessel, since;

  beforeEach(async () => {
    admin = await createAdmin(backend.url);
    barges = await admin.createAssets(buildBarges(4));
    [vessel] = await admin.createAssets([buildVessel()]);
    await admin.postReports([buildReport(vessel, { lat: 31, reported_at: getTimeAgo(60) })]);
    since = (await admin.getPage()).next_since;
  });

  it('sends vessels first', async () => {
    expect((await admin.getPage({ limit: 1 })).assets).toMatchObject([{ id: vessel.id }]);
  });

  it('increases fetched with each page until it equals total', async () => {
    const first = await admin.getPage({ limit: 2 });
    const second = await admin.getPage({ limit: 2, cursor: first.cursor });
    const third = await admin.getPage({ limit: 2, cursor: second.cursor });

    expect([first, second, third]).toMatchObject([
      { fetched: 2, total: 5 },
      { fetched: 4, total: 5 },
      { fetched: 5, total: 5, cursor: null },
    ]);
  });

  it('treats empty parameters as absent', async () => {
    expect(await admin.fetchReply('GET /sync?since=&cursor=&limit=')).toMatchObject({ fetched: 5 });
  });

  it('sends nothing when nothing changed', async () => {
    expect(await admin.getPage({ since })).toEqual({
      fetched: 0,
      total: 0,
      cursor: null,
      next_since: since,
      assets: [],
      positions: [],
      tracks: [],
      tow_assignments: [],
      mile_markers_version: null,
      server_time: expect.any(String),
    });
  });

  it('sends only the position and new track points for a position-only update', async () => {
    await admin.postReports([buildReport(vessel, { lat: 32 })]);

    expect(await admin.getPage({ since })).toMatchObject({
      total: 1,
      assets: [],
      positions: [{ asset_id: vessel.id, lat: 32 }],
      tracks: [{ asset_id: vessel.id, points: [[expect.any(Number), 32, -90]] }],
    });
  });

  it('returns a position with the documented fields', async () => {
    const report = buildReport(vessel);
    await admin.postReports([report]);

    expect(await admin.findPosition(vessel)).toEqual({ ...report, asset_id: vessel.id });
  });

  it('sends the full record of an edited vessel', async () => {
    await admin.applyChanges([buildAssetUpdate(vessel, { name: 'Renamed' })]);

    expect(await admin.getPage({ since })).toMatchObject({
      assets: [{ name: 'Renamed' }],
      positions: [{ lat: 31 }],
      tracks: [{ asset_id: vessel.id }],
    });
  });

  it('sends the track point of a late report without moving the vessel', async () => {
    await admin.postReports([buildReport(vessel, { lat: 30, reported_at: getTimeAgo(120) })]);

    expect(await admin.getPage({ since })).toMatchObject({
      positions: [{ lat: 31 }],
      tracks: [{ points: [[expect.any(Number), 30, -90]] }],
    });
  });

  it('leaves points older than 24 hours out of a track', async () => {
    await admin.postReports([buildReport(vessel, { reported_at: getTimeAgo(24 * 60 + 1) })]);

    expect((await admin.getPage()).tracks[0].points).toHaveLength(1);
  });

  it('excludes a report of over 30 knots', async () => {
    await admin.postReports([buildReport(vessel, { lat: 40, sog_knots: 30.1 })]);

    expect(await admin.getPage({ since })).toMatchObject({ positions: [], tracks: [] });
  });

  it('omits the position and the track of a previous MMSI', async () => {
    await admin.applyChanges([buildAssetUpdate(vessel, { mmsi: '368999999' })]);

    expect(await admin.getPage()).toMatchObject({ positions: [], tracks: [] });
  });

  it('sends a deletion to a phone that has synced', async () => {
    await admin.applyChanges([buildAssetDelete(vessel)]);

    expect(await admin.getPage({ since })).toMatchObject({
      assets: [{ id: vessel.id, deleted_at: expect.any(String) }],
      positions: [],
      tracks: [],
    });
  });

  it('leaves deleted assets out of a first sync', async () => {
    await admin.applyChanges([buildAssetDelete(vessel)]);

    expect((await admin.getPage()).total).toBe(4);
  });

  it('delivers an edit to an already paged asset in the next pull', async () => {
    const first = await admin.getPage({ limit: 3 });
    await admin.applyChanges([buildAssetUpdate(barges[0], { name: 'Edited' })]);
    const last = await admin.getPage({ cursor: first.cursor });

    expect((await admin.getPage({ since: last.next_since })).assets).toMatchObject([
      { name: 'Edited' },
    ]);
  });

  it('sends the members when one joins', async () => {
    const crew = await admin.addMember('crew');

    expect((await admin.getPage({ since })).members).toMatchObject([
      { role: 'admin' },
      { role: 'crew', name: crew.userId },
    ]);
  });

  it('returns resync_required when since exceeds the workspace version', async () => {
    expect(await admin.sendRequest(`GET /sync?since=${since + 1}`)).toMatchObject({
      status: 409,
      data: { error: { code: 'resync_required' } },
    });
  });
});
