import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** "YYYY-MM-DD". Such strings compare in date order. */
export type CalendarDate = string;

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/**
 * Functions here take `timeZone` explicitly, because Hermes caches the zone of `Date` and would
 * miss a change while the app is running.
 */
export function getUtcOffsetMinutes(timestamp: number, timeZone: string): number {
  const numbers = getFormatter(timeZone).format(timestamp).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = numbers.map(Number);
  // `hour12: false` writes midnight as 24.
  const wallClockTime = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockTime / MINUTE_MS - Math.floor(timestamp / MINUTE_MS);
}

export function formatClockTime(hours: number, minutes: number): string {
  return `${String(hours).padStart(2, '0')}:${String(minutes).padStart(2, '0')}`;
}

/** Returns ISO 8601 local time with its UTC offset, such as "2027-01-10T08:00:00.000+13:00". */
export function formatLocalTimestamp(timestamp: number, timeZone: string): string {
  const offset = getUtcOffsetMinutes(timestamp, timeZone);
  const offsetText = formatClockTime(Math.floor(Math.abs(offset) / 60), Math.abs(offset) % 60);
  return new Date(timestamp + offset * MINUTE_MS)
    .toISOString()
    .replace('Z', `${offset < 0 ? '-' : '+'}${offsetText}`);
}

/** `instant` is epoch milliseconds or an ISO 8601 timestamp. */
export function getLocalDate(instant: number | string, timeZone: string): CalendarDate {
  return formatLocalTimestamp(new Date(instant).getTime(), timeZone).slice(0, 10);
}

/** Returns the calendar date and the "HH:MM" that clocks in `timeZone` show. */
export function getWallClock(
  timestamp: number,
  timeZone: string,
): { date: CalendarDate; clockTime: string } {
  const localTimestamp = formatLocalTimestamp(timestamp, timeZone);
  return { date: localTimestamp.slice(0, 10), clockTime: localTimestamp.slice(11, 16) };
}

/** Returns the UTC offset, in minutes, of a timestamp from `formatLocalTimestamp`. */
export function parseUtcOffsetMinutes(localTimestamp: string): number {
  const wallClockTime = Date.parse(`${localTimestamp.slice(0, -6)}Z`);
  return (wallClockTime - Date.parse(localTimestamp)) / MINUTE_MS;
}

/** Returns the epoch milliseconds at which clocks in `timeZone` show `date` and "HH:MM". */
export function getTimestamp(date: CalendarDate, clockTime: string, timeZone: string): number {
  const wallClockTime = Date.parse(`${date}T${clockTime}:00Z`);
  const estimate = wallClockTime - getUtcOffsetMinutes(wallClockTime, timeZone) * MINUTE_MS;
  return wallClockTime - getUtcOffsetMinutes(estimate, timeZone) * MINUTE_MS;
}

/** `pattern` is a date-fns format, such as "d MMM". */
export function formatDate(date: CalendarDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

// `Date.parse` reads a date without a time as UTC, in which every day has 24 hours.
export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
