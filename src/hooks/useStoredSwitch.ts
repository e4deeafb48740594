import { useEffect, useState } from 'react';

import { reportError } from '../utils/reportError';
import { useDevice } from './useDevice';

export interface StoredSwitch {
  /** False until the stored value has been read, so that nothing starts against the choice. */
  isEnabled: boolean;
  toggle(): void;
}

/** An on-or-off choice that this phone keeps under `storageKey`. */
export function useStoredSwitch(storageKey: string, defaultValue: 'on' | 'off'): StoredSwitch {
  const { keyValueStorage } = useDevice();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    keyValueStorage
      .getItem(storageKey)
      .then((value) => setIsEnabled((value ?? defaultValue) === 'on'))
      .catch(reportError);
  }, [defaultValue, keyValueStorage, storageKey]);

  function toggle(): void {
    setIsEnabled(!isEnabled);
    keyValueStorage.setItem(storageKey, isEnabled ? 'off' : 'on').catch(reportError);
  }

  return { isEnabled, toggle };
}
