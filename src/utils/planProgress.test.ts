import { getDayNumber, getDaysOfWeek, getPercentage, isTickable } from './planProgress';

test('the start date is day 1', () => {
  expect(getDayNumber('2027-01-10', '2027-01-10')).toBe(1);
});

test('week 4 has days 22 to 30', () => {
  expect(getDaysOfWeek(4)).toEqual([22, 23, 24, 25, 26, 27, 28, 29, 30]);
});

test('only today and yesterday can be ticked', () => {
  const dates = ['2027-01-03', '2027-01-04', '2027-01-05', '2027-01-06'];

  expect(dates.filter((date) => isTickable(date, '2027-01-05'))).toEqual(dates.slice(1, 3));
});

test('completion reads 100% only when everything is done', () => {
  expect(getPercentage({ doneCount: 269, totalCount: 270 })).toBe(99);
});
