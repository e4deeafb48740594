import type { CameraReading } from '../device/types';
import { checkReading, countForegroundFaces } from './captureChecks';

const FACE = { width: 0.45, yawDegrees: 0, pitchDegrees: 0 };
const READING: CameraReading = { faceCount: 1, largestFace: FACE, sceneBrightness: 0.7 };

test.each<[Partial<CameraReading>, string, boolean]>([
  [{}, 'ready', true],
  [{ faceCount: 0, largestFace: null }, 'noFace', false],
  [{ faceCount: 2 }, 'severalFaces', false],
  [{ sceneBrightness: 0.1 }, 'moreLight', true],
  [{ largestFace: { ...FACE, width: 0.15 } }, 'moveCloser', true],
  [{ largestFace: { ...FACE, width: 0.8 } }, 'moveBack', true],
  [{ largestFace: { ...FACE, yawDegrees: -25 } }, 'lookStraight', true],
  [{ largestFace: { ...FACE, pitchDegrees: 25 } }, 'lookStraight', true],
])('a reading with %j gives the hint %s, and hasOneFace is %s', (changes, hint, hasOneFace) => {
  expect(checkReading({ ...READING, ...changes })).toMatchObject({ hint, hasOneFace });
});

test.each([
  [[], 0],
  [[0.5], 1],
  [[0.08, 0.5], 1],
  [[0.35, 0.3], 2],
])('faces with the widths %j count as %i', (widths, expectedCount) => {
  expect(countForegroundFaces(widths)).toBe(expectedCount);
});
