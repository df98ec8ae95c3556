import type { Pool } from 'pg';

import { loadDatabaseUrl } from './config';
import { createPool } from './database';
import { createFeedbackReport } from './feedback/report';
import { createLogger } from './logger';
import { createModuleRequestReport } from './modules/report';
import { thinPositions } from './positions/thinning';
import { requireFullSync } from './workspaces/queries';

/** Each command resolves to the text that it prints. */
const COMMANDS = new Map<string, (pool: Pool) => Promise<string>>([
  ['module-requests', createModuleRequestReport],
  ['feedback', createFeedbackReport],
  ['thin-positions', async pool => `Removed ${await thinPositions(pool, Date.now())} reports\n`],
  ['finish-restore', async pool => `Reset sync for ${await requireFullSync(pool)} workspaces\n`],
]);

async function runCommand(commandName = ''): Promise<void> {
  const command = COMMANDS.get(commandName);
  if (!command) throw new Error(`Usage: npm run -s admin <${[...COMMANDS.keys()].join(' | ')}>`);
  const pool = createPool(loadDatabaseUrl(process.env), createLogger(process.stderr));
  try {
    process.stdout.write(await command(pool));
  } finally {
    await pool.end();
  }
}

runCommand(process.argv[2]).catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
