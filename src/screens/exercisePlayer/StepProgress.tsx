import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { spacing } from '../../config/theme';
import { getEntryProgress, type TimelineEntry } from '../../utils/exerciseTimeline';
import { isRoutine, type Workout } from '../../utils/workouts';

interface StepProgressProps {
  workout: Workout;
  timeline: TimelineEntry[];
  entry: TimelineEntry;
  elapsedMs: number;
}

/** One bar for each step of the current repetition, and in a routine the current part. */
export function StepProgress({
  workout,
  timeline,
  entry,
  elapsedMs,
}: StepProgressProps): ReactElement {
  const repEntries = timeline.filter(
    ({ part, repIndex }) => part === entry.part && repIndex === entry.repIndex,
  );
  const partNumber = workout.parts.indexOf(entry.part) + 1;
  return (
    <View style={styles.progress}>
      <View style={styles.segments}>
        {repEntries.map((repEntry) => (
          <ProgressBar
            key={repEntry.stepIndex}
            progress={getEntryProgress(repEntry, elapsedMs)}
            style={styles.segment}
          />
        ))}
      </View>
      {isRoutine(workout) && (
        <AppText variant="chip" color="textSecondary" align="center">
          {`${entry.part.title} · Part ${partNumber} of ${workout.parts.length}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.small },
  segments: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1 },
});
