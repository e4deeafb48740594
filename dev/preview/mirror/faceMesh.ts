import type { FaceMesh, NormalizedLandmarkList } from '@mediapipe/face_mesh';

import { createMutex } from '../../../src/utils/mutex';
import { CPU_INFERENCE, loadScript } from '../mediaPipe';

const ASSET_DIRECTORY = '/static/face_mesh';

let meshPromise: Promise<FaceMesh> | undefined;
// The mesh has one result listener, so it takes one image at a time.
const runExclusively = createMutex();

async function loadMesh(): Promise<FaceMesh> {
  await loadScript(`${ASSET_DIRECTORY}/face_mesh.js`);
  const mesh = new window.FaceMesh({ locateFile: (name) => `${ASSET_DIRECTORY}/${name}` });
  // Without the refinement, the eyelids and lips barely follow an expression.
  mesh.setOptions({ ...CPU_INFERENCE, maxNumFaces: 1, refineLandmarks: true });
  return mesh;
}

/** Resolves to the mesh of one face on `canvas`. It tracks the face of the previous call. */
export function detectMesh(canvas: HTMLCanvasElement): Promise<NormalizedLandmarkList | undefined> {
  return runExclusively(async () => {
    const mesh = await (meshPromise ??= loadMesh());
    let landmarks: NormalizedLandmarkList | undefined;
    mesh.onResults((results) => {
      landmarks = results.multiFaceLandmarks?.[0];
    });
    await mesh.send({ image: canvas });
    return landmarks;
  });
}
