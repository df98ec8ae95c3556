import { Router } from 'express';
import type { Pool } from 'pg';

import { memberUpdateSchema } from '@towboard/domain';

import { requireMember } from '../auth/guards';
import { runTransaction } from '../database';
import { parseJsonBody } from '../http/bodyParsers';
import { getAssetCount, incrementRecordsVersion } from '../workspaces/queries';
import { authorizeRemoval, authorizeRoleChange } from './authorization';
import { deleteMember, listMembers, updateMemberRole } from './queries';

/** Both routes read the members under the workspace's lock, so concurrent calls keep one admin. */
export function createMembersRouter(pool: Pool): Router {
  const router = Router();

  router.route('/members/:id').patch(parseJsonBody, async (request, response) => {
    const admin = await requireMember(pool, request, 'manageMembers');
    const { role } = memberUpdateSchema.parse(request.body);
    const member = await runTransaction(pool, async database => {
      await incrementRecordsVersion(database, admin.workspace_id);
      const members = await listMembers(database, admin.workspace_id);
      return updateMemberRole(database, authorizeRoleChange(request, members, role), role);
    });
    response.json(member);
  });

  router.delete('/members/:id', async (request, response) => {
    const caller = await requireMember(pool, request);
    await runTransaction(pool, async database => {
      await incrementRecordsVersion(database, caller.workspace_id);
      const members = await listMembers(database, caller.workspace_id);
      const assetCount = await getAssetCount(database, caller.workspace_id);
      await deleteMember(database, authorizeRemoval(request, caller, members, assetCount));
    });
    response.status(204).end();
  });

  return router;
}
