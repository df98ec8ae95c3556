import { createServer } from 'node:http';

import express from 'express';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

import { type Listener, listenOnLoopback } from '../listen';

export const MOCK_CLIENT_ID = 'towboard-test';

/**
 * An identity provider without a login page. Its authorization code is the JSON of the claims to
 * put in the ID token, so a test can also ask for wrong ones.
 */
export async function startMockIssuer(): Promise<Listener> {
  const { publicKey, privateKey } = await generateKeyPair('ES256');
  const app = express();
  const listener = await listenOnLoopback(createServer(app));
  const issuer = listener.url;

  app.get('/.well-known/openid-configuration', (_request, response) => {
    response.json({
      issuer,
      authorization_endpoint: `${issuer}/authorize`,
      token_endpoint: `${issuer}/token`,
      jwks_uri: `${issuer}/jwks`,
      id_token_signing_alg_values_supported: ['ES256'],
    });
  });
  app.get('/jwks', async (_request, response) => {
    response.json({ keys: [await exportJWK(publicKey)] });
  });
  app.post('/token', express.urlencoded(), async (request, response) => {
    const nowSeconds = Math.floor(Date.now() / 1000);
    const claims = {
      iss: issuer,
      aud: MOCK_CLIENT_ID,
      iat: nowSeconds,
      exp: nowSeconds + 60,
      ...JSON.parse(request.body.code),
    };
    const idToken = await new SignJWT(claims).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);
    response.json({ token_type: 'Bearer', access_token: 'unused', id_token: idToken });
  });
  return listener;
}
