import { createCanvas, getContext } from './canvas';

const PORTRAIT_URL = '/static/portraits/portrait.jpg';
const FRAME_ASPECT_RATIO = 3 / 4;

/** The webcam, or the drawn portrait on a computer that has none. */
export interface FrameSource {
  element: HTMLVideoElement | HTMLImageElement;
  width: number;
  height: number;
  stop(): void;
}

export async function hasWebcam(): Promise<boolean> {
  // `mediaDevices` is missing on an address that is neither localhost nor HTTPS.
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  return devices.some(({ kind }) => kind === 'videoinput');
}

export async function openWebcam(): Promise<FrameSource> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'user', height: { ideal: 1080 } },
  });
  const element = Object.assign(document.createElement('video'), {
    srcObject: stream,
    muted: true,
    playsInline: true,
  });
  await element.play();
  return {
    element,
    width: element.videoWidth,
    height: element.videoHeight,
    stop: () => stream.getTracks().forEach((track) => track.stop()),
  };
}

export async function openPortrait(): Promise<FrameSource> {
  const element = Object.assign(new Image(), { src: PORTRAIT_URL });
  await element.decode();
  return { element, width: element.naturalWidth, height: element.naturalHeight, stop: () => {} };
}

/** Returns the middle of the picture, upright 3:4 and mirrored, as a phone's front camera does. */
export function grabFrame(source: FrameSource, maxHeight = Infinity): HTMLCanvasElement {
  const cropHeight = Math.min(source.height, source.width / FRAME_ASPECT_RATIO);
  const scale = Math.min(1, maxHeight / cropHeight);
  const frame = createCanvas(cropHeight * FRAME_ASPECT_RATIO * scale, cropHeight * scale);
  const context = getContext(frame);
  context.setTransform(-scale, 0, 0, scale, frame.width / 2, frame.height / 2);
  context.drawImage(source.element, -source.width / 2, -source.height / 2);
  return frame;
}
