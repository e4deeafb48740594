import { selectTimeZone } from '../store/environment/slice';
import { useAppSelector } from '../store/hooks';
import { selectDoneScans } from '../store/scans/slice';
import type { ScanSummary } from '../types/api';
import { formatLocalTimestamp, getLocalDate } from '../utils/calendar';
import { useFormatScanDate } from './useFormatScanDate';

/** Returns the scan's date, with its time when another scan shares that date. */
export function useScanLabel({ id, createdAt }: ScanSummary): string {
  const timeZone = useAppSelector(selectTimeZone);
  const scans = useAppSelector(selectDoneScans);
  const dateLabel = useFormatScanDate()(createdAt);

  const index = scans.findIndex((scan) => scan.id === id);
  const date = getLocalDate(createdAt, timeZone);
  const sharesDate = [scans[index - 1], scans[index + 1]].some(
    (neighbour) => neighbour && getLocalDate(neighbour.createdAt, timeZone) === date,
  );
  const clockTime = formatLocalTimestamp(Date.parse(createdAt), timeZone).slice(11, 16);
  return sharesDate ? `${dateLabel}, ${clockTime}` : dateLabel;
}
