import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../src/components/AppText';
import { Button } from '../../../src/components/Button';
import { spacing } from '../../../src/config/theme';
import type { CameraViewProps } from '../../../src/device/cameraTypes';
import { createJpegUri } from './canvas';
import { createFrameReading } from './frameReading';
import { grabFrame, hasWebcam, openPortrait, openWebcam, type FrameSource } from './frameSource';

const READING_INTERVAL_MS = 200;
const READING_FRAME_HEIGHT = 480;
const CAPTURE_QUALITY = 0.95;
const PICTURE_STYLE =
  'position: absolute; width: 100%; height: 100%; object-fit: cover; transform: scaleX(-1)';

export function CameraView({
  ref,
  isActive,
  onReading,
  onError,
  style,
}: CameraViewProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const activeSource = useRef<FrameSource | null>(null);
  const [mode, setMode] = useState<'checking' | 'webcam' | 'offering' | 'portrait'>('checking');

  useEffect(() => {
    void hasWebcam().then((isPresent) => setMode(isPresent ? 'webcam' : 'offering'));
  }, []);

  useEffect(() => {
    if (!isActive || (mode !== 'webcam' && mode !== 'portrait')) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;

    async function runCamera(): Promise<void> {
      const source = await (mode === 'webcam' ? openWebcam() : openPortrait());
      try {
        source.element.setAttribute('style', PICTURE_STYLE);
        container.current?.append(source.element);
        activeSource.current = source;
        while (!signal.aborted) {
          onReading(await createFrameReading(grabFrame(source, READING_FRAME_HEIGHT)));
          await new Promise((resolve) => setTimeout(resolve, READING_INTERVAL_MS));
        }
      } finally {
        source.stop();
        source.element.remove();
      }
    }

    runCamera().catch((error) => signal.aborted || onError(error));
    return () => controller.abort();
  }, [isActive, mode, onError, onReading]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!activeSource.current) {
        throw new Error('capturePhoto requires a running camera');
      }
      return createJpegUri(grabFrame(activeSource.current), CAPTURE_QUALITY);
    },
  }));

  return (
    <View style={[styles.camera, style]}>
      <div ref={container} aria-hidden />
      {mode === 'offering' && (
        <View style={styles.offer}>
          <AppText variant="small" color="textSecondary" align="center">
            This computer has no webcam.
          </AppText>
          <Button
            variant="secondary"
            label="Use the drawn portrait"
            onPress={() => setMode('portrait')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { overflow: 'hidden' },
  offer: { margin: 'auto', gap: spacing.gap },
});
