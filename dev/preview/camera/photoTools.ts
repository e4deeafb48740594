import type { PhotoTools } from '../../../src/device/types';
import { createCanvas, createJpegUri, getContext, loadImage } from './canvas';
import { detectFaces } from './faceDetector';

const MAX_SIDE_PIXELS = 1024;

async function drawScaledDown(uri: string): Promise<HTMLCanvasElement> {
  const image = await loadImage(uri);
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(image.width, image.height));
  const canvas = createCanvas(Math.round(image.width * scale), Math.round(image.height * scale));
  const context = getContext(canvas);
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export const photoTools: PhotoTools = {
  // The captures are data URIs, so the longest holds the most detail.
  keepSharpest: async (uris) =>
    uris.reduce((longest, uri) => (uri.length > longest.length ? uri : longest)),

  pickFromGallery: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
      });
      input.onchange = () => resolve(input.files?.[0] ? URL.createObjectURL(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),

  resizeForUpload: async (uri) => createJpegUri(await drawScaledDown(uri)),

  async detectFaceWidths(uri) {
    const faces = await detectFaces(await drawScaledDown(uri));
    return faces.map(({ boundingBox }) => boundingBox.width);
  },
};
