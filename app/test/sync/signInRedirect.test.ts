import { startPhone } from '@towboard/dev/testing/HeadlessPhone';

import { ApiClient } from '../../src/data/api/client';
import { setUpFakeApi } from '../support/fakeApi';

const api = setUpFakeApi();

afterEach(() => vi.restoreAllMocks());

async function recordSignInRequest(redirectUri) {
  const config = { ...(await api.admin.fetchReply('GET /auth/config')), redirect_uri: redirectUri };
  vi.spyOn(ApiClient.prototype, 'getAuthConfig').mockResolvedValue(config);
  const createSession = vi.spyOn(ApiClient.prototype, 'createSession');
  await startPhone(api.admin);
  return createSession.mock.lastCall[0];
}

it("signs in with the server's redirect_uri", async () => {
  const request = await recordSignInRequest('com.towboard.app://oauth/callback');

  expect(request.redirect_uri).toBe('com.towboard.app://oauth/callback');
});

it('signs in with the default redirect_uri when a 1.0.0 server omits it', async () => {
  const request = await recordSignInRequest(undefined);

  expect(request.redirect_uri).toBe('com.towboard.app:/oauth/callback');
});
