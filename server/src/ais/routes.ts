import { Router } from 'express';
import type { Pool } from 'pg';

import { requireMember } from '../auth/guards';
import { getBearerToken } from '../auth/tokens';
import type { Config } from '../config';
import { parseLargeJson, parseLargeText, readBody } from '../http/bodyParsers';
import { runWorkspaceWrite } from '../workspaces/transactions';
import { ingestBatch } from './ingest';
import { parseAisBody } from './requestBody';
import { authenticateAisToken, replaceAisToken } from './tokens';

export function createAisRouter(pool: Pool, config: Config): Router {
  const router = Router();

  router.post('/ais/token', async (request, response) => {
    const admin = await requireMember(pool, request, 'editWorkspace');
    response.json({ token: await runWorkspaceWrite(pool, admin.workspace_id, replaceAisToken) });
  });

  router.post('/ais/positions', async (request, response) => {
    const token = getBearerToken(request);
    const workspaceId = await authenticateAisToken(pool, token, config.AIS_INGEST_TOKEN);
    const batch = parseAisBody(
      await readBody(request, [parseLargeJson, parseLargeText]),
      Date.now(),
    );
    response.json(await ingestBatch(pool, batch, workspaceId));
  });

  return router;
}
