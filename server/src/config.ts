import { z } from 'zod';

import { DEFAULT_REDIRECT_URI, describeValidationError, REDIRECT_SCHEME } from '@towboard/domain';

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const requiredSchema = z.string('This environment variable must be set');

function createUrlSchema(isAllowed: (url: URL) => boolean, message: string): z.ZodString {
  return requiredSchema.refine(text => URL.canParse(text) && isAllowed(new URL(text)), message);
}

/**
 * The token request sends `redirect_uri` normalized and without query or fragment, and it must
 * equal the phone's. Entra ID appends "/" to an empty path, and AppAuth on iOS then ignores the
 * redirect.
 */
function isAppRedirectUri(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { hostname, pathname } = new URL(text);
  const authority = hostname && `//${hostname}`;
  return /^\/[\w./~-]*$/.test(pathname) && text === `${REDIRECT_SCHEME}:${authority}${pathname}`;
}

const configSchema = z.object({
  DATABASE_URL: requiredSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.string().default('loopback'),
  OIDC_ISSUER: createUrlSchema(
    url =>
      url.protocol === 'https:' ||
      (url.protocol === 'http:' && LOOPBACK_HOSTNAME.test(url.hostname)),
    'Expected an https URL, or an http URL on loopback',
  ),
  OIDC_CLIENT_ID: requiredSchema,
  OIDC_CLIENT_SECRET: z.string().optional(),
  OIDC_REDIRECT_URI: z
    .string()
    .refine(isAppRedirectUri, `Expected ${REDIRECT_SCHEME}:/path or ${REDIRECT_SCHEME}://host/path`)
    .default(DEFAULT_REDIRECT_URI),
  AIS_INGEST_TOKEN: z.string().optional(),
  AIS_FEED_URL: createUrlSchema(
    url => ['tcp:', 'tls:'].includes(url.protocol) && url.port !== '',
    'Expected tcp://host:port or tls://host:port',
  ).optional(),
  AIS_FEED_LOGIN: z.string().optional(),
});

export type Config = z.infer<typeof configSchema>;

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { success, data, error } = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!success) throw new Error(describeValidationError(error));
  return data;
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(configSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
