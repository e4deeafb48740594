import { getHourOfMemberDay, getMemberDate } from './memberDay';

test.each([
  ['2027-01-11T03:59:00Z', '04:00', '2027-01-10'],
  ['2027-01-11T04:00:00Z', '04:00', '2027-01-11'],
  ['2027-01-11T08:30:00Z', '16:30', '2027-01-10'],
  ['2027-01-11T00:00:00Z', '00:00', '2027-01-11'],
])('%s with a day start of %s belongs to %s', (instant, dayStart, expected) => {
  expect(getMemberDate(instant, 'UTC', dayStart)).toBe(expected);
});

test('the day starts by the wall clock when daylight saving begins', () => {
  expect(getMemberDate('2027-03-14T04:00:00-04:00', 'America/New_York', '04:00')).toBe(
    '2027-03-14',
  );
});

test("a night worker's 08:30 is late in their day", () => {
  expect(getHourOfMemberDay('08:30', '16:00')).toBe(16);
});
