import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { StateView } from '../../components/StateView';
import { VoiceSwitch } from '../../components/VoiceSwitch';
import { spacing } from '../../config/theme';
import { useDevice } from '../../hooks/useDevice';
import { useVoice } from '../../hooks/useVoice';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDoneCount, selectIsTaskDone, selectRoutineTasks } from '../../store/plans/selectors';
import { toggleTask } from '../../store/plans/tickThunks';
import { GuidedStep } from './GuidedStep';

const TITLES = { morning: 'Morning routine', night: 'Night routine' };

/** Shows a routine's first step that is neither ticked nor skipped. */
export function GuidedRoutineScreen({
  navigation,
  route,
}: StackScreenProps<'GuidedRoutine'>): ReactElement {
  const { date, slot } = route.params;
  const dispatch = useAppDispatch();
  const { screenWakeLock } = useDevice();
  const voice = useVoice();
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const tasks = useAppSelector((state) => selectRoutineTasks(state, date, slot));
  const doneCount = useAppSelector((state) => selectDoneCount(state, tasks));
  const stepIndex = useAppSelector((state) =>
    tasks.findIndex(({ id }) => !selectIsTaskDone(state, id) && !skippedIds.includes(id)),
  );
  const task = tasks[stepIndex];

  useEffect(() => {
    screenWakeLock.acquire();
    return () => screenWakeLock.release();
  }, [screenWakeLock]);

  const header = (
    <StackHeader title={TITLES[slot]} onClose={navigation.goBack}>
      <VoiceSwitch voice={voice} />
    </StackHeader>
  );

  if (!task) {
    const isComplete = doneCount === tasks.length;
    return (
      <ScrollScreen header={header}>
        <StateView
          icon={isComplete ? CircleCheck : ListChecks}
          tone={isComplete ? 'success' : 'neutral'}
          title={isComplete ? "That's everything" : `${doneCount} of ${tasks.length} steps done`}
          message={isComplete ? 'Every step is ticked.' : 'You can tick the rest on Today.'}
        >
          <Button label="Back to Today" onPress={navigation.goBack} />
        </StateView>
      </ScrollScreen>
    );
  }

  const footer = (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label="Skip"
        onPress={() => setSkippedIds([...skippedIds, task.id])}
      />
      <Button
        icon={Check}
        label="Done"
        onPress={() => dispatch(toggleTask(task))}
        style={styles.grow}
      />
    </View>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <View style={styles.row}>
        {tasks.map(({ id }, index) => (
          <ProgressBar key={id} progress={index <= stepIndex ? 1 : 0} style={styles.grow} />
        ))}
      </View>
      <GuidedStep
        key={task.id}
        task={task}
        position={`Step ${stepIndex + 1} of ${tasks.length}`}
        voice={voice}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  grow: { flex: 1 },
});
