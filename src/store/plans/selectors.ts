import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { TickState } from '../../services/database/plans';
import type { Plan, Schemas } from '../../types/api';
import { addCalendarDays, parseUtcOffsetMinutes, type CalendarDate } from '../../utils/calendar';
import {
  calculateDayTotal,
  pickRoutine,
  type DayTotal,
  type RoutineTotal,
  type Slot,
} from '../../utils/dayTotals';
import { EVENING_START_HOUR } from '../../utils/memberDay';
import { applyPlanChanges } from '../../utils/planChanges';
import { getDateOfPlanDay, getDayNumber, PLAN_DAYS } from '../../utils/planProgress';
import { getRoutines, SLOTS, type DatedTask, type Routine } from '../../utils/routines';
import { calculateStreak } from '../../utils/streak';
import type { RootState } from '../types';
import { selectHourOfMemberDay, selectMemberDate, selectUtcOffset } from './clock';

const NO_TASKS: DatedTask[] = [];
const UNTICKED: TickState = { done: false, changedAt: null, utcOffset: null };

const selectQueuedTicks = (state: RootState) => state.outbox.ticksByTaskId;

/** What the server confirmed, overlaid with the unsent ticks. */
const selectTickLookup = createSelector(
  [(state: RootState) => state.plans.ticksByTaskId, selectQueuedTicks],
  (confirmedTicks, queuedTicks) =>
    (taskId: string): TickState => {
      const tick = queuedTicks[taskId];
      if (!tick) {
        return confirmedTicks[taskId] ?? UNTICKED;
      }
      const { done, changedAt } = tick;
      return {
        done,
        changedAt: Date.parse(changedAt),
        utcOffset: parseUtcOffsetMinutes(changedAt),
      };
    },
);

export const selectIsDoneLookup = createSelector(
  selectTickLookup,
  (getTick) => (taskId: string) => getTick(taskId).done,
);

/** What the server confirmed, overlaid with the member's unsent changes. */
export const selectPlan = createSelector(
  [
    (state: RootState) => state.plans.current,
    (state: RootState) => state.outbox.planChangesByKey,
    selectIsDoneLookup,
  ],
  (plan, changes, isDone): Plan | null =>
    plan && applyPlanChanges(plan, Object.values(changes), isDone),
);

/** The current plan and the ones just before it, newest first. */
export const selectRecentPlans = createSelector(
  [selectPlan, (state: RootState) => state.plans.previous],
  (plan, previousPlans) => (plan ? [plan, ...previousPlans] : []),
);

/** Today's day of the plan: 1 to 30, higher once the plan is over, 0 without a plan. */
export function selectDayNumber(state: RootState): number {
  const plan = selectPlan(state);
  return plan ? getDayNumber(plan.startDate, selectMemberDate(state)) : 0;
}

export function selectHabit(
  state: RootState,
  task: DatedTask,
): Schemas['HabitResponse'] | undefined {
  const plan = selectRecentPlans(state).find(({ id }) => id === task.planId);
  return plan?.habits.find(({ id }) => id === task.habitId);
}

export function selectTickState(state: RootState, taskId: string): TickState {
  return selectTickLookup(state)(taskId);
}

export function selectIsTaskDone(state: RootState, taskId: string): boolean {
  return selectTickState(state, taskId).done;
}

export function selectDoneCount(state: RootState, tasks: { id: string }[]): number {
  return tasks.filter((task) => selectIsTaskDone(state, task.id)).length;
}

// Memoised per date, so that a task keeps its identity across ticks.
const selectRoutineLookup = createSelector(selectRecentPlans, (plans) =>
  weakMapMemoize((date: CalendarDate) => getRoutines(plans, date)),
);

const selectRoutineTotalLookup = createSelector(
  [selectRoutineLookup, selectTickLookup],
  (getDateRoutines, getTick) =>
    weakMapMemoize((date: CalendarDate): (Routine & RoutineTotal)[] =>
      getDateRoutines(date).map((routine) => {
        const ticks = routine.tasks.map((task) => getTick(task.id)).filter((tick) => tick.done);
        return {
          ...routine,
          doneCount: ticks.length,
          totalCount: routine.tasks.length,
          utcOffsets: ticks.flatMap((tick) => tick.utcOffset ?? []),
        };
      }),
    ),
);

export function selectRoutineTasks(state: RootState, date: CalendarDate, slot: Slot): DatedTask[] {
  return pickRoutine(selectRoutineTotalLookup(state)(date), slot)?.tasks ?? NO_TASKS;
}

export function selectIsRoutineDone(state: RootState, date: CalendarDate, slot: Slot): boolean {
  return selectRoutineTasks(state, date, slot).every((task) => selectIsTaskDone(state, task.id));
}

export function selectIsRoutineOptional(state: RootState, date: CalendarDate, slot: Slot): boolean {
  const routines = selectRoutineLookup(state)(date);
  return routines.some((routine) => routine.slot === slot && routine.isOptional);
}

const joinRoutineTasks = weakMapMemoize((...routines: DatedTask[][]) => routines.flat());

export function selectTasksOfDate(state: RootState, date: CalendarDate): DatedTask[] {
  return joinRoutineTasks(...SLOTS.map((slot) => selectRoutineTasks(state, date, slot)));
}

export function selectTasksOfDay(state: RootState, day: number): DatedTask[] {
  const plan = selectPlan(state);
  return plan ? selectTasksOfDate(state, getDateOfPlanDay(plan.startDate, day)) : NO_TASKS;
}

/** The night routine is due in the evening, and earlier once the morning is done. */
export function selectDueSlot(state: RootState): 'morning' | 'night' {
  const isMorningDue =
    selectHourOfMemberDay(state) < EVENING_START_HOUR &&
    !selectIsRoutineDone(state, selectMemberDate(state), 'morning');
  return isMorningDue ? 'morning' : 'night';
}

/** The dates whose ticks can differ from the totals that were read from the database. */
const selectEditableDates = createSelector(
  [selectPlan, selectMemberDate, selectQueuedTicks],
  (plan, today, queuedTicks) =>
    new Set([
      ...(plan ? [0, ...PLAN_DAYS].map((day) => getDateOfPlanDay(plan.startDate, day)) : []),
      ...Object.values(queuedTicks).flatMap((tick) => tick.checklistDay?.date ?? []),
      addCalendarDays(today, -1),
      today,
    ]),
);

const selectDayTotalsByDate = createSelector(
  [(state: RootState) => state.plans.storedDays, selectEditableDates, selectRoutineTotalLookup],
  (storedDays, editableDates, getRoutineTotals) => {
    const totalsByDate = new Map(storedDays.map((total) => [total.date, total]));
    for (const date of editableDates) {
      totalsByDate.set(date, calculateDayTotal(date, getRoutineTotals(date)));
    }
    return totalsByDate;
  },
);

export const selectDayTotalLookup = createSelector(
  [selectDayTotalsByDate, selectRoutineTotalLookup],
  (totalsByDate, getRoutineTotals) =>
    weakMapMemoize(
      (date: CalendarDate): DayTotal =>
        totalsByDate.get(date) ?? calculateDayTotal(date, getRoutineTotals(date)),
    ),
);

export function selectDayTotal(state: RootState, date: CalendarDate): DayTotal {
  return selectDayTotalLookup(state)(date);
}

export const selectStreakDetails = createSelector(
  [selectDayTotalsByDate, selectMemberDate, selectUtcOffset],
  (totalsByDate, today, utcOffset) => calculateStreak([...totalsByDate.values()], today, utcOffset),
);

export function selectStreak(state: RootState): number {
  return selectStreakDetails(state).current;
}
