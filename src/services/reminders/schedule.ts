import type { ScheduledNotification } from '../../device/types';
import type { User } from '../../types/api';
import { addCalendarDays, getLocalDate, getTimestamp } from '../../utils/calendar';

// Two a day stays under Android's limit of 50 triggers and iOS's limit of 64.
const SCHEDULED_DAY_COUNT = 21;

export type ReminderName = 'morningReminder' | 'nightReminder';
export type ReminderTimes = Pick<User, ReminderName>;

// A lock screen is public, so these say nothing about faces or scores.
const REMINDER_TEXTS: Record<ReminderName, { title: string; body: string }> = {
  morningReminder: { title: 'Good morning', body: 'Your morning routine is ready when you are.' },
  nightReminder: { title: 'Time to wind down', body: 'A few minutes for your night routine.' },
};

/** Lists one-off notifications in local time; repeating ones would drift after a clock change. */
export function createReminderSchedule(
  times: ReminderTimes,
  now: number,
  timeZone: string,
): ScheduledNotification[] {
  const today = getLocalDate(now, timeZone);
  const dates = Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) =>
    addCalendarDays(today, index),
  );
  return (Object.keys(REMINDER_TEXTS) as ReminderName[])
    .flatMap((name) => {
      const clockTime = times[name];
      return clockTime === null
        ? []
        : dates.map((date) => ({
            id: `${name}-${date}`,
            timestamp: getTimestamp(date, clockTime, timeZone),
            ...REMINDER_TEXTS[name],
          }));
    })
    .filter((notification) => notification.timestamp > now);
}
