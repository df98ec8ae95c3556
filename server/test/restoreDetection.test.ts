import { execFileSync } from 'node:child_process';

import { startServerDependencies } from '@towboard/dev/testing/testServer';

import { loadConfig } from '../src/config';
import { createLogger } from '../src/logger';
import { applyMigrations } from '../src/migrations';
import { startServer } from '../src/server';
import { insertWorkspace } from '../src/workspaces/queries';

const logger = createLogger({ write: () => undefined });
let original;

beforeAll(async () => {
  original = await startServerDependencies();
  await applyMigrations(original.settings.DATABASE_URL, logger);
  await insertWorkspace(original.pool, 'River Towing');
});

afterAll(() => original.stop());

async function startAndStopServer({ settings }) {
  const server = await startServer(loadConfig(settings), logger);
  await server.stop();
}

/** A phone whose `since` is below this version downloads again. */
async function getMinSyncVersion({ pool }) {
  const { rows } = await pool.query('SELECT min_sync_version FROM workspaces');
  return rows[0].min_sync_version;
}

it('requires a full sync at the first start after pg_restore, and not at the second', async () => {
  const restored = await startServerDependencies();
  onTestFinished(() => restored.stop());
  const dump = execFileSync('pg_dump', ['--format=custom', original.settings.DATABASE_URL]);
  execFileSync('pg_restore', ['--no-owner', `--dbname=${restored.settings.DATABASE_URL}`], {
    input: dump,
  });

  await startAndStopServer(restored);
  const firstVersion = await getMinSyncVersion(restored);
  await startAndStopServer(restored);

  expect(firstVersion).toBeGreaterThan(0);
  expect(await getMinSyncVersion(restored)).toBe(firstVersion);
});

it('requires no full sync after the migrations or a restart', async () => {
  await startAndStopServer(original);
  await startAndStopServer(original);

  expect(await getMinSyncVersion(original)).toBe(0);
});

it.each(['VACUUM FULL', 'VACUUM FREEZE'])('requires no full sync after %s', async command => {
  await original.pool.query(`${command} database_identity, workspaces`);

  await startAndStopServer(original);

  expect(await getMinSyncVersion(original)).toBe(0);
});
