import { Router } from 'express';
import type { Pool } from 'pg';

import { inviteCodeSchema, inviteRedemptionSchema, newInviteSchema } from '@towboard/domain';

import { requireAccount, requireMember } from '../auth/guards';
import { readBody } from '../http/bodyParsers';
import { ApiError } from '../http/errors';
import { createFailureLimiter } from '../http/failureLimiter';
import { reauthorizeAdmin } from '../members/authorization';
import { listMembers } from '../members/queries';
import { runWorkspaceWrite } from '../workspaces/transactions';
import { createInvite, redeemInvite } from './operations';
import { deleteUnusedInvite, listOpenInvites } from './queries';

export function createInvitesRouter(pool: Pool): Router {
  const router = Router();
  const limitFailures = createFailureLimiter(pool, 'invite', [
    'invite_not_found',
    'invite_used',
    'invite_expired',
  ]);

  router.post('/invites', async (request, response) => {
    const admin = await requireMember(pool, request, 'manageMembers');
    const { role } = newInviteSchema.parse(await readBody(request));
    const invite = await runWorkspaceWrite(pool, admin.workspace_id, async ({ database }) => {
      reauthorizeAdmin(request, admin, await listMembers(database, admin.workspace_id));
      return createInvite(database, admin, role);
    });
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

  router.post('/invites/redeem', async (request, response) => {
    const { user, member } = await requireAccount(pool, request);
    if (member) throw new ApiError('already_a_member', 'The user already belongs to a workspace');
    const { code } = inviteRedemptionSchema.parse(await readBody(request));
    response.json(await limitFailures(user.id, () => redeemInvite(pool, code, user)));
  });

  return router;
}
