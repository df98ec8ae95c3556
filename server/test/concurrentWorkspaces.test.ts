import { randomUUID } from 'node:crypto';

import {
  buildAssetCreate,
  buildAssignment,
  buildBarge,
  buildFacility,
  buildFacilityCreate,
  buildReport,
  buildVessel,
} from '@towboard/dev/testing/builders';
import { createAdmin } from '@towboard/dev/testing/TestClient';

import { runTransaction } from '../src/database';
import { countBlockedQueries, setUpServer } from './support';

const server = setUpServer();
let workspaces;

async function createWorkspace() {
  const admin = await createAdmin(server.url);
  const [barge, vessel] = await admin.createAssets([buildBarge(), buildVessel()]);
  return { admin, barge, vessel };
}

beforeEach(async () => {
  workspaces = await Promise.all([createWorkspace(), createWorkspace()]);
});

it('serves other workspaces while one is locked, and answers its AIS post with 503', async () => {
  const [locked, other] = workspaces;
  const { token } = await locked.admin.fetchReply('POST /ais/token');
  let queuedRequests;

  await runTransaction(server.pool, async database => {
    await database.query('SELECT FROM workspaces WHERE id = $1 FOR UPDATE', [
      locked.admin.member.workspace_id,
    ]);
    const aisRequest = locked.admin.sendRequest(
      'POST /ais/positions',
      { positions: [buildReport(locked.vessel)] },
      { headers: { Authorization: `Bearer ${token}` } },
    );
    await expect.poll(() => countBlockedQueries(server)).toBe(1);
    queuedRequests = Array.from({ length: 3 * server.pool.options.max }, () =>
      locked.admin.sendRequest('POST /changes', { changes: [buildAssetCreate(buildBarge())] }),
    );

    await other.admin.applyChanges([buildAssignment(other.barge, other.vessel)]);

    expect((await other.admin.getPage()).tow_assignments).toHaveLength(1);
    expect(await other.admin.fetchReply('GET /health')).toEqual({ status: 'ok' });
    expect(await countBlockedQueries(server)).toBeLessThanOrEqual(1);
    expect(await aisRequest).toMatchObject({
      status: 503,
      data: { error: { code: 'unavailable' } },
    });
  });
  await Promise.all(queuedRequests);
});

describe('one new id sent to two workspaces at once', () => {
  const CHANGE_BUILDERS = {
    assets: (id, { vessel }) => [
      buildAssetCreate(buildBarge({ id })),
      buildAssignment({ id }, vessel),
    ],
    moves: (id, { barge, vessel }) => [buildAssignment(barge, vessel, undefined, id)],
    facilities: id => [buildFacilityCreate(buildFacility({ id }))],
  };

  /** A SHARE lock lets both requests find `id` unused, and blocks their inserts into `table`. */
  async function postConcurrentChanges(table, id) {
    const requests = await runTransaction(server.pool, async database => {
      await database.query(`LOCK TABLE ${table} IN SHARE MODE`);
      const pendingRequests = workspaces.map(async workspace => {
        const results = await workspace.admin.postChanges(CHANGE_BUILDERS[table](id, workspace));
        return { ...workspace, statuses: results.map(result => result.status) };
      });
      await expect.poll(() => countBlockedQueries(server)).toBe(2);
      return pendingRequests;
    });
    return Promise.all(requests);
  }

  it.each(Object.keys(CHANGE_BUILDERS))('is stored in %s for only one of them', async table => {
    const id = randomUUID();

    const outcomes = await postConcurrentChanges(table, id);

    const [accepted, refused] = outcomes.sort(
      (left, right) => left.statuses[0] - right.statuses[0],
    );
    const acceptedPage = JSON.stringify(await accepted.admin.getPage());
    const refusedPage = JSON.stringify(await refused.admin.getPage());
    expect(new Set(accepted.statuses)).toEqual(new Set([200]));
    expect(refused.statuses).not.toContain(200);
    expect(acceptedPage).toContain(id);
    expect(acceptedPage).not.toContain(refused.vessel.id);
    expect(refusedPage).not.toContain(id);
    expect(refusedPage).not.toContain(accepted.vessel.id);
  });
});
