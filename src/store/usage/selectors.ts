import { countDaysBetween, getLocalDate } from '../../utils/calendar';
import { selectLatestScan } from '../scans/slice';
import type { RootState } from '../types';

const SCAN_INTERVAL_DAYS = 7;

/** Is 0 when a scan is available, as far as the phone knows. */
export function selectDaysUntilNextScan({ usage, environment }: RootState): number {
  const nextScanAt = usage.current?.nextScanAt;
  if (!nextScanAt || Date.parse(nextScanAt) <= Date.now()) {
    return 0;
  }
  const opensOn = getLocalDate(nextScanAt, environment.timeZone);
  return Math.max(1, countDaysBetween(environment.today, opensOn));
}

/** Whether a scan is available and the last one is old enough for a change to show. */
export function selectIsScanDue(state: RootState): boolean {
  const { today, timeZone } = state.environment;
  const scan = selectLatestScan(state);
  const isRecent =
    scan !== null &&
    countDaysBetween(getLocalDate(scan.createdAt, timeZone), today) < SCAN_INTERVAL_DAYS;
  return !isRecent && selectDaysUntilNextScan(state) === 0;
}
