import { Router } from 'express';
import type { Pool } from 'pg';

import { syncQuerySchema } from '@towboard/domain';

import { requireMember } from '../auth/guards';
import { runWorkspaceRead } from '../workspaces/transactions';
import { readSyncPage } from './readSyncPage';

export function createSyncRouter(pool: Pool): Router {
  return Router().get('/sync', async (request, response) => {
    const member = await requireMember(pool, request);
    const query = syncQuerySchema.parse(request.query);
    const page = await runWorkspaceRead(pool, member.workspace_id, database =>
      readSyncPage(database, member.workspace_id, query),
    );
    response.json(page);
  });
}
