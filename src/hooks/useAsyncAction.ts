import { useRef, useState } from 'react';

import { reportError } from '../utils/reportError';

interface AsyncAction<Arguments extends unknown[]> {
  /** Ignores calls while an earlier one is pending, and never rejects. */
  run(...args: Arguments): Promise<void>;
  isPending: boolean;
  error: unknown;
}

/** Tracks an action that a control starts, and prevents a double submit. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function run(...args: Arguments): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...args);
    } catch (actionError) {
      reportError(actionError);
      setError(actionError);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, error };
}
