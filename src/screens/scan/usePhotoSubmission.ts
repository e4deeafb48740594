import { useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import { useAppDispatch } from '../../store/hooks';
import { submitPhoto } from '../../store/scans/submissionThunks';
import { countForegroundFaces } from '../../utils/captureChecks';
import { REJECTION_MESSAGES } from '../../utils/rejectionMessages';
import { reportError } from '../../utils/reportError';

const BURST_LENGTH = 3;

type PhotoSource = 'camera' | 'gallery';

interface ProblemMessage {
  title: string;
  tip: string;
}

interface PhotoProblem extends ProblemMessage {
  source: PhotoSource;
}

export interface PhotoSubmission {
  /** Stays true after a submission, while the screen is being replaced. */
  isBusy: boolean;
  problem: PhotoProblem | null;
  dismissProblem(): void;
  submitCapture(capturePhoto: () => Promise<string>): void;
  submitGalleryPick(): void;
}

const ERROR_MESSAGES: Record<PhotoSource, ProblemMessage> = {
  camera: {
    title: "We couldn't take the photo",
    tip: 'Check that your phone has free storage, then try again.',
  },
  gallery: {
    title: "We couldn't open that photo",
    tip: "It may be damaged, or in a format that this phone can't read.",
  },
};

const DETECTOR_ERROR_MESSAGE: ProblemMessage = {
  title: "We couldn't check that photo",
  tip: 'The problem is in the app, not your photo. Close Aglow, open it and try again.',
};

/** Takes a photo from the camera or the gallery, checks it and starts its upload. */
export function usePhotoSubmission(onSubmitted: (scanId: string) => void): PhotoSubmission {
  const dispatch = useAppDispatch();
  const { photoTools } = useDevice();
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  async function captureBurst(capturePhoto: () => Promise<string>): Promise<string> {
    const uris: string[] = [];
    while (uris.length < BURST_LENGTH) {
      uris.push(await capturePhoto());
    }
    return photoTools.keepSharpest(uris);
  }

  async function findFaceProblem(uri: string): Promise<ProblemMessage | null> {
    try {
      const faceCount = countForegroundFaces(await photoTools.detectFaceWidths(uri));
      return faceCount === 1 ? null : REJECTION_MESSAGES[faceCount ? 'several_faces' : 'no_face'];
    } catch (error) {
      reportError(error);
      return DETECTOR_ERROR_MESSAGE;
    }
  }

  async function submitFrom(source: PhotoSource, sourceUri: string): Promise<void> {
    const uri = await photoTools.resizeForUpload(sourceUri);
    // The live check has already found one face in a captured photo.
    const faceProblem = source === 'gallery' && (await findFaceProblem(uri));
    if (faceProblem) {
      setProblem({ source, ...faceProblem });
      return;
    }
    const scanId = await dispatch(submitPhoto(uri));
    setHasSubmitted(true);
    onSubmitted(scanId);
  }

  const action = useAsyncAction(
    async (source: PhotoSource, getPhotoUri: () => Promise<string | null>) => {
      try {
        const sourceUri = await getPhotoUri();
        if (sourceUri) {
          setProblem(null);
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
    submitCapture: (capturePhoto) => action.run('camera', () => captureBurst(capturePhoto)),
    submitGalleryPick: () => action.run('gallery', () => photoTools.pickFromGallery()),
  };
}
