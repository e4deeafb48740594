import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { getExercisePreset } from '../../components/illustrations/exercisePresets';
import { ScrollScreen } from '../../components/ScrollScreen';
import { spacing } from '../../config/theme';
import { useDevice } from '../../hooks/useDevice';
import type { StoredSwitch } from '../../hooks/useStoredSwitch';
import type { Voice } from '../../hooks/useVoice';
import { createTimeline, findEntryAt, type TimelineEntry } from '../../utils/exerciseTimeline';
import { hasPose } from '../../utils/mirror/poses';
import { getWorkoutSeconds, type Workout } from '../../utils/workouts';
import { CountdownRing } from './CountdownRing';
import { LeaveConfirmation } from './LeaveConfirmation';
import { MirrorPanel } from './mirror/MirrorPanel';
import { MirrorProblemNotice } from './mirror/MirrorProblemNotice';
import type { Mirror } from './mirror/useMirror';
import { PlayerControls } from './PlayerControls';
import { getSpokenCue, PREPARATION_TEXT } from './spokenCues';
import { StepInstructions } from './StepInstructions';
import { StepProgress } from './StepProgress';
import { usePlayback } from './usePlayback';

interface ExerciseSessionProps {
  workout: Workout;
  header: ReactNode;
  hapticCues: StoredSwitch;
  mirror: Mirror;
  voice: Voice;
  /** Called once, when the last step ends or is skipped. Skipped steps add no seconds. */
  onFinish(practisedSeconds: number): void;
}

/** Runs the workout from mount. */
export function ExerciseSession({
  workout,
  header,
  hapticCues,
  mirror,
  voice: { speak, stop },
  onFinish,
}: ExerciseSessionProps): ReactElement | null {
  const { haptics } = useDevice();
  const needsRestingFace = mirror.isAvailable && hasPose(workout);
  const playback = usePlayback(needsRestingFace);
  const { elapsedMs, isRunning, isPreparing, pause, resume, seek } = playback;
  const timeline = useMemo(() => createTimeline(workout), [workout]);
  const entry = findEntryAt(timeline, elapsedMs);
  const [skippedSeconds, setSkippedSeconds] = useState(0);
  const [confirmedEntry, setConfirmedEntry] = useState<TimelineEntry | null>(null);

  function playHapticCue(): void {
    if (hapticCues.isEnabled) {
      haptics.playLight();
    }
  }

  const reportEntryChange = useEffectEvent(() =>
    entry ? playHapticCue() : onFinish(getWorkoutSeconds(workout) - skippedSeconds),
  );
  useEffect(() => {
    reportEntryChange();
  }, [entry]);

  const stepCue = entry && isRunning && getSpokenCue(entry, elapsedMs, entry === confirmedEntry);
  const spokenCue = isPreparing ? PREPARATION_TEXT : stepCue;
  useEffect(() => (spokenCue ? speak(spokenCue) : stop()), [speak, spokenCue, stop]);

  if (!entry) {
    return null;
  }

  const skipStep = () => {
    setSkippedSeconds(skippedSeconds + entry.step.seconds);
    seek(entry.endMs);
  };

  const confirmHold = () => {
    setConfirmedEntry(entry);
    playHapticCue();
  };

  const preset = getExercisePreset(workout.id);
  const controls = (
    <PlayerControls
      playback={playback}
      mirror={mirror}
      hapticCues={hapticCues}
      onRestartStep={() => seek(entry.startMs)}
      onSkipStep={skipStep}
    />
  );
  return (
    <ScrollScreen header={header} footer={controls}>
      <StepProgress workout={workout} timeline={timeline} entry={entry} elapsedMs={elapsedMs} />
      <MirrorProblemNotice mirror={mirror} />
      <View style={styles.step}>
        {mirror.isAvailable ? (
          <MirrorPanel
            entry={entry}
            isRunning={isRunning}
            needsRestingFace={needsRestingFace}
            preset={preset}
            onRestingFaceTaken={() => isPreparing && resume()}
            onHoldConfirmed={confirmHold}
            onError={mirror.handleCameraError}
          />
        ) : (
          <CountdownRing
            entry={entry}
            elapsedMs={elapsedMs}
            isRunning={isRunning}
            preset={preset}
          />
        )}
        <StepInstructions
          entry={entry}
          nextEntry={findEntryAt(timeline, entry.endMs)}
          playback={playback}
          isBesideMirror={mirror.isAvailable}
        />
      </View>
      <LeaveConfirmation onOpen={pause} onCancel={resume} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, justifyContent: 'center', gap: spacing.gap },
});
