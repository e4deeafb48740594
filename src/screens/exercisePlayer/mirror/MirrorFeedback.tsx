import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import type { IconSource } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

export type MirrorStatus =
  | 'background'
  | 'starting'
  | 'dim'
  | 'noFace'
  | 'takingRestingFace'
  | 'needsRestingFace'
  | 'holding'
  | 'held';

const STATUS_TEXTS: Record<MirrorStatus, { label: string; icon: IconSource }> = {
  background: { label: "Camera off while you're away", icon: CameraOff },
  starting: { label: 'Starting the mirror', icon: Camera },
  dim: { label: 'A little more light helps', icon: Sun },
  noFace: { label: 'Bring your face into view', icon: ScanFace },
  takingRestingFace: { label: 'Relax your face a moment', icon: ScanFace },
  needsRestingFace: { label: 'Pause to set up the mirror', icon: Pause },
  holding: { label: "That's it, hold", icon: Check },
  held: { label: 'Nicely held', icon: Check },
};

interface MirrorFeedbackProps {
  status: MirrorStatus;
  heldMs: number;
}

export function MirrorFeedback({ status, heldMs }: MirrorFeedbackProps): ReactElement {
  const { label, icon } = STATUS_TEXTS[status];
  const isAboutHold = status === 'holding' || status === 'held';
  // Screen readers get no `held`, which would interrupt the step at each release.
  useAnnouncement(status === 'held' ? null : label);
  return (
    <Pill
      label={isAboutHold ? `${label} · ${Math.max(1, Math.floor(heldMs / 1000))} sec` : label}
      icon={icon}
      color={isAboutHold ? 'success' : 'text'}
      backgroundColor="sheet"
    />
  );
}
