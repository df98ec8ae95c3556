import { authorize } from 'react-native-app-auth';

import type { SignInBrowser } from '../types';

/** Its scheme is registered in Info.plist and in android/app/build.gradle. */
const REDIRECT_URI = 'com.towboard.app:/oauth/callback';

// The library has no error code for a cancellation. These are AppAuth's messages for it.
const ANDROID_CANCELLATION_MESSAGE = 'User cancelled flow';
const IOS_CANCELLATION_PATTERN = /org\.openid\.appauth\.general\D+-3\b/;

function isCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    error.message === ANDROID_CANCELLATION_MESSAGE || IOS_CANCELLATION_PATTERN.test(error.message)
  );
}

export const signInBrowser: SignInBrowser = {
  async requestAuthorization({ authorizationEndpoint, clientId, scope, nonce }) {
    try {
      const { authorizationCode, codeVerifier } = await authorize({
        // The server exchanges the code, so the required tokenEndpoint is never contacted.
        serviceConfiguration: { authorizationEndpoint, tokenEndpoint: authorizationEndpoint },
        skipCodeExchange: true,
        clientId,
        redirectUrl: REDIRECT_URI,
        scopes: scope.split(' '),
        // Crews share phones. Without prompt, the browser's cookie signs the last user in again.
        additionalParameters: { nonce, prompt: 'login' },
      });
      if (!codeVerifier) throw new Error('The authorization result has no codeVerifier.');
      return { code: authorizationCode, codeVerifier, redirectUri: REDIRECT_URI };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
