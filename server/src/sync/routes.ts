import { Router } from 'express';
import type { Pool } from 'pg';

import { syncQuerySchema } from '@towboard/domain';

import { requireMember } from '../auth/guards';
import { ApiError } from '../http/errors';
import { runWorkspaceRead } from '../workspaces/transactions';
import type { ChangeListener } from './ChangeListener';
import { buildEmptyPage, readSyncPage } from './readSyncPage';
import { waitForChanges } from './waitForChanges';

export function createSyncRouter(pool: Pool, listener: ChangeListener): Router {
  return Router().get('/sync', async (request, response) => {
    const { workspace_id: workspaceId } = await requireMember(pool, request);
    const query = syncQuerySchema.parse(request.query);

    if (query.wait_seconds > 0 && !query.cursor) {
      const versions = await waitForChanges({ pool, listener, workspaceId, query, response });
      if (response.closed) return;
      if (listener.isStopped) {
        // Reading a page for each of thousands of waiting phones would delay the shutdown.
        response.json(buildEmptyPage(query.since, versions));
        return;
      }
      if ((await requireMember(pool, request)).workspace_id !== workspaceId) {
        throw new ApiError('not_a_member', 'The user left the workspace during the wait');
      }
    }

    response.json(
      await runWorkspaceRead(pool, workspaceId, database =>
        readSyncPage(database, workspaceId, query),
      ),
    );
  });
}
