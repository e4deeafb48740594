/** What a member can put into a routine. The server offers only what suits their care profile. */
import type { Habit, Plan, Task } from '../types/api';
import { getRole, isTreatment, MAX_STEP_COUNT } from './routineEdits';

export const MAX_STEP_TITLE_LENGTH = 80;

function listUnusedHabits(plan: Plan, routine: Task[]): Habit[] {
  const firstDay = routine[0]?.day ?? 1;
  const scheduledStepIds = new Set([
    ...plan.tasks.filter((task) => task.day >= firstDay).map((task) => task.stepId),
    ...plan.checklist.map((step) => step.stepId),
    ...plan.patchTests.map((test) => test.stepId),
  ]);
  return plan.habits.filter((habit) =>
    isTreatment(habit.role)
      ? habit.offeredSlots.length > 0 && !scheduledStepIds.has(habit.stepId)
      : habit.offeredSlots.some((slot) => slot === routine[0]?.slot) &&
        routine.every((task) => task.habitId !== habit.id),
  );
}

/** A basic swaps for another of its kind, an active for an active, and a habit for a habit. */
export function listReplacements(plan: Plan, routine: Task[], task: Task): Habit[] {
  const role = getRole(plan.habits, task);
  return listUnusedHabits(plan, routine).filter((habit) => {
    if (role === 'basic' || habit.role === 'basic') {
      return habit.stepId === task.stepId;
    }
    return isTreatment(role) === isTreatment(habit.role);
  });
}

/** Products from the shelf and missing basics come first. */
export function listAdditions(plan: Plan, routine: Task[]): Habit[] {
  const habits = listUnusedHabits(plan, routine).filter(
    (habit) =>
      habit.offeredSlots.some((slot) => slot === routine[0]?.slot) &&
      routine.every((task) => task.stepId !== habit.stepId),
  );
  const isLeading = (habit: Habit): boolean => habit.productId !== null || habit.role === 'basic';
  return [...habits.filter(isLeading), ...habits.filter((habit) => !isLeading(habit))];
}

/** Returns the task that an added step would displace, null with room to spare, or 'full'. */
export function findDisplacedTask(
  plan: Plan,
  routine: Task[],
  isDone: (taskId: string) => boolean,
): Task | null | 'full' {
  if (routine.length < MAX_STEP_COUNT) {
    return null;
  }
  const extras = routine.filter((task) => getRole(plan.habits, task) === 'extra');
  return extras.filter((task) => !isDone(task.id)).at(-1) ?? extras.at(-1) ?? 'full';
}
