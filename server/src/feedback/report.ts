import { formatCsv } from '@towboard/domain';

import type { Database } from '../database';
import { listAllFeedback } from './queries';

export async function createFeedbackReport(database: Database): Promise<string> {
  const rows = await listAllFeedback(database);
  return formatCsv(
    ['company', 'received_at', 'feedback'],
    rows.map(row => [row.company, row.created_at, row.body]),
  );
}
