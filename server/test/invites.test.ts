import { createAdmin, TestClient } from '@towboard/dev/testing/TestClient';

import { MAX_FAILURE_COUNT } from '../src/http/failureLimiter';
import { MAX_OPEN_INVITE_COUNT } from '../src/invites/operations';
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

it('checks exactly 20 of 57 concurrent invalid invite codes', async () => {
  const responses = await Promise.all(
    Array.from({ length: 57 }, () => redeemCode(newcomer, 'AAAAAAAA')),
  );

  expect(responses.map(response => response.data.error.code).sort()).toEqual([
    ...Array(20).fill('invite_not_found'),
    ...Array(37).fill('rate_limited'),
  ]);
});

describe('at the limit of open invites', () => {
  let code;

  beforeEach(async () => {
    await server.pool.query(
      `INSERT INTO invites (code, role, expires_at, workspace_id, created_by)
       SELECT gen_random_uuid(), 'crew', now() + interval '1 day', $1, $2 FROM generate_series(1, $3)`,
      [admin.member.workspace_id, admin.userId, MAX_OPEN_INVITE_COUNT - 1],
    );
    code = await admin.createInviteCode('crew');
  });

  it('refuses another invite', async () => {
    expect(await admin.sendRequest('POST /invites', { role: 'crew' })).toMatchObject({
      status: 409,
      data: { error: { code: 'invite_limit' } },
    });
  });

  it('creates another invite after one is redeemed', async () => {
    await redeemCode(newcomer, code);

    expect((await admin.sendRequest('POST /invites', { role: 'crew' })).status).toBe(200);
  });
});
