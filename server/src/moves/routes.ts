import { Router } from 'express';
import type { Pool } from 'pg';

import { moveQuerySchema } from '@towboard/domain';

import { requireMember } from '../auth/guards';
import { runWorkspaceRead } from '../workspaces/transactions';
import { readMovePage } from './readMovePage';

export function createMovesRouter(pool: Pool): Router {
  return Router().get('/moves', async (request, response) => {
    const member = await requireMember(pool, request);
    const query = moveQuerySchema.parse(request.query);
    const page = await runWorkspaceRead(pool, member.workspace_id, database =>
      readMovePage(database, member.workspace_id, query),
    );
    response.json(page);
  });
}
