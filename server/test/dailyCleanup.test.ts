import { createAdmin } from '@towboard/dev/testing/TestClient';

import { runDailyCleanup } from '../src/dailyCleanup';
import { setUpServer } from './support';

const server = setUpServer();

async function createIdleSession(idleDays) {
  const { userId } = await createAdmin(server.url);
  await server.pool.query(
    'UPDATE sessions SET last_used_at = now() - make_interval(days => $2) WHERE user_id = $1',
    [userId, idleDays],
  );
  return { user_id: userId };
}

async function createInvite(admin, daysUntilExpiry) {
  const code = await admin.createInviteCode('crew');
  await server.pool.query(
    'UPDATE invites SET expires_at = now() + make_interval(days => $2) WHERE code = $1',
    [code, daysUntilExpiry],
  );
  return { code };
}

beforeEach(() => server.pool.query('TRUNCATE sessions, invites'));

it('deletes only the sessions that were unused for over 30 days', async () => {
  const [, ...expected] = await Promise.all([31, 29, 0].map(createIdleSession));

  const output = await runDailyCleanup(server.pool);

  const { rows } = await server.pool.query('SELECT user_id FROM sessions ORDER BY last_used_at');
  expect(rows).toEqual(expected);
  expect(output).toContain('1 sessions and 0 invites');
});

it('deletes only the invites that expired over 30 days ago', async () => {
  const admin = await createAdmin(server.url);
  const [, ...expected] = await Promise.all([-31, -29, 1].map(days => createInvite(admin, days)));

  const output = await runDailyCleanup(server.pool);

  const { rows } = await server.pool.query('SELECT code FROM invites ORDER BY expires_at');
  expect(rows).toEqual(expected);
  expect(output).toContain('0 sessions and 1 invites');
});
