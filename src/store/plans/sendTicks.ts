import { postTicks } from '../../services/api/plans';
import { readStoredDays, writeTickResults } from '../../services/database/plans';
import type { Tick } from '../../types/api';
import { toastShown } from '../toast/slice';
import type { AppThunk } from '../types';
import { storedDaysLoaded, taskStatesConfirmed } from './slice';

export function sendTicks(ticks: Tick[]): AppThunk {
  return async (dispatch, _getState, { device, http }) => {
    const results = await postTicks(http, ticks);
    const tasks = results.flatMap((result) => result.task ?? []);
    await writeTickResults(device.database, ticks, tasks);
    dispatch(taskStatesConfirmed(tasks));
    if (ticks.some((tick) => tick.checklistDay)) {
      dispatch(storedDaysLoaded(await readStoredDays(device.database)));
    }
    if (results.some((result) => result.status === 'refused')) {
      const message = "A tick wasn't saved, because its day or its plan had already ended.";
      dispatch(toastShown({ message, tone: 'error' }));
    }
  };
}
