import { formatReplacements } from '../database';
import { ApiError } from '../http/errors';
import type { WorkspaceTransaction } from './queries';

/** Another workspace committed a row with the same id after this transaction had checked it. */
export class IdConflictError extends ApiError {
  constructor(table: string) {
    super('unavailable', `A concurrent request used the same id in ${table}; try again`);
  }
}

/** Inserts `rows`, or overwrites `columns` of the workspace's rows with the same ids. */
export async function upsertWorkspaceRows(
  { database, workspaceId }: WorkspaceTransaction,
  table: 'assets' | 'facilities' | 'moves',
  columns: string[],
  rows: { id: string }[],
): Promise<void> {
  if (rows.length === 0) return;
  const { rowCount } = await database.query(
    `INSERT INTO ${table} (workspace_id, ${columns.join()})
     SELECT $1, ${columns.join()} FROM json_populate_recordset(NULL::${table}, $2)
     ON CONFLICT (id) DO UPDATE SET ${formatReplacements(columns)}
     WHERE ${table}.workspace_id = $1`,
    [workspaceId, JSON.stringify(rows)],
  );
  if (rowCount !== rows.length) throw new IdConflictError(table);
}
