import type { Plan, Schemas, Tick } from '../../../src/types/api';
import { getLocalDate } from '../../../src/utils/calendar';
import { createPage, FakeHttpError, type FakeRequest, type FakeRoutes } from '../route';
import { createPlan } from '../samples';

function applyTick(
  plans: Plan[],
  { changeId, taskId, done, changedAt }: Tick,
): Schemas['TickResult'] {
  const task = plans.flatMap((plan) => plan.tasks).find(({ id }) => id === taskId);
  if (!task) {
    return { changeId, status: 'refused', reason: 'unknown_task', task: null };
  }
  if (task.changedAt !== null && Date.parse(task.changedAt) > Date.parse(changedAt)) {
    return { changeId, status: 'superseded', reason: null, task };
  }
  Object.assign(task, { done, changedAt, doneAt: done ? changedAt : null });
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
    const today = getLocalDate(Date.now(), state.user.timeZone);
    const plan = { ...createPlan(today), scanId: id, createdAt: new Date().toISOString() };
    state.plans.unshift(plan);
    return plan;
  },
  'POST /tasks/sync': ({
    state,
    body,
  }: FakeRequest<Schemas['TickSyncRequest']>): Schemas['TickSyncResponse'] => ({
    results: body.ticks.map((tick) => applyTick(state.plans, tick)),
  }),
  'POST /plan-changes/sync': ({ state }): Schemas['ChangeSyncResponse'] => ({
    plan: state.plans[0] ?? null,
  }),
  'GET /exercise-logs': ({ state }) => createPage(state.exerciseLogs),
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
