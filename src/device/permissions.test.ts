import { Platform } from 'react-native';
import { check, checkNotifications, openSettings, request } from 'react-native-permissions';

import { createCameraPermission, createNotificationPermission } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

async function createBlockedPermission() {
  const permission = createCameraPermission();
  jest.mocked(request).mockResolvedValue('blocked');
  await permission.request();
  return permission;
}

test("the camera request uses this platform's permission", async () => {
  await createCameraPermission().request();
  expect(request).toHaveBeenLastCalledWith(`${Platform.OS}.permission.CAMERA`);
});

test("a blocked request stays blocked, although Android's check says denied", async () => {
  const permission = await createBlockedPermission();
  jest.mocked(check).mockResolvedValue('denied');
  expect(await permission.check()).toBe('blocked');
});

test('a grant from the system settings ends the block', async () => {
  const permission = await createBlockedPermission();
  jest.mocked(check).mockResolvedValue('granted');
  expect(await permission.check()).toBe('granted');
});

test('limited access counts as granted', async () => {
  jest.mocked(checkNotifications).mockResolvedValue({ status: 'limited', settings: {} });
  expect(await createNotificationPermission().check()).toBe('granted');
});

test("the notification permission opens the notifications' settings page", async () => {
  await createNotificationPermission().openSettings();
  expect(openSettings).toHaveBeenLastCalledWith('notifications');
});
