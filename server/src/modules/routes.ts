import { Router } from 'express';
import type { Pool } from 'pg';

import { moduleInterestSchema, moduleWithdrawalSchema, type VersionReply } from '@towboard/domain';

import { requireMember } from '../auth/guards';
import { runTransaction } from '../database';
import { parseJsonBody } from '../http/bodyParsers';
import { incrementRecordsVersion } from '../workspaces/queries';
import { closeModuleInterests, insertModuleInterest } from './queries';

export function createModulesRouter(pool: Pool): Router {
  const router = Router();

  router.post('/module-interest', parseJsonBody, async (request, response) => {
    const member = await requireMember(pool, request);
    const moduleRequest = moduleInterestSchema.parse(request.body);
    const reply = await runTransaction<VersionReply>(pool, async database => {
      const version = await incrementRecordsVersion(database, member.workspace_id);
      await insertModuleInterest(database, member.workspace_id, moduleRequest);
      return { version };
    });
    response.json(reply);
  });

  router.delete('/module-interest/:module', async (request, response) => {
    const member = await requireMember(pool, request);
    const withdrawal = moduleWithdrawalSchema.parse({ ...request.query, ...request.params });
    const reply = await runTransaction<VersionReply>(pool, async database => {
      const version = await incrementRecordsVersion(database, member.workspace_id);
      await closeModuleInterests(database, member.workspace_id, withdrawal);
      return { version };
    });
    response.json(reply);
  });

  return router;
}
