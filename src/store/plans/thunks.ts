import { fetchChecklistTasks, fetchPlans, postPlan } from '../../services/api/plans';
import { createDocumentStatement, readDocument } from '../../services/database/documents';
import { createChecklistStatement, createPlanStatements } from '../../services/database/plans';
import { pushOutbox } from '../outbox/thunks';
import type { AppThunk } from '../types';
import { loadPlans } from './loadPlans';

function getLastUpdatedAt(records: { updatedAt: string }[]): string | undefined {
  return records
    .map((record) => record.updatedAt)
    .sort((first, second) => Date.parse(second) - Date.parse(first))[0];
}

/** Downloads the plans that changed since the last download. */
export function pullPlans(): AppThunk {
  return (dispatch, _getState, { device, http, locks }) =>
    locks.planSync(async () => {
      const plans = await fetchPlans(http, await readDocument(device.database, 'plansUpdatedAt'));
      const lastUpdatedAt = getLastUpdatedAt(plans);
      if (lastUpdatedAt) {
        await device.database.executeBatch([
          ...plans.flatMap(createPlanStatements),
          createDocumentStatement('plansUpdatedAt', lastUpdatedAt),
        ]);
        await dispatch(loadPlans());
      }
    });
}

/** Downloads the daily checklist's tasks that changed since the last download. */
export function pullChecklist(): AppThunk {
  return (dispatch, _getState, { device, http, locks }) =>
    locks.planSync(async () => {
      const updatedAfter = await readDocument(device.database, 'checklistUpdatedAt');
      const tasks = await fetchChecklistTasks(http, updatedAfter);
      const lastUpdatedAt = getLastUpdatedAt(tasks);
      if (lastUpdatedAt) {
        await device.database.executeBatch([
          ...tasks.map(createChecklistStatement),
          createDocumentStatement('checklistUpdatedAt', lastUpdatedAt),
        ]);
        await dispatch(loadPlans());
      }
    });
}

/** Rejects with the codes `plan_exists` and `premium_required`. */
export function buildPlan(scanId: string, replaceActivePlan: boolean): AppThunk {
  return async (dispatch, _getState, { device, http, locks }) => {
    await dispatch(pushOutbox());
    await locks.planSync(async () => {
      const plan = await postPlan(http, scanId, replaceActivePlan);
      await device.database.executeBatch(createPlanStatements(plan));
      await dispatch(loadPlans());
    });
  };
}
