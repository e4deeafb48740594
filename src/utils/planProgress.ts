import type { Task } from '../types/api';
import { addCalendarDays, countDaysBetween, type CalendarDate } from './calendar';

export const PLAN_DAY_COUNT = 30;
const WEEK_COUNT = 4;
const STREAK_PERCENTAGE = 80;

export interface TaskTotal {
  doneCount: number;
  totalCount: number;
}

export interface DayTotal extends TaskTotal {
  date: CalendarDate;
}

export const PLAN_DAYS = Array.from({ length: PLAN_DAY_COUNT }, (_, index) => index + 1);

export function getDateOfPlanDay(startDate: CalendarDate, day: number): CalendarDate {
  return addCalendarDays(startDate, day - 1);
}

/** Is never below 1, even after a flight west, and exceeds 30 once the plan is over. */
export function getDayNumber(startDate: CalendarDate, today: CalendarDate): number {
  return Math.max(1, countDaysBetween(startDate, today) + 1);
}

/** Weeks cover days 1-7, 8-14, 15-21 and 22-30. */
export function getWeekIndex(day: number): number {
  return Math.min(WEEK_COUNT, Math.ceil(day / 7));
}

export function getDaysOfWeek(weekIndex: number): number[] {
  return PLAN_DAYS.filter((day) => getWeekIndex(day) === weekIndex);
}

export function isTickable(task: Pick<Task, 'day'>, dayNumber: number): boolean {
  return task.day === dayNumber || task.day === dayNumber - 1;
}

export function sumTotals(totals: TaskTotal[]): TaskTotal {
  return {
    doneCount: totals.reduce((sum, total) => sum + total.doneCount, 0),
    totalCount: totals.reduce((sum, total) => sum + total.totalCount, 0),
  };
}

export function getFraction({ doneCount, totalCount }: TaskTotal): number {
  return totalCount === 0 ? 0 : doneCount / totalCount;
}

export function countsForStreak({ doneCount, totalCount }: TaskTotal): boolean {
  return totalCount > 0 && doneCount * 100 >= totalCount * STREAK_PERCENTAGE;
}

/** Counts consecutive streak days up to `today`. An unfinished today does not break the run. */
export function countStreak(days: DayTotal[], today: CalendarDate): number {
  const streakDates = new Set(days.filter(countsForStreak).map((day) => day.date));
  // After a flight west across the date line, a finished day can be dated tomorrow.
  const lastDate = [1, 0, -1]
    .map((offset) => addCalendarDays(today, offset))
    .find((date) => streakDates.has(date));
  let streak = 0;
  while (lastDate && streakDates.has(addCalendarDays(lastDate, -streak))) {
    streak += 1;
  }
  return streak;
}

/** Rounds down, so that 100% means that everything is done. */
export function formatCompletion({ doneCount, totalCount }: TaskTotal): string {
  return `${totalCount === 0 ? 0 : Math.floor((doneCount * 100) / totalCount)}%`;
}
