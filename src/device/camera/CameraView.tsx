import { useImperativeHandle, type ReactElement } from 'react';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { FaceDetectorOptions } from 'react-native-vision-camera-face-detector';

import type { CameraViewProps } from '../cameraTypes';
import { getFileUri } from '../directories';
import { createFrameReading } from './frameReading';
import { useReadingOutput } from './useReadingOutput';

const READING_INTERVAL_MS = 200;

// With contours the detector sees only one face.
const DETECTOR_OPTIONS: FaceDetectorOptions = {
  performanceMode: 'fast',
  runClassifications: true,
  runLandmarks: true,
  runContours: false,
};

/** The front camera, mirrored. */
export function CameraView({
  ref,
  isActive,
  onReading,
  onError,
  style,
}: CameraViewProps): ReactElement {
  // Both outputs are 4:3, so that a face fills the same fraction of the frame and of the photo.
  const frameOutput = useReadingOutput({
    detectorOptions: DETECTOR_OPTIONS,
    intervalMs: READING_INTERVAL_MS,
    createReading: createFrameReading,
    onReading,
    onError,
  });
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        // A burst would sound once for each photo.
        const { filePath } = await photoOutput.capturePhotoToFile(
          { flashMode: 'off', enableShutterSound: false },
          {},
        );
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
