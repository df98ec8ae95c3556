import { DAY_MS } from '@towboard/domain';

import { buildBarges } from '../../src/testing/builders';
import { createAdmin, TestClient } from '../../src/testing/TestClient';
import { describeContract } from './backends';

function buildErrorReply(status, code) {
  return { status, data: { error: { code } } };
}

describeContract(backend => {
  let admin, newcomer;

  beforeEach(async () => {
    admin = await createAdmin(backend.url);
    newcomer = await new TestClient(backend.url).signIn();
  });

  it('reports its health', async () => {
    expect(await admin.fetchReply('GET /health')).toEqual({ status: 'ok' });
  });

  it('returns a null member when a new user signs in', () => {
    expect(newcomer.member).toBeNull();
  });

  it('makes the creator of a workspace its admin at the next sign-in', async () => {
    const secondSession = await new TestClient(backend.url, admin.userId).signIn();

    expect(secondSession.member).toMatchObject({ role: 'admin', user_id: admin.userId });
  });

  it('starts a workspace empty, with a 15-minute threshold', async () => {
    expect(await admin.getPage()).toMatchObject({
      total: 0,
      assets: [],
      workspace: { stale_minutes: 15 },
    });
  });

  it.each(['a', 'a'.repeat(81)])('refuses the company name %s', async name => {
    expect(await newcomer.sendRequest('POST /workspaces', { name })).toMatchObject(
      buildErrorReply(422, 'invalid'),
    );
  });

  it('refuses a second workspace', async () => {
    expect(await admin.sendRequest('POST /workspaces', { name: 'Second' })).toMatchObject(
      buildErrorReply(409, 'already_a_member'),
    );
  });

  it('ends a session at sign-out', async () => {
    await admin.fetchReply('DELETE /auth/session');

    expect(await admin.sendRequest('GET /sync')).toMatchObject(
      buildErrorReply(401, 'unauthenticated'),
    );
  });

  it('issues invite codes of 8 characters without ambiguous characters', async () => {
    expect(await admin.createInviteCode('crew')).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  it('ignores case, spaces and hyphens in an invite code', async () => {
    const code = (await admin.createInviteCode('dispatcher')).toLowerCase();

    const reply = await newcomer.fetchReply('POST /invites/redeem', {
      code: ` ${code.slice(0, 4)} - ${code.slice(4)}`,
    });

    expect(reply.member).toMatchObject({
      role: 'dispatcher',
      workspace_id: admin.member.workspace_id,
    });
  });

  it('returns asset_count when an invite is redeemed', async () => {
    await admin.createAssets(buildBarges(3));

    const reply = await newcomer.fetchReply('POST /invites/redeem', {
      code: await admin.createInviteCode('crew'),
    });

    expect(reply.asset_count).toBe(3);
  });

  it('refuses an unknown invite code', async () => {
    expect(await newcomer.sendRequest('POST /invites/redeem', { code: 'AAAAAAAA' })).toMatchObject(
      buildErrorReply(404, 'invite_not_found'),
    );
  });

  it('refuses a used invite code', async () => {
    const code = await admin.createInviteCode('crew');
    await newcomer.fetchReply('POST /invites/redeem', { code });
    const secondUser = await new TestClient(backend.url).signIn();

    expect(await secondUser.sendRequest('POST /invites/redeem', { code })).toMatchObject(
      buildErrorReply(409, 'invite_used'),
    );
  });

  it('issues an invite for 7 days', async () => {
    const invite = await admin.fetchReply('POST /invites', { role: 'crew' });

    expect((Date.parse(invite.expires_at) - Date.now()) / DAY_MS).toBeCloseTo(7);
  });

  it('admits one of two users who redeem an invite simultaneously', async () => {
    const code = await admin.createInviteCode('crew');
    const secondUser = await new TestClient(backend.url).signIn();

    const responses = await Promise.all([
      newcomer.sendRequest('POST /invites/redeem', { code }),
      secondUser.sendRequest('POST /invites/redeem', { code }),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  it('refuses an unused invite whose creator was removed', async () => {
    const secondAdmin = await admin.addMember('admin');
    const code = await secondAdmin.createInviteCode('admin');

    await admin.fetchReply(`DELETE /members/${secondAdmin.member.id}`);

    expect((await secondAdmin.sendRequest('POST /invites/redeem', { code })).status).toBe(404);
  });

  it('returns not_a_member to a removed member', async () => {
    const crew = await admin.addMember('crew');

    await admin.fetchReply(`DELETE /members/${crew.member.id}`);

    expect(await crew.sendRequest('GET /sync')).toMatchObject(buildErrorReply(403, 'not_a_member'));
  });

  it.each([
    ['another member', () => admin.addMember('crew')],
    ['an asset', () => admin.createAssets(buildBarges(1))],
  ])('refuses to remove the last admin of a workspace with %s', async (_content, addContent) => {
    await addContent();

    expect(await admin.sendRequest(`DELETE /members/${admin.member.id}`)).toMatchObject(
      buildErrorReply(409, 'last_admin'),
    );
  });

  it('lets the only member of an empty workspace leave', async () => {
    await admin.fetchReply(`DELETE /members/${admin.member.id}`);

    expect((await admin.fetchReply('GET /auth/session')).member).toBeNull();
  });

  it('returns and syncs a changed role', async () => {
    const { member } = await admin.addMember('crew');
    const since = (await admin.getPage()).next_since;

    const reply = await admin.fetchReply(`PATCH /members/${member.id}`, { role: 'dispatcher' });

    expect(reply).toEqual({ ...member, role: 'dispatcher' });
    expect((await admin.getPage({ since })).members).toContainEqual(reply);
  });

  it.each([
    ['crew', 409, 'last_admin'],
    ['captain', 422, 'invalid'],
  ])('refuses to give the last admin the role %s', async (role, status, code) => {
    expect(await admin.sendRequest(`PATCH /members/${admin.member.id}`, { role })).toMatchObject(
      buildErrorReply(status, code),
    );
  });

  it('cancels the unused invites of a demoted admin', async () => {
    const secondAdmin = await admin.addMember('admin');
    await secondAdmin.createInviteCode('admin');
    const code = await admin.createInviteCode('crew');

    await admin.fetchReply(`PATCH /members/${secondAdmin.member.id}`, { role: 'crew' });

    expect(await admin.fetchReply('GET /invites')).toMatchObject({ invites: [{ code }] });
  });

  it('lists only unused invites', async () => {
    await admin.addMember('crew');
    const invite = await admin.fetchReply('POST /invites', { role: 'crew' });

    expect(await admin.fetchReply('GET /invites')).toEqual({ invites: [invite] });
  });

  it('refuses a revoked invite code', async () => {
    const code = await admin.createInviteCode('crew');

    await admin.fetchReply(`DELETE /invites/${code}`);

    expect((await newcomer.sendRequest('POST /invites/redeem', { code })).status).toBe(404);
  });

  it('refuses to revoke a used invite', async () => {
    const code = await admin.createInviteCode('crew');
    await newcomer.fetchReply('POST /invites/redeem', { code });

    expect(await admin.sendRequest(`DELETE /invites/${code}`)).toMatchObject(
      buildErrorReply(404, 'invite_not_found'),
    );
  });

  it('keeps one of two admins who demote each other simultaneously', async () => {
    const secondAdmin = await admin.addMember('admin');

    await Promise.all([
      admin.sendRequest(`PATCH /members/${secondAdmin.member.id}`, { role: 'crew' }),
      secondAdmin.sendRequest(`PATCH /members/${admin.member.id}`, { role: 'crew' }),
    ]);

    expect((await admin.getPage()).members.map(({ role }) => role).sort()).toEqual([
      'admin',
      'crew',
    ]);
  });

  it('keeps one of two admins who remove each other simultaneously', async () => {
    const secondAdmin = await admin.addMember('admin');

    const responses = await Promise.all([
      admin.sendRequest(`DELETE /members/${secondAdmin.member.id}`),
      secondAdmin.sendRequest(`DELETE /members/${admin.member.id}`),
    ]);

    expect(responses.filter(response => response.status === 204)).toHaveLength(1);
  });

  it('refuses a request whose X-Workspace-Id is another workspace', async () => {
    const otherAdmin = await createAdmin(backend.url);
    const headers = { 'X-Workspace-Id': otherAdmin.member.workspace_id };

    expect(await admin.sendRequest('POST /changes', { changes: [] }, { headers })).toMatchObject(
      buildErrorReply(403, 'not_a_member'),
    );
  });
});
