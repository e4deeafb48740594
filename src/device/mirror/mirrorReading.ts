import type { Frame } from 'react-native-vision-camera';
import type { Face } from 'react-native-vision-camera-face-detector';

import { getMidpoint } from '../../utils/mirror/faceMeasurements';
import { measureSceneBrightness } from '../camera/frameReading';
import type { FacePoint, FaceReading, MirrorReading, PointPair } from '../cameraTypes';

// The worklet plugin turns function declarations into constants: define each before its callers.

/**
 * Returns the map from the detector's coordinates to those of the upright, mirrored preview.
 * Android reports upright points. iOS reports them in the sensor's landscape buffer, whose
 * rotation differs between phones, so the direction from `forehead` to `chin` decides it.
 */
function createPointTransform(
  { frameWidth, frameHeight }: Face,
  forehead: FacePoint,
  chin: FacePoint,
): (point: FacePoint) => FacePoint {
  'worklet';
  if (frameWidth < frameHeight) {
    return ({ x, y }) => ({ x: frameWidth - x, y });
  }
  if (chin.x > forehead.x) {
    return ({ x, y }) => ({ x: y, y: x });
  }
  return ({ x, y }) => ({ x: frameHeight - y, y: frameWidth - x });
}

/** The indexes are those of ML Kit's face contour diagram. */
function createFaceReading(face: Face): FaceReading | null {
  'worklet';
  // Each read of `contours` converts all 133 points.
  const { contours } = face;
  const forehead = contours?.FACE?.[0];
  const chin = contours?.FACE?.[18];
  if (!contours || !forehead || !chin) {
    return null;
  }
  const transform = createPointTransform(face, forehead, chin);
  const createPair = (first?: FacePoint, second?: FacePoint): PointPair | undefined =>
    first && second && [transform(first), transform(second)];

  const leftEye = createPair(contours.LEFT_EYE?.[0], contours.LEFT_EYE?.[8]);
  const rightEye = createPair(contours.RIGHT_EYE?.[0], contours.RIGHT_EYE?.[8]);
  const brows = createPair(contours.LEFT_EYEBROW_TOP?.[2], contours.RIGHT_EYEBROW_TOP?.[2]);
  const nostrils = createPair(contours.NOSE_BOTTOM?.[0], contours.NOSE_BOTTOM?.[2]);
  const mouthCorners = createPair(contours.UPPER_LIP_TOP?.[0], contours.UPPER_LIP_TOP?.[10]);
  const innerLips = createPair(contours.UPPER_LIP_BOTTOM?.[4], contours.LOWER_LIP_TOP?.[4]);
  const cheeks = createPair(contours.FACE?.[11], contours.FACE?.[25]);
  if (!leftEye || !rightEye || !brows || !nostrils || !mouthCorners || !innerLips || !cheeks) {
    return null;
  }
  return {
    eyes: [getMidpoint(leftEye), getMidpoint(rightEye)],
    brows,
    nostrils,
    mouthCorners,
    innerLips,
    cheeks,
    chin: transform(chin),
    eyeOpenness: ((face.leftEyeOpenProbability ?? 1) + (face.rightEyeOpenProbability ?? 1)) / 2,
    smileProbability: face.smilingProbability ?? null,
    yawDegrees: face.yawAngle,
    pitchDegrees: face.pitchAngle,
  };
}

/** `frame` must be YUV. The result holds only numbers, so it outlives the frame. */
export function createMirrorReading(frame: Frame, faces: Face[]): MirrorReading {
  'worklet';
  const [lumaPlane] = frame.getPlanes();
  if (!lumaPlane) {
    throw new Error(`Expected a planar frame, but pixelFormat is ${frame.pixelFormat}.`);
  }
  return {
    // Only the most prominent face has contours, and it need not be the first.
    face: faces.map(createFaceReading).find((reading) => reading !== null) ?? null,
    sceneBrightness: measureSceneBrightness(lumaPlane),
    frameSize: {
      width: Math.min(frame.width, frame.height),
      height: Math.max(frame.width, frame.height),
    },
  };
}
