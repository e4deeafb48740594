import ScanFace from 'lucide-react-native/icons/scan-face';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconBadge } from '../../components/IconBadge';
import { ProgressRing } from '../../components/ProgressRing';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../config/theme';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import { useAppSelector } from '../../store/hooks';
import { selectAreScoresHidden } from '../../store/session/slice';
import type { ScanDetails } from '../../types/api';
import { COUNT_UP_DURATION_MS, CountUpText } from './CountUpText';
import { FACE_SHAPES } from './faceShapes';
import { MeasuredPhoto } from './MeasuredPhoto';

const RING_SIZE = 120;
const RING_MAX_FONT_SCALE = 1.2;

interface SummaryCardProps {
  scan: ScanDetails;
  onScorePress(): void;
  onFaceShapePress(): void;
}

export function SummaryCard({
  scan,
  onScorePress,
  onFaceShapePress,
}: SummaryCardProps): ReactElement {
  const areScoresHidden = useAppSelector(selectAreScoresHidden);
  const score = scan.potentialScore ?? 0;
  const progress = useAnimatedTarget(score / 100, COUNT_UP_DURATION_MS, 0);
  return (
    <Card isLead style={styles.card}>
      <MeasuredPhoto
        scan={scan}
        layers={['jawLine', 'midline']}
        aspectRatio={0.82}
        style={styles.photo}
      />
      <View style={styles.summary}>
        {areScoresHidden ? (
          <>
            <IconBadge icon={Sparkles} size={56} />
            <AppText variant="section" align="center">
              Your scan is ready
            </AppText>
          </>
        ) : (
          <Touchable aria-label={`Potential, ${score} out of 100`} onPress={() => onScorePress()}>
            <ProgressRing progress={progress} size={RING_SIZE} strokeWidth={9}>
              <CountUpText
                value={score}
                variant="display"
                maxFontSizeMultiplier={RING_MAX_FONT_SCALE}
              />
              <AppText
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={RING_MAX_FONT_SCALE}
                style={styles.ringLabel}
              >
                Potential
              </AppText>
            </ProgressRing>
          </Touchable>
        )}
        {scan.faceShape && (
          <Chip
            icon={ScanFace}
            label={FACE_SHAPES[scan.faceShape].label}
            onPress={onFaceShapePress}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.small, padding: 14 },
  photo: { width: '44%' },
  summary: { flex: 1, alignItems: 'center', gap: spacing.tiny },
  ringLabel: { marginTop: -spacing.tiny },
});
