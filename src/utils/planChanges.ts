/** Shows the changes that the server has not yet applied. Applying one twice changes nothing. */
import type { Habit, Plan, PlanChange, Task } from '../types/api';
import { countDaysBetween } from './calendar';
import { getExercise } from './exercises';
import { BASICS_DAY_COUNT } from './planPrompts';
import {
  addHabit,
  dropTasks,
  findHabit,
  getRole,
  keepEssentials,
  swapHabit,
  type EditContext,
} from './routineEdits';

function createCustomHabit(id: string, title: string): Habit {
  return {
    id,
    title,
    hint: null,
    how: 'Do it your way.',
    why: 'You added this step.',
    kind: 'lifestyle',
    role: 'own',
    productType: null,
    productId: null,
    seconds: 30,
    timerSeconds: null,
    stepId: id,
    order: Number.MAX_SAFE_INTEGER,
    offeredSlots: [],
  };
}

/** Applies what `change` means for the plan apart from its tasks. */
function applyToOverview(plan: Plan, change: PlanChange): Plan {
  switch (change.type) {
    case 'add_custom_step':
      return { ...plan, habits: [...plan.habits, createCustomHabit(change.id, change.title)] };
    case 'answer_patch_test':
      return {
        ...plan,
        patchTests: plan.patchTests.filter(({ stepId }) => stepId !== change.stepId),
        checklist: plan.checklist.filter(({ stepId }) => change.isCalm || stepId !== change.stepId),
      };
    case 'remove_step':
    case 'swap_step':
      return { ...plan, patchTests: plan.patchTests.filter((t) => t.stepId !== change.stepId) };
    case 'record_check_in': {
      const { date, feeling } = change;
      const others = plan.checkIns.filter((checkIn) => checkIn.date !== date);
      return { ...plan, checkIns: [...others, { date, feeling }] };
    }
    case 'take_light_day':
      return { ...plan, lightDates: [...plan.lightDates, change.date] };
    case 'set_budget':
      return { ...plan, canBuy: change.canBuy, needs: change.canBuy ? plan.needs : [] };
    default:
      return plan;
  }
}

function swapExercise(context: EditContext, task: Task, change: PlanChange): Task {
  const isSwapped = change.type === 'swap_exercise' && change.exerciseId === task.exerciseId;
  const exercise = isSwapped ? getExercise(change.replacementId) : undefined;
  return exercise && !context.isDone(task.id)
    ? { ...task, title: exercise.title, exerciseId: exercise.id }
    : task;
}

/** `routine` is a morning's or a night's tasks, `dayOffset` days after the date of `change`. */
function applyToRoutine(
  context: EditContext,
  routine: Task[],
  change: PlanChange,
  dayOffset: number,
): Task[] {
  if ('slot' in change && change.slot !== routine[0]?.slot) {
    return routine;
  }
  const task = routine.find(({ stepId }) => 'stepId' in change && stepId === change.stepId);
  const habit = findHabit(context.habits, 'habitId' in change ? change.habitId : change.id);
  switch (change.type) {
    case 'remove_step':
      return task ? dropTasks(context, routine, [task]) : routine;
    case 'swap_step':
      return task && habit ? swapHabit(context, routine, task, habit) : routine;
    case 'add_step':
    case 'add_custom_step':
      return habit ? addHabit(context, routine, habit) : routine;
    case 'answer_patch_test':
      return task && (!change.isCalm || getRole(context.habits, task) === 'patch_test')
        ? dropTasks(context, routine, [task])
        : routine;
    case 'record_check_in':
      return change.feeling === 'stinging' && dayOffset < BASICS_DAY_COUNT
        ? keepEssentials(context, routine)
        : routine;
    case 'take_light_day':
      return dayOffset === 0 ? keepEssentials(context, routine) : routine;
    default:
      return routine;
  }
}

function groupRoutines(tasks: Task[]): Task[][] {
  const routines = new Map<string, Task[]>();
  for (const task of tasks) {
    const key = `${task.day}/${task.slot}`;
    routines.set(key, [...(routines.get(key) ?? []), task]);
  }
  return [...routines.values()];
}

function applyChange(plan: Plan, change: PlanChange, isDone: EditContext['isDone']): Plan {
  const changedPlan = applyToOverview(plan, change);
  const context = { habits: changedPlan.habits, isDone };
  const changeDay = countDaysBetween(plan.startDate, change.date) + 1;
  const tasks = groupRoutines(plan.tasks).flatMap((routine) => {
    const [first] = routine;
    if (!first || first.day < changeDay) {
      return routine;
    }
    return first.kind === 'yoga'
      ? [swapExercise(context, first, change)]
      : applyToRoutine(context, routine, change, first.day - changeDay);
  });
  return { ...changedPlan, tasks };
}

/** `changes` is oldest first. Without any, the result is `plan` itself. */
export function applyPlanChanges(
  plan: Plan,
  changes: PlanChange[],
  isDone: EditContext['isDone'],
): Plan {
  return changes.reduce((result, change) => applyChange(result, change, isDone), plan);
}
