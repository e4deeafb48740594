import type { FaceReading, MirrorReading, PointPair } from '../../src/device/cameraTypes';

/** Two points, `width` apart at the height `y`, on the midline of a 480 x 640 frame. */
export function createPair(width: number, y: number): PointPair {
  return [
    { x: 240 - width / 2, y },
    { x: 240 + width / 2, y },
  ];
}

export function createFace(overrides: Partial<FaceReading> = {}): FaceReading {
  return {
    eyes: createPair(100, 280),
    brows: createPair(110, 245),
    nostrils: createPair(50, 350),
    mouthCorners: createPair(80, 390),
    innerLips: createPair(0, 390),
    cheeks: createPair(190, 390),
    chin: { x: 240, y: 460 },
    eyeOpenness: 0.95,
    smileProbability: 0.05,
    yawDegrees: 0,
    pitchDegrees: 0,
    ...overrides,
  };
}

export const SMILING_FACE = createFace({ mouthCorners: createPair(92, 385) });

export function createReading(face: FaceReading | null, sceneBrightness = 0.8): MirrorReading {
  return { face, sceneBrightness, frameSize: { width: 480, height: 640 } };
}
