import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ScanPhotoCard } from '../../containers/ScanPhoto';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { discardSubmission, retrySubmission } from '../../store/scans/submissionThunks';
import { describeError } from '../../utils/errorMessages';
import { ScanState } from './ScanState';

interface UnfinishedScanProps {
  scanId: string;
  onResume(scanId: string): void;
}

export function UnfinishedScan({ scanId, onResume }: UnfinishedScanProps): ReactElement {
  const dispatch = useAppDispatch();
  const discard = useAsyncAction(async () => {
    if (!(await dispatch(discardSubmission()))) {
      onResume(scanId);
    }
  });

  function resumeScan(): void {
    void dispatch(retrySubmission());
    onResume(scanId);
  }

  return (
    <ScanState
      illustration={<ScanPhotoCard scanId={scanId} />}
      title="Pick up where you left off"
      message="Your last scan didn't finish, so we kept the photo on this phone."
    >
      {discard.error ? <Notice tone="error" message={describeError(discard.error)} /> : null}
      <Button label="Finish this scan" onPress={resumeScan} />
      <Button
        variant="secondary"
        label="Take a new photo"
        isLoading={discard.isPending}
        onPress={discard.run}
      />
    </ScanState>
  );
}
