import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconSource } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CaptureChecks, CaptureHint } from '../../utils/captureChecks';

const HINTS: Record<CaptureHint, { label: string; icon: IconSource }> = {
  starting: { label: 'Starting the camera', icon: Camera },
  noFace: { label: 'No face in view', icon: ScanFace },
  severalFaces: { label: 'One face only', icon: Users },
  moreLight: { label: 'More light, please', icon: Sun },
  moveCloser: { label: 'Move closer', icon: ZoomIn },
  moveBack: { label: 'Move back a little', icon: ZoomOut },
  lookStraight: { label: 'Look straight ahead', icon: ScanFace },
  levelHead: { label: 'Keep your head level', icon: ScanFace },
  evenLight: { label: 'Face the light, so both cheeks are lit', icon: Sun },
  matchCloser: { label: 'Closer, to match your last photo', icon: ZoomIn },
  matchFurther: { label: 'Further back, to match your last photo', icon: ZoomOut },
  matchBrighter: { label: 'More light, to match your last photo', icon: Sun },
  matchDimmer: { label: 'Softer light, to match your last photo', icon: Sun },
  relaxFace: { label: 'Relax your face', icon: ScanFace },
  holdStill: { label: 'Keep the phone still', icon: Camera },
  ready: { label: 'Looking good. Hold still', icon: Check },
};

export function HintPill({ hint }: { hint: CaptureHint }): ReactElement {
  const { label, icon } = HINTS[hint];
  useAnnouncement(label);
  return (
    <Pill
      label={label}
      icon={icon}
      color="onAccent"
      backgroundColor={hint === 'ready' ? 'success' : 'text'}
      style={styles.hint}
    />
  );
}

export function CheckChips({ checks }: { checks: CaptureChecks }): ReactElement {
  const chips = [
    { label: 'One face', hasPassed: checks.hasOneFace },
    { label: 'Light', hasPassed: checks.hasLight },
    { label: 'Distance', hasPassed: checks.hasDistance },
  ];
  return (
    <View style={styles.chips}>
      {chips.map(({ label, hasPassed }) => (
        <Pill
          key={label}
          accessible
          role="img"
          aria-label={`${label}: ${hasPassed ? 'good' : 'not yet'}`}
          label={label}
          icon={hasPassed ? CircleCheck : CircleDashed}
          color={hasPassed ? 'text' : 'textSecondary'}
          iconColor={hasPassed ? 'success' : 'textSecondary'}
          backgroundColor="scrim"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { alignSelf: 'center', maxWidth: '90%', minHeight: 40, marginTop: spacing.small },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.small,
  },
});
