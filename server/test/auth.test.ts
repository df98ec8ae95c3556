import { buildSignInRequest, createAdmin, TestClient } from '@towboard/dev/testing/TestClient';

import { MAX_FAILURE_COUNT } from '../src/http/failureLimiter';
import { setUpServer } from './support';

const server = setUpServer();

function signInWithClaims(claims, forwardedFor = '192.0.2.1') {
  const request = buildSignInRequest({ sub: 'user', ...claims });
  return new TestClient(server.url).sendRequest('POST /auth/session', request, {
    headers: { 'X-Forwarded-For': forwardedFor },
  });
}

async function failSignIns(forwardedFor) {
  for (let count = 0; count < MAX_FAILURE_COUNT; count += 1) {
    await signInWithClaims({ nonce: 'wrong' }, forwardedFor);
  }
}

function ageSessions(user, dayCount) {
  return server.pool.query(
    'UPDATE sessions SET last_used_at = last_used_at - make_interval(days => $2) WHERE user_id = $1',
    [user.userId, dayCount],
  );
}

it('returns the OIDC settings from GET /auth/config', async () => {
  expect(await new TestClient(server.url).fetchReply('GET /auth/config')).toEqual({
    issuer: server.settings.OIDC_ISSUER,
    client_id: server.settings.OIDC_CLIENT_ID,
    authorization_endpoint: `${server.settings.OIDC_ISSUER}/authorize`,
    scope: 'openid profile email',
    redirect_uri: 'com.towboard.app:/oauth/callback',
  });
});

it('takes the user from the ID token', async () => {
  const { data } = await signInWithClaims({ name: 'Test Pilot', email: 'pilot@example.com' });

  expect(data.user).toEqual({ id: 'user', name: 'Test Pilot', email: 'pilot@example.com' });
});

it.each([
  ['a wrong issuer', { iss: 'https://other.example.com' }],
  ['a wrong audience', { aud: 'other-client' }],
  ['a wrong nonce', { nonce: 'other' }],
  ['a past expiry', { exp: Math.floor(Date.now() / 1000) - 120 }],
])('refuses an ID token with %s', async (_description, claims) => {
  expect((await signInWithClaims(claims)).status).toBe(401);
});

it('syncs a name that changed at the identity provider', async () => {
  const admin = await createAdmin(server.url);
  const since = (await admin.getPage()).next_since;

  await signInWithClaims({ sub: admin.userId, name: 'New Name' });

  expect((await admin.getPage({ since })).members).toMatchObject([{ name: 'New Name' }]);
});

it('stores only the hash of a session token', async () => {
  const admin = await createAdmin(server.url);

  const { rows } = await server.pool.query(
    'SELECT user_id FROM sessions WHERE token_hash = sha256($1)',
    [Buffer.from(admin.token)],
  );

  expect(rows).toEqual([{ user_id: admin.userId }]);
});

it('ends a session after 30 days unused', async () => {
  const admin = await createAdmin(server.url);

  await ageSessions(admin, 31);

  expect((await admin.sendRequest('GET /sync')).status).toBe(401);
});

it('keeps a session that is in use', async () => {
  const admin = await createAdmin(server.url);
  await ageSessions(admin, 29);
  await admin.getPage();

  await ageSessions(admin, 29);

  expect((await admin.sendRequest('GET /sync')).status).toBe(200);
});

describe('behind a reverse proxy', () => {
  beforeAll(() => failSignIns('192.0.2.50'));

  it('rate-limits an IP address after repeated failed sign-ins', async () => {
    expect((await signInWithClaims({}, '192.0.2.50')).status).toBe(429);
  });

  it('ignores a client-supplied prefix in X-Forwarded-For', async () => {
    expect((await signInWithClaims({}, '192.0.2.99, 192.0.2.50')).status).toBe(429);
  });

  it('does not rate-limit other IP addresses', async () => {
    expect((await signInWithClaims({}, '192.0.2.51')).status).toBe(200);
  });

  it('does not count successful sign-ins', async () => {
    await Promise.all(
      Array.from({ length: 2 * MAX_FAILURE_COUNT }, () => signInWithClaims({}, '192.0.2.52')),
    );

    expect((await signInWithClaims({}, '192.0.2.52')).status).toBe(200);
  });
});
