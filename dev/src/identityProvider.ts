import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';

import express from 'express';
import Provider, { type Adapter, type AdapterPayload } from 'oidc-provider';

import { DEFAULT_REDIRECT_URI } from '@towboard/domain';

import { type Listener, listenOnLoopback } from './listen';

export const DEV_CLIENT_ID = 'towboard-dev';

const LIFETIME_SECONDS = 600;

/** A login has no role until it creates a workspace or redeems an invite. */
const TEST_LOGINS = new Map([
  ['admin', 'Test Admin'],
  ['dispatcher', 'Test Dispatcher'],
  ['deckhand', 'Test Deckhand'],
]);

const LOGIN_BUTTONS = Array.from(
  TEST_LOGINS,
  ([id, name]) => `<button name="login" value="${id}">${name}</button>`,
);

const LOGIN_PAGE = `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test sign-in</title>
<style>
  form { display: grid; gap: 12px; max-width: 320px; margin: 48px auto; font-family: sans-serif }
  button { padding: 16px; font-size: 16px }
</style>
<form method="post">
  <h1>Test sign-in</h1>
  ${LOGIN_BUTTONS.join('')}
</form>`;

/** The provider's own in-memory adapter prints a warning at every start. */
function createMemoryAdapter(): Adapter {
  const payloads = new Map<string, AdapterPayload>();
  return {
    upsert: async (id, payload) => void payloads.set(id, payload),
    find: async id => payloads.get(id),
    findByUid: async uid => [...payloads.values()].find(payload => payload.uid === uid),
    findByUserCode: async () => undefined,
    consume: async id => void payloads.set(id, { ...payloads.get(id), consumed: true }),
    destroy: async id => void payloads.delete(id),
    revokeByGrantId: async () => undefined,
  };
}

function createProvider(issuer: string): Provider {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const artifacts = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];
  return new Provider(issuer, {
    adapter: () => createMemoryAdapter(),
    clients: [
      {
        client_id: DEV_CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        // A native client's loopback redirect matches on any port.
        redirect_uris: [
          DEFAULT_REDIRECT_URI,
          'http://127.0.0.1/callback.html',
          'http://localhost/callback.html',
        ],
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    claims: { profile: ['name'], email: ['email'] },
    features: { devInteractions: { enabled: false } },
    ttl: Object.fromEntries(artifacts.map(artifact => [artifact, LIFETIME_SECONDS])),
    findAccount: (_context, id) => ({
      accountId: id,
      claims: () => ({ sub: id, name: TEST_LOGINS.get(id), email: `${id}@example.com` }),
    }),
  });
}

/** An OpenID Connect provider with one button for each test login. */
export async function startIdentityProvider(port: number): Promise<Listener> {
  const app = express();
  const listener = await listenOnLoopback(createServer(app), port);
  const provider = createProvider(listener.url);

  app.get('/interaction/:uid', (_request, response) => {
    response.send(LOGIN_PAGE);
  });
  app.post('/interaction/:uid', express.urlencoded(), async (request, response) => {
    const accountId = String(request.body.login);
    const grant = new provider.Grant({ accountId, clientId: DEV_CLIENT_ID });
    grant.addOIDCScope('openid profile email');
    await provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  });
  app.use(provider.callback());
  return listener;
}
