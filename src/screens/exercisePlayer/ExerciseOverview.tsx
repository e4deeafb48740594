import Camera from 'lucide-react-native/icons/camera';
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
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SwitchRow } from '../../components/SwitchRow';
import { radii, spacing } from '../../config/theme';
import { TARGET_LABELS } from '../../utils/exercises';
import { hasPose } from '../../utils/mirror/poses';
import {
  formatWorkoutContents,
  formatWorkoutDuration,
  getCoverMovement,
  type Workout,
} from '../../utils/workouts';
import { MirrorProblemNotice } from './mirror/MirrorProblemNotice';
import type { Mirror } from './mirror/useMirror';
import { WorkoutOutline } from './WorkoutOutline';

const PICTURE_HEIGHT_FRACTION = 0.22;

interface ExerciseOverviewProps {
  workout: Workout;
  header: ReactNode;
  mirror: Mirror;
  onStart(): void;
}

export function ExerciseOverview({
  workout,
  header,
  mirror,
  onStart,
}: ExerciseOverviewProps): ReactElement {
  const pictureSize = Math.round(useWindowDimensions().height * PICTURE_HEIGHT_FRACTION);
  const mirrorPurpose = hasPose(workout) ? 'Counts your holds.' : 'Shows the moves on your face.';
  return (
    <ScrollScreen header={header} footer={<Button label="Start" icon={Play} onPress={onStart} />}>
      <View style={styles.picture}>
        <MovementAnimation
          movement={getCoverMovement(workout)}
          preset={getExercisePreset(workout.id)}
          size={pictureSize}
          isPlaying
        />
      </View>
      <View style={styles.facts}>
        <Pill
          label={TARGET_LABELS[workout.target]}
          color="accentText"
          backgroundColor="accentTint"
        />
        <Pill label={formatWorkoutDuration(workout)} icon={Clock} />
        <Pill label={formatWorkoutContents(workout)} icon={Repeat} />
      </View>
      <AppText color="textSecondary" align="center">
        {workout.benefit}
      </AppText>
      {workout.caution && <Notice tone="gold" icon={TriangleAlert} message={workout.caution} />}
      <Card style={styles.mirror}>
        <SwitchRow
          label="Mirror"
          description={`${mirrorPurpose} The picture never leaves your phone and is never stored.`}
          icon={Camera}
          isOn={mirror.isEnabled}
          onChange={mirror.toggle}
        />
      </Card>
      <MirrorProblemNotice mirror={mirror} />
      <WorkoutOutline workout={workout} />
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
  mirror: { paddingVertical: 0 },
});
