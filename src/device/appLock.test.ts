import { NativeModules } from 'react-native';

// The library's JavaScript runs unchanged on a keychain in memory.
const itemsByService = new Map();
const promptMember = jest.fn();
NativeModules.RNKeychainManager = {
  resetGenericPasswordForOptions: async ({ service }) => itemsByService.delete(service),
  setGenericPasswordForOptions: async (options, username, password) =>
    itemsByService.set(options.service, { username, password, ...options }),
  getGenericPasswordForOptions: async ({ service }) => {
    const item = itemsByService.get(service) ?? false;
    if (item.accessControl) {
      await promptMember();
    }
    return item;
  },
};
const { appLock } = require('./appLock');

test('an accepted prompt authenticates', async () => {
  promptMember.mockResolvedValue(undefined);
  expect(await appLock.authenticate()).toBe(true);
});

test('a cancelled prompt does not authenticate', async () => {
  promptMember.mockRejectedValue({ code: 'E_AUTH_CANCELED' });
  expect(await appLock.authenticate()).toBe(false);
});

test('a lockout is an error', async () => {
  promptMember.mockRejectedValue({ code: 'E_BIOMETRIC_LOCKOUT' });
  await expect(appLock.authenticate()).rejects.toMatchObject({ code: 'E_BIOMETRIC_LOCKOUT' });
});
