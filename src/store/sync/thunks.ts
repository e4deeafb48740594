import { readDocument, writeDocument } from '../../services/database/documents';
import { pullExerciseLogs } from '../exerciseLogs/thunks';
import { pullChecklist, pullPlans } from '../plans/thunks';
import { pullScans } from '../scans/thunks';
import type { AppThunk } from '../types';
import { restoreStateChanged } from './slice';

export function loadRestoreState(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(restoreStateChanged((await readDocument(device.database, 'hasRestored')) ?? false));
  };
}

/** Downloads what Home, Plan and Progress show. */
export function pullHistory(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    await Promise.all([
      dispatch(pullScans()),
      dispatch(pullChecklist()),
      dispatch(pullPlans()),
      dispatch(pullExerciseLogs()),
    ]);
    await writeDocument(device.database, 'hasRestored', true);
    dispatch(restoreStateChanged(true));
  };
}
