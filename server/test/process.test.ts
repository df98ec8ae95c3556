import { execSync } from 'node:child_process';

import { startServerProcess } from '@towboard/dev/serverProcess';
import { buildAssetCreate, buildBarge } from '@towboard/dev/testing/builders';
import { createAdmin, TestClient } from '@towboard/dev/testing/TestClient';
import { startDatabaseLink, startServerDependencies } from '@towboard/dev/testing/testServer';

let dependencies;

beforeEach(async () => {
  dependencies = await startServerDependencies();
  onTestFinished(() => dependencies.stop());
});

async function startProcess(extraSettings) {
  const server = await startServerProcess({ ...dependencies.settings, ...extraSettings });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

async function countBlockedQueries() {
  const { rowCount } = await dependencies.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount;
}

it('serves requests from the production bundle', async () => {
  execSync('npm run build');
  const server = await startServerProcess(dependencies.settings, {
    nodeArguments: ['server/dist/main.cjs'],
  });
  onTestFinished(() => server.stop());

  const admin = await createAdmin(server.url);

  expect((await admin.getPage()).total).toBe(0);
});

it('stops at start-up and names a missing setting', async () => {
  await expect(startProcess({ OIDC_CLIENT_ID: '' })).rejects.toThrow('OIDC_CLIENT_ID');
});

it('starts, migrates and serves as two processes on one database', async () => {
  const [first, second] = await Promise.all([startProcess(), startProcess()]);
  const admin = await createAdmin(first.url);
  const sameAdmin = await new TestClient(second.url, admin.userId).signIn();

  const results = await Promise.all(
    [admin, sameAdmin].map(client =>
      client.postChange(buildAssetCreate(buildBarge({ number: 'B-1' }))),
    ),
  );

  expect(results.map(result => result.status).sort()).toEqual([200, 409]);
});

it('finishes the request in flight on SIGTERM, and exits with 0', async () => {
  const server = await startProcess();
  const admin = await createAdmin(server.url);
  const lockHolder = await dependencies.pool.connect();
  await lockHolder.query('BEGIN; SELECT FROM workspaces FOR UPDATE');
  const result = admin.postChange(buildAssetCreate(buildBarge()));
  await expect.poll(countBlockedQueries).toBe(1);

  const exitCode = server.stop('SIGTERM');
  await expect.poll(() => fetch(`${server.url}/health`).catch(() => 'refused')).toBe('refused');
  await lockHolder.query('COMMIT');
  lockHolder.release();

  expect(await result).toMatchObject({ status: 200 });
  expect(await exitCode).toBe(0);
});

describe('when PostgreSQL is unavailable', () => {
  let databaseLink, admin;

  beforeEach(async () => {
    databaseLink = await startDatabaseLink(dependencies.settings.DATABASE_URL);
    admin = await createAdmin((await startProcess({ DATABASE_URL: databaseLink.url })).url);
    databaseLink.setConnected(false);
  });

  afterEach(() => databaseLink.stop());

  it('reports that it is unhealthy', async () => {
    expect((await admin.sendRequest('GET /health')).status).toBe(503);
  });

  it('recovers when PostgreSQL is available again', async () => {
    await admin.sendRequest('GET /sync');

    databaseLink.setConnected(true);

    expect((await admin.sendRequest('GET /sync')).status).toBe(200);
  });
});
