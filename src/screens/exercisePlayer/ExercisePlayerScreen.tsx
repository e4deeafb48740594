import Crown from 'lucide-react-native/icons/crown';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ExerciseThumbnail } from '../../components/illustrations/ExerciseThumbnail';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { StateView } from '../../components/StateView';
import { radii } from '../../config/theme';
import { useDevice } from '../../hooks/useDevice';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { completeExercise } from '../../store/plans/tickThunks';
import { selectIsPremium } from '../../store/session/slice';
import { getExercise, isExerciseLocked } from '../../utils/exercises';
import { ExerciseOverview } from './ExerciseOverview';
import { ExerciseSession } from './ExerciseSession';
import { ExerciseSummary } from './ExerciseSummary';
import { PlayerHeader } from './PlayerHeader';
import { useHapticCues } from './useHapticCues';

export function ExercisePlayerScreen({
  navigation,
  route,
}: StackScreenProps<'ExercisePlayer'>): ReactElement {
  const { exerciseId } = route.params;
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const hapticCues = useHapticCues();
  const isPremium = useAppSelector(selectIsPremium);
  const [stage, setStage] = useState<'overview' | 'session' | 'summary'>('overview');
  const exercise = getExercise(exerciseId);

  function cueStep(): void {
    if (hapticCues.isEnabled) {
      haptics.playLight();
    }
  }

  function finishExercise(): void {
    setStage('summary');
    void dispatch(completeExercise(exerciseId));
    if (hapticCues.isEnabled) {
      haptics.playSuccess();
    }
  }

  function openLibrary(): void {
    navigation.popTo('Tabs', { screen: 'Yoga' });
  }

  if (!exercise) {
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
  if (stage === 'overview' && isExerciseLocked(exercise, isPremium)) {
    return (
      <ScrollScreen header={<StackHeader title={exercise.title} onClose={navigation.goBack} />}>
        <StateView
          illustration={<ExerciseThumbnail exerciseId={exerciseId} style={styles.thumbnail} />}
          title="Part of Premium"
          message={exercise.benefit}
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

  const header = <PlayerHeader title={exercise.title} hapticCues={hapticCues} />;
  switch (stage) {
    case 'overview':
      return (
        <ExerciseOverview exercise={exercise} header={header} onStart={() => setStage('session')} />
      );
    case 'session':
      return (
        <ExerciseSession
          exercise={exercise}
          header={header}
          onStepStart={cueStep}
          onFinish={finishExercise}
        />
      );
    case 'summary':
      return <ExerciseSummary exercise={exercise} />;
  }
}

const styles = StyleSheet.create({
  thumbnail: { width: 180, height: 180, borderRadius: radii.capsule },
});
