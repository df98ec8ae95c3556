import type { Pool } from 'pg';

import { loadConfig } from '@towboard/server/config';
import { createPool } from '@towboard/server/database';
import { createLogger } from '@towboard/server/logger';
import { startServer } from '@towboard/server/server';

import { createTemporaryDatabase } from '../databases';
import { type Link, startLink } from '../link';
import { MOCK_CLIENT_ID, startMockIssuer } from '../standIns/mockIssuer';
import { TEST_INGEST_TOKEN } from './TestClient';

/** What a server needs: a temporary database, an identity provider, and the settings for both. */
export interface ServerDependencies {
  settings: Record<
    'DATABASE_URL' | 'PORT' | 'OIDC_ISSUER' | 'OIDC_CLIENT_ID' | 'AIS_INGEST_TOKEN',
    string
  >;
  pool: Pool;
  stop(): Promise<void>;
}

export interface TestServer extends ServerDependencies {
  url: string;
  logLines: string[];
}

export async function startServerDependencies(): Promise<ServerDependencies> {
  const database = await createTemporaryDatabase();
  const issuer = await startMockIssuer();
  const pool = createPool(database.url, createLogger({ write: () => undefined }));
  return {
    settings: {
      DATABASE_URL: database.url,
      PORT: '0',
      OIDC_ISSUER: issuer.url,
      OIDC_CLIENT_ID: MOCK_CLIENT_ID,
      AIS_INGEST_TOKEN: TEST_INGEST_TOKEN,
    },
    pool,
    async stop() {
      await Promise.all([pool.end(), issuer.stop()]);
      await database.drop();
    },
  };
}

/** The real server, in this process, on its own PostgreSQL database. */
export async function startTestServer(
  extraSettings: Record<string, string> = {},
): Promise<TestServer> {
  const dependencies = await startServerDependencies();
  const logLines: string[] = [];
  const logger = createLogger({ write: line => logLines.push(line) });
  const server = await startServer(
    loadConfig({ ...dependencies.settings, ...extraSettings }),
    logger,
  );
  return {
    ...dependencies,
    url: `http://127.0.0.1:${server.port}`,
    logLines,
    async stop() {
      await server.stop();
      await dependencies.stop();
    },
  };
}

/** A link to PostgreSQL that a test can take down. Its `url` is a database URL. */
export async function startDatabaseLink(databaseUrl: string): Promise<Link> {
  const url = new URL(databaseUrl);
  url.port ||= '5432';
  const link = await startLink(url.href);
  url.host = `127.0.0.1:${link.port}`;
  return { ...link, url: url.href };
}
