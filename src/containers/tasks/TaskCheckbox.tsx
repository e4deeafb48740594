import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '../../components/CheckMark';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../config/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDayNumber, selectIsTaskDone } from '../../store/plans/selectors';
import { toggleTask } from '../../store/plans/tickThunks';
import type { Task } from '../../types/api';
import { isTickable } from '../../utils/planProgress';

interface TaskCheckboxProps {
  task: Task;
  label: string;
  children(isDone: boolean): ReactNode;
}

/** The tickable part of a task's row. It subscribes to that task alone. */
export function TaskCheckbox({ task, label, children }: TaskCheckboxProps): ReactElement {
  const dispatch = useAppDispatch();
  const isDone = useAppSelector((state) => selectIsTaskDone(state, task.id));
  const isEnabled = useAppSelector((state) => isTickable(task, selectDayNumber(state)));
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isDone}
      disabled={!isEnabled}
      onPress={() => dispatch(toggleTask(task))}
      style={styles.row}
    >
      <View style={!isEnabled && styles.disabled}>
        <CheckMark isChecked={isDone} />
      </View>
      {children(isDone)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  disabled: { opacity: 0.45 },
});
