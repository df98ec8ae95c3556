import { randomUUID } from 'node:crypto';

import { buildBarges } from '@towboard/dev/testing/builders';
import { buildSignInRequest, createAdmin } from '@towboard/dev/testing/TestClient';

import { setUpServer } from './support';

const server = setUpServer({ AIS_INGEST_TOKEN: '' });
let admin;

beforeEach(async () => {
  admin = await createAdmin(server.url);
});

it('sets security headers, and forbids caching', async () => {
  expect((await admin.sendRequest('GET /sync')).headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'strict-transport-security': expect.stringContaining('max-age'),
    'cache-control': 'no-store',
  });
});

it('compresses a sync page', async () => {
  await admin.createAssets(buildBarges(20));

  const response = await admin.sendRequest('GET /sync', undefined, {
    decompress: false,
    headers: { 'Accept-Encoding': 'gzip' },
  });

  expect(response.headers['content-encoding']).toBe('gzip');
});

it('refuses all AIS posts while AIS_INGEST_TOKEN is not set', async () => {
  await expect(admin.postReports([])).rejects.toThrow('401');
});

it('logs a request by its route pattern', async () => {
  await admin.sendRequest(`DELETE /members/${randomUUID()}`);

  await expect
    .poll(() => JSON.parse(server.logLines.at(-1)))
    .toMatchObject({ method: 'DELETE', route: '/members/:id', status: 404 });
});

it('logs no tokens or personal details', async () => {
  await admin.sendRequest(
    'POST /auth/session',
    buildSignInRequest({ sub: 'private-id', email: 'private@example.com', nonce: 'wrong' }),
  );
  await admin.sendRequest('POST /feedback', { id: randomUUID(), body: 'private text' });

  expect(server.logLines.join('')).not.toMatch(
    new RegExp(`private-id|private@|private text|${admin.token}|${admin.userId}`),
  );
});
