import { alignPhoto } from './photoAlignment';

const FRAME = { width: 200, height: 300 };

function getEyesInFrame(geometry) {
  const { left, top, width, height, rotationRadians } = alignPhoto(geometry, FRAME);
  const [cosine, sine] = [Math.cos(rotationRadians), Math.sin(rotationRadians)];
  return [geometry.leftEye, geometry.rightEye].map((eye) => {
    const [x, y] = [(eye.x - 0.5) * width, (eye.y - 0.5) * height];
    return [left + width / 2 + x * cosine - y * sine, top + height / 2 + x * sine + y * cosine].map(
      Math.round,
    );
  });
}

test('a tilted, off-centre landscape photo puts its eyes where a straight portrait does', () => {
  const straight = {
    photoWidth: 768,
    photoHeight: 1024,
    leftEye: { x: 0.4, y: 0.45 },
    rightEye: { x: 0.6, y: 0.45 },
  };
  const tilted = {
    photoWidth: 1024,
    photoHeight: 600,
    leftEye: { x: 0.2, y: 0.3 },
    rightEye: { x: 0.3, y: 0.35 },
  };

  expect(getEyesInFrame(tilted)).toEqual(getEyesInFrame(straight));
});
