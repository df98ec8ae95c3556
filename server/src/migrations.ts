import path from 'node:path';

import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

export async function applyMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  await runner({
    databaseUrl,
    dir: path.join(import.meta.dirname, '../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    // A second process waits for the first one's advisory lock instead of failing.
    advisoryLockMode: 'wait',
    logger,
  });
}
