import { useEffect, useState } from 'react';

import { useAppDispatch } from '../store/hooks';
import { getScanDetails } from '../store/scans/thunks';
import type { ScanDetails } from '../types/api';

/** Reads a scan from the phone. Returns undefined while reading, and null if it is not there. */
export function useScanDetails(scanId: string): ScanDetails | null | undefined {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<{ scanId: string; scan: ScanDetails | null }>();

  useEffect(() => {
    let isCurrent = true;
    void dispatch(getScanDetails(scanId))
      .catch(() => null)
      .then((scan) => isCurrent && setResult({ scanId, scan }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, scanId]);

  return result?.scanId === scanId ? result.scan : undefined;
}
