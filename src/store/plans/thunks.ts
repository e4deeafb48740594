import { fetchPlans, postPlan } from '../../services/api/plans';
import { createDocumentStatement, readDocument } from '../../services/database/documents';
import { createPlanStatements, readPlans } from '../../services/database/plans';
import { pushOutbox } from '../outbox/thunks';
import type { AppThunk } from '../types';
import { plansLoaded } from './slice';

export function loadPlans(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(plansLoaded(await readPlans(device.database)));
  };
}

/** Downloads the plans that changed since the last download. */
export function pullPlans(): AppThunk {
  return (dispatch, _getState, { device, http, locks }) =>
    locks.planSync(async () => {
      const plans = await fetchPlans(http, await readDocument(device.database, 'plansUpdatedAt'));
      const [lastUpdatedAt] = plans
        .map((plan) => plan.updatedAt)
        .sort((first, second) => Date.parse(second) - Date.parse(first));
      if (lastUpdatedAt) {
        await device.database.executeBatch([
          ...plans.flatMap(createPlanStatements),
          createDocumentStatement('plansUpdatedAt', lastUpdatedAt),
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
