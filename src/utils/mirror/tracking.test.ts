import { createFace, createReading, SMILING_FACE } from '../../../dev/testing/mirrorReadings';
import type { MirrorReading } from '../../device/cameraTypes';
import {
  endHold,
  getHeldMs,
  INITIAL_TRACKING,
  isHoldConfirmed,
  trackReading,
  type Tracking,
  type TrackingContext,
} from './tracking';

const INTERVAL_MS = 100;
const STEP_KEY = 1;
const RESTING = createReading(createFace());
const SMILING = createReading(SMILING_FACE);
const NO_FACE = createReading(null);

let tracking: Tracking;
let timeMs: number;

/** Sends `reading` now, and at each interval up to and including `durationMs` from now. */
function sendReadings(
  reading: MirrorReading,
  durationMs: number,
  overrides: Partial<TrackingContext> = {},
) {
  for (const endMs = timeMs + durationMs; timeMs <= endMs; timeMs += INTERVAL_MS) {
    const context = { timeMs, isRunning: true, stepKey: STEP_KEY, pose: 'smile' as const };
    tracking = trackReading(tracking, reading, { ...context, ...overrides });
  }
}

beforeEach(() => {
  tracking = INITIAL_TRACKING;
  timeMs = 0;
});

describe('the resting face', () => {
  test('ignores a blink', () => {
    sendReadings(createReading(createFace({ eyeOpenness: 0 })), 200, { isRunning: false });
    sendReadings(RESTING, 2000, { isRunning: false });
    expect(tracking.restingFace?.eyeOpenness).toBe(createFace().eyeOpenness);
  });

  test('is not taken during a step', () => {
    sendReadings(SMILING, 5000);
    expect(tracking.restingFace).toBeNull();
  });

  test('is not taken in dim light', () => {
    sendReadings(createReading(createFace(), 0.1), 5000, { isRunning: false });
    expect(tracking.restingFace).toBeNull();
  });
});

describe('a hold', () => {
  beforeEach(() => sendReadings(RESTING, 2000, { isRunning: false }));

  test('is confirmed while the pose lasts', () => {
    sendReadings(SMILING, 500);
    expect(isHoldConfirmed(tracking, STEP_KEY)).toBe(true);
  });

  test('is not confirmed by flickering readings', () => {
    for (let index = 0; index < 10; index++) {
      sendReadings(SMILING, 100);
      sendReadings(RESTING, 0);
    }
    expect(getHeldMs(tracking, STEP_KEY)).toBe(0);
  });

  test('survives one frame without a face', () => {
    sendReadings(SMILING, 1000);
    sendReadings(NO_FACE, 0);
    expect(isHoldConfirmed(tracking, STEP_KEY)).toBe(true);
  });

  test('ends with the pose', () => {
    sendReadings(SMILING, 1000);
    sendReadings(RESTING, 600);
    expect(isHoldConfirmed(tracking, STEP_KEY)).toBe(false);
  });

  test("adds to the step's earlier holds", () => {
    sendReadings(SMILING, 2000);
    sendReadings(RESTING, 1000);
    sendReadings(SMILING, 3000);
    expect(getHeldMs(tracking, STEP_KEY)).toBe(5000);
  });

  test('starts from zero in the next step', () => {
    sendReadings(SMILING, 2000);
    sendReadings(SMILING, 1000, { stepKey: STEP_KEY + 1 });
    expect(getHeldMs(tracking, STEP_KEY + 1)).toBe(1000);
  });

  test('is not counted during a pause', () => {
    sendReadings(SMILING, 2000, { isRunning: false });
    expect(getHeldMs(tracking, STEP_KEY)).toBe(0);
  });

  test('is not counted while the camera is stopped', () => {
    sendReadings(SMILING, 1000);
    tracking = endHold(tracking);
    timeMs += 60_000;
    sendReadings(SMILING, 1000);
    expect(getHeldMs(tracking, STEP_KEY)).toBe(2000);
  });
});
