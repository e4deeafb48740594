/** Lives seeded random histories through the store, beside a count of the days that were kept. */
import { createPlan, createUser } from '../../../dev/fakeApi/samples';
import { createSignedInEnvironment, launchStore } from '../../../dev/testing/launch';
import { reopenAppAt, tickRoutines } from '../../../dev/testing/memberClock';
import { createRandomGenerator } from '../../../dev/testing/random';
import { advanceClock, startFakeClock } from '../../../dev/testing/time';
import { addCalendarDays } from '../../utils/calendar';
import { addClockMinutes } from '../../utils/memberDay';
import { selectStreakDetails } from './selectors';
import { buildPlan } from './thunks';

const START_DATE = '2027-03-01';
const DAY_COUNT = 36;
const DAY_STARTS = ['00:00', '04:00', '16:30'];
// A flight from one of the first to one of the second skips a date. US clocks change on 14 March.
const WESTERN_ZONES = ['America/Los_Angeles', 'Pacific/Honolulu'];
const EASTERN_ZONES = ['Australia/Sydney', 'Pacific/Auckland'];

test.each([1, 2, 3])('history %i keeps every day that was earned', async (seed) => {
  const getRandom = createRandomGenerator(seed);
  const pickOne = (options) => options[Math.floor(getRandom() * options.length)];
  const dayStart = DAY_STARTS[seed % DAY_STARTS.length];
  const environment = await createSignedInEnvironment({
    user: createUser({ dayStart, isPremium: true }),
    plans: [createPlan(START_DATE)],
  });
  const { phone } = environment;
  phone.timeZone = pickOne(WESTERN_ZONES);
  startFakeClock(`${START_DATE}T00:00:00Z`);
  let store = await launchStore(environment);
  await advanceClock(1000);

  function openAppAfter(date, hourCount) {
    const clockTime = addClockMinutes(dayStart, hourCount * 60);
    return reopenAppAt(phone, addCalendarDays(date, clockTime < dayStart ? 1 : 0), clockTime);
  }

  const expected = { current: 0, best: 0 };
  for (let index = 0; index < DAY_COUNT; index += 1) {
    if (expected.current > 0 && getRandom() < 0.12) {
      const isEastbound = WESTERN_ZONES.includes(phone.timeZone);
      phone.timeZone = pickOne(isEastbound ? EASTERN_ZONES : WESTERN_ZONES);
      index += isEastbound ? 1 : 0;
    } else if (expected.current > 0 && getRandom() < 0.06) {
      await openAppAfter(addCalendarDays(START_DATE, index), 2);
      await tickRoutines(store, addCalendarDays(START_DATE, index), ['morning']);
      expected.current = 0;
      index += 1;
    }
    const date = addCalendarDays(START_DATE, index);
    await openAppAfter(date, 2);
    await tickRoutines(store, date, ['morning']);
    if (getRandom() < 0.04) {
      phone.setOnline(true);
      await advanceClock(1000);
      await store.dispatch(buildPlan('scan', true));
    }
    phone.setOnline(getRandom() < 0.6);
    await openAppAfter(date, pickOne([15, 21, 23]));
    await tickRoutines(store, date, ['anytime', 'night']);
    if (getRandom() < 0.15) {
      store.stop();
      store = await launchStore(environment);
    }
    expected.current += 1;
    expected.best = Math.max(expected.best, expected.current);

    // A missed yesterday can still be saved, so the streak before it still shows.
    const { current, atRiskCount } = selectStreakDetails(store.getState());
    expect(current - atRiskCount).toBe(expected.current);
  }

  await openAppAfter(addCalendarDays(START_DATE, DAY_COUNT + 5), 2);
  expect(selectStreakDetails(store.getState()).best).toBe(expected.best);
});
