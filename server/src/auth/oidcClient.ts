import * as oidc from 'openid-client';

import { type AuthConfig, createTextSchema, type SignInRequest, type User } from '@towboard/domain';

import type { Config } from '../config';
import { ApiError } from '../http/errors';
import { readProviderError } from './providerErrors';

const SCOPE = 'openid profile email';
const REQUEST_TIMEOUT_SECONDS = 10;

const claimSchema = createTextSchema(320).min(1).nullable().catch(null);

export interface OidcClient {
  getAuthConfig(): Promise<AuthConfig>;
  exchangeCode(request: SignInRequest): Promise<User>;
}

/** Discovery defines client_secret_basic as the default when the provider lists no methods. */
function createClientAuth(clientSecret: string | undefined): oidc.ClientAuth {
  if (!clientSecret) return oidc.None();
  return (metadata, client, body, headers) => {
    const methods = metadata.token_endpoint_auth_methods_supported;
    const authenticateClient = methods?.includes('client_secret_post')
      ? oidc.ClientSecretPost(clientSecret)
      : oidc.ClientSecretBasic(clientSecret);
    authenticateClient(metadata, client, body, headers);
  };
}

function discoverProvider(config: Config): Promise<oidc.Configuration> {
  const issuer = new URL(config.OIDC_ISSUER);
  const execute = [oidc.enableNonRepudiationChecks];
  // `loadConfig` accepts an http issuer on loopback only.
  if (issuer.protocol === 'http:') execute.push(oidc.allowInsecureRequests);
  const clientAuth = createClientAuth(config.OIDC_CLIENT_SECRET);
  return oidc.discovery(issuer, config.OIDC_CLIENT_ID, undefined, clientAuth, {
    execute,
    timeout: REQUEST_TIMEOUT_SECONDS,
  });
}

async function fetchUser(provider: oidc.Configuration, request: SignInRequest): Promise<User> {
  const metadata = provider.serverMetadata();
  // The phone received the redirect, so it is rebuilt here. There is only one possible issuer.
  const callbackUrl = new URL(request.redirect_uri);
  callbackUrl.searchParams.set('code', request.code);
  callbackUrl.searchParams.set('iss', metadata.issuer);
  const tokens = await oidc.authorizationCodeGrant(provider, callbackUrl, {
    pkceCodeVerifier: request.code_verifier,
    expectedNonce: request.nonce,
  });
  const claims = tokens.claims();
  if (!claims) throw new Error('The token response has no ID token');

  // Some providers put the profile in the ID token, and others only at the UserInfo endpoint.
  const needsUserInfo = !claims.name && !claims.email && metadata.userinfo_endpoint;
  const profile = needsUserInfo
    ? await oidc.fetchUserInfo(provider, tokens.access_token, claims.sub)
    : claims;
  return {
    id: claims.sub,
    name: claimSchema.parse(profile.name),
    email: claimSchema.parse(profile.email),
  };
}

/** Discovers the provider on first use, so that its outage does not stop signed-in phones. */
export function createOidcClient(config: Config): OidcClient {
  let cachedProvider: oidc.Configuration | undefined;

  async function getProvider(): Promise<oidc.Configuration> {
    cachedProvider ??= await discoverProvider(config).catch((cause: unknown) => {
      throw new ApiError('unavailable', 'Discovery at OIDC_ISSUER failed', { cause });
    });
    return cachedProvider;
  }

  return {
    async getAuthConfig() {
      const { issuer, authorization_endpoint } = (await getProvider()).serverMetadata();
      if (!authorization_endpoint) throw new Error('OIDC_ISSUER has no authorization_endpoint');
      return {
        issuer,
        authorization_endpoint,
        client_id: config.OIDC_CLIENT_ID,
        scope: SCOPE,
        redirect_uri: config.OIDC_REDIRECT_URI,
      };
    },
    async exchangeCode(request) {
      return fetchUser(await getProvider(), request).catch(async (error: unknown) => {
        const secrets = [request.code, request.code_verifier, config.OIDC_CLIENT_SECRET];
        const cause = (await readProviderError(error, secrets)) ?? error;
        throw new ApiError('unauthenticated', 'The sign-in could not be verified', { cause });
      });
    },
  };
}
