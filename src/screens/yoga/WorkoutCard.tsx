import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ExerciseThumbnail } from '../../components/illustrations/ExerciseThumbnail';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import { TARGET_LABELS } from '../../utils/exercises';
import {
  formatWorkoutContents,
  formatWorkoutDuration,
  isRoutine,
  type Workout,
} from '../../utils/workouts';

interface WorkoutCardProps {
  workout: Workout;
  isLocked: boolean;
  isDoneToday: boolean;
  onPress(workout: Workout): void;
}

/** A wide card for a routine, and half a row of the grid for an exercise. */
export const WorkoutCard = memo(function LibraryCard({
  workout,
  isLocked,
  isDoneToday,
  onPress,
}: WorkoutCardProps): ReactElement {
  const isWide = isRoutine(workout);
  const layout = isWide ? wideStyles : gridStyles;
  const facts = [
    isWide ? formatWorkoutContents(workout) : TARGET_LABELS[workout.target],
    formatWorkoutDuration(workout),
  ];
  const label = [workout.title, ...facts, isDoneToday && 'done today', isLocked && 'locked']
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable aria-label={label} onPress={() => onPress(workout)} style={layout.target}>
      <Card style={layout.card}>
        <View>
          <ExerciseThumbnail exerciseId={workout.id} style={layout.thumbnail} />
          <View style={styles.badges}>
            {isDoneToday && (
              <View style={[styles.badge, styles.doneBadge]}>
                <Icon source={Check} size={17} color="onAccent" strokeWidth={3} />
              </View>
            )}
            {isLocked && (
              <View style={styles.badge}>
                <Icon source={Lock} size={15} color="gold" />
              </View>
            )}
          </View>
        </View>
        <View style={layout.texts}>
          <AppText variant="strong">{workout.title}</AppText>
          <AppText variant="caption" color={isDoneToday ? 'success' : 'textCaption'}>
            {isDoneToday ? 'Done today' : facts.join(' · ')}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
});

const gridStyles = StyleSheet.create({
  // Half a row, so that the last card of an odd count keeps its width.
  target: { width: '50%', paddingHorizontal: spacing.gap / 2 },
  card: { flexGrow: 1, padding: 0 },
  thumbnail: { width: '100%', aspectRatio: 1.04 },
  texts: { padding: spacing.gap, paddingTop: 10 },
});

const wideStyles = StyleSheet.create({
  target: { flexGrow: 1, width: 284 },
  card: { flexGrow: 1, flexDirection: 'row', padding: 0 },
  thumbnail: { flexGrow: 1, width: 108, minHeight: 108 },
  texts: { flex: 1, justifyContent: 'center', gap: 2, padding: spacing.gap },
});

const styles = StyleSheet.create({
  badges: { position: 'absolute', top: spacing.small, right: spacing.small, gap: spacing.tiny },
  badge: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.scrim,
  },
  doneBadge: { backgroundColor: colors.success },
});
