import {
  type Account,
  DAY_MS,
  HOUR_MS,
  type Member,
  type Timestamp,
  toTimestamp,
  type User,
} from '@towboard/domain';

import { type Database, queryRows } from '../database';
import { generateToken, hashToken } from './tokens';

const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;

/** `last_used_at` is only this precise, so that a routine refresh writes nothing. */
const SESSION_RENEWAL_INTERVAL_MS = HOUR_MS;

/** Stores `user`, and returns the token of a new session. */
export async function createSession(database: Database, user: User): Promise<string> {
  const token = generateToken();
  await database.query(
    `INSERT INTO users (id, name, email) VALUES ($1, $2, $3)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, email = excluded.email`,
    [user.id, user.name, user.email],
  );
  await database.query('INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)', [
    hashToken(token),
    user.id,
  ]);
  return token;
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [hashToken(token)]);
}

export async function findMemberByUser(database: Database, userId: string): Promise<Member | null> {
  const [member] = await queryRows<Member>(
    database,
    'SELECT * FROM member_profiles WHERE user_id = $1',
    [userId],
  );
  return member ?? null;
}

/** Returns the session's account and renews the session, or null when it has ended. */
export async function resumeSession(database: Database, token: string): Promise<Account | null> {
  const tokenHash = hashToken(token);
  // Without a membership, every column of `members` is null.
  const [session] = await queryRows<Member & { last_used_at: Timestamp }>(
    database,
    `SELECT members.id, workspace_id, user_id, role, joined_at, name, email, last_used_at
     FROM sessions LEFT JOIN members USING (user_id) JOIN users ON users.id = user_id
     WHERE token_hash = $1`,
    [tokenHash],
  );
  if (!session) return null;
  const { last_used_at: lastUsedAt, ...member } = session;
  const idleMs = Date.now() - Date.parse(lastUsedAt);
  if (idleMs > SESSION_IDLE_TIMEOUT_MS) return null;
  if (idleMs > SESSION_RENEWAL_INTERVAL_MS) {
    await database.query('UPDATE sessions SET last_used_at = now() WHERE token_hash = $1', [
      tokenHash,
    ]);
  }
  const user = { id: member.user_id, name: member.name, email: member.email };
  return { user, member: member.id ? member : null };
}

export async function deleteExpiredSessions(database: Database, nowMs: number): Promise<number> {
  const { rowCount } = await database.query('DELETE FROM sessions WHERE last_used_at < $1', [
    toTimestamp(nowMs - SESSION_IDLE_TIMEOUT_MS),
  ]);
  return rowCount ?? 0;
}
