import { selectTasksOfDate } from '../../src/store/plans/selectors';
import { setTaskDone } from '../../src/store/plans/tickThunks';
import { getTimestamp, type CalendarDate } from '../../src/utils/calendar';
import type { Slot } from '../../src/utils/dayTotals';
import { SLOTS } from '../../src/utils/routines';
import type { launchStore } from './launch';
import type { TestPhone } from './TestPhone';
import { advanceClock } from './time';

type LaunchedStore = Awaited<ReturnType<typeof launchStore>>;

/** Returns to the app at a local time of the phone, and lets it sync. */
export async function reopenAppAt(phone: TestPhone, date: CalendarDate, clockTime: string) {
  phone.setAppState('background');
  jest.setSystemTime(getTimestamp(date, clockTime, phone.timeZone));
  phone.setAppState('active');
  await advanceClock(1000);
}

/** Ticks the routines of `date` that are in `slots`, and lets the ticks sync. */
export async function tickRoutines(
  store: LaunchedStore,
  date: CalendarDate,
  slots: Slot[] = SLOTS,
) {
  for (const task of selectTasksOfDate(store.getState(), date)) {
    if (slots.includes(task.slot)) {
      await store.dispatch(setTaskDone(task, true));
    }
  }
  await advanceClock(1000);
}
