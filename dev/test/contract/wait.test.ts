import { setTimeout as sleep } from 'node:timers/promises';

import {
  buildAssetUpdate,
  buildAssignment,
  buildBarge,
  buildFacility,
  buildFacilityCreate,
  buildRelease,
  buildReport,
  buildThresholdUpdate,
  buildVessel,
  buildVoid,
  getTimeAgo,
} from '../../src/testing/builders';
import { createAdmin } from '../../src/testing/TestClient';
import { describeContract } from './backends';

/** Below the default `wait_seconds` of `requestPage`, so that a request that stays held rejects. */
const REQUEST_TIMEOUT_MS = 15_000;
/** Lets the server start or end a wait. A slower server makes a test weaker, and never fails it. */
const SERVER_DELAY_MS = 60;

describeContract(backend => {
  let admin, crew, barge, vessel, release, since;

  beforeEach(async () => {
    admin = await createAdmin(backend.url);
    crew = await admin.addMember('crew');
    [barge, vessel] = await admin.createAssets([buildBarge(), buildVessel()]);
    release = buildRelease(barge, vessel, getTimeAgo(100));
    await admin.postReports([buildReport(vessel, { reported_at: getTimeAgo(105) })]);
    await admin.applyChanges([buildAssignment(barge, vessel, getTimeAgo(200)), release]);
    since = (await admin.getPage()).next_since;
  });

  function requestPage(params) {
    return crew.sendRequest('GET /sync', undefined, {
      params: { since, wait_seconds: 30, ...params },
      timeout: REQUEST_TIMEOUT_MS,
    });
  }

  /** Runs `action` while the server holds a request, and resolves to that request's response. */
  async function runDuringWait(action) {
    const [response] = await Promise.all([requestPage(), sleep(SERVER_DELAY_MS).then(action)]);
    return response;
  }

  function renameBarge() {
    return admin.applyChanges([buildAssetUpdate(barge, { name: 'New' })]);
  }

  describe('GET /sync with wait_seconds', () => {
    it.each([
      [
        'a move',
        () => admin.applyChanges([buildAssignment(barge, vessel)]),
        { tow_assignments: [{}, { released_at: null }] },
      ],
      [
        'a void',
        () => admin.applyChanges([buildVoid(release)]),
        { tow_assignments: [{ released_at: null }] },
      ],
      ['an edit', renameBarge, { assets: [{ name: 'New' }] }],
      [
        'a new facility',
        () => admin.applyChanges([buildFacilityCreate(buildFacility({ name: 'Upper Fleet' }))]),
        { facilities: [{ name: 'Upper Fleet' }] },
      ],
      ['a new member', () => admin.addMember('crew'), { members: [{}, {}, {}] }],
      [
        'a new threshold',
        () => admin.applyChanges([buildThresholdUpdate(120)]),
        { workspace: { stale_minutes: 120 } },
      ],
      [
        'a late report that moves a barge',
        () => admin.postReports([buildReport(vessel, { lat: 36, reported_at: getTimeAgo(101) })]),
        { assets: [{ type: 'barge' }], positions: [{ lat: 36 }, { lat: 36 }] },
      ],
    ])('ends the wait at %s', async (_description, applyChange, expectedPage) => {
      const { data } = await runDuringWait(applyChange);

      expect(data).toMatchObject(expectedPage);
    });

    it.each([
      ['a vessel report', () => admin.postReports([buildReport(vessel)])],
      [
        "another workspace's change",
        async () => (await createAdmin(backend.url)).createAssets([buildBarge()]),
      ],
    ])('keeps waiting after %s', async (_description, applyChange) => {
      const { data } = await runDuringWait(async () => {
        await applyChange();
        await sleep(SERVER_DELAY_MS);
        await renameBarge();
      });

      expect(data.assets).toMatchObject([{ name: 'New' }]);
    });

    it('waits although a vessel has moved after since', async () => {
      await admin.postReports([buildReport(vessel)]);

      const { data } = await runDuringWait(renameBarge);

      expect(data.assets).toMatchObject([{ name: 'New' }]);
    });

    it('sends the vessel positions when wait_seconds have elapsed', async () => {
      await admin.postReports([buildReport(vessel, { lat: 36 })]);

      const { data } = await requestPage({ wait_seconds: 1 });

      expect(data).toMatchObject({ assets: [], positions: [{ asset_id: vessel.id, lat: 36 }] });
    });

    it('does not wait when a record has changed after since', async () => {
      await renameBarge();

      const { data } = await requestPage();

      expect(data.assets).toMatchObject([{ name: 'New' }]);
    });

    it('does not wait with a cursor', async () => {
      const [otherVessel] = await admin.createAssets([buildVessel()]);
      since = (await admin.getPage()).next_since;
      await admin.postReports([buildReport(vessel), buildReport(otherVessel)]);
      const { cursor } = await admin.getPage({ since, limit: 1 });

      const { data } = await requestPage({ cursor });

      expect(data).toMatchObject({ fetched: 2, cursor: null });
    });

    it('does not wait before it rejects an unknown since', async () => {
      const { data } = await requestPage({ since: since + 1000 });

      expect(data.error.code).toBe('resync_required');
    });

    it.each([
      [0, 200],
      ['', 200],
      [31, 422],
      [-1, 422],
      [1.5, 422],
      ['text', 422],
    ])('answers wait_seconds=%j with status %i', async (waitSeconds, expectedStatus) => {
      expect((await requestPage({ wait_seconds: waitSeconds })).status).toBe(expectedStatus);
    });

    it('sends no data to a member who is removed during the wait', async () => {
      const { data } = await runDuringWait(() =>
        admin.fetchReply(`DELETE /members/${crew.member.id}`),
      );

      expect(data).toEqual({ error: expect.objectContaining({ code: 'not_a_member' }) });
    });

    it('sends no data to a session that ends during the wait', async () => {
      const { data } = await runDuringWait(async () => {
        await crew.fetchReply('DELETE /auth/session');
        await renameBarge();
      });

      expect(data).toEqual({ error: expect.objectContaining({ code: 'unauthenticated' }) });
    });
  });
});
