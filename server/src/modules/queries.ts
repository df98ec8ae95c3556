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

/** The oldest open request for each module, which represents the company's request. */
export function listModuleInterests(
  database: Database,
  workspaceId: string,
): Promise<ModuleInterest[]> {
  return queryRows(
    database,
    `SELECT * FROM (
       SELECT DISTINCT ON (module) id, module, created_at FROM module_interests
       WHERE workspace_id = $1 AND is_open
       ORDER BY module, created_at
     ) AS oldest_requests
     ORDER BY created_at`,
    [workspaceId],
  );
}

export async function insertModuleInterest(
  database: Database,
  workspaceId: string,
  request: ModuleRequest,
): Promise<void> {
  // Unlike now(), clock_timestamp() is read under the workspace lock, so it follows commit order.
  await database.query(
    `INSERT INTO module_interests (workspace_id, id, module, is_open, contact_info, created_at)
     VALUES ($1, $2, $3, true, nullif($4, ''), clock_timestamp())
     ON CONFLICT (workspace_id, id) DO NOTHING`,
    [workspaceId, request.id, request.module, request.contact_info],
  );
}

/** Closes every open request for the module, unless `withdrawal.id` is not one of them. */
export async function closeModuleInterests(
  database: Database,
  workspaceId: string,
  withdrawal: ModuleWithdrawal,
): Promise<void> {
  const parameters = [workspaceId, withdrawal.module, withdrawal.id];
  await database.query(
    `UPDATE module_interests SET is_open = false, contact_info = NULL
     WHERE workspace_id = $1 AND module = $2 AND is_open AND EXISTS (
       SELECT FROM module_interests
       WHERE workspace_id = $1 AND module = $2 AND is_open AND id = coalesce($3, id)
     )`,
    parameters,
  );
  if (!withdrawal.id) return;
  // A request that timed out can arrive after its withdrawal. This tombstone makes it a replay.
  await database.query(
    `INSERT INTO module_interests (workspace_id, module, id, is_open) VALUES ($1, $2, $3, false)
     ON CONFLICT (workspace_id, id) DO NOTHING`,
    parameters,
  );
}

/** One row for each distinct contact of a company's request, or one row if it has no contact. */
export function listAllOpenRequests(database: Database): Promise<ModuleRequestReportRow[]> {
  return queryRows(
    database,
    `SELECT workspaces.name AS company, module, contact_info, contacts.created_at
     FROM (
       SELECT workspace_id, module, contact_info, min(created_at) AS created_at,
         count(contact_info) OVER (PARTITION BY workspace_id, module) AS contact_count
       FROM module_interests
       WHERE is_open
       GROUP BY workspace_id, module, contact_info
     ) AS contacts JOIN workspaces ON workspaces.id = contacts.workspace_id
     WHERE contact_info IS NOT NULL OR contact_count = 0
     ORDER BY workspaces.name, workspaces.id, module, contacts.created_at`,
  );
}
