import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCountdown, type TimelineEntry } from '../../utils/exerciseTimeline';
import { formatCount } from '../../utils/text';
import { PREPARATION_TEXT } from './spokenCues';
import type { Playback } from './usePlayback';

const COMPACT_WINDOW_HEIGHT = 740;
// Each height fits the longest texts, so that the picture keeps its size from step to step.
const MIN_HEIGHTS = { besideMirror: 126, compact: 168, regular: 224 };

interface StepInstructionsProps {
  entry: TimelineEntry;
  nextEntry: TimelineEntry | undefined;
  playback: Playback;
  isBesideMirror: boolean;
}

export function StepInstructions({
  entry: { part, step, stepIndex, repIndex, endMs },
  nextEntry,
  playback: { elapsedMs, isRunning, isPreparing },
  isBesideMirror,
}: StepInstructionsProps): ReactElement {
  const windowLayout = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? 'compact' : 'regular';
  const layout = isBesideMirror ? 'besideMirror' : windowLayout;
  const remainingMs = endMs - elapsedMs;
  const counters = [
    `Step ${stepIndex + 1} of ${part.steps.length}`,
    ...(part.reps > 1 ? [`Rep ${repIndex + 1} of ${part.reps}`] : []),
  ];
  const stepAnnouncement = `${counters.join('. ')}. ${step.text} ${formatCount(
    step.seconds,
    'second',
  )}.`;
  useAnnouncement(isPreparing ? PREPARATION_TEXT : stepAnnouncement);

  return (
    <View style={[styles.instructions, { minHeight: MIN_HEIGHTS[layout] }]}>
      <AppText
        role="timer"
        aria-label={`${formatCount(Math.ceil(remainingMs / 1000), 'second')} left`}
        variant="display"
        color={isRunning ? 'text' : 'textCaption'}
        align="center"
        style={[styles.countdown, layout === 'regular' && styles.largeCountdown]}
      >
        {formatCountdown(remainingMs)}
      </AppText>
      <AppText variant="label" color="accentText" align="center">
        {isPreparing ? 'Get ready' : `${isRunning ? '' : 'Paused · '}${counters.join(' · ')}`}
      </AppText>
      <AppText
        variant={layout === 'regular' ? 'heading' : 'section'}
        align="center"
        style={styles.instruction}
      >
        {isPreparing ? PREPARATION_TEXT : step.text}
      </AppText>
      {!isBesideMirror && (
        <AppText variant="small" color="textSecondary" align="center">
          {nextEntry ? `Next: ${nextEntry.step.text}` : 'Last step. Nearly there.'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: spacing.tiny },
  countdown: { fontVariant: ['tabular-nums'] },
  largeCountdown: { fontSize: 54, lineHeight: 66 },
  instruction: { marginVertical: spacing.tiny },
});
