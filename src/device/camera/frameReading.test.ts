import type { Frame } from 'react-native-vision-camera';
import type { Face } from 'react-native-vision-camera-face-detector';

import { createFrameReading } from './frameReading';

const WIDTH = 96;
const HEIGHT = 72;
const BYTES_PER_ROW = 128;

/** A face fills the middle 80% of each side. The row padding is white. */
function createFrame(faceLuma = 128, backgroundLuma = 128) {
  const pixels = new Uint8Array(BYTES_PER_ROW * HEIGHT).fill(255);
  for (let y = 0; y < HEIGHT; y += 1) {
    for (let x = 0; x < WIDTH; x += 1) {
      const isFace = Math.abs(x / WIDTH - 0.5) < 0.4 && Math.abs(y / HEIGHT - 0.5) < 0.4;
      pixels[y * BYTES_PER_ROW + x] = isFace ? faceLuma : backgroundLuma;
    }
  }
  const plane = {
    width: WIDTH,
    height: HEIGHT,
    bytesPerRow: BYTES_PER_ROW,
    getPixelBuffer: () => pixels.buffer,
  };
  return { getPlanes: () => [plane] } as unknown as Frame;
}

function createFace(width: number, overrides: Partial<Face> = {}) {
  const bounds = { x: 0, y: 0, width, height: 300 };
  return {
    bounds,
    frameWidth: 480,
    frameHeight: 640,
    yawAngle: 0,
    pitchAngle: 0,
    ...overrides,
  } as Face;
}

test('an empty frame has no largest face', () => {
  expect(createFrameReading(createFrame(), [])).toMatchObject({ faceCount: 0, largestFace: null });
});

test('the reading describes the largest of several faces', () => {
  const faces = [createFace(60), createFace(240, { yawAngle: 12, pitchAngle: -5 })];
  expect(createFrameReading(createFrame(), faces)).toMatchObject({
    faceCount: 2,
    largestFace: { width: 0.5, yawDegrees: 12, pitchDegrees: -5 },
  });
});

test("a face in iOS's landscape coordinates has the same upright width", () => {
  const bounds = { x: 0, y: 0, width: 300, height: 240 };
  const face = createFace(300, { bounds, frameWidth: 640, frameHeight: 480 });
  expect(createFrameReading(createFrame(), [face]).largestFace?.width).toBe(0.5);
});

test('deep and light skin in the same scene read equally bright', () => {
  const deepSkin = createFrameReading(createFrame(35, 200), []);
  const lightSkin = createFrameReading(createFrame(190, 200), []);
  expect(deepSkin.sceneBrightness).toBe(lightSkin.sceneBrightness);
});

test('a dark scene reads dark, whatever the row padding holds', () => {
  expect(createFrameReading(createFrame(25, 25), []).sceneBrightness).toBeCloseTo(0.1);
});
