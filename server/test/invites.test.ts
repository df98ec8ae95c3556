import { createAdmin, TestClient } from '@towboard/dev/testing/TestClient';

import { MAX_FAILURE_COUNT } from '../src/http/failureLimiter';
import { setUpServer } from './support';

const server = setUpServer();
let admin, newcomer;

beforeEach(async () => {
  admin = await createAdmin(server.url);
  newcomer = await new TestClient(server.url).signIn();
});

function redeemCode(user, code) {
  return user.sendRequest('POST /invites/redeem', { code });
}

async function createExpiredInvite() {
  const code = await admin.createInviteCode('crew');
  await server.pool.query(
    "UPDATE invites SET expires_at = now() - interval '1 second' WHERE code = $1",
    [code],
  );
  return code;
}

it('does not list an expired invite', async () => {
  await createExpiredInvite();

  expect(await admin.fetchReply('GET /invites')).toEqual({ invites: [] });
});

it('refuses an expired invite', async () => {
  const code = await createExpiredInvite();

  expect(await redeemCode(newcomer, code)).toMatchObject({
    status: 409,
    data: { error: { code: 'invite_expired' } },
  });
});

it('rate-limits a user after repeated invalid invite codes', async () => {
  for (let count = 0; count < MAX_FAILURE_COUNT; count += 1) await redeemCode(newcomer, 'AAAAAAAA');

  expect((await redeemCode(newcomer, await admin.createInviteCode('crew'))).status).toBe(429);
});
