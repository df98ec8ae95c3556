import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { buildAssetCreate, buildBarge } from '@towboard/dev/testing/builders';
import { createAdmin, TestClient } from '@towboard/dev/testing/TestClient';
import { MAX_BODY_BYTES, MAX_FEEDBACK_LENGTH } from '@towboard/domain';

import { setUpServer } from './support';

const SMALL_BODY_BYTES = 16 * 1024;
const ACCOUNT_ROUTES = ['POST /workspaces', 'POST /invites/redeem'];
const MEMBER_ROUTES = [
  'POST /invites',
  'PATCH /members/:id',
  'POST /feedback',
  'POST /module-interest',
];

const server = setUpServer();
let admin, newcomer;

beforeAll(async () => {
  admin = await createAdmin(server.url);
  newcomer = await new TestClient(server.url).signIn();
});

/** Sends gzipped JSON of `byteCount` decompressed bytes, and resolves to the status. */
async function sendPaddedBody(client, route, byteCount, body = {}) {
  const response = await client.sendRequest(
    route.replace(':id', admin.member.id),
    gzipSync(JSON.stringify(body).padEnd(byteCount)),
    { headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' } },
  );
  return response.status;
}

// The body exceeds every route's limit, so a route that parsed it first would answer 413.
it.each([
  ...ACCOUNT_ROUTES,
  ...MEMBER_ROUTES,
  'POST /changes',
  'POST /ais/token',
  'POST /ais/positions',
])('authenticates %s before it parses the body', async route => {
  expect(await sendPaddedBody(new TestClient(server.url), route, MAX_BODY_BYTES + 1)).toBe(401);
});

it.each([SMALL_BODY_BYTES + 1, MAX_BODY_BYTES])(
  'refuses a sign-in body of %d bytes',
  async byteCount => {
    expect(await sendPaddedBody(new TestClient(server.url), 'POST /auth/session', byteCount)).toBe(
      413,
    );
  },
);

it.each([...ACCOUNT_ROUTES, ...MEMBER_ROUTES])('limits the body of %s to 16 kB', async route => {
  const client = MEMBER_ROUTES.includes(route) ? admin : newcomer;

  expect(await sendPaddedBody(client, route, SMALL_BODY_BYTES)).toBe(422);
  expect(await sendPaddedBody(client, route, SMALL_BODY_BYTES + 1)).toBe(413);
});

it('limits the body of POST /changes to 5 MB', async () => {
  const body = { changes: [buildAssetCreate(buildBarge())] };

  expect(await sendPaddedBody(admin, 'POST /changes', MAX_BODY_BYTES, body)).toBe(200);
  expect(await sendPaddedBody(admin, 'POST /changes', MAX_BODY_BYTES + 1, body)).toBe(413);
});

it('accepts feedback of the maximum length in which every character is escaped', async () => {
  const json = `{"id":"${randomUUID()}","body":"${'\\u00e9'.repeat(MAX_FEEDBACK_LENGTH)}"}`;

  const response = await admin.sendRequest('POST /feedback', json, {
    headers: { 'Content-Type': 'application/json' },
  });

  expect(response.status).toBe(200);
});
