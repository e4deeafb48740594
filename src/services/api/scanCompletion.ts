import type { Scan } from '../../types/api';
import { ApiError } from '../../utils/ApiError';
import type { Services } from '..';
import { subscribeToEvents } from './events';
import { fetchScan } from './scans';

const POLL_INTERVAL_MS = 2000;

export function isScanFinished({ status }: Scan): boolean {
  return status !== 'pending' && status !== 'analysing';
}

/**
 * Fetches the scan on each server event and every 2 s, until it is finished. The `deadline`, in
 * epoch milliseconds, is checked after a fetch, so an app that was suspended still gets its result.
 */
export function waitUntilScanFinishes(
  { connection, http, tokens }: Services,
  scanId: string,
  deadline: number,
): Promise<Scan> {
  let stopWaiting = (): void => {};
  return new Promise<Scan>((resolve, reject) => {
    function checkScan(): void {
      fetchScan(http, scanId).then((scan) => {
        if (isScanFinished(scan)) {
          resolve(scan);
        } else if (Date.now() >= deadline) {
          reject(new ApiError('timeout', `Scan ${scanId} is still ${scan.status}`));
        }
      }, reject);
    }
    const unsubscribe = subscribeToEvents(connection, tokens.getAccessToken(), checkScan);
    const pollTimer = setInterval(checkScan, POLL_INTERVAL_MS);
    stopWaiting = () => {
      unsubscribe();
      clearInterval(pollTimer);
    };
  }).finally(() => stopWaiting());
}
