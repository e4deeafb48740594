import { useCallback, useEffect, useRef, useState } from 'react';

import type { MirrorReading } from '../../../device/cameraTypes';
import {
  endHold,
  INITIAL_TRACKING,
  trackReading,
  type Tracking,
  type TrackingContext,
} from '../../../utils/mirror/tracking';
import { readClockMs } from '../useStopwatch';

interface TrackingState {
  tracking: Tracking;
  /** Null until the first reading. */
  frameSize: MirrorReading['frameSize'] | null;
  /** Keeps its identity, so that a new step does not rebuild the camera's frame processor. */
  handleReading(reading: MirrorReading): void;
}

export function useTracking(context: Omit<TrackingContext, 'timeMs'>): TrackingState {
  const [tracking, setTracking] = useState(INITIAL_TRACKING);
  const [frameSize, setFrameSize] = useState<MirrorReading['frameSize'] | null>(null);
  const latestContext = useRef(context);

  useEffect(() => {
    latestContext.current = context;
  });

  useEffect(() => setTracking(endHold), [context.isRunning]);

  const handleReading = useCallback((reading: MirrorReading) => {
    const readingContext = { ...latestContext.current, timeMs: readClockMs() };
    setTracking((previous) => trackReading(previous, reading, readingContext));
    setFrameSize(reading.frameSize);
  }, []);

  return { tracking, frameSize, handleReading };
}
