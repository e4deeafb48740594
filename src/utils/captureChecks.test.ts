import { createConditions } from '../../dev/fakeApi/samples';
import { createCameraFace, createCameraReading } from '../../dev/testing/cameraReadings';
import { checkReading, countForegroundFaces } from './captureChecks';

function checkFace(overrides, context = {}) {
  return checkReading(createCameraReading({ largestFace: createCameraFace(overrides) }), context);
}

test.each([
  [{}, 'ready', true],
  [{ faceCount: 0, largestFace: null }, 'noFace', false],
  [{ faceCount: 2 }, 'severalFaces', false],
  [{ sceneBrightness: 0.1 }, 'moreLight', true],
])('a reading with %j gives the hint %s, and hasOneFace is %s', (changes, hint, hasOneFace) => {
  expect(checkReading(createCameraReading(changes))).toMatchObject({ hint, hasOneFace });
});

test.each([
  [{ width: 0.15 }, 'moveCloser'],
  [{ width: 0.8 }, 'moveBack'],
  [{ yawDegrees: -25 }, 'lookStraight'],
  [{ pitchDegrees: 25 }, 'lookStraight'],
  [{ rollDegrees: -15 }, 'levelHead'],
  [{ cheekLevels: [0.7, 0.35] }, 'evenLight'],
  [{ cheekLevels: [0.12, 0.24] }, 'evenLight'],
  [{ smileProbability: 0.95 }, 'relaxFace'],
])('a face with %j gives the hint %s and leaves the shutter enabled', (changes, hint) => {
  expect(checkFace(changes)).toMatchObject({ hint, hasOneFace: true });
});

test('deep skin in a bright room gets no hint about light', () => {
  expect(checkFace({ cheekLevels: [0.14, 0.16] }).hint).toBe('ready');
});

test('a face that moved since the previous reading is asked to hold still', () => {
  const previousFace = createCameraFace({ centre: { x: 0.42, y: 0.6 } });

  expect(checkFace({}, { previousFace }).hint).toBe('holdStill');
});

test.each([
  [{}, 'ready'],
  [{ faceWidth: 0.62 }, 'matchCloser'],
  [{ faceWidth: 0.3 }, 'matchFurther'],
  [{ brightness: 0.95 }, 'matchBrighter'],
  [{ brightness: 0.3 }, 'matchDimmer'],
])('a last photo with %j gives the hint %s', (conditions, hint) => {
  expect(checkFace({}, { lastPhoto: createConditions(conditions) }).hint).toBe(hint);
});

test('a last photo from too close is not matched past the distance limit', () => {
  const lastPhoto = createConditions({ faceWidth: 0.95 });

  expect(checkFace({ width: 0.6 }, { lastPhoto }).hint).toBe('ready');
});

test.each([
  [[], 0],
  [[0.5], 1],
  [[0.08, 0.5], 1],
  [[0.35, 0.3], 2],
])('faces with the widths %j count as %i', (widths, expectedCount) => {
  expect(countForegroundFaces(widths)).toBe(expectedCount);
});
