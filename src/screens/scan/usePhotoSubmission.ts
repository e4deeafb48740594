import { useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import { useAppDispatch } from '../../store/hooks';
import { submitPhoto } from '../../store/scans/submissionThunks';
import { countForegroundFaces } from '../../utils/captureChecks';
import { REJECTION_MESSAGES } from '../../utils/rejectionMessages';
import { reportError } from '../../utils/reportError';

type PhotoSource = 'camera' | 'gallery';

interface PhotoProblem {
  source: PhotoSource;
  title: string;
  tip: string;
}

export interface PhotoSubmission {
  /** Stays true after a submission, while the screen is being replaced. */
  isBusy: boolean;
  problem: PhotoProblem | null;
  dismissProblem(): void;
  submitCapture(capturePhoto: () => Promise<string>): void;
  submitGalleryPick(): void;
}

const ERROR_MESSAGES: Record<PhotoSource, Omit<PhotoProblem, 'source'>> = {
  camera: {
    title: "We couldn't take the photo",
    tip: 'Check that your phone has free storage, then try again.',
  },
  gallery: {
    title: "We couldn't open that photo",
    tip: "It may be damaged, or in a format that this phone can't read.",
  },
};

/** Takes a photo from the camera or the gallery, checks it and starts its upload. */
export function usePhotoSubmission(onSubmitted: (scanId: string) => void): PhotoSubmission {
  const dispatch = useAppDispatch();
  const { photoTools } = useDevice();
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  async function submitFrom(source: PhotoSource, sourceUri: string): Promise<void> {
    const uri = await photoTools.resizeForUpload(sourceUri);
    // The live check has already found one face in a captured photo.
    const faceCount =
      source === 'camera' ? 1 : countForegroundFaces(await photoTools.detectFaceWidths(uri));
    if (faceCount !== 1) {
      setProblem({ source, ...REJECTION_MESSAGES[faceCount === 0 ? 'no_face' : 'several_faces'] });
      return;
    }
    const scanId = await dispatch(submitPhoto(uri));
    setHasSubmitted(true);
    onSubmitted(scanId);
  }

  const action = useAsyncAction(
    async (source: PhotoSource, getPhotoUri: () => Promise<string | null>) => {
      setProblem(null);
      try {
        const sourceUri = await getPhotoUri();
        if (sourceUri) {
          await submitFrom(source, sourceUri);
        }
      } catch (error) {
        reportError(error);
        setProblem({ source, ...ERROR_MESSAGES[source] });
      }
    },
  );

  return {
    isBusy: action.isPending || hasSubmitted,
    problem,
    dismissProblem: () => setProblem(null),
    submitCapture: (capturePhoto) => action.run('camera', capturePhoto),
    submitGalleryPick: () => action.run('gallery', () => photoTools.pickFromGallery()),
  };
}
