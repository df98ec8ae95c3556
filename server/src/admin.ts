import type { Pool } from 'pg';

import { loadDatabaseUrl } from './config';
import { runDailyCleanup } from './dailyCleanup';
import { createPool } from './database';
import { createFeedbackReport } from './feedback/report';
import { createLogger } from './logger';
import { importMileMarkers } from './mileMarkers/importCommand';
import { createModuleRequestReport } from './modules/report';
import { requireFullSync } from './workspaces/queries';

/** Each command resolves to the text that it prints. */
const COMMANDS = new Map<string, (pool: Pool, argument?: string) => Promise<string>>([
  ['module-requests', createModuleRequestReport],
  ['feedback', createFeedbackReport],
  ['thin-positions', runDailyCleanup],
  ['finish-restore', async pool => `Reset sync for ${await requireFullSync(pool)} workspaces\n`],
  ['import-mile-markers', importMileMarkers],
]);

async function runCommand(commandName = '', argument?: string): Promise<void> {
  const command = COMMANDS.get(commandName);
  if (!command) throw new Error(`Usage: npm run -s admin <${[...COMMANDS.keys()].join(' | ')}>`);
  const pool = createPool(loadDatabaseUrl(process.env), createLogger(process.stderr));
  try {
    process.stdout.write(await command(pool, argument));
  } finally {
    await pool.end();
  }
}

runCommand(process.argv[2], process.argv[3]).catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
