import { useCallback } from 'react';

import { useLoadedData } from '../../hooks/useLoadedData';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectResultOptions, type ScanPair } from '../../store/plans/reportSelectors';
import { getScanDetails } from '../../store/scans/thunks';
import { describeScanResults, type ScanResults } from '../../utils/scanResults';

/** Returns undefined while reading the scans from the phone, and null without two of them. */
export function useScanResults({ first, latest }: ScanPair): ScanResults | null | undefined {
  const dispatch = useAppDispatch();
  const options = useAppSelector(selectResultOptions);
  const { data: details, error } = useLoadedData(
    useCallback(
      () => Promise.all([first, latest].map((scan) => scan && dispatch(getScanDetails(scan.id)))),
      [dispatch, first, latest],
    ),
  );
  if (details === undefined && error === undefined) {
    return undefined;
  }
  const [firstDetails, latestDetails] = details ?? [];
  return firstDetails && latestDetails
    ? describeScanResults(firstDetails, latestDetails, options)
    : null;
}
