import type { Schemas } from '../types/api';

// Fractions of the frame's height.
export const EYE_LINE = 0.42;
export const EYE_DISTANCE = 0.22;

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in the frame, rotated about its own centre. */
export interface PhotoPlacement extends Size {
  left: number;
  top: number;
  rotationRadians: number;
}

type EyeGeometry = Pick<
  Schemas['FaceGeometry'],
  'photoWidth' | 'photoHeight' | 'leftEye' | 'rightEye'
>;

/** Places a photo so that its eyes are level, and at the same two points as any other photo's. */
export function alignPhoto(
  { photoWidth, photoHeight, leftEye, rightEye }: EyeGeometry,
  frame: Size,
): PhotoPlacement {
  const eyeSpanX = (rightEye.x - leftEye.x) * photoWidth;
  const eyeSpanY = (rightEye.y - leftEye.y) * photoHeight;
  const scale = (frame.height * EYE_DISTANCE) / Math.hypot(eyeSpanX, eyeSpanY);
  const rotationRadians = -Math.atan2(eyeSpanY, eyeSpanX);
  const width = photoWidth * scale;
  const height = photoHeight * scale;

  // From the photo's centre to the point between the eyes, before the rotation.
  const offsetX = ((leftEye.x + rightEye.x) / 2 - 0.5) * width;
  const offsetY = ((leftEye.y + rightEye.y) / 2 - 0.5) * height;
  const [cosine, sine] = [Math.cos(rotationRadians), Math.sin(rotationRadians)];
  const centerX = frame.width / 2 - (offsetX * cosine - offsetY * sine);
  const centerY = frame.height * EYE_LINE - (offsetX * sine + offsetY * cosine);
  return { width, height, left: centerX - width / 2, top: centerY - height / 2, rotationRadians };
}
