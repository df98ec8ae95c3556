import { randomUUID } from 'node:crypto';

import pg from 'pg';

import { getMileMarkers, replaceMileMarkers } from '@towboard/server/mileMarkers/queries';

import { generateMileMarkers } from './ais/river';
import { startAisSimulator } from './ais/simulator';
import { DEV_CLIENT_ID, startIdentityProvider } from './identityProvider';
import { startPreviewServer } from './previewServer';
import { type LogRecord, type ServerProcess, startServerProcess } from './serverProcess';

const PINO_WARN_LEVEL = 40;

interface Ports {
  server: number;
  identityProvider: number;
  preview: number;
}

export interface Environment {
  previewUrl: string;
  getServer(): ServerProcess;
  restartServer(): Promise<void>;
  stop(): Promise<void>;
}

function printWarning({ level, msg, err }: LogRecord): void {
  if (level >= PINO_WARN_LEVEL) console.warn(`Server: ${msg}`, err?.message ?? '');
}

async function ensureMileMarkers(databaseUrl: string): Promise<void> {
  const pool = new pg.Pool({ connectionString: databaseUrl });
  if ((await getMileMarkers(pool)).version === null) {
    await replaceMileMarkers(pool, generateMileMarkers());
  }
  await pool.end();
}

/** Starts the real server with the test logins, the AIS simulator and the browser preview. */
export async function startEnvironment(databaseUrl: string, ports: Ports): Promise<Environment> {
  const identityProvider = await startIdentityProvider(ports.identityProvider);
  const settings = {
    DATABASE_URL: databaseUrl,
    OIDC_ISSUER: identityProvider.url,
    OIDC_CLIENT_ID: DEV_CLIENT_ID,
    AIS_INGEST_TOKEN: randomUUID(),
  };
  let server = await startServerProcess(
    { ...settings, PORT: String(ports.server) },
    { onLog: printWarning },
  );
  // Also covers a failure later in the start-up.
  process.once('exit', () => void server.stop());
  await ensureMileMarkers(databaseUrl);
  const simulator = startAisSimulator(databaseUrl, server.url, settings.AIS_INGEST_TOKEN);
  const preview = await startPreviewServer(ports.preview, server.url);

  return {
    previewUrl: preview.url,
    getServer: () => server,
    async restartServer() {
      server = await startServerProcess(
        { ...settings, PORT: String(server.port) },
        { onLog: printWarning },
      );
    },
    async stop() {
      await Promise.all([simulator.stop(), preview.stop(), identityProvider.stop()]);
      await server.stop();
    },
  };
}
