import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { InfoCard } from '../components/InfoCard';
import { Spinner } from '../components/Spinner';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSubmission, selectUnseenScanId } from '../store/scans/slice';
import { discardSubmission } from '../store/scans/submissionThunks';
import { getRejectionMessage } from '../utils/rejectionMessages';

/** Shows a scan that is running, failed, rejected, or done and not yet opened. */
export function ScanStatusCard(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const submission = useAppSelector(selectSubmission);
  const unseenScanId = useAppSelector(selectUnseenScanId);
  const dismissal = useAsyncAction(() => dispatch(discardSubmission()));

  function openScan(): void {
    navigation.navigate('Scan');
  }

  if (submission?.status === 'rejected') {
    const { title, tip } = getRejectionMessage(submission.errorCode);
    return (
      <InfoCard
        icon={ScanFace}
        tone="gold"
        title={title}
        message={`${tip} This didn't use up a scan.`}
        accessory={<IconButton icon={X} label="Dismiss" onPress={() => dismissal.run()} />}
      >
        <Button variant="secondary" label="Take another photo" onPress={openScan} />
      </InfoCard>
    );
  }
  if (submission?.status === 'failed') {
    return (
      <InfoCard
        icon={CircleAlert}
        tone="gold"
        title="Your scan didn't finish"
        message="We kept your photo on this phone."
      >
        <Button variant="secondary" label="Continue my scan" onPress={openScan} />
      </InfoCard>
    );
  }
  if (submission) {
    return (
      <InfoCard
        icon={ScanFace}
        title="Your scan is running"
        message="The result will appear here."
        accessory={<Spinner />}
      />
    );
  }
  return unseenScanId ? (
    <InfoCard icon={Sparkles} title="Your new scan is ready" message="See what we found.">
      <Button
        variant="secondary"
        label="See my results"
        onPress={() => navigation.navigate('ScanResult', { scanId: unseenScanId })}
      />
    </InfoCard>
  ) : null;
}
