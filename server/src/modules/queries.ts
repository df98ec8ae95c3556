import type {
  ModuleId,
  ModuleInterest,
  ModuleRequest,
  ModuleWithdrawal,
  Timestamp,
} from '@towboard/domain';

import { type Database, queryRows } from '../database';

interface ModuleRequestReportRow {
  company: string;
  module: ModuleId;
  contact_info: string | null;
  created_at: Timestamp;
}

export function listModuleInterests(
  database: Database,
  workspaceId: string,
): Promise<ModuleInterest[]> {
  return queryRows(
    database,
    `SELECT id, module, created_at FROM module_interests
     WHERE workspace_id = $1 AND is_open
     ORDER BY created_at`,
    [workspaceId],
  );
}

/** When the module is already requested, `request` only supplies a missing contact detail. */
export async function insertModuleInterest(
  database: Database,
  workspaceId: string,
  request: ModuleRequest,
): Promise<void> {
  const { rowCount } = await database.query(
    `INSERT INTO module_interests (workspace_id, id, module, is_open)
     VALUES ($1, $2, $3, NOT EXISTS (
       SELECT FROM module_interests WHERE workspace_id = $1 AND module = $3 AND is_open
     ))
     ON CONFLICT (workspace_id, id) DO NOTHING`,
    [workspaceId, request.id, request.module],
  );
  if (rowCount === 0 || !request.contact_info) return;
  await database.query(
    `UPDATE module_interests SET contact_info = $3
     WHERE workspace_id = $1 AND module = $2 AND is_open AND contact_info IS NULL`,
    [workspaceId, request.module, request.contact_info],
  );
}

export async function closeModuleInterest(
  database: Database,
  workspaceId: string,
  withdrawal: ModuleWithdrawal,
): Promise<void> {
  await database.query(
    `UPDATE module_interests SET is_open = false, contact_info = NULL
     WHERE workspace_id = $1 AND module = $2 AND is_open AND id = coalesce($3, id)`,
    [workspaceId, withdrawal.module, withdrawal.id],
  );
}

export function listAllOpenRequests(database: Database): Promise<ModuleRequestReportRow[]> {
  return queryRows(
    database,
    `SELECT workspaces.name AS company, module, contact_info, module_interests.created_at
     FROM module_interests JOIN workspaces ON workspaces.id = module_interests.workspace_id
     WHERE is_open
     ORDER BY workspaces.name, workspaces.id, module`,
  );
}
