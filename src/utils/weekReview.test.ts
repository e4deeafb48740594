import { chooseNextStep, countFeelings, describeFeelings } from './weekReview';

const NO_FEELINGS = { calm: 0, dry: 0, stinging: 0, spotty: 0 };
const GOOD_WEEK = {
  onTrackDayCount: 6,
  dayCount: 7,
  feelingCounts: NO_FEELINGS,
  isScanDue: true,
  nextFocus: 'Calm and hydrate',
};

test("only the week's check-ins are described, the most frequent first", () => {
  const checkIns = ['stinging', 'dry', 'calm', 'calm'].map((feeling, index) => ({
    date: `2027-01-0${index + 1}`,
    feeling,
  }));

  const counts = countFeelings(checkIns, ['2027-01-02', '2027-01-03', '2027-01-04']);

  expect(describeFeelings(counts)).toBe('It felt calm on 2 days, dry on 1 day.');
});

test.each([
  ['Let the stinging settle', { feelingCounts: { ...NO_FEELINGS, stinging: 2 } }],
  ['Make it easy to start', { onTrackDayCount: 0 }],
  ['Take a new scan', {}],
  ['Keep going as you are', { isScanDue: false }],
])('the next step is "%s" for %j', (expected, facts) => {
  expect(chooseNextStep({ ...GOOD_WEEK, ...facts }).title).toBe(expected);
});
