import { once } from 'node:events';

import { loadConfig } from './config';
import { createLogger } from './logger';
import { startServer } from './server';

const logger = createLogger();

async function runServer(): Promise<void> {
  const server = await startServer(loadConfig(process.env), logger);
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.stop();
}

runServer().catch((err: unknown) => {
  logger.fatal({ err });
  process.exit(1);
});
