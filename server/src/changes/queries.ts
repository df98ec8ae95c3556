import { type Change, type ChangeResult, getMoveId, isMoveChange } from '@towboard/domain';

import { type Database, listColumns, queryRows } from '../database';
import type { WorkspaceTransaction } from '../workspaces/queries';

export async function loadResults(
  database: Database,
  workspaceId: string,
  changes: Change[],
): Promise<Map<string, ChangeResult>> {
  const rows = await queryRows<{ id: string; result: ChangeResult }>(
    database,
    `SELECT id, jsonb_strip_nulls(to_jsonb(change_results) - 'workspace_id') AS result
     FROM change_results
     WHERE workspace_id = $1 AND id = ANY ($2)`,
    [workspaceId, changes.map(change => change.id)],
  );
  return new Map(rows.map(row => [row.id, row.result]));
}

export async function loadUsedIds(database: Database, changes: Change[]): Promise<Set<string>> {
  const newIds = changes.flatMap(change => {
    if (isMoveChange(change)) return getMoveId(change);
    return change.op === 'create' ? change.payload.id : [];
  });
  const rows = await queryRows<{ id: string }>(
    database,
    `SELECT id FROM assets WHERE id = ANY ($1)
     UNION ALL
     SELECT id FROM facilities WHERE id = ANY ($1)
     UNION ALL
     SELECT id FROM moves WHERE id = ANY ($1)`,
    [newIds],
  );
  return new Set(rows.map(row => row.id));
}

export async function saveResults(
  { database, workspaceId }: WorkspaceTransaction,
  results: ChangeResult[],
): Promise<void> {
  const columns = listColumns<ChangeResult>({
    id: true,
    status: true,
    code: true,
    message: true,
    superseded_fields: true,
  }).join();
  await database.query(
    `INSERT INTO change_results (workspace_id, ${columns})
     SELECT $1, ${columns} FROM json_populate_recordset(NULL::change_results, $2)`,
    [workspaceId, JSON.stringify(results)],
  );
}
