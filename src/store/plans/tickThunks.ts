import { v4 as createUuid } from 'uuid';

import type { Task } from '../../types/api';
import { formatLocalTimestamp } from '../../utils/calendar';
import { isTickable } from '../../utils/planProgress';
import { selectTimeZone } from '../environment/slice';
import { updateLocalTime } from '../environment/thunks';
import { queueChange } from '../outbox/queueThunks';
import { toastShown } from '../toast/slice';
import type { AppThunk } from '../types';
import { selectDayNumber, selectDoneCount, selectIsTaskDone, selectTasksOfDay } from './selectors';

/** Shows the change at once, and queues it. Only today's and yesterday's tasks can change. */
export function setTaskDone(task: Task, done: boolean): AppThunk {
  return async (dispatch, getState) => {
    dispatch(updateLocalTime());
    if (isTickable(task, selectDayNumber(getState()))) {
      const changedAt = formatLocalTimestamp(Date.now(), selectTimeZone(getState()));
      const tick = { changeId: createUuid(), taskId: task.id, done, changedAt };
      await dispatch(queueChange('ticksByTaskId', task.id, tick));
    }
  };
}

/** Handles a press on a task, with its haptic cue, and celebrates a finished day. */
export function toggleTask(task: Task): AppThunk {
  return async (dispatch, getState, { device }) => {
    const saving = dispatch(setTaskDone(task, !selectIsTaskDone(getState(), task.id)));
    const dayTasks = selectTasksOfDay(getState(), task.day);
    if (selectDoneCount(getState(), dayTasks) === dayTasks.length) {
      device.haptics.playSuccess();
      const message = `Day ${task.day} complete. Lovely work!`;
      dispatch(toastShown({ message, tone: 'success', hasConfetti: true }));
    } else {
      device.haptics.playLight();
    }
    await saving;
  };
}

/** Logs the exercise and ticks today's yoga task. */
export function completeExercise(exerciseId: string, practisedSeconds: number): AppThunk {
  return async (dispatch, getState) => {
    dispatch(updateLocalTime());
    const log = {
      id: createUuid(),
      exerciseId,
      practisedSeconds,
      completedAt: new Date().toISOString(),
    };
    const saving = dispatch(queueChange('exerciseLogsById', log.id, log));
    const state = getState();
    const todayTasks = selectTasksOfDay(state, selectDayNumber(state));
    const yogaTask = todayTasks.find((task) => task.kind === 'yoga');
    if (yogaTask && !selectIsTaskDone(state, yogaTask.id)) {
      await dispatch(setTaskDone(yogaTask, true));
    }
    await saving;
  };
}
