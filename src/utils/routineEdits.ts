/** Edits to one routine. The server's `plans/edits.py` stores an offline day by the same rules. */
import type { Habit, Task } from '../types/api';
import { createTaskId } from './routines';

export const MIN_STEP_COUNT = 2;
export const MAX_STEP_COUNT = 5;

export interface EditContext {
  habits: Habit[];
  isDone(taskId: string): boolean;
}

export function findHabit(habits: Habit[], habitId: string | null): Habit | undefined {
  return habits.find(({ id }) => id === habitId);
}

export function getRole(habits: Habit[], task: Task): Habit['role'] {
  return findHabit(habits, task.habitId)?.role ?? 'extra';
}

export function isTreatment(role: Habit['role']): boolean {
  return role === 'active' || role === 'patch_test';
}

/** A routine keeps its prescription, and two steps besides its actives. */
export function canDropTask(habits: Habit[], routine: Task[], task: Task): boolean {
  const role = getRole(habits, task);
  const plainCount = routine.filter((other) => !isTreatment(getRole(habits, other))).length;
  return role !== 'prescribed' && (isTreatment(role) || plainCount > MIN_STEP_COUNT);
}

/** Drops `candidates`, from the last. A ticked task stays. */
export function dropTasks(context: EditContext, routine: Task[], candidates: Task[]): Task[] {
  return candidates.reduceRight(
    (tasks, task) =>
      canDropTask(context.habits, tasks, task) && !context.isDone(task.id)
        ? tasks.filter((other) => other !== task)
        : tasks,
    routine,
  );
}

export function keepEssentials(context: EditContext, routine: Task[]): Task[] {
  const others = routine.filter((task) => getRole(context.habits, task) !== 'basic');
  return dropTasks(context, routine, others);
}

/** A full routine gives up its last optional habit. An active waits for the server's schedule. */
export function addHabit(context: EditContext, routine: Task[], habit: Habit): Task[] {
  const { habits, isDone } = context;
  const [first] = routine;
  if (!first || isTreatment(habit.role) || routine.some((task) => task.stepId === habit.stepId)) {
    return routine;
  }
  const extras = routine.filter((task) => getRole(habits, task) === 'extra' && !isDone(task.id));
  const tasks =
    routine.length < MAX_STEP_COUNT ? routine : routine.filter((task) => task !== extras.at(-1));
  if (tasks.length >= MAX_STEP_COUNT) {
    return routine;
  }
  const added: Task = {
    ...first,
    id: createTaskId(first.planId, first.day, first.slot, habit.stepId),
    stepId: habit.stepId,
    kind: habit.kind,
    title: habit.title,
    habitId: habit.id,
    done: false,
    doneAt: null,
    changedAt: null,
    utcOffsetMinutes: null,
  };
  const index = tasks.filter(
    (task) => (findHabit(habits, task.habitId)?.order ?? 0) <= habit.order,
  ).length;
  return [...tasks.slice(0, index), added, ...tasks.slice(index)];
}

export function swapHabit(context: EditContext, routine: Task[], old: Task, habit: Habit): Task[] {
  if (isTreatment(getRole(context.habits, old))) {
    return dropTasks(context, routine, [old]);
  }
  const swapped = { ...old, kind: habit.kind, title: habit.title, habitId: habit.id };
  return routine.map((task) => (task === old ? swapped : task));
}
