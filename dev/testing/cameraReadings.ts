import type { CameraFace, CameraReading } from '../../src/device/cameraTypes';

/** A level, still face in even light. */
export function createCameraFace(overrides: Partial<CameraFace> = {}): CameraFace {
  return {
    width: 0.45,
    centre: { x: 0.5, y: 0.6 },
    yawDegrees: 0,
    pitchDegrees: 0,
    rollDegrees: 0,
    smileProbability: 0.1,
    cheekLevels: [0.6, 0.6],
    ...overrides,
  };
}

export function createCameraReading(overrides: Partial<CameraReading> = {}): CameraReading {
  return { faceCount: 1, largestFace: createCameraFace(), sceneBrightness: 0.7, ...overrides };
}
