import { curveBasis, line } from 'd3-shape';

import { TEMPLE_X } from '../../components/illustrations/styles/FrameShape';
import type { Schemas } from '../../types/api';
import { EYE_DISTANCE, EYE_LINE } from '../../utils/photoAlignment';

type Point = Schemas['Point'];
type Geometry = Schemas['FaceGeometry'];

/** The point between the drawn portrait's eyes, and their distance. A unit is about 1 mm. */
const CANVAS_EYES = { x: 150, y: 177, distance: 66 };
const VIEW_SIZE = CANVAS_EYES.distance / EYE_DISTANCE;
/** How far a neckline lies below the jaw, seen from the front. */
const NECKLINE_DROP = 15;
/** The neck's width as a fraction of the jaw's. */
const NECK_WIDTH_RATIO = 0.9;

/** The part of the portrait's canvas that a square AlignedPhoto shows. */
export const TRY_ON_VIEW_BOX = [
  CANVAS_EYES.x - VIEW_SIZE / 2,
  CANVAS_EYES.y - VIEW_SIZE * EYE_LINE,
  VIEW_SIZE,
  VIEW_SIZE,
].join(' ');

/** Maps a `point` of the photo to the canvas, so that the photo's eyes meet the portrait's. */
export function mapToCanvas(
  { photoWidth, photoHeight, leftEye, rightEye }: Geometry,
  point: Point,
): Point {
  const eyeSpanX = (rightEye.x - leftEye.x) * photoWidth;
  const eyeSpanY = (rightEye.y - leftEye.y) * photoHeight;
  const offsetX = (point.x - (leftEye.x + rightEye.x) / 2) * photoWidth;
  const offsetY = (point.y - (leftEye.y + rightEye.y) / 2) * photoHeight;
  const scale = CANVAS_EYES.distance / (eyeSpanX ** 2 + eyeSpanY ** 2);
  return {
    x: CANVAS_EYES.x + scale * (offsetX * eyeSpanX + offsetY * eyeSpanY),
    y: CANVAS_EYES.y + scale * (offsetY * eyeSpanX - offsetX * eyeSpanY),
  };
}

/**
 * Returns the SVG transform that fits drawn frames to the face: as wide as the temples, and centred
 * on the nose. A version 1 scan has no `landmarks`, so its outline and eyes stand in.
 */
export function createFrameTransform(
  geometry: Geometry,
  landmarks: Schemas['FaceLandmarks'] | null,
): string {
  const edgePoints = landmarks ? Object.values(landmarks.temples) : geometry.faceOutline;
  const xValues = edgePoints.map((point) => mapToCanvas(geometry, point).x);
  const scale = (Math.max(...xValues) - Math.min(...xValues)) / (2 * (CANVAS_EYES.x - TEMPLE_X));
  const centreX = landmarks ? mapToCanvas(geometry, landmarks.noseBridge).x : CANVAS_EYES.x;
  const offsets = [centreX - scale * CANVAS_EYES.x, (1 - scale) * CANVAS_EYES.y];
  return `matrix(${[scale, 0, 0, scale, ...offsets].map((value) => value.toFixed(2)).join(' ')})`;
}

/** Returns an SVG path that follows the measured jaw, a little below it. */
export function createNecklinePath(geometry: Geometry): string {
  const points = geometry.jawLine.map((point) => mapToCanvas(geometry, point));
  const centreX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
  const createPath = line<Point>(
    ({ x }) => centreX + NECK_WIDTH_RATIO * (x - centreX),
    ({ y }) => y + NECKLINE_DROP,
  ).curve(curveBasis);
  return createPath(points) ?? '';
}
