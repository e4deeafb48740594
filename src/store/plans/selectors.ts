import { createSelector } from '@reduxjs/toolkit';

import type { Plan, Task } from '../../types/api';
import {
  countStreak,
  getDateOfPlanDay,
  getDayNumber,
  getWeekIndex,
  PLAN_DAY_COUNT,
  PLAN_DAYS,
  sumTotals,
  type DayTotal,
  type TaskTotal,
} from '../../utils/planProgress';
import { selectToday } from '../environment/slice';
import type { RootState } from '../types';

const NO_TASKS: Task[] = [];

export function selectPlan(state: RootState): Plan | null {
  return state.plans.current;
}

/** Today's day of the plan: 1 to 30, higher once the plan is over, 0 without a plan. */
export const selectDayNumber = createSelector([selectPlan, selectToday], (plan, today) =>
  plan ? getDayNumber(plan.startDate, today) : 0,
);

export function selectIsPlanCompleted(state: RootState): boolean {
  return selectDayNumber(state) > PLAN_DAY_COUNT;
}

const selectPlanDays = createSelector(selectPlan, (plan) =>
  plan
    ? PLAN_DAYS.map((day) => ({
        date: getDateOfPlanDay(plan.startDate, day),
        tasks: plan.tasks.filter((task) => task.day === day),
      }))
    : [],
);

export function selectTasksOfDay(state: RootState, day: number): Task[] {
  return selectPlanDays(state)[day - 1]?.tasks ?? NO_TASKS;
}

/** What the server confirmed, overlaid with the unsent ticks. */
const selectDoneLookup = createSelector(
  [(state: RootState) => state.plans.doneByTaskId, (state) => state.outbox.ticksByTaskId],
  (doneByTaskId, ticksByTaskId: RootState['outbox']['ticksByTaskId']) => (taskId: string) =>
    ticksByTaskId[taskId]?.done ?? doneByTaskId[taskId] ?? false,
);

export function selectIsTaskDone(state: RootState, taskId: string): boolean {
  return selectDoneLookup(state)(taskId);
}

export function selectDoneCount(state: RootState, tasks: Task[]): number {
  return tasks.filter((task) => selectIsTaskDone(state, task.id)).length;
}

/** One entry for each of the plan's 30 days. */
export const selectDayTotals = createSelector(
  [selectPlanDays, selectDoneLookup],
  (days, isDone): DayTotal[] =>
    days.map(({ date, tasks }) => ({
      date,
      doneCount: tasks.filter((task) => isDone(task.id)).length,
      totalCount: tasks.length,
    })),
);

/** One entry for each of the plan's four weeks. */
export const selectWeekTotals = createSelector(
  [selectPlan, selectDayTotals],
  (plan, days): TaskTotal[] =>
    (plan?.weeks ?? []).map((week) =>
      sumTotals(days.filter((_, index) => getWeekIndex(index + 1) === week.index)),
    ),
);

export const selectStreak = createSelector(
  [(state: RootState) => state.plans.earlierDays, selectDayTotals, selectToday],
  (earlierDays, days, today) => countStreak([...earlierDays, ...days], today),
);
