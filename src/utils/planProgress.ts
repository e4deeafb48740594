import type { Plan } from '../types/api';
import { addCalendarDays, countDaysBetween, type CalendarDate } from './calendar';

export const PLAN_DAY_COUNT = 30;
const WEEK_COUNT = 4;

export interface TaskTotal {
  doneCount: number;
  totalCount: number;
}

export const PLAN_DAYS = Array.from({ length: PLAN_DAY_COUNT }, (_, index) => index + 1);

export function getDateOfPlanDay(startDate: CalendarDate, day: number): CalendarDate {
  return addCalendarDays(startDate, day - 1);
}

/** Is below 1 before the plan, and above 30 after it. */
export function getDayNumber(startDate: CalendarDate, date: CalendarDate): number {
  return countDaysBetween(startDate, date) + 1;
}

/** Weeks cover days 1-7, 8-14, 15-21 and 22-30. */
export function getWeekIndex(day: number): number {
  return Math.min(WEEK_COUNT, Math.ceil(day / 7));
}

export function getDaysOfWeek(weekIndex: number): number[] {
  return PLAN_DAYS.filter((day) => getWeekIndex(day) === weekIndex);
}

export function isTickable(date: CalendarDate, today: CalendarDate): boolean {
  return date === today || date === addCalendarDays(today, -1);
}

export function sumTotals(totals: TaskTotal[]): TaskTotal {
  return {
    doneCount: totals.reduce((sum, total) => sum + total.doneCount, 0),
    totalCount: totals.reduce((sum, total) => sum + total.totalCount, 0),
  };
}

export function isComplete({ doneCount, totalCount }: TaskTotal): boolean {
  return totalCount > 0 && doneCount === totalCount;
}

/** Rounds down, so that 100 means that everything is done. */
export function getPercentage({ doneCount, totalCount }: TaskTotal): number {
  return totalCount === 0 ? 0 : Math.floor((doneCount * 100) / totalCount);
}

const PHASE_NAMES: Record<Plan['phase'], string> = {
  settle: 'Settle',
  build: 'Build',
  maintain: 'Maintain',
};

export function formatMonth({ month, phase }: Pick<Plan, 'month' | 'phase'>): string {
  return `Month ${month} · ${PHASE_NAMES[phase]}`;
}
