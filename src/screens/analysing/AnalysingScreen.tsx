import { useEffect, type ReactElement } from 'react';

import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { useDevice } from '../../hooks/useDevice';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectHasScan, selectSubmission } from '../../store/scans/slice';
import { AnalysisProgress } from './AnalysisProgress';
import { FailedScan } from './FailedScan';
import { RejectedScan } from './RejectedScan';

/** Shows the submission's progress. Closing it leaves the submission running. */
export function AnalysingScreen({
  navigation,
  route,
}: StackScreenProps<'Analysing'>): ReactElement {
  const { scanId } = route.params;
  const { haptics } = useDevice();
  const submission = useAppSelector(selectSubmission);
  const isDone = useAppSelector((state) => selectHasScan(state, scanId));

  useEffect(() => {
    if (isDone) {
      haptics.playSuccess();
      navigation.replace('ScanResult', { scanId });
    }
  }, [haptics, isDone, navigation, scanId]);

  function openScan(): void {
    navigation.replace('Scan');
  }

  function renderContent(): ReactElement | null {
    if (isDone) {
      return <AnalysisProgress scanId={scanId} finishedStepCount={3} />;
    }
    switch (submission?.status) {
      case 'uploading':
        return <AnalysisProgress scanId={scanId} finishedStepCount={1} />;
      case 'analysing':
        return <AnalysisProgress scanId={scanId} finishedStepCount={2} />;
      case 'failed':
        return <FailedScan scanId={scanId} errorCode={submission.errorCode} onRetake={openScan} />;
      case 'rejected':
        return <RejectedScan reason={submission.errorCode} onRetake={openScan} />;
      case undefined:
        return null;
    }
  }

  return (
    <ScrollScreen header={<StackHeader onClose={navigation.goBack} />}>
      {renderContent()}
    </ScrollScreen>
  );
}
