/** The tasks that a member's plans ask for on a date. */
import { v5 as createNameBasedUuid } from 'uuid';

import type { Plan, Task } from '../types/api';
import type { CalendarDate } from './calendar';
import { isRoutineOptional, type Slot } from './dayTotals';
import { getDayNumber, PLAN_DAY_COUNT } from './planProgress';

export const SLOTS: Slot[] = ['morning', 'anytime', 'night'];

export interface DatedTask extends Task {
  date: CalendarDate;
  /** A task of the daily checklist that follows day 30. */
  isChecklist: boolean;
}

export interface Routine {
  slot: Slot;
  isOptional: boolean;
  tasks: DatedTask[];
}

/** An id derives from the day and the step, so that every phone and the server make the same. */
export function createTaskId(planId: string, day: number, slot: Slot, stepId: string): string {
  return createNameBasedUuid(`${day}/${slot}/${stepId}`, planId);
}

function createChecklistTasks(plan: Plan, day: number): Task[] {
  return plan.checklist
    .filter(
      ({ firstDay, intervalDays }) => day >= firstDay && (day - firstDay) % intervalDays === 0,
    )
    .map(({ slot, stepId, kind, title, habitId, exerciseId }) => ({
      id: createTaskId(plan.id, day, slot, stepId),
      planId: plan.id,
      day,
      slot,
      stepId,
      kind,
      title,
      habitId,
      exerciseId,
      done: false,
      doneAt: null,
      changedAt: null,
      utcOffsetMinutes: null,
    }));
}

function getPlanRoutines(plan: Plan, date: CalendarDate): Routine[] {
  const day = getDayNumber(plan.startDate, date);
  const isChecklist = day > PLAN_DAY_COUNT;
  const tasks = isChecklist
    ? createChecklistTasks(plan, day)
    : plan.tasks.filter((task) => task.day === day);
  return SLOTS.map((slot) => ({
    slot,
    isOptional: isRoutineOptional(plan.startedInEvening, day, slot),
    tasks: tasks
      .filter((task) => task.slot === slot)
      .map((task) => ({ ...task, date, isChecklist })),
  })).filter((routine) => routine.tasks.length > 0);
}

/**
 * Returns the routines of every plan that was in force on `date`. The date on which a plan starts
 * also belongs to the plan before it. `plans` and the result are newest first.
 */
export function getRoutines(plans: Plan[], date: CalendarDate): Routine[] {
  return plans
    .filter((_, index) => date <= (plans[index - 1]?.startDate ?? date))
    .flatMap((plan) => getPlanRoutines(plan, date));
}
