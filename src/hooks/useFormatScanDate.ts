import { selectTimeZone, selectToday } from '../store/environment/slice';
import { useAppSelector } from '../store/hooks';
import { countDaysBetween, formatDate, getLocalDate } from '../utils/calendar';

const YEARLESS_DAY_COUNT = 330;

/** Returns a function that writes an instant as "4 Jan", adding the year to an old one. */
export function useFormatScanDate(): (instant: string | number) => string {
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  return (instant) => {
    const date = getLocalDate(instant, timeZone);
    return formatDate(
      date,
      countDaysBetween(date, today) < YEARLESS_DAY_COUNT ? 'd MMM' : 'd MMM yy',
    );
  };
}
