import { Platform, Settings } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import NativeTaskSwitcherAndroid from '../../specs/NativeTaskSwitcherAndroid';
import type { AppLock } from './types';

const SERVICE = 'app.aglow.mobile.lock';
const PROBE_VALUE = 'lock';
// Below API level 30, Android's prompt cannot offer the passcode beside strong biometrics.
const OFFERS_PASSCODE = Platform.OS !== 'android' || Platform.Version >= 30;

export const appLock: AppLock = {
  async isAvailable() {
    return OFFERS_PASSCODE ? isPasscodeAuthAvailable() : Boolean(await getSupportedBiometryType());
  },

  /** Reads a protected keychain item. It is written anew, since a passcode change can destroy it. */
  async authenticate() {
    const options = {
      service: SERVICE,
      accessControl: OFFERS_PASSCODE
        ? ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE
        : ACCESS_CONTROL.BIOMETRY_ANY,
      authenticationPrompt: { title: 'Unlock Aglow' },
    };
    try {
      await resetGenericPassword({ service: SERVICE });
      await setGenericPassword(PROBE_VALUE, PROBE_VALUE, {
        ...options,
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM,
      });
      return (await getGenericPassword(options)) !== false;
    } catch (error) {
      if ((error as { code?: string }).code === ERROR_CODE.AUTH_CANCELED) {
        return false;
      }
      throw error;
    }
  },

  setContentHiddenInTaskSwitcher(isHidden) {
    if (Platform.OS === 'ios') {
      // SceneDelegate.swift reads this key.
      Settings.set({ hidesContentInTaskSwitcher: isHidden });
    } else {
      NativeTaskSwitcherAndroid?.setContentHidden(isHidden);
    }
  },
};
