import { createPlan, createUser } from '../../../dev/fakeApi/samples';
import { createSignedInEnvironment, launchStore } from '../../../dev/testing/launch';
import { tickRoutines } from '../../../dev/testing/memberClock';
import { advanceClock, startFakeClock } from '../../../dev/testing/time';
import { updateProfile } from '../session/profileThunks';
import { signOut } from '../session/thunks';
import { selectSchedule } from './selectors';
import { changeSchedule, switchReminder } from './thunks';

async function launchWithMorningReminder(state = {}) {
  const environment = await createSignedInEnvironment({
    user: createUser({ morningReminder: '07:30' }),
    plans: [createPlan('2027-03-20')],
    ...state,
  });
  const { phone } = environment;
  phone.timeZone = 'Europe/London';
  startFakeClock('2027-03-26T12:00:00Z');
  const store = await launchStore(environment);
  await advanceClock(1000);
  const getTimes = () =>
    phone.notifications.scheduled.map(({ timestamp }) => new Date(timestamp).toISOString());
  return { ...environment, store, getTimes };
}

test('reminders stay at their local time across a daylight saving change', async () => {
  const { getTimes } = await launchWithMorningReminder();

  expect(getTimes().slice(0, 2)).toEqual(['2027-03-27T07:30:00.000Z', '2027-03-28T06:30:00.000Z']);
});

test('reminders move with the time zone on return to the foreground', async () => {
  const { phone, getTimes } = await launchWithMorningReminder();

  phone.setAppState('background');
  phone.timeZone = 'Asia/Tokyo';
  phone.setAppState('active');
  await advanceClock(1000);

  expect(getTimes()[0]).toBe('2027-03-26T22:30:00.000Z');
});

test('changing the times replaces the schedule', async () => {
  const { store, getTimes } = await launchWithMorningReminder();

  await store.dispatch(updateProfile({ morningReminder: null, nightReminder: '21:00' }));
  await advanceClock(1000);

  expect(getTimes()[0]).toBe('2027-03-26T21:00:00.000Z');
});

test('signing out cancels the reminders', async () => {
  const { store, getTimes } = await launchWithMorningReminder();

  await store.dispatch(signOut());

  expect(getTimes()).toEqual([]);
});

test('a reminder that is switched off and on keeps its time', async () => {
  const { store } = await launchWithMorningReminder();
  await store.dispatch(changeSchedule('morningReminder', '06:15'));

  await store.dispatch(switchReminder('morningReminder', false));
  await advanceClock(1000);
  await store.dispatch(switchReminder('morningReminder', true));

  expect(selectSchedule(store.getState()).morningReminder).toBe('06:15');
});

test('a reminder switched off offline stops at once', async () => {
  const { phone, store, getTimes } = await launchWithMorningReminder();
  phone.setOnline(false);

  await store.dispatch(switchReminder('morningReminder', false));
  await advanceClock(1000);

  expect(getTimes()).toEqual([]);
});

test('a reminder switched off offline reaches the profile later', async () => {
  const { api, phone, store } = await launchWithMorningReminder();
  phone.setOnline(false);
  await store.dispatch(switchReminder('morningReminder', false));

  phone.setOnline(true);
  await advanceClock(1000);

  expect(api.state.user.morningReminder).toBeNull();
});

test('a routine that is done gets no reminder, also after midnight', async () => {
  const user = createUser({ nightReminder: '00:30' });
  const { store, getTimes } = await launchWithMorningReminder({ user });

  await tickRoutines(store, '2027-03-26', ['night']);

  expect(getTimes()[0]).toBe('2027-03-28T00:30:00.000Z');
});

test('a member without a plan gets no reminder', async () => {
  const { getTimes } = await launchWithMorningReminder({ plans: [] });

  expect(getTimes()).toEqual([]);
});

test('after day 30 a reminder names the checklist', async () => {
  const { phone } = await launchWithMorningReminder({ plans: [createPlan('2027-02-01')] });

  expect(phone.notifications.scheduled[0].body).toMatch(/daily checklist/);
});
