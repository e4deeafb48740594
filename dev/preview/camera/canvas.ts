const JPEG_QUALITY = 0.8;

export function createCanvas(width: number, height: number): HTMLCanvasElement {
  return Object.assign(document.createElement('canvas'), { width, height });
}

export function getContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  return canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
}

export function createJpegUri(canvas: HTMLCanvasElement, quality = JPEG_QUALITY): string {
  return canvas.toDataURL('image/jpeg', quality);
}

/** The browser applies the EXIF orientation. */
export async function loadImage(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await (await fetch(uri)).blob());
}
