import type { Detection, FaceDetection } from '@mediapipe/face_detection';

import { createMutex } from '../../../src/utils/mutex';
import { CPU_INFERENCE, loadScript } from '../mediaPipe';

const ASSET_DIRECTORY = '/static/face_detection';

let detectorPromise: Promise<FaceDetection> | undefined;
// The detector has one result listener, so it takes one image at a time.
const runExclusively = createMutex();

async function loadDetector(): Promise<FaceDetection> {
  await loadScript(`${ASSET_DIRECTORY}/face_detection.js`);
  const detector = new window.FaceDetection({ locateFile: (name) => `${ASSET_DIRECTORY}/${name}` });
  detector.setOptions({ ...CPU_INFERENCE, model: 'short', minDetectionConfidence: 0.5 });
  return detector;
}

/** Resolves to the faces on `canvas`, the largest first. */
export function detectFaces(canvas: HTMLCanvasElement): Promise<Detection[]> {
  return runExclusively(async () => {
    const detector = await (detectorPromise ??= loadDetector());
    let detections: Detection[] = [];
    detector.onResults((results) => {
      detections = results.detections;
    });
    await detector.send({ image: canvas });
    return detections.sort((first, second) => second.boundingBox.width - first.boundingBox.width);
  });
}
