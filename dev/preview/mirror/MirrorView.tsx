import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MirrorViewProps } from '../../../src/device/cameraTypes';
import { grabFrame, hasWebcam, openPortrait, openWebcam } from '../camera/frameSource';
import { createMirrorReading } from './mirrorReading';

const READING_INTERVAL_MS = 100;
const FRAME_HEIGHT = 640;
const FRAME_STYLE = 'position: absolute; width: 100%; height: 100%; object-fit: cover';

/** Shows each frame that it reads. Without a webcam, that is the drawn portrait. */
export function MirrorView({ onReading, onError, style }: MirrorViewProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    async function runMirror(): Promise<void> {
      const source = await ((await hasWebcam()) ? openWebcam() : openPortrait());
      signal.addEventListener('abort', source.stop);
      try {
        while (!signal.aborted) {
          const frame = grabFrame(source, FRAME_HEIGHT);
          const reading = await createMirrorReading(frame);
          frame.setAttribute('style', FRAME_STYLE);
          container.current?.replaceChildren(frame);
          onReading(reading);
          await new Promise((resolve) => setTimeout(resolve, READING_INTERVAL_MS));
        }
      } finally {
        source.stop();
      }
    }

    runMirror().catch((error) => signal.aborted || onError(error));
    return () => controller.abort();
  }, [onError, onReading]);

  return (
    <View style={style}>
      <div ref={container} aria-hidden />
    </View>
  );
}
