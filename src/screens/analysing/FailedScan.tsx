import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { StateView } from '../../components/StateView';
import { ScanPhotoCard } from '../../containers/ScanPhoto';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { discardSubmission, retrySubmission } from '../../store/scans/submissionThunks';
import { selectIsPremium } from '../../store/session/slice';
import { syncRequested } from '../../store/sync/slice';
import { selectNextScanDate } from '../../store/usage/selectors';
import { describeError } from '../../utils/errorMessages';
import { getFailureMessage } from './failureMessages';

interface FailedScanProps {
  scanId: string;
  errorCode: string | null;
  onRetake(): void;
}

export function FailedScan({ scanId, errorCode, onRetake }: FailedScanProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  const nextScanDate = useAppSelector(selectNextScanDate);
  const { title, message, canRetry } = getFailureMessage(errorCode, nextScanDate);
  useAnnouncement(title);

  const retake = useAsyncAction(async () => {
    // When the scan turns out to be done, Analysing opens its result.
    if (await dispatch(discardSubmission())) {
      // The server may know of withdrawn consent.
      dispatch(syncRequested());
      onRetake();
    }
  });

  return (
    <StateView
      icon={ImageOff}
      tone="neutral"
      illustration={canRetry ? <ScanPhotoCard scanId={scanId} /> : undefined}
      title={title}
      message={message}
    >
      {retake.error ? <Notice tone="error" message={describeError(retake.error)} /> : null}
      {errorCode === 'scan_limit' && !isPremium ? (
        <Button
          icon={Crown}
          label="Scan more with Premium"
          onPress={() => navigation.navigate('Paywall', { reason: 'scans' })}
        />
      ) : (
        canRetry && (
          <Button icon={RotateCw} label="Try again" onPress={() => dispatch(retrySubmission())} />
        )
      )}
      <Button
        variant={canRetry ? 'secondary' : 'primary'}
        label="Take a new photo"
        isLoading={retake.isPending}
        onPress={retake.run}
      />
    </StateView>
  );
}
