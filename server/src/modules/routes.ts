import { Router } from 'express';
import type { Pool } from 'pg';

import {
  type Member,
  moduleInterestSchema,
  moduleWithdrawalSchema,
  type VersionReply,
} from '@towboard/domain';

import { requireMember } from '../auth/guards';
import type { Database } from '../database';
import { readBody } from '../http/bodyParsers';
import { checkDailyLimit } from '../workspaces/dailyLimit';
import { markRecordsChanged } from '../workspaces/queries';
import { runWorkspaceWrite } from '../workspaces/transactions';
import { closeModuleInterests, insertModuleInterest } from './queries';

export function createModulesRouter(pool: Pool): Router {
  const router = Router();

  function writeInterests(
    { workspace_id: workspaceId }: Member,
    execute: (database: Database) => Promise<void>,
  ): Promise<VersionReply> {
    return runWorkspaceWrite(pool, workspaceId, async transaction => {
      await execute(transaction.database);
      await checkDailyLimit(transaction, 'module_interests');
      await markRecordsChanged(transaction);
      return { version: transaction.version };
    });
  }

  router.post('/module-interest', async (request, response) => {
    const member = await requireMember(pool, request);
    const moduleRequest = moduleInterestSchema.parse(await readBody(request));
    const reply = await writeInterests(member, database =>
      insertModuleInterest(database, member.workspace_id, moduleRequest),
    );
    response.json(reply);
  });

  router.delete('/module-interest/:module', async (request, response) => {
    const member = await requireMember(pool, request);
    const withdrawal = moduleWithdrawalSchema.parse({ ...request.query, ...request.params });
    const reply = await writeInterests(member, database =>
      closeModuleInterests(database, member.workspace_id, withdrawal),
    );
    response.json(reply);
  });

  return router;
}
