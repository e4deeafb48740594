import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import type { PhotoSubmission } from './usePhotoSubmission';

export function PhotoProblemSheet({
  photoSubmission: { problem, dismissProblem, submitGalleryPick },
}: {
  photoSubmission: PhotoSubmission;
}): ReactElement | null {
  return (
    problem && (
      <Sheet isVisible title={problem.title} onClose={dismissProblem}>
        <AppText color="textSecondary">{problem.tip}</AppText>
        {problem.source === 'camera' ? (
          <Button label="Try again" onPress={dismissProblem} />
        ) : (
          // The sheet stays until a photo is picked: iOS drops a picker opened while it closes.
          <Button label="Try another photo" onPress={submitGalleryPick} />
        )}
      </Sheet>
    )
  );
}
