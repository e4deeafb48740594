import { createPlan } from '../../dev/fakeApi/samplePlan';
import { getStinging, listPatchTestQuestions } from './planPrompts';

function getStingingOnDay10(...days: number[]) {
  const checkIns = days.map((day) => ({
    date: `2027-03-${String(day).padStart(2, '0')}`,
    feeling: 'stinging' as const,
  }));
  return getStinging(checkIns, '2027-03-10');
}

test.each([
  [10, 3],
  [8, 1],
])('stinging on day %i leaves %i days of basics on day 10', (day, expected) => {
  expect(getStingingOnDay10(day).remainingDayCount).toBe(expected);
});

test('the basics end after three days', () => {
  expect(getStingingOnDay10(7)).toBeNull();
});

test.each([
  [[9, 10], false],
  [[8, 10], true],
  [[1, 10], false],
])('stinging on days %j lasts: %s', (days, expected) => {
  expect(getStingingOnDay10(...days).isLasting).toBe(expected);
});

test.each([
  [false, 0, []],
  [false, 6, []],
  [false, 7, [true]],
  [true, 0, [false]],
  [true, 1, []],
])('on the shelf: %s, with %i ticks, asks as tested: %j', (isOnShelf, tickCount, expected) => {
  const plan = createPlan('2027-03-01', tickCount);
  plan.patchTests = [
    { stepId: 'protect', name: 'it', productType: null, isOnShelf, requiredCount: 7 },
  ];
  const isDone = (taskId: string) => plan.tasks.find(({ id }) => id === taskId).done;

  expect(listPatchTestQuestions(plan, isDone).map(({ isTested }) => isTested)).toEqual(expected);
});
