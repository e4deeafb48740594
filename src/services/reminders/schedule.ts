import type { ScheduledNotification } from '../../device/types';
import type { User } from '../../types/api';
import {
  addCalendarDays,
  getLocalDate,
  getTimestamp,
  type CalendarDate,
} from '../../utils/calendar';
import type { Slot } from '../../utils/dayTotals';
import { addClockMinutes, shiftToMemberDate } from '../../utils/memberDay';

// Two a day stays under Android's limit of 50 triggers and iOS's limit of 64.
const SCHEDULED_DAY_COUNT = 21;

export const REMINDER_NAMES = ['morningReminder', 'nightReminder'] as const;

export type ReminderName = (typeof REMINDER_NAMES)[number];
export type Schedule = Pick<User, ReminderName | 'dayStart'>;

/** What a date's routine is, or null when it needs no reminder. */
export type DueRoutine = 'plan' | 'checklist' | null;

// A lock screen is public, so these say nothing about faces or scores.
const REMINDERS = {
  morningReminder: {
    slot: 'morning',
    minutesAfterDayStart: 3.5 * 60,
    title: 'Good morning',
    plan: 'Your morning routine is ready when you are.',
    checklist: 'Your daily checklist is ready when you are.',
  },
  nightReminder: {
    slot: 'night',
    minutesAfterDayStart: 17 * 60,
    title: 'Time to wind down',
    plan: 'A few minutes for your night routine.',
    checklist: 'A few minutes to finish your daily checklist.',
  },
} as const;

export function getDefaultReminderTime(name: ReminderName, dayStart: string): string {
  return addClockMinutes(dayStart, REMINDERS[name].minutesAfterDayStart);
}

/** Lists one-off notifications in local time; repeating ones would drift after a clock change. */
export function createReminderSchedule(
  schedule: Schedule,
  now: number,
  timeZone: string,
  getDueRoutine: (memberDate: CalendarDate, slot: Slot) => DueRoutine,
): ScheduledNotification[] {
  const today = getLocalDate(now, timeZone);
  const dates = Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) =>
    addCalendarDays(today, index),
  );
  return REMINDER_NAMES.flatMap((name) => {
    const clockTime = schedule[name];
    if (clockTime === null) {
      return [];
    }
    const reminder = REMINDERS[name];
    return dates.flatMap((date) => {
      const timestamp = getTimestamp(date, clockTime, timeZone);
      const memberDate = shiftToMemberDate(date, clockTime, schedule.dayStart);
      const routine = getDueRoutine(memberDate, reminder.slot);
      return routine !== null && timestamp > now
        ? { id: `${name}-${date}`, timestamp, title: reminder.title, body: reminder[routine] }
        : [];
    });
  });
}
