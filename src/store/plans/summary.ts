/** The figures that Today, Plan, Progress, the reviews and the coach show. */
import { createSelector } from '@reduxjs/toolkit';

import type { Plan } from '../../types/api';
import type { CalendarDate } from '../../utils/calendar';
import type { DayTotal, Slot } from '../../utils/dayTotals';
import {
  getDateOfPlanDay,
  getDayNumber,
  getDaysOfWeek,
  getPercentage,
  PLAN_DAY_COUNT,
  PLAN_DAYS,
  sumTotals,
  type TaskTotal,
} from '../../utils/planProgress';
import { calculateStreak, isOnTrack } from '../../utils/streak';
import type { RootState } from '../types';
import { selectMemberDate, selectUtcOffset } from './clock';
import {
  selectDayTotalLookup,
  selectDueSlot,
  selectIsTaskDone,
  selectPlan,
  selectStreakDetails,
  selectTasksOfDate,
} from './selectors';

const RECENT_DAY_COUNT = 7;

export interface PeriodFigures extends TaskTotal {
  percentage: number;
  onTrackDayCount: number;
  dayCount: number;
}

export interface PlanFigures extends PeriodFigures {
  /** One for each of the 30 days. */
  days: DayTotal[];
  weeks: (PeriodFigures & { index: number })[];
  /** The longest streak within the 30 days. */
  bestStreak: number;
  /** The days up to and including today, at most 30. */
  elapsedDayCount: number;
}

export interface MemberSummary extends Pick<PlanFigures, 'weeks' | 'elapsedDayCount'> {
  today: CalendarDate;
  dayNumber: number;
  dueSlot: 'morning' | 'night';
  streak: number;
  bestStreak: number;
  onTrackDayCount: number;
  days: (TaskTotal & { day: number; date: CalendarDate; percentage: number; isOnTrack: boolean })[];
  tasks: { id: string; slot: Slot; title: string; done: boolean }[];
}

function calculatePeriodFigures(days: DayTotal[]): PeriodFigures {
  const total = sumTotals(days);
  return {
    ...total,
    percentage: getPercentage(total),
    onTrackDayCount: days.filter(isOnTrack).length,
    dayCount: days.length,
  };
}

export const selectPlanFigures = createSelector(
  [
    (_state: RootState, plan: Plan) => plan,
    selectDayTotalLookup,
    selectMemberDate,
    selectUtcOffset,
  ],
  (plan, getDayTotal, today, utcOffset): PlanFigures => {
    const getTotal = (day: number) => getDayTotal(getDateOfPlanDay(plan.startDate, day));
    const days = PLAN_DAYS.map(getTotal);
    return {
      ...calculatePeriodFigures(days),
      days,
      weeks: plan.weeks.map(({ index }) => ({
        index,
        ...calculatePeriodFigures(getDaysOfWeek(index).map(getTotal)),
      })),
      bestStreak: calculateStreak(days, today, utcOffset).best,
      elapsedDayCount: Math.min(getDayNumber(plan.startDate, today), PLAN_DAY_COUNT),
    };
  },
);

/** The plan's days so far, and the last week even where it lies outside the plan. */
function listSummaryDays(dayNumber: number): number[] {
  const recentDays = Array.from({ length: RECENT_DAY_COUNT }, (_, index) => dayNumber - index);
  const days = new Set([...PLAN_DAYS.slice(0, dayNumber), ...recentDays]);
  return [...days].filter((day) => day >= 0).sort((first, second) => first - second);
}

/** Is sent with a chat message. It is a new object on each call, so read it in a thunk. */
export function selectMemberSummary(state: RootState): MemberSummary | null {
  const plan = selectPlan(state);
  if (!plan) {
    return null;
  }
  const today = selectMemberDate(state);
  const dayNumber = getDayNumber(plan.startDate, today);
  const { weeks, onTrackDayCount, elapsedDayCount } = selectPlanFigures(state, plan);
  const streak = selectStreakDetails(state);
  const days = listSummaryDays(dayNumber).map((day) => {
    const total = selectDayTotalLookup(state)(getDateOfPlanDay(plan.startDate, day));
    const { date, doneCount, totalCount } = total;
    const percentage = getPercentage(total);
    return { day, date, doneCount, totalCount, percentage, isOnTrack: isOnTrack(total) };
  });
  return {
    today,
    dayNumber,
    dueSlot: selectDueSlot(state),
    streak: streak.current,
    bestStreak: streak.best,
    onTrackDayCount,
    elapsedDayCount,
    days: days.filter((day) => day.totalCount > 0),
    weeks,
    tasks: selectTasksOfDate(state, today).map(({ id, slot, title }) => ({
      id,
      slot,
      title,
      done: selectIsTaskDone(state, id),
    })),
  };
}
