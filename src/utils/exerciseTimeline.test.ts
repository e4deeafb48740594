import type { ExerciseStep } from './exercises';
import { createTimeline, findEntryAt, formatCountdown } from './exerciseTimeline';

const steps: ExerciseStep[] = [
  { text: 'Smile', seconds: 20, movement: 'smile' },
  { text: 'Rest', seconds: 10, movement: 'rest' },
];
const part = { title: 'Smile and rest', caution: null, steps, reps: 2 };
const timeline = createTimeline({ parts: [part] });

test.each([
  [0, 0, 0],
  [19_999, 0, 0],
  [20_000, 0, 1],
  [30_000, 1, 0],
  [59_999, 1, 1],
])('%i ms falls in repetition %i, step %i', (elapsedMs, repIndex, stepIndex) => {
  expect(findEntryAt(timeline, elapsedMs)).toMatchObject({ repIndex, stepIndex });
});

test('a part starts at its first step when the previous part ends', () => {
  const secondPart = { ...part, title: 'Finish' };
  const entry = findEntryAt(createTimeline({ parts: [part, secondPart] }), 60_000);
  expect(entry).toMatchObject({ part: secondPart, repIndex: 0, stepIndex: 0 });
});

test('no entry follows the last repetition', () => {
  expect(findEntryAt(timeline, 60_000)).toBeUndefined();
});

test.each([
  [1, '0:01'],
  [9_000, '0:09'],
  [59_001, '1:00'],
])('%i ms reads as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
