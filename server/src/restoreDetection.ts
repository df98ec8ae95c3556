import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { runTransaction } from './database';
import { requireFullSync } from './workspaces/queries';

/** Makes every phone download again if the database was restored since the last start. */
export async function handleRestore(pool: Pool, logger: Logger): Promise<void> {
  await runTransaction(pool, async database => {
    // Two restores into new clusters can assign the same OID, so `xmin` is compared too.
    const { rowCount } = await database.query(
      `UPDATE database_identity SET table_oid = tableoid, transaction_id = DEFAULT
       WHERE table_oid <> tableoid OR transaction_id <> xmin`,
    );
    if (rowCount === 0) return;
    logger.info(
      { workspace_count: await requireFullSync(database) },
      'The database was restored; every phone will download again',
    );
  });
}
