import { createUser } from '../../../dev/fakeApi/samples';
import { createSignedInEnvironment, launchStore } from '../../../dev/testing/launch';
import { advanceClock, startFakeClock } from '../../../dev/testing/time';
import { updateProfile } from '../session/profileThunks';
import { signOut } from '../session/thunks';

async function launchWithMorningReminder() {
  const environment = await createSignedInEnvironment({
    user: createUser({ morningReminder: '07:30' }),
  });
  const { phone } = environment;
  phone.timeZone = 'Europe/London';
  startFakeClock('2027-03-26T12:00:00Z');
  const store = await launchStore(environment);
  await advanceClock(1000);
  const getTimes = () =>
    phone.notifications.scheduled.map(({ timestamp }) => new Date(timestamp).toISOString());
  return { phone, store, getTimes };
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
