import { measureCheekLevels } from './cheekLevels';

const WIDTH = 64;
const HEIGHT = 48;

/** A landscape buffer that is black but for its top left quarter. */
function measureLevels(orientation, faceFields) {
  const pixels = Uint8Array.from({ length: WIDTH * HEIGHT }, (_, index) =>
    index % WIDTH < WIDTH / 2 && index / WIDTH < HEIGHT / 2 ? 255 : 0,
  );
  const size = { width: WIDTH, height: HEIGHT };
  const plane = { ...size, bytesPerRow: WIDTH, getPixelBuffer: () => pixels.buffer };
  return measureCheekLevels({ ...size, orientation }, plane, {
    bounds: { width: 32 },
    ...faceFields,
  });
}

test.each([
  ['iOS', 'left', WIDTH, { x: 10, y: 10 }, { x: 10, y: 38 }],
  ['Android at 90 degrees', 'left', HEIGHT, { x: 38, y: 10 }, { x: 10, y: 10 }],
  ['Android at 270 degrees', 'right', HEIGHT, { x: 10, y: 54 }, { x: 38, y: 54 }],
])('the cheeks are found in the buffer on %s', (_name, orientation, frameWidth, lit, shaded) => {
  const landmarks = { LEFT_CHEEK: lit, RIGHT_CHEEK: shaded };

  expect(measureLevels(orientation, { frameWidth, landmarks })).toEqual([1, 0]);
});

test('a face without cheek landmarks has no levels', () => {
  expect(measureLevels('left', { frameWidth: WIDTH })).toBeNull();
});
