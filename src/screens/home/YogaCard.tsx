import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ExerciseThumbnail } from '../../components/illustrations/ExerciseThumbnail';
import { radii, spacing } from '../../config/theme';
import { TaskCheckbox } from '../../containers/tasks/TaskCheckbox';
import { useTaskExercise } from '../../containers/tasks/useTaskExercise';
import type { Task } from '../../types/api';
import { formatExerciseDuration } from '../../utils/exercises';
import { formatCount } from '../../utils/text';

interface YogaCardProps {
  task: Task;
  isToday: boolean;
}

export function YogaCard({ task, isToday }: YogaCardProps): ReactElement | null {
  const navigation = useNavigation();
  const exercise = useTaskExercise(task);
  if (!exercise) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <TaskCheckbox task={task} label={`Face yoga: ${exercise.title}`}>
        {(isDone) => (
          <>
            <ExerciseThumbnail exerciseId={exercise.id} style={styles.thumbnail} />
            <View style={styles.text}>
              <AppText variant="label" color="accentText">
                Face yoga
              </AppText>
              <AppText variant="strong" color={isDone ? 'textCaption' : 'text'}>
                {exercise.title}
              </AppText>
              <AppText variant="caption" color="textCaption">
                {formatExerciseDuration(exercise)} · {formatCount(exercise.steps.length, 'step')}
              </AppText>
            </View>
          </>
        )}
      </TaskCheckbox>
      {isToday && (
        <IconButton
          icon={Play}
          variant="accent"
          label={`Start ${exercise.title}`}
          onPress={() => navigation.navigate('ExercisePlayer', { exerciseId: exercise.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.gap,
  },
  thumbnail: { width: 60, height: 60, borderRadius: radii.small, overflow: 'hidden' },
  text: { flex: 1 },
});
