import { timingSafeEqual } from 'node:crypto';

import { generateToken, hashToken } from '../auth/tokens';
import { type Database, queryRows } from '../database';
import { ApiError } from '../http/errors';
import type { WorkspaceTransaction } from '../workspaces/queries';

export async function replaceAisToken({
  database,
  workspaceId,
}: WorkspaceTransaction): Promise<string> {
  const token = generateToken();
  await database.query(
    `INSERT INTO ais_tokens (workspace_id, token_hash) VALUES ($1, $2)
     ON CONFLICT (workspace_id) DO UPDATE SET token_hash = excluded.token_hash`,
    [workspaceId, hashToken(token)],
  );
  return token;
}

/** Returns the id of the one workspace that `token` reaches, or null for `operatorToken`. */
export async function authenticateAisToken(
  database: Database,
  token: string,
  operatorToken: string | undefined,
): Promise<string | null> {
  const tokenHash = hashToken(token);
  if (operatorToken && timingSafeEqual(tokenHash, hashToken(operatorToken))) return null;
  const [row] = await queryRows<{ workspace_id: string }>(
    database,
    'SELECT workspace_id FROM ais_tokens WHERE token_hash = $1',
    [tokenHash],
  );
  if (!row) {
    throw new ApiError(
      'unauthenticated',
      'The bearer token is neither a current workspace token nor AIS_INGEST_TOKEN',
    );
  }
  return row.workspace_id;
}
