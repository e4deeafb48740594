import type { AxiosInstance } from 'axios';

import type { ExerciseLog, Plan, PlanChange, Schemas, Tick } from '../../types/api';
import { fetchAllPages } from './pagination';

export async function postPlan(
  http: AxiosInstance,
  scanId: string,
  replaceActivePlan: boolean,
): Promise<Plan> {
  return (await http.post<Plan>(`/scans/${scanId}/plan`, { replaceActivePlan })).data;
}

export function fetchPlans(http: AxiosInstance, updatedAfter: string | null): Promise<Plan[]> {
  return fetchAllPages<Plan>(http, '/plans', { updatedAfter });
}

export function fetchChecklistTasks(
  http: AxiosInstance,
  updatedAfter: string | null,
): Promise<Schemas['ChecklistTaskResponse'][]> {
  return fetchAllPages(http, '/checklist-tasks', { updatedAfter });
}

/** Resolves to the latest plan with `changes` applied, or to null without a plan. */
export async function postPlanChanges(
  http: AxiosInstance,
  changes: PlanChange[],
): Promise<Plan | null> {
  return (await http.post<Schemas['ChangeSyncResponse']>('/plan-changes/sync', { changes })).data
    .plan;
}

export async function postTicks(
  http: AxiosInstance,
  ticks: Tick[],
): Promise<Schemas['TickResult'][]> {
  return (await http.post<Schemas['TickSyncResponse']>('/tasks/sync', { ticks })).data.results;
}

/** Resolves to the logs that the server holds, leaving out those that it refused. */
export async function postExerciseLogs(
  http: AxiosInstance,
  logs: ExerciseLog[],
): Promise<ExerciseLog[]> {
  const response = await http.post<Schemas['ExerciseLogSyncResponse']>('/exercise-logs/sync', {
    logs,
  });
  const refusedIds = response.data.results
    .filter((result) => result.status === 'refused')
    .map((result) => result.id);
  return logs.filter((log) => !refusedIds.includes(log.id));
}

export function fetchExerciseLogs(
  http: AxiosInstance,
  newestKnownId: string | null,
): Promise<ExerciseLog[]> {
  return fetchAllPages<ExerciseLog>(http, '/exercise-logs', {}, (log) => log.id === newestKnownId);
}
