/** A member's day runs from `dayStart` ("HH:MM") to the same time on the next calendar date. */
import { addCalendarDays, formatClockTime, getWallClock, type CalendarDate } from './calendar';

export const DEFAULT_DAY_START = '04:00';
const MINUTES_PER_DAY = 24 * 60;
/** The night routine is due from this many hours after `dayStart`. The server uses it too. */
export const EVENING_START_HOUR = 12;

function parseMinutes(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}

/** Returns the member's date while the clock shows `clockTime` on `calendarDate`. */
export function shiftToMemberDate(
  calendarDate: CalendarDate,
  clockTime: string,
  dayStart: string,
): CalendarDate {
  return clockTime < dayStart ? addCalendarDays(calendarDate, -1) : calendarDate;
}

/** `instant` is epoch milliseconds or an ISO 8601 timestamp. */
export function getMemberDate(
  instant: number | string,
  timeZone: string,
  dayStart: string,
): CalendarDate {
  const { date, clockTime } = getWallClock(new Date(instant).getTime(), timeZone);
  return shiftToMemberDate(date, clockTime, dayStart);
}

/** Returns the whole hours since `dayStart`, from 0 to 23. */
export function getHourOfMemberDay(clockTime: string, dayStart: string): number {
  const minutes = parseMinutes(clockTime) - parseMinutes(dayStart) + MINUTES_PER_DAY;
  return Math.floor((minutes % MINUTES_PER_DAY) / 60);
}

export function addClockMinutes(clockTime: string, minuteCount: number): string {
  const minutes = (parseMinutes(clockTime) + minuteCount) % MINUTES_PER_DAY;
  return formatClockTime(Math.floor(minutes / 60), minutes % 60);
}
