import { randomInt } from 'node:crypto';

import { Router } from 'express';
import type { Pool } from 'pg';

import {
  generateInvite,
  inviteCodeSchema,
  inviteRedemptionSchema,
  isInviteExpired,
  type MembershipReply,
  newInviteSchema,
  type User,
} from '@towboard/domain';

import { requireAccount, requireMember } from '../auth/guards';
import { type Database, runTransaction } from '../database';
import { parseJsonBody } from '../http/bodyParsers';
import { ApiError } from '../http/errors';
import { createFailureLimiter } from '../http/failureLimiter';
import { addMember } from '../members/queries';
import { getAssetCount, getWorkspace, incrementRecordsVersion } from '../workspaces/queries';
import {
  claimInvite,
  deleteUnusedInvite,
  findInvite,
  insertInvite,
  listOpenInvites,
} from './queries';

async function redeemInvite(
  database: Database,
  code: string,
  user: User,
): Promise<MembershipReply> {
  const invite = await findInvite(database, code);
  if (!invite) throw new ApiError('invite_not_found', 'No invite has that code');
  if (isInviteExpired(invite, Date.now())) {
    throw new ApiError('invite_expired', 'The invite has expired');
  }

  await incrementRecordsVersion(database, invite.workspace_id);
  const isClaimed = await claimInvite(database, code, user.id);
  if (!isClaimed) throw new ApiError('invite_used', 'The invite was already used');
  const member = await addMember(database, invite.workspace_id, user, invite.role);
  return {
    workspace: await getWorkspace(database, invite.workspace_id),
    member,
    asset_count: await getAssetCount(database, invite.workspace_id),
  };
}

export function createInvitesRouter(pool: Pool): Router {
  const router = Router();
  const limitFailures = createFailureLimiter(pool, 'invite', [
    'invite_not_found',
    'invite_used',
    'invite_expired',
  ]);

  router.post('/invites', parseJsonBody, async (request, response) => {
    const admin = await requireMember(pool, request, 'manageMembers');
    const { role } = newInviteSchema.parse(request.body);
    const invite = generateInvite(role, Date.now(), randomInt);
    await insertInvite(pool, invite, admin);
    response.json(invite);
  });

  router.get('/invites', async (request, response) => {
    const admin = await requireMember(pool, request, 'manageMembers');
    response.json({ invites: await listOpenInvites(pool, admin.workspace_id) });
  });

  router.delete('/invites/:code', async (request, response) => {
    const admin = await requireMember(pool, request, 'manageMembers');
    const code = inviteCodeSchema.parse(request.params.code);
    const isDeleted = await deleteUnusedInvite(pool, admin.workspace_id, code);
    if (!isDeleted) throw new ApiError('invite_not_found', 'No unused invite has that code');
    response.status(204).end();
  });

  router.post('/invites/redeem', parseJsonBody, async (request, response) => {
    const { user, member } = await requireAccount(pool, request);
    if (member) throw new ApiError('already_a_member', 'The user already belongs to a workspace');
    const { code } = inviteRedemptionSchema.parse(request.body);
    const reply = await limitFailures(user.id, () =>
      runTransaction(pool, database => redeemInvite(database, code, user)),
    );
    response.json(reply);
  });

  return router;
}
