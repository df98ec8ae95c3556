import {
  buildAssetDelete,
  buildAssignment,
  buildBarge,
  buildRelease,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '../../src/testing/builders';
import { createAdmin } from '../../src/testing/TestClient';
import { describeContract } from './backends';

describeContract(backend => {
  let admin, barge, vessel, otherVessel;

  beforeEach(async () => {
    admin = await createAdmin(backend.url);
    [barge, vessel, otherVessel] = await admin.createAssets([
      buildBarge(),
      buildVessel(),
      buildVessel(),
    ]);
    await admin.applyChanges([buildAssignment(barge, vessel, getTimeAgo(5000))]);
  });

  async function listAssignments() {
    return (await admin.getPage()).tow_assignments;
  }

  function reportLatitude(lat, minutesAgo, fields) {
    return admin.postReports([
      buildReport(vessel, { lat, reported_at: getTimeAgo(minutesAgo), ...fields }),
    ]);
  }

  it('releases the old assignment on a reassignment', async () => {
    const transferredAt = getTimeAgo(10);

    await admin.applyChanges([buildAssignment(barge, otherVessel, transferredAt)]);

    expect(await listAssignments()).toMatchObject([
      { vessel_id: vessel.id, released_at: transferredAt },
      { vessel_id: otherVessel.id, released_at: null },
    ]);
  });

  it('keeps the open assignment when an older assignment arrives later', async () => {
    await admin.applyChanges([buildAssignment(barge, otherVessel, getTimeAgo(6000))]);

    expect(await listAssignments()).toMatchObject([{ vessel_id: vessel.id, released_at: null }]);
  });

  it('sends the newest assignment with released_by, regardless of its age', async () => {
    await admin.applyChanges([buildRelease(barge, vessel, getTimeAgo(4000))]);

    expect(await listAssignments()).toMatchObject([{ released_by: admin.userId }]);
  });

  it('positions a released barge at the report nearest to released_at', async () => {
    await Promise.all([
      reportLatitude(31.99, 65),
      reportLatitude(32, 59),
      reportLatitude(32.01, 55),
    ]);

    await admin.applyChanges([buildRelease(barge, vessel, getTimeAgo(60))]);

    expect(await admin.findPosition(barge)).toMatchObject({ lat: 32 });
  });

  it('never uses a suspect report as a last known position', async () => {
    await Promise.all([reportLatitude(31, 70), reportLatitude(32, 61, { sog_knots: 31 })]);

    await admin.applyChanges([buildRelease(barge, vessel, getTimeAgo(60))]);

    expect(await admin.findPosition(barge)).toMatchObject({ lat: 31 });
  });

  it('sends the barge again when a late report corrects its last known position', async () => {
    await reportLatitude(31, 70);
    await admin.applyChanges([buildRelease(barge, vessel, getTimeAgo(60))]);
    const since = (await admin.getPage()).next_since;

    await reportLatitude(32, 61);

    expect((await admin.getPage({ since })).positions).toContainEqual(
      expect.objectContaining({ asset_id: barge.id, lat: 32 }),
    );
  });

  it('releases the barges of a deleted vessel at its last position', async () => {
    await reportLatitude(31, 70);
    const deletedAt = getTimeAgo(60);

    await admin.applyChanges([buildAssetDelete(vessel, deletedAt)]);

    expect(await admin.getPage()).toMatchObject({
      tow_assignments: [{ released_at: deletedAt }],
      positions: [{ asset_id: barge.id, lat: 31 }],
    });
  });

  it('accepts an assignment dated before the deletion of its vessel', async () => {
    await admin.applyChanges([buildAssetDelete(otherVessel, getTimeAgo(60))]);

    expect(
      await admin.postChange(buildAssignment(barge, otherVessel, getTimeAgo(61))),
    ).toMatchObject({ status: 200 });
  });

  it('accepts an assignment that is back-dated to before the deletion of its vessel', async () => {
    await admin.applyChanges([buildAssetDelete(otherVessel, getTimeAgo(60))]);
    const assignment = buildAssignment(barge, otherVessel);
    assignment.payload.occurred_at = getTimeAgo(61);

    expect(await admin.postChange(assignment)).toMatchObject({ status: 200 });
  });

  describe('a vessel deletion dated between an assignment and its release', () => {
    let towChanges, deletion;

    beforeEach(() => {
      towChanges = [
        buildAssignment(barge, otherVessel, getTimeAgo(90)),
        buildRelease(barge, otherVessel, getTimeAgo(30)),
      ];
      deletion = buildAssetDelete(otherVessel, getTimeAgo(60));
    });

    it('sets released_at to deleted_at when the deletion arrives last', async () => {
      await admin.applyChanges(towChanges);

      await admin.applyChanges([deletion]);

      expect((await listAssignments()).at(-1)).toMatchObject({
        vessel_id: otherVessel.id,
        released_at: deletion.created_at,
      });
    });

    it('sets released_at to deleted_at when the deletion arrives first', async () => {
      await admin.applyChanges([deletion]);

      await admin.postChanges(towChanges);

      expect((await listAssignments()).at(-1)).toMatchObject({
        vessel_id: otherVessel.id,
        released_at: deletion.created_at,
      });
    });
  });

  it("keeps released_at at the vessel's deleted_at when the barge is reassigned later", async () => {
    const deletedAt = getTimeAgo(60);
    await admin.applyChanges([buildAssetDelete(vessel, deletedAt)]);

    await admin.applyChanges([buildAssignment(barge, otherVessel, getTimeAgo(30))]);

    expect((await listAssignments())[0]).toMatchObject({
      vessel_id: vessel.id,
      released_at: deletedAt,
    });
  });

  it('refuses an assignment dated after the deletion of its vessel', async () => {
    await admin.applyChanges([buildAssetDelete(otherVessel, getTimeAgo(60))]);

    expect(
      await admin.postChange(buildAssignment(barge, otherVessel, getTimeAgo(59))),
    ).toMatchObject({ code: 'asset_deleted' });
  });

  it("refuses an assignment whose occurred_at equals its vessel's deleted_at", async () => {
    const deletedAt = getTimeAgo(60);
    await admin.applyChanges([buildAssetDelete(otherVessel, deletedAt)]);

    const result = await admin.postChange(buildAssignment(barge, otherVessel, deletedAt));

    expect(result).toMatchObject({ code: 'asset_deleted' });
  });

  it('refuses to assign a vessel to a barge', async () => {
    expect(await admin.postChange(buildAssignment(vessel, barge))).toMatchObject({ status: 422 });
  });
});
