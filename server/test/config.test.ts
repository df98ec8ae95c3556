import { readFileSync } from 'node:fs';

import { REDIRECT_SCHEME } from '@towboard/domain';

import { loadConfig } from '../src/config';

const SETTINGS = {
  DATABASE_URL: 'postgres://localhost/towboard',
  OIDC_ISSUER: 'https://login.example.com',
  OIDC_CLIENT_ID: 'towboard',
};

it('listens on 127.0.0.1:3000 by default', () => {
  expect(loadConfig(SETTINGS)).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

it('allows the redirect scheme that Android registers', () => {
  expect(readFileSync('app/android/app/build.gradle', 'utf8')).toContain(
    `appAuthRedirectScheme: "${REDIRECT_SCHEME}"`,
  );
});

it('allows the redirect scheme that iOS registers', () => {
  const plist = readFileSync('app/ios/Towboard/Info.plist', 'utf8');

  expect(plist.match(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>(.*?)</)[1]).toBe(
    REDIRECT_SCHEME,
  );
});

it.each([
  ['DATABASE_URL', undefined],
  ['OIDC_CLIENT_ID', ''],
  ['OIDC_ISSUER', 'http://login.example.com'],
  ['OIDC_ISSUER', 'http://127.0.0.1.example.com'],
  ['OIDC_REDIRECT_URI', 'callback'],
  ['OIDC_REDIRECT_URI', 'https://towboard.example.com/callback'],
  ['OIDC_REDIRECT_URI', 'COM.TOWBOARD.APP:/oauth/callback'],
  ['OIDC_REDIRECT_URI', 'com.towboard.app://oauth'],
  ['OIDC_REDIRECT_URI', 'com.towboard.app:/oauth/callback?tenant=1'],
  ['OIDC_REDIRECT_URI', 'com.towboard.app:/oauth/../callback'],
  ['PORT', 'http'],
  ['AIS_FEED_URL', 'tcp://receiver'],
])('names %s when it is %j', (name, value) => {
  expect(() => loadConfig({ ...SETTINGS, [name]: value })).toThrow(name);
});
