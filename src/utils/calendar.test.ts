import {
  addCalendarDays,
  countDaysBetween,
  formatLocalTimestamp,
  getLocalDate,
  getTimestamp,
} from './calendar';

test.each([
  ['UTC', '2027-01-10T23:30:05.250+00:00'],
  ['Pacific/Auckland', '2027-01-11T12:30:05.250+13:00'],
  ['America/St_Johns', '2027-01-10T20:00:05.250-03:30'],
  ['Europe/Paris', '2027-01-11T00:30:05.250+01:00'],
])('a timestamp in %s carries its local time and offset', (timeZone, expected) => {
  expect(formatLocalTimestamp(Date.parse('2027-01-10T23:30:05.250Z'), timeZone)).toBe(expected);
});

test('the local date follows the time zone', () => {
  expect(getLocalDate('2027-01-10T05:00:00Z', 'Pacific/Honolulu')).toBe('2027-01-09');
});

test('a clock time keeps its meaning across a daylight saving change', () => {
  const timestamps = ['2027-03-13', '2027-03-14'].map((date) =>
    new Date(getTimestamp(date, '07:30', 'America/New_York')).toISOString(),
  );

  expect(timestamps).toEqual(['2027-03-13T12:30:00.000Z', '2027-03-14T11:30:00.000Z']);
});

test('adding days crosses a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('counting days crosses a year', () => {
  expect(countDaysBetween('2026-12-30', '2027-01-02')).toBe(3);
});
