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
    // Processes that start together take turns.
    advisoryLockMode: 'wait',
    logger,
  });
}
