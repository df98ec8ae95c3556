import { buildReport, buildVessel } from '@towboard/dev/testing/builders';
import { createAdmin, TestClient } from '@towboard/dev/testing/TestClient';

import { hashToken } from '../../src/auth/tokens';
import { setUpServer } from '../support';

const server = setUpServer({ AIS_INGEST_TOKEN: '' });
let admin, vessel, receiver;

async function createReceiver() {
  const client = new TestClient(server.url);
  client.token = (await admin.fetchReply('POST /ais/token')).token;
  return client;
}

function postReport(client, reportingVessel) {
  return client.sendRequest('POST /ais/positions', { positions: [buildReport(reportingVessel)] });
}

beforeEach(async () => {
  admin = await createAdmin(server.url);
  [vessel] = await admin.createAssets([buildVessel()]);
  receiver = await createReceiver();
});

it.each(['dispatcher', 'crew'])('refuses to create a token for the role %s', async role => {
  const member = await admin.addMember(role);

  expect((await member.sendRequest('POST /ais/token')).status).toBe(403);
});

it('replaces the previous token', async () => {
  const newReceiver = await createReceiver();

  expect((await postReport(receiver, vessel)).status).toBe(401);
  expect((await postReport(newReceiver, vessel)).status).toBe(200);
});

it('stores only the hash of a token', async () => {
  const { workspace_id } = admin.member;

  const { rows } = await server.pool.query('SELECT * FROM ais_tokens WHERE workspace_id = $1', [
    workspace_id,
  ]);

  expect(rows).toEqual([{ workspace_id, token_hash: hashToken(receiver.token) }]);
});

it("stores a report only in the token's workspace", async () => {
  const otherAdmin = await createAdmin(server.url);
  const [sameVessel] = await otherAdmin.createAssets([buildVessel({ mmsi: vessel.mmsi })]);

  await postReport(receiver, vessel);

  expect(await admin.findPosition(vessel)).toMatchObject({ mmsi: vessel.mmsi });
  expect(await otherAdmin.findPosition(sameVessel)).toBeUndefined();
});

it("returns the same counts for another workspace's MMSI as for an unknown one", async () => {
  const otherAdmin = await createAdmin(server.url);
  const [otherVessel] = await otherAdmin.createAssets([buildVessel()]);

  const trackedResponse = await postReport(receiver, otherVessel);
  const unknownResponse = await postReport(receiver, buildVessel());

  expect(trackedResponse.data).toMatchObject({ stored_count: 0, ignored_count: 1 });
  expect(trackedResponse.data).toEqual(unknownResponse.data);
});

it('refuses an AIS token as a session token', async () => {
  expect((await receiver.sendRequest('GET /sync')).status).toBe(401);
});

it('refuses a session token as an AIS token', async () => {
  expect((await postReport(admin, vessel)).status).toBe(401);
});
