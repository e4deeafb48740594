import { useCallback, useImperativeHandle, useState, type ReactElement } from 'react';
import {
  Camera,
  CommonResolutions,
  useFrameOutput,
  usePhotoOutput,
  type Frame,
} from 'react-native-vision-camera';
import {
  useFaceDetector,
  type FaceDetectorOptions,
} from 'react-native-vision-camera-face-detector';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import { getFileUri } from '../directories';
import type { CameraViewProps } from '../types';
import { createFrameReading } from './frameReading';

const READING_INTERVAL_MS = 200;

// A constant, because a new object creates a new detector. With contours it sees only one face.
const DETECTOR_OPTIONS: FaceDetectorOptions = { performanceMode: 'fast', runContours: false };

function ignoreDroppedFrame(): void {}

/** The front camera, mirrored. */
export function CameraView({
  ref,
  isActive,
  onReading,
  onError,
  style,
}: CameraViewProps): ReactElement {
  const faceDetector = useFaceDetector(DETECTOR_OPTIONS);
  const [lastReadingTime] = useState(() => createSynchronizable(0));
  const reportFrameError = useCallback((message: string) => onError(new Error(message)), [onError]);

  const processFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        const now = Date.now();
        if (Math.abs(now - lastReadingTime.getBlocking()) >= READING_INTERVAL_MS) {
          lastReadingTime.setBlocking(now);
          scheduleOnRN(onReading, createFrameReading(frame, faceDetector.detectFaces(frame)));
        }
      } catch (error) {
        scheduleOnRN(reportFrameError, String(error));
      } finally {
        // The camera stalls once its few buffers are all held.
        frame.dispose();
      }
    },
    [faceDetector, lastReadingTime, onReading, reportFrameError],
  );

  // Both outputs are 4:3, so that a face fills the same fraction of the frame and of the photo.
  const frameOutput = useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'yuv',
    onFrame: processFrame,
    // Frames are dropped by design while the detector runs; the default handler logs each one.
    onFrameDropped: ignoreDroppedFrame,
  });
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
        return getFileUri(filePath);
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      device="front"
      isActive={isActive}
      outputs={[frameOutput, photoOutput]}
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
