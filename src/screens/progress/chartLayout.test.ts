import { computeChartLayout } from './chartLayout';

const DAY_MS = 86_400_000;

function computeLayout(dayAndScorePairs) {
  const points = dayAndScorePairs.map(([day, score, analysisVersion]) => ({
    timestamp: day * DAY_MS,
    score,
    analysisVersion,
  }));
  return computeChartLayout(points, 300, (timestamp) => String(Math.floor(timestamp / DAY_MS)));
}

test('points are spaced by time, not by order', () => {
  const [first, second, third] = computeLayout([
    [0, 70],
    [1, 72],
    [10, 75],
  ]).markers;

  expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(0.1);
});

test('one scan gets one marker above one date', () => {
  const { markers, timeTicks } = computeLayout([[5, 81]]);

  expect(timeTicks).toEqual([{ label: '5', x: markers[0].x }]);
});

test('300 scans keep four dates, and a marker on the newest only', () => {
  const layout = computeLayout(Array.from({ length: 300 }, (_, day) => [day, 70 + (day % 7)]));

  expect(layout.timeTicks).toHaveLength(4);
  expect(layout.markers).toHaveLength(1);
});

test.each([
  [
    [80, 81],
    [80, 90, 100],
  ],
  [
    [100, 100],
    [80, 90, 100],
  ],
  [
    [0, 3],
    [0, 10, 20],
  ],
  [
    [42, 78],
    [40, 60, 80],
  ],
])('scores %j get the axis %j', (scores, expected) => {
  const { scoreTicks } = computeLayout(scores.map((score, day) => [day, score]));

  expect(scoreTicks.map((tick) => tick.score)).toEqual(expected);
});

test('no line joins scans of different analysis versions', () => {
  const { linePath } = computeLayout([
    [0, 70, 1],
    [7, 72, 1],
    [14, 60, 2],
    [21, 62, 2],
  ]);

  expect(linePath.match(/M/g)).toHaveLength(2);
});
