import { useCallback, useEffect } from 'react';

import { reportError } from '../utils/reportError';
import { useDevice } from './useDevice';
import { useStoredSwitch, type StoredSwitch } from './useStoredSwitch';

export interface Voice extends StoredSwitch {
  /** Changes identity with `isEnabled`, so an effect that depends on it speaks on unmute. */
  speak(text: string): void;
  stop(): void;
}

/** Spoken guidance with a remembered mute. It stops on mute and on unmount. */
export function useVoice(): Voice {
  const { speech } = useDevice();
  const { isEnabled, toggle } = useStoredSwitch('voiceGuidance', 'on');

  const stop = useCallback(() => {
    speech.stop().catch(reportError);
  }, [speech]);

  const speak = useCallback(
    (text: string) => {
      if (isEnabled) {
        speech.speak(text).catch(reportError);
      }
    },
    [isEnabled, speech],
  );

  useEffect(() => (isEnabled ? stop : undefined), [isEnabled, stop]);

  return { isEnabled, toggle, speak, stop };
}
