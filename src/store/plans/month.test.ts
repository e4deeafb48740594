import { createPlan } from '../../../dev/fakeApi/samples';
import { createSignedInEnvironment, launchStore } from '../../../dev/testing/launch';
import { advanceClock, startFakeClock } from '../../../dev/testing/time';
import { getTimestamp } from '../../utils/calendar';
import { getDateOfPlanDay, PLAN_DAYS } from '../../utils/planProgress';
import {
  selectDayNumber,
  selectIsPlanCompleted,
  selectStreak,
  selectTasksOfDay,
} from './selectors';
import { setTaskDone } from './tickThunks';

const START_DATE = '2027-03-01';
const MISSED_DAY = 4;
// The flight east across the date line repeats this date. US clocks change on day 14.
const FLIGHT_DAY = 9;

test('31 days with a missed day, a flight across the date line and a clock change', async () => {
  const plan = createPlan(START_DATE);
  const environment = await createSignedInEnvironment({ plans: [plan] });
  const { phone, api } = environment;
  phone.timeZone = 'Pacific/Auckland';
  startFakeClock('2027-02-28T19:00:00Z');
  const store = await launchStore(environment);

  async function openAppOn(day, clockTime) {
    phone.setAppState('background');
    jest.setSystemTime(getTimestamp(getDateOfPlanDay(START_DATE, day), clockTime, phone.timeZone));
    phone.setAppState('active');
    await advanceClock(1000);
    expect(selectDayNumber(store.getState())).toBe(day);
  }

  async function tickDay(day) {
    for (const task of selectTasksOfDay(store.getState(), day)) {
      await store.dispatch(setTaskDone(task, true));
    }
    await advanceClock(1000);
  }

  for (const day of PLAN_DAYS.slice(0, -1)) {
    await openAppOn(day, '23:30');
    if (day !== MISSED_DAY) {
      await tickDay(day);
    }
    if (day === FLIGHT_DAY) {
      phone.timeZone = 'America/Los_Angeles';
      await openAppOn(day, '14:00');
    }
    const expectedStreak = day <= MISSED_DAY ? Math.min(day, MISSED_DAY - 1) : day - MISSED_DAY;
    expect(selectStreak(store.getState())).toBe(expectedStreak);
  }
  await openAppOn(31, '00:10');
  await tickDay(30);

  expect(selectIsPlanCompleted(store.getState())).toBe(true);
  expect(selectStreak(store.getState())).toBe(30 - MISSED_DAY);
  expect(new Set(plan.tasks.filter((task) => !task.done).map((task) => task.day))).toEqual(
    new Set([MISSED_DAY]),
  );
  expect(api.state.user.timeZone).toBe('America/Los_Angeles');
});
