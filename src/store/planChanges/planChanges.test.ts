import { createPlan } from '../../../dev/fakeApi/samples';
import { createSignedInEnvironment, launchStore } from '../../../dev/testing/launch';
import { tickRoutines } from '../../../dev/testing/memberClock';
import { advanceClock, startFakeClock } from '../../../dev/testing/time';
import { selectUnsyncedChangeCount } from '../outbox/slice';
import { selectDayTotal, selectTasksOfDate } from '../plans/selectors';
import { updateProfile } from '../session/profileThunks';
import { selectIsReturning, selectTodayFeeling } from './selectors';
import { changePlan } from './thunks';

const TODAY = '2027-03-10';
const ADD_FLOSS = { type: 'add_custom_step', slot: 'night', title: 'Floss' } as const;

async function launchOnDay10(doneDayCount = 9) {
  const environment = await createSignedInEnvironment({
    plans: [createPlan('2027-03-01', doneDayCount)],
  });
  startFakeClock(`${TODAY}T09:00:00Z`);
  const store = await launchStore(environment);
  await advanceClock(1000);
  return { ...environment, environment, store };
}

function listTitles(store) {
  return selectTasksOfDate(store.getState(), TODAY).map((task) => task.title);
}

test('a step added offline survives a restart', async () => {
  const { environment, phone, store } = await launchOnDay10();
  phone.setOnline(false);
  await store.dispatch(changePlan(ADD_FLOSS));
  store.stop();

  expect(listTitles(await launchStore(environment))).toContain('Floss');
});

test('a step added and ticked offline is stored with its tick', async () => {
  const { phone, store } = await launchOnDay10();
  phone.setOnline(false);
  await store.dispatch(changePlan(ADD_FLOSS));
  await tickRoutines(store, TODAY);

  phone.setOnline(true);
  await advanceClock(2000);

  expect(selectUnsyncedChangeCount(store.getState())).toBe(0);
  expect(selectDayTotal(store.getState(), TODAY)).toMatchObject({ doneCount: 6, totalCount: 6 });
});

test('a corrected check-in replaces the queued one', async () => {
  const { phone, store } = await launchOnDay10();
  phone.setOnline(false);

  await store.dispatch(changePlan({ type: 'record_check_in', feeling: 'stinging' }));
  await store.dispatch(changePlan({ type: 'record_check_in', feeling: 'calm' }));

  expect(selectTodayFeeling(store.getState())).toBe('calm');
  expect(selectUnsyncedChangeCount(store.getState())).toBe(1);
});

test('a profile change downloads the adjusted plan', async () => {
  const { api, store } = await launchOnDay10();
  api.state.plans[0].tasks.forEach((task) => (task.title = 'Adjusted'));

  await store.dispatch(updateProfile({ isPregnant: true }));
  await advanceClock(1000);

  expect(listTitles(store)).toContain('Adjusted');
});

test.each([
  [6, true],
  [7, false],
])('on day 10, a last tick on day %i means a welcome back: %s', async (day, expected) => {
  const { store } = await launchOnDay10(day);

  expect(selectIsReturning(store.getState())).toBe(expected);
});
