import { readPlans } from '../../services/database/plans';
import { selectToday } from '../environment/slice';
import type { AppThunk } from '../types';
import { plansLoaded } from './slice';

export function loadPlans(): AppThunk {
  return async (dispatch, getState, { device }) => {
    dispatch(plansLoaded(await readPlans(device.database, selectToday(getState()))));
  };
}
