import Info from 'lucide-react-native/icons/info';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import { selectPlan } from '../../store/plans/selectors';
import type { Task } from '../../types/api';
import { HabitSheet } from './HabitSheet';
import { TaskCheckbox } from './TaskCheckbox';
import { useTaskExercise } from './useTaskExercise';

export const TaskRow = memo(function TaskRowContent({ task }: { task: Task }): ReactElement {
  const habit = useAppSelector((state) =>
    selectPlan(state)?.habits.find(({ id }) => id === task.habitId),
  );
  const exercise = useTaskExercise(task);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = exercise?.title ?? task.title;
  const details = exercise
    ? { how: exercise.steps.map((step) => step.text).join('\n'), why: exercise.benefit }
    : habit;

  return (
    <View style={styles.row}>
      <TaskCheckbox task={task} label={title}>
        {(isDone) => (
          <View style={styles.text}>
            <AppText color={isDone ? 'textCaption' : 'text'}>{title}</AppText>
            {habit?.hint ? (
              <AppText variant="caption" color="textCaption">
                {habit.hint}
              </AppText>
            ) : null}
          </View>
        )}
      </TaskCheckbox>
      <IconButton
        icon={Info}
        variant="plain"
        label={`How and why: ${title}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && details && (
        <HabitSheet
          title={title}
          how={details.how}
          why={details.why}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.gap },
  text: { flex: 1, paddingVertical: spacing.tiny },
});
