import { v4 as createUuid } from 'uuid';

import { postPlanChanges } from '../../services/api/plans';
import { createPlanStatements } from '../../services/database/plans';
import type { PlanChange } from '../../types/api';
import { updateLocalTime } from '../environment/thunks';
import { queueChange } from '../outbox/queueThunks';
import { selectMemberDate } from '../plans/clock';
import { loadPlans } from '../plans/loadPlans';
import type { AppThunk } from '../types';

type OmitFromEach<Union, Key extends string> = Union extends unknown ? Omit<Union, Key> : never;

export type PlanChangeFields = OmitFromEach<PlanChange, 'id' | 'date' | 'changedAt'>;

/** Shows the change at once, from today on, and queues it. */
export function changePlan(fields: PlanChangeFields): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateLocalTime());
    const id = createUuid();
    const date = selectMemberDate(getState());
    // A day has one check-in, so a correction replaces the queued one.
    const key = fields.type === 'record_check_in' ? `check-in/${date}` : id;
    const change = { ...fields, id, date, changedAt: new Date().toISOString() };
    return dispatch(queueChange('planChangesByKey', key, change));
  };
}

export function sendPlanChanges(changes: PlanChange[]): AppThunk {
  return async (dispatch, _getState, { device, http }) => {
    const plan = await postPlanChanges(http, changes);
    if (plan) {
      await device.database.executeBatch(createPlanStatements(plan));
      await dispatch(loadPlans());
    }
  };
}
