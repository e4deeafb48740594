import { appleAuth } from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import { authorize } from 'react-native-app-auth';

import { describeOn } from '../../dev/testing/platformTests';
import { createIdentityProviders } from './identityProviders';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    isSupported: require('react-native').Platform.OS === 'ios',
    performRequest: jest.fn(),
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0, FULL_NAME: 1 },
    Error: { CANCELED: '1001' },
  },
}));

const { apple, google } = createIdentityProviders({ ios: 'ios-id', android: 'android-id' });
const googleRequest = authorize as jest.Mock;
const appleRequest = appleAuth.performRequest as jest.Mock;

function createNativeError(code: string, message = '') {
  return Object.assign(new Error(message), { code });
}

describe('Google', () => {
  beforeEach(() => googleRequest.mockResolvedValue({ idToken: 'token' }));

  test('is absent without a client id', () => {
    expect(createIdentityProviders({ ios: '', android: '' }).google).toBeUndefined();
  });

  test("uses this platform's client id", async () => {
    await google?.signIn();
    expect(googleRequest.mock.lastCall[0].clientId).toBe(`${Platform.OS}-id`);
  });

  test('returns the token with the nonce that it requested', async () => {
    const credential = await google?.signIn();
    const { nonce } = googleRequest.mock.lastCall[0].additionalParameters;
    expect(credential).toEqual({ identityToken: 'token', nonce });
  });

  test('uses a new nonce each time', async () => {
    expect((await google?.signIn())?.nonce).not.toBe((await google?.signIn())?.nonce);
  });

  test.each([
    ['authentication_error', 'User cancelled flow'],
    [
      'authentication_failed',
      'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
    ],
    [
      'authentication_failed',
      'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)',
    ],
    ['access_denied', ''],
  ])('treats %s "%s" as cancelled', async (code, message) => {
    googleRequest.mockRejectedValue(createNativeError(code, message));
    expect(await google?.signIn()).toBeNull();
  });

  test('rejects on any other failure', async () => {
    googleRequest.mockRejectedValue(createNativeError('token_exchange_failed', 'Network error'));
    await expect(google?.signIn()).rejects.toThrow('Network error');
  });
});

describeOn('ios', () => {
  test('Apple returns the token, the code and the raw nonce', async () => {
    appleRequest.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });
    const credential = await apple?.signIn();
    const { nonce } = appleRequest.mock.lastCall[0];
    expect(credential).toEqual({ identityToken: 'token', authorizationCode: 'code', nonce });
  });

  test('Apple is asked for the name, and returns it', async () => {
    appleRequest.mockImplementation(async ({ requestedScopes }) => ({
      identityToken: 'token',
      authorizationCode: 'code',
      fullName: requestedScopes.includes(appleAuth.Scope.FULL_NAME) ? { givenName: 'Maya' } : null,
    }));
    expect(await apple?.signIn()).toMatchObject({ givenName: 'Maya' });
  });

  test('Apple resolves to null when cancelled', async () => {
    appleRequest.mockRejectedValue(createNativeError('1001'));
    expect(await apple?.signIn()).toBeNull();
  });

  test('Apple rejects a response without a token', async () => {
    appleRequest.mockResolvedValue({ identityToken: null, authorizationCode: 'code' });
    await expect(apple?.signIn()).rejects.toThrow('identityToken');
  });
});

describeOn('android', () => {
  test('Apple is absent', () => {
    expect(apple).toBeUndefined();
  });
});
