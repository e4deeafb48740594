import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { InfoCard } from '../../components/InfoCard';
import { StateView } from '../../components/StateView';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getRejectionMessage } from '../../utils/rejectionMessages';

interface RejectedScanProps {
  reason: string | null;
  onRetake(): void;
}

export function RejectedScan({ reason, onRetake }: RejectedScanProps): ReactElement {
  const { title, tip } = getRejectionMessage(reason);
  useAnnouncement(title);
  return (
    <StateView
      icon={ScanFace}
      title={title}
      message="This didn't use up a scan, and we haven't kept the photo."
    >
      <InfoCard icon={Lightbulb} tone="gold" title="Try this" message={tip} />
      <Button label="Take another photo" onPress={onRetake} />
    </StateView>
  );
}
