import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import type { PhotoSubmission } from './usePhotoSubmission';

export function PhotoProblemSheet({
  photoSubmission: { problem, dismissProblem },
}: {
  photoSubmission: PhotoSubmission;
}): ReactElement | null {
  return (
    problem && (
      <Sheet isVisible title={problem.title} onClose={dismissProblem}>
        <AppText color="textSecondary">{problem.tip}</AppText>
        <Button
          label={problem.source === 'camera' ? 'Try again' : 'Try another photo'}
          onPress={dismissProblem}
        />
      </Sheet>
    )
  );
}
