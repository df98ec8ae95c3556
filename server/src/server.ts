import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Logger } from 'pino';

import { startFeed } from './ais/feed';
import { createApp } from './app';
import type { Config } from './config';
import { createPool } from './database';
import { applyMigrations } from './migrations';
import { handleRestore } from './restoreDetection';
import { ChangeListener } from './sync/ChangeListener';

/** Longer than the 60 s idle timeout of common proxies. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 8000;
const SHUTDOWN_POLL_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /**
   * Ends the waiting syncs, finishes the requests in flight and stores the buffered AIS reports.
   */
  stop(): Promise<void>;
}

export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  await applyMigrations(config.DATABASE_URL, logger);
  const pool = createPool(config.DATABASE_URL, logger);
  await handleRestore(pool, logger);
  const changeListener = new ChangeListener();
  await changeListener.start(config.DATABASE_URL, logger);
  const app = createApp({ pool, changeListener, config, logger });
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(config.PORT, config.HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  const { AIS_FEED_URL: url, AIS_FEED_LOGIN: loginLine } = config;
  const feed = url ? startFeed({ url, loginLine, pool, logger }) : null;
  logger.info({ host: config.HOST, port }, 'Listening');

  async function stop(): Promise<void> {
    // `close` leaves open a keep-alive connection that becomes idle after the call.
    const idleTimer = setInterval(() => server.closeIdleConnections(), SHUTDOWN_POLL_INTERVAL_MS);
    const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([once(server.close(), 'close'), changeListener.stop(), feed?.stop()]);
    clearInterval(idleTimer);
    clearTimeout(shutdownTimer);
    await pool.end();
    logger.info('Stopped');
  }

  return { port, stop };
}
