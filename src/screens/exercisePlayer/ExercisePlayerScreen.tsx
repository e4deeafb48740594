import Crown from 'lucide-react-native/icons/crown';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ExerciseThumbnail } from '../../components/illustrations/ExerciseThumbnail';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { StateView } from '../../components/StateView';
import { VoiceSwitch } from '../../components/VoiceSwitch';
import { radii } from '../../config/theme';
import { useDevice } from '../../hooks/useDevice';
import { useStoredSwitch } from '../../hooks/useStoredSwitch';
import { useVoice } from '../../hooks/useVoice';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMemberDate } from '../../store/plans/clock';
import { completeExercise } from '../../store/plans/tickThunks';
import { selectIsPremium } from '../../store/session/slice';
import { isExerciseLocked } from '../../utils/exercises';
import { getWorkout } from '../../utils/workouts';
import { ExerciseOverview } from './ExerciseOverview';
import { ExerciseSession } from './ExerciseSession';
import { ExerciseSummary } from './ExerciseSummary';
import { useMirror } from './mirror/useMirror';

type Stage = { name: 'overview' | 'session' } | { name: 'summary'; practisedSeconds: number };

export function ExercisePlayerScreen({
  navigation,
  route,
}: StackScreenProps<'ExercisePlayer'>): ReactElement {
  const { exerciseId } = route.params;
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const hapticCues = useStoredSwitch('exerciseHapticCues', 'on');
  const mirror = useMirror();
  const voice = useVoice();
  const isPremium = useAppSelector(selectIsPremium);
  const [stage, setStage] = useState<Stage>({ name: 'overview' });
  const today = useAppSelector(selectMemberDate);
  const [startedOn, setStartedOn] = useState(today);
  const workout = getWorkout(exerciseId);

  function startWorkout(): void {
    setStartedOn(today);
    setStage({ name: 'session' });
  }

  function finishWorkout(practisedSeconds: number): void {
    setStage({ name: 'summary', practisedSeconds });
    void dispatch(completeExercise(exerciseId, startedOn, practisedSeconds));
    if (hapticCues.isEnabled) {
      haptics.playSuccess();
    }
  }

  function openLibrary(): void {
    navigation.popTo('Tabs', { screen: 'Yoga' });
  }

  if (!workout) {
    return (
      <ScrollScreen header={<StackHeader onClose={navigation.goBack} />}>
        <StateView
          icon={SearchX}
          title="This one needs an update"
          message="Update Aglow to get this exercise. Any other exercise counts for today too."
        >
          <Button label="Choose another exercise" onPress={openLibrary} />
        </StateView>
      </ScrollScreen>
    );
  }

  // Premium is checked only before the start, so its expiry never interrupts a session.
  if (stage.name === 'overview' && isExerciseLocked(workout, isPremium)) {
    return (
      <ScrollScreen header={<StackHeader title={workout.title} onClose={navigation.goBack} />}>
        <StateView
          illustration={<ExerciseThumbnail exerciseId={exerciseId} style={styles.thumbnail} />}
          title="Part of Premium"
          message={workout.benefit}
        >
          <Button
            label="See Premium"
            icon={Crown}
            onPress={() => navigation.navigate('Paywall', { reason: 'yoga' })}
          />
          <Button label="Choose a free exercise" variant="secondary" onPress={openLibrary} />
        </StateView>
      </ScrollScreen>
    );
  }

  const header = (
    <StackHeader title={workout.title} onClose={navigation.goBack}>
      <VoiceSwitch voice={voice} />
    </StackHeader>
  );
  switch (stage.name) {
    case 'overview':
      return (
        <ExerciseOverview
          workout={workout}
          header={header}
          mirror={mirror}
          onStart={startWorkout}
        />
      );
    case 'session':
      return (
        <ExerciseSession
          workout={workout}
          header={header}
          hapticCues={hapticCues}
          mirror={mirror}
          voice={voice}
          onFinish={finishWorkout}
        />
      );
    case 'summary':
      return (
        <ExerciseSummary
          startedOn={startedOn}
          workout={workout}
          practisedSeconds={stage.practisedSeconds}
          voice={voice}
        />
      );
  }
}

const styles = StyleSheet.create({
  thumbnail: { width: 180, height: 180, borderRadius: radii.capsule },
});
