import { createScan } from '../../dev/fakeApi/samples';
import { getScoreChange } from './scoreChange';

const changeThresholds = { skinClarity: 6, jawline: 6, symmetry: 8, potentialScore: 4 };

test.each([
  [75, 'same'],
  [76, 'up'],
  [65, 'same'],
  [64, 'down'],
])('a jawline going from 70 to %i, with a threshold of 6, is "%s"', (jawline, expected) => {
  const [before, after] = [70, jawline].map((score) =>
    createScan({ jawline: score, changeThresholds }),
  );

  expect(getScoreChange(before, after, 'jawline').direction).toBe(expected);
});
