import Clock from 'lucide-react-native/icons/clock';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { getExercisePreset } from '../../components/illustrations/exercisePresets';
import { MovementAnimation } from '../../components/illustrations/MovementAnimation';
import { MovementThumbnail } from '../../components/illustrations/MovementThumbnail';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { ScrollScreen } from '../../components/ScrollScreen';
import { radii, spacing } from '../../config/theme';
import {
  formatExerciseDuration,
  getFirstMovement,
  TARGET_LABELS,
  type Exercise,
} from '../../utils/exercises';
import { formatCountdown } from '../../utils/exerciseTimeline';
import { formatCount } from '../../utils/text';

const PICTURE_HEIGHT_FRACTION = 0.25;

interface ExerciseOverviewProps {
  exercise: Exercise;
  header: ReactNode;
  onStart(): void;
}

export function ExerciseOverview({
  exercise,
  header,
  onStart,
}: ExerciseOverviewProps): ReactElement {
  const pictureSize = Math.round(useWindowDimensions().height * PICTURE_HEIGHT_FRACTION);
  const preset = getExercisePreset(exercise.id);
  return (
    <ScrollScreen header={header} footer={<Button label="Start" icon={Play} onPress={onStart} />}>
      <View style={styles.picture}>
        <MovementAnimation
          movement={getFirstMovement(exercise)}
          preset={preset}
          size={pictureSize}
          isPlaying
        />
      </View>
      <View style={styles.facts}>
        <Pill
          label={TARGET_LABELS[exercise.target]}
          color="accentText"
          backgroundColor="accentTint"
        />
        <Pill label={formatExerciseDuration(exercise)} icon={Clock} />
        <Pill label={formatCount(exercise.reps, 'rep')} icon={Repeat} />
      </View>
      <AppText color="textSecondary" align="center">
        {exercise.benefit}
      </AppText>
      {exercise.caution && <Notice tone="gold" icon={TriangleAlert} message={exercise.caution} />}
      <Card role="list" aria-label="Steps" style={styles.steps}>
        {exercise.steps.map(({ text, seconds, movement }) => (
          <View key={text} role="listitem" style={styles.step}>
            <MovementThumbnail movement={movement} preset={preset} style={styles.stepPicture} />
            <AppText variant="small" style={styles.stepText}>
              {text}
            </AppText>
            <AppText
              variant="caption"
              color="textCaption"
              aria-label={formatCount(seconds, 'second')}
            >
              {formatCountdown(seconds * 1000)}
            </AppText>
          </View>
        ))}
      </Card>
      <AppText variant="caption" color="textCaption" align="center">
        Use clean hands and a light touch, with a little moisturiser so that your fingers glide.
        Stop if anything hurts.
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', borderRadius: radii.capsule, overflow: 'hidden' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.small },
  steps: { gap: spacing.small, padding: spacing.gap },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  stepPicture: { width: 48, height: 48, borderRadius: radii.small },
  stepText: { flex: 1 },
});
