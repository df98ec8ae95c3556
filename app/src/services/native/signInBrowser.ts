import { authorize } from 'react-native-app-auth';

import { UserFacingError } from '../../data/errorMessages';
import type { SignInBrowser } from '../types';

// The library has no error code for a cancellation. These are AppAuth's messages for it.
const ANDROID_CANCELLATION_MESSAGE = 'User cancelled flow';
const IOS_CANCELLATION_PATTERN = /org\.openid\.appauth\.general\D+-3\b/;

/** The launcher icon clears the browser, like any activity above a singleTask MainActivity. */
const ANDROID_INTERRUPTION_MESSAGE = 'Data intent is null';

const SIGN_IN_INTERRUPTED_MESSAGE =
  'The sign-in page closed before you finished. Sign in again. If you switch to another app, come back through Recent apps, not the Towboard icon.';

function isInterruption(error: unknown): boolean {
  return error instanceof Error && error.message === ANDROID_INTERRUPTION_MESSAGE;
}

function isCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    error.message === ANDROID_CANCELLATION_MESSAGE || IOS_CANCELLATION_PATTERN.test(error.message)
  );
}

export const signInBrowser: SignInBrowser = {
  async requestAuthorization({ authorizationEndpoint, clientId, scope, nonce, redirectUri }) {
    try {
      const { authorizationCode, codeVerifier } = await authorize({
        // The server exchanges the code, so the required tokenEndpoint is never contacted.
        serviceConfiguration: { authorizationEndpoint, tokenEndpoint: authorizationEndpoint },
        skipCodeExchange: true,
        clientId,
        redirectUrl: redirectUri,
        scopes: scope.split(' '),
        // Crews share phones, so the provider's cookie must not outlive the sign-in.
        iosPrefersEphemeralSession: true,
        androidPrefersEphemeralSession: true,
        // A browser may ignore that preference. Without prompt, it signs the last user in again.
        additionalParameters: { nonce, prompt: 'login' },
      });
      if (!codeVerifier) throw new Error('The authorization result has no codeVerifier.');
      return { code: authorizationCode, codeVerifier, redirectUri };
    } catch (error) {
      if (isCancellation(error)) return null;
      if (isInterruption(error)) throw new UserFacingError(SIGN_IN_INTERRUPTED_MESSAGE);
      throw error;
    }
  },
};
