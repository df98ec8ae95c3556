import { Router } from 'express';
import type { Pool } from 'pg';

import type { ChangesReply } from '@towboard/domain';

import { requireMember } from '../auth/guards';
import { parseLargeJson, readBody } from '../http/bodyParsers';
import { runWorkspaceWrite } from '../workspaces/transactions';
import { IdConflictError } from '../workspaces/upsertRows';
import { applyChanges } from './applyChanges';
import { parseChangesBody } from './requestBody';

export function createChangesRouter(pool: Pool): Router {
  return Router().post('/changes', async (request, response) => {
    const member = await requireMember(pool, request);
    const parsedChanges = parseChangesBody(await readBody(request, [parseLargeJson]));

    function commitChanges(): Promise<ChangesReply> {
      return runWorkspaceWrite(pool, member.workspace_id, transaction =>
        applyChanges(transaction, member, parsedChanges),
      );
    }

    const reply = await commitChanges().catch((error: unknown) => {
      // The second attempt sees the conflicting id, and refuses only the changes that use it.
      if (error instanceof IdConflictError) return commitChanges();
      throw error;
    });
    response.json(reply);
  });
}
