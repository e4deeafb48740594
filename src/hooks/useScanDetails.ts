import { useCallback } from 'react';

import { useAppDispatch } from '../store/hooks';
import { getScanDetails } from '../store/scans/thunks';
import type { ScanDetails } from '../types/api';
import { useLoadedData } from './useLoadedData';

/** Reads a scan from the phone. Returns undefined while reading, and null if it is not there. */
export function useScanDetails(scanId: string): ScanDetails | null | undefined {
  const dispatch = useAppDispatch();
  const { data, error } = useLoadedData(
    useCallback(() => dispatch(getScanDetails(scanId)), [dispatch, scanId]),
  );
  return error ? null : data;
}
