import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useDevice } from '../../hooks/useDevice';
import { usePermission } from '../../hooks/usePermission';
import { ScanState } from './ScanState';
import type { PhotoSubmission } from './usePhotoSubmission';
import { Viewfinder } from './Viewfinder';

/** The viewfinder, or the reason that there is none with the gallery as the way on. */
export function CaptureView({
  photoSubmission,
}: {
  photoSubmission: PhotoSubmission;
}): ReactElement {
  const { cameraPermission } = useDevice();
  const { status, request } = usePermission(cameraPermission);
  const hasRequested = useRef(false);
  const [hasAnswered, setHasAnswered] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const reportCameraError = useCallback(() => setHasCameraFailed(true), []);

  useEffect(() => {
    if (status === 'denied' && !hasRequested.current) {
      hasRequested.current = true;
      void request().then(() => setHasAnswered(true));
    }
  }, [status, request]);

  const isRefused = status === 'blocked' || (status === 'denied' && hasAnswered);
  if (!isRefused && status !== 'unavailable' && !hasCameraFailed) {
    return (
      <Viewfinder
        hasPermission={status === 'granted'}
        photoSubmission={photoSubmission}
        onCameraError={reportCameraError}
      />
    );
  }

  const { problem, isBusy, submitGalleryPick } = photoSubmission;
  const galleryFallback = (
    <>
      <Button
        variant="secondary"
        icon={ImageIcon}
        label="Choose from gallery"
        isLoading={isBusy}
        onPress={submitGalleryPick}
      />
      {problem && <Notice tone="error" message={`${problem.title}. ${problem.tip}`} />}
    </>
  );

  if (isRefused) {
    return (
      <ScanState
        icon={CameraOff}
        title="Camera access is off"
        message="Aglow uses the camera only to take your selfie. Turn it on in your settings, or choose a photo that you already have."
      >
        <Button label="Open settings" onPress={() => cameraPermission.openSettings()} />
        {galleryFallback}
      </ScanState>
    );
  }
  return (
    <ScanState
      icon={CameraOff}
      tone="neutral"
      title="The camera didn't start"
      message={
        hasCameraFailed
          ? 'Another app may be using it. Close that app and try again, or choose a photo that you already have.'
          : "There's no front camera that Aglow can use, but a photo from your gallery works just as well."
      }
    >
      {hasCameraFailed && <Button label="Try again" onPress={() => setHasCameraFailed(false)} />}
      {galleryFallback}
    </ScanState>
  );
}
