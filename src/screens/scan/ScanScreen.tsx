import { useFocusEffect } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import type { StackScreenProps } from '../../navigation/routes';
import { selectIsOnline } from '../../store/environment/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLatestScan, selectSubmission } from '../../store/scans/slice';
import { selectUser } from '../../store/session/slice';
import { selectDaysUntilNextScan } from '../../store/usage/selectors';
import { pullUsage } from '../../store/usage/thunks';
import { reportError } from '../../utils/reportError';
import { CaptureView } from './CaptureView';
import { PhotoConsent } from './PhotoConsent';
import { ScanLimit } from './ScanLimit';
import { ScanState } from './ScanState';
import { ScoreChoice } from './ScoreChoice';
import { UnfinishedScan } from './UnfinishedScan';
import { usePhotoSubmission } from './usePhotoSubmission';

export function ScanScreen({ navigation }: StackScreenProps<'Scan'>): ReactElement {
  const dispatch = useAppDispatch();
  const submission = useAppSelector(selectSubmission);
  const daysUntilNextScan = useAppSelector(selectDaysUntilNextScan);
  const isOnline = useAppSelector(selectIsOnline);
  const hasConsent = useAppSelector((state) => selectUser(state)?.photoConsent);
  const isMinorsFirstScan = useAppSelector(
    (state) => selectUser(state)?.isMinor && !selectLatestScan(state),
  );
  const [hasChosenScores, setHasChosenScores] = useState(submission !== null);

  function openAnalysing(scanId: string): void {
    if (navigation.isFocused()) {
      navigation.replace('Analysing', { scanId });
    }
  }
  const photoSubmission = usePhotoSubmission(openAnalysing);

  useFocusEffect(
    useCallback(() => {
      // The stored quota stands in when this fails, and the server checks the upload anyway.
      dispatch(pullUsage()).catch(reportError);
    }, [dispatch]),
  );

  // A photo that this screen is submitting is not an unfinished scan from an earlier visit.
  if (submission && submission.status !== 'rejected' && !photoSubmission.isBusy) {
    return <UnfinishedScan scanId={submission.scanId} onResume={openAnalysing} />;
  }
  if (daysUntilNextScan > 0) {
    return <ScanLimit dayCount={daysUntilNextScan} />;
  }
  if (!isOnline) {
    return (
      <ScanState
        icon={WifiOff}
        tone="neutral"
        title="You're offline"
        message="A scan needs a connection. The camera opens as soon as you're back online."
      >
        <Button label="Not now" variant="secondary" onPress={navigation.goBack} />
      </ScanState>
    );
  }
  if (isMinorsFirstScan && !hasChosenScores) {
    return <ScoreChoice onChosen={() => setHasChosenScores(true)} />;
  }
  return hasConsent ? <CaptureView photoSubmission={photoSubmission} /> : <PhotoConsent />;
}
