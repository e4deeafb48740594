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
import { formatExerciseDuration, TARGET_LABELS, type Exercise } from '../../utils/exercises';

interface ExerciseCardProps {
  exercise: Exercise;
  isLocked: boolean;
  isDoneToday: boolean;
  onPress(exercise: Exercise): void;
}

export const ExerciseCard = memo(function LibraryCard({
  exercise,
  isLocked,
  isDoneToday,
  onPress,
}: ExerciseCardProps): ReactElement {
  const facts = [TARGET_LABELS[exercise.target], formatExerciseDuration(exercise)];
  const label = [exercise.title, ...facts, isDoneToday && 'done today', isLocked && 'locked']
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable aria-label={label} onPress={() => onPress(exercise)} style={styles.target}>
      <Card style={styles.card}>
        <ExerciseThumbnail exerciseId={exercise.id} style={styles.thumbnail} />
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
        <View style={styles.texts}>
          <AppText variant="strong">{exercise.title}</AppText>
          <AppText variant="caption" color={isDoneToday ? 'success' : 'textCaption'}>
            {isDoneToday ? 'Done today' : facts.join(' · ')}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // Half a row, so that the last card of an odd count keeps its width.
  target: { width: '50%', paddingHorizontal: spacing.gap / 2 },
  card: { flexGrow: 1, padding: 0 },
  thumbnail: { width: '100%', aspectRatio: 1.04 },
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
  texts: { padding: spacing.gap, paddingTop: 10 },
});
