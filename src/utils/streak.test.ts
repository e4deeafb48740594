import { createRandomGenerator } from '../../dev/testing/random';
import { addCalendarDays } from './calendar';
import { calculateStreak, countTicksToOnTrack } from './streak';

const LOS_ANGELES = -480;
const SYDNEY = 660;

function getDate(day) {
  return addCalendarDays('2026-12-31', day);
}

function createDays(days, utcOffset = 0, doneCount = 10) {
  return days.map((day) => ({
    date: getDate(day),
    doneCount,
    totalCount: 10,
    utcOffsets: [utcOffset],
  }));
}

test.each([
  [8, 1],
  [7, 0],
])('with %i of 10 tasks done the streak is %i', (doneCount, expected) => {
  expect(calculateStreak(createDays([1], 0, doneCount), getDate(1), 0).current).toBe(expected);
});

test('an unfinished today puts nothing at risk', () => {
  expect(calculateStreak(createDays([1, 2]), getDate(3), 0)).toEqual({
    current: 2,
    best: 2,
    atRiskCount: 0,
  });
});

test('an unfinished yesterday keeps the streak, at risk', () => {
  expect(calculateStreak(createDays([1, 2, 4]), getDate(4), 0)).toMatchObject({
    current: 3,
    atRiskCount: 2,
  });
});

test('a missed day that can no longer be ticked ends the streak and keeps the best', () => {
  expect(calculateStreak(createDays([1, 2, 4]), getDate(5), 0)).toMatchObject({
    current: 1,
    best: 2,
  });
});

describe('after a flight from Los Angeles on day 2 that lands in Sydney on day 4', () => {
  const daysBefore = createDays([1, 2], LOS_ANGELES);

  test('day 3 needs no catching up', () => {
    expect(calculateStreak(daysBefore, getDate(4), SYDNEY).atRiskCount).toBe(0);
  });

  test('the streak continues for good', () => {
    const days = [...daysBefore, ...createDays([4, 5, 6], SYDNEY)];

    expect(calculateStreak(days, getDate(6), SYDNEY).current).toBe(5);
  });

  test('missing day 4 as well ends it', () => {
    const days = [...daysBefore, ...createDays([5, 6], SYDNEY)];

    expect(calculateStreak(days, getDate(6), SYDNEY).current).toBe(2);
  });
});

test('a flight west excuses no date', () => {
  const days = [...createDays([1, 2], SYDNEY), ...createDays([4, 5], LOS_ANGELES)];

  expect(calculateStreak(days, getDate(5), LOS_ANGELES).current).toBe(2);
});

test('a finished day that a flight west dates tomorrow still counts', () => {
  expect(calculateStreak(createDays([1, 2], SYDNEY), getDate(1), LOS_ANGELES).current).toBe(2);
});

test('5 of 9 tasks is 3 ticks short', () => {
  expect(countTicksToOnTrack({ doneCount: 5, totalCount: 9 })).toBe(3);
});

/** Walks back from `today` one date at a time, as the rule is worded. */
function countByWalkingBack(onTrackDays, skippedDays, today) {
  let count = 0;
  for (let day = today; day >= 1; day -= 1) {
    if (onTrackDays.has(day)) {
      count += 1;
    } else if (day < today - 1 && !skippedDays.has(day)) {
      break;
    }
  }
  return count;
}

test('random histories with flights agree with the wording of the rule', () => {
  const getRandom = createRandomGenerator(1);
  for (let historyIndex = 0; historyIndex < 300; historyIndex += 1) {
    const [days, onTrackDays, skippedDays] = [[], new Set(), new Set()];
    let utcOffset = LOS_ANGELES;
    let today = 0;
    while (today < 40) {
      today += 1;
      const isFlying = onTrackDays.has(today - 1) && getRandom() < 0.1;
      if (isFlying && utcOffset === LOS_ANGELES) {
        skippedDays.add(today);
        today += 1;
      }
      utcOffset = isFlying ? LOS_ANGELES + SYDNEY - utcOffset : utcOffset;
      const doneCount = getRandom() < 0.85 ? 8 : 7;
      days.unshift(...createDays([today], utcOffset, doneCount));
      if (doneCount === 8) {
        onTrackDays.add(today);
      }
    }

    expect(calculateStreak(days, getDate(today), utcOffset).current).toBe(
      countByWalkingBack(onTrackDays, skippedDays, today),
    );
  }
});
