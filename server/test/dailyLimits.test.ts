import { randomUUID } from 'node:crypto';

import { createAdmin } from '@towboard/dev/testing/TestClient';

import { MAX_DAILY_ROW_COUNT } from '../src/workspaces/dailyLimit';
import { setUpServer } from './support';

const server = setUpServer();

describe.each([
  { route: 'POST /feedback', table: 'feedback', columns: 'body', fields: { body: 'Thanks' } },
  {
    route: 'POST /module-interest',
    table: 'module_interests',
    columns: 'module, is_open',
    fields: { module: 'billing' },
  },
])('$route at the daily limit', ({ route, table, columns, fields }) => {
  let admin, storedId;

  async function postRow(client, id = randomUUID()) {
    return (await client.sendRequest(route, { id, ...fields })).status;
  }

  beforeEach(async () => {
    admin = await createAdmin(server.url);
    storedId = randomUUID();
    await admin.fetchReply(route, { id: storedId, ...fields });
    await server.pool.query(
      `INSERT INTO ${table} (id, workspace_id, ${columns})
       SELECT gen_random_uuid(), workspace_id, ${columns} FROM ${table}, generate_series(1, $2)
       WHERE id = $1`,
      [storedId, MAX_DAILY_ROW_COUNT - 1],
    );
  });

  it('refuses a new id, and does not store it', async () => {
    const id = randomUUID();

    expect(await postRow(admin, id)).toBe(429);
    expect((await server.pool.query(`SELECT FROM ${table} WHERE id = $1`, [id])).rowCount).toBe(0);
  });

  it('accepts a replay', async () => {
    expect(await postRow(admin, storedId)).toBe(200);
  });

  it('accepts a request of another workspace', async () => {
    expect(await postRow(await createAdmin(server.url))).toBe(200);
  });

  it('accepts one of several concurrent requests after one row is 24 hours old', async () => {
    await server.pool.query(
      `UPDATE ${table} SET created_at = now() - interval '24 hours' WHERE id = $1`,
      [storedId],
    );

    const statuses = await Promise.all([postRow(admin), postRow(admin), postRow(admin)]);

    expect(statuses.sort()).toEqual([200, 429, 429]);
  });
});
