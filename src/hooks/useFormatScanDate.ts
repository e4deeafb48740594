import { selectTimeZone, selectToday } from '../store/environment/slice';
import { useAppSelector } from '../store/hooks';
import { formatDate, getLocalDate } from '../utils/calendar';

/** Returns a function that writes an instant as "4 Jan", with the year unless it is this one. */
export function useFormatScanDate(): (instant: string | number) => string {
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  return (instant) => {
    const date = getLocalDate(instant, timeZone);
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yy');
  };
}
