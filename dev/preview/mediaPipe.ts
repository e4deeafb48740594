/**
 * Without a GPU, compiling a model's shaders in software blocks the page for seconds.
 * MediaPipe's types omit this option: https://github.com/google-ai-edge/mediapipe/issues/2536
 */
export const CPU_INFERENCE = { useCpuInference: true };

/** MediaPipe is a global script that loads its own WebAssembly, so it stays out of the bundle. */
export function loadScript(src: string): Promise<Event> {
  return new Promise((onload, onerror) => {
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
  });
}
