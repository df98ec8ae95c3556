import { createAdmin } from '@towboard/dev/testing/TestClient';

import { countBlockedQueries, setUpServer } from './support';

const server = setUpServer();
let admin;

beforeEach(async () => {
  const firstAdmin = await createAdmin(server.url);
  admin = await firstAdmin.addMember('admin');
});

/** Demotes `admin` after their request is authenticated, and before it locks the workspace. */
async function sendDuringDemotion(route, body) {
  const { id, workspace_id: workspaceId } = admin.member;
  const client = await server.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  await client.query('SELECT FROM workspaces WHERE id = $1 FOR UPDATE', [workspaceId]);
  await client.query("UPDATE members SET role = 'crew' WHERE id = $1", [id]);
  const response = admin.sendRequest(route, body);
  await expect.poll(() => countBlockedQueries(server)).toBe(1);
  await client.query('COMMIT');
  return response;
}

it('refuses a role change from an admin who is demoted during the request', async () => {
  const response = await sendDuringDemotion(`PATCH /members/${admin.member.id}`, { role: 'admin' });

  expect(response.status).toBe(403);
});

it('refuses an invite from an admin who is demoted during the request', async () => {
  const response = await sendDuringDemotion('POST /invites', { role: 'admin' });

  expect(response.status).toBe(403);
});
