import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';

import type { Permission, PermissionStatus } from './types';

interface NativePermission {
  check(): Promise<NativeStatus>;
  request(): Promise<NativeStatus>;
  settingsPage: 'application' | 'notifications';
}

function convertStatus(status: NativeStatus): PermissionStatus {
  return status === 'limited' ? 'granted' : status;
}

function createPermission(native: NativePermission): Permission {
  // On Android only a request reveals `blocked`; the check that follows it says `denied` again.
  let wasBlocked = false;
  return {
    async check() {
      const status = convertStatus(await native.check());
      wasBlocked &&= status !== 'granted';
      return status === 'denied' && wasBlocked ? 'blocked' : status;
    },
    async request() {
      const status = convertStatus(await native.request());
      wasBlocked = status === 'blocked';
      return status;
    },
    openSettings: () => openSettings(native.settingsPage),
  };
}

export function createCameraPermission(): Permission {
  const name = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
  return createPermission({
    check: () => check(name),
    request: () => request(name),
    settingsPage: 'application',
  });
}

export function createNotificationPermission(): Permission {
  return createPermission({
    check: async () => (await checkNotifications()).status,
    request: async () => (await requestNotifications(['alert', 'sound'])).status,
    settingsPage: 'notifications',
  });
}
