import type { DeviceAdapters, IdentityProvider } from '../../src/device/types';

/** Signs in as `email` at once. Only the development server accepts its token. */
function createFakeProvider(email: string, authorizationCode?: string): IdentityProvider {
  return {
    signIn: async () => ({ identityToken: `dev:${email}`, nonce: 'dev', authorizationCode }),
  };
}

export function createFakeIdentityProviders(
  appleEmail = 'apple@example.com',
  googleEmail = 'google@example.com',
): Required<DeviceAdapters['identityProviders']> {
  return { apple: createFakeProvider(appleEmail, 'dev'), google: createFakeProvider(googleEmail) };
}
