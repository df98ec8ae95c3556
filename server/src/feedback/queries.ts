import type { Feedback, Timestamp } from '@towboard/domain';

import { type Database, queryRows } from '../database';

interface FeedbackReportRow {
  company: string;
  created_at: Timestamp;
  body: string;
}

export async function insertFeedback(
  database: Database,
  workspaceId: string,
  feedback: Feedback,
): Promise<void> {
  await database.query(
    'INSERT INTO feedback (workspace_id, id, body) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [workspaceId, feedback.id, feedback.body],
  );
}

export function listAllFeedback(database: Database): Promise<FeedbackReportRow[]> {
  return queryRows(
    database,
    `SELECT workspaces.name AS company, feedback.created_at, feedback.body
     FROM feedback JOIN workspaces ON workspaces.id = feedback.workspace_id
     ORDER BY feedback.created_at`,
  );
}
