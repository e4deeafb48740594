import { postExerciseLogs, postTicks } from '../../services/api/plans';
import { createExerciseLogStatement } from '../../services/database/exerciseLogs';
import { writeTaskStates } from '../../services/database/plans';
import { readOutbox, writeOutbox } from '../../services/sync/outboxStorage';
import { loadExerciseLogs } from '../exerciseLogs/thunks';
import { toastShown } from '../toast/slice';
import type { AppThunk } from '../types';
import { exerciseLogsConfirmed, outboxLoaded, ticksConfirmed } from './slice';

const BATCH_SIZE = 100;

export function loadOutbox(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(outboxLoaded(await readOutbox(device.keyValueStorage)));
  };
}

/** Writes the store's outbox to disk. A failure is shown; the changes still sync from memory. */
export function persistOutbox(): AppThunk {
  return async (dispatch, getState, { device, locks }) => {
    const { outbox } = getState();
    try {
      await locks.outboxStorage(() => writeOutbox(device.keyValueStorage, outbox));
    } catch {
      const message = "Couldn't save on this phone. Free up some storage, or stay online.";
      dispatch(toastShown({ message, tone: 'error' }));
    }
  };
}

function pushTicks(): AppThunk {
  return async (dispatch, getState, { device, http }) => {
    const queuedTicks = Object.values(getState().outbox.ticksByTaskId);
    for (let start = 0; start < queuedTicks.length; start += BATCH_SIZE) {
      const sentTicks = queuedTicks.slice(start, start + BATCH_SIZE);
      const results = await postTicks(http, sentTicks);
      const tasks = results.flatMap((result) => result.task ?? []);
      await writeTaskStates(device.database, tasks);
      dispatch(ticksConfirmed({ sentTicks, tasks }));
      await dispatch(persistOutbox());
      if (results.some((result) => result.status === 'refused')) {
        const message = "A tick wasn't saved, because its day or its plan had already ended.";
        dispatch(toastShown({ message, tone: 'error' }));
      }
    }
  };
}

function pushExerciseLogs(): AppThunk {
  return async (dispatch, getState, { device, http }) => {
    const queuedLogs = getState().outbox.exerciseLogs;
    for (let start = 0; start < queuedLogs.length; start += BATCH_SIZE) {
      const sentLogs = queuedLogs.slice(start, start + BATCH_SIZE);
      const storedLogs = await postExerciseLogs(http, sentLogs);
      await device.database.executeBatch(storedLogs.map(createExerciseLogStatement));
      await dispatch(loadExerciseLogs());
      dispatch(exerciseLogsConfirmed(sentLogs.map((log) => log.id)));
      await dispatch(persistOutbox());
    }
  };
}

/** Sends the queued changes. Each leaves the outbox only after its result is in SQLite. */
export function pushOutbox(): AppThunk {
  return (dispatch, _getState, { locks }) =>
    locks.planSync(async () => {
      await dispatch(pushTicks());
      await dispatch(pushExerciseLogs());
    });
}
