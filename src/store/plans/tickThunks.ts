import { v4 as createUuid } from 'uuid';

import type { Tick } from '../../types/api';
import { formatLocalTimestamp, type CalendarDate } from '../../utils/calendar';
import { isComplete, isTickable } from '../../utils/planProgress';
import type { DatedTask } from '../../utils/routines';
import { selectTimeZone } from '../environment/slice';
import { updateLocalTime } from '../environment/thunks';
import { queueChange } from '../outbox/queueThunks';
import { toastShown } from '../toast/slice';
import type { AppThunk, RootState } from '../types';
import { selectMemberDate } from './clock';
import { selectDayTotal, selectIsTaskDone, selectTasksOfDate, selectTickState } from './selectors';

function createTick(state: RootState, task: DatedTask, done: boolean): Tick {
  // The latest change wins, so a slow clock must still stamp this one after the last.
  const timestamp = Math.max(Date.now(), (selectTickState(state, task.id).changedAt ?? 0) + 1);
  const changedAt = formatLocalTimestamp(timestamp, selectTimeZone(state));
  const tick = { changeId: createUuid(), taskId: task.id, done, changedAt };
  if (!task.isChecklist) {
    return tick;
  }
  const tasks = selectTasksOfDate(state, task.date)
    .filter(({ isChecklist }) => isChecklist)
    .map(({ id, slot }) => ({ id, slot }));
  return { ...tick, checklistDay: { date: task.date, tasks } };
}

/**
 * Shows the change at once, queues it, and celebrates the day that it finishes. Only today's and
 * yesterday's tasks can change.
 */
export function setTaskDone(task: DatedTask, done: boolean): AppThunk {
  return async (dispatch, getState) => {
    dispatch(updateLocalTime());
    if (!isTickable(task.date, selectMemberDate(getState()))) {
      return;
    }
    const wasComplete = isComplete(selectDayTotal(getState(), task.date));
    const tick = createTick(getState(), task, done);
    const saving = dispatch(queueChange('ticksByTaskId', task.id, tick));
    if (done && !wasComplete && isComplete(selectDayTotal(getState(), task.date))) {
      const name = task.isChecklist ? 'Checklist' : `Day ${task.day}`;
      const message = `${name} complete. Lovely work!`;
      dispatch(toastShown({ message, tone: 'success', hasConfetti: true }));
    }
    await saving;
  };
}

/** Handles a press on a task, with its haptic cue. */
export function toggleTask(task: DatedTask): AppThunk {
  return async (dispatch, getState, { device }) => {
    const done = !selectIsTaskDone(getState(), task.id);
    const saving = dispatch(setTaskDone(task, done));
    if (done && isComplete(selectDayTotal(getState(), task.date))) {
      device.haptics.playSuccess();
    } else {
      device.haptics.playLight();
    }
    await saving;
  };
}

/** Logs the exercise, and ticks the yoga task of the member's date on which it started. */
export function completeExercise(
  exerciseId: string,
  startedOn: CalendarDate,
  practisedSeconds: number,
): AppThunk {
  return async (dispatch, getState) => {
    const log = {
      id: createUuid(),
      exerciseId,
      practisedSeconds,
      completedAt: new Date().toISOString(),
    };
    const saving = dispatch(queueChange('exerciseLogsById', log.id, log));
    const yogaTask = selectTasksOfDate(getState(), startedOn).find(({ kind }) => kind === 'yoga');
    if (yogaTask && !selectIsTaskDone(getState(), yogaTask.id)) {
      await dispatch(setTaskDone(yogaTask, true));
    }
    await saving;
  };
}
