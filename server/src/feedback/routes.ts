import { Router } from 'express';
import type { Pool } from 'pg';

import { feedbackSchema } from '@towboard/domain';

import { requireMember } from '../auth/guards';
import { parseJsonBody } from '../http/bodyParsers';
import { insertFeedback } from './queries';

export function createFeedbackRouter(pool: Pool): Router {
  return Router().post('/feedback', parseJsonBody, async (request, response) => {
    const member = await requireMember(pool, request);
    const feedback = feedbackSchema.parse(request.body);
    await insertFeedback(pool, member.workspace_id, feedback);
    response.json({ id: feedback.id });
  });
}
