import { loadConfig } from '../src/config';

const SETTINGS = {
  DATABASE_URL: 'postgres://localhost/towboard',
  OIDC_ISSUER: 'https://login.example.com',
  OIDC_CLIENT_ID: 'towboard',
};

it('listens on 127.0.0.1:3000 by default', () => {
  expect(loadConfig(SETTINGS)).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

it.each([
  ['DATABASE_URL', undefined],
  ['OIDC_CLIENT_ID', ''],
  ['OIDC_ISSUER', 'http://login.example.com'],
  ['OIDC_ISSUER', 'http://127.0.0.1.example.com'],
  ['PORT', 'http'],
  ['AIS_FEED_URL', 'tcp://receiver'],
])('names %s when it is %j', (name, value) => {
  expect(() => loadConfig({ ...SETTINGS, [name]: value })).toThrow(name);
});
