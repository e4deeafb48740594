import type { Schemas } from '../../types/api';

/** In the photo's pixels. */
export interface Crop {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The crop's size as a multiple of the face's. */
const MARGIN_FACTOR = 1.35;

/** Centres a span on the face, inside the photo when it fits and centred on the photo otherwise. */
function getStart(centre: number, size: number, photoSize: number): number {
  if (size > photoSize) {
    return (photoSize - size) / 2;
  }
  return Math.min(Math.max(centre - size / 2, 0), photoSize - size);
}

/** Returns a crop with `aspectRatio` that holds the whole face. It may exceed a narrow photo. */
export function getFaceCrop(
  { faceOutline, photoWidth, photoHeight }: Schemas['FaceGeometry'],
  aspectRatio: number,
): Crop {
  const xValues = faceOutline.map(({ x }) => x * photoWidth);
  const yValues = faceOutline.map(({ y }) => y * photoHeight);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const faceWidth = Math.max(right - left, (bottom - top) * aspectRatio);
  const widthWithinPhoto = Math.min(
    faceWidth * MARGIN_FACTOR,
    photoWidth,
    photoHeight * aspectRatio,
  );
  const width = Math.max(faceWidth, widthWithinPhoto);
  const height = width / aspectRatio;
  return {
    x: getStart((left + right) / 2, width, photoWidth),
    y: getStart((top + bottom) / 2, height, photoHeight),
    width,
    height,
  };
}
