import type { Plan, Schemas, Tick } from '../../../src/types/api';
import { parseUtcOffsetMinutes } from '../../../src/utils/calendar';
import { getMemberDate } from '../../../src/utils/memberDay';
import { applyPlanChanges } from '../../../src/utils/planChanges';
import { createPage, FakeHttpError, type FakeRequest, type FakeRoutes } from '../route';
import { createPlan } from '../samples';
import type { FakeState } from '../state';

function applyTick(
  state: FakeState,
  { changeId, taskId, done, changedAt, checklistDay }: Tick,
): Schemas['TickResult'] {
  for (const { id, slot } of checklistDay?.tasks ?? []) {
    if (checklistDay && !state.checklistTasks.some((task) => task.id === id)) {
      const unticked = { done: false, doneAt: null, changedAt: null, utcOffsetMinutes: null };
      const { date } = checklistDay;
      state.checklistTasks.push({ id, slot, date, updatedAt: changedAt, ...unticked });
    }
  }
  const tasks = [...state.plans.flatMap((plan) => plan.tasks), ...state.checklistTasks];
  const task = tasks.find(({ id }) => id === taskId);
  if (!task) {
    return { changeId, status: 'refused', reason: 'unknown_task', task: null };
  }
  if (task.changedAt !== null && Date.parse(task.changedAt) > Date.parse(changedAt)) {
    return { changeId, status: 'superseded', reason: null, task };
  }
  const utcOffsetMinutes = parseUtcOffsetMinutes(changedAt);
  Object.assign(task, { done, changedAt, utcOffsetMinutes, doneAt: done ? changedAt : null });
  return { changeId, status: 'applied', reason: null, task };
}

export const planRoutes: FakeRoutes = {
  'GET /plans': ({ state }) => createPage(state.plans),
  'POST /scans/{scan_id}/plan': ({
    state,
    id,
    body,
  }: FakeRequest<Schemas['BuildPlanRequest']>): Plan => {
    if (state.plans.length > 0 && !state.user.isPremium) {
      throw new FakeHttpError(403, 'premium_required');
    }
    if (state.plans[0]?.status === 'active' && !body.replaceActivePlan) {
      throw new FakeHttpError(409, 'plan_exists');
    }
    const today = getMemberDate(Date.now(), state.user.timeZone, state.user.dayStart);
    const plan = { ...createPlan(today), scanId: id, createdAt: new Date().toISOString() };
    state.plans.unshift(plan);
    return plan;
  },
  'GET /checklist-tasks': ({ state }) => createPage(state.checklistTasks),
  'POST /tasks/sync': ({
    state,
    body,
  }: FakeRequest<Schemas['TickSyncRequest']>): Schemas['TickSyncResponse'] => ({
    results: body.ticks.map((tick) => applyTick(state, tick)),
  }),
  'POST /plan-changes/sync': ({
    state,
    body,
  }: FakeRequest<Schemas['ChangeSyncRequest']>): Schemas['ChangeSyncResponse'] => {
    const [plan] = state.plans;
    const isDone = (taskId: string) =>
      plan?.tasks.some(({ id, done }) => done && id === taskId) ?? false;
    return {
      plan: plan ? Object.assign(plan, applyPlanChanges(plan, body.changes, isDone)) : null,
    };
  },
  'GET /exercise-logs': ({ state }) =>
    createPage(state.exerciseLogs.map((log) => ({ practisedSeconds: null, ...log }))),
  'POST /exercise-logs/sync': ({
    state,
    body,
  }: FakeRequest<Schemas['ExerciseLogSyncRequest']>): Schemas['ExerciseLogSyncResponse'] => ({
    results: body.logs.map((log) => {
      const isDuplicate = state.exerciseLogs.some(({ id }) => id === log.id);
      if (!isDuplicate) {
        state.exerciseLogs.unshift(log);
      }
      return { id: log.id, status: isDuplicate ? 'duplicate' : 'applied' };
    }),
  }),
};
