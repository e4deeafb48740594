import type { FacePoint, FaceReading, PointPair } from '../../device/cameraTypes';

/** Lengths are multiples of the distance between the eyes, so they ignore the camera's distance. */
export interface FaceMeasurements {
  mouthWidth: number;
  /** How far the corners of the mouth are above its middle. */
  mouthCurve: number;
  /** How far the corners of the mouth are below the eyes. */
  mouthDrop: number;
  lipGap: number;
  noseWidth: number;
  browHeight: number;
  cheekWidth: number;
  eyeOpenness: number;
  smileProbability: number;
  rollDegrees: number;
  yawDegrees: number;
  pitchDegrees: number;
}

export function getDistance([first, second]: PointPair): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getMidpoint([first, second]: PointPair): FacePoint {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Returns the vector from the eye on the picture's left to the other eye. */
export function getEyeAxis({ eyes: [first, second] }: FaceReading): FacePoint {
  const direction = Math.sign(second.x - first.x);
  return { x: direction * (second.x - first.x), y: direction * (second.y - first.y) };
}

export function measureFace(face: FaceReading): FaceMeasurements {
  const eyeDistance = getDistance(face.eyes);
  const eyeAxis = getEyeAxis(face);
  const getDistanceFromEyes = (pair: PointPair) =>
    getDistance([getMidpoint(pair), getMidpoint(face.eyes)]) / eyeDistance;
  return {
    mouthWidth: getDistance(face.mouthCorners) / eyeDistance,
    mouthCurve: getDistanceFromEyes(face.innerLips) - getDistanceFromEyes(face.mouthCorners),
    mouthDrop: getDistanceFromEyes(face.mouthCorners),
    lipGap: getDistance(face.innerLips) / eyeDistance,
    noseWidth: getDistance(face.nostrils) / eyeDistance,
    browHeight: getDistanceFromEyes(face.brows),
    cheekWidth: getDistance(face.cheeks) / eyeDistance,
    eyeOpenness: face.eyeOpenness,
    smileProbability: face.smileProbability ?? 0,
    rollDegrees: (Math.atan2(eyeAxis.y, eyeAxis.x) * 180) / Math.PI,
    yawDegrees: face.yawDegrees,
    pitchDegrees: face.pitchDegrees,
  };
}

/** Returns the median of each measurement, which ignores a blink. `samples` must not be empty. */
export function getMedianMeasurements(samples: FaceMeasurements[]): FaceMeasurements {
  function getMedian(name: keyof FaceMeasurements): number {
    const values = samples.map((sample) => sample[name]).sort((first, second) => first - second);
    return values[Math.floor(values.length / 2)] ?? NaN;
  }
  return {
    mouthWidth: getMedian('mouthWidth'),
    mouthCurve: getMedian('mouthCurve'),
    mouthDrop: getMedian('mouthDrop'),
    lipGap: getMedian('lipGap'),
    noseWidth: getMedian('noseWidth'),
    browHeight: getMedian('browHeight'),
    cheekWidth: getMedian('cheekWidth'),
    eyeOpenness: getMedian('eyeOpenness'),
    smileProbability: getMedian('smileProbability'),
    rollDegrees: getMedian('rollDegrees'),
    yawDegrees: getMedian('yawDegrees'),
    pitchDegrees: getMedian('pitchDegrees'),
  };
}
