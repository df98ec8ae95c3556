import { randomUUID } from 'node:crypto';

import {
  buildAssetCreate,
  buildAssetDelete,
  buildAssetUpdate,
  buildAssignment,
  buildBarge,
  buildFacility,
  buildFacilityCreate,
  buildFacilityDelete,
  buildFacilityUpdate,
  buildPlacement,
  buildRelease,
  buildReport,
  buildThresholdUpdate,
  buildVessel,
  buildVoid,
} from '@towboard/dev/testing/builders';
import { createAdmin, TestClient } from '@towboard/dev/testing/TestClient';

import { setUpServer } from './support';

const server = setUpServer();
let owner, colleague, barge, vessel, assignment, facility, inviteCode;

beforeEach(async () => {
  owner = await createAdmin(server.url);
  colleague = await owner.addMember('crew');
  inviteCode = await owner.createInviteCode('crew');
  [barge, vessel] = await owner.createAssets([buildBarge(), buildVessel()]);
  assignment = buildAssignment(barge, vessel);
  facility = buildFacility();
  await owner.applyChanges([assignment, buildFacilityCreate(facility)]);
  await owner.postReports([buildReport(vessel)]);
  await owner.fetchReply('POST /module-interest', { id: randomUUID(), module: 'billing' });
});

/** Every row of the owner's workspace, in every company table. */
async function dumpWorkspace() {
  const { rows: tables } = await server.pool.query(
    "SELECT table_name FROM information_schema.columns WHERE column_name = 'workspace_id'",
  );
  const queries = tables.map(
    ({ table_name }) => `SELECT * FROM ${table_name} WHERE workspace_id = $1`,
  );
  const results = await Promise.all(
    [...queries, 'SELECT * FROM workspaces WHERE id = $1'].map(sql =>
      server.pool.query(sql, [owner.member.workspace_id]),
    ),
  );
  return results.map(result => result.rows);
}

function buildEveryChange() {
  return [
    buildAssetCreate(buildBarge({ id: barge.id })),
    buildAssetUpdate(barge, { name: 'Changed' }),
    buildRelease(barge, vessel),
    buildAssignment(barge, vessel),
    buildPlacement(barge, { lat: 30, lon: -91 }),
    buildVoid(assignment),
    buildAssetDelete(vessel),
    buildFacilityCreate(buildFacility({ id: facility.id })),
    buildFacilityUpdate(facility, { name: 'Changed' }),
    buildFacilityDelete(facility),
    buildThresholdUpdate(99),
  ];
}

const MEMBER_ENDPOINTS = {
  'GET /sync': user => user.sendRequest('GET /sync'),
  'GET /sync with since': user => user.sendRequest('GET /sync?since=1'),
  'GET /moves': user => user.sendRequest(`GET /moves?asset_id=${barge.id}`),
  'GET /mile-markers': user => user.sendRequest('GET /mile-markers'),
  'POST /changes': user => user.sendRequest('POST /changes', { changes: buildEveryChange() }),
  'POST /invites': user =>
    user.sendRequest('POST /invites', { role: 'admin', workspace_id: owner.member.workspace_id }),
  'GET /invites': user => user.sendRequest('GET /invites'),
  'DELETE /invites/:code': user => user.sendRequest(`DELETE /invites/${inviteCode}`),
  'PATCH /members/:id': user =>
    user.sendRequest(`PATCH /members/${colleague.member.id}`, { role: 'admin' }),
  'DELETE /members/:id': user => user.sendRequest(`DELETE /members/${colleague.member.id}`),
  'POST /feedback': user => user.sendRequest('POST /feedback', { id: randomUUID(), body: 'Text' }),
  'POST /module-interest': user =>
    user.sendRequest('POST /module-interest', {
      id: randomUUID(),
      module: 'billing',
      contact_info: '555 010 0199',
    }),
  'DELETE /module-interest/:module': user => user.sendRequest('DELETE /module-interest/billing'),
};

const ALL_ENDPOINTS = {
  ...MEMBER_ENDPOINTS,
  'GET /auth/session': user => user.sendRequest('GET /auth/session'),
  'DELETE /auth/session': user => user.sendRequest('DELETE /auth/session'),
  'POST /workspaces': user =>
    user.sendRequest('POST /workspaces', { name: 'Other', id: owner.member.workspace_id }),
  'POST /invites/redeem': user => user.sendRequest('POST /invites/redeem', { code: 'AAAAAAAA' }),
  'POST /ais/positions': user =>
    user.sendRequest('POST /ais/positions', { positions: [buildReport(vessel)] }),
};

async function createRemovedMember() {
  const user = await owner.addMember('admin');
  await owner.fetchReply(`DELETE /members/${user.member.id}`);
  return user;
}

async function createEndedSession() {
  const user = await new TestClient(server.url, owner.userId).signIn();
  await user.fetchReply('DELETE /auth/session');
  return user;
}

describe.each([
  ['a member of another workspace', () => createAdmin(server.url)],
  ['a removed member', createRemovedMember],
  ['an ended session', createEndedSession],
])('%s', (_description, createCaller) => {
  it.each(Object.entries(ALL_ENDPOINTS))(
    'reads and changes nothing through %s',
    async (_route, callEndpoint) => {
      const caller = await createCaller();
      const expectedRows = await dumpWorkspace();
      const privateValues = [
        owner.member.workspace_id,
        colleague.userId,
        inviteCode,
        barge.id,
        barge.number,
        vessel.id,
        vessel.mmsi,
        facility.id,
        facility.name,
        'billing',
      ];

      const response = await callEndpoint(caller);

      expect(JSON.stringify(response.data)).not.toMatch(new RegExp(privateValues.join('|')));
      expect(await dumpWorkspace()).toEqual(expectedRows);
    },
  );
});

it.each(Object.entries(MEMBER_ENDPOINTS))(
  'answers a removed member at %s with not_a_member',
  async (_route, callEndpoint) => {
    expect((await callEndpoint(await createRemovedMember())).data.error.code).toBe('not_a_member');
  },
);

it.each(Object.entries(ALL_ENDPOINTS))(
  'answers an ended session at %s with 401',
  async (_route, callEndpoint) => {
    expect((await callEndpoint(await createEndedSession())).status).toBe(401);
  },
);

it('does not let another workspace overwrite an assignment by reusing its id', async () => {
  const outsider = await createAdmin(server.url);
  const [ownBarge, ownVessel] = await outsider.createAssets([buildBarge(), buildVessel()]);

  const result = await outsider.postChange(
    buildAssignment(ownBarge, ownVessel, undefined, assignment.payload.id),
  );

  expect(result.status).toBe(422);
});
