import { randomInt } from 'node:crypto';

import { Router } from 'express';

import {
  DEFAULT_REDIRECT_URI,
  generateInvite,
  inviteCodeSchema,
  inviteRedemptionSchema,
  isInviteExpired,
  memberUpdateSchema,
  newInviteSchema,
  newWorkspaceSchema,
  signInRequestSchema,
} from '@towboard/domain';
import { generateToken, getBearerToken } from '@towboard/server/auth/tokens';
import { ApiError } from '@towboard/server/http/errors';
import { authorizeRemoval, authorizeRoleChange } from '@towboard/server/members/authorization';

import type { FakeDatabase } from './FakeDatabase';
import { FakeWorkspace } from './FakeWorkspace';

const ISSUER = 'https://login.example.com';

export function createAccountRouter(database: FakeDatabase): Router {
  const router = Router();

  router.get('/auth/config', (_request, response) => {
    response.json({
      issuer: ISSUER,
      client_id: 'fake',
      authorization_endpoint: `${ISSUER}/authorize`,
      scope: 'openid profile email',
      redirect_uri: DEFAULT_REDIRECT_URI,
    });
  });

  // As at the mock issuer, the authorization code is the JSON of the user's claims.
  router.post('/auth/session', (request, response) => {
    const {
      sub,
      name = null,
      email = null,
    } = JSON.parse(signInRequestSchema.parse(request.body).code);
    const user = { id: sub, name, email };
    const token = generateToken();
    const member = database.findMember(user);
    database.usersByToken.set(token, user);
    response.json({
      token,
      user,
      member,
      asset_count: member ? database.getWorkspace(member.workspace_id).fleet.assetCount : 0,
    });
  });

  router.get('/auth/session', (request, response) => {
    response.json(database.requireAccount(request));
  });

  router.delete('/auth/session', (request, response) => {
    database.requireAccount(request);
    database.usersByToken.delete(getBearerToken(request));
    response.status(204).end();
  });

  router.post('/workspaces', (request, response) => {
    const user = database.requireNonMember(request);
    const workspace = new FakeWorkspace(newWorkspaceSchema.parse(request.body).name);
    database.workspaces.set(workspace.id, workspace);
    response.json(database.addMember(workspace, user, 'admin'));
  });

  router.post('/invites', (request, response) => {
    const { workspace, member } = database.requireMember(request, 'manageMembers');
    const invite = generateInvite(newInviteSchema.parse(request.body).role, Date.now(), randomInt);
    database.invites.set(invite.code, {
      ...invite,
      workspace_id: workspace.id,
      created_by: member.user_id,
      used_by: null,
    });
    response.json(invite);
  });

  router.post('/invites/redeem', (request, response) => {
    const user = database.requireNonMember(request);
    const invite = database.invites.get(inviteRedemptionSchema.parse(request.body).code);
    if (!invite) throw new ApiError('invite_not_found', 'No invite has that code');
    if (invite.used_by) throw new ApiError('invite_used', 'The invite was already used');
    if (isInviteExpired(invite, Date.now())) {
      throw new ApiError('invite_expired', 'The invite has expired');
    }
    invite.used_by = user.id;
    response.json(
      database.addMember(database.getWorkspace(invite.workspace_id), user, invite.role),
    );
  });

  router.get('/invites', (request, response) => {
    const { workspace } = database.requireMember(request, 'manageMembers');
    const invites = [...database.invites.values()]
      .filter(invite => invite.workspace_id === workspace.id)
      .filter(invite => !invite.used_by && !isInviteExpired(invite, Date.now()))
      .map(({ code, role, expires_at }) => ({ code, role, expires_at }))
      .reverse();
    response.json({ invites });
  });

  router.delete('/invites/:code', (request, response) => {
    const { workspace } = database.requireMember(request, 'manageMembers');
    const invite = database.invites.get(inviteCodeSchema.parse(request.params.code));
    if (invite?.workspace_id !== workspace.id || invite.used_by) {
      throw new ApiError('invite_not_found', 'No unused invite has that code');
    }
    database.invites.delete(invite.code);
    response.status(204).end();
  });

  router.patch('/members/:id', (request, response) => {
    const { workspace } = database.requireMember(request, 'manageMembers');
    const { role } = memberUpdateSchema.parse(request.body);
    const member = authorizeRoleChange(request, workspace.members, role);
    database.updateMemberRole(workspace, member, role);
    response.json(member);
  });

  router.delete('/members/:id', (request, response) => {
    const { workspace, member: caller } = database.requireMember(request);
    const member = authorizeRemoval(request, caller, workspace.members, workspace.fleet.assetCount);
    database.removeMember(workspace, member);
    response.status(204).end();
  });

  return router;
}
