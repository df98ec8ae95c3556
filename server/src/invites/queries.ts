import { DAY_MS, type Invite, type Member, type StoredInvite, toTimestamp } from '@towboard/domain';

import { type Database, queryRows } from '../database';

/** For this long, a code still gets `invite_expired` and not `invite_not_found`. */
const EXPIRED_INVITE_RETENTION_MS = 30 * DAY_MS;

export async function insertInvite(
  database: Database,
  invite: Invite,
  admin: Member,
): Promise<void> {
  await database.query(
    `INSERT INTO invites (code, role, expires_at, workspace_id, created_by)
     VALUES ($1, $2, $3, $4, $5)`,
    [invite.code, invite.role, invite.expires_at, admin.workspace_id, admin.user_id],
  );
}

export async function findInvite(
  database: Database,
  code: string,
): Promise<StoredInvite | undefined> {
  const [invite] = await queryRows<StoredInvite>(
    database,
    'SELECT * FROM invites WHERE code = $1',
    [code],
  );
  return invite;
}

/** Returns false when another redemption was first. */
export async function claimInvite(
  database: Database,
  code: string,
  userId: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'UPDATE invites SET used_by = $2 WHERE code = $1 AND used_by IS NULL',
    [code, userId],
  );
  return rowCount === 1;
}

export function listOpenInvites(database: Database, workspaceId: string): Promise<Invite[]> {
  return queryRows(
    database,
    `SELECT code, role, expires_at FROM invites
     WHERE workspace_id = $1 AND used_by IS NULL AND expires_at > now()
     ORDER BY expires_at DESC, code`,
    [workspaceId],
  );
}

/** Returns false when the workspace has no unused invite with `code`. */
export async function deleteUnusedInvite(
  database: Database,
  workspaceId: string,
  code: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'DELETE FROM invites WHERE workspace_id = $1 AND code = $2 AND used_by IS NULL',
    [workspaceId, code],
  );
  return rowCount === 1;
}

/** Stops a removed or demoted admin from regaining the role with an invite of their own. */
export async function deleteUnusedInvitesByCreator(
  database: Database,
  creator: Member,
): Promise<void> {
  await database.query('DELETE FROM invites WHERE created_by = $1 AND used_by IS NULL', [
    creator.user_id,
  ]);
}

export async function deleteExpiredInvites(database: Database, nowMs: number): Promise<number> {
  const { rowCount } = await database.query('DELETE FROM invites WHERE expires_at < $1', [
    toTimestamp(nowMs - EXPIRED_INVITE_RETENTION_MS),
  ]);
  return rowCount ?? 0;
}
