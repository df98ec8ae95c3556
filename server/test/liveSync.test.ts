import { startServerProcess } from '@towboard/dev/serverProcess';
import { buildBarge } from '@towboard/dev/testing/builders';
import { createAdmin, TestClient } from '@towboard/dev/testing/TestClient';
import { startServerDependencies } from '@towboard/dev/testing/testServer';

import { loadConfig } from '../src/config';
import { createPool } from '../src/database';
import { createLogger } from '../src/logger';
import { startServer } from '../src/server';
import { getWorkspaceVersions } from '../src/sync/queries';
import { waitForChanges } from '../src/sync/waitForChanges';

// The spies keep the implementations. They expose the server's pool and the phases of each wait.
vi.mock('../src/database', { spy: true });
vi.mock('../src/sync/queries', { spy: true });
vi.mock('../src/sync/waitForChanges', { spy: true });

/** Below the default `waitSeconds` of `startWait`, so that a request that stays held rejects. */
const REQUEST_TIMEOUT_MS = 15_000;

let dependencies, server, admin, since;

beforeAll(async () => {
  dependencies = await startServerDependencies();
  return () => dependencies.stop();
});

beforeEach(async () => {
  const logger = createLogger({ write: () => undefined });
  server = await startServer(loadConfig(dependencies.settings), logger);
  admin = await createAdmin(`http://127.0.0.1:${server.port}`);
  since = (await admin.getPage()).next_since;
});

afterEach(() => server?.stop());

/** Resolves once the server has found no change, so that only a notification can report one. */
async function startWait(waitSeconds = 30, signal = undefined) {
  getWorkspaceVersions.mockClear();
  waitForChanges.mockClear();
  const pendingPage = admin.fetchReply('GET /sync', undefined, {
    params: { since, wait_seconds: waitSeconds },
    timeout: REQUEST_TIMEOUT_MS,
    signal,
  });
  await expect.poll(() => getWorkspaceVersions).toHaveResolved();
  return { pendingPage };
}

async function listListenerPids() {
  const { rows } = await dependencies.pool.query(
    `SELECT pid FROM pg_stat_activity
     WHERE datname = current_database() AND state = 'idle' AND query LIKE 'LISTEN %'`,
  );
  return rows.map(row => row.pid);
}

async function terminateListener() {
  const [pid] = await listListenerPids();
  await dependencies.pool.query('SELECT pg_terminate_backend($1)', [pid]);
  await expect.poll(listListenerPids).not.toContain(pid);
}

it('ends a wait at a change that another process commits', async () => {
  const otherServer = await startServerProcess(dependencies.settings);
  onTestFinished(() => otherServer.stop());
  const sameAdmin = await new TestClient(otherServer.url, admin.userId).signIn();
  const { pendingPage } = await startWait();

  const barges = await sameAdmin.createAssets([buildBarge()]);

  expect((await pendingPage).assets).toMatchObject(barges);
});

it('holds no database connection during a wait', async () => {
  const pool = createPool.mock.results.at(-1).value;

  const { pendingPage } = await startWait();
  const busyConnectionCount = pool.totalCount - pool.idleCount;
  await Promise.all([pendingPage, admin.createAssets([buildBarge()])]);

  expect(busyConnectionCount).toBe(0);
});

it('ends a wait when the client disconnects', async () => {
  const controller = new AbortController();
  const { pendingPage } = await startWait(30, controller.signal);

  controller.abort();

  await expect(pendingPage).rejects.toThrow('canceled');
  await expect.poll(() => waitForChanges).toHaveResolved();
});

it('ends a wait at a shutdown, with an empty page that keeps since', async () => {
  const { pendingPage } = await startWait();

  await server.stop();
  server = null;

  expect(await pendingPage).toMatchObject({ assets: [], cursor: null, next_since: since });
});

describe('after the LISTEN connection is lost', () => {
  it('sends a change whose notification was lost when wait_seconds have elapsed', async () => {
    const { pendingPage } = await startWait(2);
    await terminateListener();

    const barges = await admin.createAssets([buildBarge()]);

    expect((await pendingPage).assets).toMatchObject(barges);
  });

  it('reconnects, and ends an earlier wait at the next change', async () => {
    const { pendingPage } = await startWait();
    await terminateListener();
    await expect.poll(listListenerPids).toHaveLength(1);

    const barges = await admin.createAssets([buildBarge()]);

    expect((await pendingPage).assets).toMatchObject(barges);
  });
});
