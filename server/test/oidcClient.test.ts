import { createServer } from 'node:http';

import express from 'express';

import { listenOnLoopback } from '@towboard/dev/listen';

import { createOidcClient } from '../src/auth/oidcClient';
import { loadConfig } from '../src/config';
import { createLogger } from '../src/logger';

const CLIENT_SECRET = 'secret1';
const SIGN_IN_REQUEST = {
  code: 'code-1',
  code_verifier: 'verifier-1',
  redirect_uri: 'com.towboard.app://oauth/callback',
  nonce: 'nonce-1',
};

/** The provider records each token request and rejects it with `errorBody`. */
async function startProvider({
  settings,
  methods,
  challenge,
  errorBody = { error: 'invalid_grant' },
}) {
  const app = express();
  const listener = await listenOnLoopback(createServer(app));
  onTestFinished(listener.stop);
  const tokenRequests = [];
  app.get('/.well-known/openid-configuration', (_request, response) => {
    response.json({
      issuer: listener.url,
      authorization_endpoint: `${listener.url}/authorize`,
      token_endpoint: `${listener.url}/token`,
      token_endpoint_auth_methods_supported: methods,
    });
  });
  app.post('/token', express.urlencoded(), (request, response) => {
    tokenRequests.push({ ...request.body, authorization: request.headers.authorization });
    if (challenge) response.set('WWW-Authenticate', challenge);
    response.status(challenge ? 401 : 400).json(errorBody);
  });
  const config = loadConfig({
    DATABASE_URL: 'unused',
    OIDC_ISSUER: listener.url,
    OIDC_CLIENT_ID: 'towboard',
    OIDC_CLIENT_SECRET: CLIENT_SECRET,
    ...settings,
  });
  return { client: createOidcClient(config), tokenRequests };
}

async function failCodeExchange(providerOptions) {
  const { client, tokenRequests } = await startProvider(providerOptions);
  const logLines = [];
  const logger = createLogger({ write: line => logLines.push(line) });
  await client.exchangeCode(SIGN_IN_REQUEST).catch(error => logger.warn({ err: error.cause }));
  return { tokenRequest: tokenRequests[0], loggedError: JSON.parse(logLines[0]).err };
}

it('returns OIDC_REDIRECT_URI as redirect_uri', async () => {
  const { redirect_uri } = SIGN_IN_REQUEST;
  const { client } = await startProvider({ settings: { OIDC_REDIRECT_URI: redirect_uri } });

  expect(await client.getAuthConfig()).toMatchObject({ redirect_uri });
});

it("sends the phone's redirect_uri unchanged in the token request", async () => {
  const { tokenRequest } = await failCodeExchange({});

  expect(tokenRequest.redirect_uri).toBe(SIGN_IN_REQUEST.redirect_uri);
});

describe('client authentication', () => {
  it.each([[['client_secret_basic']], [undefined]])(
    'uses Basic when discovery lists %j',
    async methods => {
      const { tokenRequest } = await failCodeExchange({ methods });

      expect(tokenRequest.authorization).toBe(`Basic ${btoa(`towboard:${CLIENT_SECRET}`)}`);
      expect(tokenRequest).not.toHaveProperty('client_secret');
    },
  );

  it('sends the secret in the body when discovery lists client_secret_post', async () => {
    const { tokenRequest } = await failCodeExchange({
      methods: ['client_secret_basic', 'client_secret_post'],
    });

    expect(tokenRequest).toMatchObject({ client_secret: CLIENT_SECRET, authorization: undefined });
  });

  it('sends only client_id without OIDC_CLIENT_SECRET', async () => {
    const { tokenRequest } = await failCodeExchange({ settings: { OIDC_CLIENT_SECRET: '' } });

    expect(tokenRequest).toMatchObject({ client_id: 'towboard', authorization: undefined });
    expect(tokenRequest).not.toHaveProperty('client_secret');
  });
});

describe('the log of a failed code exchange', () => {
  const errorBody = { error: 'invalid_client', error_description: 'AADSTS7000215: Wrong secret' };

  it.each([
    ['the body', { errorBody }],
    ['the body of a Basic challenge', { errorBody, challenge: 'Basic realm="login"' }],
    [
      'the parameters of a challenge',
      {
        errorBody: null,
        challenge: `Bearer error="invalid_client", error_description="${errorBody.error_description}"`,
      },
    ],
  ])('has error and error_description from %s', async (_description, providerOptions) => {
    expect((await failCodeExchange(providerOptions)).loggedError).toMatchObject(errorBody);
  });

  it.each([
    ['the code', SIGN_IN_REQUEST.code],
    ['the code verifier', SIGN_IN_REQUEST.code_verifier],
    ['the client secret', CLIENT_SECRET],
    ['an email address', 'pilot@example.com'],
    ['a token', 'eyJhbGciOiJFUzI1NiJ9.e30.c2ln'],
  ])('omits %s', async (_description, value) => {
    const { loggedError } = await failCodeExchange({
      errorBody: { error: 'invalid_grant', error_description: `Rejected '${value}'`, value },
    });

    expect(loggedError.error_description).toBe("Rejected '[redacted]'");
    expect(JSON.stringify(loggedError)).not.toContain(value);
  });
});
