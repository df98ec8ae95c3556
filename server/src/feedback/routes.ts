import { Router } from 'express';
import type { Pool } from 'pg';

import { feedbackSchema } from '@towboard/domain';

import { requireMember } from '../auth/guards';
import { readBody } from '../http/bodyParsers';
import { checkDailyLimit } from '../workspaces/dailyLimit';
import { runWorkspaceWrite } from '../workspaces/transactions';
import { insertFeedback } from './queries';

export function createFeedbackRouter(pool: Pool): Router {
  return Router().post('/feedback', async (request, response) => {
    const member = await requireMember(pool, request);
    const feedback = feedbackSchema.parse(await readBody(request));
    await runWorkspaceWrite(pool, member.workspace_id, async transaction => {
      await insertFeedback(transaction.database, member.workspace_id, feedback);
      await checkDailyLimit(transaction, 'feedback');
    });
    response.json({ id: feedback.id });
  });
}
