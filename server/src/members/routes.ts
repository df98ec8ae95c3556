import { Router } from 'express';
import type { Pool } from 'pg';

import { isLastAdmin } from '@towboard/domain';

import { requireMember } from '../auth/guards';
import { runTransaction } from '../database';
import { ApiError } from '../http/errors';
import { incrementRecordsVersion } from '../workspaces/queries';
import { deleteMember, listMembers } from './queries';

export function createMembersRouter(pool: Pool): Router {
  return Router().delete('/members/:id', async (request, response) => {
    const admin = await requireMember(pool, request, 'manageMembers');
    await runTransaction(pool, async database => {
      await incrementRecordsVersion(database, admin.workspace_id);
      const members = await listMembers(database, admin.workspace_id);
      const member = members.find(({ id }) => id === request.params.id.toLowerCase());
      if (!member) throw new ApiError('not_found', 'The workspace has no member with that id');
      if (isLastAdmin(member, members)) {
        throw new ApiError('last_admin', 'The last admin cannot be removed');
      }
      await deleteMember(database, member);
    });
    response.status(204).end();
  });
}
