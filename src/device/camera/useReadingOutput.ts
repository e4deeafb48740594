import { useCallback, useState } from 'react';
import {
  CommonResolutions,
  useFrameOutput,
  type CameraFrameOutput,
  type Frame,
} from 'react-native-vision-camera';
import {
  useFaceDetector,
  type Face,
  type FaceDetectorOptions,
} from 'react-native-vision-camera-face-detector';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

interface ReadingOutputOptions<Reading> {
  /** Must be a constant, because a new object creates a new detector. */
  detectorOptions: FaceDetectorOptions;
  intervalMs: number;
  /** A worklet. Its result must not refer to `frame`. */
  createReading(frame: Frame, faces: Face[]): Reading;
  onReading(reading: Reading): void;
  onError(error: Error): void;
}

function ignoreDroppedFrame(): void {}

/** A 4:3 camera output that runs the face detector on one frame in each `intervalMs`. */
export function useReadingOutput<Reading>({
  detectorOptions,
  intervalMs,
  createReading,
  onReading,
  onError,
}: ReadingOutputOptions<Reading>): CameraFrameOutput {
  const faceDetector = useFaceDetector(detectorOptions);
  const [lastReadingTime] = useState(() => createSynchronizable(0));
  const reportFrameError = useCallback((message: string) => onError(new Error(message)), [onError]);

  const processFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        const now = Date.now();
        if (Math.abs(now - lastReadingTime.getBlocking()) >= intervalMs) {
          lastReadingTime.setBlocking(now);
          scheduleOnRN(onReading, createReading(frame, faceDetector.detectFaces(frame)));
        }
      } catch (error) {
        scheduleOnRN(reportFrameError, String(error));
      } finally {
        // The camera stalls once its few buffers are all held.
        frame.dispose();
      }
    },
    [createReading, faceDetector, intervalMs, lastReadingTime, onReading, reportFrameError],
  );

  return useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'yuv',
    onFrame: processFrame,
    // Frames are dropped by design while the detector runs; the default handler logs each one.
    onFrameDropped: ignoreDroppedFrame,
  });
}
