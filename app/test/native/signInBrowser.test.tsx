import { authorize } from 'react-native-app-auth';

import { describeError } from '../../src/data/errorMessages';
import { signInBrowser } from '../../src/services/native/signInBrowser';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const REQUEST = {
  authorizationEndpoint: 'https://login.test/authorize',
  clientId: 'towboard',
  scope: 'openid profile email',
  nonce: 'nonce-1',
  redirectUri: 'com.towboard.app://oauth/callback',
};

beforeEach(() => {
  authorize.mockResolvedValue({ authorizationCode: 'code-1', codeVerifier: 'verifier-1' });
});

it('returns what the server needs for the code exchange', async () => {
  expect(await signInBrowser.requestAuthorization(REQUEST)).toEqual({
    code: 'code-1',
    codeVerifier: 'verifier-1',
    redirectUri: REQUEST.redirectUri,
  });
});

it("requests only a code, with the caller's nonce", async () => {
  await signInBrowser.requestAuthorization(REQUEST);

  expect(authorize.mock.lastCall[0]).toMatchObject({
    serviceConfiguration: { authorizationEndpoint: REQUEST.authorizationEndpoint },
    clientId: 'towboard',
    redirectUrl: REQUEST.redirectUri,
    scopes: ['openid', 'profile', 'email'],
    additionalParameters: { nonce: 'nonce-1' },
    skipCodeExchange: true,
  });
});

it('requests an ephemeral browser session and reauthentication', async () => {
  await signInBrowser.requestAuthorization(REQUEST);

  expect(authorize.mock.lastCall[0]).toMatchObject({
    iosPrefersEphemeralSession: true,
    androidPrefersEphemeralSession: true,
    additionalParameters: { prompt: 'login' },
  });
});

it('explains how to retry after a return by the Android launcher icon', async () => {
  authorize.mockRejectedValue(new Error('Data intent is null'));

  const message = await signInBrowser.requestAuthorization(REQUEST).catch(describeError);

  expect(message).toContain('come back through Recent apps');
});

it.each([
  ['Android', 'User cancelled flow'],
  ['iOS', 'The operation couldn’t be completed. (org.openid.appauth.general error -3.)'],
])('resolves to null when the user cancels on %s', async (_platform, message) => {
  authorize.mockRejectedValue(new Error(message));

  expect(await signInBrowser.requestAuthorization(REQUEST)).toBeNull();
});

it('rejects on any other AppAuth error', async () => {
  const error = new Error('(org.openid.appauth.general error -5.)');
  authorize.mockRejectedValue(error);

  await expect(signInBrowser.requestAuthorization(REQUEST)).rejects.toBe(error);
});

it('rejects a result without a code verifier', async () => {
  authorize.mockResolvedValue({ authorizationCode: 'code-1' });

  await expect(signInBrowser.requestAuthorization(REQUEST)).rejects.toThrow('codeVerifier');
});
