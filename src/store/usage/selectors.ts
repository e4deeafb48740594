import { countDaysBetween, getLocalDate } from '../../utils/calendar';
import type { RootState } from '../types';

/** Is 0 when a scan is available, as far as the phone knows. */
export function selectDaysUntilNextScan({ usage, environment }: RootState): number {
  const nextScanAt = usage.current?.nextScanAt;
  if (!nextScanAt || Date.parse(nextScanAt) <= Date.now()) {
    return 0;
  }
  const opensOn = getLocalDate(nextScanAt, environment.timeZone);
  return Math.max(1, countDaysBetween(environment.today, opensOn));
}
