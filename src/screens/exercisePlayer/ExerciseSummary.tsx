import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { getExercisePreset } from '../../components/illustrations/exercisePresets';
import { Portrait } from '../../components/illustrations/Portrait';
import { Notice } from '../../components/Notice';
import { ProgressRing } from '../../components/ProgressRing';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StateView } from '../../components/StateView';
import { radii, spacing } from '../../config/theme';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Voice } from '../../hooks/useVoice';
import {
  selectExerciseSessionCount,
  selectPractisedSeconds,
} from '../../store/exerciseLogs/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsTaskDone, selectTasksOfDate } from '../../store/plans/selectors';
import type { RootState } from '../../store/types';
import type { CalendarDate } from '../../utils/calendar';
import { formatCount } from '../../utils/text';
import { formatPractisedTime, type Workout } from '../../utils/workouts';

const RING_SIZE = 204;
const RING_FILL_MS = 900;
const HAPPY_EXPRESSION = { smile: 1, grin: 0.8, browLift: 0.15 };

function selectIsYogaTaskDone(state: RootState, date: CalendarDate): boolean {
  return selectTasksOfDate(state, date).some(
    (task) => task.kind === 'yoga' && selectIsTaskDone(state, task.id),
  );
}

function PractisedTime({ seconds, caption }: { seconds: number; caption: string }): ReactElement {
  return (
    <Card accessible style={styles.count}>
      <AppText variant="title">{formatPractisedTime(seconds)}</AppText>
      <AppText variant="caption" color="textCaption" align="center">
        {caption}
      </AppText>
    </Card>
  );
}

interface ExerciseSummaryProps {
  workout: Workout;
  startedOn: CalendarDate;
  practisedSeconds: number;
  voice: Voice;
}

export function ExerciseSummary({
  workout,
  startedOn,
  practisedSeconds,
  voice: { speak },
}: ExerciseSummaryProps): ReactElement {
  const navigation = useNavigation();
  const totalSeconds = useAppSelector(selectPractisedSeconds);
  const sessionCount = useAppSelector(selectExerciseSessionCount);
  const isYogaTaskDone = useAppSelector((state) => selectIsYogaTaskDone(state, startedOn));
  const progress = useAnimatedTarget(1, RING_FILL_MS, 0);
  const message = `You finished ${workout.title}.`;
  useAnnouncement(message);
  useEffect(() => speak(`Nicely done. ${message}`), [message, speak]);

  const illustration = (
    <ProgressRing progress={progress} size={RING_SIZE}>
      <Portrait
        preset={getExercisePreset(workout.id)}
        crop="face"
        expression={HAPPY_EXPRESSION}
        style={styles.portrait}
      />
    </ProgressRing>
  );
  return (
    <ScrollScreen footer={<Button label="Done" onPress={navigation.goBack} />}>
      <StateView title="Nicely done" message={message} illustration={illustration}>
        <View style={styles.counts}>
          <PractisedTime seconds={practisedSeconds} caption="practised just now" />
          <PractisedTime
            seconds={totalSeconds}
            caption={`in all, over ${formatCount(sessionCount, 'session')}`}
          />
        </View>
        {isYogaTaskDone && (
          <Notice tone="success" icon={CircleCheck} message="Today's face yoga is ticked off." />
        )}
      </StateView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  portrait: { width: RING_SIZE - 30, height: RING_SIZE - 30, borderRadius: radii.capsule },
  counts: { flexDirection: 'row', gap: spacing.small },
  count: { flex: 1, alignItems: 'center', padding: spacing.gap },
});
