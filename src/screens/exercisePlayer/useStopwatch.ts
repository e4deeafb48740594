import { useEffect, useState } from 'react';

// React Native provides this monotonic clock but declares no type for it.
declare const performance: { now(): number };

const SECOND_MS = 1000;

interface StopwatchState {
  elapsedMs: number;
  /** The clock reading at which `elapsedMs` was zero, or null while paused. */
  originMs: number | null;
}

export interface Stopwatch {
  /** Refreshed on each whole second, and by each action. */
  elapsedMs: number;
  isRunning: boolean;
  pause(): void;
  resume(): void;
  seek(elapsedMs: number): void;
}

export function readClockMs(): number {
  return performance.now();
}

function readElapsedMs({ elapsedMs, originMs }: StopwatchState): number {
  return originMs === null ? elapsedMs : readClockMs() - originMs;
}

/** It reads the clock on each refresh, so a late timer loses no time. */
export function useStopwatch(startsRunning = true): Stopwatch {
  const [state, setState] = useState<StopwatchState>(() => ({
    elapsedMs: 0,
    originMs: startsRunning ? readClockMs() : null,
  }));
  const { originMs } = state;

  useEffect(() => {
    if (originMs === null) {
      return;
    }
    let timer: ReturnType<typeof setTimeout>;
    const scheduleRefresh = () => {
      timer = setTimeout(() => {
        setState((current) => ({ ...current, elapsedMs: readElapsedMs(current) }));
        scheduleRefresh();
      }, SECOND_MS - ((readClockMs() - originMs) % SECOND_MS));
    };
    scheduleRefresh();
    return () => clearTimeout(timer);
  }, [originMs]);

  function pause(): void {
    setState((current) => ({ elapsedMs: readElapsedMs(current), originMs: null }));
  }

  function resume(): void {
    setState((current) => ({ ...current, originMs: readClockMs() - readElapsedMs(current) }));
  }

  function seek(elapsedMs: number): void {
    setState((current) => ({
      elapsedMs,
      originMs: current.originMs === null ? null : readClockMs() - elapsedMs,
    }));
  }

  return { elapsedMs: state.elapsedMs, isRunning: originMs !== null, pause, resume, seek };
}
