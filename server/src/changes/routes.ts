import { Router } from 'express';
import type { Pool } from 'pg';

import { requireMember } from '../auth/guards';
import { runTransaction } from '../database';
import { parseJsonBody } from '../http/bodyParsers';
import { applyChanges } from './applyChanges';
import { parseChangesBody } from './requestBody';

export function createChangesRouter(pool: Pool): Router {
  return Router().post('/changes', parseJsonBody, async (request, response) => {
    const member = await requireMember(pool, request);
    const parsedChanges = parseChangesBody(request.body);
    response.json(
      await runTransaction(pool, database => applyChanges(database, member, parsedChanges)),
    );
  });
}
