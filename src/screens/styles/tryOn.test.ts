import { PORTRAIT_GEOMETRY, PORTRAIT_LANDMARKS } from '../../../dev/fakeApi/portraitGeometry';
import { createFrameTransform, mapToCanvas } from './tryOn';

function parseScale(transform) {
  return Number.parseFloat(transform.replace('matrix(', ''));
}

test("the eye of a tilted head maps to the portrait's eye", () => {
  const geometry = {
    ...PORTRAIT_GEOMETRY,
    leftEye: { x: 0.2, y: 0.3 },
    rightEye: { x: 0.5, y: 0.4 },
  };

  const point = mapToCanvas(geometry, geometry.leftEye);

  expect(point).toEqual({ x: expect.closeTo(117), y: expect.closeTo(177) });
});

test('wider temples get wider frames', () => {
  const temples = { left: { x: 0.22, y: 0.45 }, right: { x: 0.78, y: 0.45 } };

  const wideTransform = createFrameTransform(PORTRAIT_GEOMETRY, { ...PORTRAIT_LANDMARKS, temples });

  const usualTransform = createFrameTransform(PORTRAIT_GEOMETRY, PORTRAIT_LANDMARKS);
  expect(parseScale(wideTransform)).toBeGreaterThan(parseScale(usualTransform));
});

test('a scan without landmarks gets frames as wide as its outline', () => {
  const transform = createFrameTransform(PORTRAIT_GEOMETRY, null);

  expect(parseScale(transform)).toBeCloseTo(1, 1);
});
