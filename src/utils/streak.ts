import { addCalendarDays, countDaysBetween, type CalendarDate } from './calendar';
import type { DayTotal } from './dayTotals';
import type { TaskTotal } from './planProgress';

export const ON_TRACK_PERCENTAGE = 80;
// A flight that sets the clock this far forward spends a whole waking day in the air.
const SKIPPED_DATE_OFFSET_MINUTES = 9 * 60;

export interface Streak {
  current: number;
  best: number;
  /** The days of `current` that end with today unless yesterday is brought on track. */
  atRiskCount: number;
}

export function isOnTrack({ doneCount, totalCount }: TaskTotal): boolean {
  return totalCount > 0 && doneCount * 100 >= totalCount * ON_TRACK_PERCENTAGE;
}

export function countTicksToOnTrack({ doneCount, totalCount }: TaskTotal): number {
  return Math.max(0, Math.ceil((totalCount * ON_TRACK_PERCENTAGE) / 100) - doneCount);
}

/** Returns the date after `day`, or the one after that when a flight skipped it. */
function getNextDueDate(day: DayTotal, laterUtcOffsets: number[]): CalendarDate {
  const offsetChange = Math.max(...laterUtcOffsets) - Math.min(...day.utcOffsets);
  return addCalendarDays(day.date, offsetChange >= SKIPPED_DATE_OFFSET_MINUTES ? 2 : 1);
}

/**
 * The streak counts the dates that are on track. A date that is not on track ends it, unless it
 * can still be ticked (today or yesterday) or a flight skipped it.
 *
 * `days` hold one total per date, in any order. `utcOffset` is the phone's, in minutes.
 */
export function calculateStreak(days: DayTotal[], today: CalendarDate, utcOffset: number): Streak {
  const yesterday = addCalendarDays(today, -1);
  const onTrackDays = days
    .filter(isOnTrack)
    .sort((first, second) => countDaysBetween(second.date, first.date));
  const streak = { current: 0, best: 0, atRiskCount: 0 };

  onTrackDays.forEach((day, index) => {
    streak.current += 1;
    streak.best = Math.max(streak.best, streak.current);

    const nextDay = onTrackDays[index + 1];
    const dueDate = getNextDueDate(day, nextDay?.utcOffsets ?? [utcOffset]);
    const isContinued = nextDay !== undefined && nextDay.date <= dueDate;
    if (!isContinued && dueDate < yesterday) {
      streak.current = 0;
    } else if (!isContinued && dueDate === yesterday) {
      streak.atRiskCount = streak.current;
    }
  });
  return streak;
}
