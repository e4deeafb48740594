import { NativeModules } from 'react-native';

import type { SecretStorage } from './types';

const passwordsByService = new Map<string, string>();
type Options = { service: string };

const keychain = {
  setGenericPasswordForOptions: jest.fn(
    async ({ service }: Options, _account, password): Promise<unknown> => {
      passwordsByService.set(service, password);
      return { service };
    },
  ),
  getGenericPasswordForOptions: async ({ service }: Options) =>
    passwordsByService.has(service) && { password: passwordsByService.get(service) },
  resetGenericPasswordForOptions: async ({ service }: Options) =>
    passwordsByService.delete(service),
};
// The library reads its native module on import.
NativeModules.RNKeychainManager = keychain;
const secretStorage: SecretStorage = require('./secretStorage').secretStorage;

test('a written secret is read back', async () => {
  await secretStorage.write('tokens');
  expect(await secretStorage.read()).toBe('tokens');
});

test('a cleared secret reads as null', async () => {
  await secretStorage.write('tokens');
  await secretStorage.clear();
  expect(await secretStorage.read()).toBeNull();
});

test('the secret stays on this device and needs no biometric prompt', async () => {
  await secretStorage.write('tokens');
  expect(keychain.setGenericPasswordForOptions.mock.lastCall?.[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a refused write rejects', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);
  await expect(secretStorage.write('tokens')).rejects.toThrow('refused');
});
