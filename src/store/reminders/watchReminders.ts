import type { Unsubscribe } from '../../device/types';
import { createReminderSchedule, type DueRoutine } from '../../services/reminders/schedule';
import type { CalendarDate } from '../../utils/calendar';
import type { Slot } from '../../utils/dayTotals';
import { reportError } from '../../utils/reportError';
import { addAppListener, startListeners } from '../listeners';
import { selectMemberDate } from '../plans/clock';
import { selectIsTaskDone, selectPlan, selectRoutineTasks } from '../plans/selectors';
import { toastShown } from '../toast/slice';
import type { AppThunk, RootState } from '../types';
import { selectSchedule } from './selectors';

function selectDueRoutine(state: RootState, date: CalendarDate, slot: Slot): DueRoutine {
  const task = selectRoutineTasks(state, date, slot).find(({ id }) => !selectIsTaskDone(state, id));
  if (!task) {
    return null;
  }
  return task.isChecklist ? 'checklist' : 'plan';
}

function getScheduleInputs(state: RootState): string {
  const { timeZone, isInForeground } = state.environment;
  const today = selectMemberDate(state);
  return JSON.stringify([
    state.session.status,
    selectSchedule(state),
    selectPlan(state)?.id,
    selectDueRoutine(state, today, 'morning'),
    selectDueRoutine(state, today, 'night'),
    today,
    timeZone,
    isInForeground,
  ]);
}

function scheduleReminders(): AppThunk {
  return (dispatch, getState, { device, locks }) =>
    locks.reminders(async () => {
      const state = getState();
      try {
        await device.notifications.replaceAll(
          createReminderSchedule(
            selectSchedule(state),
            Date.now(),
            state.environment.timeZone,
            (date, slot) => selectDueRoutine(state, date, slot),
          ),
        );
      } catch (error) {
        reportError(error);
        dispatch(toastShown({ message: "Couldn't set your reminders.", tone: 'error' }));
      }
    });
}

/** Reschedules when the times, the plan, the day or its routines change, and on each foreground. */
export function watchReminders(): AppThunk<Unsubscribe> {
  return startListeners(
    addAppListener({
      predicate: (_action, state, previousState) =>
        state.session.status !== 'starting' &&
        state.environment.isInForeground &&
        getScheduleInputs(state) !== getScheduleInputs(previousState),
      effect: (_action, api) => api.dispatch(scheduleReminders()),
    }),
  );
}
