import { formatCsv, getModule } from '@towboard/domain';

import type { Database } from '../database';
import { listAllOpenRequests } from './queries';

export async function createModuleRequestReport(database: Database): Promise<string> {
  const rows = await listAllOpenRequests(database);
  return formatCsv(
    ['company', 'module', 'contact', 'requested_at'],
    rows.map(row => [row.company, getModule(row.module).name, row.contact_info, row.created_at]),
  );
}
