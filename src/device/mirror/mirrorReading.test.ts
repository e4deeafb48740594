import type { Frame } from 'react-native-vision-camera';
import type { Face } from 'react-native-vision-camera-face-detector';

import type { FacePoint } from '../cameraTypes';
import { createMirrorReading } from './mirrorReading';

const LUMA_PLANE = {
  width: 1,
  height: 1,
  bytesPerRow: 1,
  getPixelBuffer: () => Uint8Array.of(255).buffer,
};
const FRAME = { width: 640, height: 480, getPlanes: () => [LUMA_PLANE] } as unknown as Frame;

interface Sensor {
  frameWidth: number;
  frameHeight: number;
  /** Converts a point of the upright, unmirrored 480 x 640 picture. */
  convert(x: number, y: number): FacePoint;
}

const SENSORS: Record<string, Sensor> = {
  upright: { frameWidth: 480, frameHeight: 640, convert: (x, y) => ({ x, y }) },
  anticlockwise: { frameWidth: 640, frameHeight: 480, convert: (x, y) => ({ x: y, y: 480 - x }) },
  clockwise: { frameWidth: 640, frameHeight: 480, convert: (x, y) => ({ x: 640 - y, y: x }) },
};

/** A face left of the middle, with only the contour points that the reading uses. */
function createFace({ frameWidth, frameHeight, convert }: Sensor) {
  const contours = {
    FACE: {
      0: convert(200, 160),
      11: convert(295, 390),
      18: convert(200, 460),
      25: convert(105, 390),
    },
    LEFT_EYE: { 0: convert(130, 280), 8: convert(170, 280) },
    RIGHT_EYE: { 0: convert(230, 280), 8: convert(270, 280) },
    LEFT_EYEBROW_TOP: { 2: convert(145, 245) },
    RIGHT_EYEBROW_TOP: { 2: convert(255, 245) },
    NOSE_BOTTOM: { 0: convert(175, 350), 2: convert(225, 350) },
    UPPER_LIP_TOP: { 0: convert(160, 390), 10: convert(240, 390) },
    UPPER_LIP_BOTTOM: { 4: convert(200, 388) },
    LOWER_LIP_TOP: { 4: convert(200, 392) },
  };
  return { frameWidth, frameHeight, contours } as unknown as Face;
}

test.each(Object.entries(SENSORS))('%s points become upright and mirrored', (_name, sensor) => {
  expect(createMirrorReading(FRAME, [createFace(sensor)])).toMatchObject({
    frameSize: { width: 480, height: 640 },
    face: {
      eyes: [
        { x: 330, y: 280 },
        { x: 230, y: 280 },
      ],
      chin: { x: 280, y: 460 },
    },
  });
});

test('a face without contours is passed over', () => {
  const faces = [{ contours: {} } as Face, createFace(SENSORS.upright!)];
  expect(createMirrorReading(FRAME, faces).face?.chin).toEqual({ x: 280, y: 460 });
});

test('a frame without faces has no face', () => {
  expect(createMirrorReading(FRAME, []).face).toBeNull();
});
