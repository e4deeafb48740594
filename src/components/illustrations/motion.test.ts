import { getHandPose, getIntensity, getStillPhase } from './motion';
import { MOVEMENTS, type Curve } from './movements';

const curve: Curve = [
  [100, 200],
  [90, 190],
  [80, 160],
];

test('an expression starts at rest, is held and is released', () => {
  expect(getIntensity(0, false)).toBe(0);
  expect(getIntensity(0.5, false)).toBe(1);
  expect(getIntensity(1, false)).toBe(0);
});

test('an alternating expression is held on each side in turn', () => {
  expect(getIntensity(0.25, true)).toBe(1);
  expect(getIntensity(0.75, true)).toBe(-1);
});

test('a glide runs from the start of its curve to the end', () => {
  const fingertips = [0, 1].map(
    (phase) => getHandPose({ kind: 'glide', curve, angle: 0 }, phase).fingertip,
  );

  expect(fingertips).toEqual([curve[0], curve[2]]);
});

test('the still picture of every gesture shows the hands', () => {
  const movementsWithFadedHands = Object.entries(MOVEMENTS).filter(
    ([, drawing]) =>
      drawing.gesture && getHandPose(drawing.gesture, getStillPhase(drawing)).opacity < 1,
  );

  expect(movementsWithFadedHands).toEqual([]);
});

test('the still picture of every expression shows it in full', () => {
  const movementsWithPartialExpression = Object.entries(MOVEMENTS).filter(
    ([, drawing]) =>
      drawing.expression && getIntensity(getStillPhase(drawing), drawing.alternates ?? false) < 1,
  );

  expect(movementsWithPartialExpression).toEqual([]);
});
