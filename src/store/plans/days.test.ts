import { createPlan, createUser } from '../../../dev/fakeApi/samples';
import { createSignedInEnvironment, launchStore } from '../../../dev/testing/launch';
import { reopenAppAt, tickRoutines } from '../../../dev/testing/memberClock';
import { advanceClock, startFakeClock } from '../../../dev/testing/time';
import { changeSchedule } from '../reminders/thunks';
import {
  selectDayNumber,
  selectDayTotal,
  selectDueSlot,
  selectIsTaskDone,
  selectStreak,
  selectTasksOfDay,
} from './selectors';
import { buildPlan } from './thunks';
import { completeExercise, setTaskDone } from './tickThunks';

/** Day N of the plan is N January. */
async function launchAt(now, doneDayCount, planFields = {}) {
  const plan = { ...createPlan('2027-01-01', doneDayCount), ...planFields };
  const user = createUser({ isPremium: true });
  const environment = await createSignedInEnvironment({ user, plans: [plan] });
  startFakeClock(now);
  const store = await launchStore(environment);
  await advanceClock(1000);
  return { ...environment, environment, store, plan };
}

test('01:25 still belongs to the evening before', async () => {
  const { store } = await launchAt('2027-01-10T01:25:00Z', 8);

  expect(selectDayNumber(store.getState())).toBe(9);
  expect(selectDueSlot(store.getState())).toBe('night');
});

test("a night worker's night routine is due at 08:30, even offline", async () => {
  const { phone, store } = await launchAt('2027-01-10T08:30:00Z', 8);
  phone.setOnline(false);

  await store.dispatch(changeSchedule('dayStart', '16:00'));

  expect(selectDayNumber(store.getState())).toBe(9);
  expect(selectDueSlot(store.getState())).toBe('night');
});

test('a flight west before day 1 still shows day 1', async () => {
  const { store } = await launchAt('2026-12-31T12:00:00Z', 0);

  expect(selectDayNumber(store.getState())).toBe(1);
});

test('the night routine is the whole first day of a plan started in the evening', async () => {
  const { store } = await launchAt('2027-01-01T21:00:00Z', 0, { startedInEvening: true });

  await tickRoutines(store, '2027-01-01', ['night']);

  expect(selectStreak(store.getState())).toBe(1);
});

test("replacing the plan keeps the morning's ticks", async () => {
  const { store } = await launchAt('2027-01-09T08:00:00Z', 8);
  await tickRoutines(store, '2027-01-09', ['morning']);

  await store.dispatch(buildPlan('scan', true));

  expect(selectDayTotal(store.getState(), '2027-01-09')).toMatchObject({
    doneCount: 2,
    totalCount: 5,
  });
});

test('day 30 can be ticked after the next plan is built on day 31', async () => {
  const { store } = await launchAt('2027-01-31T08:00:00Z', 29);
  await store.dispatch(buildPlan('scan', true));

  await tickRoutines(store, '2027-01-30');

  expect(selectStreak(store.getState())).toBe(30);
});

describe('after day 30', () => {
  test('the streak waits on day 32 for day 31', async () => {
    const { store } = await launchAt('2027-02-01T08:00:00Z', 30);

    expect(selectStreak(store.getState())).toBe(30);
  });

  test('a week of checklists ticked offline reaches a second phone', async () => {
    const { api, phone, store } = await launchAt('2027-01-31T08:00:00Z', 30);
    phone.setOnline(false);
    for (const date of ['2027-01-31', ...[1, 2, 3, 4, 5, 6].map((day) => `2027-02-0${day}`)]) {
      await reopenAppAt(phone, date, '21:00');
      await tickRoutines(store, date);
    }
    phone.setOnline(true);
    await advanceClock(1000);

    const secondStore = await launchStore(await createSignedInEnvironment(api.state));
    await advanceClock(1000);

    expect(selectStreak(secondStore.getState())).toBe(37);
  });

  test('a step keeps its interval', async () => {
    const [step] = createPlan('2027-01-01').checklist;
    const checklist = [{ ...step, firstDay: 32, intervalDays: 3 }];
    const { store } = await launchAt('2027-01-31T08:00:00Z', 30, { checklist });

    const dueDays = [31, 32, 33, 34, 35].filter(
      (day) => selectTasksOfDay(store.getState(), day).length > 0,
    );

    expect(dueDays).toEqual([32, 35]);
  });
});

describe('yoga', () => {
  test('ticks the day on which it started', async () => {
    const { phone, store, plan } = await launchAt('2027-01-10T03:59:00Z', 8);
    await reopenAppAt(phone, '2027-01-10', '04:02');

    await store.dispatch(completeExercise('cheek-lift', '2027-01-09', 120));
    await advanceClock(1000);

    expect(plan.tasks.filter((task) => task.done && task.day > 8)).toMatchObject([{ day: 9 }]);
  });

  test('celebrates the day that it finishes', async () => {
    const { store } = await launchAt('2027-01-09T21:00:00Z', 8);
    await tickRoutines(store, '2027-01-09', ['morning', 'night']);

    await store.dispatch(completeExercise('cheek-lift', '2027-01-09', 120));

    expect(store.getState().toast.current).toMatchObject({ hasConfetti: true });
  });
});

test("a phone with a slow clock can untick another phone's tick", async () => {
  const { phone, store, plan } = await launchAt('2027-01-01T09:00:00Z', 0);
  Object.assign(plan.tasks[0], { done: true, changedAt: '2027-01-01T09:05:00Z' });
  await reopenAppAt(phone, '2027-01-01', '09:01');
  const [task] = selectTasksOfDay(store.getState(), 1);

  await store.dispatch(setTaskDone(task, false));
  await advanceClock(1000);

  expect(selectIsTaskDone(store.getState(), task.id)).toBe(false);
});
