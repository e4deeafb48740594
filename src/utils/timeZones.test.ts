import { resolveTimeZone } from './timeZones';

const JANUARY = Date.parse('2027-01-10T12:00:00Z');

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Europe/London', 'Europe/London'],
  ['Asia/Calcutta', 'Asia/Calcutta'],
  ['GMT-06:00', 'Etc/GMT+6'],
  ['UTC+8', 'Etc/GMT-8'],
  ['GMT+00:00', 'UTC'],
  ['+05:30', 'Asia/Kolkata'],
  ['-0330', 'America/St_Johns'],
  ['GMT+02:10', 'Etc/GMT-2'],
])('the reported zone %s is used as %s', (reportedName, expected) => {
  expect(resolveTimeZone(reportedName, JANUARY)).toBe(expected);
});

test.each(['Asia/Hanoi', 'Etc/Unknown', 'JST', 'Factory', ''])(
  'the unsupported name "%s" gives the UTC offset of the phone',
  (reportedName) => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-420);

    expect(resolveTimeZone(reportedName, JANUARY)).toBe('Etc/GMT-7');
  },
);
