import type { NormalizedLandmarkList } from '@mediapipe/face_mesh';

import type { FaceReading, MirrorReading, PointPair } from '../../../src/device/cameraTypes';
import { getDistance, getMidpoint } from '../../../src/utils/mirror/faceMeasurements';
import { measureSceneBrightness } from '../camera/frameReading';
import { detectMesh } from './faceMesh';

/** The indexes are the mesh's counterparts of the contour points that the phone reads. */
function createFaceReading(
  landmarks: NormalizedLandmarkList,
  { width, height }: HTMLCanvasElement,
): FaceReading {
  function getPoint(index: number): { x: number; y: number; z: number } {
    const landmark = landmarks[index];
    if (!landmark) {
      throw new Error(`The mesh has no landmark ${index}.`);
    }
    return { x: landmark.x * width, y: landmark.y * height, z: landmark.z * width };
  }
  function getPair(firstIndex: number, secondIndex: number): PointPair {
    return [getPoint(firstIndex), getPoint(secondIndex)];
  }
  /** The angle by which the first landmark lies further from the camera than the second. */
  function getDepthDegrees(firstIndex: number, secondIndex: number): number {
    const depth = getPoint(firstIndex).z - getPoint(secondIndex).z;
    return (Math.atan2(depth, getDistance(getPair(firstIndex, secondIndex))) * 180) / Math.PI;
  }

  const eyes: PointPair = [getMidpoint(getPair(33, 133)), getMidpoint(getPair(362, 263))];
  const eyelidGap = getDistance(getPair(159, 145)) + getDistance(getPair(386, 374));
  return {
    eyes,
    brows: getPair(105, 334),
    nostrils: getPair(98, 327),
    mouthCorners: getPair(61, 291),
    innerLips: getPair(13, 14),
    cheeks: getPair(58, 288),
    chin: getPoint(152),
    eyeOpenness: eyelidGap / getDistance(eyes),
    smileProbability: null,
    yawDegrees: getDepthDegrees(234, 454),
    pitchDegrees: getDepthDegrees(10, 152),
  };
}

export async function createMirrorReading(frame: HTMLCanvasElement): Promise<MirrorReading> {
  const landmarks = await detectMesh(frame);
  return {
    face: landmarks ? createFaceReading(landmarks, frame) : null,
    sceneBrightness: measureSceneBrightness(frame),
    frameSize: { width: frame.width, height: frame.height },
  };
}
