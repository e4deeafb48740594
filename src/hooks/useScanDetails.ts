import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectScanVersion } from '../store/scans/slice';
import { getScanDetails } from '../store/scans/thunks';
import type { ScanDetails } from '../types/api';
import { useLoadedData } from './useLoadedData';

/**
 * Reads a scan from the phone, and again when a sync replaces or removes it. Returns undefined
 * while reading, and null if it is not there.
 */
export function useScanDetails(scanId: string): ScanDetails | null | undefined {
  const dispatch = useAppDispatch();
  const version = useAppSelector((state) => selectScanVersion(state, scanId));
  const { data, error } = useLoadedData(
    useCallback(
      async () => (version === undefined ? null : dispatch(getScanDetails(scanId))),
      [dispatch, scanId, version],
    ),
  );
  return error ? null : data;
}
