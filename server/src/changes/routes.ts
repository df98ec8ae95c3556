import { Router } from 'express';
import type { Pool } from 'pg';

import { changesRequestSchema, MAX_CHANGES_PER_REQUEST, parseChange } from '@towboard/domain';

import { requireMember } from '../auth/guards';
import { runTransaction } from '../database';
import { parseJsonBody } from '../http/bodyParsers';
import { ApiError } from '../http/errors';
import { applyChanges } from './applyChanges';

export function createChangesRouter(pool: Pool): Router {
  return Router().post('/changes', parseJsonBody, async (request, response) => {
    const member = await requireMember(pool, request);
    const { changes } = changesRequestSchema.parse(request.body);
    if (changes.length > MAX_CHANGES_PER_REQUEST) {
      throw new ApiError('too_large', `changes: More than ${MAX_CHANGES_PER_REQUEST} items`);
    }
    const parsedChanges = changes.map(parseChange);
    response.json(
      await runTransaction(pool, database => applyChanges(database, member, parsedChanges)),
    );
  });
}
