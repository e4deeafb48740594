import {
  countStreak,
  formatCompletion,
  getDayNumber,
  getDaysOfWeek,
  isTickable,
} from './planProgress';

function createDay(date, doneCount = 10) {
  return { date, doneCount, totalCount: 10 };
}

test('the start date is day 1', () => {
  expect(getDayNumber('2027-01-10', '2027-01-10')).toBe(1);
});

test('a date before the start, after a flight west, is still day 1', () => {
  expect(getDayNumber('2027-01-10', '2027-01-09')).toBe(1);
});

test('week 4 has days 22 to 30', () => {
  expect(getDaysOfWeek(4)).toEqual([22, 23, 24, 25, 26, 27, 28, 29, 30]);
});

test('only today and yesterday can be ticked', () => {
  expect([3, 4, 5, 6].filter((day) => isTickable({ day }, 5))).toEqual([4, 5]);
});

test('completion reads 100% only when everything is done', () => {
  expect(formatCompletion({ doneCount: 269, totalCount: 270 })).toBe('99%');
});

describe('the streak', () => {
  test.each([
    [8, 1],
    [7, 0],
  ])('with %i of 10 tasks done is %i', (doneCount, expected) => {
    expect(countStreak([createDay('2027-01-10', doneCount)], '2027-01-10')).toBe(expected);
  });

  test('survives an unfinished today', () => {
    const days = [createDay('2027-01-08'), createDay('2027-01-09'), createDay('2027-01-10', 0)];

    expect(countStreak(days, '2027-01-10')).toBe(2);
  });

  test('ends at a missed day', () => {
    expect(countStreak([createDay('2027-01-08'), createDay('2027-01-10')], '2027-01-10')).toBe(1);
  });

  test('counts a date once when two plans share it', () => {
    expect(countStreak([createDay('2027-01-10'), createDay('2027-01-10')], '2027-01-10')).toBe(1);
  });
});
