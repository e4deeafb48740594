import { AppState } from 'react-native';

import type { Unsubscribe } from '../../device/types';
import { toastShown } from '../toast/slice';
import type { AppThunk } from '../types';
import { appBackgrounded, appLockLoaded, appLockSwitched, appUnlocked } from './slice';

const APP_LOCK_KEY = 'isAppLockEnabled';

export function loadAppLock(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(appLockLoaded((await device.keyValueStorage.getItem(APP_LOCK_KEY)) === 'true'));
  };
}

/** The `inactive` state does not lock, since iOS enters it during its own Face ID prompt. */
export function watchAppLock(): AppThunk<Unsubscribe> {
  return (dispatch) => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') {
        dispatch(appBackgrounded());
      }
    });
    return () => subscription.remove();
  };
}

export function disableAppLock(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    await device.keyValueStorage.removeItem(APP_LOCK_KEY);
    dispatch(appLockSwitched(false));
  };
}

/** Authenticates first, so that nobody enables a lock that they cannot open. */
export function enableAppLock(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    if (!(await device.appLock.isAvailable())) {
      const message = "First set a passcode or fingerprint in your phone's settings.";
      dispatch(toastShown({ message, tone: 'error' }));
    } else if (await device.appLock.authenticate()) {
      await device.keyValueStorage.setItem(APP_LOCK_KEY, 'true');
      dispatch(appLockSwitched(true));
    }
  };
}

/** Removing the phone's screen lock takes its passcode, and leaves nothing to authenticate with. */
export function unlockApp(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    if (!(await device.appLock.isAvailable())) {
      await dispatch(disableAppLock());
      const message = 'App lock is off, because this phone has no screen lock now.';
      dispatch(toastShown({ message, tone: 'error' }));
    } else if (await device.appLock.authenticate()) {
      dispatch(appUnlocked());
    }
  };
}
