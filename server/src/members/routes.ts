import { Router } from 'express';
import type { Pool } from 'pg';

import { memberUpdateSchema } from '@towboard/domain';

import { requireMember } from '../auth/guards';
import { readBody } from '../http/bodyParsers';
import { getAssetCount, markRecordsChanged } from '../workspaces/queries';
import { runWorkspaceWrite } from '../workspaces/transactions';
import { authorizeRemoval, authorizeRoleChange, reauthorizeAdmin } from './authorization';
import { deleteMember, listMembers, updateMemberRole } from './queries';

/** Both routes read the members under the workspace's lock, so concurrent calls keep one admin. */
export function createMembersRouter(pool: Pool): Router {
  const router = Router();

  router.patch('/members/:id', async (request, response) => {
    const admin = await requireMember(pool, request, 'manageMembers');
    const { role } = memberUpdateSchema.parse(await readBody(request));
    const member = await runWorkspaceWrite(pool, admin.workspace_id, async transaction => {
      const { database } = transaction;
      await markRecordsChanged(transaction);
      const members = await listMembers(database, admin.workspace_id);
      const target = authorizeRoleChange(request, members, role);
      reauthorizeAdmin(request, admin, members);
      return updateMemberRole(database, target, role);
    });
    response.json(member);
  });

  router.delete('/members/:id', async (request, response) => {
    const caller = await requireMember(pool, request);
    await runWorkspaceWrite(pool, caller.workspace_id, async transaction => {
      const { database } = transaction;
      await markRecordsChanged(transaction);
      const members = await listMembers(database, caller.workspace_id);
      const assetCount = await getAssetCount(database, caller.workspace_id);
      await deleteMember(database, authorizeRemoval(request, caller, members, assetCount));
    });
    response.status(204).end();
  });

  return router;
}
