import { fetchExerciseLogs, postExerciseLogs } from '../../services/api/plans';
import { createDocumentStatement, readDocument } from '../../services/database/documents';
import { createExerciseLogStatement, readExerciseLogs } from '../../services/database/exerciseLogs';
import type { ExerciseLog } from '../../types/api';
import type { AppThunk } from '../types';
import { exerciseLogsLoaded } from './slice';

export function loadExerciseLogs(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(exerciseLogsLoaded(await readExerciseLogs(device.database)));
  };
}

export function sendExerciseLogs(logs: ExerciseLog[]): AppThunk {
  return async (dispatch, _getState, { device, http }) => {
    const storedLogs = await postExerciseLogs(http, logs);
    await device.database.executeBatch(storedLogs.map(createExerciseLogStatement));
    await dispatch(loadExerciseLogs());
  };
}

export function pullExerciseLogs(): AppThunk {
  return async (dispatch, _getState, { device, http }) => {
    const newestKnownId = await readDocument(device.database, 'newestExerciseLogId');
    const logs = await fetchExerciseLogs(http, newestKnownId);
    if (logs[0]) {
      await device.database.executeBatch([
        ...logs.map(createExerciseLogStatement),
        createDocumentStatement('newestExerciseLogId', logs[0].id),
      ]);
      await dispatch(loadExerciseLogs());
    }
  };
}
