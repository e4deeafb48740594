export const CANVAS_WIDTH = 300;
export const CANVAS_HEIGHT = 400;

/** Reflects a shape on the left half of the canvas onto the right half. */
export const MIRROR_TRANSFORM = `matrix(-1 0 0 1 ${CANVAS_WIDTH} 0)`;

export const CROPS = {
  bust: { x: 0, y: 0, width: CANVAS_WIDTH, height: CANVAS_HEIGHT },
  face: { x: 8, y: 36, width: 284, height: 284 },
  neck: { x: 8, y: 76, width: 284, height: 284 },
  hair: { x: 0, y: 8, width: CANVAS_WIDTH, height: 360 },
  brows: { x: 70, y: 108, width: 160, height: 120 },
  skin: { x: 58, y: 124, width: 184, height: 168 },
} as const;

export type CropName = keyof typeof CROPS;

export function getViewBox(crop: CropName): string {
  const { x, y, width, height } = CROPS[crop];
  return `${x} ${y} ${width} ${height}`;
}
