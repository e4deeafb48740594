import { useCallback, useEffect, useRef, useState } from 'react';

import { selectIsOnline } from '../store/environment/slice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { getScanPhotoUri } from '../store/scans/photoThunks';
import { getBackoffMs } from '../utils/backoff';
import { useLoadedData } from './useLoadedData';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface ScanPhotoUri {
  /** Undefined while loading, and null while the photo is unavailable. */
  uri: string | null | undefined;
  reportImageError(): void;
}

/** While the phone is online, a failed photo is requested again with backoff and a fresh URL. */
export function useScanPhotoUri(scanId: string): ScanPhotoUri {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { data, error, reload } = useLoadedData(
    useCallback(() => dispatch(getScanPhotoUri(scanId)), [dispatch, scanId]),
  );
  const [failedUri, setFailedUri] = useState<string | null>();
  const retryCount = useRef(0);
  const hasFailed = error !== undefined || (data !== undefined && data === failedUri);

  useEffect(() => {
    if (!hasFailed || !isOnline) {
      return undefined;
    }
    const delay = getBackoffMs(retryCount.current, FIRST_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => {
      retryCount.current += 1;
      setFailedUri(undefined);
      reload();
    }, delay);
    return () => clearTimeout(timer);
  }, [hasFailed, isOnline, reload]);

  return { uri: hasFailed ? null : data, reportImageError: () => setFailedUri(data) };
}
