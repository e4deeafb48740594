import type { FaceReading, MirrorReading } from '../../device/cameraTypes';
import { MIN_SCENE_BRIGHTNESS } from '../captureChecks';
import { getMedianMeasurements, measureFace, type FaceMeasurements } from './faceMeasurements';
import { isFacingCamera, isPoseShown, type Pose } from './poses';

const RESTING_SAMPLE_MS = 2000;
const MIN_RESTING_SAMPLE_COUNT = 3;
/** Longer than a blink. */
const CONFIRMATION_MS = 400;
/** A pose or a face that is missing for less than this is a detector glitch. */
const POSE_GRACE_MS = 500;
const FACE_GRACE_MS = 1500;

/** What the player is doing when a reading arrives. */
export interface TrackingContext {
  timeMs: number;
  /** False while the player waits or is paused, which is when the face is taken to be at rest. */
  isRunning: boolean;
  /** Identifies one performance of a step. */
  stepKey: number;
  pose: Pose | undefined;
}

interface Hold {
  stepKey: number;
  /** The first and the latest reading of the current run of readings that show the pose. */
  run: { startMs: number; latestMs: number } | null;
  /** The confirmed time of the step's earlier runs. */
  completedMs: number;
}

export interface Tracking {
  isDim: boolean;
  isFaceMissing: boolean;
  latestDetection: { face: FaceReading; timeMs: number } | null;
  restingSamples: { measurements: FaceMeasurements; timeMs: number }[];
  restingFace: FaceMeasurements | null;
  hold: Hold | null;
}

export const INITIAL_TRACKING: Tracking = {
  isDim: false,
  isFaceMissing: true,
  latestDetection: null,
  restingSamples: [],
  restingFace: null,
  hold: null,
};

/** Returns the duration of `run`, or 0 while it is too short to be confirmed. */
function getConfirmedMs(run: Hold['run']): number {
  const durationMs = run ? run.latestMs - run.startMs : 0;
  return durationMs >= CONFIRMATION_MS ? durationMs : 0;
}

export function isHoldConfirmed({ hold }: Tracking, stepKey: number): boolean {
  return hold?.stepKey === stepKey && getConfirmedMs(hold.run) > 0;
}

/** Returns the total of the step's confirmed holds. */
export function getHeldMs({ hold }: Tracking, stepKey: number): number {
  return hold?.stepKey === stepKey ? hold.completedMs + getConfirmedMs(hold.run) : 0;
}

function updateHold(previous: Hold | null, isShown: boolean, context: TrackingContext): Hold {
  const { stepKey, timeMs } = context;
  const hold = previous?.stepKey === stepKey ? previous : { stepKey, run: null, completedMs: 0 };
  if (isShown) {
    return { ...hold, run: { startMs: hold.run?.startMs ?? timeMs, latestMs: timeMs } };
  }
  const confirmedMs = getConfirmedMs(hold.run);
  if (hold.run && confirmedMs > 0 && timeMs - hold.run.latestMs < POSE_GRACE_MS) {
    return hold;
  }
  return { stepKey, run: null, completedMs: hold.completedMs + confirmedMs };
}

function sampleRestingFace(
  { restingSamples }: Tracking,
  measurements: FaceMeasurements | null,
  { timeMs, isRunning }: TrackingContext,
): Pick<Tracking, 'restingSamples' | 'restingFace'> {
  if (isRunning || !measurements || !isFacingCamera(measurements)) {
    return { restingSamples: [], restingFace: null };
  }
  const samples = [...restingSamples, { measurements, timeMs }];
  const durationMs = timeMs - (samples[0]?.timeMs ?? timeMs);
  if (durationMs < RESTING_SAMPLE_MS || samples.length < MIN_RESTING_SAMPLE_COUNT) {
    return { restingSamples: samples, restingFace: null };
  }
  const restingFace = getMedianMeasurements(samples.map((sample) => sample.measurements));
  return { restingSamples: [], restingFace };
}

/** Returns the state after `reading`. Nothing is judged in dim light. */
export function trackReading(
  previous: Tracking,
  { face, sceneBrightness }: MirrorReading,
  context: TrackingContext,
): Tracking {
  const { timeMs, isRunning, pose } = context;
  const isDim = sceneBrightness < MIN_SCENE_BRIGHTNESS;
  const latestDetection = face ? { face, timeMs } : previous.latestDetection;
  const isFaceMissing = !latestDetection || timeMs - latestDetection.timeMs >= FACE_GRACE_MS;
  const tracking = { ...previous, isDim, isFaceMissing, latestDetection };

  const measurements = face && !isDim ? measureFace(face) : null;
  const { restingFace } = tracking;
  if (!restingFace) {
    return { ...tracking, ...sampleRestingFace(tracking, measurements, context) };
  }
  const isShown = Boolean(
    isRunning && pose && measurements && isPoseShown(pose, measurements, restingFace),
  );
  return { ...tracking, hold: updateHold(tracking.hold, isShown, context) };
}

/** Ends the current run, for a gap in the readings such as a stopped camera. */
export function endHold(tracking: Tracking): Tracking {
  const { hold } = tracking;
  return {
    ...tracking,
    restingSamples: [],
    hold: hold && { ...hold, run: null, completedMs: getHeldMs(tracking, hold.stepKey) },
  };
}
