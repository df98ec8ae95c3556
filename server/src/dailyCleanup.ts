import type { Pool } from 'pg';

import { deleteExpiredSessions } from './auth/queries';
import { deleteExpiredInvites } from './invites/queries';
import { thinPositions } from './positions/thinning';

/** Resolves to the text that the command prints. */
export async function runDailyCleanup(pool: Pool): Promise<string> {
  const nowMs = Date.now();
  const sessionCount = await deleteExpiredSessions(pool, nowMs);
  const inviteCount = await deleteExpiredInvites(pool, nowMs);
  const reportCount = await thinPositions(pool, nowMs);
  return (
    `Removed ${reportCount} reports\n` +
    `Removed ${sessionCount} sessions and ${inviteCount} invites\n`
  );
}
