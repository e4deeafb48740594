import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { radii, spacing } from '../../config/theme';
import { ScanPhoto } from '../../containers/ScanPhoto';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ScanLine } from './ScanLine';

const PHOTO_HEIGHT_FRACTION = 0.39;
const PHOTO_ASPECT_RATIO = 0.8;

const STEPS = [
  { label: 'Preparing your photo', finishedLabel: 'Photo prepared' },
  { label: 'Uploading securely', finishedLabel: 'Uploaded securely' },
  { label: 'Measuring your features', finishedLabel: 'Features measured' },
];

interface AnalysisProgressProps {
  scanId: string;
  finishedStepCount: number;
}

export function AnalysisProgress({
  scanId,
  finishedStepCount,
}: AnalysisProgressProps): ReactElement {
  const height = useWindowDimensions().height * PHOTO_HEIGHT_FRACTION;
  useAnnouncement(STEPS[finishedStepCount]?.label);
  return (
    <>
      <View style={[styles.photo, { height, width: height * PHOTO_ASPECT_RATIO }]}>
        <ScanPhoto scanId={scanId} style={StyleSheet.absoluteFill} />
        <ScanLine travelDistance={height} />
      </View>
      <View style={styles.headings}>
        <AppText variant="title" role="heading" align="center">
          Reading your scan
        </AppText>
        <AppText color="textSecondary" align="center">
          This takes a moment.
        </AppText>
      </View>
      <Card style={styles.steps}>
        {STEPS.map(({ label, finishedLabel }, index) => (
          <View key={label} style={styles.step}>
            <View style={styles.stepMark}>
              {index === finishedStepCount ? (
                <Spinner />
              ) : (
                <CheckMark isChecked={index < finishedStepCount} />
              )}
            </View>
            <AppText
              variant="strong"
              color={index > finishedStepCount ? 'textCaption' : 'text'}
              style={styles.text}
            >
              {index < finishedStepCount ? finishedLabel : label}
            </AppText>
          </View>
        ))}
      </Card>
      <View style={styles.privacy}>
        <Icon source={Lock} size={14} color="textCaption" />
        <AppText variant="caption" color="textCaption" style={styles.text}>
          Your photos are never shared.
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { alignSelf: 'center', borderRadius: radii.sheet, overflow: 'hidden' },
  headings: { gap: spacing.tiny, marginVertical: spacing.small },
  steps: { gap: spacing.gap },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  stepMark: { width: 24, height: 24, justifyContent: 'center' },
  text: { flexShrink: 1 },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: 'auto',
  },
});
