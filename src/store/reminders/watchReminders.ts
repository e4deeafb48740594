import type { Unsubscribe } from '../../device/types';
import { createReminderSchedule } from '../../services/reminders/schedule';
import { reportError } from '../../utils/reportError';
import { addAppListener, startListeners } from '../listeners';
import { toastShown } from '../toast/slice';
import type { AppThunk, RootState } from '../types';

const NO_REMINDERS = { morningReminder: null, nightReminder: null };

function getScheduleInputs({ session, environment }: RootState): string {
  const { morningReminder, nightReminder } = session.user ?? NO_REMINDERS;
  const { today, timeZone, isInForeground } = environment;
  return JSON.stringify([morningReminder, nightReminder, today, timeZone, isInForeground]);
}

function scheduleReminders(): AppThunk {
  return (dispatch, getState, { device, locks }) =>
    locks.reminders(async () => {
      const { session, environment } = getState();
      const times = session.user ?? NO_REMINDERS;
      try {
        await device.notifications.replaceAll(
          createReminderSchedule(times, Date.now(), environment.timeZone),
        );
      } catch (error) {
        reportError(error);
        dispatch(toastShown({ message: "Couldn't set your reminders.", tone: 'error' }));
      }
    });
}

/** Reschedules when the times, the date or the time zone change, and on each foreground. */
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
