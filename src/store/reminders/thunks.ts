import {
  getDefaultReminderTime,
  REMINDER_NAMES,
  type ReminderName,
  type Schedule,
} from '../../services/reminders/schedule';
import {
  readLastReminderTime,
  readPromptAnswered,
  writeLastReminderTime,
  writePromptAnswered,
} from '../../services/reminders/storage';
import { queueChange } from '../outbox/queueThunks';
import { updateProfile } from '../session/profileThunks';
import type { AppThunk } from '../types';
import { selectSchedule } from './selectors';

/** Applies at once, and reaches the profile with the next sync. */
export function changeSchedule<Field extends keyof Schedule>(
  field: Field,
  time: Schedule[Field],
): AppThunk {
  return queueChange('scheduleByField', field, { [field]: time });
}

export function sendScheduleChanges(changes: Partial<Schedule>[]): AppThunk {
  return async (dispatch) => {
    await dispatch(updateProfile(Object.assign({}, ...changes)));
  };
}

/** A reminder comes back on at the time that it had when this phone switched it off. */
export function switchReminder(name: ReminderName, isOn: boolean): AppThunk {
  return async (dispatch, getState, { device: { keyValueStorage } }) => {
    const { dayStart, [name]: time } = selectSchedule(getState());
    await writePromptAnswered(keyValueStorage);
    if (isOn && time === null) {
      const lastTime = await readLastReminderTime(keyValueStorage, name);
      await dispatch(changeSchedule(name, lastTime ?? getDefaultReminderTime(name, dayStart)));
    } else if (!isOn && time !== null) {
      await dispatch(changeSchedule(name, null));
      await writeLastReminderTime(keyValueStorage, name, time);
    }
  };
}

export function switchAllReminders(isOn: boolean): AppThunk {
  return async (dispatch) => {
    await Promise.all(REMINDER_NAMES.map((name) => dispatch(switchReminder(name, isOn))));
  };
}

/** Reminders that already work here are an answer, even if they are switched off later. */
export function checkIsPromptAnswered(hasReminder: boolean): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { device }) => {
    if (hasReminder && (await device.notifications.permission.check()) === 'granted') {
      await writePromptAnswered(device.keyValueStorage);
    }
    return readPromptAnswered(device.keyValueStorage);
  };
}
