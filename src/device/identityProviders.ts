import { appleAuth } from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import { authorize } from 'react-native-app-auth';
import { v4 as createUuid } from 'uuid';

import deployment from '../config/deployment.json';
import type { DeviceAdapters, IdentityCredential } from './types';

// The scheme is registered in Info.plist and in android/app/build.gradle.
const GOOGLE_REDIRECT_URL = 'app.aglow.mobile:/oauth2redirect';
const GOOGLE_ISSUER = 'https://accounts.google.com';

// app-auth has no code for a closed browser, so this matches AppAuth's messages. The one on iOS is
// localised, but always names the error domain and the code -3.
const APP_AUTH_CANCELLATION_PATTERN = /User cancelled flow|org\.openid\.appauth\.general.*-3\b/;

type NativeError = Error & { code?: string };

async function signInWithApple(): Promise<IdentityCredential | null> {
  // The library sends Apple the SHA-256 of this value.
  const nonce = createUuid();
  try {
    const { identityToken, authorizationCode, fullName } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      nonce,
    });
    if (!identityToken || !authorizationCode) {
      throw new Error("Apple's response lacks identityToken or authorizationCode.");
    }
    return { identityToken, authorizationCode, nonce, givenName: fullName?.givenName };
  } catch (error) {
    if ((error as NativeError).code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function signInWithGoogle(clientId: string): Promise<IdentityCredential | null> {
  const nonce = createUuid();
  try {
    const { idToken } = await authorize({
      issuer: GOOGLE_ISSUER,
      clientId,
      redirectUrl: GOOGLE_REDIRECT_URL,
      scopes: ['openid', 'email', 'profile'],
      additionalParameters: { nonce, prompt: 'select_account' },
    });
    return { identityToken: idToken, nonce };
  } catch (error) {
    const { code, message } = error as NativeError;
    if (code === 'access_denied' || APP_AUTH_CANCELLATION_PATTERN.test(message)) {
      return null;
    }
    throw error;
  }
}

export function createIdentityProviders(
  googleClientIds = deployment.googleClientIds,
): DeviceAdapters['identityProviders'] {
  const googleClientId = Platform.OS === 'ios' ? googleClientIds.ios : googleClientIds.android;
  return {
    ...(appleAuth.isSupported && { apple: { signIn: signInWithApple } }),
    ...(googleClientId !== '' && { google: { signIn: () => signInWithGoogle(googleClientId) } }),
  };
}
