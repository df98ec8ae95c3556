import { base64url } from 'jose';

import type { AuthorizationGrant, AuthorizationRequest } from '@towboard/app/services/types';

const POPUP_POLL_INTERVAL_MS = 500;

/** Resolves to the redirect's query string, or to '' when the user closes the popup. */
function waitForRedirect(popup: Window | null): Promise<string> {
  const channel = new BroadcastChannel('sign-in');
  return new Promise<string>(resolve => {
    channel.onmessage = event => resolve(event.data);
    const timer = setInterval(() => {
      if (popup && !popup.closed) return;
      clearInterval(timer);
      // The callback page closes itself, and its message may still be on the way.
      setTimeout(() => resolve(''), POPUP_POLL_INTERVAL_MS);
    }, POPUP_POLL_INTERVAL_MS);
  }).finally(() => channel.close());
}

export async function requestAuthorization(
  request: AuthorizationRequest,
): Promise<AuthorizationGrant | null> {
  const codeVerifier = base64url.encode(crypto.getRandomValues(new Uint8Array(32)));
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
  const redirectUri = `${location.origin}/callback.html`;
  const parameters = new URLSearchParams({
    response_type: 'code',
    prompt: 'login',
    client_id: request.clientId,
    scope: request.scope,
    nonce: request.nonce,
    redirect_uri: redirectUri,
    code_challenge: base64url.encode(new Uint8Array(digest)),
    code_challenge_method: 'S256',
  });
  const popup = window.open(
    `${request.authorizationEndpoint}?${parameters}`,
    'sign-in',
    'width=420,height=520',
  );
  const code = new URLSearchParams(await waitForRedirect(popup)).get('code');
  return code === null ? null : { code, codeVerifier, redirectUri };
}
