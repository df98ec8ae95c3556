import { createAdmin, TestClient } from '@towboard/dev/testing/TestClient';
import { DAY_MS } from '@towboard/domain';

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

it('issues an invite for 7 days', async () => {
  const invite = await admin.fetchReply('POST /invites', { role: 'crew' });

  expect((Date.parse(invite.expires_at) - Date.now()) / DAY_MS).toBeCloseTo(7);
});

it('refuses an expired invite', async () => {
  const code = await admin.createInviteCode('crew');
  await server.pool.query(
    "UPDATE invites SET expires_at = now() - interval '1 second' WHERE code = $1",
    [code],
  );

  expect(await redeemCode(newcomer, code)).toMatchObject({
    status: 409,
    data: { error: { code: 'invite_expired' } },
  });
});

it('admits one of two users who redeem an invite simultaneously', async () => {
  const code = await admin.createInviteCode('crew');
  const secondUser = await new TestClient(server.url).signIn();

  const responses = await Promise.all([redeemCode(newcomer, code), redeemCode(secondUser, code)]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

it('does not let a removed admin return with their own invite', async () => {
  const secondAdmin = await admin.addMember('admin');
  const code = await secondAdmin.createInviteCode('admin');

  await admin.fetchReply(`DELETE /members/${secondAdmin.member.id}`);

  expect((await redeemCode(secondAdmin, code)).status).toBe(404);
});

it('keeps one of two admins who remove each other simultaneously', async () => {
  const secondAdmin = await admin.addMember('admin');

  const responses = await Promise.all([
    admin.sendRequest(`DELETE /members/${secondAdmin.member.id}`),
    secondAdmin.sendRequest(`DELETE /members/${admin.member.id}`),
  ]);

  expect(responses.filter(response => response.status === 204)).toHaveLength(1);
});

it('limits a user after their failed codes', async () => {
  for (let count = 0; count < MAX_FAILURE_COUNT; count += 1) await redeemCode(newcomer, 'AAAAAAAA');

  expect((await redeemCode(newcomer, await admin.createInviteCode('crew'))).status).toBe(429);
});
