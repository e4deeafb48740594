import { countDaysBetween, getLocalDate, type CalendarDate } from '../../utils/calendar';
import { selectLatestScan } from '../scans/slice';
import type { RootState } from '../types';

const SCAN_INTERVAL_DAYS = 7;

/** Is null when a scan is available, as far as the phone knows. */
export function selectNextScanDate({ usage, environment }: RootState): CalendarDate | null {
  const nextScanAt = usage.current?.nextScanAt;
  return nextScanAt && Date.parse(nextScanAt) > Date.now()
    ? getLocalDate(nextScanAt, environment.timeZone)
    : null;
}

/** Is 0 when a scan is available. */
export function selectDaysUntilNextScan(state: RootState): number {
  const opensOn = selectNextScanDate(state);
  return opensOn ? Math.max(1, countDaysBetween(state.environment.today, opensOn)) : 0;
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

/** Whether a scan was charged in the current quota period, even if it has been deleted since. */
export function selectHasUsedScanQuota({ usage }: RootState): boolean {
  return usage.current !== null && usage.current.scansLeft < usage.current.scanLimit;
}
