import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Exercise } from '../../utils/exercises';
import { formatCountdown, type TimelineEntry } from '../../utils/exerciseTimeline';
import { formatCount } from '../../utils/text';

const COMPACT_WINDOW_HEIGHT = 740;

interface StepInstructionsProps {
  exercise: Exercise;
  entry: TimelineEntry;
  nextEntry: TimelineEntry | undefined;
  elapsedMs: number;
  isRunning: boolean;
}

export function StepInstructions({
  exercise,
  entry,
  nextEntry,
  elapsedMs,
  isRunning,
}: StepInstructionsProps): ReactElement {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const remainingMs = entry.endMs - elapsedMs;
  const stepCounter = `Step ${entry.stepIndex + 1} of ${exercise.steps.length}`;
  const repCounter = `Rep ${entry.repIndex + 1} of ${exercise.reps}`;
  const stepDuration = formatCount(entry.step.seconds, 'second');
  useAnnouncement(`${stepCounter}. ${repCounter}. ${entry.step.text} ${stepDuration}.`);

  return (
    <View style={[styles.instructions, isCompact ? styles.compact : styles.regular]}>
      <AppText
        role="timer"
        aria-label={`${formatCount(Math.ceil(remainingMs / 1000), 'second')} left`}
        variant="display"
        color={isRunning ? 'text' : 'textCaption'}
        align="center"
        style={[styles.countdown, !isCompact && styles.largeCountdown]}
      >
        {formatCountdown(remainingMs)}
      </AppText>
      <AppText variant="label" color="accentText" align="center">
        {`${isRunning ? '' : 'Paused · '}${stepCounter} · ${repCounter}`}
      </AppText>
      <AppText
        variant={isCompact ? 'section' : 'heading'}
        align="center"
        style={styles.instruction}
      >
        {entry.step.text}
      </AppText>
      <AppText variant="small" color="textSecondary" align="center">
        {nextEntry ? `Next: ${nextEntry.step.text}` : 'Last step. Nearly there.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: spacing.tiny },
  // Each height fits the longest texts, so that the ring keeps its size from step to step.
  compact: { minHeight: 168 },
  regular: { minHeight: 224 },
  countdown: { fontVariant: ['tabular-nums'] },
  largeCountdown: { fontSize: 54, lineHeight: 66 },
  instruction: { marginVertical: spacing.tiny },
});
