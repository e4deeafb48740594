import { useEffect, useEffectEvent, useState } from 'react';

import { useDevice } from '../../hooks/useDevice';
import { selectIsInForeground } from '../../store/environment/slice';
import { useAppSelector } from '../../store/hooks';
import { useStopwatch, type Stopwatch } from './useStopwatch';

const PREPARATION_TIMEOUT_MS = 8000;

export interface Playback extends Stopwatch {
  /** The clock waits for the mirror to take the resting face. `resume` ends the wait. */
  isPreparing: boolean;
}

/** The session's clock. It pauses in the background, and keeps the screen awake until a pause. */
export function usePlayback(needsRestingFace: boolean): Playback {
  const { screenWakeLock } = useDevice();
  const isInForeground = useAppSelector(selectIsInForeground);
  const stopwatch = useStopwatch(!needsRestingFace);
  const [isPreparing, setIsPreparing] = useState(needsRestingFace);
  const isActive = stopwatch.isRunning || isPreparing;

  function pause(): void {
    setIsPreparing(false);
    stopwatch.pause();
  }

  function resume(): void {
    setIsPreparing(false);
    stopwatch.resume();
  }

  const startPreparation = useEffectEvent(() => {
    if (stopwatch.isRunning) {
      stopwatch.pause();
      setIsPreparing(true);
    }
  });
  useEffect(() => {
    if (needsRestingFace) {
      startPreparation();
    }
  }, [needsRestingFace]);

  const endPreparation = useEffectEvent(resume);
  useEffect(() => {
    if (!isPreparing) {
      return;
    }
    const timer = setTimeout(() => endPreparation(), needsRestingFace ? PREPARATION_TIMEOUT_MS : 0);
    return () => clearTimeout(timer);
  }, [isPreparing, needsRestingFace]);

  const pauseInBackground = useEffectEvent(pause);
  useEffect(() => {
    if (!isInForeground) {
      pauseInBackground();
    }
  }, [isInForeground]);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    screenWakeLock.acquire();
    return () => screenWakeLock.release();
  }, [isActive, screenWakeLock]);

  return { ...stopwatch, isPreparing, pause, resume };
}
