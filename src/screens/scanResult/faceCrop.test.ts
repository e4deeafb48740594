import { PORTRAIT_GEOMETRY } from '../../../dev/fakeApi/portraitGeometry';
import { getFaceCrop } from './faceCrop';

function createGeometry(left: number, top: number, right: number, bottom: number) {
  const faceOutline = [
    { x: left, y: top },
    { x: right, y: bottom },
  ];
  return { ...PORTRAIT_GEOMETRY, photoWidth: 600, photoHeight: 1000, faceOutline };
}

test('centres a small face with a margin', () => {
  const crop = getFaceCrop(createGeometry(0.4, 0.4, 0.6, 0.6), 1);

  expect(crop).toEqual({ x: 165, y: 365, width: 270, height: 270 });
});

test('stays inside the photo for a face in a corner', () => {
  expect(getFaceCrop(createGeometry(0, 0.8, 0.2, 1), 1)).toMatchObject({ x: 0, y: 730 });
});

test('exceeds a narrow photo sooner than cut the face', () => {
  const crop = getFaceCrop(createGeometry(0.1, 0.1, 0.9, 0.9), 1);

  expect(crop).toEqual({ x: -100, y: 100, width: 800, height: 800 });
});
