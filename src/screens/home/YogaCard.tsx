import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import { TaskCheckbox } from '../../containers/tasks/TaskCheckbox';
import { TaskPicture } from '../../containers/tasks/TaskPicture';
import { TaskRow } from '../../containers/tasks/TaskRow';
import { useTaskContent } from '../../containers/tasks/useTaskContent';
import { useAppSelector } from '../../store/hooks';
import { selectMemberDate } from '../../store/plans/clock';
import { selectIsRoutineOptional, selectRoutineTasks } from '../../store/plans/selectors';
import type { CalendarDate } from '../../utils/calendar';
import { formatExerciseDuration } from '../../utils/exercises';
import type { DatedTask } from '../../utils/routines';

/** Today's exercise opens the player. On another day it is an ordinary row. */
function ExerciseRow({ task }: { task: DatedTask }): ReactElement {
  const navigation = useNavigation();
  const { exercise, habit } = useTaskContent(task);
  const isToday = useAppSelector(selectMemberDate) === task.date;
  const isOptional = useAppSelector((state) =>
    selectIsRoutineOptional(state, task.date, task.slot),
  );
  if (!exercise || !isToday) {
    return <TaskRow task={task} />;
  }
  const facts = ['Face yoga', formatExerciseDuration(exercise), isOptional && 'Optional'];
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Start ${exercise.title}`}
        onPress={() => navigation.navigate('ExercisePlayer', { exerciseId: exercise.id })}
        style={[styles.row, styles.grow]}
      >
        <View>
          <TaskPicture task={task} size={52} />
          <View style={styles.badge}>
            <Icon source={Play} size={11} color="onAccent" strokeWidth={3} />
          </View>
        </View>
        <View style={styles.grow}>
          <AppText variant="strong">{exercise.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {facts.filter(Boolean).join(' · ')}
            {habit?.hint ? `\n${habit.hint}` : ''}
          </AppText>
        </View>
      </Touchable>
      <TaskCheckbox task={task} label={`Face yoga: ${exercise.title}`} />
    </View>
  );
}

export function YogaCard({ date }: { date: CalendarDate }): ReactElement | null {
  const tasks = useAppSelector((state) => selectRoutineTasks(state, date, 'anytime'));
  if (tasks.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {tasks.map((task) => (
        <ExerciseRow key={task.id} task={task} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  grow: { flex: 1 },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -3,
    padding: 4,
    borderRadius: radii.capsule,
    backgroundColor: colors.text,
  },
});
