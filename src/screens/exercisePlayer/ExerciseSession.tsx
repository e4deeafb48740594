import { useEffect, useEffectEvent, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getExercisePreset } from '../../components/illustrations/exercisePresets';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollScreen } from '../../components/ScrollScreen';
import { spacing } from '../../config/theme';
import { useDevice } from '../../hooks/useDevice';
import { selectIsInForeground } from '../../store/environment/slice';
import { useAppSelector } from '../../store/hooks';
import type { Exercise } from '../../utils/exercises';
import { createTimeline, findEntryAt, getEntryProgress } from '../../utils/exerciseTimeline';
import { CountdownRing } from './CountdownRing';
import { LeaveConfirmation } from './LeaveConfirmation';
import { PlayerControls } from './PlayerControls';
import { StepInstructions } from './StepInstructions';
import { useStopwatch } from './useStopwatch';

interface ExerciseSessionProps {
  exercise: Exercise;
  header: ReactNode;
  onStepStart(): void;
  /** Called once, when the last step ends or is skipped. */
  onFinish(): void;
}

/** Runs the exercise from mount. */
export function ExerciseSession({
  exercise,
  header,
  onStepStart,
  onFinish,
}: ExerciseSessionProps): ReactElement | null {
  const { screenWakeLock } = useDevice();
  const isInForeground = useAppSelector(selectIsInForeground);
  const { elapsedMs, isRunning, pause, resume, seek } = useStopwatch();
  const timeline = useMemo(() => createTimeline(exercise), [exercise]);
  const entry = findEntryAt(timeline, elapsedMs);

  const reportEntryChange = useEffectEvent(() => (entry ? onStepStart() : onFinish()));
  useEffect(() => {
    reportEntryChange();
  }, [entry]);

  useEffect(() => {
    if (!isInForeground) {
      pause();
    }
  }, [isInForeground, pause]);

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    screenWakeLock.acquire();
    return () => screenWakeLock.release();
  }, [isRunning, screenWakeLock]);

  if (!entry) {
    return null;
  }
  const repEntries = timeline.filter(({ repIndex }) => repIndex === entry.repIndex);
  const controls = (
    <PlayerControls
      isRunning={isRunning}
      onPause={pause}
      onResume={resume}
      onRestartStep={() => seek(entry.startMs)}
      onSkipStep={() => seek(entry.endMs)}
    />
  );
  return (
    <ScrollScreen header={header} footer={controls}>
      <View style={styles.segments}>
        {repEntries.map((repEntry) => (
          <ProgressBar
            key={repEntry.stepIndex}
            progress={getEntryProgress(repEntry, elapsedMs)}
            style={styles.segment}
          />
        ))}
      </View>
      <View style={styles.step}>
        <CountdownRing
          entry={entry}
          elapsedMs={elapsedMs}
          isRunning={isRunning}
          preset={getExercisePreset(exercise.id)}
        />
        <StepInstructions
          exercise={exercise}
          entry={entry}
          nextEntry={findEntryAt(timeline, entry.endMs)}
          elapsedMs={elapsedMs}
          isRunning={isRunning}
        />
      </View>
      <LeaveConfirmation onOpen={pause} onCancel={resume} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1 },
  step: { flexGrow: 1, justifyContent: 'center', gap: spacing.gap },
});
