import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Returns the whole seconds until `deadline`. It reads the clock, since timers pause in the background. */
export function useCountdown(deadline: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    setNow(Date.now());
    const timer = setInterval(() => {
      setNow(Date.now());
      if (Date.now() >= deadline) {
        clearInterval(timer);
      }
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [deadline]);
  return Math.max(0, Math.ceil((deadline - now) / SECOND_MS));
}
