import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { getExercisePreset } from '../../components/illustrations/exercisePresets';
import { MovementThumbnail } from '../../components/illustrations/MovementThumbnail';
import { radii, spacing } from '../../config/theme';
import { getFirstMovement, getTotalSeconds, type Movement } from '../../utils/exercises';
import { formatCountdown } from '../../utils/exerciseTimeline';
import { formatCount } from '../../utils/text';
import { isRoutine, type Workout } from '../../utils/workouts';

interface OutlineRow {
  text: string;
  seconds: number;
  movement: Movement;
  caution?: string | null;
}

function createRows(workout: Workout): OutlineRow[] {
  if (!isRoutine(workout)) {
    return workout.parts.flatMap((part) => part.steps);
  }
  return workout.parts.map((part) => ({
    text: part.title,
    seconds: getTotalSeconds(part),
    movement: getFirstMovement(part),
    caution: part.caution,
  }));
}

/** The steps of an exercise, or the parts of a routine. */
export function WorkoutOutline({ workout }: { workout: Workout }): ReactElement {
  const preset = getExercisePreset(workout.id);
  return (
    <Card role="list" aria-label="Steps" style={styles.rows}>
      {createRows(workout).map(({ text, seconds, movement, caution }) => (
        <View key={text} role="listitem" style={styles.row}>
          <MovementThumbnail movement={movement} preset={preset} style={styles.picture} />
          <View style={styles.texts}>
            <AppText variant={isRoutine(workout) ? 'strong' : 'small'}>{text}</AppText>
            {caution && (
              <AppText variant="caption" color="textCaption">
                {caution}
              </AppText>
            )}
          </View>
          <AppText
            variant="caption"
            color="textCaption"
            aria-label={formatCount(seconds, 'second')}
          >
            {formatCountdown(seconds * 1000)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.small, padding: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  picture: { width: 48, height: 48, borderRadius: radii.small },
  texts: { flex: 1 },
});
