import type { ReactElement } from 'react';
import { Camera } from 'react-native-vision-camera';
import type { FaceDetectorOptions } from 'react-native-vision-camera-face-detector';

import { useReadingOutput } from '../camera/useReadingOutput';
import type { MirrorViewProps } from '../cameraTypes';
import { createMirrorReading } from './mirrorReading';

const READING_INTERVAL_MS = 100;

const DETECTOR_OPTIONS: FaceDetectorOptions = {
  performanceMode: 'fast',
  runContours: true,
  runClassifications: true,
};

/** The front camera, mirrored. It has no photo or video output, so it cannot store a frame. */
export function MirrorView({ onReading, onError, style }: MirrorViewProps): ReactElement {
  const readingOutput = useReadingOutput({
    detectorOptions: DETECTOR_OPTIONS,
    intervalMs: READING_INTERVAL_MS,
    createReading: createMirrorReading,
    onReading,
    onError,
  });
  return (
    <Camera
      device="front"
      isActive
      outputs={[readingOutput]}
      mirrorMode="auto"
      orientationSource="interface"
      resizeMode="cover"
      // Android's default SurfaceView ignores clipping and screen transitions.
      implementationMode="compatible"
      onError={onError}
      style={style}
    />
  );
}
