import { useEffect, useState } from 'react';

import { useDevice } from '../../hooks/useDevice';

const STORAGE_KEY = 'exerciseHapticCues';

export interface HapticCues {
  isEnabled: boolean;
  toggle(): void;
}

/** The member's choice of haptic cues, kept on this phone. It defaults to enabled. */
export function useHapticCues(): HapticCues {
  const { keyValueStorage } = useDevice();
  const [isEnabled, setIsEnabled] = useState(true);

  useEffect(() => {
    void keyValueStorage.getItem(STORAGE_KEY).then((value) => setIsEnabled(value !== 'off'));
  }, [keyValueStorage]);

  function toggle(): void {
    setIsEnabled(!isEnabled);
    void keyValueStorage.setItem(STORAGE_KEY, isEnabled ? 'off' : 'on');
  }

  return { isEnabled, toggle };
}
