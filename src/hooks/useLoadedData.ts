import { useCallback, useEffect, useState } from 'react';

import { reportError } from '../utils/reportError';

type Load<Data> = () => Promise<Data>;

interface LoadResult<Data> {
  load: Load<Data>;
  data?: Data;
  error?: unknown;
}

export interface LoadedData<Data> {
  /** Undefined while loading and after a failure. */
  data: Data | undefined;
  /** Undefined unless the last attempt failed. */
  error: unknown;
  reload(): void;
}

/** Calls `load` whenever its identity changes, so wrap it in `useCallback`. Null loads nothing. */
export function useLoadedData<Data>(load: Load<Data> | null): LoadedData<Data> {
  const [result, setResult] = useState<LoadResult<Data>>();
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load?.().then(
      (data) => isCurrent && setResult({ load, data }),
      (error: unknown) => {
        reportError(error);
        return isCurrent && setResult({ load, error });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptIndex]);

  const reload = useCallback(() => {
    setResult(undefined);
    setAttemptIndex((index) => index + 1);
  }, []);

  const currentResult = result?.load === load ? result : undefined;
  return { data: currentResult?.data, error: currentResult?.error, reload };
}
